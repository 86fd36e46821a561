import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from '@notifee/react-native';
import escapeHtml from 'lodash/escape';
import {Vibration} from 'react-native';
import {subscribeToNotifeeEvents} from '../notifeeEvents';

const NOTIFICATION_KIND = 'incomingCall';
const CALL_WAITING_VIBRATION_PATTERN_MS = [0, 200, 200, 200];
const ALERT_TIMEOUT_MS = 60_000;

const displayNotification = async ({callId, name, detail}) => {
  // The channel is silent: ringtonePlayer rings, also without notification permission.
  const channelId = await notifee.createChannel({
    id: 'incoming-calls',
    name: 'Incoming calls',
    importance: AndroidImportance.HIGH,
    vibration: false,
  });
  await notifee.displayNotification({
    id: `${NOTIFICATION_KIND}:${callId}`,
    // Android renders both fields as HTML, and a caller chooses their own name.
    title: escapeHtml(name),
    body: escapeHtml(detail),
    data: {kind: NOTIFICATION_KIND, callId},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      category: AndroidCategory.CALL,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      timeoutAfter: ALERT_TIMEOUT_MS,
      pressAction: {id: 'default', launchActivity: 'default'},
      fullScreenAction: {id: 'default', launchActivity: 'default'},
      actions: [
        {title: 'Decline', pressAction: {id: 'decline'}},
        {
          title: 'Accept',
          pressAction: {id: 'accept', launchActivity: 'default'},
        },
      ],
    },
  });
};

/**
 * Android's full-screen alert and ringtone for a self-managed call, for which the
 * system shows and plays nothing.
 */
export const createIncomingCallAlert = ringtonePlayer => {
  const alertsByCallId = new Map();
  let audibleCallId = null;

  const playRingtone = ({callId, ringtoneId}) => {
    audibleCallId = callId;
    ringtonePlayer.play(ringtoneId, {shouldVibrate: true});
  };

  return {
    show: call => {
      if (call.isCallWaiting) {
        Vibration.vibrate(CALL_WAITING_VIBRATION_PATTERN_MS);
      } else {
        playRingtone(call);
      }
      const displayPromise = displayNotification(call);
      alertsByCallId.set(call.callId, {call, displayPromise});
      return displayPromise;
    },

    hide: async callId => {
      const alert = alertsByCallId.get(callId);
      if (!alert) {
        return;
      }
      alertsByCallId.delete(callId);
      if (callId === audibleCallId) {
        ringtonePlayer.stop();
      }
      // A cancellation that overtook the display would leave the alert on screen.
      await Promise.allSettled([alert.displayPromise]);
      await notifee.cancelNotification(`${NOTIFICATION_KIND}:${callId}`);
    },

    /** Starts the ringtone of a call that was shown as waiting, if it is still shown. */
    ringWaitingCall: callId => {
      const alert = alertsByCallId.get(callId);
      if (alert) {
        playRingtone(alert.call);
      }
    },

    subscribe: ({onAnswer, onEnd}) =>
      subscribeToNotifeeEvents(({type, detail}) => {
        const data = detail.notification?.data;
        if (
          type === EventType.ACTION_PRESS &&
          data?.kind === NOTIFICATION_KIND
        ) {
          const handleAction =
            detail.pressAction.id === 'accept' ? onAnswer : onEnd;
          handleAction(data.callId);
        }
      }),
  };
};
