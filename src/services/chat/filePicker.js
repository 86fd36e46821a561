import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {moveIntoCache} from '../fileCache';

/** A cloud provider's URI is valid only briefly, so the file is copied. */
const copyToCache = async uri => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  return moveIntoCache(copy.localUri);
};

const pickDocument = async () => {
  try {
    const [document] = await pick({type: [types.allFiles]});
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

export const createFilePicker = () => ({
  /**
   * Resolves to a LocalFile, or to null when the user cancels. A file larger
   * than `maxSizeBytes` is not copied, so the caller can refuse it at once.
   */
  pickFile: async ({maxSizeBytes = Infinity} = {}) => {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    const sizeBytes = document.size ?? 0;
    return {
      uri:
        sizeBytes > maxSizeBytes
          ? document.uri
          : await copyToCache(document.uri),
      name: document.name ?? 'file',
      mimeType: document.type ?? 'application/octet-stream',
      sizeBytes,
    };
  },
});
