import unionBy from 'lodash/unionBy';

const toSummary = (message, conversation) => ({
  id: message.id,
  conversationId: conversation.id,
  conversationType: conversation.type,
  sequenceNumber: message.sequenceNumber,
  [message.isExternal ? 'senderNumber' : 'senderUserId']: message.senderId,
  kind: message.kind,
  body: message.body ?? '',
  fileName: message.attachment?.name ?? '',
  sentAt: message.sentAt,
});

export const listConversations = stores =>
  Object.values(stores.conversations.getState().conversationsById);

/** Resolves to a MessageSummary for each message of conversations that is on this device. */
export const listCachedMessages = async (stores, conversations) => {
  await Promise.all(
    conversations.map(({id}) => stores.messages.getState().restoreThread(id)),
  );
  const {threadsById} = stores.messages.getState();
  return conversations.flatMap(conversation =>
    unionBy(
      threadsById[conversation.id]?.messages,
      [conversation.lastMessage ?? []].flat(),
      'id',
    )
      .filter(({kind, deletedAt}) => kind !== 'system' && !deletedAt)
      .map(message => toSummary(message, conversation)),
  );
};

export const isConversationWith = (
  {type, participantIds, externalNumbers},
  {userId, numbers = []},
) =>
  userId
    ? type === 'direct' && participantIds.includes(userId)
    : numbers.some(e164 => externalNumbers.includes(e164));

export const listCallParties = call => [call.remote, ...call.participants];

export const isCallWith = (call, {userId, numbers = []}) =>
  listCallParties(call).some(party =>
    userId ? party.userId === userId : numbers.includes(party.e164),
  );
