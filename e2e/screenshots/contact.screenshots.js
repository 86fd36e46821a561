const {placeCustomerCall} = require('../support/callActions');
const {completeCallWithDana} = require('../support/callDemoData');
const {captureScreen} = require('../support/captureScreen');
const {confirmDialog, pressButton} = require('../support/chatActions');
const {sendCustomerText} = require('../support/chatApi');
const {
  DANA_NUMBER,
  chooseImportFile,
  chooseSheetAction,
  getField,
  getRow,
  importContacts,
  openBlockList,
  openProfile,
  openSearch,
  openSegment,
} = require('../support/contactActions');
const {
  BLOCKED_NUMBER,
  createContactDemo,
} = require('../support/contactDemoData');
const {expect, setAirplaneMode, test} = require('../support/fixtures');
const {createOrganization, requestServer} = require('../support/serverApi');

const CONTACT_REQUESTS =
  /\/(contacts|contact-groups|blocks|blocked-attempts|search|history)(\?|$)/;

const IMPORT_CSV = `First Name,Last Name,Mobile Phone,City
Iñigo,Muñoz,+34 612 345 678,Bilbao
Grace,Liu,202-555-0143,Washington
Dana,Reed,555-123-0000,
,,,Boston
Peter,Novak,555-0143,
`;

/** Captures the screen once text is on it. */
const captureWithText = async (page, text, name) => {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `contact-${name}`);
};

const openDemoPhone = async openPhone => {
  const demo = await createContactDemo();
  return {...demo, page: await openPhone(demo.sam)};
};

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
});

test('profiles and search', async ({openPhone}) => {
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
  await chooseSheetAction(page, 'More', 'Delete contact');
  await captureWithText(page, 'removed for everyone', 'delete');
  await confirmDialog(page, 'Cancel');
  await pressButton(page, 'Back');
  await openProfile(page, 'Colleagues', 'Priya Nair');
  await captureWithText(page, /^Chat ·/, 'colleague-profile');
  await pressButton(page, 'Back');

  await openSearch(page);
  await captureWithText(page, 'Search everything', 'search-start');
  await getField(page, 'Search').fill('harbor');
  await captureWithText(page, 'wiring', 'search');
  await getField(page, 'Search').fill('invoice');
  await captureWithText(page, '00:06', 'search-transcript');
  await pressButton(page, 'Person');
  await captureWithText(page, 'Field service', 'search-person');
  await getRow(page, 'Marco Silva').click();
  await captureWithText(page, 'No results', 'search-no-results');
  await pressButton(page, 'Clear filters');
  await getField(page, 'Search').fill('harbor');
  await setAirplaneMode(page, true);
  await captureWithText(page, 'saved on this phone', 'search-offline');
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
  await pressButton(page, 'Save');
  await pressButton(page, 'Edit');
  await captureWithText(page, 'Edit contact', 'editor');
  await pressButton(page, 'Add phone');
  await getField(page, 'Phone 2').fill('555-0143');
  await getField(page, 'Email').fill('max at example');
  await pressButton(page, 'Save');
  await captureWithText(page, 'Enter an address', 'editor-invalid');
});

test('offline and refused edits', async ({openPhone}) => {
  const {organization, dana, page} = await openDemoPhone(openPhone);
  await openProfile(page, 'Shared', 'Dana Reed');

  await setAirplaneMode(page, true);
  await pressButton(page, 'Edit');
  await getField(page, 'Notes').fill('Prefers mornings');
  await pressButton(page, 'Save');
  await captureWithText(page, 'Waiting to sync', 'profile-offline');
  await pressButton(page, 'Back');
  await captureWithText(page, 'Edits sync', 'offline');
  await requestServer('DELETE', `/contacts/${dana.id}`, {
    user: organization.users[1],
  });
  await setAirplaneMode(page, false);
  await captureWithText(page, 'Couldn’t save Dana Reed', 'edit-refused');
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

test('block list', async ({openPhone}) => {
  const {organization, page} = await openDemoPhone(openPhone);
  await placeCustomerCall(organization, {e164: BLOCKED_NUMBER, tone: 'luis'});

  await openBlockList(page);
  await captureWithText(page, 'Hannah Cole', 'block-list');
  await getRow(page, '\\(555\\) 987').click();
  await captureWithText(page, 'No calls or messages yet', 'number-profile');
  await pressButton(page, 'Back');
  await page.getByRole('tab', {name: 'Log'}).click();
  await captureWithText(page, 'Call blocked', 'block-log');
  await pressButton(page, 'Block a number or contact');
  await captureWithText(page, 'Amara Nwosu', 'block-number');
});

test('empty states', async ({openPhone}) => {
  const {users} = await createOrganization({
    users: [{name: 'Sam Ortiz', extensions: ['204']}],
  });
  const page = await openPhone(users[0]);

  for (const segment of ['Personal', 'Shared', 'Colleagues', 'Groups']) {
    await openSegment(page, segment);
    await captureWithText(
      page,
      /^No (contacts yet|shared contacts|colleagues yet|groups yet)$/,
      `${segment.toLowerCase()}-empty`,
    );
  }
  await openBlockList(page);
  await captureWithText(page, 'No one is blocked', 'block-list-empty');
  await page.getByRole('tab', {name: 'Log'}).click();
  await captureWithText(page, 'Nothing blocked yet', 'block-log-empty');
});

test('loading state', async ({openPhone}) => {
  const {users} = await createOrganization();
  const page = await openPhone(users[0], {
    preparePage: phonePage => phonePage.route(CONTACT_REQUESTS, () => {}),
  });

  await openSegment(page, 'Personal');
  await captureWithText(page, 'Personal', 'loading');
});

test('failed states', async ({openPhone}) => {
  const {users} = await createOrganization();
  const page = await openPhone(users[0], {
    preparePage: phonePage =>
      phonePage.route(CONTACT_REQUESTS, route => route.abort()),
  });

  await openSegment(page, 'Personal');
  await captureWithText(page, 'Couldn’t load contacts', 'failed');
  await openProfile(page, 'Colleagues', 'Mei Tanaka');
  await captureWithText(page, 'Retry', 'history-failed');
  await pressButton(page, 'Back');
  await openSearch(page);
  await getField(page, 'Search').fill('harbor');
  await captureWithText(page, 'Couldn’t search', 'search-failed');
});
