import ConnectionPill from '../../components/ConnectionPill';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';

const CallsScreen = () => (
  <ScreenContainer title="Calls" headerRight={<ConnectionPill />}>
    <OfflineBanner />
    <EmptyState
      icon="call-outline"
      title="No calls yet"
      message="They will appear here."
    />
  </ScreenContainer>
);

export default CallsScreen;
