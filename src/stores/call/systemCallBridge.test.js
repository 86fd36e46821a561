import {
  createCallTestContext,
  DANA,
  flushPromises,
} from './testing/createCallTestContext';

jest.useFakeTimers();

const getSystemHandlers = ({services}) =>
  services.systemCalls.subscribe.mock.lastCall[0];

test('passes a changed recents setting to the system', () => {
  const {services, session} = createCallTestContext();

  session.setState({user: {...session.getState().user, showInRecents: false}});

  expect(services.systemCalls.configure).toHaveBeenLastCalledWith({
    ringtoneId: 'marimba',
    showInRecents: false,
  });
});

test('leaves the system alone when a refreshed user has the same settings', () => {
  const {services, session} = createCallTestContext();

  session.setState({user: {...session.getState().user}});

  expect(services.systemCalls.configure).toHaveBeenCalledTimes(1);
});

test('reports an incoming call with the caller and the dialed extension', () => {
  const {services, receiveCall} = createCallTestContext();

  receiveCall({remote: DANA});

  expect(services.systemCalls.reportIncoming).toHaveBeenCalledWith(
    expect.objectContaining({
      handle: DANA.e164,
      name: '(555) 123-0000',
      detail: 'For Sales · Ext. 201',
      isCallWaiting: false,
    }),
  );
});

test('reports a second call as waiting', () => {
  const {services, receiveCall} = createCallTestContext();
  receiveCall({state: 'active'});

  receiveCall({id: 'call-2'});

  expect(
    services.systemCalls.reportIncoming.mock.lastCall[0].isCallWaiting,
  ).toBe(true);
});

test.each([
  ['canceled', 'missed'],
  ['answered_elsewhere', 'answeredElsewhere'],
])(
  'reports a ringing call that ends with %s as %s',
  (endReason, expectedReason) => {
    const {services, receiveCall} = createCallTestContext();
    receiveCall();

    receiveCall({version: 2, state: 'ended', endReason});

    expect(services.systemCalls.reportEnded.mock.calls).toEqual([
      ['call-1', expectedReason],
    ]);
  },
);

test('ends the system’s call at sign-out', () => {
  const {services, receiveCall, dispose} = createCallTestContext();
  receiveCall({state: 'active'});

  dispose();

  expect(services.systemCalls.reportEnded.mock.calls).toEqual([
    ['call-1', 'ended'],
  ]);
});

test('answers a call that is accepted on the system’s screen', async () => {
  const context = createCallTestContext();
  context.receiveCall();

  await getSystemHandlers(context).onAnswer('call-1');

  expect(context.api.calls.answerCall).toHaveBeenCalledWith('call-1');
});

test('ignores the system’s echo of a hold', async () => {
  const context = createCallTestContext();
  context.receiveCall({state: 'held'});

  getSystemHandlers(context).onHold('call-1', true);
  await flushPromises();

  expect(context.api.calls.updateControls).not.toHaveBeenCalled();
});

test('interrupts a voice recording when a call rings', () => {
  const {stores, receiveCall} = createCallTestContext();

  receiveCall();

  expect(stores.recording.getState().interruptRecording).toHaveBeenCalledTimes(
    1,
  );
});

test('leaves the lock screen when the last call ends', () => {
  const {services, receiveCall} = createCallTestContext();
  receiveCall();

  receiveCall({version: 2, state: 'ended', endReason: 'canceled'});

  expect(services.lockScreen.setShownWhenLocked.mock.calls).toEqual([
    [true],
    [false],
  ]);
});
