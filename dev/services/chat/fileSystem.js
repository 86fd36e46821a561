import axios from 'axios';

// Cache Storage keeps queued attachments across a page reload.
const OUTBOX_CACHE_NAME = 'outbox';

const readBlob = async uri => (await fetch(uri)).blob();

export const createFileSystem = () => {
  const downloadUris = new Map();
  const outboxKeys = new Set();
  const openOutbox = () => caches.open(OUTBOX_CACHE_NAME);

  const deleteOutboxFile = async key => {
    outboxKeys.delete(key);
    await (await openOutbox()).delete(key);
  };

  const deleteCachedFile = async cacheKey => {
    URL.revokeObjectURL(downloadUris.get(cacheKey));
    downloadUris.delete(cacheKey);
  };

  return {
    readBytes: async uri =>
      new Uint8Array(await (await readBlob(uri)).arrayBuffer()),

    downloadFile: async ({url, token, cacheKey, signal, onProgress}) => {
      if (!downloadUris.has(cacheKey)) {
        const response = await axios.get(url, {
          headers: {Authorization: `Bearer ${token}`},
          responseType: 'blob',
          signal,
          onDownloadProgress: ({progress = 0}) => onProgress?.(progress),
        });
        downloadUris.set(cacheKey, URL.createObjectURL(response.data));
      }
      return downloadUris.get(cacheKey);
    },

    createUploadPart: async ({uri, name, mimeType}) =>
      new File([await readBlob(uri)], name, {type: mimeType}),

    saveOutboxFile: async (key, uri) => {
      await (await openOutbox()).put(key, new Response(await readBlob(uri)));
    },

    getOutboxFileUri: async key => {
      const response = await (await openOutbox()).match(key);
      outboxKeys.add(key);
      return URL.createObjectURL(response ? await response.blob() : new Blob());
    },

    deleteOutboxFile,

    deleteFile: async uri => URL.revokeObjectURL(uri),

    deleteCachedFile,

    deleteCachedFiles: () =>
      Promise.all([...downloadUris.keys()].map(deleteCachedFile)),

    // Both preview phones share the cache, so each deletes only its own keys.
    deleteOutboxFiles: () => Promise.all([...outboxKeys].map(deleteOutboxFile)),
  };
};
