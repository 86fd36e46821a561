import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {IMAGE_QUALITY, MAX_IMAGE_EDGE_PX} from '../../utils/chat/limits';

// The library resizes only when both edges are set. A quality below 1 makes it
// re-encode every photo, which drops the location metadata.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_EDGE_PX,
  maxHeight: MAX_IMAGE_EDGE_PX,
  quality: IMAGE_QUALITY,
  assetRepresentationMode: 'compatible',
};

const toLocalFiles = ({assets = [], errorCode, errorMessage}) => {
  if (errorCode) {
    throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
  }
  return assets.map(asset => ({
    uri: asset.uri,
    name: asset.fileName,
    mimeType: asset.type,
    sizeBytes: asset.fileSize,
    width: asset.width,
    height: asset.height,
  }));
};

/** Both functions resolve to an empty array when the user cancels. */
export const createImagePicker = () => ({
  pickImages: async ({selectionLimit}) =>
    toLocalFiles(await launchImageLibrary({...PHOTO_OPTIONS, selectionLimit})),

  takePhoto: async () => toLocalFiles(await launchCamera(PHOTO_OPTIONS)),
});
