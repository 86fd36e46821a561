import notifee from '@notifee/react-native';

const listeners = new Set();
let isRegistered = false;

const dispatchEvent = async event => {
  await Promise.all([...listeners].map(listener => listener(event)));
};

/**
 * Delivers foreground and background notifee events to listener. notifee keeps a
 * single background handler, so every adapter subscribes through this function.
 *
 * @returns {() => void} unsubscribe
 */
export const subscribeToNotifeeEvents = listener => {
  if (!isRegistered) {
    isRegistered = true;
    notifee.onForegroundEvent(dispatchEvent);
    notifee.onBackgroundEvent(dispatchEvent);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};
