const {randomUUID} = require('node:crypto');
const fs = require('node:fs/promises');
const {createPictures} = require('./chatActions');
const {
  createChannel,
  postAttachment,
  postMessage,
  sendCustomerText,
} = require('./chatApi');
const {createOrganization, requestServer} = require('./serverApi');

const DANA = '+12025550143';
const OWEN = '+12025550144';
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

module.exports = {
  DANA,
  createCustomer,
  createTeam,
  fillChannel,
  fillSmsThread,
  markAllRead,
  pinChat,
};
