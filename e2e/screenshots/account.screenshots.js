const {
  choosePng,
  createQrImage,
  getField,
  getHeading,
  getPasswordLink,
  openSetting,
  setPlan,
  submitNewPassword,
  submitSignIn,
  waitForMail,
} = require('../support/accountActions');
const {captureScreen} = require('../support/captureScreen');
const {pressButton} = require('../support/chatActions');
const {
  expect,
  openTab,
  refusePermission,
  setAirplaneMode,
  test,
} = require('../support/fixtures');
const {enlargeText} = require('../support/largeText');
const {
  createOrganization,
  getServerUrl,
  requestServer,
} = require('../support/serverApi');

const QR_CODE_LIFETIME_MS = 600000;
const MAX_RESET_COUNT = 5;

const createSamsOrganization = () =>
  createOrganization({
    users: [
      {name: 'Sam Ortiz', department: 'Sales', extensions: ['204', '305']},
    ],
  });

/** Waits for text, then captures the screen. */
const captureWithText = async (page, text, name) => {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
};

/** Captures the setting's screen while its request to path is pending, failed and answered. */
const captureLoadStates = async (page, {label, path, loadedText, name}) => {
  const pendingRoute = new Promise(resolve =>
    page.route(`**${path}`, resolve, {times: 1}),
  );
  await openSetting(page, label);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  await (await pendingRoute).abort();
  await captureWithText(page, 'Retry', `${name}-failed`);
  await pressButton(page, 'Retry');
  await captureWithText(page, loadedText, name);
  await pressButton(page, 'Back');
};

test('sign-in', async ({openPhone}) => {
  const organization = await createSamsOrganization();
  const phone = await openPhone(null);
  await pressButton(phone, 'Sign in');
  await captureWithText(phone, 'Enter your email.', 'sign-in-invalid');
  await getField(phone, 'Password').fill('a long password');
  await getField(phone, 'Email').fill('sam@northwind.example');
  await getField(phone, 'Email').blur();
  await captureScreen(phone, 'sign-in');

  const pendingRoute = new Promise(resolve =>
    phone.route('**/auth/login', resolve, {times: 1}),
  );
  await pressButton(phone, 'Sign in');
  await expect(phone.getByRole('progressbar')).toBeVisible();
  await captureScreen(phone, 'sign-in-loading');
  await (await pendingRoute).continue();
  await captureWithText(phone, 'don’t match', 'sign-in-wrong-password');

  await setPlan(organization, 'lapsed');
  await submitSignIn(phone, organization.users[0]);
  await captureWithText(phone, 'no active plan', 'sign-in-lapsed');
  await setAirplaneMode(phone, true);
  await pressButton(phone, 'Sign in');
  await captureWithText(phone, 'Retry', 'sign-in-offline');
});

test('server address', async ({openPhone}) => {
  const phone = await openPhone(null);
  await phone.getByRole('button', {name: 'Change server'}).click();
  await captureWithText(phone, 'invitation email', 'server-address');
  await getField(phone, 'Server address').fill('sam@northwind.example');
  await pressButton(phone, 'Save');
  await captureWithText(phone, 'Enter an address', 'server-address-invalid');
  await setAirplaneMode(phone, true);
  await getField(phone, 'Server address').fill(new URL(getServerUrl()).host);
  await pressButton(phone, 'Save');
  await captureWithText(phone, 'Can’t reach', 'server-address-offline');
  await setAirplaneMode(phone, false);

  await phone.goto(phone.url().replace(getServerUrl(), ''));
  await captureWithText(phone, 'invitation email', 'sign-in-no-server');
});

test('QR scanner', async ({openPhone}) => {
  const [sam] = (await createSamsOrganization()).users;
  const replacedImage = await createQrImage(sam);
  await createQrImage(sam);
  const phone = await openPhone(null);
  await pressButton(phone, 'Scan QR');
  await captureWithText(phone, 'Choose an image', 'scan-qr');
  await choosePng(phone, replacedImage);
  await captureWithText(phone, 'Code invalid', 'scan-qr-invalid');
  await pressButton(phone, 'Back');
  await expect(getHeading(phone, 'Scan QR')).toBeHidden();
  await refusePermission(phone, 'camera');
  await pressButton(phone, 'Scan QR');
  await captureWithText(phone, 'Camera is off', 'scan-qr-refused');
});

