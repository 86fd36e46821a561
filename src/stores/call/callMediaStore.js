import omit from 'lodash/omit';
import {createStore} from 'zustand/vanilla';
import {CallError} from '../../calls/CallError';
import {createCallSession} from '../../calls/callSession';
import {createMicrophone} from '../../calls/microphone';
import {UNCONFIRMED_VERSION} from './callRegistry';
import {isCallMuted, selectCurrentCall} from './callSelectors';

const INITIAL_MEDIA = {
  isReconnecting: false,
  quality: null,
  speakingParticipantIds: [],
  videoSlots: [],
  videoStreamsByMid: {},
};

export const selectCallMedia = (state, callId) =>
  state.mediaByCallId[callId] ?? INITIAL_MEDIA;

const needsConnection = call =>
  call.version !== UNCONFIRMED_VERSION &&
  (call.direction === 'out' || call.state !== 'ringing');

/** Keeps one WebRTC session per call of the calls store, and holds what the screens show of it. */
export const createCallMediaStore = (context, {calls, camera}) => {
  const {socket, services, onDispose} = context;
  const microphone = createMicrophone(services.webRtc);
  const sessionsByCallId = new Map();
  const store = createStore(() => ({mediaByCallId: {}}));

  const updateMedia = (callId, changes) => {
    if (calls.getState().callsById[callId]) {
      store.setState(state => ({
        mediaByCallId: {
          ...state.mediaByCallId,
          [callId]: {...selectCallMedia(state, callId), ...changes},
        },
      }));
    }
  };

  const failCall = (callId, cause) => {
    const {hangUpCall, reportError} = calls.getState();
    reportError(
      new CallError('call_media_failed', `Media of call ${callId} failed`, {
        cause,
      }),
    );
    hangUpCall(callId);
  };

  const applyCamera = () => {
    const {callId, stream} = camera.getState();
    sessionsByCallId.forEach((session, sessionCallId) =>
      session.setCameraTrack(
        sessionCallId === callId ? stream.getVideoTracks()[0] : null,
      ),
    );
  };

  const openSession = callId => {
    const session = createCallSession({
      callId,
      socket,
      webRtc: services.webRtc,
      microphone,
      onChange: changes => updateMedia(callId, changes),
      onConnectionLost: () =>
        calls.getState().hangUpCall(callId, 'connection_lost'),
      onError: error => failCall(callId, error),
    });
    sessionsByCallId.set(callId, session);
    applyCamera();
    return session;
  };

  const closeSession = callId => {
    sessionsByCallId.get(callId).close();
    sessionsByCallId.delete(callId);
    store.setState(state => ({
      mediaByCallId: omit(state.mediaByCallId, callId),
    }));
    if (sessionsByCallId.size === 0) {
      microphone.close();
    }
  };

  const handleCallsChange = state => {
    [...sessionsByCallId.keys()]
      .filter(callId => !state.callsById[callId])
      .forEach(closeSession);
    const currentCall = selectCurrentCall(state);
    microphone.setEnabled(
      Boolean(currentCall) &&
        currentCall.state !== 'held' &&
        !isCallMuted(state, currentCall),
    );
  };

  const handleOffer = offer => {
    if (calls.getState().callsById[offer.callId]) {
      const session =
        sessionsByCallId.get(offer.callId) ?? openSession(offer.callId);
      session.answerOffer(offer);
    }
  };

  const recoverConnections = () =>
    Object.values(calls.getState().callsById)
      .filter(needsConnection)
      .forEach(({id}) =>
        (sessionsByCallId.get(id) ?? openSession(id)).recoverConnection(),
      );

  onDispose(calls.subscribe(handleCallsChange));
  onDispose(camera.subscribe(applyCamera));
  onDispose(socket.subscribe('call:offer', handleOffer));
  onDispose(socket.subscribe('call:list', recoverConnections));
  onDispose(
    socket.subscribe('call:media', ({callId, ...changes}) =>
      updateMedia(callId, changes),
    ),
  );
  onDispose(
    services.connectivity.subscribe(() =>
      sessionsByCallId.forEach(session => session.restartIce()),
    ),
  );
  onDispose(() => [...sessionsByCallId.keys()].forEach(closeSession));

  return store;
};
