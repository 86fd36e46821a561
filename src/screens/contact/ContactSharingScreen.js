import xor from 'lodash/xor';
import {useState} from 'react';
import HeaderButton from '../../components/HeaderButton';
import PeoplePicker from '../../components/contact/PeoplePicker';
import DiscardChangesModal from '../../components/DiscardChangesModal';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import Typography from '../../components/Typography';
import {useSaveAndLeave} from '../../hooks/contact/useSaveAndLeave';
import {useIsOffline, useStores} from '../../hooks/useRuntime';
import {getContactName} from '../../utils/contact/contactFields';

/** Chooses the colleagues who can read a personal contact. Unchecking one revokes their share. */
const ContactSharingScreen = ({route}) => {
  const {contactsById, setShares} = useStores().contacts.getState();
  const [contact] = useState(contactsById[route.params.contactId]);
  const [userIds, setUserIds] = useState(contact.sharedWithUserIds);
  const {runSave, isSaving, isSaved} = useSaveAndLeave(() =>
    setShares(contact.id, userIds),
  );
  const hasChanges = xor(userIds, contact.sharedWithUserIds).length > 0;
  const isOffline = useIsOffline();

  return (
    <ScreenContainer
      title="Share with"
      headerRight={
        <HeaderButton
          label="Save"
          disabled={!hasChanges || isOffline}
          isLoading={isSaving}
          onPress={runSave}
        />
      }>
      <OfflineBanner message="Sharing needs a connection." />
      <PeoplePicker
        selection={userIds.map(userId => ({userId}))}
        onSelectionChange={selection =>
          setUserIds(selection.map(({userId}) => userId))
        }
        header={
          <Typography
            variant="secondary"
            color="text-secondary"
            className="px-4 pt-2">
            They’ll see {getContactName(contact)} and your notes, but not your
            calls or messages. Uncheck someone to take it back.
          </Typography>
        }
      />
      <DiscardChangesModal hasChanges={hasChanges && !isSaved} />
    </ScreenContainer>
  );
};

export default ContactSharingScreen;
