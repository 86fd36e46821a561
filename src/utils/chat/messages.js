const MAX_QUOTE_LENGTH = 200;

/** The `MessageQuote` that the server would return for `message`. */
export const toQuote = message => ({
  id: message.id,
  sequenceNumber: message.sequenceNumber,
  senderId: message.senderId,
  isExternal: message.isExternal,
  kind: message.kind,
  body:
    message.body &&
    Array.from(message.body).slice(0, MAX_QUOTE_LENGTH).join(''),
  attachmentName: message.attachment?.name,
  isDeleted: Boolean(message.deletedAt),
});

/** The sender of a message or quote, as the party hooks take it. */
export const getSender = ({senderId, isExternal}) =>
  isExternal ? {e164: senderId} : {userId: senderId};

/** What `userId` may do with `message`. A text that went to a customer is final. */
export const getMessagePermissions = (message, userId, isActiveMember) => {
  const isQueued = message.status !== 'sent';
  const canRespond = isActiveMember && !isQueued;
  const canChange =
    canRespond && message.senderId === userId && !message.deliveries;
  return {
    isQueued,
    canRespond,
    canEdit: canChange && !message.attachment,
    canDelete: canChange || isQueued,
  };
};
