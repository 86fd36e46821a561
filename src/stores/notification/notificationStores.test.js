import {createStore} from 'zustand/vanilla';
import {createNotificationStores} from '.';
import {createPushService} from '../../services/notification/createPushService';
import {createTestContext} from '../../testing/createTestContext';

const CHECKED_AT = '2027-01-11T09:00:00Z';
const MESSAGE = {
  category: 'message',
  occurredAt: '2027-01-11T09:05:00Z',
  sender: {userId: 'mei'},
  message: {
    id: 'message-5',
    sequenceNumber: 5,
    conversationId: 'chat',
    conversationType: 'direct',
    conversationTitle: '',
    preview: {kind: 'text', body: 'Lunch?'},
  },
};
const MISSED_CALL = {
  category: 'missed_call',
  sender: {e164: '+12025550143'},
  callId: 'call',
};

/** alertsById holds what the system shows. */
const startStores = async ({isActive = false, storage} = {}) => {
  const alertsById = {};
  const context = createTestContext({
    api: {
      notifications: {
        listMissed: jest.fn(async () => ({
          notifications: [],
          checkedAt: CHECKED_AT,
        })),
        setPushToken: jest.fn(),
        updatePreferences: jest.fn(),
      },
    },
    services: {
      ...(storage && {storage}),
      appState: {isActive: () => isActive, subscribe: () => jest.fn()},
      backgroundConnection: {
        start: jest.fn(),
        stop: jest.fn(async () => {}),
        checkIsRestricted: async () => false,
      },
      createPushService,
      notifier: {
        displayAlert: async alert => (alertsById[alert.id] = alert),
        cancelAlert: jest.fn(async id => delete alertsById[id]),
        setBadgeCount: jest.fn(async () => {}),
        subscribeToPresses: () => jest.fn(),
      },
    },
  });
  Object.assign(context.stores, createNotificationStores(context), {
    callHistory: createStore(() => ({records: [], missedCount: 0})),
    colleagues: createStore(() => ({colleaguesById: {mei: {name: 'Mei'}}})),
    contacts: createStore(() => ({contactsByNumber: new Map()})),
    conversations: createStore(() => ({
      conversationsById: {},
      activeConversationId: null,
    })),
  });
  await context.stores.alerts.getState().hydrate();
  await context.stores.push.getState().hydrate();
  return {
    ...context,
    listAlerts: () => Object.values(alertsById),
    push: notification =>
      context.socket.receiveFrame('notification:new', notification),
    synchronize: context.stores.push.getState().synchronize,
    setMembership: membership =>
      context.stores.conversations.setState({
        conversationsById: {
          chat: {membership: {state: 'active', ...membership}},
        },
      }),
  };
};

describe('alerts', () => {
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

    app.push(MESSAGE);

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

      app.push(MESSAGE);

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
      app.push(MESSAGE);

      app.setMembership({lastReadSequenceNumber});

      expect(app.listAlerts()).toHaveLength(expectedCount);
    },
  );

  test('clears an alert that was shown before a restart', async () => {
    const firstRun = await startStores();
    firstRun.push(MESSAGE);
    await firstRun.cache.listKeys();
    const app = await startStores({storage: firstRun.services.storage});

    app.setMembership({lastReadSequenceNumber: 5});

    expect(app.services.notifier.cancelAlert).toHaveBeenCalledWith(
      'message:chat',
    );
  });

  test('clears the alert of a deleted message', async () => {
    const app = await startStores();
    app.push(MESSAGE);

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
      app.push({...MISSED_CALL, category});

      app.stores.callHistory.setState({records: [{id: 'call', ...fields}]});

      expect(app.listAlerts()).toHaveLength(expectedCount);
    },
  );

  test('clears every alert at sign-out', async () => {
    const app = await startStores();
    app.push(MESSAGE);
    app.push(MISSED_CALL);

    app.dispose();

    expect(app.listAlerts()).toEqual([]);
  });

  test('adds unread messages and missed calls in the badge', async () => {
    const app = await startStores();

    app.setMembership({unreadCount: 3});
    app.stores.callHistory.setState({missedCount: 2});

    expect(app.services.notifier.setBadgeCount).toHaveBeenLastCalledWith(5);
  });
});

describe('reconnecting', () => {
  test('registers the push token', async () => {
    const app = await startStores();

    await app.synchronize();

    expect(app.api.notifications.setPushToken).toHaveBeenCalledWith(
      await createPushService(app.services).register(),
    );
  });

  test('shows what was missed', async () => {
    const app = await startStores();
    app.api.notifications.listMissed.mockResolvedValue({
      notifications: [MESSAGE],
    });

    await app.synchronize();

    expect(app.listAlerts()).toHaveLength(1);
  });

  test.each([
    [false, MESSAGE.occurredAt],
    [true, null],
  ])('with isActive %s, asks since %s', async (isActive, expectedSince) => {
    const app = await startStores({isActive});
    await app.synchronize();
    app.push(MESSAGE);

    await app.synchronize();

    expect(app.api.notifications.listMissed).toHaveBeenLastCalledWith(
      expectedSince,
    );
  });

  test('does not skip the gap of a failed catch-up', async () => {
    const app = await startStores();
    await app.synchronize();
    app.api.notifications.listMissed.mockRejectedValueOnce(new Error('lost'));
    await expect(app.synchronize()).rejects.toThrow('lost');
    app.push(MESSAGE);

    await app.synchronize();

    expect(app.api.notifications.listMissed).toHaveBeenLastCalledWith(
      CHECKED_AT,
    );
  });
});

describe('background connection', () => {
  test('starts also when notifications are refused', async () => {
    const {services, stores} = await startStores({isActive: true});
    services.permissions.requestPermission.mockResolvedValue(false);

    await stores.notificationDelivery.getState().requestPermission();

    expect(services.backgroundConnection.start).toHaveBeenCalled();
  });

  test('stops at sign-out', async () => {
    const app = await startStores();

    app.dispose();

    expect(app.services.backgroundConnection.stop).toHaveBeenCalled();
  });
});

test('reverts a preference that could not be saved', async () => {
  const {api, stores} = await startStores();
  const {getState} = stores.notificationPreferences;
  api.notifications.updatePreferences.mockRejectedValue(new Error('lost'));

  await expect(getState().setPreference('chats', false)).rejects.toThrow(
    'lost',
  );

  expect(getState().preferences.chats).toBe(true);
});
