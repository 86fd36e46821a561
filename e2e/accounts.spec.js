const {randomUUID} = require('node:crypto');
const {
  choosePng,
  createQrImage,
  expectSignedInAs,
  getField,
  getHeading,
  getPasswordLink,
  listAlerts,
  openSetting,
  setPlan,
  submitNewPassword,
  submitSignIn,
  waitForMail,
  waitForPushToken,
} = require('./support/accountActions');
const {
  confirmDialog,
  getChatRow,
  openChat,
  pressButton,
  sendMessage,
} = require('./support/chatActions');
const {
  createDirectChat,
  listMessages,
  postMessage,
} = require('./support/chatApi');
const {
  expect,
  refusePermission,
  setAirplaneMode,
  test,
  waitUntilOnline,
} = require('./support/fixtures');
const {SMALL_VIEWPORT, enlargeText} = require('./support/largeText');
const {
  createOrganization,
  getServerUrl,
  requestServer,
} = require('./support/serverApi');

const NO_PLAN_TEXT = 'Your organization has no active plan';

const createBen = async () => (await createOrganization()).users[1];

test('acceptance 1: signing in shows an empty Chats list', async ({
  openPhone,
}) => {
  const phone = await openPhone(null);

  await submitSignIn(phone, await createBen());

  await expect(getHeading(phone, 'Chats')).toBeVisible();
  await expect(phone.getByText('No chats yet')).toBeVisible();
});

test('acceptance 2: a reset mail leads to signing in with a new password', async ({
  openPhone,
}) => {
  const ben = await createBen();
  const password = 'a brand new password';
  const phone = await openPhone(null);

  await pressButton(phone, 'Forgot password?');
  await getField(phone, 'Email').fill(ben.email);
  await pressButton(phone, 'Send reset link');
  await expect(getHeading(phone, 'Check your inbox')).toBeVisible();

  const browserTab = await phone.context().newPage();
  await browserTab.goto(getPasswordLink(await waitForMail(ben)));
  await submitNewPassword(browserTab, password);
  await expect(getHeading(browserTab, 'Your password is set')).toBeVisible();
  await browserTab.close();

  await pressButton(phone, 'Back to sign in');
  await expect(getHeading(phone, 'Check your inbox')).toBeHidden();
  await submitSignIn(phone, {email: ben.email, password});
  await expectSignedInAs(phone, ben);
});

test('explains a wrong password', async ({openPhone}) => {
  const phone = await openPhone(null);

  await submitSignIn(phone, {...(await createBen()), password: 'wrong'});

  await expect(phone.getByRole('alert')).toContainText('don’t match');
});

test('offers Retry after a network failure at sign-in', async ({openPhone}) => {
  const ben = await createBen();
  const phone = await openPhone(null);
  await expect(getField(phone, 'Email')).toBeVisible();
  await setAirplaneMode(phone, true);

  await submitSignIn(phone, ben);
  await expect(phone.getByText('Can’t reach the server')).toBeVisible();
  await setAirplaneMode(phone, false);
  await pressButton(phone, 'Retry');

  await expectSignedInAs(phone, ben);
});

test('restores the session at launch', async ({openPhone}) => {
  const ben = await createBen();
  const phone = await openPhone(ben);

  await phone.reload();

  await expectSignedInAs(phone, ben);
});

test('asks for the server address when the build has none', async ({
  openPhone,
}) => {
  const phone = await openPhone(null);
  await phone.route('https://ringwell.test/health/live', route =>
    route.fulfill({status: 204, headers: {'Access-Control-Allow-Origin': '*'}}),
  );
  await phone.goto(phone.url().replace(getServerUrl(), ''));

  await getField(phone, 'Server address').fill('Ringwell.test/');
  await pressButton(phone, 'Continue');

  await expect(phone.getByText('Server: ringwell.test')).toBeVisible();
});

for (const provider of ['Google', 'Microsoft']) {
  test(`signs in with ${provider}`, async ({openPhone}) => {
    const ben = await createBen();
    const phone = await openPhone(null);

    const popupEvent = phone.waitForEvent('popup');
    await pressButton(phone, `Continue with ${provider}`);
    const popup = await popupEvent;
    await popup.getByLabel('Email').fill(ben.email);
    await popup.evaluate(() => document.forms[0].requestSubmit());

    await expectSignedInAs(phone, ben);
  });
}

test('signs in from a saved image of another phone’s QR code, with the camera refused', async ({
  openPhone,
}) => {
  const ben = await createBen();
  const firstPhone = await openPhone(ben);
  await openSetting(firstPhone, 'Sign in on another phone');
  await expect(
    firstPhone.getByAltText('Sign-in QR code').first(),
  ).toBeVisible();
  const screenshot = await firstPhone.screenshot();
  const phone = await openPhone(null);
  await refusePermission(phone, 'camera');

  await pressButton(phone, 'Scan QR');
  await expect(getHeading(phone, 'Camera is off')).toBeVisible();
  await choosePng(phone, screenshot);

  await expectSignedInAs(phone, ben);
});

