import {useStore} from '../../hooks/useRuntime';
import AddMembersScreen from '../../screens/chat/AddMembersScreen';
import ChannelsScreen from '../../screens/chat/ChannelsScreen';
import ChatsScreen from '../../screens/chat/ChatsScreen';
import EditChatScreen from '../../screens/chat/EditChatScreen';
import ImageViewerScreen from '../../screens/chat/ImageViewerScreen';
import MembersScreen from '../../screens/chat/MembersScreen';
import NewChannelScreen from '../../screens/chat/NewChannelScreen';
import NewChatScreen from '../../screens/chat/NewChatScreen';
import NewGroupScreen from '../../screens/chat/NewGroupScreen';
import NewTextScreen from '../../screens/chat/NewTextScreen';
import SharedMediaScreen from '../../screens/chat/SharedMediaScreen';
import ThreadInfoScreen from '../../screens/chat/ThreadInfoScreen';
import ThreadScreen from '../../screens/chat/ThreadScreen';
import {selectUnreadTotal} from '../../stores/chat/conversationSelectors';

export const chatsTab = {
  name: 'Chats',
  icon: 'chatbubbles',
  component: ChatsScreen,
  useBadgeCount: () => useStore('conversations', selectUnreadTotal),
};

export const chatRoutes = [
  {
    name: 'Thread',
    component: ThreadScreen,
    getId: ({params}) => params.conversationId,
  },
  {name: 'ThreadInfo', component: ThreadInfoScreen},
  {name: 'EditChat', component: EditChatScreen},
  {name: 'Members', component: MembersScreen},
  {name: 'AddMembers', component: AddMembersScreen},
  {name: 'SharedMedia', component: SharedMediaScreen},
  {
    name: 'ImageViewer',
    component: ImageViewerScreen,
    options: {animation: 'fade', gestureEnabled: false},
  },
  {name: 'NewChat', component: NewChatScreen},
  {name: 'NewGroup', component: NewGroupScreen},
  {name: 'NewText', component: NewTextScreen},
  {name: 'NewChannel', component: NewChannelScreen},
  {name: 'Channels', component: ChannelsScreen},
];
