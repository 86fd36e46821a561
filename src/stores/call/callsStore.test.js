import {RING_TIMEOUT_GRACE_MS} from './callRegistry';
import {
  isCallMuted,
  selectCurrentCall,
  selectRingingCall,
} from './callSelectors';
import {
  createApiError,
  createCallTestContext,
  createNetworkError,
  createSnapshot,
  DANA,
  flushPromises,
  MEI,
  RING_TIMEOUT_MS,
} from './testing/createCallTestContext';

jest.useFakeTimers();

const CALL_MEI = {targets: [{userId: MEI.userId}]};

describe('an incoming call', () => {
  test('rings when it arrives', () => {
    const {socket, getCalls} = createCallTestContext();

    socket.receiveFrame('call:incoming', createSnapshot());

    expect(selectRingingCall(getCalls()).id).toBe('call-1');
  });

  test('never rings when its end arrives first', () => {
    const {socket, services, receiveCall} = createCallTestContext();

    receiveCall({version: 2, state: 'ended', endReason: 'canceled'});
    socket.receiveFrame('call:incoming', createSnapshot({version: 1}));

    expect(services.systemCalls.reportIncoming).not.toHaveBeenCalled();
  });

  test('stops ringing at the timeout when its end never arrives', () => {
    const {getCalls, receiveCall} = createCallTestContext();
    receiveCall();

    jest.advanceTimersByTime(RING_TIMEOUT_MS + RING_TIMEOUT_GRACE_MS);

    expect(getCalls().callsById).toEqual({});
  });

  test('outlasts the ring timeout once accepted', async () => {
    const {getCalls, receiveCall} = createCallTestContext();
    receiveCall();
    await getCalls().answerCall('call-1');

    jest.advanceTimersByTime(RING_TIMEOUT_MS + RING_TIMEOUT_GRACE_MS);

    expect(selectCurrentCall(getCalls()).state).toBe('active');
  });

  test('is not declined by a device on which it was answered elsewhere', async () => {
    const {api, getCalls, receiveCall} = createCallTestContext();
    receiveCall();
    receiveCall({version: 2, state: 'ended', endReason: 'answered_elsewhere'});

    await getCalls().hangUpCall('call-1');

    expect(api.calls.endCall).not.toHaveBeenCalled();
  });

  test('is answered once when accepted twice', async () => {
    const {api, getCalls, receiveCall} = createCallTestContext();
    receiveCall();

    await Promise.all([
      getCalls().answerCall('call-1'),
      getCalls().answerCall('call-1'),
    ]);

    expect(api.calls.answerCall).toHaveBeenCalledTimes(1);
  });

  test('disappears when another device wins the race to answer', async () => {
    const {api, getCalls, receiveCall} = createCallTestContext();
    api.calls.answerCall.mockRejectedValue(
      createApiError('invalid_call_state'),
    );
    receiveCall();

    await getCalls().answerCall('call-1');

    expect(getCalls().callsById).toEqual({});
  });

  test('keeps ringing when the answer request fails on the network', async () => {
    const {api, getCalls, receiveCall} = createCallTestContext();
    api.calls.answerCall.mockRejectedValue(createNetworkError());
    receiveCall();

    await getCalls().answerCall('call-1');

    expect(selectRingingCall(getCalls()).id).toBe('call-1');
  });

  test('is not answered when the microphone is refused', async () => {
    const {api, services, getCalls, receiveCall} = createCallTestContext();
    services.permissions.requestPermission.mockResolvedValue(false);
    receiveCall();

    await getCalls().answerCall('call-1');

    expect(api.calls.answerCall).not.toHaveBeenCalled();
  });

  test('hides the caller context on a locked phone', async () => {
    const {api, services, getCalls} = createCallTestContext();
    api.calls.getCallerContext.mockResolvedValue({kind: 'text'});
    services.lockScreen.isLocked.mockResolvedValue(true);

    await expect(getCalls().loadCallerContext('call-1')).resolves.toBeNull();
  });
});

