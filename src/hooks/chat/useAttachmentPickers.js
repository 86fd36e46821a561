import {useState} from 'react';
import {
  MAX_FILE_SIZE_BYTES,
  MAX_IMAGES_PER_SEND,
} from '../../utils/chat/limits';
import {showToast} from '../../utils/showToast';
import {useAsyncAction} from '../useAsyncAction';
import {useServices, useStores} from '../useRuntime';

/** Adds photos to a draft that has `imageCount` of them, or sends a file. */
export const useAttachmentPickers = (conversationId, imageCount) => {
  const {imagePicker, filePicker, permissions} = useServices();
  const {drafts} = useStores();
  const [isCameraRefused, setIsCameraRefused] = useState(false);
  const remainingCount = MAX_IMAGES_PER_SEND - imageCount;

  const showImageLimit = () =>
    showToast(`You can send up to ${MAX_IMAGES_PER_SEND} photos at a time.`, {
      tone: 'error',
    });

  // The picker of older Android versions ignores selectionLimit.
  const addImages = async pickImages => {
    if (remainingCount === 0) {
      showImageLimit();
      return;
    }
    const pickedImages = await pickImages();
    if (pickedImages.length > remainingCount) {
      showImageLimit();
    }
    await drafts
      .getState()
      .addImages(conversationId, pickedImages.slice(0, remainingCount));
  };

  const takePhoto = async () => {
    const isGranted = await permissions.requestPermission('camera');
    setIsCameraRefused(!isGranted);
    return isGranted ? imagePicker.takePhoto() : [];
  };

  const sendFile = async () => {
    const file = await filePicker.pickFile({maxSizeBytes: MAX_FILE_SIZE_BYTES});
    if (file?.sizeBytes > MAX_FILE_SIZE_BYTES) {
      showToast('File too large. The limit is 100 MB.', {tone: 'error'});
    } else if (file) {
      await drafts.getState().submitFile(conversationId, file);
    }
  };

  const {runAction: runPicker} = useAsyncAction(pick => pick());

  return {
    isCameraRefused,
    dismissCameraNotice: () => setIsCameraRefused(false),
    pickImages: () =>
      runPicker(() =>
        addImages(() =>
          imagePicker.pickImages({selectionLimit: remainingCount}),
        ),
      ),
    takePhoto: () => runPicker(() => addImages(takePhoto)),
    pickFile: () => runPicker(sendFile),
  };
};
