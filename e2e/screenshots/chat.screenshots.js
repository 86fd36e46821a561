const {randomUUID} = require('node:crypto');
const fs = require('node:fs/promises');
const {captureScreen} = require('../support/captureScreen');
const {
  attachFiles,
  chooseMessageAction,
  confirmDialog,
  createPictures,
  dragSideways,
  getBubble,
  getButton,
  getChatRow,
  getComposer,
  holdRecordButton,
  openChat,
  openChatInfo,
  pressButton,
  pressLong,
  sendMessage,
  startChat,
} = require('../support/chatActions');
const {
  createChannel,
  createDirectChat,
  createGroup,
  fillConversation,
  postAttachment,
  postMessage,
  sendCustomerText,
  setTextOutcome,
} = require('../support/chatApi');
const {
  expect,
  refusePermission,
  setAirplaneMode,
  test,
} = require('../support/fixtures');
const {enlargeText} = require('../support/largeText');
const {createOrganization, requestServer} = require('../support/serverApi');

const DANA = '+12025550143';
const OWEN = '+12025550144';
const UNKNOWN_NUMBER = '+14155550188';
const SOUND_PATH = require.resolve('../../assets/ringtones/ringtone_chime.wav');
const WAVEFORM = Array.from(
  {length: 40},
  (_, index) => 15 + ((index * 37) % 85),
);

const USERS = [
  {name: 'Sam Ortiz', department: 'Sales', extensions: ['204']},
  {name: 'Priya Nair', department: 'Sales', extensions: ['203']},
  {name: 'Marco Silva', department: 'Field service', extensions: ['311']},
  {name: 'Lena Fischer', department: 'Finance', extensions: ['120']},
  {
    name: 'Maximiliane Featherstonehaugh-Ortega',
    department: 'Field service',
    extensions: ['312'],
  },
];

const createTeam = async () => {
  const {users, companyNumbers} = await createOrganization({
    users: USERS,
    companyNumbers: [
      {label: 'Main line', extensions: ['204', '203', '120']},
      {label: 'Sales', extensions: ['204']},
    ],
  });
  const [sam, priya, marco, lena, max] = users;
  return {sam, priya, marco, lena, max, companyNumber: companyNumbers[0].e164};
};

const markAllRead = user =>
  requestServer('POST', '/conversations/read-all', {user, body: {}});

const pinChat = (user, {id}) =>
  requestServer('PATCH', `/conversations/${id}/membership`, {
    user,
    body: {pinned: true},
  });

const createCustomer = (user, firstName, lastName, e164) =>
  requestServer('POST', '/contacts', {
    user,
    body: {
      id: randomUUID(),
      scope: 'shared',
      firstName,
      lastName,
      phones: [{label: 'Mobile', e164}],
    },
  });

const fillChannel = async (page, {sam, priya, marco, lena}) => {
  const channel = await createChannel(
    marco,
    {title: 'field-team', description: 'Installs, site visits and repairs'},
    [sam, priya, lena],
  );
  const albumId = randomUUID();
  let photo;
  for (const picture of await createPictures(page, 4)) {
    photo = await postAttachment(marco, channel, picture, {
      kind: 'image',
      albumId,
    });
  }
  for (const user of [sam, priya, lena]) {
    await requestServer('PUT', `/messages/${photo.id}/reaction`, {
      user,
      body: {emoji: '👍', isSelected: true},
    });
  }
  await postAttachment(
    lena,
    channel,
    {name: 'Site-survey.pdf', buffer: Buffer.alloc(2500000)},
    {kind: 'file'},
  );
  await postAttachment(
    sam,
    channel,
    {name: 'voice.wav', buffer: await fs.readFile(SOUND_PATH)},
    {kind: 'audio', durationSec: 18, waveform: WAVEFORM},
  );
  await markAllRead(sam);
  return channel;
};

const fillSmsThread = async ({sam, priya, companyNumber}) => {
  await createCustomer(sam, 'Dana', 'Reed', DANA);
  await createCustomer(sam, 'Owen', 'Park', OWEN);
  await sendCustomerText(
    DANA,
    [companyNumber, OWEN],
    'Hi, could we move the install to later this week?',
  );
  const {conversations} = await requestServer('GET', '/conversations', {
    user: sam,
  });
  const thread = conversations.find(
    ({externalNumbers}) => externalNumbers.length === 2,
  );
  await postMessage(priya, thread, {
    kind: 'comment',
    body: '@Sam the crew is free on Thursday morning.',
    mentionedUserIds: [sam.id],
  });
  await postMessage(
    sam,
    thread,
    'Of course. Would Thursday at 10 suit you both?',
  );
  await markAllRead(sam);
  await sendCustomerText(OWEN, [companyNumber, DANA], 'Fine by me');
  await sendCustomerText(
    DANA,
    [companyNumber, OWEN],
    'Thursday at 10 works for us',
  );
  return thread;
};

