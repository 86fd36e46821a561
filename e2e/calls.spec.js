const {listAlerts, waitForPushToken} = require('./support/accountActions');
const {
  acceptCall,
  countDecodedFrames,
  dialNumber,
  expectNoCallScreen,
  getButton,
  getSwitch,
  openHistory,
  placeCustomerCall,
  readSystemCallLog,
  setCallTimeouts,
} = require('./support/callActions');
const {expectToHear} = require('./support/callAudio');
const {
  DANA,
  LUIS,
  openColleagueCall,
  openCustomerCall,
  openOffice,
} = require('./support/callOffice');
const {confirmDialog, pressLong} = require('./support/chatActions');
const {expect, openTab, test} = require('./support/fixtures');
const {requestServer} = require('./support/serverApi');

const PARK_SLOT_COUNT = 10;

const transferToBen = async (page, actionName) => {
  await getButton(page, 'Transfer').click();
  await getButton(page, /^Ben Okafor/).click();
  await getButton(page, new RegExp(`^${actionName}`)).click();
};

test('acceptance 6: a blocked number does not ring or notify', async ({
  openPhone,
}) => {
  const {organization, rosa} = await openOffice(openPhone, 1);
  const blockedCaller = {e164: '+15559870000'};
  const firstCall = await placeCustomerCall(organization, blockedCaller);
  await acceptCall(rosa);
  await firstCall.sendCommand('hangup');
  await openHistory(rosa);
  await pressLong(getButton(rosa, /^\(555\) 987-0000, Incoming/));
  await getButton(rosa, 'Block').click();
  await confirmDialog(rosa, 'Block');
  await expect(rosa.getByText('(555) 987-0000 blocked')).toBeVisible();
  await openTab(rosa, 'Chats');
  await waitForPushToken(rosa);

  await (
    await placeCustomerCall(organization, blockedCaller)
  ).expectState('ended');
  // A later call proves that every event about the blocked one has arrived.
  await placeCustomerCall(organization, DANA);
  await expect(rosa.getByRole('heading', {name: 'Dana Reed'})).toBeVisible();

  const {reportedCalls} = await readSystemCallLog(rosa);
  expect(reportedCalls.map(call => call.handle)).toEqual([
    blockedCaller.e164,
    DANA.e164,
  ]);
  expect(await listAlerts(rosa)).toEqual([]);
  const history = await requestServer('GET', '/calls', {
    user: organization.users[0],
  });
  expect(history).toMatchObject({
    calls: [{direction: 'in'}],
    unseenMissedCount: 0,
  });
});

test('acceptance 12: with the recents toggle off, a call is absent from system recents', async ({
  openPhone,
}) => {
  const {organization, rosa} = await openOffice(openPhone, 1);
  await setCallTimeouts(organization, {ringMs: 500});
  const makeCall = async extension => {
    await dialNumber(rosa, extension);
    await expect(rosa.getByText('Leaving a voicemail')).toBeVisible();
    await getButton(rosa, 'End call').click();
  };
  await makeCall('201');

  await openTab(rosa, 'Settings');
  await getSwitch(rosa, 'Show calls in system recents').click();
  await expect(
    getSwitch(rosa, 'Show calls in system recents'),
  ).not.toBeChecked();
  await makeCall('202');

  expect(await readSystemCallLog(rosa)).toMatchObject({
    settings: {showInRecents: false},
    recents: [{name: 'Ben Okafor'}],
  });
});

test.describe('hold', () => {
  test('a held colleague hears music and no tone, until resumed', async ({
    openPhone,
  }) => {
    const {rosa, ben} = await openColleagueCall(openPhone);

    await getSwitch(rosa, 'Hold').click();
    await expectToHear(ben, ['music']);
    await expectToHear(rosa, []);

    await getSwitch(rosa, 'Hold').click();
    await expectToHear(ben, ['rosa']);
  });

  test('a muted call is still muted after a second call', async ({
    openPhone,
  }) => {
    const {organization, rosa, dana} = await openCustomerCall(openPhone);
    await getSwitch(rosa, 'Mute').click();
    const luis = await placeCustomerCall(organization, LUIS);
    await acceptCall(rosa);
    await expectToHear(rosa, ['luis']);
    await luis.expectToHear(['rosa']);

    await getButton(rosa, 'End call').click();
    await expect(rosa.getByRole('heading', {name: 'Dana Reed'})).toBeVisible();
    await getSwitch(rosa, 'Hold').click();

    await expectToHear(rosa, ['dana']);
    await expect(getSwitch(rosa, 'Mute')).toBeChecked();
    await dana.expectToHear([]);
  });
});

