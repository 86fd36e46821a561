import notifee, {
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from '@notifee/react-native';
import escapeHtml from 'lodash/escape';
import {Platform} from 'react-native';
import {errorReporter} from '../errorReporter';
import {subscribeToNotifeeEvents} from '../notifeeEvents';

const NOTIFICATION_KIND = 'alert';

const CHANNEL_NAMES = {
  chats: 'Chats',
  texts: 'Customer texts',
  calls: 'Missed calls and voicemail',
};

// Android renders the title and body as HTML.
const escapeText = text =>
  Platform.OS === 'android' ? escapeHtml(text) : text;

const displayAlert = async ({id, channelId, title, body, target}) => {
  await notifee.createChannel({
    id: channelId,
    name: CHANNEL_NAMES[channelId],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {kind: NOTIFICATION_KIND, target: JSON.stringify(target)},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      showTimestamp: true,
      pressAction: {id: 'default', launchActivity: 'default'},
    },
    ios: {threadId: id, sound: 'default'},
  });
};

/** Shows the system's alerts and the app badge. A press made before anyone subscribes is kept. */
export const createNotifier = () => {
  let pressListener = null;
  let pendingTarget = null;

  const flushPress = () => {
    if (pressListener && pendingTarget) {
      pressListener(pendingTarget);
      pendingTarget = null;
    }
  };

  const handlePress = notification => {
    if (notification?.data?.kind === NOTIFICATION_KIND) {
      pendingTarget = JSON.parse(notification.data.target);
      flushPress();
    }
  };

  subscribeToNotifeeEvents(
    ({type, detail}) =>
      type === EventType.PRESS && handlePress(detail.notification),
  );
  // On iOS the press that launches the app arrives as an event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => handlePress(initial?.notification))
      .catch(errorReporter.reportError);
  }

  return {
    displayAlert,
    cancelAlert: id => notifee.cancelNotification(id),
    setBadgeCount: count => notifee.setBadgeCount(count),

    subscribeToPresses: listener => {
      pressListener = listener;
      flushPress();
      return () => {
        pressListener = null;
      };
    },
  };
};
