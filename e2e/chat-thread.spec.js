const {
  chooseMessageAction,
  confirmDialog,
  getBubble,
  getButton,
  getComposer,
  openChat,
  pressButton,
  pressLong,
  sendMessage,
} = require('./support/chatActions');
const {
  createDirectChat,
  fillConversation,
  listMessages,
  postMessage,
} = require('./support/chatApi');
const {expect, setAirplaneMode, test} = require('./support/fixtures');
const {openDirectThread} = require('./support/openDirectThread');
const {createOrganization, requestServer} = require('./support/serverApi');

/** Ben has read "Message 1" to "Message <count>" from Mei. */
const openLongThread = async (openPhone, count, prepareChat) => {
  const [, ben, mei] = (await createOrganization()).users;
  const chat = await createDirectChat(mei, ben);
  const prepared = await prepareChat?.(mei, chat);
  await fillConversation(chat, count, mei);
  await postMessage(mei, chat, {
    body: 'Latest',
    replyToMessageId: prepared?.id,
  });
  await requestServer('POST', '/conversations/read-all', {user: ben, body: {}});
  const page = await openPhone(ben);
  await openChat(page, 'Mei Tanaka');
  await expect(getBubble(page, 'Latest')).toBeInViewport();
  return page;
};

const getDeletedBubble = page =>
  page.getByTestId('message-row').getByText('Message deleted');

/** Ben's phone is offline, and Mei's shows their thread. */
const openThreadWithOfflineReader = async openPhone => {
  const {page, mei} = await openDirectThread(openPhone);
  await setAirplaneMode(page, true);
  const meiPage = await openPhone(mei);
  await openChat(meiPage, 'Ben Okafor');
  return {page, meiPage};
};

test('an edit reaches a device that was offline', async ({openPhone}) => {
  const {page, meiPage} = await openThreadWithOfflineReader(openPhone);
  await chooseMessageAction(meiPage, 'Hello Ben', 'Edit');
  await expect(meiPage.getByText('Editing message')).toBeVisible();
  await getComposer(meiPage).fill('Meet at 4');
  await pressButton(meiPage, 'Save edit');
  await expect(getBubble(meiPage, 'Meet at 4')).toBeVisible();
  await expect(getButton(meiPage, 'Save edit')).toBeHidden();

  await setAirplaneMode(page, false);

  await expect(page.getByRole('article')).toHaveText(['Meet at 4 (edited)']);
});

