import {ApiError} from '../../api/ApiError';
import {createFakeServices, TEST_USER} from '../../testing/createTestContext';
import {createCache} from '../createCache';
import {createSessionStore} from './sessionStore';

const BEN = {token: 'ben-token', user: TEST_USER};
const MEI = {token: 'mei-token', user: {...TEST_USER, id: 'mei'}};
const QR_TEXT = '{"org":"o","login":"ben@example.test","otp":"code"}';
const NETWORK_ERROR = new ApiError({code: 'network_error'});

const createServices = () => {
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
const launchApp = async (services = createServices()) => {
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

const launchSignedIn = async () => {
  const app = await launchApp();
  await app.signIn({});
  return app;
};

const getBensCache = app => createCache(app.services.storage, BEN.user.id);

describe('restoring', () => {
  test('signs in with the stored token and no request', async () => {
    const {services} = await launchSignedIn();

    const app = await launchApp(services);

    expect(app.getState()).toMatchObject({status: 'signedIn', ...BEN});
  });

  test('erases a token that a previous installation left in the keychain', async () => {
    const services = createServices();
    await services.tokenStorage.writeToken('old-token');

    await launchApp(services);

    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  test('shows Sign-in when the keychain cannot be read', async () => {
    const services = createServices();
    services.tokenStorage.readToken.mockRejectedValue(new Error('locked'));

    expect((await launchApp(services)).getState().status).toBe('signedOut');
  });
});

describe('signing in', () => {
  test('passes the server’s nonce to the provider', async () => {
    const app = await launchApp();

    await app.signInWithProvider('google');

    expect(app.services.singleSignOn.authorize).toHaveBeenCalledWith({
      provider: 'google',
      nonce: 'server-nonce',
    });
  });

  test('stays signed out when the provider’s page is closed', async () => {
    const app = await launchApp();
    app.services.singleSignOn.authorize.mockResolvedValue(null);

    await app.signInWithProvider('google');

    expect(app.getState().status).toBe('signedOut');
  });

  test.each(['https://example.com', 'null', '{"org":"o","login":"l","otp":1}'])(
    'refuses the QR text %s',
    async text => {
      const app = await launchApp();

      await expect(app.signInWithQrText(text)).rejects.toMatchObject({
        code: 'invalid_code',
      });
    },
  );

  test('reports a QR code that fails validation as invalid', async () => {
    const app = await launchApp();
    app.sessionApi.signInWithQrCode.mockRejectedValue({
      code: 'invalid_request',
    });

    await expect(app.signInWithQrText(QR_TEXT)).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('deletes the picked copy of a QR image', async () => {
    const app = await launchApp();

    await app.signInWithQrImage();

    expect(app.services.fileSystem.deleteFile).toHaveBeenCalledWith(
      'file:///code.png',
    );
  });

  test('keeps the first of two overlapping sign-ins', async () => {
    const app = await launchApp();
    app.sessionApi.signInWithQrCode.mockResolvedValue(MEI);

    await Promise.all([app.signIn({}), app.signInWithQrText(QR_TEXT)]);

    expect(app.getState()).toMatchObject(BEN);
  });
});

describe('signing out', () => {
  test('erases the token and the outbox while offline', async () => {
    const app = await launchSignedIn();
    await getBensCache(app).writeItem('outbox', ['unsent']);
    app.sessionApi.signOut.mockRejectedValue(NETWORK_ERROR);

    await app.signOut();

    expect(await app.services.tokenStorage.readToken()).toBeNull();
    expect(await getBensCache(app).listKeys()).toEqual([]);
  });

  test('shows why the server ended the session', async () => {
    const app = await launchSignedIn();

    await app.expireSession({code: 'plan_lapsed'});

    expect(app.getState()).toMatchObject({
      status: 'signedOut',
      notice: {code: 'plan_lapsed', email: BEN.user.email},
    });
  });

  test('keeps the outbox for the same user after a forced sign-out', async () => {
    const app = await launchSignedIn();
    await getBensCache(app).writeItem('outbox', ['unsent']);
    await app.expireSession({code: 'unauthorized'});

    await app.signIn({});

    expect(await getBensCache(app).readItem('outbox')).toEqual(['unsent']);
  });

  test('erases that outbox when another user signs in', async () => {
    const app = await launchSignedIn();
    await getBensCache(app).writeItem('outbox', ['unsent']);
    await app.expireSession({code: 'unauthorized'});
    app.sessionApi.signInWithPassword.mockResolvedValue(MEI);

    await app.signIn({});

    expect(await getBensCache(app).listKeys()).toEqual([]);
    expect(app.services.fileSystem.deleteOutboxFiles).toHaveBeenCalled();
  });
});

describe('after an offline sign-out', () => {
  const signOutAndRelaunch = async () => {
    const app = await launchSignedIn();
    app.sessionApi.signOut.mockRejectedValue(NETWORK_ERROR);
    await app.signOut();
    return launchApp(app.services);
  };

  const reconnect = ({services}) =>
    services.connectivity.subscribe.mock.lastCall[0]({isConnected: true});

  test('revokes that session, not the next user’s, when the network returns', async () => {
    const app = await signOutAndRelaunch();
    app.sessionApi.signInWithPassword.mockResolvedValue(MEI);
    await app.signIn({});

    await reconnect(app);

    expect(app.sessionApi.signOut.mock.calls).toEqual([
      [{serverUrl: 'https://ringwell.test', token: BEN.token}],
    ]);
  });

  test('erases the token once the server has revoked it', async () => {
    const app = await signOutAndRelaunch();

    await reconnect(app);

    expect(await app.services.tokenStorage.readPendingSignOuts()).toEqual([]);
  });

  test.each([
    ['unauthorized', 0],
    ['server_unavailable', 1],
  ])('after the error %s, keeps %i tokens', async (code, expectedCount) => {
    const app = await signOutAndRelaunch();
    app.sessionApi.signOut.mockRejectedValue(new ApiError({code}));

    await reconnect(app);

    expect(await app.services.tokenStorage.readPendingSignOuts()).toHaveLength(
      expectedCount,
    );
  });
});

describe('while signed in', () => {
  test('stores a renewed token', async () => {
    const app = await launchSignedIn();
    app.sessionApi.renewSession.mockResolvedValue({...BEN, token: 'renewed'});

    await app.refreshUser();

    expect(await app.services.tokenStorage.readToken()).toBe('renewed');
  });

  test('ignores a renewal that arrives after sign-out', async () => {
    const app = await launchSignedIn();

    await Promise.all([app.refreshUser(), app.signOut()]);

    expect(app.getState().token).toBeNull();
  });

  test('keeps a saved setting across a restart', async () => {
    const app = await launchSignedIn();

    await app.updateUser({showInRecents: false});

    expect((await launchApp(app.services)).user.showInRecents).toBe(false);
  });

  test('reverts a setting that could not be saved', async () => {
    const app = await launchSignedIn();
    app.sessionApi.updateUser.mockRejectedValue(NETWORK_ERROR);

    await expect(app.updateUser({showInRecents: false})).rejects.toBe(
      NETWORK_ERROR,
    );

    expect(app.getState().user.showInRecents).toBe(true);
  });
});

describe('server address', () => {
  test.each([
    [' Phone.Example.com ', 'https://phone.example.com'],
    ['phone.example.com:8443/', 'https://phone.example.com:8443'],
    ['https://example.com/ringwell/?a=b', 'https://example.com/ringwell'],
  ])('stores %j as %s', async (input, expected) => {
    const app = await launchApp();

    await app.changeServerUrl(input);

    expect((await launchApp(app.services)).serverUrl).toBe(expected);
  });

  test.each([
    ['', 'invalid_server_url'],
    ['ben@example.com', 'invalid_server_url'],
    ['ftp://example.com', 'invalid_server_url'],
    ['http://example.com', 'insecure_server_url'],
  ])('refuses %j with %s', async (input, code) => {
    const app = await launchApp();

    await expect(app.changeServerUrl(input)).rejects.toMatchObject({code});
  });

  test('refuses an address where another program answers', async () => {
    const app = await launchApp();
    app.sessionApi.checkServer.mockResolvedValue(false);

    await expect(app.changeServerUrl('example.com')).rejects.toMatchObject({
      code: 'server_not_found',
    });
  });
});
