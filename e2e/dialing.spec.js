const {
  dialNumber,
  getButton,
  typeNumber,
  waitForCustomerCall,
} = require('./support/callActions');
const {expectToHear, TONES_HZ} = require('./support/callAudio');
const {DANA, openOffice} = require('./support/callOffice');
const {expect, setAirplaneMode, test} = require('./support/fixtures');

/** Rosa dials Dana, who answers. */
const callDana = async openPhone => {
  const {organization, rosa} = await openOffice(openPhone, 1);
  await dialNumber(rosa, '5551230000');
  const dana = await waitForCustomerCall(organization, DANA.e164);
  await dana.sendCommand('answer', {toneHz: TONES_HZ.dana});
  await expectToHear(rosa, ['dana']);
  return {rosa, dana};
};

test('a dialed customer talks to a caller with the company’s name', async ({
  openPhone,
}) => {
  const {dana} = await callDana(openPhone);

  await dana.expectToHear(['rosa']);
  expect(await dana.readCall()).toMatchObject({callerName: 'Northwind'});
});

test('keys pressed in a call reach the customer', async ({openPhone}) => {
  const {rosa, dana} = await callDana(openPhone);

  await getButton(rosa, 'Keypad').click();
  await getButton(rosa, '4').click();
  await getButton(rosa, 'Pound').click();

  await expect.poll(dana.readCall).toMatchObject({receivedDigits: '4#'});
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

test('the whole keypad fits a small phone while offline', async ({
  openPhone,
}) => {
  const {rosa} = await openOffice(openPhone, 1);
  await rosa.setViewportSize({width: 320, height: 640});
  await setAirplaneMode(rosa, true);

  await typeNumber(rosa, '');

  await expect(getButton(rosa, 'Call')).toBeDisabled();
  await expect(getButton(rosa, '0')).toBeInViewport({ratio: 1});
});