test('chats list', async ({openPhone}) => {
  const team = await createTeam();
  const {sam, priya, marco, lena, max, companyNumber} = team;
  const page = await openPhone(sam);
  await expect(page.getByText('No chats yet')).toBeVisible();
  await captureScreen(page, 'chats-empty');

  await postMessage(
    max,
    await createDirectChat(max, sam),
    'The van is booked for Friday, with the long ladder',
  );
  await postMessage(
    lena,
    await createChannel(lena, {title: 'announcements'}, [sam]),
    'The office is closed on Monday',
  );
  await postMessage(
    sam,
    await createDirectChat(sam, marco),
    'Thanks, see you there',
  );
  await sendCustomerText(UNKNOWN_NUMBER, [companyNumber], 'Is anyone there?');
  await pinChat(sam, await fillChannel(page, team));
  await pinChat(sam, await fillSmsThread(team));
  await postMessage(
    lena,
    await createGroup(lena, 'Quarter close', [sam, priya]),
    'Numbers are in the sheet',
  );
  await postMessage(
    priya,
    await createDirectChat(priya, sam),
    'Can you take the Harbor call at 2?',
  );
  await openChat(page, '555-0188');
  await getComposer(page).fill('Sorry we missed you');
  await pressButton(page, 'Back');
  await captureScreen(page, 'chats');

  await dragSideways(page, getChatRow(page, 'Quarter close'), 100);
  await page.screenshot({path: 'screenshots/chats-swipe.light.png'});
  await page.mouse.up();
  await pressLong(getChatRow(page, '555-0188'));
  await captureScreen(page, 'chats-row-actions');
  await pressButton(page, 'Leave conversation');
  await captureScreen(page, 'chats-leave');
  await confirmDialog(page, 'Leave');
  await pressButton(page, 'Left');
  await openChat(page, '555-0188');
  await captureScreen(page, 'thread-left');
  await pressButton(page, 'Back');
  await pressButton(page, 'All');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'chats-offline');
  await setAirplaneMode(page, false);
  await enlargeText(page);
  await captureScreen(page, 'chats-large-text');
  await openChat(page, 'Dana Reed');
  await captureScreen(page, 'thread-large-text');
});

test('loading and failed states', async ({openPhone}) => {
  const {sam, priya} = await createTeam();
  await postMessage(priya, await createDirectChat(priya, sam), 'Hello');
  const heldRoutes = [];
  const page = await openPhone(sam, {
    preparePage: async newPage => {
      await newPage.route(/\/(messages|channels)$/, route =>
        route.fulfill({status: 502}),
      );
      await newPage.route(/\/conversations$/, route => heldRoutes.push(route), {
        times: 1,
      });
    },
  });
  await captureScreen(page, 'chats-loading');
  await heldRoutes[0].fulfill({status: 502});
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'chats-failed');
  await pressButton(page, 'Retry');
  await openChat(page, 'Priya Nair');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'thread-failed');
  await pressButton(page, 'Back');
  await startChat(page, 'Browse channels');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'channels-failed');
});

test('channel thread', async ({openPhone}) => {
  const team = await createTeam();
  const page = await openPhone(team.sam);
  await fillChannel(page, team);
  await openChat(page, 'field-team');
  await pressLong(page.getByTestId('file-bubble').getByRole('button'));
  await captureScreen(page, 'thread-message-actions');
  await pressButton(page, 'Reply');
  await expect(page.getByText('Replying to Lena Fischer')).toBeVisible();
  await getComposer(page).pressSequentially('Thanks @');
  await captureScreen(page, 'thread-reply-mention');
  await sendMessage(page, 'Thanks, reading it now');
  await holdRecordButton(page, 3);
  await page.screenshot({path: 'screenshots/thread-recording.light.png'});
  await page.mouse.up();
  await expect(getButton(page, 'Play recording')).toBeVisible();
  await captureScreen(page, 'thread-channel');
  await pressButton(page, 'Discard recording');
  await pressButton(page, 'Photo 2 of 4');
  await captureScreen(page, 'image-viewer');
  await pressButton(page, 'Close');
  await openChatInfo(page);
  await captureScreen(page, 'channel-info');
  await page.getByRole('button', {name: 'Photos and files'}).click();
  await captureScreen(page, 'shared-photos');
  await page.getByRole('tab', {name: 'Files'}).click();
  await captureScreen(page, 'shared-files');
});

