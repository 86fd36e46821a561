import {createId} from '../utils/createId';

// An item is {version: 1, value}. A long one is cut into chunks, and {version: 2, chunkKeys} takes its key.
const INLINE_VERSION = 1;
const CHUNKED_VERSION = 2;
const CHUNK_INFIX = ':chunk:';

// Android cannot read a value over about 2 MB, and a UTF-16 code unit takes up to 3 bytes there.
const MAX_CHUNK_LENGTH = 500000;
const MAX_BMP_CODE_POINT = 0xffff;

/** Cuts text into chunks. A surrogate pair stays whole, since half of one has no UTF-8 form. */
const splitText = text => {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    const end =
      text.codePointAt(limit - 1) > MAX_BMP_CODE_POINT ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
};

export const serializeValue = value =>
  JSON.stringify({version: INLINE_VERSION, value});

export const isChunkKey = key => key.includes(CHUNK_INFIX);

/** Stores JSON values of any size in storage. Its operations must not overlap. */
export const createJsonStorage = storage => {
  // The keys that may have chunks, listed once, so that other writes need no search for them.
  let chunkedKeys = null;

  const getChunkedKeys = async () => {
    chunkedKeys ??= new Set(
      (await storage.getAllKeys())
        .filter(isChunkKey)
        .map(chunkKey => chunkKey.split(CHUNK_INFIX)[0]),
    );
    return chunkedKeys;
  };

  const removeObsoleteChunks = async (key, currentChunkKeys) => {
    if ((await getChunkedKeys()).has(key)) {
      const obsoleteKeys = (await storage.getAllKeys()).filter(
        storedKey =>
          storedKey.startsWith(key + CHUNK_INFIX) &&
          !currentChunkKeys.includes(storedKey),
      );
      await storage.removeMany(obsoleteKeys);
    }
  };

  // New chunks get new keys and are listed last, so an interrupted write leaves the previous value.
  const writeChunks = async (key, json) => {
    const chunks = splitText(json);
    const chunkKeys = chunks.map(() => key + CHUNK_INFIX + createId());
    (await getChunkedKeys()).add(key);
    try {
      for (const [index, chunk] of chunks.entries()) {
        await storage.setItem(chunkKeys[index], chunk);
      }
      await storage.setItem(
        key,
        JSON.stringify({version: CHUNKED_VERSION, chunkKeys}),
      );
    } catch (error) {
      await storage.removeMany(chunkKeys);
      throw error;
    }
    await removeObsoleteChunks(key, chunkKeys);
  };

  return {
    /** Resolves to null when key is absent. */
    readValue: async key => {
      const item = JSON.parse(await storage.getItem(key));
      if (item?.version !== CHUNKED_VERSION) {
        return item && item.value;
      }
      const chunks = await Promise.all(
        item.chunkKeys.map(chunkKey => storage.getItem(chunkKey)),
      );
      return JSON.parse(chunks.join('')).value;
    },

    /** json is the result of serializeValue. */
    writeJson: async (key, json) => {
      if (json.length > MAX_CHUNK_LENGTH) {
        await writeChunks(key, json);
        return;
      }
      await storage.setItem(key, json);
      await removeObsoleteChunks(key, []);
    },

    removeValue: async key => {
      await storage.removeItem(key);
      await removeObsoleteChunks(key, []);
    },
  };
};
