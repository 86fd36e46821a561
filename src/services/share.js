import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {deletePath} from './fileCache';
import {toFileUri, toSafeFileName} from './filePaths';

// The library's Android FileProvider exposes only the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

const shareFile = ({uri, name, mimeType}) =>
  Share.open({url: uri, filename: name, type: mimeType, failOnCancel: false});

export const share = {
  /** uri is a file URL inside the cache directory. */
  shareFile,

  shareTextFile: async ({name, mimeType, content}) => {
    const path = `${EXPORT_DIRECTORY}/${toSafeFileName(name)}`;
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(path, content, 'utf8');
    await shareFile({uri: toFileUri(path), name, mimeType});
  },

  eraseExports: () => deletePath(EXPORT_DIRECTORY),
};
