const {captureScreen} = require('../support/captureScreen');
const {
  getBubble,
  openChat,
  openChatInfo,
  pressButton,
  pressLong,
  startChat,
} = require('../support/chatActions');
const {createGroup, postMessage} = require('../support/chatApi');
const {createTeam, fillChannel} = require('../support/chatDemoData');
const {expect, setAirplaneMode, test} = require('../support/fixtures');
const {enlargeText} = require('../support/largeText');
const {createOrganization, requestServer} = require('../support/serverApi');

const openGroupPhone = async openPhone => {
  const team = await createTeam();
  const group = await createGroup(team.lena, 'Quarter close', [
    team.sam,
    team.max,
  ]);
  await postMessage(team.max, group, 'Numbers are in the sheet');
  const page = await openPhone(team.sam);
  await openChat(page, 'Quarter close');
  await expect(getBubble(page, 'Numbers are in the sheet')).toBeVisible();
  return {team, group, page};
};

test('empty filters', async ({openPhone}) => {
  const {page} = await openGroupPhone(openPhone);
  await pressButton(page, 'Back');
  await pressButton(page, 'SMS');
  await captureScreen(page, 'chats-sms-empty');
  await pressButton(page, 'Channels');
  await captureScreen(page, 'chats-channels-empty');
  await startChat(page, 'Text a customer');
  await captureScreen(page, 'new-text-empty');
});

test('chat forms offline', async ({openPhone}) => {
  const {page} = await openGroupPhone(openPhone);
  await openChatInfo(page);
  await page.getByRole('button', {name: 'Add people'}).click();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'add-members-offline');
  await pressButton(page, 'Back');
  await page.getByRole('button', {name: 'Photos and files'}).click();
  await captureScreen(page, 'shared-media-offline-uncached');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'edit-group-offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScreen(page, 'thread-offline');
  await pressButton(page, 'Back');
  await startChat(page, 'Message a colleague');
  await captureScreen(page, 'new-chat-offline');
  await pressButton(page, 'Back');
  await startChat(page, 'New group');
  await captureScreen(page, 'new-group-offline');
});

test('removed from a group', async ({openPhone}) => {
  const {team, group, page} = await openGroupPhone(openPhone);
  await requestServer(
    'DELETE',
    `/conversations/${group.id}/members/${team.sam.id}`,
    {user: team.lena},
  );
  await expect(page.getByText('Ask a member to add you again')).toBeVisible();
  await captureScreen(page, 'thread-removed');
  await openChatInfo(page);
  await expect(page.getByText('no longer in this group')).toBeVisible();
  await captureScreen(page, 'group-info-removed');
});

test('no colleagues and no contacts', async ({openPhone}) => {
  const {users} = await createOrganization({
    users: [{name: 'Sam Ortiz', department: 'Sales', extensions: ['204']}],
  });
  const page = await openPhone(users[0]);
  await startChat(page, 'Message a colleague');
  await captureScreen(page, 'new-chat-empty');
  await pressButton(page, 'Back');
  await startChat(page, 'New group');
  await captureScreen(page, 'new-group-empty');
  await pressButton(page, 'Back');
  await startChat(page, 'Text a customer');
  await captureScreen(page, 'new-text-no-number');
});

test('groups and channels with large text', async ({openPhone}) => {
  const {team, page} = await openGroupPhone(openPhone);
  await fillChannel(page, team);
  await enlargeText(page);
  await pressLong(getBubble(page, 'Numbers are in the sheet'));
  await captureScreen(page, 'thread-message-actions-large-text');
  await pressButton(page, 'Reply');
  await captureScreen(page, 'thread-reply-large-text');
  await openChatInfo(page);
  await page
    .getByRole('button', {name: 'Leave group'})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'group-info-large-text');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await startChat(page, 'New group');
  await captureScreen(page, 'new-group-large-text');
  await pressButton(page, 'Back');
  await startChat(page, 'Text a customer');
  await captureScreen(page, 'new-text-large-text');
  await pressButton(page, 'Back');
  await startChat(page, 'Browse channels');
  await expect(page.getByText('members')).toBeVisible();
  await captureScreen(page, 'channels-large-text');
  await pressButton(page, 'Open field-team');
  await captureScreen(page, 'thread-channel-large-text');
});
