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

const requestStatus = async name =>
  name === 'notifications'
    ? (await requestNotifications(['alert', 'badge', 'sound'])).status
    : request(getPermission(name));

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
    try {
      return (await requestStatus(name)) === RESULTS.GRANTED;
    } catch (error) {
      // Android cannot prompt without an activity, as when a call is answered from a headset.
      if (error.code === 'E_INVALID_ACTIVITY') {
        return false;
      }
      throw error;
    }
  },

  openSettings: () => openSettings('application'),
};
