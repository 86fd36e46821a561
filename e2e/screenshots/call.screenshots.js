const {
  acceptCall,
  dialNumber,
  getButton,
  getSwitch,
  openHistory,
  placeCustomerCall,
  typeNumber,
} = require('../support/callActions');
const {withTone} = require('../support/callAudio');
const {
  completeCallWithDana,
  createNorthwind,
  DANA,
  leaveVoicemail,
  openSam,
  scriptDialogue,
} = require('../support/callDemoData');
const {captureScreen} = require('../support/captureScreen');
const {pressLong} = require('../support/chatActions');
const {
  expect,
  openTab,
  refusePermission,
  setAirplaneMode,
  test,
} = require('../support/fixtures');
const {enlargeText} = require('../support/largeText');
const {createPacketLossControl} = require('../support/packetLoss');
const {createOrganization} = require('../support/serverApi');

const HISTORY_REQUEST = /\/calls\?/;
const RECORD_REQUEST = /\/calls\/[\w-]+$/;
const TRANSCRIPT_REQUEST = /\/transcript$/;

const expectNoToast = page => expect(page.getByRole('alert')).toHaveCount(0);

const pickPeople = async (page, names) => {
  for (const name of names) {
    await page.getByRole('checkbox', {name: new RegExp(`^${name}`)}).click();
  }
};

test('history states', async ({openPhone}) => {
  const {users} = await createOrganization();
  const openHistoryWith = async handleRequest => {
    const page = await openPhone(users[0], {
      preparePage: newPage => newPage.route(HISTORY_REQUEST, handleRequest),
    });
    await openHistory(page);
    return page;
  };

  await captureScreen(await openHistoryWith(() => {}), 'calls-loading');
  await captureScreen(
    await openHistoryWith(route => route.abort()),
    'calls-failed',
  );
  const page = await openHistoryWith(route => route.continue());
  await expect(page.getByText('No calls yet')).toBeVisible();
  await captureScreen(page, 'calls-empty');
});

test('keypad', async ({openPhone}) => {
  const {sam} = await openSam(openPhone);

  await typeNumber(sam, '');
  await captureScreen(sam, 'keypad-empty');
  await dialNumber(sam, '5551230');
  await captureScreen(sam, 'keypad-invalid');
  await typeNumber(sam, '000');
  await captureScreen(sam, 'keypad');
  await getButton(sam, /^Call from/).click();
  await captureScreen(sam, 'keypad-caller-id');
  await getButton(sam, /Sales line$/).click();
  await refusePermission(sam, 'microphone');
  await getButton(sam, 'Call').click();
  await captureScreen(sam, 'call-microphone-refused');
  await getButton(sam, 'Not now').click();
  await setAirplaneMode(sam, true);
  await captureScreen(sam, 'keypad-offline');
});

