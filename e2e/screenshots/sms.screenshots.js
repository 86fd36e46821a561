const {captureScreen} = require('../support/captureScreen');
const {
  getBubble,
  getButton,
  getComposer,
  openChat,
  openChatInfo,
  pressButton,
  pressLong,
  sendMessage,
  startChat,
} = require('../support/chatActions');
const {
  postMessage,
  sendCustomerText,
  setTextOutcome,
} = require('../support/chatApi');
const {
  DANA,
  createCustomer,
  createTeam,
  fillSmsThread,
} = require('../support/chatDemoData');
const {
  expect,
  setAirplaneMode,
  test,
  waitUntilOnline,
} = require('../support/fixtures');
const {requestServer} = require('../support/serverApi');

/** Opens a phone whose server reports capabilities, such as {mms: false}. */
const openPhoneWithCapabilities = (openPhone, user, capabilities) =>
  openPhone(user, {
    preparePage: page =>
      page.route(/\/auth\/(login|renew)$/, async route => {
        const response = await route.fetch();
        const json = await response.json();
        Object.assign(json.user.capabilities, capabilities);
        await route.fulfill({response, json});
      }),
  });

test('group SMS thread', async ({openPhone}) => {
  const team = await createTeam();
  await fillSmsThread(team);
  const page = await openPhone(team.sam);
  await openChat(page, 'Dana Reed');
  await page.getByRole('radio', {name: 'Internal comment'}).click();
  await getComposer(page).fill('Booked with dispatch');
  await captureScreen(page, 'thread-sms');
  await pressLong(getBubble(page, 'Would Thursday at 10'));
  await captureScreen(page, 'thread-sms-deliveries');
  await pressButton(page, 'React with 👍');
  await openChatInfo(page);
  await captureScreen(page, 'sms-info');
});

test('new text, failed delivery and STOP', async ({openPhone}) => {
  const {sam, priya, companyNumber} = await createTeam();
  const number = '+14155550199';
  await createCustomer(sam, 'Dana', 'Reed', DANA);
  const page = await openPhone(sam);
  await startChat(page, 'Text a customer');
  await page.getByRole('button', {name: /^Send from/}).click();
  await captureScreen(page, 'new-text-from');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /Main line/})
    .click();
  await page.getByRole('textbox').fill(number);
  await page.getByRole('checkbox', {name: /555-0199/}).click();
  await captureScreen(page, 'new-text');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'new-text-offline');
  await setAirplaneMode(page, false);
  await waitUntilOnline(page);
  await pressButton(page, 'Write message');
  await sendCustomerText(
    number,
    [companyNumber],
    'Do you deliver on Saturdays?',
  );
  const [thread] = (await requestServer('GET', '/conversations', {user: priya}))
    .conversations;
  await postMessage(priya, thread, 'We do, from 9 until noon.');
  await expect(page.getByText('Delivered')).toBeVisible();
  await setTextOutcome(number, 'undelivered');
  await sendMessage(page, 'Shall I book you in?');
  await expect(getButton(page, 'Resend')).toBeVisible();
  await getComposer(page).fill(
    'We have a slot at 10, and another one just before noon 👍',
  );
  await captureScreen(page, 'thread-sms-undelivered');
  await sendCustomerText(number, [companyNumber], 'STOP');
  await expect(getBubble(page, 'STOP')).toBeVisible();
  await expect(getButton(page, 'Resend')).toBeHidden();
  await captureScreen(page, 'thread-sms-stop');
  await openChatInfo(page);
  await captureScreen(page, 'sms-info-unknown');
});

test('sender that cannot be answered', async ({openPhone}) => {
  const {sam, companyNumber} = await createTeam();
  await sendCustomerText(
    'PARCELCO',
    [companyNumber],
    'Your parcel arrives today',
  );
  const page = await openPhone(sam);
  await openChat(page, 'PARCELCO');
  await captureScreen(page, 'thread-sms-unreachable');
});

test('texting that is not configured', async ({openPhone}) => {
  const team = await createTeam();
  await fillSmsThread(team);
  const page = await openPhoneWithCapabilities(openPhone, team.sam, {
    sms: false,
    mms: false,
  });
  await startChat(page, 'Text a customer');
  await expect(page.getByText('Texting isn’t set up')).toBeVisible();
  await captureScreen(page, 'new-text-not-configured');
  await pressButton(page, 'Back');
  await openChat(page, 'Dana Reed');
  await expect(page.getByText('Texting isn’t set up')).toBeVisible();
  await captureScreen(page, 'thread-sms-not-configured');
});

test('group text without MMS', async ({openPhone}) => {
  const team = await createTeam();
  await fillSmsThread(team);
  const page = await openPhoneWithCapabilities(openPhone, team.sam, {
    mms: false,
  });
  await openChat(page, 'Dana Reed');
  await expect(page.getByText('each person separately')).toBeVisible();
  await captureScreen(page, 'thread-sms-no-mms');
  await pressButton(page, 'Attach');
  await captureScreen(page, 'thread-sms-no-mms-attach');
});
