import {Image} from 'expo-image';

const PENDING_CLEAR_KEY = 'imageCache:pendingClear';

/**
 * On Android, expo-image clears nothing and resolves to false without an activity, as after a
 * remote sign-out with the app swiped away. Such a clear is retried when the app next opens.
 */
export const createImageCache = ({appState, errorReporter, storage}) => {
  const clear = async () => {
    const results = await Promise.all([
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
    if (results.includes(false)) {
      await storage.setItem(PENDING_CLEAR_KEY, 'true');
    } else {
      await storage.removeItem(PENDING_CLEAR_KEY);
    }
  };

  const retryPendingClear = () =>
    storage
      .getItem(PENDING_CLEAR_KEY)
      .then(isPending => isPending && clear())
      .catch(errorReporter.reportError);

  retryPendingClear();
  appState.subscribe(isActive => isActive && retryPendingClear());

  return {clear};
};
