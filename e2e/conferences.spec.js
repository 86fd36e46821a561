const {
  acceptCall,
  countDecodedFrames,
  expectNoCallScreen,
  getButton,
  getSwitch,
  placeCustomerCall,
} = require('./support/callActions');
const {expectToHear} = require('./support/callAudio');
const {
  LUIS,
  openColleagueCall,
  openCustomerCall,
  openOffice,
} = require('./support/callOffice');
const {openChat} = require('./support/chatActions');
const {
  createDirectChat,
  createGroup,
  postMessage,
} = require('./support/chatApi');
const {expect, refusePermission, test} = require('./support/fixtures');

test.describe('conferences', () => {
  test('one started from a group chat rings its members, and ends for everyone', async ({
    openPhone,
  }) => {
    const {organization, rosa, ben, mei} = await openOffice(openPhone, 3);
    await createGroup(
      organization.users[0],
      'Quarter close',
      organization.users.slice(1),
    );
    await openChat(rosa, 'Quarter close');
    await getButton(rosa, 'Start call').click();
    await acceptCall(ben);
    await acceptCall(mei);
    await expectToHear(rosa, ['ben', 'mei']);

    await getButton(rosa, 'End call').click();
    await getButton(rosa, 'End for everyone').click();

    await Promise.all([rosa, ben, mei].map(expectNoCallScreen));
  });

  test('two customers’ calls can be swapped, then merged', async ({
    openPhone,
  }) => {
    const {organization, rosa, dana} = await openCustomerCall(openPhone);
    await placeCustomerCall(organization, LUIS);
    await acceptCall(rosa);

    await getButton(rosa, 'Swap to Dana Reed').click();
    await expectToHear(rosa, ['dana']);
    await getButton(rosa, 'Merge with Luis Ortega').click();

    await expectToHear(rosa, ['dana', 'luis']);
    await dana.expectToHear(['rosa', 'luis']);
  });
});

test.describe('video', () => {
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
    await acceptCall(ben);

    await expect
      .poll(() => countDecodedFrames(ben, 'Rosa Alvarez'))
      .toBeGreaterThan(10);
  });

  test('is not offered to a phone line', async ({openPhone}) => {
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
});
