import {createAlertsStore} from './alertsStore';
import {createDeliveryStore} from './deliveryStore';
import {createNotificationPreferencesStore} from './notificationPreferencesStore';
import {createPushStore} from './pushStore';

export const createNotificationStores = context => ({
  alerts: createAlertsStore(context),
  notificationDelivery: createDeliveryStore(context),
  notificationPreferences: createNotificationPreferencesStore(context),
  push: createPushStore(context),
});
