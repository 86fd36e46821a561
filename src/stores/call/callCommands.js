import {CallError} from '../../calls/CallError';
import {createId} from '../../utils/createId';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {classifyNumber} from '../../utils/phoneNumber';
import {selectCurrentCall} from './callSelectors';

const CALL_GONE_CODES = ['call_not_found', 'invalid_call_state'];

const getTargetParty = ({userId, e164, extension}) => ({
  userId,
  e164,
  extension,
});

/**
 * Maps a person picked in the app, {userId} or {e164} or {number}, to the API's CallTarget.
 * `number` is what the user typed, and may hold post-dial digits.
 */
const getApiTarget = ({userId, e164, number}) =>
  userId ? {userId} : {number: number ?? e164};

/**
 * The actions of the calls store. Each can be triggered with no screen mounted, so
 * none rejects: it resolves to whether it succeeded, and stores the error in `lastError`.
 */
export const createCallCommands = ({context, registry, get, set}) => {
  const {api, services, session} = context;
  const enqueueDigitsRequest = createSerialQueue();
  const enqueueMuteRequest = createSerialQueue();

  const defineCommand =
    command =>
    async (...parameters) => {
      try {
        await command(...parameters);
        return true;
      } catch (error) {
        set({lastError: error});
        return false;
      }
    };

  const requireConnection = () => {
    if (context.stores.connection.getState().status !== 'online') {
      throw new CallError('calls_offline', 'The socket is not connected');
    }
  };

  const requireMicrophone = async () => {
    if (!(await services.permissions.requestPermission('microphone'))) {
      throw new CallError(
        'microphone_refused',
        'The microphone permission was refused',
      );
    }
  };

  /** Shows a new call with fields at once, then creates it with sendRequest(callId). Resolves to its id. */
  const placeCall = async (fields, sendRequest) => {
    requireConnection();
    await requireMicrophone();
    // A double tap must not place two calls.
    if (registry.hasUnconfirmedCall()) {
      return null;
    }
    const id = createId();
    set({focusedCallId: id});
    registry.addUnconfirmedCall({...fields, id});
    try {
      registry.applySnapshot(await sendRequest(id));
    } catch (error) {
      // The server may have created the call although its response was lost.
      registry.abandonCall(id, 'request_failed');
      throw error;
    }
    return id;
  };

  const startCall = ({targets, conversationId, isVideo = false}) =>
    placeCall(
      {
        remote: targets?.length === 1 ? getTargetParty(targets[0]) : null,
        isConference: targets?.length > 1,
      },
      async id => {
        const {camera, callerId} = context.stores;
        return api.calls.startCall({
          id,
          targets: targets?.map(getApiTarget),
          conversationId,
          callerId: callerId.getState().getSelectedNumber()?.e164,
          isVideoEnabled: isVideo && (await camera.getState().openCamera(id)),
        });
      },
    );

  const commands = {
    startCall,

    /** number is typed or pasted text. An emergency number opens the phone's own dialer. */
    dialNumber: (number, {isVideo} = {}) => {
      const {region} = session.getState().user.organization;
      const dialed = classifyNumber(number, region);
      switch (dialed.kind) {
        case 'emergency':
          return services.linking.openUrl(`tel:${dialed.number}`);
        case 'extension':
          return startCall({
            targets: [{number, extension: dialed.number}],
            isVideo,
          });
        case 'external':
          return startCall({targets: [{number, e164: dialed.number}], isVideo});
        default:
          throw new CallError(
            'invalid_number',
            'number is neither an extension nor a possible phone number',
          );
      }
    },

    retrieveParkedCall: ({callId, party}) =>
      placeCall({remote: party}, id =>
        api.calls.retrieveParkedCall(callId, id),
      ),

    recordGreeting: () =>
      placeCall({purpose: 'greeting'}, api.reachability.recordGreeting),

    answerCall: async callId => {
      const isAnswerable = () =>
        get().callsById[callId]?.state === 'ringing' &&
        get().acceptedCallId !== callId;
      if (!isAnswerable()) {
        return;
      }
      await requireMicrophone();
      // The call can end, or be accepted on the system's screen, during the permission prompt.
      if (!isAnswerable()) {
        return;
      }
      set({acceptedCallId: callId, focusedCallId: callId});
      try {
        registry.applySnapshot(await api.calls.answerCall(callId));
      } catch (error) {
        if (CALL_GONE_CODES.includes(error.code)) {
          registry.removeCall(callId, 'no_longer_available');
          return;
        }
        set({acceptedCallId: null});
        throw error;
      }
    },

    setHeld: async (callId, isHeld) => {
      if (get().callsById[callId]?.state !== (isHeld ? 'active' : 'held')) {
        return;
      }
      registry.applySnapshot(await api.calls.updateControls(callId, {isHeld}));
      if (!isHeld) {
        set({focusedCallId: callId});
      }
    },

    setMuted: async (callId, isMuted) => {
      const storeMuted = value =>
        set({isMutedByCallId: {...get().isMutedByCallId, [callId]: value}});
      storeMuted(isMuted);
      const request = enqueueMuteRequest(() =>
        api.calls.updateControls(callId, {isMuted}),
      );
      try {
        registry.applySnapshot(await request);
      } catch (error) {
        // The microphone is off whatever the server knows, so only a failed unmute is a failure.
        if (!isMuted) {
          storeMuted(true);
          throw error;
        }
      }
    },

    announceVideo: async (callId, isVideoEnabled) =>
      registry.applySnapshot(
        await api.calls.updateControls(callId, {isVideoEnabled}),
      ),

    /** Requests go one at a time, so that digits keep their order. */
    sendDigits: (callId, digits) =>
      enqueueDigitsRequest(() => api.calls.sendDigits(callId, digits)),

    transferCall: (callId, target) =>
      api.calls.transferCall(callId, {target: getApiTarget(target)}),

    /** Calls target so that the user can speak to them before completeTransfer. */
    startConsultation: async (callId, target) => {
      const consultationCallId = await startCall({targets: [target]});
      if (consultationCallId) {
        set({transfer: {callId, consultationCallId}});
      }
    },

    completeTransfer: ({callId, consultationCallId}) =>
      api.calls.transferCall(callId, {consultationCallId}),

    parkCall: async callId =>
      set({lastParkedSlot: await api.calls.parkCall(callId)}),

    inviteParticipants: async (callId, targets) =>
      registry.applySnapshot(
        await api.calls.inviteParticipants(callId, targets.map(getApiTarget)),
      ),

    removeParticipant: (callId, participantId) =>
      api.calls.removeParticipant(callId, participantId),

    mergeCalls: async otherCallId => {
      const {id} = selectCurrentCall(get());
      registry.applySnapshot(await api.calls.mergeCalls(id, otherCallId));
    },

    endConference: async callId => {
      await api.calls.endConference(callId);
      registry.removeCall(callId, 'hung_up');
    },
  };

  return Object.fromEntries(
    Object.entries(commands).map(([name, command]) => [
      name,
      defineCommand(command),
    ]),
  );
};
