const {
  answerCall,
  expectNoCallScreen,
  getButton,
  placeCustomerCall,
} = require('./support/callActions');
const {expectToHear} = require('./support/callAudio');
const {
  DANA,
  openColleagueCall,
  openCustomerCall,
} = require('./support/callOffice');
const {expect, test} = require('./support/fixtures');

const transferToBen = async (page, actionName) => {
  await getButton(page, 'Transfer').click();
  await getButton(page, /^Ben Okafor/).click();
  await getButton(page, new RegExp(`^${actionName}`)).click();
};

test('a blind transfer connects the customer to the colleague', async ({
  openPhone,
}) => {
  const {rosa, ben, dana} = await openCustomerCall(openPhone, 2);

  await transferToBen(rosa, 'Transfer now');
  await expect(ben.getByText('Transferred by Rosa Alvarez')).toBeVisible();
  await answerCall(ben);

  await expectToHear(ben, ['dana']);
  await dana.expectToHear(['ben']);
  await expectNoCallScreen(rosa);
});

test('an attended transfer keeps the consultation from the customer', async ({
  openPhone,
}) => {
  const {rosa, ben, dana} = await openCustomerCall(openPhone, 2);
  await transferToBen(rosa, 'Ask first');
  await answerCall(ben);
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
  await answerCall(rosa);
  await expectToHear(rosa, ['dana']);
  await expectNoCallScreen(ben);
});

test('a call is transferred to a colleague who is already on hold', async ({
  openPhone,
}) => {
  const {organization, rosa, ben} = await openColleagueCall(openPhone);
  await placeCustomerCall(organization, DANA);
  await answerCall(rosa);

  await getButton(rosa, 'Transfer').click();
  await getButton(rosa, 'Connect to Ben Okafor').click();

  await expectToHear(ben, ['dana']);
  await expectNoCallScreen(rosa);
});

test('Transfer lists a held colleague only under On hold', async ({
  openPhone,
}) => {
  const {organization, rosa} = await openColleagueCall(openPhone);
  await placeCustomerCall(organization, DANA);
  await answerCall(rosa);

  await getButton(rosa, 'Transfer').click();

  await expect(getButton(rosa, /^Mei Tanaka/)).toBeVisible();
  await expect(getButton(rosa, /^Ben Okafor/)).toHaveCount(0);
});