test('a customer’s call', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await completeCallWithDana(organization, sam);

  await placeCustomerCall(organization, DANA);
  await expect(sam.getByText(/^Last call/)).toBeVisible();
  await expectNoToast(sam);
  await captureScreen(sam, 'ringing');
  await acceptCall(sam);
  await getSwitch(sam, 'Mute').click();
  await expect(sam.getByRole('status', {name: /^Call quality/})).toBeVisible();
  await captureScreen(sam, 'in-call');
  await getButton(sam, 'Keypad').click();
  await getButton(sam, '2').click();
  await captureScreen(sam, 'in-call-keypad');
  await getButton(sam, 'Hide keypad').click();
  await getButton(sam, 'Minimize call').click();
  await captureScreen(sam, 'call-bar');
  await getButton(sam, /^Return to call/).click();

  await placeCustomerCall(organization, {e164: '+14155550134'});
  await expect(getButton(sam, 'Accept')).toBeVisible();
  await captureScreen(sam, 'ringing-call-waiting');
  await acceptCall(sam);
  await captureScreen(sam, 'in-call-two-calls');
  await getButton(sam, 'Park').click();
  await expect(sam.getByRole('heading', {name: 'Dana Reed'})).toBeVisible();
  await captureScreen(sam, 'in-call-held');
  await expectNoToast(sam);

  const priya = await openPhone(organization.users[1]);
  await getButton(sam, 'Transfer').click();
  await captureScreen(sam, 'transfer');
  await getButton(sam, /^Priya Nair/).click();
  await captureScreen(sam, 'transfer-options');
  await getButton(sam, /^Ask first/).click();
  await acceptCall(priya);
  await captureScreen(sam, 'transfer-consultation');
  await getButton(sam, 'Complete transfer').click();
  await getButton(priya, 'Park').click();

  await dialNumber(sam, '311');
  await captureScreen(sam, 'in-call-dialing');
  await getButton(sam, 'End call').click();
  const missedCall = await placeCustomerCall(organization, {
    e164: '+14155550188',
  });
  await expect(getButton(sam, 'Accept')).toBeVisible();
  await missedCall.sendCommand('hangup');
  await openHistory(sam);
  await expectNoToast(sam);
  await captureScreen(sam, 'calls');
  await pressLong(getButton(sam, /^\(415\) 555-0188/));
  await captureScreen(sam, 'calls-actions');
  await getButton(sam, 'Block').click();
  await captureScreen(sam, 'calls-block');
  await getButton(sam, 'Cancel').click();
  await setAirplaneMode(sam, true);
  await captureScreen(sam, 'calls-offline');
});

test('conference and video', async ({openPhone}) => {
  const {users} = await createNorthwind();
  const sam = await openPhone(users[0]);
  const priya = await openPhone(users[1], withTone('mei'));
  const marco = await openPhone(users[2]);

  await openTab(sam, 'Calls');
  await getButton(sam, 'New conference').click();
  await pickPeople(sam, ['Priya Nair', 'Marco Silva']);
  await captureScreen(sam, 'new-conference');
  await getButton(sam, 'Call 2 people').click();
  await acceptCall(priya);
  await captureScreen(marco, 'ringing-conference');
  await acceptCall(marco);
  await getSwitch(marco, 'Mute').click();
  await getButton(sam, 'Add').click();
  await pickPeople(sam, ['Lena Fischer']);
  await captureScreen(sam, 'conference-add');
  await getButton(sam, 'Add 1 person').click();
  await getSwitch(sam, 'Mute').click();
  await expect(sam.getByText('Speaking')).toHaveCount(1);
  await expect(sam.getByRole('status', {name: /^Call quality/})).toBeVisible();
  await captureScreen(sam, 'conference');

  for (const page of [sam, priya, marco]) {
    await getSwitch(page, 'Video').click();
  }
  await expect(sam.getByRole('img', {name: /^Video of/})).toHaveCount(2);
  await captureScreen(sam, 'conference-video');
  await getButton(sam, 'End call').click();
  await captureScreen(sam, 'conference-end');
});

test('a lost connection', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  const setPacketLoss = await createPacketLossControl(sam);
  await placeCustomerCall(organization, DANA);
  await acceptCall(sam);
  await expect(sam.getByRole('status', {name: /^Call quality/})).toBeVisible();

  await setPacketLoss(100);
  await expect(sam.getByText('Reconnecting…')).toBeVisible();
  await captureScreen(sam, 'in-call-reconnecting');
});

test('a long name at 200% text', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await enlargeText(sam);

  await placeCustomerCall(organization, {
    e164: '+14155550134',
    callerName: 'Maximiliane Featherstonehaugh-Ortega',
  });
  await expect(getButton(sam, 'Accept')).toBeVisible();
  await captureScreen(sam, 'ringing-large-text');
  await acceptCall(sam);
  await captureScreen(sam, 'in-call-large-text');
});

