const {
  getField,
  getHeading,
  getPasswordLink,
  openSetting,
  setPlan,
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
const {createOrganization, requestServer} = require('../support/serverApi');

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

  await setPlan(organization, 'lapsed');
  await submitSignIn(phone, organization.users[0]);
  await captureWithText(phone, 'no active plan', 'sign-in-lapsed');
  await setAirplaneMode(phone, true);
  await pressButton(phone, 'Sign in');
  await captureWithText(phone, 'Retry', 'sign-in-offline');
});

test('server address and QR scanner', async ({openPhone}) => {
  const phone = await openPhone(null);
  await phone.getByRole('button', {name: 'Change server'}).click();
  await getField(phone, 'Server address').fill('sam@northwind.example');
  await pressButton(phone, 'Save');
  await captureWithText(phone, 'Enter an address', 'server-address-invalid');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Scan QR');
  await captureWithText(phone, 'Choose an image', 'scan-qr');
  await pressButton(phone, 'Back');
  await expect(getHeading(phone, 'Scan QR')).toBeHidden();
  await refusePermission(phone, 'camera');
  await pressButton(phone, 'Scan QR');
  await captureWithText(phone, 'Camera is off', 'scan-qr-refused');
});

test('password reset', async ({openPhone}) => {
  const [sam] = (await createSamsOrganization()).users;
  const phone = await openPhone(null);
  await getField(phone, 'Email').fill(sam.email);
  await pressButton(phone, 'Forgot password?');
  await captureWithText(phone, 'Send reset link', 'forgot-password');
  await pressButton(phone, 'Send reset link');
  await captureWithText(phone, 'Check your inbox', 'forgot-password-sent');

  const mail = await waitForMail(sam);
  await phone.goto(getPasswordLink(mail));
  await captureScreen(phone, 'password-page');
  await phone.goto(`${getPasswordLink(mail)}X`);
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
  await pressButton(phone, 'Sign out');
  await captureWithText(phone, 'Sign out of Ringwell?', 'settings-sign-out');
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
});
