import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {sanitizeFileName} from '../utils/sanitizeFileName';

// The library's Android FileProvider exposes only the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

const shareFile = ({uri, name, mimeType}) =>
  Share.open({url: uri, filename: name, type: mimeType, failOnCancel: false});

const eraseExports = async () => {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
};

export const share = {
  /** uri is a file URL inside the cache directory. */
  shareFile,

  shareTextFile: async ({name, mimeType, content}) => {
    const path = `${EXPORT_DIRECTORY}/${sanitizeFileName(name)}`;
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(path, content, 'utf8');
    await shareFile({uri: `file://${encodeURI(path)}`, name, mimeType});
  },

  eraseExports,
};
