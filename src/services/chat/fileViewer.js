import {errorCodes, viewDocument} from '@react-native-documents/viewer';

export const createFileViewer = () => ({
  /** Resolves to false when no installed app opens `mimeType`. */
  openFile: async ({uri, name, mimeType}) => {
    try {
      await viewDocument({uri, mimeType, headerTitle: name});
      return true;
    } catch (error) {
      if (error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        return false;
      }
      throw error;
    }
  },
});
