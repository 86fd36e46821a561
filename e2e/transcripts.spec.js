const fs = require('node:fs/promises');
const {listAlerts, waitForPushToken} = require('./support/accountActions');
const {
  dialNumber,
  expectNoCallScreen,
  getButton,
  getSwitch,
  openHistory,
  placeCustomerCall,
  readSystemCallLog,
  waitForCallDuration,
  waitForCustomerCall,
} = require('./support/callActions');
const {withTone} = require('./support/callAudio');
const {
  completeCallWithDana,
  createNorthwind,
  DANA,
  leaveVoicemail,
  scriptDialogue,
  VOICEMAIL_TEXT,
} = require('./support/callDemoData');
const {getBubble} = require('./support/chatActions');
const {sendCustomerText} = require('./support/chatApi');
const {expect, openTab, test} = require('./support/fixtures');

const openSam = async (openPhone, options) => {
  const organization = await createNorthwind();
  return {organization, sam: await openPhone(organization.users[0], options)};
};

const openTranscript = async page => {
  await openHistory(page);
  await getButton(page, 'Transcript of call with Dana Reed').click();
};

const readPlaybackPositionMs = page =>
  page.evaluate(
    () =>
      window.ringwell.session.getState().stores.playback.getState().positionMs,
  );

test('acceptance 8: a search highlights "invoice", and Share TXT produces timestamped lines', async ({
  openPhone,
}) => {
  const {organization, sam} = await openSam(openPhone);
  await completeCallWithDana(organization, sam);
  await openTranscript(sam);

  await sam.getByRole('textbox', {name: 'Search this call'}).fill('invoice');
  await expect(sam.getByTestId(/highlight$/)).toHaveText([
    'invoice',
    'invoice',
    'invoice',
  ]);
  await getButton(sam, 'Next match').click();
  await expect(sam.getByText('2 of 3')).toBeVisible();

  const downloadPromise = sam.waitForEvent('download');
  await getButton(sam, 'Share TXT').click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^Call with Dana Reed .*\.txt$/);
  const lines = (await fs.readFile(await download.path(), 'utf8')).split('\n');
  expect(lines.slice(0, 2)).toEqual([
    '[00:02] Sam Ortiz: Northwind sales, this is Sam.',
    '[00:06] Dana Reed: Hi Sam, I am calling about the March invoice. It lists two installs.',
  ]);
});

test('a pending transcript that fails shows "Transcript unavailable"', async ({
  openPhone,
}) => {
  const {organization, sam} = await openSam(openPhone);
  await scriptDialogue(organization, 'pending');
  await completeCallWithDana(organization, sam);
  await openTranscript(sam);
  await expect(sam.getByText('Transcribing this call')).toBeVisible();

  await scriptDialogue(organization, 'failed');

  await expect(sam.getByText('Transcript unavailable')).toBeVisible();
});

test('the ringing screen quotes the last call with that customer', async ({
  openPhone,
}) => {
  const {organization, sam} = await openSam(openPhone);
  await completeCallWithDana(organization, sam);
  await openTranscript(sam);
  await expect(sam.getByRole('region', {name: 'Summary'})).toBeVisible();

  await placeCustomerCall(organization, DANA);

  await expect(sam.getByText(/^Last call · /)).toBeVisible();
  await expect(sam.getByText(/^“.*invoice.*”$/)).toBeVisible();
});

test('an unanswered call leaves a voicemail that plays, and is then heard', async ({
  openPhone,
}) => {
  const {organization, sam} = await openSam(openPhone);
  await leaveVoicemail(
    organization,
    await openPhone(organization.users[1], withTone('mei')),
  );
  await openHistory(sam);
  await getButton(sam, 'New voicemail from Priya Nair').click();
  await expect(sam.getByText(VOICEMAIL_TEXT)).toBeVisible();

  await getButton(sam, 'Play voicemail').click();

  await expect
    .poll(() => readPlaybackPositionMs(sam), {intervals: [100]})
    .toBeGreaterThan(0);
  await getButton(sam, 'Back').click();
  await expect(getButton(sam, 'Voicemail from Priya Nair')).toBeVisible();
});

test('a recorded greeting replaces the standard one', async ({openPhone}) => {
  const {sam} = await openSam(openPhone, withTone('ben'));
  await openTab(sam, 'Settings');
  await getButton(sam, 'Voicemail').click();

  await getButton(sam, 'Record your own').click();
  await waitForCallDuration(sam, 6);
  await getButton(sam, 'End call').click();

  await getButton(sam, 'Play greeting').click();
  await expect
    .poll(() => readPlaybackPositionMs(sam), {intervals: [100]})
    .toBeGreaterThan(0);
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

test('the notification of a customer’s text opens its thread', async ({
  openPhone,
}) => {
  const {organization, sam} = await openSam(openPhone);
  await waitForPushToken(sam);
  await sendCustomerText(
    DANA.e164,
    [organization.companyNumbers[0].e164],
    'We are outside now',
  );
  await expect.poll(() => listAlerts(sam)).toHaveLength(1);
  const [{id}] = await listAlerts(sam);

  await sam.evaluate(
    alertId => window.ringwell.services.notifier.pressAlert(alertId),
    id,
  );

  await expect(getBubble(sam, 'We are outside now')).toBeVisible();
});
