import {
  createCallTestContext,
  createSnapshot,
} from './testing/createCallTestContext';
import {createConnectedCall} from './testing/createConnectedCall';

jest.useFakeTimers();

describe('the camera', () => {
  const VIDEO_OFFER = {offerId: 2, sdp: '0 1 2 3 4 5 6'};

  test('is sent once the server offers video', async () => {
    const {stores, peerConnection, receiveOffer} = await createConnectedCall();

    await stores.camera.getState().startVideo('call-1');
    await receiveOffer(VIDEO_OFFER);

    expect(peerConnection.getSentTrack('3').kind).toBe('video');
  });

  test('leaves the call running when it is refused', async () => {
    const {services, stores, getCalls} = await createConnectedCall();
    services.permissions.requestPermission.mockResolvedValue(false);

    await stores.camera.getState().startVideo('call-1');

    expect(getCalls()).toMatchObject({
      callsById: {'call-1': {state: 'active'}},
      lastError: {code: 'camera_refused'},
    });
  });

  test('flips to the back camera', async () => {
    const {services, stores} = await createConnectedCall(VIDEO_OFFER);
    await stores.camera.getState().startVideo('call-1');

    await stores.camera.getState().flipCamera();

    const openCameras = services.webRtc.streams.filter(
      ({isOpen, constraints}) => isOpen && constraints.video,
    );
    expect(
      openCameras.map(({constraints}) => constraints.video.facingMode),
    ).toEqual(['environment']);
  });

  test('closes when another call takes the screen', async () => {
    const {services, stores, getCalls, receiveCall} =
      await createConnectedCall(VIDEO_OFFER);
    await stores.camera.getState().startVideo('call-1');
    receiveCall({id: 'call-2'});

    await getCalls().answerCall('call-2');

    expect(services.webRtc.streams.at(-1).isOpen).toBe(false);
  });

  test('is reported off for a video call that outlived a relaunch', () => {
    const {api, socket} = createCallTestContext();
    const call = createSnapshot({
      state: 'active',
      participants: [{id: 'call-1', isVideoEnabled: true}],
    });

    socket.receiveFrame('call:list', {calls: [call], parkSlots: []});

    expect(api.calls.updateControls).toHaveBeenCalledWith('call-1', {
      isVideoEnabled: false,
    });
  });
});
