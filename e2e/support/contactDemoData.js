const {randomUUID} = require('node:crypto');
const {scriptDialogue} = require('./callDemoData');
const {
  createChannel,
  createDirectChat,
  createGroup,
  postAttachment,
  postMessage,
  sendCustomerText,
} = require('./chatApi');
const {createContact, DANA_FIELDS, DANA_NUMBER} = require('./contactActions');
const {createOrganization, requestServer} = require('./serverApi');

const BLOCKED_NUMBER = '+15559870000';

const USERS = [
  ['Sam Ortiz', 'Sales', '204'],
  ['Priya Nair', 'Sales', '203', '305'],
  ['Marco Silva', 'Field service', '311'],
  ['Lena Fischer', 'Finance', '120'],
  ['Tom Becker', 'Field service', '312'],
  ['Ana Costa', 'Sales', '201'],
  ['Jun Sato', 'Sales', '202'],
  ['Yusuf Demir', 'Sales', '205'],
].map(([name, department, ...extensions]) => ({name, department, extensions}));

const buildFields = ([firstName, lastName, company, e164]) => ({
  firstName,
  lastName,
  company,
  phones: [{label: 'Mobile', e164}],
});

const PERSONAL_CONTACTS = [
  ['Amara', 'Nwosu', 'Lakeside Clinic', '+14155550134'],
  ['Arjun', 'Mehta', 'Mehta & Sons', '+12125550171'],
  ['Éloïse', 'Dupré', 'Atelier Dupré', '+33612345678'],
  ['Hannah', 'Cole', '', '+16465550119'],
  [
    'Maximiliane',
    'Featherstonehaugh-Ortega',
    'Consolidated Property Management',
    '+442079460018',
  ],
  ['Owen', 'Park', 'Harbor Dental', '+15551230042'],
  ['ليلى', 'حداد', '', '+13135550162'],
].map(buildFields);

const createContacts = async ([sam, priya]) => {
  const dana = await createContact(sam, {
    ...DANA_FIELDS,
    company: 'Harbor Dental',
    emails: ['dana@harbor.example'],
    scope: 'shared',
  });
  const contacts = await Promise.all(
    PERSONAL_CONTACTS.map(fields => createContact(sam, fields)),
  );
  const luis = await createContact(
    priya,
    buildFields(['Luis', 'Romero', 'Romero Roofing', '+14155550188']),
  );
  await requestServer('PUT', `/contacts/${luis.id}/shares`, {
    user: priya,
    body: {userIds: [sam.id]},
  });
  await requestServer('POST', '/contact-groups', {
    user: sam,
    body: {
      id: randomUUID(),
      name: 'Key accounts',
      contactIds: [contacts[0].id, contacts[5].id, luis.id],
    },
  });
  await requestServer('PUT', `/contacts/${contacts[3].id}/block`, {user: sam});
  await requestServer('POST', '/blocks', {
    user: sam,
    body: {number: BLOCKED_NUMBER},
  });
  return dana;
};

const createMessages = async ([sam, priya, marco, lena], companyNumber) => {
  const group = await createGroup(lena, 'Quarter close', [sam, priya]);
  await postMessage(
    lena,
    group,
    'The books are nearly done, but we are still waiting on Harbor for March',
  );
  const channel = await createChannel(marco, {title: 'field-team'}, [sam]);
  await postMessage(marco, channel, 'Harbor wiring is finished');
  const directChat = await createDirectChat(priya, sam);
  await postAttachment(
    priya,
    directChat,
    {name: 'Harbor quote 2041.pdf', buffer: Buffer.from('%PDF-1.7')},
    {kind: 'file'},
  );
  await postMessage(priya, directChat, 'Can you take the Harbor call at 2?');
  await sendCustomerText(DANA_NUMBER, [companyNumber], 'We are outside now');
  await sendCustomerText(
    BLOCKED_NUMBER,
    [companyNumber],
    'You have won a prize',
  );
};

/** Provisions an organization in which Sam, its first user, has contacts, a group, blocks and messages. */
const createContactDemo = async () => {
  const organization = await createOrganization({
    users: USERS,
    transcriptionEnabled: true,
    companyNumbers: [{label: 'Main line', extensions: ['204']}],
  });
  const dana = await createContacts(organization.users);
  await createMessages(organization.users, organization.companyNumbers[0].e164);
  await scriptDialogue(organization);
  return {organization, sam: organization.users[0], dana};
};

/** Provisions the demo, and adds Sam's phone to it as page. */
const openDemoPhone = async openPhone => {
  const demo = await createContactDemo();
  return {...demo, page: await openPhone(demo.sam)};
};

module.exports = {BLOCKED_NUMBER, openDemoPhone};
