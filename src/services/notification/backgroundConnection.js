import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import {Platform} from 'react-native';

const displayServiceNotification = async () => {
  const channelId = await notifee.createChannel({
    id: 'connection',
    name: 'Staying connected',
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    id: 'connection',
    title: 'Ringwell is on',
    body: 'Calls and messages reach you while the app is closed.',
    android: {
      channelId,
      smallIcon: 'ic_notification',
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
      ],
      ongoing: true,
      autoCancel: false,
      pressAction: {id: 'default', launchActivity: 'default'},
    },
  });
};

/**
 * Keeps the socket and JavaScript timers running in the background, through Android's
 * foreground service. iOS has no equivalent, so there start and stop do nothing.
 * Create it while the bundle loads, because the system may restart the service with no screen.
 */
export const createBackgroundConnection = () => {
  const isSupported = Platform.OS === 'android';
  let finishTask = null;

  // Timers run for as long as this promise is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
      }),
  );

  return {
    isSupported,

    /** Android refuses to start the service while the app is in the background. */
    start: async () => isSupported && displayServiceNotification(),

    stop: async () => {
      finishTask?.();
      await notifee.stopForegroundService();
    },

    /** Resolves to true while battery optimization may cut the connection. */
    checkIsRestricted: () => notifee.isBatteryOptimizationEnabled(),

    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
};
