import {BEN, launchApp, MEI, QR_TEXT} from './testing/launchApp';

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

test('revokes the second of two overlapping sign-ins', async () => {
  const app = await launchApp();
  app.sessionApi.signInWithQrCode.mockResolvedValue(MEI);

  await Promise.all([app.signIn({}), app.signInWithQrText(QR_TEXT)]);

  expect(app.sessionApi.signOut).toHaveBeenCalledWith(
    expect.objectContaining({token: MEI.signOutToken}),
  );
});
