const {listAlerts, waitForPushToken} = require('./support/accountActions');
const {
  answerCall,
  dialNumber,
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

test('acceptance 6: a blocked number does not ring or notify', async ({
  openPhone,
}) => {
  const {organization, rosa} = await openOffice(openPhone, 1);
  const blockedCaller = {e164: '+15559870000'};
  const firstCall = await placeCustomerCall(organization, blockedCaller);
  await answerCall(rosa);
  await firstCall.sendCommand('hangup');
  await openHistory(rosa);
  await pressLong(getButton(rosa, /^\(555\) 987-0000, Incoming/));
  await getButton(rosa, 'Block').click();
  await confirmDialog(rosa, 'Block');
  await expect(rosa.getByText('(555) 987-0000 is blocked')).toBeVisible();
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
    await answerCall(rosa);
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

test('a waiting call keeps ringing while the current one is parked, and is then answered', async ({
  openPhone,
}) => {
  const {organization, rosa} = await openCustomerCall(openPhone);
  await placeCustomerCall(organization, LUIS);
  await getButton(rosa, 'Back to current call').click();
  await expect(getButton(rosa, 'Accept call from Luis Ortega')).toBeVisible();

  await getButton(rosa, 'Park').click();
  await answerCall(rosa);

  await expectToHear(rosa, ['luis']);
});
