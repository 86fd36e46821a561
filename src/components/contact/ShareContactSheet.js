import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useOnlineAction} from '../../hooks/useOnlineAction';
import {useSession, useStores} from '../../hooks/useRuntime';
import {getContactName} from '../../utils/contact/contactFields';
import {showToast} from '../../utils/showToast';
import ActionSheet from '../ActionSheet';
import ConfirmModal from '../ConfirmModal';

/** Share Contact: with chosen colleagues or the organization (owner only), or with another app. */
const ShareContactSheet = ({isVisible, contact, isOwner, onClose}) => {
  const navigation = useNavigation();
  const requireOnline = useOnlineAction();
  const {publishContact, shareVCard} = useStores().contacts.getState();
  const organizationName = useSession(state => state.user?.organization.name);
  const [isConfirming, setIsConfirming] = useState(false);
  const exporting = useAsyncAction(() => shareVCard(contact.id), {
    failureText: 'Couldn’t share the contact.',
  });
  const publishing = useAsyncAction(
    async () => {
      await publishContact(contact.id).finally(() => setIsConfirming(false));
      showToast('Moved to Shared', {tone: 'success'});
    },
    {failureText: 'Couldn’t share the contact.'},
  );

  const ownerActions = [
    {
      icon: 'people-outline',
      label: 'Chosen colleagues',
      description: 'They can see it but not change it',
      onPress: () =>
        navigation.navigate('ContactSharing', {contactId: contact.id}),
    },
    {
      icon: 'business-outline',
      label: 'Organization',
      description: 'Everyone can see and edit it',
      onPress: () => setIsConfirming(true),
    },
  ];
  const exportAction = {
    icon: 'share-outline',
    label: 'Another app',
    description: 'As a vCard file',
    onPress: exporting.runAction,
  };

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title="Share Contact"
        actions={[...(isOwner ? ownerActions : []), exportAction].map(
          requireOnline,
        )}
        onClose={onClose}
      />
      <ConfirmModal
        isVisible={isConfirming}
        title={`Share ${getContactName(contact)} with everyone?`}
        message={`It moves to Shared, where anyone at ${organizationName} can see, edit and delete it, notes included. You can’t make it personal again.`}
        confirmLabel="Share with everyone"
        isLoading={publishing.isPending}
        onConfirm={publishing.runAction}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default ShareContactSheet;
