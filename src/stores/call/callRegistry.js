import omit from 'lodash/omit';
import {isRingingIncoming} from './callSelectors';

/** The server's own timeout comes first unless its event is lost. */
export const RING_TIMEOUT_GRACE_MS = 2000;

/** The version of a call that the server has not confirmed yet. */
export const UNCONFIRMED_VERSION = -1;

/** Prefers the phone's clock to `answeredAt`, since the two clocks can be minutes apart. */
const getTimerStartMs = (call, previousCall) => {
  if (!call.answeredAt) {
    return null;
  }
  return previousCall
    ? (previousCall.timerStartMs ?? Date.now())
    : Date.parse(call.answeredAt);
};

/**
 * Applies the server's call snapshots to the calls store. Snapshots arrive by socket
 * and by HTTP, in any order, so only a version above the highest one seen counts.
 *
 * @param {(callId: string) => void} options.onAbandonedCall runs when the server still reports
 *   a call that the user has ended
 */
export const createCallRegistry = ({get, set, onAbandonedCall}) => {
  const versionsByCallId = new Map();
  const abandonedCallIds = new Set();
  const ringTimersByCallId = new Map();

  const clearRingTimer = callId => {
    clearTimeout(ringTimersByCallId.get(callId));
    ringTimersByCallId.delete(callId);
  };

  const removeCall = (callId, endReason) => {
    const state = get();
    const call = state.callsById[callId];
    if (!call) {
      return;
    }
    clearRingTimer(callId);
    set({
      callsById: omit(state.callsById, callId),
      isMutedByCallId: omit(state.isMutedByCallId, callId),
      lastEndedCall: {
        ...call,
        endReason,
        wasRinging: isRingingIncoming(state, call),
      },
    });
  };

  const storeCall = call => {
    clearRingTimer(call.id);
    if (call.direction === 'in' && call.state === 'ringing') {
      const timer = setTimeout(
        () => removeCall(call.id, 'no_answer'),
        call.ringTimeoutMs + RING_TIMEOUT_GRACE_MS,
      );
      ringTimersByCallId.set(call.id, timer);
    }
    const {callsById} = get();
    const timerStartMs = getTimerStartMs(call, callsById[call.id]);
    set({callsById: {...callsById, [call.id]: {...call, timerStartMs}}});
  };

  const applySnapshot = snapshot => {
    const {id, version, state, endReason} = snapshot;
    if (abandonedCallIds.has(id)) {
      if (state !== 'ended') {
        onAbandonedCall(id);
      }
      return;
    }
    if (version <= (versionsByCallId.get(id) ?? UNCONFIRMED_VERSION)) {
      return;
    }
    versionsByCallId.set(id, version);
    if (state === 'ended') {
      removeCall(id, endReason);
    } else {
      storeCall(snapshot);
    }
  };

  return {
    applySnapshot,
    removeCall,

    /** Shows an outgoing call while its request is in flight. Its `remote` is null when unknown. */
    addUnconfirmedCall: fields =>
      storeCall({
        version: UNCONFIRMED_VERSION,
        state: 'ringing',
        direction: 'out',
        purpose: 'conversation',
        remote: null,
        participants: [],
        isConference: false,
        isVideo: false,
        isTranscribing: false,
        ...fields,
      }),

    /** Removes a call for good, whatever the server reports about it later. */
    abandonCall: (callId, endReason) => {
      abandonedCallIds.add(callId);
      removeCall(callId, endReason);
    },

    hasUnconfirmedCall: () =>
      Object.keys(get().callsById).some(id => !versionsByCallId.has(id)),

    listConfirmedCallIds: () =>
      Object.keys(get().callsById).filter(id => versionsByCallId.has(id)),
  };
};
