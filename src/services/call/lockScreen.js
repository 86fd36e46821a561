import {NativeModules} from 'react-native';

/** The LockScreen module exists only on Android: a locked iPhone shows CallKit's screen, never the app's. */
export const lockScreen = {
  isLocked: async () => NativeModules.LockScreen?.isLocked() ?? false,

  setShownWhenLocked: isShown =>
    NativeModules.LockScreen?.setShownWhenLocked(isShown),
};
