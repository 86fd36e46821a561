import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStores} from '../../hooks/useRuntime';
import {showToast} from '../../utils/showToast';
import ConfirmModal from '../ConfirmModal';

/** Confirms and blocks a contact (contactId) or one number (e164). */
const BlockModal = ({
  isVisible,
  name,
  contactId,
  e164,
  onBlocked = () => showToast(`${name} is blocked`, {tone: 'success'}),
  onClose,
}) => {
  const {blockContact, blockNumber} = useStores().blockList.getState();
  const {runAction, isPending} = useAsyncAction(
    async () => {
      await (contactId ? blockContact(contactId) : blockNumber(e164)).finally(
        onClose,
      );
      onBlocked();
    },
    {failureText: 'Couldn’t block them.'},
  );

  return (
    <ConfirmModal
      isDestructive
      isVisible={isVisible}
      title={`Block ${name}?`}
      message={`You won’t get calls or texts from ${contactId ? 'any of their numbers' : 'this number'}. Your colleagues still will.`}
      confirmLabel="Block"
      isLoading={isPending}
      onConfirm={runAction}
      onCancel={onClose}
    />
  );
};

export default BlockModal;
