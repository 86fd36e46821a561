import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const getPermission = name =>
  Platform.select({
    ios: {
      camera: PERMISSIONS.IOS.CAMERA,
      microphone: PERMISSIONS.IOS.MICROPHONE,
    },
    android: {
      camera: PERMISSIONS.ANDROID.CAMERA,
      microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
    },
  })[name];

/** name is 'camera', 'microphone' or 'notifications'. Both queries resolve to isGranted. */
export const permissions = {
  checkPermission: async name => {
    const status =
      name === 'notifications'
        ? (await checkNotifications()).status
        : await check(getPermission(name));
    return status === RESULTS.GRANTED;
  },

  requestPermission: async name => {
    const status =
      name === 'notifications'
        ? (await requestNotifications(['alert', 'badge', 'sound'])).status
        : await request(getPermission(name));
    return status === RESULTS.GRANTED;
  },

  openSettings: () => openSettings('application'),
};
