const {
  dialNumber,
  expectNoCallScreen,
  getButton,
  getSwitch,
  placeCustomerCall,
  readSystemCallLog,
  expectPlayback,
  waitForCallDuration,
  waitForCustomerCall,
} = require('./support/callActions');
const {withTone} = require('./support/callAudio');
const {DANA, openSam} = require('./support/callDemoData');
const {expect, openTab, test} = require('./support/fixtures');

test('a recorded greeting replaces the standard one', async ({openPhone}) => {
  const {sam} = await openSam(openPhone, withTone('ben'));
  await openTab(sam, 'Settings');
  await getButton(sam, 'Voicemail').click();

  await getButton(sam, 'Record your own').click();
  await waitForCallDuration(sam, 6);
  await getButton(sam, 'End call').click();

  await getButton(sam, 'Play greeting').click();
  await expectPlayback(sam);
});

test('in do-not-disturb a call goes to voicemail without ringing', async ({
  openPhone,
}) => {
  const {organization, sam} = await openSam(openPhone);
  const priya = await openPhone(organization.users[1]);
  await openTab(sam, 'Settings');
  await getSwitch(sam, 'Do not disturb').click();
  await getButton(sam, /^For 1 hour/).click();
  await expect(getSwitch(sam, 'Do not disturb')).toBeChecked();

  await dialNumber(priya, '204');

  await expect(priya.getByText('Leaving a voicemail')).toBeVisible();
  expect((await readSystemCallLog(sam)).reportedCalls).toEqual([]);
});

test('a verified mobile rings too, and pressing 1 there takes the call', async ({
  openPhone,
}) => {
  const mobileNumber = '+14155550177';
  const {organization, sam} = await openSam(openPhone);
  await openTab(sam, 'Settings');
  await getButton(sam, /^Also ring my mobile/).click();
  await sam
    .getByRole('textbox', {name: 'Mobile number'})
    .fill('(415) 555-0177');
  await getButton(sam, 'Call me to verify').click();
  const verificationCall = await waitForCustomerCall(
    organization,
    mobileNumber,
  );
  await verificationCall.sendCommand('answer');
  await verificationCall.sendCommand('digits', {
    digits: await sam.getByTestId('verification-code').textContent(),
  });
  await expect(getSwitch(sam, 'Also ring my mobile')).toBeChecked();

  await placeCustomerCall(organization, DANA);
  await expect(getButton(sam, 'Accept')).toBeVisible();
  const mobileCall = await waitForCustomerCall(organization, mobileNumber);
  await mobileCall.sendCommand('answer');
  await mobileCall.sendCommand('digits', {digits: '1'});

  await mobileCall.expectToHear(['dana']);
  await expectNoCallScreen(sam);
});
