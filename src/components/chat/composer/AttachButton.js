import {useState} from 'react';
import {getErrorMessage} from '../../../utils/errorMessages';
import ActionSheet from '../../ActionSheet';
import IconButton from '../../IconButton';
import PermissionModal from '../../PermissionModal';

/** `pickers` comes from useAttachmentPickers. */
const AttachButton = ({rules, pickers}) => {
  const [isOpen, setIsOpen] = useState(false);
  const {attachmentRestriction, canAttachFiles} = rules;
  const disabled = Boolean(attachmentRestriction);

  const actions = [
    {
      label: 'Photos',
      icon: 'images-outline',
      disabled,
      onPress: pickers.pickImages,
    },
    {
      label: 'Camera',
      icon: 'camera-outline',
      disabled,
      onPress: pickers.takePhoto,
    },
    canAttachFiles && {
      label: 'File',
      description: 'From this phone or cloud storage, up to 100 MB',
      icon: 'document-outline',
      onPress: pickers.pickFile,
    },
  ];

  return (
    <>
      <IconButton
        variant="tonal"
        icon="add"
        label="Attach"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          isVisible
          title={
            attachmentRestriction &&
            getErrorMessage({code: attachmentRestriction})
          }
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
      {pickers.isCameraRefused && (
        <PermissionModal
          isVisible
          title="Allow the camera"
          message="Ringwell needs the camera to take a photo for this chat."
          onClose={pickers.dismissCameraNotice}
        />
      )}
    </>
  );
};

export default AttachButton;
