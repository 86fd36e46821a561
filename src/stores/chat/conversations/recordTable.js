import {toQuote} from '../../../utils/chat/messages';
import {createThrottledWriter} from '../createThrottledWriter';
import {compareConversations} from '../conversationSelectors';
import {
  applyMembership,
  applySnapshot,
  toConversationView,
} from './conversationRecord';

const CACHE_KEY = 'conversations';
const MAX_CACHED_CONVERSATION_COUNT = 500;

const shortenPreview = record => {
  const {lastMessage} = record.conversation;
  return {
    ...record,
    conversation: {
      ...record.conversation,
      lastMessage: lastMessage && {
        ...lastMessage,
        body: toQuote(lastMessage).body,
      },
    },
  };
};

/** Owns the conversation records; mirrors each change to `store` and the cache. */
export const createRecordTable = (context, store) => {
  const records = new Map();
  const scheduleWrite = createThrottledWriter(context);

  const getCacheValue = () =>
    Object.values(store.getState().conversationsById)
      .sort(compareConversations)
      .slice(0, MAX_CACHED_CONVERSATION_COUNT)
      .map(({id}) => shortenPreview(records.get(id)));

  const showRecords = changedRecords => {
    const conversationsById = {...store.getState().conversationsById};
    for (const record of changedRecords) {
      records.set(record.conversation.id, record);
      conversationsById[record.conversation.id] = toConversationView(record);
    }
    store.setState({conversationsById});
  };

  const saveRecords = changedRecords => {
    showRecords(changedRecords);
    scheduleWrite(CACHE_KEY, getCacheValue);
  };

  return {
    getRecord: id => records.get(id),

    listRecords: () => [...records.values()],

    saveRecords,

    saveSnapshots: snapshots =>
      saveRecords(
        snapshots.map(snapshot =>
          applySnapshot(records.get(snapshot.id), snapshot),
        ),
      ),

    saveMemberships: memberships =>
      saveRecords(
        memberships
          .filter(({conversationId}) => records.has(conversationId))
          .map(membership =>
            applyMembership(records.get(membership.conversationId), membership),
          ),
      ),

    /** Resolves to false when nothing is cached. */
    restoreRecords: async () => {
      const cachedRecords = await context.cache.readItem(CACHE_KEY);
      showRecords(cachedRecords ?? []);
      return Boolean(cachedRecords);
    },
  };
};
