import {ApiError} from '../../../api/ApiError';
import {toQuote} from '../../../utils/chat/messages';
import {MAX_UNREAD_COUNT} from '../conversations/conversationRecord';

export const CONVERSATION_ID = 'conversation-1';
export const COLLEAGUE_ID = 'colleague-1';
const PAGE_SIZE = 50;
const MAX_CHANGE_COUNT = 200;

const slicePage = (messages, position) => {
  const {
    beforeSequenceNumber: before,
    afterSequenceNumber: after,
    aroundSequenceNumber: around,
  } = position;
  const countBelow = limit =>
    messages.filter(({sequenceNumber}) => sequenceNumber < limit).length;
  let start = countBelow(before ?? Infinity) - PAGE_SIZE;
  if (after !== undefined) {
    start = countBelow(after + 1);
  } else if (around !== undefined) {
    start = Math.max(0, countBelow(around) - PAGE_SIZE / 2);
  }
  return {
    messages: messages.slice(Math.max(0, start), start + PAGE_SIZE),
    hasOlder: start > 0,
    hasNewer: start + PAGE_SIZE < messages.length,
  };
};

/**
 * An in-memory model of one conversation between `userId` and a colleague, as
 * the OpenAPI file describes it. `publish(type, data)` receives its events.
 */
export const createFakeChatServer = ({userId, publish, fields}) => {
  const storedMessages = new Map();
  let revision = 0;
  let membership = {
    conversationId: CONVERSATION_ID,
    userId,
    state: 'active',
    canRejoin: false,
    pinned: false,
    muted: false,
    markedUnread: false,
    hasUnreadMention: false,
    lastReadSequenceNumber: 0,
    visibleAfterSequenceNumber: 0,
    version: 1,
  };

  const withQuote = message =>
    message.replyToMessageId
      ? {
          ...message,
          replyTo: toQuote(storedMessages.get(message.replyToMessageId)),
        }
      : message;

  const listVisible = () =>
    [...storedMessages.values()]
      .filter(
        ({sequenceNumber}) =>
          sequenceNumber > membership.visibleAfterSequenceNumber,
      )
      .map(withQuote);

  const getMembership = () => {
    const unread = listVisible().filter(
      ({senderId, deletedAt, sequenceNumber}) =>
        senderId !== userId &&
        !deletedAt &&
        sequenceNumber > membership.lastReadSequenceNumber,
    );
    return {
      ...membership,
      unreadCount:
        membership.state === 'left'
          ? 0
          : Math.min(unread.length, MAX_UNREAD_COUNT),
      countedThroughRevision: revision,
    };
  };

  const getConversation = () => ({
    id: CONVERSATION_ID,
    type: 'direct',
    participantIds: [userId, COLLEAGUE_ID],
    memberCount: 2,
    externalNumbers: [],
    optedOutNumbers: [],
    ...fields,
    revision,
    lastMessage: listVisible().at(-1),
    lastMessageAt: '2027-01-04T09:00:00Z',
    membership: getMembership(),
  });

  const saveMessage = (eventType, message) => {
    storedMessages.set(message.id, message);
    if (membership.state === 'active') {
      publish(eventType, withQuote(message));
    }
    return withQuote(message);
  };

  const appendMessage = message => {
    revision += 1;
    return saveMessage('message:new', {
      id: `message-${revision}`,
      conversationId: CONVERSATION_ID,
      senderId: COLLEAGUE_ID,
      kind: 'text',
      status: 'sent',
      sentAt: '2027-01-04T09:00:00Z',
      ...message,
      sequenceNumber: revision,
      revision,
    });
  };

  const changeMessage = (id, changes) => {
    revision += 1;
    return saveMessage('message:update', {
      ...storedMessages.get(id),
      ...changes,
      revision,
    });
  };

  const changeMembership = changes => {
    membership = {...membership, ...changes, version: membership.version + 1};
    publish('membership:update', {memberships: [getMembership()]});
    return getMembership();
  };

  const readThrough = sequenceNumber =>
    changeMembership({
      lastReadSequenceNumber: Math.max(
        sequenceNumber,
        membership.lastReadSequenceNumber,
      ),
      markedUnread: false,
    });

  const sendMessage = request => {
    const message =
      listVisible().find(({clientId}) => clientId === request.clientId) ??
      appendMessage({...request, senderId: userId});
    publish('message:status', {
      conversationId: CONVERSATION_ID,
      clientId: request.clientId,
      status: 'sent',
      message,
    });
  };

  const listChanges = afterRevision => {
    const messages = listVisible().filter(
      message => message.revision > afterRevision,
    );
    const isTruncated = messages.length > MAX_CHANGE_COUNT;
    return {
      messages: isTruncated ? [] : messages,
      isTruncated,
      throughRevision: revision,
    };
  };

  const getMessage = id => {
    if (!storedMessages.has(id)) {
      throw new ApiError({code: 'message_not_found', status: 404});
    }
    return withQuote(storedMessages.get(id));
  };

  return {
    listVisible,
    getConversation,
    appendMessage,
    changeMessage,
    changeMembership,
    readThrough,

    appendMessages: count =>
      Array.from({length: count}, (_, index) =>
        appendMessage({body: `Message ${index + 1}`}),
      ),

    handleFrame: (type, data) => {
      if (type === 'message:send') {
        sendMessage(data);
      } else if (type === 'read:set') {
        readThrough(data.sequenceNumber);
      }
    },

    operations: {
      conversations: {
        listConversations: () => ({conversations: [getConversation()]}),
        getConversation,
        updateMembership: (id, changes) => changeMembership(changes),
        markAllRead: ([cursor]) => ({
          memberships: [readThrough(cursor.sequenceNumber)],
        }),
      },
      messages: {
        listMessages: (id, position = {}) => ({
          ...slicePage(listVisible(), position),
          throughRevision: revision,
        }),
        listChanges: (id, afterRevision) => listChanges(afterRevision),
        getMessage,
        editMessage: (id, {body}) => changeMessage(id, {body}),
      },
    },
  };
};
