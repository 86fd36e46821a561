import {useNavigation} from '@react-navigation/native';
import EmptyState from '../../EmptyState';

const ChatsEmptyState = ({filter, onStartChat, onShowAll}) => {
  const navigation = useNavigation();
  const browseChannels = {
    label: 'Browse channels',
    onPress: () => navigation.navigate('Channels'),
  };
  const showAll = {label: 'Show all chats', onPress: onShowAll};

  const statesByFilter = {
    all: {
      icon: 'chatbubbles-outline',
      title: 'No chats yet',
      message: 'Message a colleague, text a customer or join a channel.',
      action: {label: 'Start a chat', onPress: onStartChat},
      secondaryAction: browseChannels,
    },
    unread: {
      icon: 'checkmark-done-outline',
      title: 'You’re all caught up',
      message: 'Unread chats will show here.',
      action: showAll,
    },
    sms: {
      icon: 'chatbox-outline',
      title: 'No texts yet',
      message: 'Text a customer from one of your company’s numbers.',
      action: {
        label: 'New text',
        onPress: () => navigation.navigate('NewText'),
      },
    },
    channels: {
      icon: 'megaphone-outline',
      title: 'No channels joined',
      message: 'Channels are open to everyone in your company.',
      action: browseChannels,
    },
    left: {
      icon: 'exit-outline',
      title: 'Nothing here',
      message: 'Chats that you leave are kept here, so you can rejoin them.',
      action: showAll,
    },
  };

  return <EmptyState {...statesByFilter[filter]} />;
};

export default ChatsEmptyState;
