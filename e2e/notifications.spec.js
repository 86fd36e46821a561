const {
  getHeading,
  listAlerts,
  openSetting,
  waitForPushToken,
} = require('./support/accountActions');
const {getSwitch} = require('./support/callActions');
const {getBubble, getChatRow, openChat} = require('./support/chatActions');
const {
  createDirectChat,
  postMessage,
  sendCustomerText,
} = require('./support/chatApi');
const {DANA_NUMBER, MAIN_LINE} = require('./support/contactActions');
const {expect, refusePermission, test} = require('./support/fixtures');
const {enlargeText, SMALL_VIEWPORT} = require('./support/largeText');
const {createOrganization, requestServer} = require('./support/serverApi');

/** Opens Ben's phone, which has a chat with Mei. */
const openRegisteredPhone = async openPhone => {
  const [, ben, mei] = (await createOrganization()).users;
  const chat = await createDirectChat(mei, ben);
  const phone = await openPhone(ben);
  await waitForPushToken(phone);
  return {ben, mei, chat, phone};
};

const expectAlerts = (page, expected) =>
  expect.poll(() => listAlerts(page)).toMatchObject(expected);

/** Relaunches the app with the fake PushService. */
const relaunchWithScript = async (page, script) => {
  await page.addInitScript(options => {
    window.pushScript = options;
  }, script);
  await page.reload();
};

test('a notification opens its thread from a cold start', async ({
  openPhone,
}) => {
  const {mei, chat, phone} = await openRegisteredPhone(openPhone);
  await postMessage(mei, chat, 'Running late');
  await expectAlerts(phone, [{body: 'Running late'}]);
  const [{target}] = await listAlerts(phone);

  await relaunchWithScript(phone, {launchTarget: target});

  await expect(getBubble(phone, 'Running late')).toBeVisible();
});

test('the notification of a customer’s text opens its thread', async ({
  openPhone,
}) => {
  const {users, companyNumbers} = await createOrganization(MAIN_LINE);
  const phone = await openPhone(users[0]);
  await waitForPushToken(phone);
  await sendCustomerText(
    DANA_NUMBER,
    [companyNumbers[0].e164],
    'We are outside now',
  );
  await expect.poll(() => listAlerts(phone)).toHaveLength(1);
  const [{id}] = await listAlerts(phone);

  await phone.evaluate(
    alertId => window.ringwell.services.notifier.pressAlert(alertId),
    id,
  );

  await expect(getBubble(phone, 'We are outside now')).toBeVisible();
});

test('a missed-call notification opens Calls', async ({openPhone}) => {
  const {phone} = await openRegisteredPhone(openPhone);
  await relaunchWithScript(phone, {});
  await expect(getHeading(phone, 'Chats')).toBeVisible();
  await phone.evaluate(() =>
    window.ringwell.services.fakePushService.emitMessage({
      category: 'missed_call',
      occurredAt: new Date().toISOString(),
      sender: {e164: '+12025550143'},
      callId: crypto.randomUUID(),
    }),
  );
  await expectAlerts(phone, [{title: '(202) 555-0143', body: 'Missed call'}]);
  const [{target}] = await listAlerts(phone);

  await phone.evaluate(
    pressed => window.ringwell.services.fakePushService.emitOpen(pressed),
    target,
  );

  await expect(getHeading(phone, 'Calls')).toBeVisible();
});

test('a notification and the badge clear when the chat is read on another device', async ({
  openPhone,
}) => {
  const {ben, mei, chat, phone} = await openRegisteredPhone(openPhone);
  const getBadgeCount = () =>
    phone.evaluate(() => window.ringwell.services.notifier.badgeCount);
  await postMessage(mei, chat, 'Lunch?');
  await expectAlerts(phone, [{body: 'Lunch?'}]);
  await expect.poll(getBadgeCount).toBe(1);

  await openChat(await openPhone(ben), mei.name);

  await expectAlerts(phone, []);
  await expect.poll(getBadgeCount).toBe(0);
});

test('turning previews off hides the text', async ({openPhone}) => {
  const {ben, mei, chat, phone} = await openRegisteredPhone(openPhone);
  await openSetting(phone, 'Notifications');
  await getSwitch(phone, 'Show previews').click();
  await expect
    .poll(() =>
      requestServer('GET', '/me/notification-preferences', {user: ben}),
    )
    .toMatchObject({previews: false});

  await postMessage(mei, chat, 'The door code is 4471');

  await expectAlerts(phone, [{title: mei.name, body: 'New message'}]);
});

test('warns in Chats when notifications are refused', async ({openPhone}) => {
  const {phone} = await openRegisteredPhone(openPhone);

  await refusePermission(phone, 'notifications');
  await phone.reload();

  await expect(phone.getByRole('alert')).toContainText('You may miss calls');
});

test('the battery warning leaves room for a chat at 200% text and 320 pt', async ({
  openPhone,
}) => {
  const {mei, chat, phone} = await openRegisteredPhone(openPhone);
  await postMessage(mei, chat, 'Lunch?');
  await refusePermission(phone, 'battery');
  await phone.reload();
  await expect(phone.getByText('Battery saving')).toBeVisible();

  await phone.setViewportSize(SMALL_VIEWPORT);
  await enlargeText(phone);

  await expect(getChatRow(phone, mei.name)).toBeInViewport();
});
