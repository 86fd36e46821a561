import {createStore} from 'zustand/vanilla';
import {createNotificationStores} from '..';
import {createPushService} from '../../../services/notification/createPushService';
import {createTestContext} from '../../../testing/createTestContext';

export const CHECKED_AT = '2027-01-11T09:00:00Z';
export const MESSAGE = {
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
export const MISSED_CALL = {
  category: 'missed_call',
  sender: {e164: '+12025550143'},
  callId: 'call',
};

/** alertsById holds what the system shows. */
export const startStores = async ({isActive = false, storage} = {}) => {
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
    receiveNotification: notification =>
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
