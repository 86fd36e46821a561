import {
  BEN,
  createServices,
  launchApp,
  launchSignedIn,
  NETWORK_ERROR,
} from './testing/launchApp';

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
