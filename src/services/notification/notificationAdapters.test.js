import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createMemoryStorage} from '../../testing/createTestContext';
import {subscribeToNotifeeEvents} from '../notifeeEvents';
import {createBackgroundConnection} from './backgroundConnection';
import {createPushService} from './createPushService';
import {createNotifier} from './notifier';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));
jest.mock('../notifeeEvents', () => ({subscribeToNotifeeEvents: jest.fn()}));

const TARGET = {category: 'message', conversationId: 'conversation-1'};
const NOTIFICATION = {data: {kind: 'alert', target: JSON.stringify(TARGET)}};

const pressNotification = notification =>
  subscribeToNotifeeEvents.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: {notification},
  });

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

test.each([
  ['android', '&lt;b&gt;Q&amp;A'],
  ['ios', '<b>Q&A'],
])('on %s displays markup as %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNotifier().displayAlert({title: 'Mei', body: '<b>Q&A'});

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

test('keeps a press until a listener subscribes', () => {
  const notifier = createNotifier();
  const handlePress = jest.fn();
  pressNotification(NOTIFICATION);

  notifier.subscribeToPresses(handlePress);

  expect(handlePress.mock.calls).toEqual([[TARGET]]);
});

test('reports the alert that launched the Android app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: NOTIFICATION,
  });

  const target = await new Promise(createNotifier().subscribeToPresses);

  expect(target).toEqual(TARGET);
});

test('ignores a press on the incoming-call alert', () => {
  const handlePress = jest.fn();
  createNotifier().subscribeToPresses(handlePress);

  pressNotification({data: {kind: 'incomingCall'}});

  expect(handlePress).not.toHaveBeenCalled();
});

test('starts a foreground service on Android', async () => {
  await createBackgroundConnection().start();

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
  });
});

test('starts no service on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createBackgroundConnection().start();

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('finishes the service’s task when it stops', async () => {
  const backgroundConnection = createBackgroundConnection();
  const task = notifee.registerForegroundService.mock.lastCall[0]();

  await backgroundConnection.stop();

  await expect(task).resolves.toBeUndefined();
});

test('registers one token per installation', async () => {
  const storage = createMemoryStorage();
  const firstToken = await createPushService({storage}).registerDevice();

  expect(await createPushService({storage}).registerDevice()).toBe(firstToken);
});
