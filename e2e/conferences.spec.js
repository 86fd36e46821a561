const {
  answerCall,
  expectNoCallScreen,
  getButton,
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
const {createGroup} = require('./support/chatApi');
const {expect, test} = require('./support/fixtures');

test('acceptance 7: the organizer removes one of three, whose call ends, and the list shows 2', async ({
  openPhone,
}) => {
  const {rosa, ben, mei} = await openColleagueCall(openPhone, 3);
  await getButton(rosa, 'Add').click();
  await rosa.getByRole('checkbox', {name: /^Mei Tanaka/}).click();
  await getButton(rosa, 'Add 1 person').click();
  await answerCall(mei);
  await expectToHear(mei, ['rosa', 'ben']);
  await expect(getButton(ben, /^Remove/)).toHaveCount(0);

  await getButton(rosa, 'Remove Mei Tanaka').click();
  await getButton(rosa, 'Remove').click();

  await expectNoCallScreen(mei);
  await expect(rosa.getByRole('listitem')).toHaveCount(2);
  await expectToHear(mei, []);
  await expectToHear(ben, ['rosa']);
});

test('a conference started from a group chat rings its members, and ends for everyone', async ({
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
  await answerCall(ben);
  await answerCall(mei);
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
  await answerCall(rosa);

  await getButton(rosa, 'Swap to Dana Reed').click();
  await expectToHear(rosa, ['dana']);
  await getButton(rosa, 'Merge with Luis Ortega').click();

  await expectToHear(rosa, ['dana', 'luis']);
  await dana.expectToHear(['rosa', 'luis']);
});
