const {pressButton} = require('./chatActions');
const {expect, openTab} = require('./fixtures');
const {requestServer} = require('./serverApi');

const getField = (page, name) => page.getByRole('textbox', {name, exact: true});

const getHeading = (page, name) =>
  page.getByRole('heading', {name, exact: true});

const submitSignIn = async (page, {email, password}) => {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
};

/** Fills in and submits the page that a password link opens. */
const submitNewPassword = async (page, password, confirmation = password) => {
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat password').fill(confirmation);
  await pressButton(page, 'Save password');
};

const expectSignedInAs = async (page, {name}) => {
  await expect(getHeading(page, 'Chats')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByText(name, {exact: true})).toBeVisible();
};

const openSetting = async (page, label) => {
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: label}).click();
};

const choosePng = async (page, buffer) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose an image');
  await (
    await fileChooser
  ).setFiles({name: 'code.png', mimeType: 'image/png', buffer});
};

/** Resolves to the PNG image of a new sign-in code for user. */
const createQrImage = async user =>
  Buffer.from(
    (await requestServer('POST', '/me/qr-code', {user})).image,
    'base64',
  );

/** subscriptionStatus is 'active' or 'lapsed'. */
const setPlan = ({id}, subscriptionStatus) =>
  requestServer('PATCH', `/dev/organizations/${id}`, {
    body: {subscriptionStatus},
  });

const waitForMail = async ({email}) => {
  const listMails = () => requestServer('GET', `/dev/mails?to=${email}`);
  await expect.poll(listMails).not.toHaveLength(0);
  return (await listMails())[0];
};

const getPasswordLink = mail => mail.text.match(/http\S+code=\w+/)[0];

/** Resolves once the server has the push token of the phone. */
const waitForPushToken = page =>
  expect
    .poll(async () => {
      const token = await page.evaluate(
        () => window.ringwell.session.getState().token,
      );
      return (await requestServer('GET', '/me', {user: {token}})).pushToken;
    })
    .toBeTruthy();

/** Lists the system alerts that the phone shows. */
const listAlerts = page =>
  page.evaluate(() =>
    Object.values(window.ringwell.services.notifier.alertsById),
  );

module.exports = {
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
};
