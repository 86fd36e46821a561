import orderBy from 'lodash/orderBy';
import {
  isCallWith,
  isConversationWith,
  listCachedMessages,
  listConversations,
} from './cachedActivity';

/** Answers GET /history from what this device has cached. */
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
