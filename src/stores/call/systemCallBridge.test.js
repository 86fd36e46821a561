import {DIAL_CONNECTION_TIMEOUT_MS} from './systemCallBridge';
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

describe('a waiting call', () => {
  test.each(['ringing', 'active'])(
    'rings once the %s call ahead of it ends',
    state => {
      const {services, receiveCall} = createCallTestContext();
      receiveCall({state});
      receiveCall({id: 'call-2'});

      receiveCall({version: 2, state: 'ended', endReason: 'remote_hung_up'});

      expect(services.systemCalls.reportCallWaitingEnded.mock.calls).toEqual([
        [{callId: 'call-2'}],
      ]);
    },
  );

  test('stays quiet when the call ahead of it is answered', async () => {
    const {services, getCalls, receiveCall} = createCallTestContext();
    receiveCall();
    receiveCall({id: 'call-2'});

    await getCalls().answerCall('call-1');

    expect(services.systemCalls.reportCallWaitingEnded).not.toHaveBeenCalled();
  });
});

describe('an entry of the system’s recents', () => {
  const pressEntry = (context, handle) =>
    getSystemHandlers(context).onDial({handle, hasVideo: false});

  const connectAfter = async ({stores}, delayMs) => {
    await jest.advanceTimersByTimeAsync(delayMs);
    stores.connection.setState({status: 'online'});
    await flushPromises();
  };

  test.each([DANA.e164, '202'])('dials %s', async handle => {
    const context = createCallTestContext();

    await pressEntry(context, handle);

    expect(context.api.calls.startCall.mock.lastCall[0].targets).toEqual([
      {number: handle},
    ]);
  });

  test('is refused when it has no number', async () => {
    const context = createCallTestContext();

    await pressEntry(context, 'Private number');

    expect(context.getCalls().lastError.code).toBe('invalid_number');
  });

  test('is dialed once the launched app has connected', async () => {
    const context = createCallTestContext({isOnline: false});
    pressEntry(context, DANA.e164);

    await connectAfter(context, 2000);

    expect(context.api.calls.startCall).toHaveBeenCalledTimes(1);
  });

  test('is not dialed when the connection comes after the timeout', async () => {
    const context = createCallTestContext({isOnline: false});
    pressEntry(context, DANA.e164);

    await connectAfter(context, DIAL_CONNECTION_TIMEOUT_MS);

    expect(context.api.calls.startCall).not.toHaveBeenCalled();
  });
});
