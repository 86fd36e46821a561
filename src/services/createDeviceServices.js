import {createAccountServices} from './account';
import {appState} from './appState';
import {createCallServices} from './call';
import {createChatServices} from './chat';
import {clipboard} from './clipboard';
import {connectivity} from './connectivity';
import {errorReporter} from './errorReporter';
import {haptics} from './haptics';
import {launchScreen} from './launchScreen';
import {linking} from './linking';
import {createNotificationServices} from './notification';
import {permissions} from './permissions';
import {share} from './share';
import {createStorage} from './storage';

export const createDeviceServices = () => {
  const storage = createStorage('ringwell');

  return {
    appState,
    clipboard,
    connectivity,
    errorReporter,
    haptics,
    launchScreen,
    linking,
    permissions,
    share,
    storage,
    ...createAccountServices(),
    ...createCallServices(),
    ...createChatServices({appState, errorReporter, storage}),
    ...createNotificationServices(),
  };
};
