import {createBackgroundConnection} from './backgroundConnection';
import {createPushService} from './createPushService';
import {createNotifier} from './notifier';

export const createNotificationServices = () => ({
  backgroundConnection: createBackgroundConnection(),
  createPushService,
  notifier: createNotifier(),
});
