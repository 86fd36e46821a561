const {captureScreen} = require('../support/captureScreen');
const {
  confirmDialog,
  dragSideways,
  getButton,
  getChatRow,
  getComposer,
  openChat,
  pressButton,
  pressLong,
} = require('../support/chatActions');
const {
  createChannel,
  createDirectChat,
  createGroup,
  postMessage,
  sendCustomerText,
} = require('../support/chatApi');
const {
  createTeam,
  fillChannel,
  fillSmsThread,
  pinChat,
} = require('../support/chatDemoData');
const {expect, setAirplaneMode, test} = require('../support/fixtures');
const {enlargeText} = require('../support/largeText');

const UNKNOWN_NUMBER = '+14155550188';

test('chats list', async ({openPhone}) => {
  const team = await createTeam();
  const {sam, priya, marco, lena, max, companyNumber} = team;
  const page = await openPhone(sam);
  await expect(page.getByText('No chats yet')).toBeVisible();
  await captureScreen(page, 'chats-empty');

  await postMessage(
    max,
    await createDirectChat(max, sam),
    'The van is booked for Friday, with the long ladder',
  );
  await postMessage(
    lena,
    await createChannel(lena, {title: 'announcements'}, [sam]),
    'The office is closed on Monday',
  );
  await postMessage(
    sam,
    await createDirectChat(sam, marco),
    'Thanks, see you there',
  );
  await sendCustomerText(UNKNOWN_NUMBER, [companyNumber], 'Is anyone there?');
  await pinChat(sam, await fillChannel(page, team));
  await pinChat(sam, await fillSmsThread(team));
  await postMessage(
    lena,
    await createGroup(lena, 'Quarter close', [sam, priya]),
    'Numbers are in the sheet',
  );
  await postMessage(
    priya,
    await createDirectChat(priya, sam),
    'Can you take the Harbor call at 2?',
  );
  await openChat(page, '555-0188');
  await getComposer(page).fill('Sorry we missed you');
  await pressButton(page, 'Back');
  await captureScreen(page, 'chats');

  await dragSideways(page, getChatRow(page, 'Quarter close'), 100);
  await captureScreen(page, 'chats-swipe', {isMidGesture: true});
  await page.mouse.up();
  await pressLong(getChatRow(page, '555-0188'));
  await captureScreen(page, 'chats-row-actions');
  await pressButton(page, 'Leave conversation');
  await captureScreen(page, 'chats-leave');
  await confirmDialog(page, 'Leave');
  await pressButton(page, 'Left');
  await openChat(page, '555-0188');
  await captureScreen(page, 'thread-left');
  await pressButton(page, 'Rejoin');
  await expect(getComposer(page)).toBeVisible();
  await pressButton(page, 'Back');
  await captureScreen(page, 'chats-left-empty');
  await pressButton(page, 'All');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'chats-offline');
  await setAirplaneMode(page, false);
  await enlargeText(page);
  await captureScreen(page, 'chats-large-text');
  await openChat(page, 'Dana Reed');
  await captureScreen(page, 'thread-large-text');
  await page.getByRole('radio', {name: 'Internal comment'}).click();
  await captureScreen(page, 'thread-comment-large-text');
});

test('menus and an empty filter', async ({openPhone}) => {
  const {sam, priya} = await createTeam();
  await postMessage(priya, await createDirectChat(priya, sam), 'Hello');
  const page = await openPhone(sam);
  await pressButton(page, 'More');
  await captureScreen(page, 'chats-more-menu');
  await pressButton(page, 'Mark all read');
  await pressButton(page, 'Unread');
  await captureScreen(page, 'chats-unread-empty');
  await pressButton(page, 'New chat');
  await captureScreen(page, 'chats-new-menu');
});

test('loading and failed list', async ({openPhone}) => {
  const {sam} = await createTeam();
  const heldRoutes = [];
  const page = await openPhone(sam, {
    preparePage: newPage =>
      newPage.route(/\/conversations$/, route => heldRoutes.push(route)),
  });
  await captureScreen(page, 'chats-loading');
  await heldRoutes[0].fulfill({status: 502});
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'chats-failed');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'chats-offline-uncached');
});
