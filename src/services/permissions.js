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
import {createSerialQueue} from '../utils/createSerialQueue';

// Android keeps one pending permission result, so the first of two open prompts would never resolve.
const enqueuePrompt = createSerialQueue();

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

const checkPermission = async name => {
  const status =
    name === 'notifications'
      ? (await checkNotifications()).status
      : await check(getPermission(name));
  return status === RESULTS.GRANTED;
};

const promptForPermission = async name => {
  try {
    const status =
      name === 'notifications'
        ? (await requestNotifications(['alert', 'badge', 'sound'])).status
        : await request(getPermission(name));
    return status === RESULTS.GRANTED;
  } catch (error) {
    // Android cannot prompt without an activity, as when a call is answered from a headset.
    if (error.code === 'E_INVALID_ACTIVITY') {
      return false;
    }
    throw error;
  }
};

/** name is 'camera', 'microphone' or 'notifications'. Both queries resolve to isGranted. */
export const permissions = {
  checkPermission,

  /** A granted permission does not wait for another permission's open prompt. */
  requestPermission: async name =>
    (await checkPermission(name)) ||
    enqueuePrompt(() => promptForPermission(name)),

  openSettings: () => openSettings('application'),
};
