import {createThrottledWriter} from '../createThrottledWriter';
import {
  applyCatchUp,
  createWindow,
  extendWindow,
  trimWindow,
} from './threadWindow';

const getCacheKey = conversationId => `thread:${conversationId}`;

/**
 * Loads thread windows from the cache and the server into `store`. The caller
 * runs at most one of these functions per conversation at a time. A window
 * outside `retainedIds` is trimmed to the size of the cache.
 */
export const createThreadLoader = (context, store, retainedIds) => {
  const {api, cache, stores} = context;
  const scheduleWrite = createThrottledWriter(context);
  const cacheableThreads = new Map();

  const getThread = id => store.getState().threadsById[id];

  const getVisibleAfter = id =>
    stores.conversations.getState().conversationsById[id]?.membership
      .visibleAfterSequenceNumber;

  const isValid = (id, thread) =>
    Boolean(thread) &&
    thread.visibleAfterSequenceNumber === getVisibleAfter(id);

  const showThread = (id, thread) =>
    store.setState(({threadsById}) => ({
      threadsById: {...threadsById, [id]: thread},
    }));

  /** A window in the middle of the history is shown but never cached. */
  const saveThread = (id, thread) => {
    const isKeptWhole = retainedIds.has(id) || thread.hasNewer;
    showThread(id, isKeptWhole ? thread : trimWindow(thread));
    if (!thread.hasNewer) {
      cacheableThreads.set(id, getThread(id));
      scheduleWrite(getCacheKey(id), () =>
        trimWindow(cacheableThreads.get(id)),
      );
    }
  };

  const saveResponse = (id, thread, messages) => {
    saveThread(id, thread);
    stores.outbox.getState().confirmMessages(messages);
  };

  const loadPage = async (id, position) => {
    const visibleAfter = getVisibleAfter(id);
    const page = await api.messages.listMessages(id, position);
    saveResponse(id, createWindow(page, visibleAfter), page.messages);
  };

  /** Shows the newest cached window, unless a rejoin has invalidated it. */
  const restoreThread = async id => {
    const cached =
      cacheableThreads.get(id) ?? (await cache.readItem(getCacheKey(id)));
    showThread(id, isValid(id, cached) ? trimWindow(cached) : undefined);
  };

  const catchUp = async id => {
    const changes = await api.messages.listChanges(id, getThread(id).cursor);
    if (changes.isTruncated) {
      await loadPage(id);
    } else {
      saveResponse(id, applyCatchUp(getThread(id), changes), changes.messages);
    }
  };

  const loadAdjacentPage = async (id, edge) => {
    const thread = getThread(id);
    if (!thread?.[edge]) {
      return;
    }
    const page = await api.messages.listMessages(
      id,
      edge === 'hasOlder'
        ? {beforeSequenceNumber: thread.messages[0].sequenceNumber}
        : {afterSequenceNumber: thread.messages.at(-1).sequenceNumber},
    );
    // The window is trimmed when its screen closes, which would leave a hole.
    if (getThread(id).messages[0].id === thread.messages[0].id) {
      saveResponse(id, extendWindow(getThread(id), page, edge), page.messages);
    }
  };

  return {
    getThread,
    hasValidThread: id => isValid(id, getThread(id)),
    saveThread,
    restoreThread,
    loadPage,
    loadAdjacentPage,
    catchUp,
  };
};
