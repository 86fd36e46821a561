import orderBy from 'lodash/orderBy';
import {getContactName} from '../../utils/contact/contactFields';
import {filterContacts} from '../../utils/contact/directorySearch';
import {getParty} from '../../utils/party';
import {createMatcher, createSearchKey} from '../../utils/searchText';
import {
  isCallWith,
  isConversationWith,
  listCachedMessages,
  listCallParties,
  listConversations,
} from './cachedActivity';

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

/** Answers GET /search from what this device has cached. */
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
