import ChatsScreen from '../../screens/chat/ChatsScreen';

export const chatsTab = {
  name: 'Chats',
  icon: 'chatbubbles',
  component: ChatsScreen,
};

export const chatRoutes = [];