test('refuses a QR code that was replaced', async ({openPhone}) => {
  const ben = await createBen();
  const replacedImage = await createQrImage(ben);
  await createQrImage(ben);
  const phone = await openPhone(null);

  await pressButton(phone, 'Scan QR');
  await choosePng(phone, replacedImage);

  await expect(phone.getByRole('alert')).toContainText(
    'Code invalid or expired',
  );
});

test('stays on Sign-in when the plan has lapsed', async ({openPhone}) => {
  const organization = await createOrganization();
  await setPlan(organization, 'lapsed');
  const phone = await openPhone(null);

  await submitSignIn(phone, organization.users[1]);

  await expect(phone.getByRole('alert')).toContainText(NO_PLAN_TEXT);
});

test('signs out with a notice when the plan lapses mid-use', async ({
  openPhone,
}) => {
  const organization = await createOrganization();
  const phone = await openPhone(organization.users[1]);

  await setPlan(organization, 'lapsed');

  await expect(getField(phone, 'Password')).toBeVisible();
  await expect(phone.getByRole('alert')).toContainText(NO_PLAN_TEXT);
});

test('signs another device out from Settings', async ({openPhone}) => {
  const ben = await createBen();
  const lostPhone = await openPhone(ben);
  const phone = await openPhone(ben);

  await openSetting(phone, 'Signed-in devices');
  await pressButton(phone, 'Sign out Browser preview');
  await confirmDialog(phone, 'Sign out');

  await expect(lostPhone.getByText('You’ve been signed out')).toBeVisible();
});

test('saves the default extension', async ({openPhone}) => {
  const {users} = await createOrganization({
    users: [{name: 'Priya Nair', extensions: ['203', '305']}],
  });
  const phone = await openPhone(users[0]);

  await openSetting(phone, 'Default extension');
  await phone.getByRole('button', {name: 'Ext. 305'}).click();

  await expect
    .poll(async () => {
      const user = await requestServer('GET', '/me', {user: users[0]});
      return user.extensions.find(({id}) => id === user.defaultExtensionId);
    })
    .toMatchObject({number: '305'});
});

test('shows and sends nothing of the previous user after an offline sign-out', async ({
  openPhone,
}) => {
  const [rosa, ben, mei] = (await createOrganization()).users;
  const chat = await createDirectChat(rosa, ben);
  await postMessage(rosa, chat, 'Only for Ben');
  const phone = await openPhone(ben);
  await waitForPushToken(phone);
  await openChat(phone, rosa.name);
  await setAirplaneMode(phone, true);
  await sendMessage(phone, 'Queued by Ben');
  await pressButton(phone, 'Back');
  await openSetting(phone, 'Sign out');
  await expect(phone.getByText('deletes 1 unsent message')).toBeVisible();
  await confirmDialog(phone, 'Delete and sign out');
  await setAirplaneMode(phone, false);
  await submitSignIn(phone, mei);
  await waitUntilOnline(phone);
  await waitForPushToken(phone);

  await postMessage(rosa, chat, 'Still there, Ben?');
  await requestServer('POST', '/calls', {
    user: rosa,
    body: {id: randomUUID(), targets: [{userId: ben.id}]},
  });
  // Frames arrive in order, so anything for Ben would have come before this.
  await postMessage(rosa, await createDirectChat(rosa, mei), 'Hello Mei');
  await expect
    .poll(() => listAlerts(phone))
    .toMatchObject([{body: 'Hello Mei'}]);

  await expect(getChatRow(phone, rosa.name)).toHaveText([/Hello Mei/]);
  await expect(phone.getByRole('button', {name: 'Accept'})).toBeHidden();
  expect((await listMessages(rosa, chat)).map(({body}) => body)).toEqual([
    'Only for Ben',
    'Still there, Ben?',
  ]);
  const storageKeys = await phone.evaluate(() =>
    window.ringwell.services.storage.getAllKeys(),
  );
  expect(storageKeys.filter(key => key.includes(ben.id))).toEqual([]);
});

test('the word Password fits its field at 200% text size and 320 pt', async ({
  openPhone,
}) => {
  const phone = await openPhone(null, {viewport: SMALL_VIEWPORT});
  await enlargeText(phone);
  const field = getField(phone, 'Password');

  // A placeholder has no measurable width, so the same text is entered.
  await pressButton(phone, 'Show password');
  await field.fill('Password');

  expect(
    await field.evaluate(input => input.scrollWidth - input.clientWidth),
  ).toBe(0);
});