test('password reset', async ({openPhone}) => {
  const [sam] = (await createSamsOrganization()).users;
  const phone = await openPhone(null);
  await pressButton(phone, 'Forgot password?');
  await pressButton(phone, 'Send reset link');
  await captureWithText(phone, 'Enter your email.', 'forgot-password-invalid');
  await getField(phone, 'Email').fill(sam.email);
  await captureWithText(phone, 'Send reset link', 'forgot-password');
  await pressButton(phone, 'Send reset link');
  await captureWithText(phone, 'Check your inbox', 'forgot-password-sent');

  const mail = await waitForMail(sam);
  for (let resetCount = 1; resetCount < MAX_RESET_COUNT; resetCount++) {
    await requestServer('POST', '/auth/reset', {body: {email: sam.email}});
  }
  await pressButton(phone, 'Didn’t get it? Try again');
  await pressButton(phone, 'Send reset link');
  await captureWithText(phone, 'Try again in', 'forgot-password-limited');

  await phone.goto(getPasswordLink(mail));
  await captureScreen(phone, 'password-page');
  await submitNewPassword(phone, 'a long password', 'another password');
  await captureWithText(phone, 'don’t match', 'password-page-invalid');
  await submitNewPassword(phone, 'a long password');
  await captureWithText(phone, 'Your password is set', 'password-page-saved');
  await phone.goto(getPasswordLink(mail));
  await captureScreen(phone, 'password-page-expired');
  await phone.goto('about:blank');
  await phone.setContent(mail.html);
  await captureScreen(phone, 'password-mail');
});

test('settings', async ({openPhone}) => {
  const [sam] = (await createSamsOrganization()).users;
  await requestServer('POST', '/blocks', {
    user: sam,
    body: {number: '+15559870000'},
  });
  const phone = await openPhone(sam);
  await openTab(phone, 'Settings');
  await captureWithText(phone, 'Default extension', 'settings');
  await captureLoadStates(phone, {
    label: 'Notifications',
    path: '/me/notification-preferences',
    loadedText: 'Show previews',
    name: 'notifications',
  });
  await captureLoadStates(phone, {
    label: 'Sign in on another phone',
    path: '/me/qr-code',
    loadedText: 'Works once',
    name: 'sign-in-code',
  });
  await captureLoadStates(phone, {
    label: 'Signed-in devices',
    path: '/me/sessions',
    loadedText: 'This phone',
    name: 'devices',
  });
  await openSetting(phone, 'Default extension');
  await captureWithText(phone, 'Ext. 305', 'settings-default-extension');

  await refusePermission(phone, 'notifications');
  await refusePermission(phone, 'background');
  await phone.reload();
  await captureWithText(phone, 'Notifications are off', 'chats-no-permission');
  await openSetting(phone, 'Notifications');
  await captureWithText(phone, 'Your iPhone', 'notifications-ios-refused');
  await pressButton(phone, 'Back');
  await setAirplaneMode(phone, true);
  await captureWithText(phone, 'Changes can’t be saved', 'settings-offline');
  await openSetting(phone, 'Sign in on another phone');
  await captureWithText(phone, 'Retry', 'sign-in-code-offline');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Sign out');
  await captureWithText(phone, 'Sign out of Ringwell?', 'settings-sign-out');
});

test('devices and an expired sign-in code', async ({openPhone}) => {
  const [sam] = (await createSamsOrganization()).users;
  const phone = await openPhone(sam, {
    preparePage: page => page.clock.install(),
  });
  await openSetting(phone, 'Signed-in devices');
  await pressButton(phone, 'Sign out Test phone');
  await captureWithText(phone, 'Sign out Test phone?', 'devices-sign-out');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Back');
  await setAirplaneMode(phone, true);
  await openSetting(phone, 'Signed-in devices');
  await captureWithText(phone, 'You can sign out a device', 'devices-offline');
  await pressButton(phone, 'Back');
  await setAirplaneMode(phone, false);

  await openSetting(phone, 'Sign in on another phone');
  await expect(phone.getByText('Works once')).toBeVisible();
  await phone.clock.fastForward(QR_CODE_LIFETIME_MS);
  await captureWithText(phone, 'has expired', 'sign-in-code-expired');
  await pressButton(phone, 'Back');
  await phone.getByText('Signed in as').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-account');

  const {sessions} = await requestServer('GET', '/me/sessions', {user: sam});
  const {id} = sessions.find(({isCurrent}) => !isCurrent);
  await requestServer('DELETE', `/me/sessions/${id}`, {user: sam});
  await captureWithText(phone, 'You’ve been signed out', 'sign-in-signed-out');
});

test('large text and a long name', async ({openPhone}) => {
  const {users} = await createOrganization({
    users: [
      {
        name: 'Maximiliane Featherstonehaugh-Ortega',
        department: 'Customer success',
        extensions: ['204'],
      },
    ],
  });
  const phone = await openPhone(null);
  await enlargeText(phone);
  await captureWithText(phone, 'Forgot password?', 'sign-in-large-text');
  await submitSignIn(phone, users[0]);
  await openTab(phone, 'Settings');
  await captureWithText(phone, 'Default extension', 'settings-large-text');
  await openSetting(phone, 'Signed-in devices');
  await captureWithText(phone, 'This phone', 'devices-large-text');
  await pressButton(phone, 'Back');
  await openSetting(phone, 'Notifications');
  await captureWithText(phone, 'Show previews', 'notifications-large-text');
  await pressButton(phone, 'Back');
  await openSetting(phone, 'Sign in on another phone');
  await captureWithText(phone, 'Works once', 'sign-in-code-large-text');
});
