const {
  answerCall,
  countDecodedFrames,
  getButton,
  getSwitch,
} = require('./support/callActions');
const {expectToHear} = require('./support/callAudio');
const {
  openColleagueCall,
  openCustomerCall,
  openOffice,
} = require('./support/callOffice');
const {openChat} = require('./support/chatActions');
const {createDirectChat, postMessage} = require('./support/chatApi');
const {expect, refusePermission, test} = require('./support/fixtures');

test('video turned on mid-call is decoded on both sides', async ({
  openPhone,
}) => {
  const {rosa, ben} = await openColleagueCall(openPhone);

  await getSwitch(rosa, 'Video').click();
  await getSwitch(ben, 'Video').click();

  await expect
    .poll(() => countDecodedFrames(ben, 'Rosa Alvarez'))
    .toBeGreaterThan(10);
  await expect
    .poll(() => countDecodedFrames(rosa, 'Ben Okafor'))
    .toBeGreaterThan(10);
});

test('video turned off leaves the other side’s screen', async ({openPhone}) => {
  const {rosa, ben} = await openColleagueCall(openPhone);
  const video = ben.getByRole('img', {name: 'Video of Rosa Alvarez'});
  await getSwitch(rosa, 'Video').click();
  await expect(video).toBeVisible();

  await getSwitch(rosa, 'Video').click();

  await expect(video).toHaveCount(0);
});

test('a video call from a chat rings as one, and shows the caller once accepted', async ({
  openPhone,
}) => {
  const {organization, rosa, ben} = await openOffice(openPhone, 2);
  const [rosaUser, benUser] = organization.users;
  await postMessage(
    benUser,
    await createDirectChat(benUser, rosaUser),
    'Can you show me?',
  );
  await openChat(rosa, 'Ben Okafor');

  await getButton(rosa, 'Start video call').click();
  await expect(ben.getByText('Video call')).toBeVisible();
  await answerCall(ben);

  await expect
    .poll(() => countDecodedFrames(ben, 'Rosa Alvarez'))
    .toBeGreaterThan(10);
});

test('video is not offered to a phone line', async ({openPhone}) => {
  const {rosa} = await openCustomerCall(openPhone);

  await getSwitch(rosa, 'Video').click();

  await expect(
    rosa.getByText('A phone line can’t receive video'),
  ).toBeVisible();
});

test('a refused camera leaves the audio working', async ({openPhone}) => {
  const {rosa, ben} = await openColleagueCall(openPhone);
  await refusePermission(rosa, 'camera');

  await getSwitch(rosa, 'Video').click();

  await expect(
    rosa.getByRole('alertdialog', {name: 'Allow the camera'}),
  ).toBeVisible();
  await expectToHear(ben, ['rosa']);
});
