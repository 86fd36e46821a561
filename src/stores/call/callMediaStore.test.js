import {
  QUALITY_INTERVAL_MS,
  RECONNECT_TIMEOUT_MS,
} from '../../calls/callSession';
import {selectCurrentCall} from './callSelectors';
import {
  createCallTestContext,
  createSnapshot,
} from './testing/createCallTestContext';
import {createConnectedCall} from './testing/createConnectedCall';

jest.useFakeTimers();

describe('negotiation', () => {
  test('answers an offer on the socket', async () => {
    const {listSentFrames} = await createConnectedCall();

    expect(listSentFrames('call:answer')).toEqual([
      {
        callId: 'call-1',
        connectionId: 'connection-1',
        offerId: 1,
        sdp: 'answer-sdp',
      },
    ]);
  });

  test('sends the microphone on the first audio slot', async () => {
    const {peerConnection} = await createConnectedCall();

    expect(peerConnection.getSentTrack('0')).toEqual({
      kind: 'audio',
      enabled: true,
    });
  });

  test('repeats its answer to a repeated offer without negotiating again', async () => {
    const {peerConnection, receiveOffer, listSentFrames} =
      await createConnectedCall();

    await receiveOffer();

    expect(listSentFrames('call:answer')).toHaveLength(2);
    expect(peerConnection.createAnswer).toHaveBeenCalledTimes(1);
  });

  test('replaces the peer connection for a new connectionId', async () => {
    const {services, receiveOffer} = await createConnectedCall();

    await receiveOffer({connectionId: 'connection-2'});

    expect(
      services.webRtc.peerConnections.map(
        ({connectionState}) => connectionState,
      ),
    ).toEqual(['closed', 'new']);
  });

  test('ends the call when the microphone cannot be opened', async () => {
    const {api, services, receiveCall, receiveOffer} = createCallTestContext();
    services.webRtc.openStream.mockRejectedValue(new Error('device busy'));
    receiveCall({state: 'active'});

    await receiveOffer();

    expect(api.calls.endCall).toHaveBeenCalledWith('call-1');
  });
});

describe('the microphone', () => {
  test('is released when the last call ends', async () => {
    const {services, getCalls} = await createConnectedCall();

    await getCalls().hangUpCall('call-1');

    expect(services.webRtc.streams[0].isOpen).toBe(false);
  });

  test('is released at sign-out', async () => {
    const {services, dispose} = await createConnectedCall();

    dispose();

    expect(services.webRtc.streams[0].isOpen).toBe(false);
  });

  test('is silenced before the server confirms a mute', async () => {
    const {api, peerConnection, getCalls} = await createConnectedCall();
    api.calls.updateControls.mockReturnValue(new Promise(() => {}));

    getCalls().setMuted('call-1', true);

    expect(peerConnection.getSentTrack('0').enabled).toBe(false);
  });

  describe('with a muted call on hold and a second call answered', () => {
    const answerSecondCall = async () => {
      const context = await createConnectedCall();
      await context.getCalls().setMuted('call-1', true);
      await context.getCalls().setHeld('call-1', true);
      context.receiveCall({id: 'call-2'});
      await context.getCalls().answerCall('call-2');
      await context.receiveOffer({callId: 'call-2'});
      return context;
    };

    test('is live for the second call', async () => {
      const {services} = await answerSecondCall();

      expect(services.webRtc.peerConnections[1].getSentTrack('0').enabled).toBe(
        true,
      );
    });

    test('is still open and muted when the first call resumes', async () => {
      const {services, peerConnection, getCalls} = await answerSecondCall();

      await getCalls().hangUpCall('call-2');
      await getCalls().setHeld('call-1', false);

      expect(services.webRtc.streams.map(({isOpen}) => isOpen)).toEqual([true]);
      expect(peerConnection.getSentTrack('0').enabled).toBe(false);
    });
  });
});

describe('recovery', () => {
  test('asks for an ICE restart when the connection drops', async () => {
    const {peerConnection, listSentFrames} = await createConnectedCall();

    peerConnection.changeState('disconnected');

    expect(listSentFrames('call:reconnect')).toEqual([
      {callId: 'call-1', isNewConnection: false},
    ]);
  });

  test('keeps the call through an outage of 8 s', async () => {
    const {peerConnection, getCalls, getMedia} = await createConnectedCall();

    peerConnection.changeState('disconnected');
    await jest.advanceTimersByTimeAsync(8000);
    peerConnection.changeState('connected');
    await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

    expect(selectCurrentCall(getCalls()).id).toBe('call-1');
    expect(getMedia().isReconnecting).toBe(false);
  });

  test('ends the call with a reason after an outage of 45 s', async () => {
    const {peerConnection, getCalls} = await createConnectedCall();

    peerConnection.changeState('disconnected');
    await jest.advanceTimersByTimeAsync(45000);

    expect(getCalls().lastEndedCall.endReason).toBe('connection_lost');
  });

  test('restarts ICE after a network change once the socket is back', async () => {
    const {services, socket, listSentFrames} = await createConnectedCall();
    const [handleNetworkChange] = services.connectivity.subscribe.mock.lastCall;
    socket.isOpen = false;
    handleNetworkChange({isConnected: true});
    socket.isOpen = true;

    socket.receiveFrame('call:list', {
      calls: [createSnapshot({state: 'active'})],
      parkSlots: [],
    });

    expect(listSentFrames('call:reconnect')).toEqual([
      {callId: 'call-1', isNewConnection: false},
    ]);
  });

  test('asks for a new connection for a call that outlived a relaunch', () => {
    const {socket, listSentFrames} = createCallTestContext();

    socket.receiveFrame('call:list', {
      calls: [createSnapshot({state: 'active'})],
      parkSlots: [],
    });

    expect(listSentFrames('call:reconnect')).toEqual([
      {callId: 'call-1', isNewConnection: true},
    ]);
  });

  test('rates the quality from the connection’s statistics', async () => {
    const {peerConnection, getMedia} = await createConnectedCall();
    peerConnection.getStats.mockResolvedValue(
      new Map([
        [
          'in',
          {
            id: 'in',
            type: 'inbound-rtp',
            kind: 'audio',
            packetsReceived: 70,
            packetsLost: 30,
          },
        ],
      ]),
    );

    await jest.advanceTimersByTimeAsync(QUALITY_INTERVAL_MS);

    expect(getMedia().quality).toBe('poor');
  });
});
