import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import {getContactName} from '../../utils/contact/contactFields';
import {filterContacts} from '../../utils/contact/directory';
import {getParty} from '../../utils/party';
import {createMatcher, createSearchKey} from '../../utils/searchText';

// Answers GET /search and GET /history from what this device has cached.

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

const listConversations = stores =>
  Object.values(stores.conversations.getState().conversationsById);

const listCachedMessages = async (stores, conversations) => {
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

const listCallParties = call => [call.remote, ...call.participants];

const isCallWith = (call, {userId, numbers = []}) =>
  listCallParties(call).some(party =>
    userId ? party.userId === userId : numbers.includes(party.e164),
  );

const hasParty = ({userId, numbers}) => Boolean(userId || numbers);

const isInPeriod = (time, {since, until}) =>
  (!since || Date.parse(time) >= Date.parse(since)) &&
  (!until || Date.parse(time) < Date.parse(until));

const searchMessages = async (stores, params) => {
  const isMatch = createMatcher(params.query);
  const conversations = listConversations(stores);
  const partyConversationIds = conversations
    .filter(conversation => isConversationWith(conversation, params))
    .map(({id}) => id);
  const isWithParty = ({senderUserId, conversationId}) =>
    partyConversationIds.includes(conversationId) ||
    (Boolean(params.userId) && senderUserId === params.userId);
  const matches = (await listCachedMessages(stores, conversations)).filter(
    message =>
      (!hasParty(params) || isWithParty(message)) &&
      (params.type !== 'files' || message.fileName !== '') &&
      isInPeriod(message.sentAt, params) &&
      isMatch(createSearchKey(`${message.body}\n${message.fileName}`)),
  );
  return orderBy(matches, ({sentAt}) => Date.parse(sentAt), 'desc');
};

const searchCalls = (stores, params) => {
  const isMatch = createMatcher(params.query);
  const isMatchingParty = party => {
    const {contact} = getParty(stores, undefined, party);
    const texts = [
      party.name,
      party.e164,
      party.extension,
      contact && getContactName(contact),
      contact?.company,
    ];
    return isMatch(createSearchKey(texts.join('\n')));
  };
  return stores.callHistory
    .getState()
    .records.filter(
      call =>
        (!hasParty(params) || isCallWith(call, params)) &&
        isInPeriod(call.startedAt, params) &&
        listCallParties(call).some(isMatchingParty),
    )
    .map(call => ({call}));
};

/** True when params ask for people: a person or date filter excludes them. */
export const includesPeople = params =>
  [undefined, 'contacts'].includes(params.type) &&
  !hasParty(params) &&
  !params.since &&
  !params.until;

export const searchCache = async (stores, params) => {
  const includesType = (...types) =>
    [undefined, ...types].includes(params.type);
  return {
    contacts: {
      items: includesPeople(params)
        ? filterContacts(stores.contacts.getState().contacts, params.query)
        : [],
    },
    messages: {
      items: includesType('messages', 'files')
        ? await searchMessages(stores, params)
        : [],
    },
    calls: {items: includesType('calls') ? searchCalls(stores, params) : []},
  };
};

export const listCachedHistory = async (stores, party) => {
  const conversations = listConversations(stores).filter(conversation =>
    isConversationWith(conversation, party),
  );
  const messages = await listCachedMessages(stores, conversations);
  const calls = stores.callHistory
    .getState()
    .records.filter(call => isCallWith(call, party));
  const items = [
    ...calls.map(call => ({call})),
    ...messages.map(message => ({message})),
  ];
  return {
    items: orderBy(
      items,
      ({call, message}) => Date.parse(call?.startedAt ?? message.sentAt),
      'desc',
    ),
  };
};
