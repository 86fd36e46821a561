const {
  answerCall,
  dialNumber,
  expectNoToast,
  getButton,
  openHistory,
  placeCustomerCall,
  typeNumber,
} = require('../support/callActions');
const {
  completeCallWithDana,
  DANA,
  openSam,
} = require('../support/callDemoData');
const {LOAD_STATES} = require('../support/captureLoadStates');
const {captureScreen} = require('../support/captureScreen');
const {expect, openTab, setAirplaneMode, test} = require('../support/fixtures');
const {createOrganization} = require('../support/serverApi');

const COLLEAGUES_REQUEST = /\/colleagues(\?|$)/;

const PICKER_STATES = [
  ...LOAD_STATES,
  {
    name: 'empty',
    handleRoute: route => route.continue(),
    getIndicator: page => page.getByText('No one else to choose'),
  },
];

const failRequests = (page, urlPattern) =>
  page.route(urlPattern, route => route.abort());

const captureWithAlert = async (page, name) => {
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, name);
};

for (const {name, handleRoute, getIndicator} of PICKER_STATES) {
  test(`${name} pickers`, async ({openPhone}) => {
    const organization = await createOrganization({
      users: [{name: 'Sam Ortiz', department: 'Sales', extensions: ['204']}],
      companyNumbers: [{label: 'Main line', extensions: ['204']}],
    });
    const sam = await openPhone(organization.users[0], {
      preparePage: page => page.route(COLLEAGUES_REQUEST, handleRoute),
    });
    const capturePicker = async (buttonName, screenName) => {
      await getButton(sam, buttonName).click();
      await expect(getIndicator(sam)).toBeVisible();
      await captureScreen(sam, `${screenName}-${name}`);
      await getButton(sam, 'Back').click();
    };

    await openTab(sam, 'Calls');
    await capturePicker('New conference', 'new-conference');
    await placeCustomerCall(organization, DANA);
    await answerCall(sam);
    await capturePicker('Transfer', 'transfer');
    await capturePicker('Add', 'conference-add');
  });
}

test('a picker without colleagues', async ({openPhone}) => {
  const {users} = await createOrganization();
  const page = await openPhone(users[0], {
    preparePage: newPage => failRequests(newPage, COLLEAGUES_REQUEST),
  });

  await openTab(page, 'Calls');
  await getButton(page, 'New conference').click();
  await page.getByRole('textbox').fill('4155550134');
  await expect(page.getByRole('checkbox', {name: /555-0134/})).toBeVisible();
  await captureWithAlert(page, 'new-conference-colleagues-failed');
});

test('a failed history refresh', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await completeCallWithDana(organization, sam);
  await openHistory(sam);
  await expect(getButton(sam, /^Transcript of/)).toBeVisible();
  await expectNoToast(sam);

  await failRequests(sam, /\/calls\?/);
  await sam.reload();
  await openHistory(sam);
  await captureWithAlert(sam, 'calls-refresh-failed');
});

test('keypad states', async ({openPhone}) => {
  const {sam} = await openSam(openPhone);

  await failRequests(sam, /\/calls$/);
  await dialNumber(sam, '5551230000');
  await captureWithAlert(sam, 'keypad-failed');
  await expectNoToast(sam);
  await openHistory(sam);
  await typeNumber(sam, '911');
  await captureWithAlert(sam, 'keypad-emergency');
});

test('failed call commands', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await placeCustomerCall(organization, DANA);

  await failRequests(sam, /\/answer$/);
  await getButton(sam, 'Accept').click();
  await captureWithAlert(sam, 'ringing-failed');
  await sam.unrouteAll();
  await answerCall(sam);
  await expectNoToast(sam);
  await failRequests(sam, /\/park$/);
  await getButton(sam, 'Park').click();
  await captureWithAlert(sam, 'in-call-failed');
});

test('ringing offline', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await placeCustomerCall(organization, DANA);
  await expect(getButton(sam, 'Accept')).toBeVisible();

  await setAirplaneMode(sam, true);
  await expect(sam.getByText(/Reconnecting…$/)).toBeVisible();
  await captureScreen(sam, 'ringing-offline');
});

test('in a call offline', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await placeCustomerCall(organization, DANA);
  await answerCall(sam);

  await setAirplaneMode(sam, true);
  await expect(sam.getByRole('status', {name: /Offline$/})).toBeVisible();
  await captureScreen(sam, 'in-call-offline');
  await getButton(sam, 'Add').click();
  await captureWithAlert(sam, 'conference-add-offline');
});

test('no outside calls', async ({openPhone}) => {
  const {sam} = await openSam(openPhone, {
    // The dev server always has a trunk, so the capability is rewritten in each response.
    preparePage: page =>
      page.route(/\/(me|auth\/[\w-]+)$/, async route => {
        const response = await route.fetch();
        const body = (await response.text()).replace(
          '"outsideCalls":true',
          '"outsideCalls":false',
        );
        await route.fulfill({response, body});
      }),
  });

  await typeNumber(sam, '');
  await expect(sam.getByText(/^Outside calls are not set up/)).toBeVisible();
  await captureScreen(sam, 'keypad-no-outside-calls');
  await openTab(sam, 'Settings');
  await getButton(sam, /^Also ring my mobile/).click();
  await captureScreen(sam, 'mobile-no-outside-calls');
});
