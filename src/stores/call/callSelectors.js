/** Selectors over the state of the calls store. */

const listCalls = state => Object.values(state.callsById);

/** True for an incoming call that the user has not accepted. */
export const isRingingIncoming = (state, call) =>
  call.direction === 'in' &&
  call.state === 'ringing' &&
  call.id !== state.acceptedCallId;

export const selectHasCall = state => listCalls(state).length > 0;

export const selectRingingCall = state =>
  listCalls(state).find(call => isRingingIncoming(state, call));

/** Returns the calls that the user placed or accepted, oldest first. */
export const selectOngoingCalls = state =>
  listCalls(state).filter(call => !isRingingIncoming(state, call));

/** Returns the call that the in-call screen controls. */
export const selectCurrentCall = state => {
  const calls = selectOngoingCalls(state);
  return (
    calls.find(call => call.id === state.focusedCallId) ??
    calls.find(call => call.state !== 'held') ??
    calls.at(-1)
  );
};

/** Returns the other ongoing calls, newest first. */
export const selectOtherCalls = state => {
  const currentCall = selectCurrentCall(state);
  return selectOngoingCalls(state)
    .filter(call => call !== currentCall)
    .reverse();
};

export const getOwnParticipant = call =>
  call.participants.find(participant => participant.id === call.id);

export const getOtherParticipants = call =>
  call.participants.filter(participant => participant.id !== call.id);

/** The user's own choice counts at once, before the server confirms it. */
export const isCallMuted = (state, call) =>
  state.isMutedByCallId[call.id] ?? getOwnParticipant(call)?.isMuted ?? false;
