import {useNavigation} from '@react-navigation/native';
import {useAsyncAction} from './useAsyncAction';
import {useStore} from './useRuntime';

/** Returns `openDirectChat(userId)`, which shows the thread or a toast. */
export const useOpenDirectChat = () => {
  const navigation = useNavigation();
  const openChat = useStore('conversations', state => state.openDirectChat);

  return useAsyncAction(
    async userId =>
      navigation.navigate('Thread', {conversationId: await openChat(userId)}),
    {failureText: 'Couldn’t open the chat.'},
  ).runAction;
};
