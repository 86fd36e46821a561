import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import ActionSheet from '../../components/ActionSheet';
import ParkIndicators from '../../components/call/ParkIndicators';
import FilteredConversations from '../../components/chat/list/FilteredConversations';
import ConnectionPill from '../../components/ConnectionPill';
import IconButton from '../../components/IconButton';
import NotificationPermissionBanner from '../../components/notification/NotificationPermissionBanner';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SearchField from '../../components/SearchField';
import {useStore} from '../../hooks/useRuntime';

const ChatsScreen = () => {
  const navigation = useNavigation();
  const [openMenu, setOpenMenu] = useState(null);
  const markAllRead = useStore('conversations', state => state.markAllRead);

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
      <FilteredConversations onStartChat={() => setOpenMenu('new')} />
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
