import BootSplash from 'react-native-bootsplash';

export const launchScreen = {
  hide: () => BootSplash.hide({fade: true}),
};
