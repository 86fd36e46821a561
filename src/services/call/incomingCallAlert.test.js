import notifee, {EventType} from '@notifee/react-native';
import {createIncomingCallAlert} from './incomingCallAlert';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    cancelNotification: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const CALL = {
  callId: 'call-1',
  name: 'Dana Reed',
  detail: 'For Sales',
  ringtoneId: 'chime',
  isCallWaiting: false,
};

const createAlert = () => {
  const ringtonePlayer = {play: jest.fn(), stop: jest.fn()};
  return {ringtonePlayer, alert: createIncomingCallAlert(ringtonePlayer)};
};

test('opens the app full screen', async () => {
  await createAlert().alert.show(CALL);

  expect(
    notifee.displayNotification.mock.lastCall[0].android.fullScreenAction
      .launchActivity,
  ).toBe('default');
});

test('shows markup in a caller name as text', async () => {
  await createAlert().alert.show({...CALL, name: '<b>Bank</b>'});

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
    '&lt;b&gt;Bank&lt;/b&gt;',
  );
});

test('plays the chosen ringtone', async () => {
  const {alert, ringtonePlayer} = createAlert();

  await alert.show(CALL);

  expect(ringtonePlayer.play).toHaveBeenCalledWith('chime', {
    shouldVibrate: true,
  });
});

test('does not ring into an ongoing call', async () => {
  const {alert, ringtonePlayer} = createAlert();

  await alert.show({...CALL, isCallWaiting: true});

  expect(ringtonePlayer.play).not.toHaveBeenCalled();
});

test('stops the ringtone with its call', async () => {
  const {alert, ringtonePlayer} = createAlert();
  await alert.show(CALL);

  await alert.hide(CALL.callId);

  expect(ringtonePlayer.stop).toHaveBeenCalledTimes(1);
});

test('keeps ringing for the first caller when a second one hangs up', async () => {
  const {alert, ringtonePlayer} = createAlert();
  await alert.show(CALL);
  await alert.show({...CALL, callId: 'call-2', isCallWaiting: true});

  await alert.hide('call-2');

  expect(ringtonePlayer.stop).not.toHaveBeenCalled();
});

test('rings for a waiting caller after the first one hangs up', async () => {
  const {alert, ringtonePlayer} = createAlert();
  await alert.show(CALL);
  await alert.show({...CALL, callId: 'call-2', isCallWaiting: true});
  await alert.hide(CALL.callId);

  alert.ringWaitingCall('call-2');

  expect(ringtonePlayer.play).toHaveBeenCalledTimes(2);
});

test('stops the ringtone of a formerly waiting call with that call', async () => {
  const {alert, ringtonePlayer} = createAlert();
  await alert.show({...CALL, isCallWaiting: true});
  alert.ringWaitingCall(CALL.callId);

  await alert.hide(CALL.callId);

  expect(ringtonePlayer.stop).toHaveBeenCalledTimes(1);
});

test('does not ring for a waiting call that has ended', async () => {
  const {alert, ringtonePlayer} = createAlert();
  await alert.show({...CALL, isCallWaiting: true});
  await alert.hide(CALL.callId);

  alert.ringWaitingCall(CALL.callId);

  expect(ringtonePlayer.play).not.toHaveBeenCalled();
});

test('cancels an alert only after it was displayed', async () => {
  const {alert} = createAlert();

  await Promise.all([alert.show(CALL), alert.hide(CALL.callId)]);

  expect(
    notifee.cancelNotification.mock.invocationCallOrder[0],
  ).toBeGreaterThan(notifee.displayNotification.mock.invocationCallOrder[0]);
});

test('relays Decline while the app is in the background', async () => {
  const onEnd = jest.fn();
  createAlert().alert.subscribe({onEnd});
  const [handleBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleBackgroundEvent({
    type: EventType.ACTION_PRESS,
    detail: {
      pressAction: {id: 'decline'},
      notification: {data: {kind: 'incomingCall', callId: 'call-1'}},
    },
  });

  expect(onEnd).toHaveBeenCalledWith('call-1');
});