test.describe('transfer', () => {
  test('a blind transfer connects the customer to the colleague', async ({
    openPhone,
  }) => {
    const {rosa, ben, dana} = await openCustomerCall(openPhone, 2);

    await transferToBen(rosa, 'Transfer now');
    await expect(ben.getByText('Transferred by Rosa Alvarez')).toBeVisible();
    await acceptCall(ben);

    await expectToHear(ben, ['dana']);
    await dana.expectToHear(['ben']);
    await expectNoCallScreen(rosa);
  });

  test('an attended transfer keeps the consultation from the customer', async ({
    openPhone,
  }) => {
    const {rosa, ben, dana} = await openCustomerCall(openPhone, 2);
    await transferToBen(rosa, 'Ask first');
    await acceptCall(ben);
    await expectToHear(ben, ['rosa']);
    await dana.expectToHear([]);

    await getButton(rosa, 'Complete transfer').click();

    await expectToHear(ben, ['dana']);
    await expect(ben.getByRole('heading', {name: 'Dana Reed'})).toBeVisible();
    await expectNoCallScreen(rosa);
  });

  test('a transfer completed while the colleague rings returns when they decline', async ({
    openPhone,
  }) => {
    const {rosa, ben} = await openCustomerCall(openPhone, 2);
    await transferToBen(rosa, 'Ask first');
    await getButton(rosa, 'Complete transfer').click();
    await expect(ben.getByText('Transferred by Rosa Alvarez')).toBeVisible();

    await getButton(ben, 'Decline').click();

    await expect(rosa.getByText('Your transfer wasn’t answered')).toBeVisible();
    await acceptCall(rosa);
    await expectToHear(rosa, ['dana']);
    await expectNoCallScreen(ben);
  });
});

test.describe('park', () => {
  test('a colleague picks up a parked call from its indicator', async ({
    openPhone,
  }) => {
    const {rosa, ben, dana} = await openCustomerCall(openPhone, 2);

    await getButton(rosa, 'Park').click();
    await expect(rosa.getByText('Parked in slot 1')).toBeVisible();
    await dana.expectToHear([]);
    await getButton(ben, 'Pick up Dana Reed from slot 1').click();

    await expectToHear(ben, ['dana']);
    await dana.expectToHear(['ben']);
    await expect(getButton(rosa, /^Pick up/)).toHaveCount(0);
  });

  test('a parked call rings the parker back', async ({openPhone}) => {
    const {organization, rosa} = await openOffice(openPhone, 1);
    await setCallTimeouts(organization, {parkMs: 500});
    await placeCustomerCall(organization, DANA);
    await acceptCall(rosa);

    await getButton(rosa, 'Park').click();

    await expect(
      rosa.getByText('Nobody picked up this parked call'),
    ).toBeVisible();
  });

  test('with ten calls parked, an eleventh gets "No free park slot" and goes on', async ({
    openPhone,
  }) => {
    const {organization, rosa} = await openOffice(openPhone, 1);
    for (let slot = 1; slot <= PARK_SLOT_COUNT; slot++) {
      await placeCustomerCall(organization, {e164: `+1415555${1000 + slot}`});
      await acceptCall(rosa);
      await getButton(rosa, 'Park').click();
      await expect(getButton(rosa, /^Pick up/)).toHaveCount(slot);
    }
    await placeCustomerCall(organization, DANA);
    await acceptCall(rosa);

    await getButton(rosa, 'Park').click();

    await expect(rosa.getByText('No free park slot')).toBeVisible();
    await expectToHear(rosa, ['dana']);
  });
});

test('acceptance 7: the organizer removes one of three, whose call ends, and the list shows 2', async ({
  openPhone,
}) => {
  const {rosa, ben, mei} = await openColleagueCall(openPhone, 3);
  await getButton(rosa, 'Add').click();
  await rosa.getByRole('checkbox', {name: /^Mei Tanaka/}).click();
  await getButton(rosa, 'Add 1 person').click();
  await acceptCall(mei);
  await expectToHear(mei, ['rosa', 'ben']);
  await expect(getButton(ben, /^Remove/)).toHaveCount(0);

  await getButton(rosa, 'Remove Mei Tanaka').click();
  await getButton(rosa, 'Remove').click();

  await expectNoCallScreen(mei);
  await expect(rosa.getByRole('listitem')).toHaveCount(2);
  await expectToHear(mei, []);
  await expectToHear(ben, ['rosa']);
});

test('video turned on mid-call is decoded on both sides', async ({
  openPhone,
}) => {
  const {rosa, ben} = await openColleagueCall(openPhone);

  await getSwitch(rosa, 'Video').click();
  await getSwitch(ben, 'Video').click();

  await expect
    .poll(() => countDecodedFrames(ben, 'Rosa Alvarez'))
    .toBeGreaterThan(10);
  await expect
    .poll(() => countDecodedFrames(rosa, 'Ben Okafor'))
    .toBeGreaterThan(10);
});
