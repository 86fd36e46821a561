import {Platform} from 'react-native';

const getAppleDeviceName = () => (Platform.isPad ? 'iPad' : 'iPhone');

/** name labels this phone in the user's list of signed-in devices. */
export const createDevice = () => ({
  platform: Platform.OS,
  name: Platform.OS === 'ios' ? getAppleDeviceName() : Platform.constants.Model,
});
