import partition from 'lodash/partition';
import {createMatcher, createSearchKey} from '../searchText';
import {getContactName, listNumbers} from './contactFields';
import {memoizeByRecord} from './memoizeByRecord';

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

/** Builds the search keys of contact, which filterContacts otherwise builds on first use. */
export const prepareSearchKeys = contact => {
  getNameKey(contact);
  getContactKey(contact);
};

/** Returns the contacts that match query: first by name, then by any other field. */
export const filterContacts = (contacts, query) => {
  if (query.trim() === '') {
    return contacts;
  }
  const isMatch = createMatcher(query);
  const [nameMatches, otherMatches] = partition(
    contacts.filter(contact => isMatch(getContactKey(contact))),
    contact => isMatch(getNameKey(contact)),
  );
  return nameMatches.concat(otherMatches);
};

export const filterColleagues = (colleagues, query) => {
  if (query.trim() === '') {
    return colleagues;
  }
  const isMatch = createMatcher(query);
  return colleagues.filter(colleague => isMatch(getColleagueKey(colleague)));
};
