import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {joinDetails} from '../joinDetails';
import {foldText} from '../searchText';
import {getContactName} from './contactFields';
import {memoizeByRecord} from './memoizeByRecord';

const NO_DEPARTMENT = 'No department';

const PRESENCE_LABELS = {
  available: 'Available',
  on_call: 'On a call',
  do_not_disturb: 'Do not disturb',
  offline: 'Offline',
};

// Comparing folded strings is far faster than Intl.Collator, which Hermes calls through JNI.
const getSortKey = memoizeByRecord(contact => {
  const name = foldText(getContactName(contact));
  const initial = name.match(/^\p{L}/u)?.[0].toUpperCase();
  return {initial: initial ?? '#', order: `${initial ? 0 : 1}${name}`};
});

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
