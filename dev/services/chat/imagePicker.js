import {IMAGE_QUALITY, MAX_IMAGE_EDGE_PX} from '../../../src/utils/chat/limits';
import {chooseFiles, toLocalFile} from './chooseFiles';

/** Re-encoding applies the EXIF orientation and drops all other metadata. */
const compressImage = async file => {
  const bitmap = await createImageBitmap(file);
  const longEdge = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, MAX_IMAGE_EDGE_PX / longEdge);
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: file.type === 'image/png' ? 'image/png' : 'image/jpeg',
    quality: IMAGE_QUALITY,
  });
  return {...toLocalFile(blob, file.name), width, height};
};

const chooseImages = async attributes => {
  const files = await chooseFiles({accept: 'image/*', ...attributes});
  return Promise.all(files.map(compressImage));
};

/** A browser cannot limit the selection, like the picker of older Android. */
export const createImagePicker = () => ({
  pickImages: ({selectionLimit}) =>
    chooseImages({multiple: selectionLimit !== 1}),

  takePhoto: () => chooseImages({capture: 'environment'}),
});
