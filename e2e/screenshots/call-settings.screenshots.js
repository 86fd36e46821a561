const {
  getButton,
  getSwitch,
  waitForCallDuration,
  waitForCustomerCall,
} = require('../support/callActions');
const {openSam} = require('../support/callDemoData');
const {captureScreen} = require('../support/captureScreen');
const {expect, openTab, setAirplaneMode, test} = require('../support/fixtures');

const MOBILE_NUMBER = '+14155550177';
const REACHABILITY_REQUEST = /\/me\/reachability$/;

test('call settings', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await openTab(sam, 'Settings');

  await getSwitch(sam, 'Do not disturb').click();
  await captureScreen(sam, 'do-not-disturb-options');
  await getButton(sam, /^For 1 hour/).click();
  await expect(getSwitch(sam, 'Do not disturb')).toBeChecked();
  await captureScreen(sam, 'do-not-disturb');
  await openTab(sam, 'Calls');
  await captureScreen(sam, 'calls-do-not-disturb');
  await openTab(sam, 'Settings');
  await getButton(sam, /^Ringtone/).click();
  await captureScreen(sam, 'ringtone');
  await getButton(sam, 'Back').click();
  await getButton(sam, 'Voicemail').click();
  await captureScreen(sam, 'voicemail-settings');
  await getButton(sam, 'Record your own').click();
  await expect(sam.getByRole('timer')).toBeVisible();
  await captureScreen(sam, 'greeting-recording');
  await waitForCallDuration(sam, 6);
  await getButton(sam, 'End call').click();
  await expect(getButton(sam, 'Play greeting')).toBeVisible();
  await captureScreen(sam, 'voicemail-settings-greeting');
  await getButton(sam, 'Use the standard greeting').click();
  await captureScreen(sam, 'greeting-delete');
  await getButton(sam, 'Cancel').click();
  await getButton(sam, 'Back').click();
  await getButton(sam, /^Also ring my mobile/).click();
  await captureScreen(sam, 'mobile');
  await sam.getByRole('textbox', {name: 'Mobile number'}).fill('55501');
  await getButton(sam, 'Call me to verify').click();
  await expect(sam.getByText(/^Enter a full number/)).toBeVisible();
  await captureScreen(sam, 'mobile-invalid');
  await sam.getByRole('textbox', {name: 'Mobile number'}).fill(MOBILE_NUMBER);
  await getButton(sam, 'Call me to verify').click();
  await expect(sam.getByTestId('verification-code')).toBeVisible();
  await captureScreen(sam, 'mobile-code');
  await (
    await waitForCustomerCall(organization, MOBILE_NUMBER)
  ).sendCommand('hangup');
  await expect(sam.getByText(/wasn’t verified$/)).toBeVisible();
  await captureScreen(sam, 'mobile-not-verified');
  await getButton(sam, 'Call again').click();
  const call = await waitForCustomerCall(organization, MOBILE_NUMBER);
  await call.sendCommand('answer');
  await call.sendCommand('digits', {
    digits: await sam.getByTestId('verification-code').textContent(),
  });
  await expect(getSwitch(sam, 'Also ring my mobile')).toBeChecked();
  await captureScreen(sam, 'mobile-verified');
  await getButton(sam, 'Remove this number').click();
  await captureScreen(sam, 'mobile-remove');
  await getButton(sam, 'Cancel').click();

  await setAirplaneMode(sam, true);
  await captureScreen(sam, 'mobile-offline');
  await getButton(sam, 'Back').click();
  await getButton(sam, 'Voicemail').click();
  await captureScreen(sam, 'voicemail-settings-offline');
  await getButton(sam, 'Back').click();
  await getButton(sam, /^Ringtone/).click();
  await captureScreen(sam, 'ringtone-offline');
});

test('a ringtone that is not saved', async ({openPhone}) => {
  const {sam} = await openSam(openPhone);
  await openTab(sam, 'Settings');
  await getButton(sam, /^Ringtone/).click();

  await sam.route(/\/me$/, route => route.abort());
  await sam.getByRole('radio', {name: 'Chime'}).click();
  await expect(sam.getByRole('alert')).toBeVisible();
  await captureScreen(sam, 'ringtone-failed');
});

const SETTING_NAMES = {
  'voicemail-settings': 'Voicemail',
  mobile: /^Also ring my mobile/,
};

for (const [screenName, settingName] of Object.entries(SETTING_NAMES)) {
  test(`${screenName} states`, async ({openPhone}) => {
    const {sam} = await openSam(openPhone, {
      preparePage: page =>
        page.route(REACHABILITY_REQUEST, route => route.abort()),
    });
    await openTab(sam, 'Settings');
    await getButton(sam, settingName).click();

    await expect(getButton(sam, 'Retry')).toBeVisible();
    await captureScreen(sam, `${screenName}-failed`);
    await sam.route(REACHABILITY_REQUEST, () => {});
    await getButton(sam, 'Retry').click();
    await captureScreen(sam, `${screenName}-loading`);
  });
}
