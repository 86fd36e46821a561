const FORMAT_VERSION = 1;
const OUTBOX_KEY_PREFIX = 'outbox';

/** Creates the JSON cache of one user. Operations run in call order. */
export const createCache = (storage, userId) => {
  const keyPrefix = `user:${userId}:`;
  let lastOperation = Promise.resolve();
  let isClosed = false;

  const enqueueOperation = operation => {
    // The caller of the previous operation receives its failure.
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };

  const enqueueWrite = operation =>
    isClosed ? Promise.resolve() : enqueueOperation(operation);

  const listKeys = async () =>
    (await storage.getAllKeys())
      .filter(key => key.startsWith(keyPrefix))
      .map(key => key.slice(keyPrefix.length));

  return {
    /** Resolves to null when key is absent. */
    readItem: key =>
      enqueueOperation(async () => {
        const json = await storage.getItem(keyPrefix + key);
        return json === null ? null : JSON.parse(json).value;
      }),

    writeItem: (key, value) => {
      const json = JSON.stringify({version: FORMAT_VERSION, value});
      return enqueueWrite(() => storage.setItem(keyPrefix + key, json));
    },

    removeItem: key => enqueueWrite(() => storage.removeItem(keyPrefix + key)),

    listKeys: () => enqueueOperation(listKeys),

    /** Removes the user's items and drops later writes, so a late response restores nothing. */
    eraseItems: ({keepOutbox}) => {
      isClosed = true;
      return enqueueOperation(async () => {
        const keys = (await listKeys()).filter(
          key => !(keepOutbox && key.startsWith(OUTBOX_KEY_PREFIX)),
        );
        await storage.removeMany(keys.map(key => keyPrefix + key));
      });
    },
  };
};
