import {createStore} from 'zustand/vanilla';
import {
  compareConversations,
  hasExternalNumbers,
} from '../conversationSelectors';
import {createCoalescedTask} from '../../createCoalescedTask';
import {createRetryScheduler} from '../createRetryScheduler';
import {applyLiveMessage, requiresRefetch} from './conversationRecord';
import {createMembershipActions} from './membershipActions';
import {createRecordTable} from './recordTable';

/** This many recent threads are loaded ahead, to be readable offline. */
const PREFETCHED_THREAD_COUNT = 20;

/**
 * Holds the user's conversations. `errorsById` has the failure of fetching a
 * single one, and `loadError` that of the list.
 */
export const createConversationsStore = context => {
  const {api, socket, stores, userId} = context;
  const store = createStore(() => ({
    conversationsById: {},
    isLoaded: false,
    loadError: null,
    errorsById: {},
    activeConversationId: null,
  }));
  const table = createRecordTable(context, store);
  const membershipActions = createMembershipActions(context, table);
  const scheduleRetry = createRetryScheduler(context);

  const listRecentIds = () =>
    Object.values(store.getState().conversationsById)
      .sort(compareConversations)
      .slice(0, PREFETCHED_THREAD_COUNT)
      .map(({id}) => id);

  const synchronizeThread = id =>
    stores.messages.getState().synchronizeThread(id);

  const saveConversation = conversation => {
    table.saveSnapshots([conversation]);
    synchronizeThread(conversation.id);
    return conversation.id;
  };

  const setConversationError = (id, error) =>
    store.setState(({errorsById}) => ({
      errorsById: {...errorsById, [id]: error},
    }));

  const refreshConversation = createCoalescedTask(async id => {
    setConversationError(id, undefined);
    try {
      saveConversation(await api.conversations.getConversation(id));
    } catch (error) {
      setConversationError(id, error);
      scheduleRetry(id, error, () => refreshConversation(id));
    }
  });

  const loadAllPages = async () => {
    let afterId;
    do {
      const page = await api.conversations.listConversations({afterId});
      table.saveSnapshots(page.conversations);
      afterId = page.nextAfterId;
    } while (afterId);
  };

  const synchronizeThreads = () => {
    const ids = new Set([
      store.getState().activeConversationId,
      ...listRecentIds(),
      ...Object.keys(stores.messages.getState().threadsById),
    ]);
    return Promise.all([...ids].filter(table.getRecord).map(synchronizeThread));
  };

  const synchronize = createCoalescedTask(async () => {
    store.setState({loadError: null});
    try {
      await loadAllPages();
      store.setState({isLoaded: true});
    } catch (loadError) {
      store.setState({loadError});
      scheduleRetry('list', loadError, synchronize);
    }
    await Promise.all([
      membershipActions.flushPendingChanges(),
      synchronizeThreads(),
    ]);
  });

  const applyMessage = message => {
    const id = message.conversationId;
    const record = table.getRecord(id);
    if (record) {
      table.saveRecords([applyLiveMessage(record, message, userId)]);
    }
    if (!record || requiresRefetch(table.getRecord(id), message)) {
      refreshConversation(id);
    }
  };

  /** Joining, leaving and removal also change the members and the history. */
  const handleMemberships = ({memberships}) => {
    for (const {conversationId, state} of memberships) {
      const known = table.getRecord(conversationId)?.conversation.membership;
      if (known?.state !== state) {
        refreshConversation(conversationId);
      }
    }
    table.saveMemberships(memberships);
  };

  const handleRevisions = ({revisions}) => {
    for (const {conversationId: id, revision} of revisions) {
      if (revision > (table.getRecord(id)?.conversation.revision ?? -1)) {
        refreshConversation(id);
      } else if (stores.messages.getState().threadsById[id]) {
        synchronizeThread(id);
      }
    }
  };

  socket.subscribe('membership:update', handleMemberships);
  socket.subscribe('conversation:revisions', handleRevisions);
  socket.subscribe('conversation:update', ({conversationId}) =>
    refreshConversation(conversationId),
  );

  const openConversation = async (isMatch, createConversation) =>
    Object.values(store.getState().conversationsById).find(isMatch)?.id ??
    saveConversation(await createConversation());

  /** Makes an action that resolves to the id of the returned conversation. */
  const createCommand =
    request =>
    async (...parameters) =>
      saveConversation(await request(...parameters));

  store.setState({
    ...membershipActions,
    applyMessage,
    refreshConversation,
    synchronize: () => synchronize(),

    hydrate: async () => {
      store.setState({isLoaded: await table.restoreRecords()});
      listRecentIds().forEach(id =>
        stores.messages.getState().restoreThread(id),
      );
    },

    activateConversation: id => store.setState({activeConversationId: id}),

    deactivateConversation: id => {
      if (store.getState().activeConversationId === id) {
        store.setState({activeConversationId: null});
      }
    },

    /** Needs no connection when the chat exists. */
    openDirectChat: colleagueId =>
      openConversation(
        ({type, participantIds}) =>
          type === 'direct' && participantIds.includes(colleagueId),
        () => api.conversations.openDirectChat(colleagueId),
      ),

    /** Needs no connection when the thread exists. */
    openSmsThread: request =>
      openConversation(
        conversation =>
          conversation.companyNumber === request.companyNumber &&
          hasExternalNumbers(conversation, request.externalNumbers),
        () => api.conversations.openSmsThread(request),
      ),

    createGroup: createCommand(api.conversations.createGroup),
    createChannel: createCommand(api.channels.createChannel),
    updateConversation: createCommand(api.conversations.updateConversation),
    joinConversation: createCommand(api.conversations.joinConversation),
    leaveConversation: createCommand(api.conversations.leaveConversation),
    addMembers: createCommand(api.conversations.addMembers),
    removeMember: createCommand(api.conversations.removeMember),
  });

  return store;
};
