import {createStore} from 'zustand/vanilla';

/** The organization's parked calls. They are not cached: a stale slot is of no use. */
export const createParkSlotsStore = ({socket, onDispose}) =>
  createStore(set => {
    const applySlots = ({parkSlots}) => set({parkSlots});
    onDispose(socket.subscribe('park:update', applySlots));
    onDispose(socket.subscribe('call:list', applySlots));
    return {parkSlots: []};
  });
