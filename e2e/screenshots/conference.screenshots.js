const {
  answerCall,
  countDecodedFrames,
  dialNumber,
  getButton,
  getSwitch,
} = require('../support/callActions');
const {withTone} = require('../support/callAudio');
const {createNorthwind, openSam} = require('../support/callDemoData');
const {captureScreen} = require('../support/captureScreen');
const {
  expect,
  openTab,
  refusePermission,
  setAirplaneMode,
  test,
} = require('../support/fixtures');
const {enlargeText} = require('../support/largeText');

const pickPeople = async (page, names) => {
  for (const name of names) {
    await page.getByRole('checkbox', {name: new RegExp(`^${name}`)}).click();
  }
};

const waitForVideo = (page, name) =>
  expect.poll(() => countDecodedFrames(page, name)).toBeGreaterThan(10);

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
  await answerCall(priya);
  await captureScreen(marco, 'ringing-conference');
  await answerCall(marco);
  await getSwitch(marco, 'Mute').click();
  await getButton(sam, 'Add').click();
  await pickPeople(sam, ['Lena Fischer']);
  await captureScreen(sam, 'conference-add');
  await getButton(sam, 'Add 1 person').click();
  await getSwitch(sam, 'Mute').click();
  await expect(sam.getByText('Speaking')).toHaveCount(1);
  await expect(sam.getByRole('status', {name: /^Call quality/})).toBeVisible();
  await captureScreen(sam, 'conference');
  await captureScreen(marco, 'conference-participant');
  await getButton(sam, 'Remove Marco Silva').click();
  await captureScreen(sam, 'conference-remove');
  await getButton(sam, 'Cancel').click();

  for (const page of [sam, priya, marco]) {
    await getSwitch(page, 'Video').click();
  }
  await waitForVideo(sam, 'Priya Nair');
  await waitForVideo(sam, 'Marco Silva');
  await captureScreen(sam, 'conference-video');
  await getButton(sam, /^\d people$/).click();
  await captureScreen(sam, 'conference-video-participants');
  await getButton(sam, 'End call').click();
  await captureScreen(sam, 'conference-end');
});

test('a conference at 200% text', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  const priya = await openPhone(organization.users[1]);
  await enlargeText(sam);

  await openTab(sam, 'Calls');
  await getButton(sam, 'New conference').click();
  await pickPeople(sam, ['Priya Nair', 'Marco Silva']);
  await captureScreen(sam, 'new-conference-large-text');
  await getButton(sam, 'Call 2 people').click();
  await answerCall(priya);
  await expect(getButton(sam, 'Remove Priya Nair')).toBeVisible();
  await captureScreen(sam, 'conference-large-text');
});

test('video with one colleague', async ({openPhone}) => {
  const {organization, sam} = await openSam(openPhone);
  const priya = await openPhone(organization.users[1]);
  await dialNumber(sam, '203');
  await answerCall(priya);

  await getSwitch(sam, 'Video').click();
  await getSwitch(priya, 'Video').click();
  await waitForVideo(sam, 'Priya Nair');
  await captureScreen(sam, 'in-call-video');
  await getSwitch(sam, 'Video').click();
  await refusePermission(sam, 'camera');
  await getSwitch(sam, 'Video').click();
  await expect(getButton(sam, 'Open Settings')).toBeVisible();
  await captureScreen(sam, 'call-camera-refused');
});

test('new conference, offline', async ({openPhone}) => {
  const {sam} = await openSam(openPhone);
  await openTab(sam, 'Calls');
  await getButton(sam, 'New conference').click();
  await expect(sam.getByText('Priya Nair')).toBeVisible();

  await setAirplaneMode(sam, true);
  await captureScreen(sam, 'new-conference-offline');
});
