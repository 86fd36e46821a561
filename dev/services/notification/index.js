import {createPushService} from '../../../src/services/notification/createPushService';
import {createFakePushService} from './createFakePushService';
import {createNotifier} from './createNotifier';

/**
 * A browser spec selects the fake by setting window.pushScript to its options before the app
 * loads, and shows the iOS notes by setting localStorage['refused:background'].
 */
export const createNotificationServices = ({phoneId}) => {
  const fakePushService =
    window.pushScript && createFakePushService(window.pushScript);

  return {
    backgroundConnection: {
      get isSupported() {
        return localStorage.getItem('refused:background') === null;
      },
      start: async () => {},
      stop: async () => {},
      checkIsRestricted: async () =>
        localStorage.getItem('refused:battery') !== null,
      openBatterySettings: async () => {},
    },
    createPushService: options => fakePushService ?? createPushService(options),
    fakePushService,
    notifier: createNotifier(phoneId),
  };
};
