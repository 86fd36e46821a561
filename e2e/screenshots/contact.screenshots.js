const {completeCallWithDana} = require('../support/callDemoData');
const {confirmDialog, pressButton} = require('../support/chatActions');
const {sendCustomerText} = require('../support/chatApi');
const {
  DANA_NUMBER,
  chooseImportFile,
  chooseSheetAction,
  getField,
  getRow,
  importContacts,
  openProfile,
  openSegment,
} = require('../support/contactActions');
const {openDemoPhone} = require('../support/contactDemoData');
const {captureWithText} = require('../support/contactScreenshots');
const {expect, setAirplaneMode, test} = require('../support/fixtures');
const {createOrganization} = require('../support/serverApi');

const IMPORT_CSV = `First Name,Last Name,Mobile Phone,City
Iñigo,Muñoz,+34 612 345 678,Bilbao
Grace,Liu,202-555-0143,Washington
Dana,Reed,555-123-0000,
,,,Boston
Peter,Novak,555-0143,
`;

test('contact lists', async ({openPhone}) => {
  const {organization, page} = await openDemoPhone(openPhone);
  await openPhone(organization.users[1]);

  await openSegment(page, 'Personal');
  await captureWithText(page, 'Amara Nwosu', 'personal');
  await getField(page, 'Name, number or extension').fill('dupre');
  await captureWithText(page, 'Dupré', 'personal-filtered');
  await getField(page, 'Name, number or extension').fill('zebra');
  await captureWithText(page, 'No results', 'personal-no-results');
  await pressButton(page, 'Clear search');
  await openSegment(page, 'Shared');
  await captureWithText(page, 'From Priya Nair', 'shared');
  await openSegment(page, 'Colleagues');
  await captureWithText(page, 'Ext. 203, 305 · Available', 'colleagues');
  await pressButton(page, 'Add');
  await captureWithText(page, 'Import from a file', 'add');
  await getRow(page, 'New contact').click();
  await captureWithText(page, 'First name', 'editor-new');
});

test('long list', async ({openPhone}) => {
  const {users} = await createOrganization();
  const names = [
    'Amara',
    'Bruno',
    'Dana',
    'Grace',
    'Hannah',
    'Luis',
    'Owen',
    'Peter',
    'Tom',
    'Zoë',
  ].flatMap(firstName =>
    ['Cole', 'Liu', 'Novak', 'Park'].map(
      lastName => `${firstName} ${lastName}`,
    ),
  );
  await importContacts(
    users[0],
    [
      'Name,Mobile Phone',
      ...names.map((name, index) => `${name},+1202555${1000 + index}`),
    ].join('\n'),
  );
  const page = await openPhone(users[0]);

  await openSegment(page, 'Personal');
  await captureWithText(page, 'Amara Cole', 'personal-long');
});

test('groups', async ({openPhone}) => {
  const {page} = await openDemoPhone(openPhone);

  await openSegment(page, 'Groups');
  await captureWithText(page, 'Key accounts', 'groups');
  await getRow(page, 'Key accounts').click();
  await captureWithText(page, 'Owen Park', 'group');
  await pressButton(page, 'Edit');
  await captureWithText(page, 'Edit group', 'group-editor');
  await setAirplaneMode(page, true);
  await captureWithText(page, 'Saving a group needs', 'group-editor-offline');
  await pressButton(page, 'Back');
  await captureWithText(page, 'changes to a group', 'group-offline');
});

test('group membership', async ({openPhone}) => {
  const {page} = await openDemoPhone(openPhone);
  await openProfile(page, 'Shared', 'Dana Reed');

  await chooseSheetAction(page, 'More', 'Add to group');
  await captureWithText(page, 'New group', 'group-membership');
});

test('profiles', async ({openPhone}) => {
  const {organization, page} = await openDemoPhone(openPhone);
  await completeCallWithDana(organization, page);
  await sendCustomerText(
    DANA_NUMBER,
    [organization.companyNumbers[0].e164],
    'Thursday at 10 works for us',
  );

  await openProfile(page, 'Shared', 'Dana Reed');
  await expect(page.getByText('Call ended')).not.toBeInViewport();
  await captureWithText(page, /^Incoming call/, 'profile');
  await pressButton(page, 'More');
  await captureWithText(page, 'Delete contact', 'profile-actions');
  await pressButton(page, 'Delete contact');
  await captureWithText(page, 'removed for everyone', 'delete');
  await confirmDialog(page, 'Cancel');
  await pressButton(page, 'Back');
  await openProfile(page, 'Colleagues', 'Priya Nair');
  await captureWithText(page, /^Chat ·/, 'colleague-profile');
});

test('editing and sharing', async ({openPhone}) => {
  const {page} = await openDemoPhone(openPhone);

  await openProfile(page, 'Personal', 'Maximiliane');
  await captureWithText(page, 'No calls or messages yet', 'profile-long-name');
  await pressButton(page, 'Share');
  await captureWithText(page, 'Another app', 'share');
  await page.getByRole('button', {name: 'Chosen colleagues'}).click();
  await page.getByRole('checkbox', {name: 'Marco Silva'}).click();
  await captureWithText(page, 'Share with', 'sharing');
  await setAirplaneMode(page, true);
  await captureWithText(page, 'Share with', 'sharing-offline');
  await setAirplaneMode(page, false);
  await pressButton(page, 'Save');
  await chooseSheetAction(page, 'Share', 'Organization');
  await captureWithText(page, 'It moves to Shared', 'share-organization');
  await confirmDialog(page, 'Cancel');
  await pressButton(page, 'Edit');
  await captureWithText(page, 'Edit contact', 'editor');
  await pressButton(page, 'Add phone');
  await getField(page, 'Phone 2').fill('555-0143');
  await getField(page, 'Email').fill('max at example');
  await pressButton(page, 'Save');
  await captureWithText(page, 'Enter an address', 'editor-invalid');
});

test('import', async ({openPhone}) => {
  const {page} = await openDemoPhone(openPhone);
  await openSegment(page, 'Personal');

  await chooseSheetAction(page, 'Add', 'Import from a file');
  await captureWithText(page, 'Bring your contacts', 'import');
  await chooseImportFile(page, 'invoices.csv', 'Invoice,Amount\n1,2');
  await captureWithText(page, 'Couldn’t import this file', 'import-failed');
  await chooseImportFile(page, 'contacts.csv', IMPORT_CSV);
  await captureWithText(page, '3 contacts imported', 'import-summary');
});
