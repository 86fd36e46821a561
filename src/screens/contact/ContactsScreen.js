import ConnectionPill from '../../components/ConnectionPill';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';

const ContactsScreen = () => (
  <ScreenContainer title="Contacts" headerRight={<ConnectionPill />}>
    <OfflineBanner />
    <EmptyState
      icon="people-outline"
      title="No contacts yet"
      message="They will appear here."
    />
  </ScreenContainer>
);

export default ContactsScreen;
