import ConnectionPill from '../../components/ConnectionPill';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';

const PreferencesScreen = () => (
  <ScreenContainer title="Settings" headerRight={<ConnectionPill />}>
    <OfflineBanner />
    <EmptyState
      icon="settings-outline"
      title="No settings yet"
      message="They will appear here."
    />
  </ScreenContainer>
);

export default PreferencesScreen;
