import {createStore} from 'zustand/vanilla';
import {CallError} from '../../calls/CallError';
import {getOwnParticipant, selectCurrentCall} from './callSelectors';

const CLOSED = {callId: null, stream: null, isFrontFacing: true};

/** The phone's camera. It sends to one call at a time, and only while that call is on screen. */
export const createCameraStore = ({socket, services, onDispose}, {calls}) => {
  const {webRtc, permissions} = services;

  const store = createStore((set, get) => {
    let isOpening = false;

    const openStream = async isFrontFacing => {
      if (!(await permissions.requestPermission('camera'))) {
        throw new CallError(
          'camera_refused',
          'The camera permission was refused',
        );
      }
      const facingMode = isFrontFacing ? 'user' : 'environment';
      return webRtc
        .openStream({
          video: {facingMode, width: 640, height: 480, frameRate: 24},
        })
        .catch(cause => {
          throw new CallError(
            'camera_unavailable',
            `No camera opened for facingMode ${facingMode}`,
            {cause},
          );
        });
    };

    const closeCamera = () => {
      const {stream} = get();
      if (stream) {
        set(CLOSED);
        webRtc.closeStream(stream);
      }
    };

    /** Resolves to whether the camera is now open for callId. A failure leaves the call as it is. */
    const openCamera = async (callId, isFrontFacing = true) => {
      if (isOpening) {
        return false;
      }
      isOpening = true;
      try {
        // Most phones cannot run both cameras at once.
        closeCamera();
        const stream = await openStream(isFrontFacing);
        if (selectCurrentCall(calls.getState())?.id !== callId) {
          webRtc.closeStream(stream);
          return false;
        }
        set({callId, stream, isFrontFacing});
        return true;
      } catch (error) {
        calls.getState().reportError(error);
        return false;
      } finally {
        isOpening = false;
      }
    };

    const stopVideo = async callId => {
      closeCamera();
      if (calls.getState().callsById[callId]) {
        await calls.getState().announceVideo(callId, false);
      }
    };

    return {
      ...CLOSED,
      openCamera,
      stopVideo,

      startVideo: async callId => {
        if (
          (await openCamera(callId)) &&
          !(await calls.getState().announceVideo(callId, true))
        ) {
          closeCamera();
        }
      },

      flipCamera: async () => {
        const {callId, isFrontFacing} = get();
        if (callId && !(await openCamera(callId, !isFrontFacing))) {
          await stopVideo(callId);
        }
      },
    };
  });

  const handleCallsChange = state => {
    const {callId, stopVideo} = store.getState();
    if (callId && selectCurrentCall(state)?.id !== callId) {
      stopVideo(callId);
    }
  };

  // After a relaunch, or a request lost offline, the others would be left with a frozen picture.
  const retractStaleVideo = ({calls: snapshots}) =>
    snapshots
      .filter(
        call =>
          getOwnParticipant(call)?.isVideoEnabled &&
          call.id !== store.getState().callId,
      )
      .forEach(call => calls.getState().announceVideo(call.id, false));

  onDispose(socket.subscribe('call:list', retractStaleVideo));
  onDispose(calls.subscribe(handleCallsChange));
  onDispose(() => store.getState().stopVideo(null));

  return store;
};
