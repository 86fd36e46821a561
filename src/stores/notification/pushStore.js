import {createStore} from 'zustand/vanilla';
import {createCoalescedTask} from '../createCoalescedTask';

const CURSOR_KEY = 'notifiedThrough';

/**
 * Connects the PushService: registers this phone, passes notifications to the alerts, and
 * fetches those that were sent while the socket was closed.
 * openedTarget is the target of a pressed alert, until a screen has opened it.
 */
export const createPushStore = context =>
  createStore(set => {
    const {api, cache, services, session, socket, stores, onDispose} = context;
    const pushService = services.createPushService({
      socket,
      storage: services.storage,
      notifier: services.notifier,
    });
    // The server time up to which this phone has handled every notification.
    let cursor = null;
    let isCaughtUp = false;

    const saveCursor = time => {
      cursor = time;
      cache
        .writeItem(CURSOR_KEY, time)
        .catch(services.errorReporter.reportError);
    };

    const handleNotification = notification => {
      stores.alerts.getState().showAlert(notification);
      if (isCaughtUp) {
        saveCursor(notification.occurredAt);
      }
    };

    const registerPushToken = async () => {
      const pushToken = await pushService.registerDevice();
      if (pushToken !== session.getState().user.pushToken) {
        await api.notifications.setPushToken(pushToken);
      }
    };

    // In the foreground the unread badges already show what was missed.
    const showMissedNotifications = async () => {
      const since = services.appState.isActive() ? null : cursor;
      const {notifications, checkedAt} =
        await api.notifications.listMissed(since);
      notifications.forEach(stores.alerts.getState().showAlert);
      saveCursor(checkedAt);
      isCaughtUp = true;
    };

    return {
      openedTarget: null,

      hydrate: async () => {
        onDispose(pushService.onMessage(handleNotification));
        onDispose(pushService.onOpen(openedTarget => set({openedTarget})));
        cursor = await cache.readItem(CURSOR_KEY);
      },

      synchronize: createCoalescedTask(async () => {
        isCaughtUp = false;
        await registerPushToken();
        await showMissedNotifications();
      }),

      clearOpenedTarget: () => set({openedTarget: null}),
    };
  });
