/**
 * Pure functions over what this device knows about one conversation.
 *
 * @typedef {object} ConversationRecord
 * @property {object} conversation The server's data. Its `revision` is a
 *   cursor: every change up to it is applied.
 * @property {{sequenceNumber: number, isMention: boolean}[]} uncounted Unread
 *   live messages that the server's `unreadCount` does not include.
 * @property {number} [pendingRead] A read cursor that the server lacks.
 * @property {object} pendingFlags Unsent `pinned`, `muted` and `markedUnread`.
 */

export const MAX_UNREAD_COUNT = 100;

const getNewerMessage = (a, b) => {
  if (!a || !b) {
    return a ?? b;
  }
  const order = a.sequenceNumber - b.sequenceNumber || a.revision - b.revision;
  return order >= 0 ? a : b;
};

const getNewerMembership = (current, incoming) => {
  const order =
    incoming.version - current.version ||
    incoming.countedThroughRevision - current.countedThroughRevision;
  return order >= 0 ? incoming : current;
};

const isCounted = (membership, {sequenceNumber}) =>
  sequenceNumber <= membership.countedThroughRevision ||
  sequenceNumber <= membership.lastReadSequenceNumber;

const withLastMessage = (conversation, message) => {
  const isVisible =
    message?.sequenceNumber >
    conversation.membership.visibleAfterSequenceNumber;
  return isVisible
    ? {...conversation, lastMessage: message, lastMessageAt: message.sentAt}
    : {...conversation, lastMessage: undefined};
};

export const applyMembership = (record, incoming) => {
  const {conversation, uncounted, pendingRead} = record;
  const membership = getNewerMembership(conversation.membership, incoming);
  return {
    ...record,
    conversation: withLastMessage(
      {...conversation, membership},
      conversation.lastMessage,
    ),
    uncounted: uncounted.filter(item => !isCounted(membership, item)),
    pendingRead:
      pendingRead > membership.lastReadSequenceNumber ? pendingRead : undefined,
  };
};

/** A response can be older than live events that were applied meanwhile. */
export const applySnapshot = (record, snapshot) => {
  if (!record) {
    return {conversation: snapshot, uncounted: [], pendingFlags: {}};
  }
  const current = record.conversation;
  const conversation = {
    ...snapshot,
    revision: Math.max(snapshot.revision, current.revision),
    lastMessage: getNewerMessage(snapshot.lastMessage, current.lastMessage),
    membership: current.membership,
  };
  return applyMembership({...record, conversation}, snapshot.membership);
};

const isNewUnread = ({conversation, uncounted}, message, userId) =>
  message.revision === message.sequenceNumber &&
  message.senderId !== userId &&
  message.kind !== 'system' &&
  !isCounted(conversation.membership, message) &&
  !uncounted.some(item => item.sequenceNumber === message.sequenceNumber);

export const applyLiveMessage = (record, message, userId) => {
  const {conversation, uncounted} = record;
  if (message.revision <= conversation.revision) {
    return record;
  }
  const isNext = message.revision === conversation.revision + 1;
  const unread = {
    sequenceNumber: message.sequenceNumber,
    isMention: Boolean(message.mentionedUserIds?.includes(userId)),
  };
  return {
    ...record,
    conversation: withLastMessage(
      isNext ? {...conversation, revision: message.revision} : conversation,
      getNewerMessage(message, conversation.lastMessage),
    ),
    uncounted: isNewUnread(record, message, userId)
      ? [...uncounted, unread].slice(-MAX_UNREAD_COUNT)
      : uncounted,
  };
};

/** True after a missed event, or when an unread message was deleted. */
export const requiresRefetch = ({conversation}, message) =>
  message.revision > conversation.revision ||
  (Boolean(message.deletedAt) &&
    message.sequenceNumber > conversation.membership.lastReadSequenceNumber);

/** The conversation as screens show it: with live and unsent changes. */
export const toConversationView = record => {
  const {conversation, pendingRead = 0, pendingFlags} = record;
  const {membership, lastMessage} = conversation;
  const uncounted = record.uncounted.filter(
    item => item.sequenceNumber > pendingRead,
  );
  const isCountRead =
    pendingRead > 0 &&
    pendingRead >=
      Math.min(membership.countedThroughRevision, lastMessage?.sequenceNumber);
  const unreadCount =
    (isCountRead ? 0 : membership.unreadCount) + uncounted.length;
  return {
    ...conversation,
    membership: {
      ...membership,
      ...pendingFlags,
      lastReadSequenceNumber: Math.max(
        membership.lastReadSequenceNumber,
        pendingRead,
      ),
      unreadCount:
        membership.state === 'left'
          ? 0
          : Math.min(unreadCount, MAX_UNREAD_COUNT),
      hasUnreadMention:
        (membership.hasUnreadMention && !isCountRead) ||
        uncounted.some(item => item.isMention),
    },
  };
};
