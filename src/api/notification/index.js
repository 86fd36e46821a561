import {createNotificationsApi} from './notificationsApi';

export const createNotificationApis = client => ({
  notifications: createNotificationsApi(client),
});
