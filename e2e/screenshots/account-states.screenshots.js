const {
  choosePng,
  createQrImage,
  getField,
  openSetting,
} = require('../support/accountActions');
const {getSwitch} = require('../support/callActions');
const {captureScreen} = require('../support/captureScreen');
const {captureSubmitStates} = require('../support/captureSubmitStates');
const {getButton, pressButton} = require('../support/chatActions');
const {expect, openTab, setAirplaneMode, test} = require('../support/fixtures');
const {enlargeText} = require('../support/largeText');
const {createOrganization, getServerUrl} = require('../support/serverApi');

const createUser = async () => (await createOrganization()).users[0];

const failRequests = (page, urlPattern) =>
  page.route(urlPattern, route => route.fulfill({status: 502}));

test('a camera that does not start', async ({openPhone}) => {
  const phone = await openPhone(null);
  await phone.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Device in use', 'NotReadableError'));
  });

  await pressButton(phone, 'Scan QR');
  await expect(phone.getByText('The camera didn’t start')).toBeVisible();
  await captureScreen(phone, 'scan-qr-camera-failed');
  await enlargeText(phone);
  await captureScreen(phone, 'scan-qr-large-text');
});

test('QR sign-in request', async ({openPhone}) => {
  const image = await createQrImage(await createUser());
  const phone = await openPhone(null);
  await pressButton(phone, 'Scan QR');

  await captureSubmitStates(phone, {
    name: 'scan-qr',
    urlPattern: '**/auth/qr',
    submit: () => choosePng(phone, image),
  });
  await setAirplaneMode(phone, true);
  await choosePng(phone, image);
  await expect(phone.getByText('your connection')).toBeVisible();
  await captureScreen(phone, 'scan-qr-offline');
});

test('server check request', async ({openPhone}) => {
  const phone = await openPhone(null);
  await phone.getByRole('button', {name: 'Change server'}).click();
  await getField(phone, 'Server address').fill(new URL(getServerUrl()).host);

  await captureSubmitStates(phone, {
    name: 'server-address',
    urlPattern: '**/health/live',
    submit: () => pressButton(phone, 'Save'),
    failureText: 'No Ringwell server',
  });
});

test('password reset request', async ({openPhone}) => {
  const phone = await openPhone(null);
  await pressButton(phone, 'Forgot password?');
  await getField(phone, 'Email').fill('sam@northwind.example');

  await captureSubmitStates(phone, {
    name: 'forgot-password',
    urlPattern: '**/auth/reset',
    submit: () => pressButton(phone, 'Send reset link'),
  });
  await setAirplaneMode(phone, true);
  await pressButton(phone, 'Send reset link');
  await expect(phone.getByText('your connection')).toBeVisible();
  await captureScreen(phone, 'forgot-password-offline');
  await enlargeText(phone);
  await pressButton(phone, 'Send reset link');
  await expect(getButton(phone, 'Retry')).toBeVisible();
  await captureScreen(phone, 'forgot-password-large-text');
});

test('a setting that is not saved', async ({openPhone}) => {
  const phone = await openPhone(await createUser());
  await openTab(phone, 'Settings');
  await failRequests(phone, '**/me');

  await getSwitch(phone, 'Show calls in system recents').click();
  await expect(phone.getByText('server isn’t responding')).toBeVisible();
  await captureScreen(phone, 'settings-failed');
});

test('a device list that is not refreshed', async ({openPhone}) => {
  const phone = await openPhone(await createUser());
  await openSetting(phone, 'Signed-in devices');
  await expect(phone.getByText('This phone')).toBeVisible();
  await pressButton(phone, 'Back');
  await failRequests(phone, '**/me/sessions');

  await openSetting(phone, 'Signed-in devices');
  await expect(getButton(phone, 'Retry')).toBeVisible();
  await captureScreen(phone, 'devices-stale');
});
