/**
 * Shows each alert as a desktop notification if the browser allows it. A browser spec reads
 * alertsById and badgeCount, and calls pressAlert.
 */
export const createNotifier = phoneId => {
  const desktopNotificationsById = new Map();
  let pressListener = null;

  const showOnDesktop = async ({id, title, body}) => {
    const permission = await window.Notification?.requestPermission();
    if (permission === 'granted' && notifier.alertsById[id]) {
      const shown = new Notification(title, {body, tag: `${phoneId}:${id}`});
      shown.onclick = () => notifier.pressAlert(id);
      desktopNotificationsById.set(id, shown);
    }
  };

  const notifier = {
    alertsById: {},
    badgeCount: 0,

    displayAlert: async alert => {
      notifier.alertsById[alert.id] = alert;
      await showOnDesktop(alert);
    },

    cancelAlert: async id => {
      delete notifier.alertsById[id];
      desktopNotificationsById.get(id)?.close();
      desktopNotificationsById.delete(id);
    },

    setBadgeCount: async count => {
      notifier.badgeCount = count;
    },

    subscribeToPresses: listener => {
      pressListener = listener;
      return () => {
        pressListener = null;
      };
    },

    pressAlert: id => {
      pressListener?.(notifier.alertsById[id].target);
      return notifier.cancelAlert(id);
    },
  };
  return notifier;
};
