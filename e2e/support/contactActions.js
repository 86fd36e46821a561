const {randomUUID} = require('node:crypto');
const {pressButton} = require('./chatActions');
const {expect, openTab} = require('./fixtures');
const {requestServer} = require('./serverApi');

const DANA_NUMBER = '+15551230000';

const DANA_FIELDS = {
  firstName: 'Dana',
  lastName: 'Reed',
  phones: [{label: 'Mobile', e164: DANA_NUMBER}],
};

/** The options of an organization whose company number rings Rosa. */
const MAIN_LINE = {companyNumbers: [{label: 'Main line', extensions: ['100']}]};

const createContact = (user, fields = DANA_FIELDS) =>
  requestServer('POST', '/contacts', {
    user,
    body: {id: randomUUID(), ...fields},
  });

const listContacts = async user =>
  (await requestServer('GET', '/contacts', {user})).contacts;

const importContacts = (user, content) => {
  const body = new FormData();
  body.append('file', new Blob([content]), 'contacts.csv');
  return requestServer('POST', '/contact-imports', {user, body});
};

/** Returns the list row whose text starts with title. */
const getRow = (page, title) =>
  page.getByRole('button', {name: new RegExp(`^${title}`)});

const getField = (page, name) => page.getByRole('textbox', {name, exact: true});

/** name is 'Personal', 'Shared', 'Colleagues' or 'Groups'. */
const openSegment = async (page, name) => {
  await openTab(page, 'Contacts');
  await page.getByRole('tab', {name, exact: true}).click();
};

const openProfile = async (page, segment, name) => {
  await openSegment(page, segment);
  await getRow(page, name).click();
  await expect(page.getByRole('heading', {name})).toBeVisible();
};

/** Presses the button that opens a sheet, and then one of the sheet's actions. */
const chooseSheetAction = async (page, buttonName, actionName) => {
  await pressButton(page, buttonName);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: actionName})
    .click();
};

const chooseImportFile = async (page, name, content) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({name, mimeType: 'text/plain', buffer: Buffer.from(content)});
};

const openSearch = async page => {
  await openTab(page, 'Chats');
  await pressButton(page, 'Search messages, calls and people');
};

const openBlockList = async page => {
  await openTab(page, 'Settings');
  await getRow(page, 'Block list').click();
};

module.exports = {
  DANA_FIELDS,
  DANA_NUMBER,
  MAIN_LINE,
  chooseImportFile,
  chooseSheetAction,
  createContact,
  getField,
  getRow,
  importContacts,
  listContacts,
  openBlockList,
  openProfile,
  openSearch,
  openSegment,
};
