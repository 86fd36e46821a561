import {EMPTY_FIELDS} from './contactFields';
import {buildPickerSections} from './pickerOptions';

const WORK_NUMBER = '+12025550143';
const MOBILE_NUMBER = '+14155550188';

const DANA = {
  ...EMPTY_FIELDS,
  id: 'dana',
  firstName: 'Dana',
  phones: [
    {label: 'Work', e164: WORK_NUMBER},
    {label: 'Mobile', e164: MOBILE_NUMBER},
  ],
};

const DIRECTORY = {
  region: 'US',
  contacts: [DANA],
  contactsById: {dana: DANA},
  groups: [{id: 'group', name: 'Dentists', contactIds: ['dana', 'deleted']}],
  colleagues: [
    {id: 'mei', name: 'Mei', email: 'mei@example.test', extensions: ['202']},
  ],
};

const listParties = (source, query, excludedKeys = []) =>
  buildPickerSections(DIRECTORY, {
    sources: [source],
    query,
    excludedKeys,
  }).flatMap(({items}) => items.flatMap(({parties}) => parties));

test('offers each number of a contact', () => {
  expect(listParties('contacts', 'dana')).toEqual([
    {e164: WORK_NUMBER},
    {e164: MOBILE_NUMBER},
  ]);
});

test('offers only the number that the query names', () => {
  expect(listParties('contacts', '0188')).toEqual([{e164: MOBILE_NUMBER}]);
});

test('a group stands for the mobile numbers of its remaining contacts', () => {
  expect(listParties('groups', '')).toEqual([{e164: MOBILE_NUMBER}]);
});

test('offers a typed number once it is complete', () => {
  expect(listParties('numbers', '202 555 0199')).toEqual([
    {e164: '+12025550199'},
  ]);
});

test('omits an incomplete typed number', () => {
  expect(listParties('numbers', '202 555')).toEqual([]);
});

test('finds a colleague by extension', () => {
  expect(listParties('colleagues', '202')).toEqual([{userId: 'mei'}]);
});

test('omits excluded parties', () => {
  expect(listParties('colleagues', '', ['mei'])).toEqual([]);
});
