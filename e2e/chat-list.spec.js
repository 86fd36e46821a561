const {
  dragSideways,
  getChatRow,
  getComposer,
  pressButton,
} = require('./support/chatActions');
const {
  createDirectChat,
  createGroup,
  postMessage,
} = require('./support/chatApi');
const {expect, test} = require('./support/fixtures');
const {createOrganization, requestServer} = require('./support/serverApi');

const swipeUnreadChat = async (openPhone, distance) => {
  const [, ben, mei] = (await createOrganization()).users;
  await postMessage(mei, await createDirectChat(mei, ben), 'Lunch?');
  const page = await openPhone(ben);
  await dragSideways(page, getChatRow(page, 'Mei Tanaka'), distance);
  await page.mouse.up();
  return page;
};

test('acceptance 5: Mark all read clears the badges of three unread threads', async ({
  openPhone,
}) => {
  const [rosa, ben, mei] = (await createOrganization()).users;
  await postMessage(rosa, await createDirectChat(rosa, ben), 'Parcel for you');
  await postMessage(mei, await createDirectChat(mei, ben), 'Lunch?');
  await postMessage(
    mei,
    await createGroup(mei, 'Quarter close', [ben]),
    'Numbers are in',
  );
  const page = await openPhone(ben);
  await expect(page.getByTestId('unread-badge')).toHaveCount(3);

  await pressButton(page, 'More');
  await pressButton(page, 'Mark all read');

  await expect(page.getByTestId('unread-badge')).toHaveCount(0);
  await expect
    .poll(async () =>
      (
        await requestServer('GET', '/conversations', {user: ben})
      ).conversations.map(({membership}) => membership.unreadCount),
    )
    .toEqual([0, 0, 0]);
});

test('a swipe to the left pins a chat', async ({openPhone}) => {
  const page = await swipeUnreadChat(openPhone, -140);

  await expect(getChatRow(page, 'Mei Tanaka')).toHaveAccessibleName(
    /1 unread, pinned/,
  );
});

test('a swipe to the right marks a chat read, without opening it', async ({
  openPhone,
}) => {
  const page = await swipeUnreadChat(openPhone, 140);

  await expect(getChatRow(page, 'Mei Tanaka')).toHaveAccessibleName(
    /^Mei Tanaka, Lunch/,
  );
  await expect(getComposer(page)).toHaveCount(0);
});
