import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';

// removeMany binds one SQL variable per key, and SQLite allows 999 before Android 12.
const MAX_KEYS_PER_STATEMENT = 999;

/** Operations that overlap can run in any order. */
export const createStorage = databaseName => {
  const storage = createAsyncStorage(databaseName);

  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),

    removeMany: async keys => {
      for (const batch of chunk(keys, MAX_KEYS_PER_STATEMENT)) {
        await storage.removeMany(batch);
      }
    },
  };
};
