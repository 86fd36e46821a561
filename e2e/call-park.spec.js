const {
  answerCall,
  getButton,
  placeCustomerCall,
  setCallTimeouts,
} = require('./support/callActions');
const {expectToHear} = require('./support/callAudio');
const {DANA, openCustomerCall, openOffice} = require('./support/callOffice');
const {expect, test} = require('./support/fixtures');

const PARK_SLOT_COUNT = 10;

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
  await answerCall(rosa);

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
    await answerCall(rosa);
    await getButton(rosa, 'Park').click();
    await expect(getButton(rosa, /^Pick up/)).toHaveCount(slot);
  }
  await placeCustomerCall(organization, DANA);
  await answerCall(rosa);

  await getButton(rosa, 'Park').click();

  await expect(rosa.getByText('No free park slot')).toBeVisible();
  await expectToHear(rosa, ['dana']);
});
