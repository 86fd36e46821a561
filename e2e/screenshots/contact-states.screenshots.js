const {openSetting} = require('../support/accountActions');
const {getSwitch} = require('../support/callActions');
const {LOAD_STATES} = require('../support/captureLoadStates');
const {captureScreen} = require('../support/captureScreen');
const {confirmDialog, pressButton} = require('../support/chatActions');
const {
  DANA_FIELDS,
  chooseSheetAction,
  createContact,
  getField,
  getRow,
  openBlockList,
  openProfile,
  openSearch,
  openSegment,
} = require('../support/contactActions');
const {openDemoPhone} = require('../support/contactDemoData');
const {captureWithText} = require('../support/contactScreenshots');
const {
  expect,
  openTab,
  refusePermission,
  setAirplaneMode,
  test,
} = require('../support/fixtures');
const {enlargeText} = require('../support/largeText');
const {createOrganization, requestServer} = require('../support/serverApi');

const CONTACT_REQUESTS =
  /\/(contacts|colleagues|contact-groups|blocks|blocked-attempts|search|history)(\?|$)/;

for (const {name, handleRoute, getIndicator} of LOAD_STATES) {
  const captureState = async (page, screenName) => {
    await expect(getIndicator(page)).toBeVisible();
    await captureScreen(page, `contact-${screenName}-${name}`);
  };

  test(`${name} lists`, async ({openPhone}) => {
    const page = await openPhone((await createOrganization()).users[0], {
      preparePage: phonePage => phonePage.route(CONTACT_REQUESTS, handleRoute),
    });

    for (const segment of ['Personal', 'Shared', 'Colleagues', 'Groups']) {
      await openSegment(page, segment);
      await captureState(page, segment.toLowerCase());
    }
    await chooseSheetAction(page, 'Add', 'New group');
    await expect(getField(page, 'Group name')).toBeVisible();
    await captureState(page, 'group-editor');
    await pressButton(page, 'Back');
    await openTab(page, 'Calls');
    await pressButton(page, 'New conference');
    await captureState(page, 'picker');
    await pressButton(page, 'Back');
    await openBlockList(page);
    await captureState(page, 'block-list');
    await page.getByRole('tab', {name: 'Log'}).click();
    await captureState(page, 'block-log');
    await pressButton(page, 'Block a number or contact');
    await expect(getField(page, 'Name or number')).toBeVisible();
    await captureState(page, 'block-number');
  });

  test(`${name} colleagues to share with`, async ({openPhone}) => {
    const {users} = await createOrganization();
    await createContact(users[0]);
    const page = await openPhone(users[0], {
      preparePage: phonePage => phonePage.route('**/colleagues', handleRoute),
    });

    await openProfile(page, 'Personal', 'Dana Reed');
    await chooseSheetAction(page, 'Share', 'Chosen colleagues');
    await expect(getField(page, 'Name or extension')).toBeVisible();
    await captureState(page, 'sharing');
  });

  test(`${name} history and search`, async ({openPhone}) => {
    const page = await openPhone((await createOrganization()).users[0]);
    await page.route(/\/(search|history)\?/, handleRoute);

    await openProfile(page, 'Colleagues', 'Mei Tanaka');
    await captureState(page, 'history');
    await pressButton(page, 'Back');
    await openSearch(page);
    await getField(page, 'Search').fill('harbor');
    await captureState(page, 'search');
  });
}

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
  await pressButton(page, 'Create a group');
  await captureWithText(page, 'No contacts to choose', 'group-editor-empty');
  await getField(page, 'Group name').fill('Suppliers');
  await pressButton(page, 'Save');
  await getRow(page, 'Suppliers').click();
  await captureWithText(page, 'No one is in this group', 'group-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'Calls');
  await pressButton(page, 'New conference');
  await captureWithText(page, 'No one else to choose', 'picker-empty');
  await pressButton(page, 'Back');
  await openBlockList(page);
  await captureWithText(page, 'No one is blocked', 'block-list-empty');
  await page.getByRole('tab', {name: 'Log'}).click();
  await captureWithText(page, 'Nothing blocked yet', 'block-log-empty');
  await pressButton(page, 'Block a number or contact');
  await captureWithText(page, 'with its area code', 'block-number-empty');
});

