import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {buildFeedRows, toPendingMessage} from '../../utils/chat/feedRows';
import {useSession, useStore} from '../useRuntime';

const UNLOADED_THREAD = {messages: [], hasOlder: false, hasNewer: false};

/** The loaded messages of a conversation, followed by its queued ones. */
export const useFeedRows = conversationId => {
  const userId = useSession(state => state.user?.id);
  const loadedThread = useStore(
    'messages',
    state => state.threadsById[conversationId],
  );
  const entries = useStore(
    'outbox',
    useShallow(state =>
      Object.values(state.entries).filter(
        entry => entry.conversationId === conversationId && entry.isSaved,
      ),
    ),
  );
  const thread = loadedThread ?? UNLOADED_THREAD;
  const rows = useMemo(
    () =>
      buildFeedRows(
        thread,
        entries.map(entry => toPendingMessage(entry, userId)),
      ),
    [thread, entries, userId],
  );

  return {
    rows,
    isLoaded: Boolean(loadedThread),
    hasOlder: thread.hasOlder,
    hasNewer: thread.hasNewer,
  };
};
