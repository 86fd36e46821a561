import {useState} from 'react';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useIsOffline} from '../hooks/useRuntime';
import ConfirmModal from './ConfirmModal';
import SettingRow from './SettingRow';

/** A Card row that asks for confirmation and then awaits onDelete. It is disabled offline. */
const DeletionRow = ({
  label,
  title,
  message,
  confirmLabel = 'Delete',
  onDelete,
}) => {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(
    async () => {
      await onDelete();
      setIsConfirming(false);
    },
    {failureText: 'Couldn’t delete it.'},
  );

  return (
    <>
      <SettingRow
        isDestructive
        icon="trash-outline"
        label={label}
        trailing={null}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmModal
        isDestructive
        isVisible={isConfirming}
        isLoading={deletion.isPending}
        title={title}
        message={message}
        confirmLabel={confirmLabel}
        onConfirm={deletion.runAction}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DeletionRow;
