const fs = require('node:fs/promises');
const {
  placeCustomerCall,
  waitForCustomerCall,
} = require('./support/callActions');
const {
  completeCallWithDana,
  createNorthwind,
} = require('./support/callDemoData');
const {
  confirmDialog,
  getBubble,
  getButton,
  getChatRow,
  pressButton,
} = require('./support/chatActions');
const {
  createDirectChat,
  fillConversation,
  postMessage,
  sendCustomerText,
} = require('./support/chatApi');
const {
  DANA_FIELDS,
  DANA_NUMBER,
  chooseImportFile,
  chooseSheetAction,
  createContact,
  getField,
  getRow,
  importContacts,
  listContacts,
  openBlockList,
  openProfile,
  openSearch,
  openSegment,
} = require('./support/contactActions');
const {expect, setAirplaneMode, test} = require('./support/fixtures');
const {createOrganization, requestServer} = require('./support/serverApi');

const MAIN_LINE = {companyNumbers: [{label: 'Main line', extensions: ['100']}]};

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

  test('reaches only that colleague, read-only', async ({openPhone}) => {
    const {rosa, mei, benPage} = await shareWithBen(openPhone);

    await expect(
      benPage.getByText(`From ${rosa.name}`, {exact: true}),
    ).toBeVisible();
    await expect(getButton(benPage, 'Edit')).toHaveCount(0);
    expect(await listContacts(mei)).toEqual([]);
  });

  test('disappears when revoked', async ({openPhone}) => {
    const {ben, rosaPage, benPage} = await shareWithBen(openPhone);

    await toggleShare(rosaPage, ben);

    await expect(benPage.getByText('Contact unavailable')).toBeVisible();
  });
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

test('an import adds contacts and names the row that it skipped', async ({
  openPhone,
}) => {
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

  await expect(page.getByText('1 contact imported')).toBeVisible();
  await expect(page.getByText('Line 3')).toBeVisible();
  await expect(page.getByText('Already in your contacts')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getRow(page, 'Iñigo Muñoz')).toBeVisible();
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

test('a profile dials its contact, and then lists the call beside an earlier text', async ({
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

test('a call from a blocked number appears in the log', async ({openPhone}) => {
  const organization = await createOrganization(MAIN_LINE);
  const page = await openPhone(organization.users[0]);
  await openBlockList(page);
  await pressButton(page, 'Block a number');
  await getField(page, 'Name or number').fill('555 987 0000');
  await getRow(page, '\\(555\\) 987-0000').click();
  await confirmDialog(page, 'Block');
  await expect(getButton(page, 'Unblock (555) 987-0000')).toBeVisible();

  await placeCustomerCall(organization, {e164: '+15559870000', tone: 'luis'});
  await expect
    .poll(
      async () =>
        (
          await requestServer('GET', '/blocked-attempts', {
            user: organization.users[0],
          })
        ).attempts,
    )
    .toHaveLength(1);
  await page.getByRole('tab', {name: 'Log'}).click();

  await expect(page.getByText('Call blocked')).toBeVisible();
});

test('a search result opens at a message 5,000 back', async ({openPhone}) => {
  const [rosa, ben] = (await createOrganization()).users;
  const conversation = await createDirectChat(ben, rosa);
  await postMessage(ben, conversation, 'Meet at the café at noon');
  await fillConversation(conversation, 5000, ben);
  const page = await openPhone(rosa);

  await openSearch(page);
  await getField(page, 'Search').fill('CAFE');
  await expect(page.getByTestId('highlight')).toHaveText('café');
  await page.getByTestId('highlight').click();

  await expect(getBubble(page, 'Meet at the café at noon')).toBeInViewport();
});

test('a transcript result opens at its line', async ({openPhone}) => {
  const organization = await createNorthwind();
  const [sam] = organization.users;
  const page = await openPhone(sam);
  await completeCallWithDana(organization, page);
  await expect
    .poll(
      async () =>
        (await requestServer('GET', '/search?query=owen', {user: sam})).calls
          .items,
    )
    .toHaveLength(1);
  await page.setViewportSize({width: 320, height: 568});

  await openSearch(page);
  await getField(page, 'Search').fill('owen');
  await page.getByRole('button', {name: '00:27'}).click();

  await expect(page.getByText('00:27', {exact: true})).toBeInViewport();
});

test('offline, search covers the cache and says so', async ({openPhone}) => {
  const [rosa, ben] = (await createOrganization()).users;
  await postMessage(
    ben,
    await createDirectChat(ben, rosa),
    'Dana called twice',
  );
  await createContact(rosa);
  const page = await openPhone(rosa);
  await expect(getChatRow(page, ben.name)).toBeVisible();
  await openSegment(page, 'Personal');
  await expect(getRow(page, 'Dana Reed')).toBeVisible();

  await setAirplaneMode(page, true);
  await openSearch(page);
  await getField(page, 'Search').fill('dana');

  await expect(
    page.getByText('Searching only what’s saved on this phone.'),
  ).toBeVisible();
  await expect(page.getByTestId('highlight')).toHaveText(['Dana', 'Dana']);
});
