const {
  confirmDialog,
  getButton,
  getChatRow,
  openChat,
  openChatInfo,
  pressButton,
} = require('./support/chatActions');
const {createChannel, createGroup} = require('./support/chatApi');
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

test('an added member gets the group', async ({openPhone}) => {
  const {page, rosa} = await openGroupInfo(openPhone);

  await page.getByRole('button', {name: 'Add people'}).click();
  await page.getByRole('checkbox', {name: /Rosa Alvarez/}).click();
  await pressButton(page, 'Add');

  await expect.poll(() => listChatTitles(rosa)).toEqual(['Quarter close']);
  await expect(getButton(page, 'Remove Rosa Alvarez')).toBeVisible();
});

test('a removed member is told so in place of the composer', async ({
  openPhone,
}) => {
  const {page, mei} = await openGroupInfo(openPhone);
  const meiPage = await openPhone(mei);
  await openChat(meiPage, 'Quarter close');

  await pressButton(page, 'Remove Mei Tanaka');
  await confirmDialog(page, 'Remove');

  await expect(getButton(page, 'Remove Mei Tanaka')).toHaveCount(0);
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
  await page.getByPlaceholder('Name').fill('installer 9');

  await expect(memberRows).toHaveText([/Installer 9/]);
});
