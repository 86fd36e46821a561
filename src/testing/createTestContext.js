import mitt from 'mitt';
import {createStore} from 'zustand/vanilla';
import {createCache} from '../stores/createCache';

export const TEST_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Ben Okafor',
  email: 'ben@example.test',
  departmentName: 'Sales',
  defaultExtensionId: 'extension-201',
  extensions: [{id: 'extension-201', number: '201', departmentName: 'Sales'}],
  ringtoneId: 'marimba',
  showInRecents: true,
  organization: {
    id: 'organization-1',
    name: 'Northwind',
    region: 'US',
    timeZone: 'UTC',
    transcriptionEnabled: false,
  },
  companyNumbers: [{e164: '+12125550100', label: 'Main line'}],
  capabilities: {outsideCalls: true, sms: true, mms: true},
};

export const createMemoryStorage = () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
    removeMany: async keys => keys.forEach(key => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
};

/** Records sent frames in sentFrames; receiveFrame delivers one from the server. */
const createFakeSocket = ({isOpen = true} = {}) => {
  const emitter = mitt();
  const socket = {
    isOpen,
    sentFrames: [],
    connect: jest.fn(),
    disconnect: jest.fn(),
    receiveFrame: emitter.emit,
    send: (type, data) => {
      if (socket.isOpen) {
        socket.sentFrames.push({type, data});
      }
      return socket.isOpen;
    },
    subscribe: (type, handler) => {
      emitter.on(type, handler);
      return () => emitter.off(type, handler);
    },
  };
  return socket;
};

export const createFakeServices = overrides => ({
  appState: {isActive: () => true, subscribe: jest.fn(() => jest.fn())},
  clipboard: {copyText: jest.fn(), readText: jest.fn()},
  connectivity: {subscribe: jest.fn(() => jest.fn())},
  errorReporter: {reportError: jest.fn()},
  haptics: {triggerFeedback: jest.fn()},
  launchScreen: {hide: jest.fn()},
  linking: {openUrl: jest.fn()},
  permissions: {
    checkPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    openSettings: jest.fn(),
  },
  share: {
    shareFile: jest.fn(),
    shareTextFile: jest.fn(),
    eraseExports: jest.fn(),
  },
  storage: createMemoryStorage(),
  ...overrides,
});

/** Returns a store context with fakes. dispose() runs what the stores passed to onDispose. */
export const createTestContext = ({
  api = {},
  services: serviceOverrides,
  user = TEST_USER,
  isOnline = true,
} = {}) => {
  const services = createFakeServices(serviceOverrides);
  const disposers = [];
  return {
    api,
    services,
    socket: createFakeSocket({isOpen: isOnline}),
    cache: createCache(services.storage, user.id),
    userId: user.id,
    session: createStore(() => ({
      status: 'signedIn',
      user,
      token: 'test-token',
      serverUrl: 'https://ringwell.test',
    })),
    stores: {
      connection: createStore(() => ({
        status: isOnline ? 'online' : 'offline',
      })),
    },
    onDispose: disposer => disposers.push(disposer),
    dispose: () => disposers.forEach(disposer => disposer()),
  };
};
