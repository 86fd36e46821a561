const {
  answerCall,
  dialNumber,
  getButton,
  getCallStatusText,
  setCallTimeouts,
} = require('./support/callActions');
const {expectToHear} = require('./support/callAudio');
const {openColleagueCall, openOffice} = require('./support/callOffice');
const {expect, setAirplaneMode, test} = require('./support/fixtures');
const {createPacketLossControl} = require('./support/packetLoss');

test('a call keeps its audio through a change of network', async ({
  openPhone,
}) => {
  const {rosa, ben} = await openColleagueCall(openPhone);

  await setAirplaneMode(ben, true);
  await setAirplaneMode(ben, false);

  await expectToHear(ben, ['rosa']);
  await expectToHear(rosa, ['ben']);
});

test('a call shows "Reconnecting" while its packets are lost, then has audio both ways', async ({
  openPhone,
}) => {
  const {rosa, ben} = await openOffice(openPhone, 2);
  const setPacketLoss = await createPacketLossControl(ben);
  await dialNumber(rosa, '201');
  await answerCall(ben);
  await expectToHear(ben, ['rosa']);

  await setPacketLoss(100);
  await expect(getCallStatusText(ben, 'Reconnecting…')).toBeVisible();
  await expect(rosa.getByText('Waiting for them to reconnect…')).toBeVisible();
  await setPacketLoss(0);

  await expectToHear(ben, ['rosa']);
  await expectToHear(rosa, ['ben']);
  await expect(getCallStatusText(ben, 'Reconnecting…')).toHaveCount(0);
});

test('a call comes back after the app is relaunched', async ({openPhone}) => {
  const {rosa, ben} = await openColleagueCall(openPhone);

  await ben.reload();

  await expect(getButton(ben, 'End call')).toBeVisible();
  await expectToHear(ben, ['rosa']);
  await expectToHear(rosa, ['ben']);
});

test('a call whose other side stays away ends with a reason', async ({
  openPhone,
}) => {
  const {organization, rosa, ben} = await openOffice(openPhone, 2);
  await setCallTimeouts(organization, {reconnectMs: 5000});
  await dialNumber(rosa, '201');
  await answerCall(ben);
  await expectToHear(rosa, ['ben']);

  await ben.close();

  await expect(
    rosa.getByText('the other person lost their connection'),
  ).toBeVisible();
});
