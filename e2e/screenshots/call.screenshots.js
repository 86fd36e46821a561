const {
  answerCall,
  dialNumber,
  expectNoToast,
  getButton,
  getCallStatusText,
  getSwitch,
  openHistory,
  placeCustomerCall,
  typeNumber,
} = require('../support/callActions');
const {
  completeCallWithDana,
  DANA,
  openSam,
} = require('../support/callDemoData');
const {captureScreen} = require('../support/captureScreen');
const {pressLong} = require('../support/chatActions');
const {
  expect,
  refusePermission,
  setAirplaneMode,
  test,
} = require('../support/fixtures');
const {enlargeText} = require('../support/largeText');
const {createPacketLossControl} = require('../support/packetLoss');
const {createOrganization} = require('../support/serverApi');

const HISTORY_REQUEST = /\/calls\?/;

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
  await answerCall(sam);
  await getSwitch(sam, 'Mute').click();
  await expect(sam.getByRole('status', {name: /^Call quality/})).toBeVisible();
  await captureScreen(sam, 'in-call');
  await getButton(sam, 'Keypad').click();
  await getButton(sam, '2').click();
  await captureScreen(sam, 'in-call-keypad');
  await getButton(sam, 'Hide keypad').click();
  await getButton(sam, 'Minimize call').click();
  await captureScreen(sam, 'call-bar');
  await typeNumber(sam, '311');
  await captureScreen(sam, 'keypad-call-bar');
  await openHistory(sam);
  await getButton(sam, /^Return to call/).click();

  await placeCustomerCall(organization, {e164: '+14155550134'});
  await expect(getButton(sam, 'Accept')).toBeVisible();
  await captureScreen(sam, 'ringing-call-waiting');
  await getButton(sam, 'Back to current call').click();
  await captureScreen(sam, 'in-call-waiting');
  await getButton(sam, /^Accept call from/).click();
  await expect(getButton(sam, /^Swap to/)).toBeVisible();
  await captureScreen(sam, 'in-call-two-calls');
  await getButton(sam, 'Transfer').click();
  await captureScreen(sam, 'transfer-held-call');
  await getButton(sam, 'Back').click();
  await getButton(sam, 'Park').click();
  await expect(sam.getByRole('heading', {name: 'Dana Reed'})).toBeVisible();
  await expectNoToast(sam);
  await captureScreen(sam, 'in-call-held');

  const priya = await openPhone(organization.users[1]);
  await getButton(sam, 'Transfer').click();
  await captureScreen(sam, 'transfer');
  await sam.getByRole('textbox', {name: 'Name or number'}).fill('zebra');
  await captureScreen(sam, 'transfer-no-results');
  await getButton(sam, 'Clear search').click();
  await getButton(sam, /^Priya Nair/).click();
  await captureScreen(sam, 'transfer-options');
  await getButton(sam, /^Ask first/).click();
  await answerCall(priya);
  await captureScreen(sam, 'transfer-consultation');
  await getButton(sam, 'Complete transfer').click();
  await expect(priya.getByRole('heading', {name: 'Dana Reed'})).toBeVisible();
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
  await pressLong(getButton(sam, /^\(415\) 555-0188/));
  await captureScreen(sam, 'calls-actions-offline');
});

test('a transfer offline', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  await placeCustomerCall(organization, {e164: '+14155550134'});
  await answerCall(sam);
  await getButton(sam, 'Transfer').click();

  await setAirplaneMode(sam, true);
  await captureScreen(sam, 'transfer-offline');
  await getButton(sam, /^Priya Nair/).click();
  await captureScreen(sam, 'transfer-options-offline');
});

test('a transfer that nobody answers', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  const priya = await openPhone(organization.users[1]);
  await placeCustomerCall(organization, DANA);
  await answerCall(sam);
  await getButton(sam, 'Transfer').click();
  await getButton(sam, /^Priya Nair/).click();
  await getButton(sam, /^Transfer now/).click();

  await expect(getButton(priya, 'Accept')).toBeVisible();
  await captureScreen(priya, 'ringing-transferred');
  await getButton(priya, 'Decline').click();
  await expect(getButton(sam, 'Accept')).toBeVisible();
  await expectNoToast(sam);
  await captureScreen(sam, 'ringing-returned');
});

test('a lost connection', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  const setPacketLoss = await createPacketLossControl(sam);
  await placeCustomerCall(organization, DANA);
  await answerCall(sam);
  await expect(sam.getByRole('status', {name: /^Call quality/})).toBeVisible();

  await setPacketLoss(100);
  await expect(getCallStatusText(sam, 'Reconnecting…')).toBeVisible();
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
  await answerCall(sam);
  await expect(sam.getByRole('status', {name: /^Call quality/})).toBeVisible();
  await captureScreen(sam, 'in-call-large-text');
  await getButton(sam, 'Keypad').click();
  await getButton(sam, '2').click();
  await captureScreen(sam, 'in-call-keypad-large-text');
  await getButton(sam, 'Hide keypad').click();
  const waitingCall = await placeCustomerCall(organization, DANA);
  await expect(getButton(sam, 'Accept')).toBeVisible();
  await captureScreen(sam, 'ringing-call-waiting-large-text');
  await getButton(sam, 'Back to current call').click();
  await captureScreen(sam, 'in-call-waiting-large-text');
  await waitingCall.sendCommand('hangup');
  await getButton(sam, 'Park').click();
  await openHistory(sam);
  await expectNoToast(sam);
  await captureScreen(sam, 'calls-large-text');
  await typeNumber(sam, '5551230000');
  await captureScreen(sam, 'keypad-large-text');
});
