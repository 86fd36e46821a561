const {
  dialNumber,
  getButton,
  waitForCustomerCall,
} = require('./support/callActions');
const {expectToHear, TONES_HZ} = require('./support/callAudio');
const {DANA, openOffice} = require('./support/callOffice');
const {expect, setAirplaneMode, test} = require('./support/fixtures');

test('a dialed customer sees the company’s number, and hears the caller and their keys', async ({
  openPhone,
}) => {
  const {organization, rosa} = await openOffice(openPhone, 1);

  await dialNumber(rosa, '5551230000');
  const dana = await waitForCustomerCall(organization, DANA.e164);
  await dana.sendCommand('answer', {toneHz: TONES_HZ.dana});

  await expectToHear(rosa, ['dana']);
  await dana.expectToHear(['rosa']);
  await getButton(rosa, 'Keypad').click();
  await getButton(rosa, '4').click();
  await getButton(rosa, 'Pound').click();
  await expect
    .poll(dana.readCall)
    .toMatchObject({callerName: 'Northwind', receivedDigits: '4#'});
});

test('a busy line says so', async ({openPhone}) => {
  const {organization, rosa} = await openOffice(openPhone, 1);
  await dialNumber(rosa, '5551230000');

  await (
    await waitForCustomerCall(organization, DANA.e164)
  ).sendCommand('hangup', {reason: 'busy'});

  await expect(rosa.getByText('The line is busy')).toBeVisible();
});

test('an emergency number opens the phone’s dialer, also offline', async ({
  openPhone,
}) => {
  const {rosa} = await openOffice(openPhone, 1);
  await setAirplaneMode(rosa, true);

  await dialNumber(rosa, '911');

  await expect
    .poll(() =>
      rosa.evaluate(() => window.ringwell.services.linking.openedUrls),
    )
    .toEqual(['tel:911']);
});
