import {createStore} from 'zustand/vanilla';

/**
 * The organization's parked calls. They are not cached: a stale slot is of no use.
 * `timerStartMs` is by the phone's clock when the phone saw the call being parked, since
 * that clock and the server's can be minutes apart.
 */
export const createParkSlotsStore = ({socket, onDispose}) =>
  createStore((set, get) => {
    const findTimerStartMs = ({callId, parkedAt}) =>
      get().parkSlots.find(
        slot => slot.callId === callId && slot.parkedAt === parkedAt,
      )?.timerStartMs;

    const applySlots = (parkSlots, getStartMs) =>
      set({
        parkSlots: parkSlots.map(slot => ({
          ...slot,
          timerStartMs: findTimerStartMs(slot) ?? getStartMs(slot),
        })),
      });

    onDispose(
      socket.subscribe('park:update', ({parkSlots}) =>
        applySlots(parkSlots, () => Date.now()),
      ),
    );
    onDispose(
      socket.subscribe('call:list', ({parkSlots}) =>
        applySlots(parkSlots, slot => Date.parse(slot.parkedAt)),
      ),
    );

    return {parkSlots: []};
  });
