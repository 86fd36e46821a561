import {Image} from 'expo-image';

export const createImageCache = () => ({
  clear: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
});
