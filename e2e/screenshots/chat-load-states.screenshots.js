const {randomUUID} = require('node:crypto');
const {
  LOAD_STATES,
  captureLoadStates,
} = require('../support/captureLoadStates');
const {captureScreen} = require('../support/captureScreen');
const {captureSubmitStates} = require('../support/captureSubmitStates');
const {
  getBubble,
  getButton,
  openChat,
  openChatInfo,
  pressButton,
  startChat,
} = require('../support/chatActions');
const {
  createChannel,
  createDirectChat,
  createGroup,
  fillConversation,
} = require('../support/chatApi');
const {createTeam, markAllRead} = require('../support/chatDemoData');
const {expect, setAirplaneMode, test} = require('../support/fixtures');

/** Relaunches the app from a notification of conversationId. */
const launchFromNotification = async (page, conversationId) => {
  await page.addInitScript(
    launchTarget => {
      window.pushScript = {launchTarget};
    },
    {category: 'message', conversationId},
  );
  await page.reload();
  await expect(getButton(page, 'Back')).toBeVisible();
};

const openGroupInfo = async (openPhone, options) => {
  const {sam, lena} = await createTeam();
  await createGroup(sam, 'Quarter close', [lena]);
  const page = await openPhone(sam, options);
  await openChat(page, 'Quarter close');
  await openChatInfo(page);
  return page;
};

test('uncached thread', async ({openPhone}) => {
  const page = await openPhone((await createTeam()).sam);
  const conversationId = randomUUID();

  await captureLoadStates(
    page,
    'thread-uncached',
    new RegExp(`/conversations/${conversationId}$`),
    () => launchFromNotification(page, conversationId),
  );
  await setAirplaneMode(page, true);
  await pressButton(page, 'Retry');
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await captureScreen(page, 'thread-uncached-offline');
  await setAirplaneMode(page, false);
  await pressButton(page, 'Retry');
  await expect(page.getByText('Chat unavailable')).toBeVisible();
  await captureScreen(page, 'thread-unavailable');
});

test('older messages', async ({openPhone}) => {
  const {sam, priya} = await createTeam();
  await fillConversation(await createDirectChat(priya, sam), 120, priya);
  await markAllRead(sam);
  const page = await openPhone(sam);
  await openChat(page, 'Priya Nair');
  await expect(getBubble(page, 'Message 120')).toBeVisible();
  const heldRoutes = [];
  await page.route(/\/messages\?before/, route => heldRoutes.push(route));

  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    expect(heldRoutes).not.toHaveLength(0);
    await expect(page.getByRole('progressbar')).toBeVisible({timeout: 500});
  }).toPass();
  await captureScreen(page, 'thread-older-loading');
  await heldRoutes[0].fulfill({status: 502});
  await expect(page.getByText('Couldn’t load more')).toBeVisible();
  await captureScreen(page, 'thread-older-failed');
});

test('uncached channels and members offline', async ({openPhone}) => {
  const {sam, priya} = await createTeam();
  await createChannel(sam, {title: 'field-team'}, [priya]);
  const page = await openPhone(sam);
  await page.route(/\/members$/, () => {});
  await openChat(page, 'field-team');
  await openChatInfo(page);
  await captureScreen(page, 'channel-info-loading');

  await setAirplaneMode(page, true);
  await page.getByRole('button', {name: 'Show all'}).click();
  await captureScreen(page, 'members-offline-uncached');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await startChat(page, 'Browse channels');
  await captureScreen(page, 'channels-offline-uncached');
});

for (const {name, handleRoute, getIndicator} of LOAD_STATES) {
  test(`${name} people pickers`, async ({openPhone}) => {
    const page = await openGroupInfo(openPhone, {
      preparePage: newPage =>
        newPage.route(/\/(contacts|colleagues)(\?|$)/, handleRoute),
    });
    const captureAndClose = async screenName => {
      await expect(getIndicator(page)).toBeVisible();
      await captureScreen(page, `${screenName}-${name}`);
      await pressButton(page, 'Back');
    };

    await page.getByRole('button', {name: 'Add people'}).click();
    await captureAndClose('add-members');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await startChat(page, 'Message a colleague');
    await captureAndClose('new-chat');
    await startChat(page, 'New group');
    await captureAndClose('new-group');
    await startChat(page, 'Text a customer');
    await captureAndClose('new-text');
  });
}

test('saving a new group', async ({openPhone}) => {
  const page = await openPhone((await createTeam()).sam);
  await startChat(page, 'New group');
  await page.getByRole('checkbox', {name: /Priya/}).click();
  await captureSubmitStates(page, {
    name: 'new-group-save',
    urlPattern: /\/group$/,
    submit: () => pressButton(page, 'Create group'),
  });
});

test('saving a new channel', async ({openPhone}) => {
  const page = await openPhone((await createTeam()).sam);
  await startChat(page, 'New channel');
  await captureScreen(page, 'new-channel-empty');
  await page.getByRole('textbox', {name: 'Name'}).fill('field-team');
  await captureSubmitStates(page, {
    name: 'new-channel-save',
    urlPattern: /\/channels$/,
    submit: () => pressButton(page, 'Create channel'),
  });
});

test('saving a group name', async ({openPhone}) => {
  const page = await openGroupInfo(openPhone);
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', {name: /name/i}).fill('Year end');
  await captureSubmitStates(page, {
    name: 'edit-group-save',
    urlPattern: /\/conversations\/[^/]+$/,
    submit: () => pressButton(page, 'Save'),
  });
});

test('saving added members', async ({openPhone}) => {
  const page = await openGroupInfo(openPhone);
  await page.getByRole('button', {name: 'Add people'}).click();
  await page.getByRole('checkbox', {name: /Priya/}).click();
  await captureSubmitStates(page, {
    name: 'add-members-save',
    urlPattern: /\/members$/,
    submit: () => pressButton(page, 'Add'),
  });
});

test('saving a new text', async ({openPhone}) => {
  const page = await openPhone((await createTeam()).sam);
  await startChat(page, 'Text a customer');
  await page.getByRole('textbox').fill('+14155550199');
  await page.getByRole('checkbox', {name: /555-0199/}).click();
  await captureSubmitStates(page, {
    name: 'new-text-save',
    urlPattern: /\/sms$/,
    submit: () => pressButton(page, 'Write message'),
  });
});
