const fs = require('node:fs/promises');
const {
  confirmDialog,
  getButton,
  pressButton,
} = require('./support/chatActions');
const {
  DANA_NUMBER,
  chooseSheetAction,
  createContact,
  getRow,
  listContacts,
  openProfile,
  openSegment,
} = require('./support/contactActions');
const {expect, test} = require('./support/fixtures');
const {createOrganization} = require('./support/serverApi');

test('acceptance 10: a contact shared with the organization appears under Shared for a colleague', async ({
  openPhone,
}) => {
  const [rosa, ben] = (await createOrganization()).users;
  await createContact(rosa);
  const [rosaPage, benPage] = await Promise.all([
    openPhone(rosa),
    openPhone(ben),
  ]);
  await openSegment(benPage, 'Shared');
  await expect(benPage.getByText('No shared contacts')).toBeVisible();

  await openProfile(rosaPage, 'Personal', 'Dana Reed');
  await chooseSheetAction(rosaPage, 'Share', 'Organization');
  await confirmDialog(rosaPage, 'Share with everyone');

  await expect(getRow(benPage, 'Dana Reed')).toBeVisible();
});

test.describe('a contact shared with one colleague', () => {
  const toggleShare = async (page, colleague) => {
    await chooseSheetAction(page, 'Share', 'Chosen colleagues');
    await page.getByRole('checkbox', {name: colleague.name}).click();
    await pressButton(page, 'Save');
  };

  /** Rosa shares a contact with Ben, and both open its profile. */
  const shareWithBen = async openPhone => {
    const [rosa, ben, mei] = (await createOrganization()).users;
    await createContact(rosa);
    const [rosaPage, benPage] = await Promise.all([
      openPhone(rosa),
      openPhone(ben),
    ]);
    await openProfile(rosaPage, 'Personal', 'Dana Reed');
    await toggleShare(rosaPage, ben);
    await openProfile(benPage, 'Shared', 'Dana Reed');
    return {rosa, ben, mei, rosaPage, benPage};
  };

  test('is read-only under its owner’s name', async ({openPhone}) => {
    const {rosa, benPage} = await shareWithBen(openPhone);

    await expect(
      benPage.getByText(`From ${rosa.name}`, {exact: true}),
    ).toBeVisible();
    await expect(getButton(benPage, 'Edit')).toHaveCount(0);
  });

  test('reaches no other colleague', async ({openPhone}) => {
    const {mei} = await shareWithBen(openPhone);

    expect(await listContacts(mei)).toEqual([]);
  });

  test('disappears when revoked', async ({openPhone}) => {
    const {ben, rosaPage, benPage} = await shareWithBen(openPhone);

    await toggleShare(rosaPage, ben);

    await expect(benPage.getByText('Contact unavailable')).toBeVisible();
  });
});

test('a contact is shared with another app as a vCard', async ({openPhone}) => {
  const [rosa] = (await createOrganization()).users;
  await createContact(rosa);
  const page = await openPhone(rosa);
  await openProfile(page, 'Personal', 'Dana Reed');

  const download = page.waitForEvent('download');
  await chooseSheetAction(page, 'Share', 'Another app');

  expect(await fs.readFile(await (await download).path(), 'utf8')).toContain(
    `TEL;TYPE=CELL:${DANA_NUMBER}`,
  );
});
