import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {createId} from '../utils/createId';
import {toFilePath, toFileUri} from './filePaths';

/** Holds downloads, recordings and picked files. Sign-out deletes it. */
export const CACHE_DIRECTORY = `${CachesDirectoryPath}/files`;

/** Deletes a file or a directory tree, if it exists. */
export const deletePath = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

/** Resolves to an unused path in CACHE_DIRECTORY. */
export const createCachePath = async (extension = '') => {
  await mkdir(CACHE_DIRECTORY);
  return `${CACHE_DIRECTORY}/${createId()}${extension}`;
};

/** Moves a picker's temporary file into CACHE_DIRECTORY, and resolves to its new URI. */
export const moveIntoCache = async uri => {
  const path = await createCachePath();
  await moveFile(toFilePath(uri), path);
  return toFileUri(path);
};
