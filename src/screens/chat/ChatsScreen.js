import ConnectionPill from '../../components/ConnectionPill';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';

const ChatsScreen = () => (
  <ScreenContainer title="Chats" headerRight={<ConnectionPill />}>
    <OfflineBanner />
    <EmptyState
      icon="chatbubbles-outline"
      title="No chats yet"
      message="They will appear here."
    />
  </ScreenContainer>
);

export default ChatsScreen;
