import {createStore} from 'zustand/vanilla';
import {buildFeedRows, findRowIndex} from '../../../utils/chat/feedRows';
import {createCoalescedTask} from '../../createCoalescedTask';
import {createRetryScheduler} from '../createRetryScheduler';
import {createThreadLoader} from './threadLoader';
import {applyLiveMessage} from './threadWindow';

/**
 * Holds one window of messages per conversation, and keeps it equal to the
 * server's. `loadErrorsById` has a conversation's latest failed request.
 */
export const createMessagesStore = context => {
  const {api, socket, stores} = context;
  const store = createStore(() => ({threadsById: {}, loadErrorsById: {}}));
  const retainedIds = new Set();
  const loader = createThreadLoader(context, store, retainedIds);
  const latestRevisions = new Map();
  const requestQueues = new Map();
  const scheduleRetry = createRetryScheduler(context);

  const getConversation = id =>
    stores.conversations.getState().conversationsById[id];

  const getLatestRevision = id =>
    Math.max(latestRevisions.get(id) ?? 0, getConversation(id)?.revision ?? 0);

  const setLoadError = (id, error) => {
    const {loadErrorsById} = store.getState();
    if (loadErrorsById[id] !== error) {
      store.setState({loadErrorsById: {...loadErrorsById, [id]: error}});
    }
  };

  /** A thread that is not on screen catches up when it is next opened. */
  const handleLoadError = (id, error) => {
    setLoadError(id, error);
    if (retainedIds.has(id)) {
      scheduleRetry(id, error, () => synchronizeThread(id));
    }
  };

  /** Runs `request` after the conversation's earlier ones. Never rejects. */
  const enqueueRequest = (id, request) => {
    const queue = (requestQueues.get(id) ?? Promise.resolve())
      .then(request)
      .catch(error => handleLoadError(id, error));
    requestQueues.set(id, queue);
    return queue;
  };

  const isBehind = id => loader.getThread(id).cursor < getLatestRevision(id);

  const updateThread = async id => {
    if (!getConversation(id)) {
      return;
    }
    if (!loader.hasValidThread(id)) {
      await loader.restoreThread(id);
    }
    if (!loader.getThread(id)) {
      await loader.loadPage(id);
    }
    if (isBehind(id)) {
      await loader.catchUp(id);
    }
  };

  const synchronizeThread = createCoalescedTask(id =>
    enqueueRequest(id, () => updateThread(id)),
  );

  /** Every page can be older than a live event, so a catch-up may follow it. */
  const runLoad = (id, load) =>
    enqueueRequest(id, async () => {
      setLoadError(id, undefined);
      await load();
      await updateThread(id);
    });

  const restoreNewestWindow = async id => {
    if (loader.getThread(id)?.hasNewer) {
      await loader.restoreThread(id);
    }
  };

  const showMessage = async (id, target) => {
    const thread = loader.getThread(id);
    if (!thread || findRowIndex(buildFeedRows(thread), target) === -1) {
      const {sequenceNumber} = target.sequenceNumber
        ? target
        : await api.messages.getMessage(target.messageId);
      await loader.loadPage(id, {aroundSequenceNumber: sequenceNumber});
    }
  };

  const receiveMessage = message => {
    const id = message.conversationId;
    latestRevisions.set(id, Math.max(message.revision, getLatestRevision(id)));
    const thread = loader.getThread(id);
    if (thread) {
      loader.saveThread(id, applyLiveMessage(thread, message));
    }
    stores.outbox.getState().confirmMessages([message]);
    stores.conversations.getState().applyMessage(message);
    if (!thread || isBehind(id)) {
      synchronizeThread(id);
    }
  };

  socket.subscribe('message:new', receiveMessage);
  socket.subscribe('message:update', receiveMessage);

  store.setState({
    receiveMessage,

    /** Loads the thread, or catches it up to the conversation's revision. */
    synchronizeThread,

    /** Reads the cache only, for use without a connection. */
    restoreThread: id =>
      enqueueRequest(
        id,
        () => loader.hasValidThread(id) || loader.restoreThread(id),
      ),

    loadNewest: id => runLoad(id, () => restoreNewestWindow(id)),

    /** `target` is `{messageId, sequenceNumber}`; one of them is enough. */
    loadAround: (id, target) =>
      runLoad(id, async () => {
        if (!loader.hasValidThread(id)) {
          await loader.restoreThread(id);
        }
        await showMessage(id, target);
      }),

    loadOlder: id => runLoad(id, () => loader.loadAdjacentPage(id, 'hasOlder')),

    loadNewer: id => runLoad(id, () => loader.loadAdjacentPage(id, 'hasNewer')),

    /** Keeps the history that paging loads, until `releaseThread`. */
    retainThread: id => retainedIds.add(id),

    releaseThread: id => {
      retainedIds.delete(id);
      return runLoad(id, () => loader.restoreThread(id));
    },

    editMessage: async (messageId, request) =>
      receiveMessage(await api.messages.editMessage(messageId, request)),

    deleteMessage: async messageId =>
      receiveMessage(await api.messages.deleteMessage(messageId)),

    setReaction: async (messageId, request) =>
      receiveMessage(await api.messages.setReaction(messageId, request)),

    resendText: async messageId =>
      receiveMessage(await api.messages.resendText(messageId)),
  });

  return store;
};
