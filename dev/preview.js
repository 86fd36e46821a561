// Browser entry: runs the app with browser services in place of the phone's.
import 'expo';
import {registerRootComponent} from 'expo';
import {loadAsync} from 'expo-font';
import App from '../src/App';
import {createRuntime} from '../src/createRuntime';
import {setFontScale} from './fontScale';
import PhoneInsetsProvider from './PhoneInsetsProvider';
import {createBrowserServices} from './services/createBrowserServices';

// Detaching the previous screen freezes a long list in the browser.
const STACK_OPTIONS = {detachPreviousScreen: false};

const FONTS = {
  'Inter-Regular': require('../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../assets/fonts/Inter-Bold.ttf'),
};

const parameters = new URLSearchParams(location.search);
const phoneId = parameters.get('phone') ?? 'phone';
const serverUrl =
  parameters.get('server') ?? process.env.EXPO_PUBLIC_SERVER_URL;
const runtime = createRuntime({
  services: createBrowserServices({phoneId, serverUrl}),
  defaultServerUrl: serverUrl,
});

// The preview page and the browser specs reach the session and the services through this.
window.ringwell = runtime;
window.setFontScale = setFontScale;

loadAsync(FONTS).then(() =>
  registerRootComponent(() => (
    <App
      runtime={runtime}
      InsetsProvider={PhoneInsetsProvider}
      stackOptions={STACK_OPTIONS}
    />
  )),
);
