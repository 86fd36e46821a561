const {waitForCustomerCall} = require('./support/callActions');
const {confirmDialog, pressButton} = require('./support/chatActions');
const {sendCustomerText} = require('./support/chatApi');
const {
  DANA_FIELDS,
  DANA_NUMBER,
  MAIN_LINE,
  chooseSheetAction,
  createContact,
  getField,
  getRow,
  importContacts,
  listContacts,
  openProfile,
  openSegment,
} = require('./support/contactActions');
const {expect, setAirplaneMode, test} = require('./support/fixtures');
const {createOrganization, requestServer} = require('./support/serverApi');

const editCompany = async (page, company) => {
  await pressButton(page, 'Edit');
  await getField(page, 'Company').fill(company);
  await pressButton(page, 'Save');
  await expect(getField(page, 'Company')).toHaveCount(0);
};

test('acceptance 3: a contact is created, edited and deleted', async ({
  openPhone,
}) => {
  const [rosa] = (await createOrganization()).users;
  const page = await openPhone(rosa);

  await openSegment(page, 'Personal');
  await pressButton(page, 'Add a contact');
  await getField(page, 'First name').fill('Dana');
  await getField(page, 'Last name').fill('Reed');
  await getField(page, 'Phone').pressSequentially(DANA_NUMBER);
  await pressButton(page, 'Save');
  await expect(getRow(page, 'Dana Reed')).toContainText('(555) 123-0000');

  await getRow(page, 'Dana Reed').click();
  await editCompany(page, 'Harbor Dental');
  await expect
    .poll(() => listContacts(rosa))
    .toMatchObject([{...DANA_FIELDS, company: 'Harbor Dental'}]);
  await page.reload();
  await openProfile(page, 'Personal', 'Dana Reed');
  await expect(page.getByText('Harbor Dental · Only you')).toBeVisible();

  await chooseSheetAction(page, 'More', 'Delete contact');
  await confirmDialog(page, 'Delete');
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await expect.poll(() => listContacts(rosa)).toEqual([]);
});

test('an offline edit is sent on reconnecting, and merges with a colleague’s', async ({
  openPhone,
}) => {
  const [rosa, ben] = (await createOrganization()).users;
  const {id} = await createContact(rosa, {...DANA_FIELDS, scope: 'shared'});
  const page = await openPhone(rosa);
  await openProfile(page, 'Shared', 'Dana Reed');

  await setAirplaneMode(page, true);
  await editCompany(page, 'Harbor Dental');
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await requestServer('PATCH', `/contacts/${id}`, {
    user: ben,
    body: {notes: 'Prefers mornings'},
  });
  await setAirplaneMode(page, false);

  await expect
    .poll(() => listContacts(ben))
    .toMatchObject([{company: 'Harbor Dental', notes: 'Prefers mornings'}]);
});

test.describe('an invalid number in the editor', () => {
  const saveInvalidNumber = async openPhone => {
    const page = await openPhone((await createOrganization()).users[0]);
    await openSegment(page, 'Personal');
    await pressButton(page, 'Add a contact');
    await getField(page, 'Phone').fill('555-0143');
    await pressButton(page, 'Save');
    return page;
  };

  test('is explained', async ({openPhone}) => {
    const page = await saveInvalidNumber(openPhone);

    await expect(
      page.getByText('Enter the full number with its area code'),
    ).toBeVisible();
  });

  test('is not discarded without a question', async ({openPhone}) => {
    const page = await saveInvalidNumber(openPhone);

    await pressButton(page, 'Back');

    await expect(
      page.getByRole('alertdialog', {name: 'Discard changes?'}),
    ).toBeVisible();
  });
});

test('the letter index jumps through a long list', async ({openPhone}) => {
  const [rosa] = (await createOrganization()).users;
  const names = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap(letter => [
    `${letter}a Reed`,
    `${letter}o Reed`,
  ]);
  await importContacts(rosa, ['Name', ...names].join('\n'));
  const page = await openPhone(rosa);
  await openSegment(page, 'Personal');

  await page.getByRole('slider', {name: 'Jump to letter'}).click();

  await expect(getRow(page, 'Na Reed')).toBeInViewport();
});

test('a group holds a personal and a shared contact', async ({openPhone}) => {
  const [rosa, ben] = (await createOrganization()).users;
  await createContact(rosa);
  await createContact(ben, {firstName: 'Luis', scope: 'shared'});
  const page = await openPhone(rosa);

  await openSegment(page, 'Groups');
  await pressButton(page, 'Create a group');
  await getField(page, 'Group name').fill('Dentists');
  await page.getByRole('checkbox', {name: 'Dana Reed'}).click();
  await page.getByRole('checkbox', {name: 'Luis'}).click();
  await pressButton(page, 'Save');

  await expect(getRow(page, 'Dentists')).toContainText('2 contacts');
});

test('a call from a profile joins an earlier text in its history', async ({
  openPhone,
}) => {
  const organization = await createOrganization(MAIN_LINE);
  const [rosa] = organization.users;
  await sendCustomerText(
    DANA_NUMBER,
    [organization.companyNumbers[0].e164],
    'Thursday works',
  );
  await createContact(rosa);
  const page = await openPhone(rosa);
  await openProfile(page, 'Personal', 'Dana Reed');

  await pressButton(page, 'Call');
  await waitForCustomerCall(organization, DANA_NUMBER);
  await pressButton(page, 'End call');

  await expect(page.getByText(/^Outgoing call/)).toBeVisible();
  await expect(getRow(page, 'Thursday works')).toContainText('SMS');
});
