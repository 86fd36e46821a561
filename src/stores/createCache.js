import {createSerialQueue} from '../utils/createSerialQueue';
import {
  createJsonStorage,
  isChunkKey,
  serializeValue,
} from './createJsonStorage';

const OUTBOX_KEY_PREFIX = 'outbox';

/** Creates the JSON cache of one user. Operations run in call order. */
export const createCache = (storage, userId) => {
  const keyPrefix = `user:${userId}:`;
  const jsonStorage = createJsonStorage(storage);
  const enqueueOperation = createSerialQueue();
  let isClosed = false;

  const enqueueWrite = operation =>
    isClosed ? Promise.resolve() : enqueueOperation(operation);

  const listStoredKeys = async () =>
    (await storage.getAllKeys())
      .filter(key => key.startsWith(keyPrefix))
      .map(key => key.slice(keyPrefix.length));

  return {
    /** Resolves to null when key is absent. */
    readItem: key =>
      enqueueOperation(() => jsonStorage.readValue(keyPrefix + key)),

    writeItem: (key, value) => {
      const json = serializeValue(value);
      return enqueueWrite(() => jsonStorage.writeJson(keyPrefix + key, json));
    },

    removeItem: key =>
      enqueueWrite(() => jsonStorage.removeValue(keyPrefix + key)),

    listKeys: () =>
      enqueueOperation(async () =>
        (await listStoredKeys()).filter(key => !isChunkKey(key)),
      ),

    /** Removes the user's items and drops later writes, so a late response restores nothing. */
    eraseItems: ({keepOutbox}) => {
      isClosed = true;
      return enqueueOperation(async () => {
        const keys = (await listStoredKeys()).filter(
          key => !(keepOutbox && key.startsWith(OUTBOX_KEY_PREFIX)),
        );
        await storage.removeMany(keys.map(key => keyPrefix + key));
      });
    },
  };
};
