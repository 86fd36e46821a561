const {randomUUID} = require('node:crypto');
const {
  answerCall,
  expectNoCallScreen,
  dialNumber,
  getButton,
  placeCustomerCall,
  scriptTranscripts,
  setCallTimeouts,
  waitForCallDuration,
} = require('./callActions');
const {expectToHear} = require('./callAudio');
const {createOrganization, requestServer} = require('./serverApi');

const DANA = {e164: '+15551230000', tone: 'dana'};

const VOICEMAIL_TEXT =
  'Hi Sam, Harbor Dental asked about Thursday. Call me back when you can.';

const USERS = [
  {name: 'Sam Ortiz', department: 'Sales', extensions: ['204']},
  {name: 'Priya Nair', department: 'Sales', extensions: ['203']},
  {name: 'Marco Silva', department: 'Field service', extensions: ['311']},
  {name: 'Lena Fischer', department: 'Finance', extensions: ['120']},
];

const DIALOGUE = [
  ['sam', 2, 'Northwind sales, this is Sam.'],
  [
    'dana',
    6,
    'Hi Sam, I am calling about the March invoice. It lists two installs.',
  ],
  [
    'sam',
    15,
    'You are right, there was only one. I will send a corrected invoice by Friday.',
  ],
  ['dana', 27, 'Thank you. Please copy Owen on the new invoice.'],
  ['sam', 34, 'Will do. Anything else today?'],
  ['dana', 38, 'No, that is all.'],
];

/** Makes every call between Sam and Dana transcribe as DIALOGUE. outcome is 'ready', 'pending' or 'failed'. */
const scriptDialogue = (organization, outcome = 'ready') => {
  const speakers = {
    sam: {speakerUserId: organization.users[0].id},
    dana: {speakerNumber: DANA.e164},
  };
  return scriptTranscripts(organization, {
    outcome,
    lines: DIALOGUE.map(([speaker, startSec, text]) => ({
      ...speakers[speaker],
      startMs: startSec * 1000,
      text,
    })),
  });
};

/** Dana calls, Sam answers on page, and she hangs up once he has heard her. */
const completeCallWithDana = async (organization, page) => {
  const call = await placeCustomerCall(organization, DANA);
  await answerCall(page);
  await expectToHear(page, ['dana']);
  await call.sendCommand('hangup');
  await expectNoCallScreen(page);
};

/** Priya leaves Sam a voicemail from page, after he has let it ring out. */
const leaveVoicemail = async (organization, page) => {
  await setCallTimeouts(organization, {ringMs: 500});
  await scriptTranscripts(organization, {
    lines: [
      {
        speakerUserId: organization.users[1].id,
        startMs: 0,
        text: VOICEMAIL_TEXT,
      },
    ],
  });
  await dialNumber(page, '204');
  // The greeting and its tone take 5 s, and a message under 1 s is discarded.
  await waitForCallDuration(page, 8);
  await getButton(page, 'End call').click();
};

/** Provisions an organization that transcribes its calls: its numbers ring Sam, and everyone knows Dana. */
const createNorthwind = async () => {
  const organization = await createOrganization({
    users: USERS,
    transcriptionEnabled: true,
    companyNumbers: [
      {label: 'Main line', extensions: ['204']},
      {label: 'Sales line', extensions: ['204']},
    ],
  });
  await requestServer('POST', '/contacts', {
    user: organization.users[0],
    body: {
      id: randomUUID(),
      scope: 'shared',
      firstName: 'Dana',
      lastName: 'Reed',
      company: 'Harbor Dental',
      phones: [{label: 'Mobile', e164: DANA.e164}],
    },
  });
  await scriptDialogue(organization);
  return organization;
};

const openSam = async (openPhone, options) => {
  const organization = await createNorthwind();
  return {organization, sam: await openPhone(organization.users[0], options)};
};

module.exports = {
  DANA,
  VOICEMAIL_TEXT,
  completeCallWithDana,
  createNorthwind,
  leaveVoicemail,
  openSam,
  scriptDialogue,
};
