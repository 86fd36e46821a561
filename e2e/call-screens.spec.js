const {
  answerCall,
  getButton,
  getSwitch,
  placeCustomerCall,
} = require('./support/callActions');
const {expectToHear} = require('./support/callAudio');
const {DANA, openCustomerCall, openOffice} = require('./support/callOffice');
const {getComposer, openChat} = require('./support/chatActions');
const {sendCustomerText} = require('./support/chatApi');
const {expect, openTab, test} = require('./support/fixtures');
const {enlargeText, SMALL_VIEWPORT} = require('./support/largeText');

const readRingtone = page =>
  page.evaluate(() => {
    const {src, paused, currentTime} =
      window.ringwell.services.ringtonePlayer.audioElement;
    return {src, isPlaying: !paused && currentTime > 0};
  });

test('the chosen ringtone plays for the next call', async ({openPhone}) => {
  const {organization, rosa} = await openOffice(openPhone, 1);
  await openTab(rosa, 'Settings');
  await getButton(rosa, /^Ringtone/).click();
  await rosa.getByRole('radio', {name: 'Chime'}).click();
  await expect(rosa.getByRole('radio', {name: 'Chime'})).toBeChecked();
  await getButton(rosa, 'Back').click();

  await placeCustomerCall(organization, DANA);

  await expect(getButton(rosa, 'Accept')).toBeVisible();
  await expect
    .poll(() => readRingtone(rosa))
    .toEqual({src: expect.stringContaining('ringtone_chime'), isPlaying: true});
});

test('a minimized call goes on, and its bar leads back to it', async ({
  openPhone,
}) => {
  const {rosa} = await openCustomerCall(openPhone);

  await getButton(rosa, 'Minimize call').click();
  await openTab(rosa, 'Calls');
  await expectToHear(rosa, ['dana']);
  await getButton(rosa, 'Return to call, Dana Reed').click();

  await expect(getButton(rosa, 'End call')).toBeVisible();
});

test('Accept, Park, End and Send are reachable at 200% text and 320 pt with a long name', async ({
  openPhone,
}) => {
  const {organization, rosa} = await openOffice(openPhone, 1);
  await rosa.setViewportSize(SMALL_VIEWPORT);
  await enlargeText(rosa);

  await placeCustomerCall(organization, {
    ...DANA,
    callerName: 'Maximiliane Featherstonehaugh-Ortega',
  });

  await expect(getButton(rosa, 'Accept')).toBeInViewport({ratio: 1});
  await answerCall(rosa);
  await expect(getButton(rosa, 'Park')).toBeInViewport({ratio: 1});
  await expect(getButton(rosa, 'End call')).toBeInViewport({ratio: 1});
  await getButton(rosa, 'Minimize call').click();
  await sendCustomerText(
    DANA.e164,
    [organization.companyNumbers[0].e164],
    'Here is the address',
  );
  await openChat(rosa, '(555) 123-0000');
  await getComposer(rosa).fill('Thank you');
  await expect(getButton(rosa, 'Send')).toBeInViewport({ratio: 1});
});

test('an open sheet does not cover a ringing call', async ({openPhone}) => {
  const {organization, rosa} = await openOffice(openPhone, 1);
  await openTab(rosa, 'Settings');
  await getSwitch(rosa, 'Do not disturb').click();
  await expect(getButton(rosa, /^For 1 hour/)).toBeVisible();

  await placeCustomerCall(organization, DANA);

  await answerCall(rosa);
  await expect(getButton(rosa, /^For 1 hour/)).toHaveCount(0);
});

test('an open dialog is hidden during a call, and returns after it', async ({
  openPhone,
}) => {
  const {organization, rosa} = await openOffice(openPhone, 1);
  await openTab(rosa, 'Settings');
  await getButton(rosa, 'Sign out').click();
  await expect(rosa.getByRole('alertdialog')).toBeVisible();

  await placeCustomerCall(organization, DANA);
  await answerCall(rosa);
  await getButton(rosa, 'End call').click();

  await expect(rosa.getByRole('alertdialog')).toBeVisible();
});
