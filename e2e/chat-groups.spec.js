const {
  confirmDialog,
  getBubble,
  getButton,
  getChatRow,
  getComposer,
  openChat,
  openChatInfo,
  pressButton,
  startChat,
} = require('./support/chatActions');
const {createChannel, createGroup, postMessage} = require('./support/chatApi');
const {expect, test} = require('./support/fixtures');
const {createOrganization, requestServer} = require('./support/serverApi');

const openInfoScreen = async (openPhone, user, title) => {
  const page = await openPhone(user);
  await openChat(page, title);
  await openChatInfo(page);
  return page;
};

/** Ben's phone shows the info screen of his group with Mei. */
const openGroupInfo = async openPhone => {
  const [rosa, ben, mei] = (await createOrganization()).users;
  await createGroup(ben, 'Quarter close', [mei]);
  const page = await openInfoScreen(openPhone, ben, 'Quarter close');
  return {page, rosa, mei};
};

const listChatTitles = async user =>
  (await requestServer('GET', '/conversations', {user})).conversations.map(
    ({title}) => title,
  );

test('a channel joined from the directory shows its history', async ({
  openPhone,
}) => {
  const [rosa, ben, mei] = (await createOrganization()).users;
  const channel = await createChannel(
    rosa,
    {title: 'announcements', description: 'Company news'},
    [mei],
  );
  await postMessage(rosa, channel, 'The office is closed on Monday');
  const page = await openPhone(ben);

  await pressButton(page, 'Browse channels');
  await expect(page.getByText('2 members · Company news')).toBeVisible();
  await pressButton(page, 'Join announcements');

  await expect(getBubble(page, 'The office is closed on Monday')).toBeVisible();
});

test('a new group delivers a mention to its member', async ({openPhone}) => {
  const [, ben, mei] = (await createOrganization()).users;
  const page = await openPhone(ben);
  await startChat(page, 'New group');
  await page.getByLabel('Group name (optional)').fill('Harbor install');
  await page.getByRole('checkbox', {name: /Mei Tanaka/}).click();
  await pressButton(page, 'Create group');

  await getComposer(page).pressSequentially('Thanks @me');
  await pressButton(page, 'Mention Mei Tanaka');
  await pressButton(page, 'Send');

  await expect
    .poll(
      async () =>
        (await requestServer('GET', '/conversations', {user: mei}))
          .conversations,
    )
    .toMatchObject([
      {
        title: 'Harbor install',
        lastMessage: {body: 'Thanks @Mei Tanaka'},
        membership: {hasUnreadMention: true},
      },
    ]);
});

test('after leaving and rejoining a group, only later messages show', async ({
  openPhone,
}) => {
  const [, ben, mei] = (await createOrganization()).users;
  const group = await createGroup(mei, 'Quarter close', [ben]);
  await postMessage(mei, group, 'Before leaving');
  const page = await openPhone(ben);
  await openChat(page, 'Quarter close');
  await openChatInfo(page);
  await pressButton(page, 'Leave group');
  await confirmDialog(page, 'Leave');
  await expect(getButton(page, 'Rejoin')).toBeVisible();
  await postMessage(mei, group, 'While away');

  await page.reload();
  await pressButton(page, 'Left');
  await openChat(page, 'Quarter close');
  await expect(getBubble(page, 'Before leaving')).toBeVisible();
  await pressButton(page, 'Rejoin');
  await expect(getComposer(page)).toBeVisible();
  await postMessage(mei, group, 'After the rejoin');

  await expect(page.getByRole('article')).toHaveText(['After the rejoin']);
});

test('the members of a channel are sorted by name', async ({openPhone}) => {
  const [rosa, ben, mei] = (await createOrganization()).users;
  await createChannel(rosa, {title: 'field-team'}, [mei, ben]);

  const page = await openInfoScreen(openPhone, ben, 'field-team');

  await expect(page.getByRole('button', {name: /^(Mei|Rosa) /})).toHaveText([
    /Mei/,
    /Rosa/,
  ]);
});

test('an added member gets the group', async ({openPhone}) => {
  const {page, rosa} = await openGroupInfo(openPhone);

  await page.getByRole('button', {name: 'Add people'}).click();
  await page.getByRole('checkbox', {name: /Rosa Alvarez/}).click();
  await pressButton(page, 'Add');

  await expect.poll(() => listChatTitles(rosa)).toEqual(['Quarter close']);
  await expect(getButton(page, 'Remove Rosa Alvarez from group')).toBeVisible();
});

test('a removed member is told so in place of the composer', async ({
  openPhone,
}) => {
  const {page, mei} = await openGroupInfo(openPhone);
  const meiPage = await openPhone(mei);
  await openChat(meiPage, 'Quarter close');

  await pressButton(page, 'Remove Mei Tanaka from group');
  await confirmDialog(page, 'Remove');

  await expect(getButton(page, 'Remove Mei Tanaka from group')).toHaveCount(0);
  await expect(
    meiPage.getByText('You were removed from this group.'),
  ).toBeVisible();
});

test('a renamed group shows its new name to another member', async ({
  openPhone,
}) => {
  const {page, mei} = await openGroupInfo(openPhone);
  const meiPage = await openPhone(mei);

  await pressButton(page, 'Edit');
  await page.getByRole('textbox', {name: 'Name'}).fill('Year end');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', {name: 'Year end'})).toBeVisible();
  await expect(getChatRow(meiPage, 'Year end')).toBeVisible();
});

test('the Members screen finds a member of a large channel', async ({
  openPhone,
}) => {
  const {users} = await createOrganization({
    users: Array.from({length: 10}, (_, index) => ({
      name: `Installer ${index}`,
      extensions: [`20${index}`],
    })),
  });
  const [creator, ...members] = users;
  await createChannel(creator, {title: 'field-team'}, members);
  const page = await openInfoScreen(openPhone, creator, 'field-team');
  const memberRows = page.getByRole('button', {name: /Installer \d/});

  await page.getByRole('button', {name: 'Show all'}).click();
  await page.getByPlaceholder('Find a member').fill('installer 9');

  await expect(memberRows).toHaveText([/Installer 9/]);
});
