import {useNavigation} from '@react-navigation/native';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStore} from '../../hooks/useRuntime';
import {getContactName} from '../../utils/contact/contactFields';
import {formatCount} from '../../utils/formatCount';
import {showToast} from '../../utils/showToast';
import ConfirmModal from '../ConfirmModal';

const describeEffect = ({scope, sharedWithUserIds}) => {
  if (scope === 'shared') {
    return 'This contact will be removed for everyone in your organization.';
  }
  return sharedWithUserIds.length > 0
    ? `This contact will also be removed for the ${formatCount(sharedWithUserIds.length, 'colleague')} you shared it with.`
    : 'This contact will be removed from your contacts.';
};

/** Confirms the deletion of contact, and then leaves its profile. */
const DeleteContactModal = ({isVisible, contact, onClose}) => {
  const navigation = useNavigation();
  const deleteContact = useStore('contacts', state => state.deleteContact);
  const name = getContactName(contact);
  const {runAction} = useAsyncAction(async () => {
    onClose();
    navigation.goBack();
    await deleteContact(contact.id);
    showToast(`${name} deleted`);
  });

  return (
    <ConfirmModal
      isDestructive
      isVisible={isVisible}
      title={`Delete ${name}?`}
      message={`${describeEffect(contact)} Calls and messages stay.`}
      confirmLabel="Delete"
      onConfirm={runAction}
      onCancel={onClose}
    />
  );
};

export default DeleteContactModal;
