import {EMPTY_FIELDS} from './contactFields';
import {filterContacts} from './directorySearch';

const CONTACTS = [
  {...EMPTY_FIELDS, firstName: 'Dana', company: 'Harbor Dental'},
  {...EMPTY_FIELDS, firstName: 'Harper', company: 'Harbor Dental'},
  {...EMPTY_FIELDS, firstName: 'Luis'},
];

const listMatchingNames = query =>
  filterContacts(CONTACTS, query).map(({firstName}) => firstName);

test('lists name matches before matches in other fields', () => {
  expect(listMatchingNames('har')).toEqual(['Harper', 'Dana']);
});

test('matches words that are in different fields', () => {
  expect(listMatchingNames('dental dana')).toEqual(['Dana']);
});
