import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useShallow} from 'zustand/react/shallow';
import ActionSheet from '../../components/ActionSheet';
import ParkIndicators from '../../components/call/ParkIndicators';
import ChatsEmptyState from '../../components/chat/list/ChatsEmptyState';
import ConversationList from '../../components/chat/list/ConversationList';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import ConnectionPill from '../../components/ConnectionPill';
import IconButton from '../../components/IconButton';
import ListState from '../../components/ListState';
import NotificationPermissionBanner from '../../components/notification/NotificationPermissionBanner';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SearchField from '../../components/SearchField';
import {useStore} from '../../hooks/useRuntime';
import {listConversations} from '../../stores/chat/conversationSelectors';

const FILTER_LABELS = {
  all: 'All',
  unread: 'Unread',
  sms: 'SMS',
  channels: 'Channels',
  left: 'Left',
};

const useConversations = filter => {
  const conversationsById = useStore(
    'conversations',
    state => state.conversationsById,
  );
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
  return useMemo(
    () =>
      listConversations(conversationsById, filter, [...draftIds, ...queuedIds]),
    [conversationsById, filter, draftIds, queuedIds],
  );
};

const ChatsScreen = () => {
  const navigation = useNavigation();
  const [filter, setFilter] = useState('all');
  const [openMenu, setOpenMenu] = useState(null);
  const conversations = useConversations(filter);
  const hasLeftChats = useConversations('left').length > 0;
  const {isLoaded, loadError, synchronize, markAllRead} = useStore(
    'conversations',
    state => state,
  );
  const filters = Object.keys(FILTER_LABELS).filter(
    name => name !== 'left' || hasLeftChats || filter === 'left',
  );

  const createLink = (label, icon, route) => ({
    label,
    icon,
    onPress: () => navigation.navigate(route),
  });
  const browseChannels = createLink(
    'Browse channels',
    'compass-outline',
    'Channels',
  );
  const moreActions = [
    {
      label: 'Mark all read',
      icon: 'checkmark-done-outline',
      onPress: markAllRead,
    },
    browseChannels,
  ];
  const newActions = [
    createLink('Message a colleague', 'chatbubble-outline', 'NewChat'),
    createLink('Text a customer', 'chatbox-outline', 'NewText'),
    createLink('New group', 'people-outline', 'NewGroup'),
    createLink('New channel', 'megaphone-outline', 'NewChannel'),
    browseChannels,
  ];

  const headerRight = (
    <>
      <ConnectionPill />
      <IconButton
        variant="tonal"
        icon="ellipsis-horizontal"
        size={20}
        label="More"
        onPress={() => setOpenMenu('more')}
      />
      <IconButton
        variant="primary"
        icon="add"
        label="New chat"
        onPress={() => setOpenMenu('new')}
      />
    </>
  );

  return (
    <ScreenContainer title="Chats" headerRight={headerRight}>
      <OfflineBanner />
      <NotificationPermissionBanner />
      <SearchField
        placeholder="Search messages, calls and people"
        className="mx-4 mb-1"
        onPress={() => navigation.navigate('Search')}
      />
      <ParkIndicators />
      {(conversations.length > 0 || hasLeftChats || filter !== 'all') && (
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
          isLoading={!isLoaded}
          error={isLoaded ? null : loadError}
          errorTitle="Couldn’t load your chats"
          onRetry={synchronize}>
          <ChatsEmptyState
            filter={filter}
            onStartChat={() => setOpenMenu('new')}
            onShowAll={() => setFilter('all')}
          />
        </ListState>
      )}
      <ActionSheet
        isVisible={openMenu === 'more'}
        actions={moreActions}
        onClose={() => setOpenMenu(null)}
      />
      <ActionSheet
        isVisible={openMenu === 'new'}
        actions={newActions}
        onClose={() => setOpenMenu(null)}
      />
    </ScreenContainer>
  );
};

export default ChatsScreen;
