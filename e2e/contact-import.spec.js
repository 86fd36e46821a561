const {pressButton} = require('./support/chatActions');
const {
  chooseImportFile,
  chooseSheetAction,
  createContact,
  getRow,
  openSegment,
} = require('./support/contactActions');
const {expect, test} = require('./support/fixtures');
const {createOrganization} = require('./support/serverApi');

/** Rosa, who has Dana already, imports Iñigo and Dana. */
const importTwoRows = async openPhone => {
  const [rosa] = (await createOrganization()).users;
  await createContact(rosa);
  const page = await openPhone(rosa);
  await openSegment(page, 'Personal');
  await chooseSheetAction(page, 'Add', 'Import from a file');
  await chooseImportFile(
    page,
    'contacts.csv',
    'First Name,Last Name,Mobile Phone\nIñigo,Muñoz,202-555-0143\nDana,Reed,555-123-0000\n',
  );
  return page;
};

test('an import adds contacts to Personal', async ({openPhone}) => {
  const page = await importTwoRows(openPhone);
  await expect(page.getByText('1 contact imported')).toBeVisible();

  await pressButton(page, 'Done');

  await expect(getRow(page, 'Iñigo Muñoz')).toBeVisible();
});

test('an import names the row that it skipped', async ({openPhone}) => {
  const page = await importTwoRows(openPhone);

  await expect(page.getByText('Line 3')).toBeVisible();
  await expect(page.getByText('Already in your contacts')).toBeVisible();
});