test('transcripts and voicemail', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await scriptDialogue(organization, 'pending');
  await completeCallWithDana(organization, sam);
  await openHistory(sam);
  await getButton(sam, /^Transcript of/).click();
  await expect(sam.getByText('Transcribing this call')).toBeVisible();
  await captureScreen(sam, 'transcript-pending');
  await scriptDialogue(organization);
  await sam.getByRole('textbox', {name: 'Search this call'}).fill('invoice');
  await getButton(sam, 'Next match').click();
  await expectNoToast(sam);
  await captureScreen(sam, 'transcript');
  await getButton(sam, 'Back').click();

  await leaveVoicemail(organization, await openPhone(organization.users[1]));
  await getButton(sam, /^New voicemail/).click();
  await expect(sam.getByText(/^Hi Sam/)).toBeVisible();
  await captureScreen(sam, 'voicemail');
});

test('transcript states', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await scriptDialogue(organization, 'failed');
  await completeCallWithDana(organization, sam);
  await openHistory(sam);
  await expectNoToast(sam);
  await sam.route(TRANSCRIPT_REQUEST, () => {});
  await getButton(sam, /^Transcript of/).click();
  await captureScreen(sam, 'transcript-loading');
  await getButton(sam, 'Back').click();
  await sam.route(TRANSCRIPT_REQUEST, route => route.abort());
  await getButton(sam, /^Transcript of/).click();
  await captureScreen(sam, 'transcript-failed');
  await sam.unroute(TRANSCRIPT_REQUEST);
  await getButton(sam, 'Retry').click();
  await expect(sam.getByText('Transcript unavailable')).toBeVisible();
  await captureScreen(sam, 'transcript-unavailable');
});

test('voicemail states', async ({openPhone}) => {
  const {sam} = await openSam(openPhone, {
    preparePage: page =>
      page.addInitScript(() => {
        window.pushScript = {};
      }),
  });
  const openVoicemailWith = async handleRequest => {
    await sam.route(RECORD_REQUEST, handleRequest);
    await sam.evaluate(() =>
      window.ringwell.services.fakePushService.emitOpen({
        category: 'voicemail',
        callId: crypto.randomUUID(),
      }),
    );
    await expect(sam.getByRole('heading', {name: 'Voicemail'})).toBeVisible();
  };

  await openVoicemailWith(() => {});
  await captureScreen(sam, 'voicemail-loading');
  await getButton(sam, 'Back').click();
  await openVoicemailWith(route => route.abort());
  await expect(getButton(sam, 'Retry')).toBeVisible();
  await captureScreen(sam, 'voicemail-failed');
});

test('call settings', async ({openPhone}) => {
  const {sam} = await openSam(openPhone);
  await openTab(sam, 'Settings');

  await getSwitch(sam, 'Do not disturb').click();
  await captureScreen(sam, 'do-not-disturb-options');
  await getButton(sam, /^For 1 hour/).click();
  await expect(getSwitch(sam, 'Do not disturb')).toBeChecked();
  await captureScreen(sam, 'do-not-disturb');
  await getButton(sam, /^Ringtone/).click();
  await captureScreen(sam, 'ringtone');
  await getButton(sam, 'Back').click();
  await getButton(sam, 'Voicemail').click();
  await captureScreen(sam, 'voicemail-settings');
  await getButton(sam, 'Record your own').click();
  await expect(sam.getByRole('timer')).toBeVisible();
  await captureScreen(sam, 'greeting-recording');
  await getButton(sam, 'End call').click();
  await getButton(sam, 'Back').click();
  await getButton(sam, /^Also ring my mobile/).click();
  await captureScreen(sam, 'mobile');
  await sam.getByRole('textbox', {name: 'Mobile number'}).fill('415 555 0177');
  await getButton(sam, 'Call me to verify').click();
  await expect(sam.getByTestId('verification-code')).toBeVisible();
  await captureScreen(sam, 'mobile-code');
});
