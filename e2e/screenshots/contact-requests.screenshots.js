const {captureSubmitStates} = require('../support/captureSubmitStates');
const {confirmDialog, pressButton} = require('../support/chatActions');
const {
  chooseImportFile,
  chooseSheetAction,
  createContact,
  getField,
  getRow,
  openBlockList,
  openProfile,
  openSegment,
} = require('../support/contactActions');
const {openDemoPhone} = require('../support/contactDemoData');
const {captureWithText} = require('../support/contactScreenshots');
const {expect, test} = require('../support/fixtures');
const {createOrganization, requestServer} = require('../support/serverApi');

const openSharing = async page => {
  await openProfile(page, 'Personal', 'Dana Reed');
  await chooseSheetAction(page, 'Share', 'Chosen colleagues');
};

test('saving a group', async ({openPhone}) => {
  const {page} = await openDemoPhone(openPhone);
  await openSegment(page, 'Groups');
  await chooseSheetAction(page, 'Add', 'New group');

  await pressButton(page, 'Save');
  await captureWithText(page, 'Enter a name', 'group-editor-invalid');
  await getField(page, 'Group name').fill('Suppliers');
  await pressButton(page, 'Back');
  await captureWithText(page, 'Discard changes?', 'discard');
  await confirmDialog(page, 'Keep editing');
  await captureSubmitStates(page, {
    name: 'contact-group-save',
    urlPattern: '**/contact-groups',
    submit: () => pressButton(page, 'Save'),
  });
});

test('deleting a group', async ({openPhone}) => {
  const {sam, page} = await openDemoPhone(openPhone);
  await openSegment(page, 'Groups');
  await getRow(page, 'Key accounts').click();

  await pressButton(page, 'Delete');
  await captureWithText(page, 'Delete Key accounts?', 'group-delete');
  await captureSubmitStates(page, {
    name: 'contact-group-delete',
    urlPattern: '**/contact-groups/*',
    submit: () => confirmDialog(page, 'Delete group'),
  });
  await expect(page.getByRole('alert')).toBeHidden();
  const {groups} = await requestServer('GET', '/contact-groups', {user: sam});
  await requestServer('DELETE', `/contact-groups/${groups[0].id}`, {user: sam});
  await captureWithText(page, 'Group deleted', 'group-unavailable');
});

test('sharing with no colleagues', async ({openPhone}) => {
  const {users} = await createOrganization({
    users: [{name: 'Sam Ortiz', extensions: ['204']}],
  });
  await createContact(users[0]);
  const page = await openPhone(users[0]);

  await openSharing(page);
  await captureWithText(page, 'No one else to choose', 'sharing-empty');
});

test('saving shares', async ({openPhone}) => {
  const {users} = await createOrganization();
  await createContact(users[0]);
  const page = await openPhone(users[0]);
  await openSharing(page);
  await page.getByRole('checkbox', {name: 'Mei Tanaka'}).click();

  await captureSubmitStates(page, {
    name: 'contact-sharing-save',
    urlPattern: '**/shares',
    submit: () => pressButton(page, 'Save'),
  });
});

test('blocking a contact', async ({openPhone}) => {
  const {page} = await openDemoPhone(openPhone);
  await openBlockList(page);
  await pressButton(page, 'Block a number or contact');
  await getRow(page, 'Amara Nwosu').click();

  await captureSubmitStates(page, {
    name: 'contact-block-confirmation',
    urlPattern: '**/block',
    submit: () => confirmDialog(page, 'Block'),
  });
});

test('uploading an import', async ({openPhone}) => {
  const page = await openPhone((await createOrganization()).users[0]);
  await openSegment(page, 'Personal');
  await pressButton(page, 'Import from a file');

  await captureSubmitStates(page, {
    name: 'contact-import-upload',
    urlPattern: '**/contact-imports',
    submit: () => chooseImportFile(page, 'contacts.csv', 'Name\nDana Reed'),
  });
});
