import {Image} from 'expo-image';
import {createImageCache} from './imageCache';

jest.mock('expo-image', () => ({
  Image: {clearMemoryCache: jest.fn(), clearDiskCache: jest.fn()},
}));

test('clears the images in memory and on disk', async () => {
  await createImageCache().clear();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
