/**
 * Stands in for CallKit and Telecom: it rings, and keeps the phone's recents list.
 * Browser specs read `log`.
 */
export const createSystemCalls = ({ringtonePlayer}) => {
  const log = {
    settings: null,
    ringingCallIds: [],
    reportedCalls: [],
    recents: [],
  };
  let audibleCallId = null;

  const startRinging = callId => {
    audibleCallId = callId;
    ringtonePlayer.play(log.settings.ringtoneId);
  };

  const stopRinging = callId => {
    log.ringingCallIds = log.ringingCallIds.filter(id => id !== callId);
    if (callId === audibleCallId) {
      ringtonePlayer.stop();
    }
  };

  const updateCall = (callId, changes) =>
    Object.assign(
      log.reportedCalls.find(call => call.callId === callId),
      changes,
    );

  return {
    log,
    configure: settings => {
      log.settings = settings;
    },
    reportIncoming: call => {
      log.reportedCalls.push({...call, direction: 'in'});
      log.ringingCallIds.push(call.callId);
      if (!call.isCallWaiting) {
        startRinging(call.callId);
      }
    },
    reportCallWaitingEnded: ({callId}) => startRinging(callId),
    reportOutgoing: call => {
      log.reportedCalls.push({...call, direction: 'out'});
    },
    reportAnswered: callId => {
      stopRinging(callId);
      updateCall(callId, {isConnected: true});
    },
    reportConnected: callId => updateCall(callId, {isConnected: true}),
    reportRenamed: call => updateCall(call.callId, call),
    reportHeld: (callId, isHeld) => updateCall(callId, {isHeld}),
    reportMuted: (callId, isMuted) => updateCall(callId, {isMuted}),
    reportEnded: (callId, endReason) => {
      stopRinging(callId);
      const call = updateCall(callId, {endReason});
      if (log.settings.showInRecents) {
        log.recents.push(call);
      }
    },
    // A browser has no system call screen, so no handler ever runs.
    subscribe: () => () => {},
  };
};
