import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import {createMatcher, createSearchKey, foldText} from '../searchText';
import {getContactName, listNumbers} from './contactFields';
import {joinDetails} from '../joinDetails';

const NO_DEPARTMENT = 'No department';

const PRESENCE_LABELS = {
  available: 'Available',
  on_call: 'On a call',
  do_not_disturb: 'Do not disturb',
  offline: 'Offline',
};

/** Caches compute(record) for as long as that immutable record is referenced. */
const memoizeByRecord = compute => {
  const results = new WeakMap();
  return record => {
    if (!results.has(record)) {
      results.set(record, compute(record));
    }
    return results.get(record);
  };
};

// Comparing folded strings is far faster than Intl.Collator, which Hermes calls through JNI.
const getSortKey = memoizeByRecord(contact => {
  const name = foldText(getContactName(contact));
  const initial = name.match(/^\p{L}/u)?.[0].toUpperCase();
  return {initial: initial ?? '#', order: `${initial ? 0 : 1}${name}`};
});

const getNameKey = memoizeByRecord(contact =>
  createSearchKey(getContactName(contact)),
);

const getContactKey = memoizeByRecord(contact =>
  createSearchKey(
    [
      getContactName(contact),
      contact.company,
      contact.notes,
      ...contact.emails,
      ...listNumbers(contact),
    ].join('\n'),
  ),
);

const getColleagueKey = memoizeByRecord(
  ({name, departmentName = '', email, extensions}) =>
    createSearchKey(
      [name, departmentName, email.split('@')[0], ...extensions].join('\n'),
    ),
);

const filterRecords = (records, query, getKey) => {
  if (query.trim() === '') {
    return records;
  }
  const isMatch = createMatcher(query);
  return records.filter(record => isMatch(getKey(record)));
};

/** Returns the contacts that match query: first by name, then by any other field. */
export const filterContacts = (contacts, query) =>
  query.trim() === ''
    ? contacts
    : union(
        filterRecords(contacts, query, getNameKey),
        filterRecords(contacts, query, getContactKey),
      );

export const filterColleagues = (colleagues, query) =>
  filterRecords(colleagues, query, getColleagueKey);

export const sortContacts = contacts =>
  sortBy(contacts, contact => getSortKey(contact).order);

export const sortByName = records =>
  sortBy(records, ({name}) => foldText(name));

/** Returns [{title, items}] for contacts in sorted order. */
export const groupByInitial = contacts =>
  Object.entries(groupBy(contacts, contact => getSortKey(contact).initial)).map(
    ([title, items]) => ({title, items}),
  );

/** Returns [{title, items}] in department order. Colleagues without a department come last. */
export const groupByDepartment = colleagues =>
  sortBy(
    Object.values(
      groupBy(colleagues, ({departmentName = ''}) => departmentName),
    ),
    [
      items => !items[0].departmentName,
      items => foldText(items[0].departmentName ?? ''),
    ],
  ).map(items => ({
    title: joinDetails(items[0].departmentName ?? NO_DEPARTMENT, items.length),
    items,
  }));

export const formatExtensions = ({extensions}) =>
  extensions.length > 0 ? `Ext. ${extensions.join(', ')}` : '';

export const getPresenceLabel = status => PRESENCE_LABELS[status];
