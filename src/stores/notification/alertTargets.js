const isMessageRead = ({conversationId, sequenceNumber}, stores) => {
  const membership =
    stores.conversations.getState().conversationsById[conversationId]
      ?.membership;
  return (membership?.lastReadSequenceNumber ?? 0) >= sequenceNumber;
};

const isCallSeen = ({category, callId}, stores) => {
  const {records, missedCount} = stores.callHistory.getState();
  const record = records.find(({id}) => id === callId);
  return category === 'voicemail'
    ? Boolean(record?.voicemail?.isHeard)
    : Boolean(record) && missedCount === 0;
};

/** True when the user has read or heard the target of an alert, on any device. */
export const isTargetSeen = (target, stores) =>
  target.callId ? isCallSeen(target, stores) : isMessageRead(target, stores);

export const isTargetOnScreen = (target, {stores, services}) =>
  services.appState.isActive() &&
  target.conversationId ===
    stores.conversations.getState().activeConversationId;
