import {createTestContext} from '../../testing/createTestContext';
import {createParkSlotsStore} from './parkSlotsStore';

jest.useFakeTimers();

const SLOT = {slot: 1, callId: 'call-1', parkedAt: '2020-01-01T00:00:00Z'};

const createParkSlots = () => {
  const context = createTestContext();
  const store = createParkSlotsStore(context);
  return {
    receiveSlots: (type, parkSlots) =>
      context.socket.receiveFrame(type, {parkSlots}),
    getTimerStartMs: () => store.getState().parkSlots[0].timerStartMs,
  };
};

test('times a newly parked call by the phone’s clock', () => {
  const {receiveSlots, getTimerStartMs} = createParkSlots();

  receiveSlots('park:update', [SLOT]);

  expect(getTimerStartMs()).toBe(Date.now());
});

test('times a call that was parked before the connection by the server’s clock', () => {
  const {receiveSlots, getTimerStartMs} = createParkSlots();

  receiveSlots('call:list', [SLOT]);

  expect(getTimerStartMs()).toBe(Date.parse(SLOT.parkedAt));
});

test('keeps a timer when another call is parked', () => {
  const {receiveSlots, getTimerStartMs} = createParkSlots();
  const expectedStartMs = Date.now();
  receiveSlots('park:update', [SLOT]);
  jest.advanceTimersByTime(5000);

  receiveSlots('park:update', [SLOT, {...SLOT, slot: 2, callId: 'call-2'}]);

  expect(getTimerStartMs()).toBe(expectedStartMs);
});
