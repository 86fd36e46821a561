const {
  answerCall,
  dialNumber,
  expectNoCallScreen,
  getButton,
  getSwitch,
  openHistory,
  openTonePhones,
  readSystemCallLog,
  setCallTimeouts,
  typeNumber,
} = require('./support/callActions');
const {expectToHear} = require('./support/callAudio');
const {
  expect,
  refusePermission,
  setAirplaneMode,
  test,
} = require('./support/fixtures');
const {createOrganization} = require('./support/serverApi');

const openBenAndMei = async openPhone => {
  const organization = await createOrganization();
  const [ben, mei] = await openTonePhones(
    openPhone,
    organization.users.slice(1),
  );
  return {organization, ben, mei};
};

test.describe('a call between colleagues', () => {
  test('carries each side’s tone to the other', async ({openPhone}) => {
    const {ben, mei} = await openBenAndMei(openPhone);

    await dialNumber(ben, '202');
    await expect(mei.getByRole('heading', {name: 'Ben Okafor'})).toBeVisible();
    await expect(mei.getByText('For Sales · Ext. 202')).toBeVisible();
    await answerCall(mei);

    await expectToHear(ben, ['mei']);
    await expectToHear(mei, ['ben']);
  });

  test('ends in both histories', async ({openPhone}) => {
    const {ben, mei} = await openBenAndMei(openPhone);
    await dialNumber(ben, '202');
    await answerCall(mei);

    await getButton(ben, 'End call').click();

    await expectNoCallScreen(mei);
    await openHistory(ben);
    await openHistory(mei);
    await expect(getButton(ben, /^Mei Tanaka, Outgoing, \d+ s/)).toBeVisible();
    await expect(
      getButton(mei, /^Ben Okafor, Incoming, Ext. 202 · \d+ s/),
    ).toBeVisible();
  });

  test('is silent for the other side while muted', async ({openPhone}) => {
    const {ben, mei} = await openBenAndMei(openPhone);
    await dialNumber(ben, '202');
    await answerCall(mei);
    await expectToHear(mei, ['ben']);

    await getSwitch(ben, 'Mute').click();
    await expectToHear(mei, []);

    await getSwitch(ben, 'Mute').click();
    await expectToHear(mei, ['ben']);
  });

  test('stops ringing when canceled, and leaves one missed call', async ({
    openPhone,
  }) => {
    const {ben, mei} = await openBenAndMei(openPhone);
    await dialNumber(mei, '201');
    await expect(getButton(ben, 'Accept')).toBeVisible();

    await getButton(mei, 'End call').click();

    await expectNoCallScreen(ben);
    expect((await readSystemCallLog(ben)).ringingCallIds).toEqual([]);
    await expect(ben.getByRole('tab', {name: 'Calls, 1 new'})).toBeVisible();
    await openHistory(ben);
    await expect(getButton(ben, /^Mei Tanaka, Incoming, Missed/)).toHaveCount(
      1,
    );
  });

  test('goes to voicemail when declined', async ({openPhone}) => {
    const {ben, mei} = await openBenAndMei(openPhone);
    await dialNumber(ben, '202');

    await getButton(mei, 'Decline').click();

    await expectNoCallScreen(mei);
    await expect(ben.getByText('Leaving a voicemail')).toBeVisible();
  });

  test('stops ringing at the timeout', async ({openPhone}) => {
    const {organization, ben, mei} = await openBenAndMei(openPhone);
    await setCallTimeouts(organization, {ringMs: 1000});

    await dialNumber(ben, '202');
    await expect(ben.getByText('Leaving a voicemail')).toBeVisible();

    await expectNoCallScreen(mei);
    expect((await readSystemCallLog(mei)).reportedCalls).toMatchObject([
      {endReason: 'missed'},
    ]);
  });

  test('answered on one device stops ringing on the other, with no missed call', async ({
    openPhone,
  }) => {
    const {
      users: [rosa, ben],
    } = await createOrganization();
    const [phone, tablet, caller] = await openTonePhones(openPhone, [
      rosa,
      rosa,
      ben,
    ]);
    await dialNumber(caller, '100');
    await expect(getButton(tablet, 'Accept')).toBeVisible();

    await answerCall(phone);

    await expectNoCallScreen(tablet);
    await expectToHear(phone, ['ben']);
    await expect(
      tablet.getByRole('tab', {name: 'Calls', exact: true}),
    ).toBeVisible();
  });
});

test('a refused microphone blocks the call and explains how to allow it', async ({
  openPhone,
}) => {
  const {users} = await createOrganization();
  const ben = await openPhone(users[1]);
  await refusePermission(ben, 'microphone');

  await dialNumber(ben, '202');

  await expect(
    ben.getByRole('alertdialog', {name: 'Allow the microphone'}),
  ).toBeVisible();
  await expect(getButton(ben, 'Open Settings')).toBeVisible();
  await expectNoCallScreen(ben);
});

test('offline, calls are disabled behind a banner and history stays readable', async ({
  openPhone,
}) => {
  const {ben, mei} = await openBenAndMei(openPhone);
  await dialNumber(ben, '202');
  await answerCall(mei);
  await getButton(ben, 'End call').click();
  await openHistory(ben);
  await expect(getButton(ben, /^Mei Tanaka, Outgoing/)).toBeVisible();

  await setAirplaneMode(ben, true);

  await expect(
    ben
      .getByRole('alert')
      .getByText('Calls are unavailable until you reconnect.'),
  ).toBeVisible();
  await expect(getButton(ben, /^Mei Tanaka, Outgoing/)).toBeVisible();
  await typeNumber(ben, '202');
  await expect(getButton(ben, 'Call')).toBeDisabled();
});
