import PeoplePicker from '../../components/contact/PeoplePicker';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import {useReplaceWithThread} from '../../hooks/chat/useReplaceWithThread';
import {useViewer} from '../../hooks/chat/useViewer';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStore} from '../../hooks/useRuntime';

const NewChatScreen = () => {
  const replaceWithThread = useReplaceWithThread();
  const viewer = useViewer();
  const openDirectChat = useStore(
    'conversations',
    state => state.openDirectChat,
  );

  const {runAction} = useAsyncAction(
    async ({userId}) => replaceWithThread(await openDirectChat(userId)),
    {failureText: 'Couldn’t open the chat.'},
  );

  return (
    <ScreenContainer title="New chat">
      <OfflineBanner message="You can open existing chats, but not start new ones." />
      <PeoplePicker excludedUserIds={[viewer.userId]} onPick={runAction} />
    </ScreenContainer>
  );
};

export default NewChatScreen;
