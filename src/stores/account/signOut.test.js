import {ApiError} from '../../api/ApiError';
import {createCache} from '../createCache';
import {
  BEN,
  launchApp,
  launchSignedIn,
  MEI,
  NETWORK_ERROR,
} from './testing/launchApp';

const getBensCache = app => createCache(app.services.storage, BEN.user.id);

describe('signing out', () => {
  test('erases the token and the outbox while offline', async () => {
    const app = await launchSignedIn();
    await getBensCache(app).writeItem('outbox', ['unsent']);
    app.sessionApi.signOut.mockRejectedValue(NETWORK_ERROR);

    await app.signOut();

    expect(await app.services.tokenStorage.readToken()).toBeNull();
    expect(await getBensCache(app).listKeys()).toEqual([]);
  });

  test('keeps no session token while offline, also after a restart', async () => {
    const app = await launchApp((await launchSignedIn()).services);
    app.sessionApi.signOut.mockRejectedValue(NETWORK_ERROR);

    await app.signOut();

    expect(await app.services.tokenStorage.readPendingSignOuts()).toEqual([
      {serverUrl: 'https://ringwell.test', token: BEN.signOutToken},
    ]);
  });

  test('revokes a stored session that has no sign-out token', async () => {
    const {services} = await launchSignedIn();
    await services.storage.removeItem('session:signOutToken');
    const app = await launchApp(services);

    await app.signOut();

    expect(app.sessionApi.signOut).toHaveBeenCalledWith(
      expect.objectContaining({token: BEN.token}),
    );
  });

  test('revokes the session when the plan lapses', async () => {
    const app = await launchSignedIn();

    await app.expireSession({code: 'plan_lapsed'});

    expect(app.sessionApi.signOut).toHaveBeenCalledWith(
      expect.objectContaining({token: BEN.signOutToken}),
    );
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
      [{serverUrl: 'https://ringwell.test', token: BEN.signOutToken}],
    ]);
  });

  test('erases the sign-out token once the server has revoked it', async () => {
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
