const {getButton} = require('./support/callActions');
const {
  getBubble,
  getChatRow,
  openChat,
  sendMessage,
  startChat,
} = require('./support/chatActions');
const {
  createDirectChat,
  listMessages,
  postMessage,
} = require('./support/chatApi');
const {
  expect,
  setAirplaneMode,
  test,
  waitUntilOnline,
} = require('./support/fixtures');
const {createOrganization} = require('./support/serverApi');

const SEND_TIMEOUT_MS = 60000;

test('two colleagues exchange a message each way', async ({openPhone}) => {
  const [, ben, mei] = (await createOrganization()).users;
  const [benPage, meiPage] = await Promise.all([
    openPhone(ben),
    openPhone(mei),
  ]);

  await startChat(benPage, 'Message a colleague');
  await benPage.getByRole('button', {name: /Mei Tanaka/}).click();
  await sendMessage(benPage, 'Can you take the Harbor call?');
  await expect(getChatRow(meiPage, 'Ben Okafor')).toHaveAccessibleName(
    /1 unread/,
  );
  await openChat(meiPage, 'Ben Okafor');
  await sendMessage(meiPage, 'Yes, at 2');

  await expect(
    getBubble(meiPage, 'Can you take the Harbor call?'),
  ).toBeVisible();
  await expect(getBubble(benPage, 'Yes, at 2')).toBeVisible();
});

test('acceptance 11: a message sent in airplane mode fails, and Retry sends it', async ({
  openPhone,
}) => {
  const [, ben, mei] = (await createOrganization()).users;
  const chat = await createDirectChat(mei, ben);
  await postMessage(mei, chat, 'Where are you?');
  const page = await openPhone(ben, {
    preparePage: newPage => newPage.clock.install(),
  });
  await openChat(page, 'Mei Tanaka');
  await expect(getBubble(page, 'Where are you?')).toBeVisible();
  await setAirplaneMode(page, true);

  await sendMessage(page, 'Running late');
  await expect(page.getByText('Sending…')).toBeVisible();
  await page.clock.fastForward(SEND_TIMEOUT_MS);
  await expect(page.getByTestId('message-status').last()).toContainText(
    'Not sent',
  );
  await setAirplaneMode(page, false);
  await waitUntilOnline(page);
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('img', {name: 'Sent'})).toBeVisible();
  expect(await listMessages(mei, chat)).toMatchObject([
    {body: 'Where are you?'},
    {body: 'Running late'},
  ]);
});
