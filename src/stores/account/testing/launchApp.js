import {ApiError} from '../../../api/ApiError';
import {
  createFakeServices,
  TEST_USER,
} from '../../../testing/createTestContext';
import {createCache} from '../../createCache';
import {createSessionStore} from '../sessionStore';

export const BEN = {
  token: 'ben-token',
  signOutToken: 'ben-sign-out-token',
  user: TEST_USER,
};
export const MEI = {
  token: 'mei-token',
  signOutToken: 'mei-sign-out-token',
  user: {...TEST_USER, id: 'mei'},
};
export const QR_TEXT = '{"org":"o","login":"ben@example.test","otp":"code"}';
export const NETWORK_ERROR = new ApiError({code: 'network_error'});

export const createServices = () => {
  let storedToken = null;
  let pendingSignOuts = [];
  return createFakeServices({
    device: {platform: 'ios', name: 'iPhone'},
    fileSystem: {
      readBytes: jest.fn(),
      deleteFile: jest.fn(),
      deleteOutboxFiles: jest.fn(),
    },
    imagePicker: {pickImages: async () => [{uri: 'file:///code.png'}]},
    qrScanner: {decodeImage: jest.fn(async () => QR_TEXT)},
    singleSignOn: {authorize: jest.fn(async () => 'id-token')},
    tokenStorage: {
      readToken: jest.fn(async () => storedToken),
      writeToken: async token => (storedToken = token),
      removeToken: async () => (storedToken = null),
      readPendingSignOuts: async () => pendingSignOuts,
      writePendingSignOuts: async signOuts => (pendingSignOuts = signOuts),
    },
  });
};

/** Starts the app with the storage of services. Every way of signing in yields Ben. */
export const launchApp = async (services = createServices()) => {
  const sessionApi = {
    checkServer: jest.fn(async () => true),
    renewSession: jest.fn(async () => BEN),
    signInWithIdToken: jest.fn(async () => BEN),
    signInWithPassword: jest.fn(async () => BEN),
    signInWithQrCode: jest.fn(async () => BEN),
    signOut: jest.fn(async () => {}),
    startSingleSignOn: async () => ({nonce: 'server-nonce'}),
    updateUser: jest.fn(),
  };
  const session = createSessionStore({
    api: {sessionApi},
    services,
    defaultServerUrl: 'https://ringwell.test',
    allowsHttp: false,
    createScope: userId => ({
      api: {sessionApi},
      stores: {},
      start: async () => {},
      dispose: createCache(services.storage, userId).eraseItems,
    }),
  });
  await session.getState().restoreSession();
  return {
    ...session.getState(),
    getState: session.getState,
    services,
    sessionApi,
  };
};

export const launchSignedIn = async () => {
  const app = await launchApp();
  await app.signIn({});
  return app;
};
