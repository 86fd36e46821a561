import {useServices} from '../hooks/useRuntime';
import ConfirmModal from './ConfirmModal';

/** Explains a refused permission and offers the phone's settings. */
const PermissionModal = ({isVisible, title, message, onClose}) => {
  const {permissions} = useServices();

  const handleConfirm = () => {
    onClose();
    permissions.openSettings();
  };

  return (
    <ConfirmModal
      isVisible={isVisible}
      title={title}
      message={message}
      confirmLabel="Open Settings"
      cancelLabel="Not now"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
};

export default PermissionModal;
