import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import ConfirmModal from './ConfirmModal';

/** Asks before the screen is left while hasChanges. Pass false while saving navigates away. */
const DiscardChangesModal = ({hasChanges}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  const handleConfirm = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmModal
      isVisible={blockedAction !== null}
      isDestructive
      title="Discard changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={handleConfirm}
      onCancel={() => setBlockedAction(null)}
    />
  );
};

export default DiscardChangesModal;
