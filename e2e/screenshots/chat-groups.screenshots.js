const {captureLoadStates} = require('../support/captureLoadStates');
const {captureScreen} = require('../support/captureScreen');
const {
  confirmDialog,
  getButton,
  openChat,
  openChatInfo,
  pressButton,
  startChat,
} = require('../support/chatActions');
const {createChannel} = require('../support/chatApi');
const {createTeam} = require('../support/chatDemoData');
const {
  expect,
  setAirplaneMode,
  test,
  waitUntilOnline,
} = require('../support/fixtures');

test('channels', async ({openPhone}) => {
  const team = await createTeam();
  const page = await openPhone(team.sam);
  await captureLoadStates(page, 'channels', /\/channels$/, () =>
    pressButton(page, 'Browse channels'),
  );
  await pressButton(page, 'Retry');
  await expect(page.getByText('No channels yet')).toBeVisible();
  await captureScreen(page, 'channels-empty');
  await pressButton(page, 'Back');
  await createChannel(
    team.lena,
    {title: 'announcements', description: 'News for everyone'},
    [team.priya, team.sam],
  );
  await createChannel(team.marco, {
    title: 'field-team',
    description: 'Installs, site visits and repairs',
  });
  await startChat(page, 'Browse channels');
  await expect(getButton(page, 'Join field-team')).toBeVisible();
  await captureScreen(page, 'channels');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'channels-offline');
  await setAirplaneMode(page, false);
  await page.getByPlaceholder('Find a channel').fill('payroll');
  await captureScreen(page, 'channels-no-results');
  await pressButton(page, 'New channel');
  await page.getByRole('textbox', {name: 'Name'}).fill('Field-Team');
  await pressButton(page, 'Create channel');
  await expect(
    page.getByText('A channel with this name already exists.'),
  ).toBeVisible();
  await captureScreen(page, 'new-channel');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'new-channel-offline');
});

test('groups', async ({openPhone}) => {
  const {sam} = await createTeam();
  const page = await openPhone(sam);
  await startChat(page, 'New group');
  await page.getByRole('checkbox', {name: /Priya/}).click();
  await page.getByRole('checkbox', {name: /Maximiliane/}).click();
  await captureScreen(page, 'new-group');
  await pressButton(page, 'Create group');
  await openChatInfo(page);
  await captureScreen(page, 'group-info');
  await pressButton(page, 'Remove Priya Nair from group');
  await captureScreen(page, 'group-remove-member');
  await confirmDialog(page, 'Cancel');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'group-info-offline');
  await setAirplaneMode(page, false);
  await waitUntilOnline(page);
  await page.getByRole('button', {name: 'Add people'}).click();
  await captureScreen(page, 'add-members');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'edit-group');
});

test('members of a channel', async ({openPhone}) => {
  const {sam, priya, marco, lena, max} = await createTeam();
  await createChannel(sam, {title: 'field-team'}, [priya, marco, lena, max]);
  const page = await openPhone(sam);

  await captureLoadStates(page, 'members', /\/members$/, async () => {
    await openChat(page, 'field-team');
    await openChatInfo(page);
    await page.getByRole('button', {name: 'Show all'}).click();
  });
  await pressButton(page, 'Retry');
  await expect(page.getByRole('button', {name: /Lena Fischer/})).toBeVisible();
  await captureScreen(page, 'members');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'members-offline');
  await setAirplaneMode(page, false);
  await waitUntilOnline(page);
  await page.getByPlaceholder('Find a member').fill('Tom');
  await captureScreen(page, 'members-no-results');
  await pressButton(page, 'Back');
  await page.getByRole('button', {name: 'Add people'}).click();
  await captureScreen(page, 'add-members-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'edit-channel');
});
