import {useState} from 'react';
import {
  MAX_FILE_SIZE_BYTES,
  MAX_IMAGES_PER_SEND,
} from '../../utils/chat/limits';
import {showToast} from '../../utils/showToast';
import {useAsyncAction} from '../useAsyncAction';
import {useServices, useStore} from '../useRuntime';

/** Picks photos or a file. Photos wait in `images` until the user sends them. */
export const useAttachmentPickers = conversationId => {
  const {imagePicker, filePicker, fileSystem, permissions, errorReporter} =
    useServices();
  const submitFiles = useStore('drafts', state => state.submitFiles);
  const [images, setImages] = useState([]);
  const [isCameraRefused, setIsCameraRefused] = useState(false);
  const remainingCount = MAX_IMAGES_PER_SEND - images.length;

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
    setImages([...images, ...pickedImages.slice(0, remainingCount)]);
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
      await submitFiles(conversationId, [file], {kind: 'file'});
    }
  };

  const {runAction: runPicker} = useAsyncAction(pick => pick());

  return {
    images,
    isCameraRefused,
    dismissCameraNotice: () => setIsCameraRefused(false),
    removeImage: image => {
      setImages(images.filter(other => other !== image));
      fileSystem.deleteFile(image.uri).catch(errorReporter.reportError);
    },
    pickImages: () =>
      runPicker(() =>
        addImages(() =>
          imagePicker.pickImages({selectionLimit: remainingCount}),
        ),
      ),
    takePhoto: () => runPicker(() => addImages(takePhoto)),
    pickFile: () => runPicker(sendFile),
    sendImages: async () => {
      if (images.length > 0) {
        await submitFiles(conversationId, images, {kind: 'image'});
        setImages([]);
      }
    },
  };
};