test('offline and refused edits', async ({openPhone}) => {
  const {organization, dana, page} = await openDemoPhone(openPhone);
  await openProfile(page, 'Shared', 'Dana Reed');

  await setAirplaneMode(page, true);
  await pressButton(page, 'Edit');
  await getField(page, 'Notes').fill('Prefers mornings');
  await captureWithText(page, 'This will sync', 'editor-offline');
  await pressButton(page, 'Save');
  await captureWithText(page, 'Waiting to sync', 'profile-offline');
  await pressButton(page, 'Back');
  await captureWithText(page, 'Edits sync', 'offline');
  await pressButton(page, 'Add');
  await captureWithText(page, 'Needs a connection', 'add-offline');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await requestServer('DELETE', `/contacts/${dana.id}`, {
    user: organization.users[1],
  });
  await setAirplaneMode(page, false);
  await captureWithText(page, 'Couldn’t save Dana Reed', 'edit-refused');
});

test('a contact deleted by a colleague', async ({openPhone}) => {
  const {organization, dana, page} = await openDemoPhone(openPhone);
  await openProfile(page, 'Shared', 'Dana Reed');

  await requestServer('DELETE', `/contacts/${dana.id}`, {
    user: organization.users[1],
  });
  await captureWithText(page, 'Contact unavailable', 'unavailable');
});

test('offline import and notifications', async ({openPhone}) => {
  const page = await openPhone((await createOrganization()).users[0]);
  await openSegment(page, 'Personal');
  await pressButton(page, 'Import from a file');

  await setAirplaneMode(page, true);
  await captureWithText(page, 'Importing needs', 'import-offline');
  await setAirplaneMode(page, false);
  await pressButton(page, 'Back');
  await openSetting(page, 'Notifications');
  await expect(getSwitch(page, 'Show previews')).toBeEnabled();
  await setAirplaneMode(page, true);
  await expect(getSwitch(page, 'Show previews')).toBeDisabled();
  await captureScreen(page, 'notifications-offline');
});

test('large text', async ({openPhone}) => {
  const {page} = await openDemoPhone(openPhone);
  await enlargeText(page);

  await openSegment(page, 'Personal');
  await captureWithText(page, 'Amara Nwosu', 'personal-large-text');
  await openProfile(page, 'Shared', 'Dana Reed');
  await captureWithText(page, 'Shared with everyone', 'profile-large-text');
  await pressButton(page, 'Edit');
  await captureWithText(page, 'Edit contact', 'editor-large-text');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openBlockList(page);
  await captureWithText(page, 'Hannah Cole', 'block-list-large-text');
  await pressButton(page, 'Back');
  await openSearch(page);
  await getField(page, 'Search').fill('harbor');
  await captureWithText(page, 'Owen Park', 'search-large-text');
});

test('large text and a long name', async ({openPhone}) => {
  const {users} = await createOrganization();
  await createContact(users[0], {
    ...DANA_FIELDS,
    firstName: 'Maximiliane',
    lastName: 'Featherstonehaugh-Ortega',
  });
  const page = await openPhone(users[0]);
  await enlargeText(page);

  await openSegment(page, 'Personal');
  await captureWithText(page, 'Featherstonehaugh', 'long-name-large-text');
  await getRow(page, 'Maximiliane').click();
  await captureWithText(page, 'No calls or', 'profile-long-name-large-text');
  await pressButton(page, 'More');
  await captureWithText(page, 'Delete contact', 'profile-actions-large-text');
  await pressButton(page, 'Delete contact');
  await captureWithText(page, /^Delete Max/, 'delete-large-text');
  await confirmDialog(page, 'Cancel');
  await chooseSheetAction(page, 'Share', 'Chosen colleagues');
  await captureWithText(page, 'Share with', 'sharing-large-text');
});

test('battery warning', async ({openPhone}) => {
  const page = await openPhone((await createOrganization()).users[0]);
  await refusePermission(page, 'battery');
  await page.reload();

  await expect(page.getByText('Battery saving')).toBeVisible();
  await captureScreen(page, 'notifications-battery');
  await enlargeText(page);
  await captureScreen(page, 'notifications-battery-large-text');
});