test('direct thread', async ({openPhone}) => {
  const {sam, max} = await createTeam();
  const chat = await createDirectChat(max, sam);
  const page = await openPhone(sam, {
    preparePage: newPage => newPage.clock.install(),
  });
  await startChat(page, 'Message a colleague');
  await captureScreen(page, 'new-chat');
  await page.getByRole('button', {name: /Maximiliane/}).click();
  await expect(getComposer(page)).toBeVisible();
  await captureScreen(page, 'thread-empty');
  await postMessage(
    max,
    chat,
    'The plan is at https://northwind.example/projects/harbor-dental/floor-plan-revision-12, or call (202) 555-0143.',
  );
  await postMessage(max, chat, 'مرحبا، سأصل خلال عشر دقائق');
  await sendMessage(page, 'Wrong chat');
  await sendMessage(page, 'Got it, thanks');
  await chooseMessageAction(page, 'Wrong chat', 'Delete');
  await captureScreen(page, 'thread-delete');
  await confirmDialog(page, 'Delete');
  await pressButton(page, 'Attach');
  await captureScreen(page, 'thread-attach');
  await refusePermission(page, 'camera');
  await pressButton(page, 'Camera');
  await captureScreen(page, 'thread-camera-refused');
  await confirmDialog(page, 'Not now');
  await attachFiles(page, 'Photos', await createPictures(page, 5));
  await getComposer(page).fill(
    'Here is the rack before and after, and the new cable run along the ceiling.',
  );
  await captureScreen(page, 'thread-photos');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Send');
  await expect(page.getByText('Sending…')).toBeVisible();
  await captureScreen(page, 'thread-sending');
  await page.clock.fastForward(60000);
  await captureScreen(page, 'thread-not-sent');
});

test('long unread thread', async ({openPhone}) => {
  const {sam, priya} = await createTeam();
  const chat = await createDirectChat(priya, sam);
  await fillConversation(chat, 80, sam);
  await markAllRead(sam);
  await fillConversation(chat, 30, priya);
  await postMessage(priya, chat, 'A very long message. '.repeat(190));
  const page = await openPhone(sam);
  await openChat(page, 'Priya Nair');
  await expect(page.getByText('31 new messages')).toBeInViewport();
  await captureScreen(page, 'thread-unread');
});

test('groups and channels', async ({openPhone}) => {
  const team = await createTeam();
  const page = await openPhone(team.sam);
  await pressButton(page, 'Browse channels');
  await expect(page.getByText('No channels yet')).toBeVisible();
  await captureScreen(page, 'channels-empty');
  await pressButton(page, 'Back');
  await createChannel(
    team.lena,
    {title: 'announcements', description: 'News for everyone'},
    [team.priya, team.sam],
  );
  await createChannel(team.marco, {
    title: 'field-team',
    description: 'Installs, site visits and repairs',
  });
  await startChat(page, 'Browse channels');
  await expect(getButton(page, 'Join field-team')).toBeVisible();
  await captureScreen(page, 'channels');
  await pressButton(page, 'New channel');
  await page.getByRole('textbox', {name: 'Name'}).fill('Field-Team');
  await pressButton(page, 'Create channel');
  await expect(
    page.getByText('A channel with this name already exists.'),
  ).toBeVisible();
  await captureScreen(page, 'new-channel');
  await page.reload();
  await pressButton(page, 'New chat');
  await captureScreen(page, 'chats-new-menu');
  await pressButton(page, 'New group');
  await page.getByRole('checkbox', {name: /Priya/}).click();
  await page.getByRole('checkbox', {name: /Maximiliane/}).click();
  await captureScreen(page, 'new-group');
  await pressButton(page, 'Create group');
  await openChatInfo(page);
  await captureScreen(page, 'group-info');
  await page.getByRole('button', {name: 'Add people'}).click();
  await captureScreen(page, 'add-members');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'edit-group');
});

test('group SMS thread', async ({openPhone}) => {
  const team = await createTeam();
  await fillSmsThread(team);
  const page = await openPhone(team.sam);
  await openChat(page, 'Dana Reed');
  await page.getByRole('radio', {name: 'Internal comment'}).click();
  await getComposer(page).fill('Booked with dispatch');
  await captureScreen(page, 'thread-sms');
  await openChatInfo(page);
  await captureScreen(page, 'sms-info');
});

test('new text, failed delivery and STOP', async ({openPhone}) => {
  const {sam, priya, companyNumber} = await createTeam();
  const number = '+14155550199';
  await createCustomer(sam, 'Dana', 'Reed', DANA);
  const page = await openPhone(sam);
  await startChat(page, 'Text a customer');
  await page.getByRole('textbox').fill(number);
  await page.getByRole('checkbox', {name: /555-0199/}).click();
  await captureScreen(page, 'new-text');
  await pressButton(page, 'Write message');
  await sendCustomerText(
    number,
    [companyNumber],
    'Do you deliver on Saturdays?',
  );
  const [thread] = (await requestServer('GET', '/conversations', {user: priya}))
    .conversations;
  await postMessage(priya, thread, 'We do, from 9 until noon.');
  await expect(page.getByText('Delivered')).toBeVisible();
  await setTextOutcome(number, 'undelivered');
  await sendMessage(page, 'Shall I book you in?');
  await expect(getButton(page, 'Resend')).toBeVisible();
  await getComposer(page).fill('We have a slot at 10 👍');
  await captureScreen(page, 'thread-sms-undelivered');
  await sendCustomerText(number, [companyNumber], 'STOP');
  await expect(getBubble(page, 'STOP')).toBeVisible();
  await captureScreen(page, 'thread-sms-stop');
  await openChatInfo(page);
  await captureScreen(page, 'sms-info-unknown');
});
