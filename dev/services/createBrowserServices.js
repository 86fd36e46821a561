import {appState} from '../../src/services/appState';
import {errorReporter} from '../../src/services/errorReporter';
import {createStorage} from '../../src/services/storage';
import {createAccountServices} from './account';
import {createCallServices} from './call';
import {createChatServices} from './chat';
import {connectivity} from './connectivity';
import {createNotificationServices} from './notification';
import {linking, permissions, share} from './systemServices';

/** options is {phoneId, serverUrl}. Each phoneId has its own storage. */
export const createBrowserServices = options => ({
  appState,
  clipboard: {
    copyText: text => navigator.clipboard.writeText(text),
    readText: () => navigator.clipboard.readText(),
  },
  connectivity,
  errorReporter,
  haptics: {triggerFeedback: () => {}},
  launchScreen: {
    hide: () => document.getElementById('launch-screen')?.remove(),
  },
  linking,
  permissions,
  share,
  storage: createStorage(`ringwell-${options.phoneId}`),
  ...createAccountServices(options),
  ...createCallServices(options),
  ...createChatServices(options),
  ...createNotificationServices(options),
});