test('a deletion reaches a device that was offline', async ({openPhone}) => {
  const {page, meiPage} = await openThreadWithOfflineReader(openPhone);
  await chooseMessageAction(meiPage, 'Hello Ben', 'Delete');
  await confirmDialog(meiPage, 'Delete');
  await expect(getDeletedBubble(meiPage)).toBeVisible();

  await setAirplaneMode(page, false);

  await expect(getDeletedBubble(page)).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('a thread opens at the end of a message taller than the screen', async ({
  openPhone,
}) => {
  const [, ben, mei] = (await createOrganization()).users;
  await postMessage(mei, await createDirectChat(mei, ben), 'Line\n'.repeat(60));
  const page = await openPhone(ben);

  await openChat(page, 'Mei Tanaka');

  await expect(page.getByTestId('message-status')).toBeInViewport();
});

test('a thread stays at its first unread message when an older page loads', async ({
  openPhone,
}) => {
  const [, ben, mei] = (await createOrganization()).users;
  const chat = await createDirectChat(mei, ben);
  await fillConversation(chat, 80, ben);
  await requestServer('POST', '/conversations/read-all', {user: ben, body: {}});
  await fillConversation(chat, 30, mei);
  const page = await openPhone(ben);
  const olderPage = page.waitForResponse(/beforeSequenceNumber/);

  await openChat(page, 'Mei Tanaka');
  await (await olderPage).finished();

  await expect
    .poll(() =>
      page.getByTestId('message-list').evaluate(list => list.scrollTop),
    )
    .toBeGreaterThan(2000);
  await expect(page.getByText('30 new messages')).toBeInViewport();
});

test('a bubble of one line is a 44 pt touch target', async ({openPhone}) => {
  const {page} = await openDirectThread(openPhone);

  await expect(getBubble(page, 'Hello Ben')).toHaveCSS('height', '44px');
});

test('a reaction refers to its message', async ({openPhone}) => {
  const {page, chat, ben, mei} = await openDirectThread(openPhone);

  await chooseMessageAction(page, 'Hello Ben', 'React with 👍');

  await expect
    .poll(() => listMessages(mei, chat))
    .toMatchObject([{reactions: [{emoji: '👍', userIds: [ben.id]}]}]);
});

test('a reply refers to its message', async ({openPhone}) => {
  const {page, chat, mei, firstMessage} = await openDirectThread(openPhone);

  await chooseMessageAction(page, 'Hello Ben', 'Reply');
  await expect(page.getByText('Replying to Mei Tanaka')).toBeVisible();
  await sendMessage(page, 'Hello Mei');

  await expect
    .poll(() => listMessages(mei, chat))
    .toMatchObject([{}, {replyToMessageId: firstMessage.id}]);
});

test('the open actions of a queued message update when it is sent', async ({
  openPhone,
}) => {
  const {page} = await openDirectThread(openPhone);
  await setAirplaneMode(page, true);
  await sendMessage(page, 'On my way');
  await pressLong(getBubble(page, 'On my way'));
  await expect(getButton(page, 'Delete')).toBeVisible();

  await setAirplaneMode(page, false);

  await expect(getButton(page, 'Edit')).toBeVisible();
});

test('shows who is typing', async ({openPhone}) => {
  const {page, mei} = await openDirectThread(openPhone);
  const meiPage = await openPhone(mei);
  await openChat(meiPage, 'Ben Okafor');

  await getComposer(meiPage).fill('One more thing');

  await expect(page.getByText('Mei is typing…')).toBeVisible();
});

test('a thread of 10,000 messages mounts under 60 rows, also after paging back', async ({
  openPhone,
}) => {
  const page = await openLongThread(openPhone, 10000);
  const initialRowCount = await page.getByTestId('message-row').count();

  await expect(async () => {
    await page
      .getByTestId('message-list')
      .evaluate(list => (list.scrollTop -= 1500));
    await expect(getBubble(page, /^Message 9[0-7]\d\d$/).first()).toBeAttached({
      timeout: 200,
    });
  }).toPass({intervals: [0]});
  const pagedRowCount = await page.getByTestId('message-row').count();

  expect(Math.max(initialRowCount, pagedRowCount)).toBeLessThan(60);
});

test('loading older messages does not move the feed', async ({openPhone}) => {
  const page = await openLongThread(openPhone, 300);
  const list = page.getByTestId('message-list');
  const pageRequest = new Promise(resolve =>
    page.route(/beforeSequenceNumber/, resolve, {times: 1}),
  );
  await list.hover();
  await page.mouse.wheel(0, -5000);
  const anchor = getBubble(page, /^Message 256$/);
  await expect(anchor).toBeInViewport();
  await expect.poll(() => list.evaluate(({scrollTop}) => scrollTop)).toBe(0);
  const {y: expectedY} = await anchor.boundingBox();

  await (await pageRequest).continue();

  await expect(getBubble(page, /^Message 250$/)).toBeAttached();
  await expect
    .poll(async () => (await anchor.boundingBox()).y)
    .toBeCloseTo(expectedY, -0.5);
});

test('a quote opens its message far back, and the feed jumps to the latest again', async ({
  openPhone,
}) => {
  const page = await openLongThread(openPhone, 500, (mei, chat) =>
    postMessage(mei, chat, 'The gate code is 4471'),
  );

  await page.getByRole('button', {name: /The gate code is 4471/}).click();
  await expect(getBubble(page, 'The gate code is 4471')).toBeInViewport();
  await pressButton(page, 'Jump to latest');

  await expect(getBubble(page, 'Latest')).toBeInViewport();
});
