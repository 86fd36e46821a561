import {
  DocumentDirectoryPath,
  copyFile,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readFile,
  stopDownload,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {CACHE_DIRECTORY, deletePath} from '../fileCache';
import {toFilePath, toFileUri, toSafeFileName} from '../filePaths';

/**
 * @typedef {object} LocalFile
 * @property {string} uri
 * @property {string} name
 * @property {string} mimeType
 * @property {number} sizeBytes
 */

const OUTBOX_DIRECTORY = `${DocumentDirectoryPath}/outbox`;
const PROGRESS_INTERVAL_MS = 200;
const HTTP_OK = 200;

const getDownloadDirectory = cacheKey => `${CACHE_DIRECTORY}/${cacheKey}`;

const runDownload = ({url, token, path, signal, onProgress}) =>
  new Promise((resolve, reject) => {
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile: path,
      headers: {Authorization: `Bearer ${token}`},
      cacheable: false,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten, contentLength}) =>
        onProgress?.(bytesWritten / contentLength),
      // On iOS an interrupted download that could be resumed leaves promise pending.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    });
    signal?.addEventListener('abort', () => stopDownload(jobId));
    promise.then(resolve, reject);
  });

const downloadToPath = async request => {
  const {statusCode} = await runDownload(request);
  if (statusCode !== HTTP_OK) {
    throw new Error(
      `Download of ${request.url} failed with status ${statusCode}`,
    );
  }
};

export const createFileSystem = () => ({
  readBytes: async uri =>
    toByteArray(await readFile(toFilePath(uri), 'base64')),

  /** Resolves to a local URI. An interrupted download is never cached. */
  downloadFile: async ({cacheKey, name, ...request}) => {
    const directory = getDownloadDirectory(cacheKey);
    const path = `${directory}/${toSafeFileName(name)}`;
    if (!(await exists(path))) {
      const partialPath = `${directory}.partial`;
      await mkdir(directory);
      await downloadToPath({...request, path: partialPath});
      await moveFile(partialPath, path);
    }
    return toFileUri(path);
  },

  /** @param {LocalFile} file */
  createUploadPart: async ({uri, name, mimeType}) => ({
    uri,
    name,
    type: mimeType,
  }),

  /** Copies `uri` to storage that the system does not purge. */
  saveOutboxFile: async (key, uri) => {
    await mkdir(OUTBOX_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    await copyFile(toFilePath(uri), `${OUTBOX_DIRECTORY}/${key}`);
  },

  /** The URI is not stored, because iOS moves the container on an update. */
  getOutboxFileUri: async key => toFileUri(`${OUTBOX_DIRECTORY}/${key}`),

  deleteOutboxFile: key => deletePath(`${OUTBOX_DIRECTORY}/${key}`),

  deleteFile: uri => deletePath(toFilePath(uri)),

  deleteCachedFile: cacheKey => deletePath(getDownloadDirectory(cacheKey)),

  deleteCachedFiles: () => deletePath(CACHE_DIRECTORY),

  deleteOutboxFiles: () => deletePath(OUTBOX_DIRECTORY),
});
