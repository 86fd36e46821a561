import {memo, useDeferredValue, useMemo, useState} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useStore} from '../../../hooks/useRuntime';
import {
  listConversations,
  selectFailureTimes,
} from '../../../stores/chat/conversationSelectors';
import Chip from '../../Chip';
import ChipRow from '../../ChipRow';
import ListState from '../../ListState';
import ChatsEmptyState from './ChatsEmptyState';
import ConversationList from './ConversationList';

const FILTER_LABELS = {
  all: 'All',
  unread: 'Unread',
  sms: 'SMS',
  channels: 'Channels',
  left: 'Left',
};

const Content = memo(({data, onStartChat}) => {
  const [filter, setFilter] = useState('all');
  const loadError = useStore('conversations', state => state.loadError);
  const synchronize = useStore('conversations', state => state.synchronize);
  const conversations = listConversations(data, filter);
  const showsLeftFilter =
    filter === 'left' || listConversations(data, 'left').length > 0;
  const filters = Object.keys(FILTER_LABELS).filter(
    name => name !== 'left' || showsLeftFilter,
  );

  return (
    <>
      {(conversations.length > 0 || showsLeftFilter || filter !== 'all') && (
        <ChipRow>
          {filters.map(name => (
            <Chip
              key={name}
              label={FILTER_LABELS[name]}
              isSelected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ChipRow>
      )}
      {conversations.length > 0 ? (
        <ConversationList key={filter} conversations={conversations} />
      ) : (
        <ListState
          isLoading={!data.isLoaded}
          error={data.isLoaded ? null : loadError}
          errorTitle="Couldn’t load your chats"
          onRetry={synchronize}>
          <ChatsEmptyState
            filter={filter}
            onStartChat={onStartChat}
            onShowAll={() => setFilter('all')}
          />
        </ListState>
      )}
    </>
  );
});

/**
 * The filter chips and the list. Its data is deferred, because the list stays
 * mounted below a thread, whose new messages must be drawn first.
 */
const FilteredConversations = ({onStartChat}) => {
  const conversationsById = useStore(
    'conversations',
    state => state.conversationsById,
  );
  const isLoaded = useStore('conversations', state => state.isLoaded);
  const draftIds = useStore(
    'drafts',
    useShallow(state => Object.keys(state.draftsById)),
  );
  const queuedIds = useStore(
    'outbox',
    useShallow(state =>
      Object.values(state.entries).map(entry => entry.conversationId),
    ),
  );
  const failureTimesById = useStore('outbox', useShallow(selectFailureTimes));
  const data = useMemo(
    () => ({
      conversationsById,
      isLoaded,
      unsentIds: [...draftIds, ...queuedIds],
      failureTimesById,
    }),
    [conversationsById, isLoaded, draftIds, queuedIds, failureTimesById],
  );

  return <Content data={useDeferredValue(data)} onStartChat={onStartChat} />;
};

export default FilteredConversations;