describe('an outgoing call', () => {
  test('is refused while offline', async () => {
    const {getCalls} = createCallTestContext({isOnline: false});

    await getCalls().startCall(CALL_MEI);

    expect(getCalls()).toMatchObject({
      callsById: {},
      lastError: {code: 'calls_offline'},
    });
  });

  test('is refused without the microphone', async () => {
    const {services, getCalls} = createCallTestContext();
    services.permissions.requestPermission.mockResolvedValue(false);

    await getCalls().startCall(CALL_MEI);

    expect(getCalls().lastError.code).toBe('microphone_refused');
  });

  test('shows before the server confirms it', async () => {
    const {api, getCalls} = createCallTestContext();
    api.calls.startCall.mockReturnValue(new Promise(() => {}));

    getCalls().startCall({targets: [DANA]});
    await flushPromises();

    expect(selectCurrentCall(getCalls()).remote.e164).toBe(DANA.e164);
  });

  test('is removed when the server refuses it', async () => {
    const {api, getCalls} = createCallTestContext();
    api.calls.startCall.mockRejectedValue(createApiError('unknown_extension'));

    await getCalls().startCall({targets: [{number: '999'}]});

    expect(getCalls().callsById).toEqual({});
  });

  test('is placed once by a double tap', async () => {
    const {api, getCalls} = createCallTestContext();

    await Promise.all([
      getCalls().startCall(CALL_MEI),
      getCalls().startCall(CALL_MEI),
    ]);

    expect(api.calls.startCall).toHaveBeenCalledTimes(1);
  });

  test('uses the chosen caller ID', async () => {
    const {api, session, stores, getCalls} = createCallTestContext();
    const {user} = session.getState();
    session.setState({
      user: {
        ...user,
        companyNumbers: [
          ...user.companyNumbers,
          {e164: '+12125550120', label: 'Sales'},
        ],
      },
    });
    await stores.callerId.getState().selectNumber('+12125550120');

    await getCalls().startCall({targets: [DANA]});

    expect(api.calls.startCall.mock.lastCall[0].callerId).toBe('+12125550120');
  });

  test('is ended again when the hang-up overtook its creation', async () => {
    const {api, getCalls} = createCallTestContext();
    api.calls.startCall.mockImplementation(async ({id}) => {
      await getCalls().hangUpCall(id);
      api.calls.endCall.mockClear();
      return createSnapshot({id, direction: 'out'});
    });

    await getCalls().startCall(CALL_MEI);

    expect(api.calls.endCall).toHaveBeenCalledTimes(1);
  });

  test('starts its timer by the phone’s clock, not the server’s', () => {
    const {getCalls, receiveCall} = createCallTestContext();
    receiveCall({direction: 'out'});

    receiveCall({
      direction: 'out',
      version: 2,
      state: 'active',
      answeredAt: '2020-01-01T00:00:00Z',
    });

    expect(selectCurrentCall(getCalls()).timerStartMs).toBe(Date.now());
  });
});

describe('an ongoing call', () => {
  test('ignores a snapshot older than the one it has', () => {
    const {getCalls, receiveCall} = createCallTestContext();
    receiveCall({version: 3, state: 'held'});

    receiveCall({version: 2, state: 'active'});

    expect(selectCurrentCall(getCalls()).state).toBe('held');
  });

  test('ends when the list after a reconnect lacks it', () => {
    const {socket, getCalls, receiveCall} = createCallTestContext();
    receiveCall({state: 'active'});

    getCalls().synchronize();
    socket.receiveFrame('call:list', {calls: [], parkSlots: []});

    expect(getCalls().lastEndedCall).toMatchObject({
      id: 'call-1',
      endReason: 'connection_lost',
    });
  });

  test('survives a list that was requested before it began', () => {
    const {socket, getCalls, receiveCall} = createCallTestContext();
    getCalls().synchronize();
    receiveCall({state: 'active'});

    socket.receiveFrame('call:list', {calls: [], parkSlots: []});

    expect(selectCurrentCall(getCalls()).id).toBe('call-1');
  });

  test('repeats a hang-up made offline once the server lists the call', async () => {
    const {api, socket, getCalls, receiveCall} = createCallTestContext();
    api.calls.endCall.mockRejectedValueOnce(createNetworkError());
    receiveCall({state: 'active'});
    await getCalls().hangUpCall('call-1');

    socket.receiveFrame('call:list', {
      calls: [createSnapshot({state: 'active'})],
      parkSlots: [],
    });

    expect(api.calls.endCall).toHaveBeenCalledTimes(2);
  });

  test('shows as muted when the server missed the unmute', async () => {
    const {api, getCalls, receiveCall} = createCallTestContext();
    receiveCall({state: 'active'});
    await getCalls().setMuted('call-1', true);
    api.calls.updateControls.mockRejectedValue(createNetworkError());

    await getCalls().setMuted('call-1', false);

    expect(isCallMuted(getCalls(), selectCurrentCall(getCalls()))).toBe(true);
  });

  test('sends a digit only after the previous one has arrived', async () => {
    const {api, getCalls} = createCallTestContext();
    api.calls.sendDigits.mockReturnValueOnce(new Promise(() => {}));

    getCalls().sendDigits('call-1', '1');
    getCalls().sendDigits('call-1', '2');
    await flushPromises();

    expect(api.calls.sendDigits.mock.calls).toEqual([['call-1', '1']]);
  });

  test('stays as it was when no park slot is free', async () => {
    const {api, getCalls, receiveCall} = createCallTestContext();
    api.calls.parkCall.mockRejectedValue(createApiError('no_free_park_slot'));
    receiveCall({state: 'active'});

    await getCalls().parkCall('call-1');

    expect(getCalls()).toMatchObject({
      callsById: {'call-1': {state: 'active'}},
      lastError: {code: 'no_free_park_slot'},
    });
  });
});
