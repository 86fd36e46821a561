import {waitFor} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {createImageCache} from './imageCache';

jest.mock('expo-image', () => ({
  Image: {clearMemoryCache: jest.fn(), clearDiskCache: jest.fn()},
}));

let services;

const activateApp = () => services.appState.subscribe.mock.lastCall[0](true);

const clearWithoutActivity = async () => {
  Image.clearDiskCache.mockResolvedValueOnce(false);
  await createImageCache(services).clear();
  Image.clearDiskCache.mockClear();
};

beforeEach(() => {
  jest.clearAllMocks();
  const items = new Map();
  services = {
    appState: {subscribe: jest.fn()},
    errorReporter: {reportError: jest.fn()},
    storage: {
      getItem: async key => items.get(key) ?? null,
      setItem: async (key, value) => items.set(key, value),
      removeItem: async key => items.delete(key),
    },
  };
});

test('clears the images in memory and on disk', async () => {
  await createImageCache(services).clear();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

describe('a clear without an Android activity', () => {
  test('is retried when the app becomes active', async () => {
    await clearWithoutActivity();

    await activateApp();

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });

  test('is retried at the next launch', async () => {
    await clearWithoutActivity();

    createImageCache(services);

    await waitFor(() => expect(Image.clearDiskCache).toHaveBeenCalledTimes(1));
  });

  test('is not retried again after it succeeds', async () => {
    await clearWithoutActivity();
    await activateApp();

    await activateApp();

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});
