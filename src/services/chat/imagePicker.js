import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {IMAGE_QUALITY, MAX_IMAGE_EDGE_PX} from '../../utils/chat/limits';
import {deletePath, moveIntoCache} from '../fileCache';
import {removeExtension, toFilePath} from '../filePaths';

// The library resizes only when both edges are set, and never enlarges. A quality below 1
// makes it re-encode every photo, which keeps the orientation and drops all other metadata.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_EDGE_PX,
  maxHeight: MAX_IMAGE_EDGE_PX,
  quality: IMAGE_QUALITY,
  assetRepresentationMode: 'compatible',
};

const JPEG = {mimeType: 'image/jpeg', extension: '.jpg'};
const PNG = {mimeType: 'image/png', extension: '.png'};
const GIF = {mimeType: 'image/gif', extension: '.gif'};

/** Android encodes HEIC, WebP and GIF as JPEG, but reports the original type and name. */
const getFormat = ({type}) => {
  if (type === PNG.mimeType) {
    return PNG;
  }
  return type === GIF.mimeType && Platform.OS === 'ios' ? GIF : JPEG;
};

/**
 * When decoding fails, Android returns the original with its metadata, and iOS a path with
 * no file. Only the dimensions show it. iOS never resizes a GIF.
 */
const isDecoded = asset =>
  asset.width > 0 &&
  (getFormat(asset) === GIF ||
    Math.max(asset.width, asset.height) <= MAX_IMAGE_EDGE_PX);

const toLocalFile = async asset => {
  const {mimeType, extension} = getFormat(asset);
  return {
    uri: await moveIntoCache(asset.uri),
    name: removeExtension(asset.fileName) + extension,
    mimeType,
    sizeBytes: asset.fileSize,
    width: asset.width,
    height: asset.height,
  };
};

const toLocalFiles = async ({assets = [], errorCode, errorMessage}) => {
  if (errorCode) {
    throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
  }
  const undecodedAsset = assets.find(asset => !isDecoded(asset));
  if (undecodedAsset) {
    await Promise.all(assets.map(({uri}) => deletePath(toFilePath(uri))));
    const error = new Error(`Decoding ${undecodedAsset.fileName} failed`);
    throw Object.assign(error, {code: 'image_unreadable'});
  }
  return Promise.all(assets.map(toLocalFile));
};

/** Both functions resolve to LocalFiles in selection order, or to none when the user cancels. */
export const createImagePicker = () => ({
  pickImages: async ({selectionLimit}) =>
    toLocalFiles(await launchImageLibrary({...PHOTO_OPTIONS, selectionLimit})),

  takePhoto: async () => toLocalFiles(await launchCamera(PHOTO_OPTIONS)),
});
