// These two install globals that the other imports read while they load.
import 'expo';
import 'react-native-get-random-values';
import {registerRootComponent} from 'expo';
import App from './src/App';
import {createRuntime} from './src/createRuntime';
import {createDeviceServices} from './src/services/createDeviceServices';

// The runtime starts outside React, so a call or notification is handled with no screen mounted.
const runtime = createRuntime({
  services: createDeviceServices(),
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
});

registerRootComponent(() => <App runtime={runtime} />);
