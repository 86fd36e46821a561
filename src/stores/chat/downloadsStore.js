import omit from 'lodash/omit';
import {createStore} from 'zustand/vanilla';

/** Downloads attachments into the file cache. Progress runs from 0 to 1. */
export const createDownloadsStore = ({services, session, userId, onDispose}) =>
  createStore(set => {
    const downloadsByKey = new Map();

    const getFileUrl = key => `${session.getState().serverUrl}/files/${key}`;

    const setProgress = (key, progress) =>
      set(({progressByKey}) => ({
        progressByKey: {...progressByKey, [key]: progress},
      }));

    const runDownload = async ({key, name}, signal) => {
      setProgress(key, 0);
      try {
        return await services.fileSystem.downloadFile({
          url: getFileUrl(key),
          token: session.getState().token,
          cacheKey: key,
          name,
          signal,
          onProgress: progress =>
            downloadsByKey.has(key) && setProgress(key, progress),
        });
      } catch (cause) {
        if (signal.aborted) {
          return null;
        }
        const error = new Error(`Download of file ${key} failed`, {cause});
        throw Object.assign(error, {code: 'download_failed'});
      } finally {
        downloadsByKey.delete(key);
        set(({progressByKey}) => ({
          progressByKey: omit(progressByKey, key),
        }));
      }
    };

    onDispose(() =>
      downloadsByKey.forEach(({controller}) => controller.abort()),
    );

    return {
      progressByKey: {},

      /** Resolves to a local URI, or to null after `cancelDownload`. */
      getLocalUri: async attachment => {
        if (attachment.uri) {
          return attachment.uri;
        }
        if (!downloadsByKey.has(attachment.key)) {
          const controller = new AbortController();
          const promise = runDownload(attachment, controller.signal);
          downloadsByKey.set(attachment.key, {controller, promise});
        }
        return downloadsByKey.get(attachment.key).promise;
      },

      eraseFiles: () =>
        Promise.all([
          services.fileSystem.deleteCachedFiles(),
          services.imageCache.clear(),
        ]),

      /** The expo-image source of a stored or queued attachment. */
      getImageSource: ({uri, key}) =>
        uri
          ? {uri}
          : {
              uri: getFileUrl(key),
              headers: {Authorization: `Bearer ${session.getState().token}`},
              cacheKey: `${userId}:${key}`,
            },

      cancelDownload: key => downloadsByKey.get(key)?.controller.abort(),
    };
  });
