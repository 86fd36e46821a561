import {
  CHECKED_AT,
  MESSAGE,
  MISSED_CALL,
  startStores,
} from './testing/startStores';

test('shows nothing from a catch-up that ends after sign-out', async () => {
  const app = await startStores();
  app.api.notifications.listMissed.mockImplementation(async () => {
    app.dispose();
    return {notifications: [MESSAGE], checkedAt: CHECKED_AT};
  });

  await app.synchronize();

  expect(app.listAlerts()).toEqual([]);
});

test('shows a message under its sender’s name', async () => {
  const app = await startStores();

  app.receiveNotification(MESSAGE);

  expect(app.listAlerts()).toMatchObject([{title: 'Mei', body: 'Lunch?'}]);
});

test.each([
  [true, 0],
  [false, 1],
])(
  'with the thread open and isActive %s, shows %i alerts',
  async (isActive, expectedCount) => {
    const app = await startStores({isActive});
    app.stores.conversations.setState({activeConversationId: 'chat'});

    app.receiveNotification(MESSAGE);

    expect(app.listAlerts()).toHaveLength(expectedCount);
  },
);

test.each([
  [4, 1],
  [5, 0],
])(
  'after message 5, reading through %i leaves %i alerts',
  async (lastReadSequenceNumber, expectedCount) => {
    const app = await startStores();
    app.receiveNotification(MESSAGE);

    app.setMembership({lastReadSequenceNumber});

    expect(app.listAlerts()).toHaveLength(expectedCount);
  },
);

test('clears an alert that was shown before a restart', async () => {
  const firstRun = await startStores();
  firstRun.receiveNotification(MESSAGE);
  await firstRun.cache.listKeys();
  const app = await startStores({storage: firstRun.services.storage});

  app.setMembership({lastReadSequenceNumber: 5});

  expect(app.services.notifier.cancelAlert).toHaveBeenCalledWith(
    'message:chat',
  );
});

test('clears the alert of a deleted message', async () => {
  const app = await startStores();
  app.receiveNotification(MESSAGE);

  app.socket.receiveFrame('message:update', {
    id: 'message-5',
    deletedAt: CHECKED_AT,
  });

  expect(app.listAlerts()).toEqual([]);
});

test.each([
  ['missed_call', {}, 0],
  ['voicemail', {voicemail: {isHeard: false}}, 1],
  ['voicemail', {voicemail: {isHeard: true}}, 0],
])(
  'after a %s, a seen history row with %j leaves %i alerts',
  async (category, fields, expectedCount) => {
    const app = await startStores();
    app.receiveNotification({...MISSED_CALL, category});

    app.stores.callHistory.setState({records: [{id: 'call', ...fields}]});

    expect(app.listAlerts()).toHaveLength(expectedCount);
  },
);

test('clears every alert at sign-out', async () => {
  const app = await startStores();
  app.receiveNotification(MESSAGE);
  app.receiveNotification(MISSED_CALL);

  app.dispose();

  expect(app.listAlerts()).toEqual([]);
});

test('adds unread messages and missed calls in the badge', async () => {
  const app = await startStores();

  app.setMembership({unreadCount: 3});
  app.stores.callHistory.setState({missedCount: 2});

  expect(app.services.notifier.setBadgeCount).toHaveBeenLastCalledWith(5);
});
