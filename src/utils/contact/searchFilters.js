import {addDays} from 'date-fns/addDays';
import {startOfToday} from 'date-fns/startOfToday';
import {formatDateRange} from './calendar';

export const SEARCH_TYPES = [
  {value: undefined, label: 'All'},
  {value: 'messages', label: 'Messages'},
  {value: 'calls', label: 'Calls'},
  {value: 'contacts', label: 'Contacts'},
  {value: 'files', label: 'Files'},
];

/** A period is {label, since, until}. Either bound may be absent, and until is exclusive. */
export const listPresetPeriods = () => {
  const today = startOfToday();
  return [
    {label: 'Today', since: today},
    {label: 'Yesterday', since: addDays(today, -1), until: today},
    {label: 'Past 7 days', since: addDays(today, -7)},
    {label: 'Past 30 days', since: addDays(today, -30)},
    {label: 'Past year', since: addDays(today, -365)},
    {label: 'Over 30 days ago', until: addDays(today, -30)},
    {label: 'Over a year ago', until: addDays(today, -365)},
  ];
};

/** Returns the period that covers the whole of both days of dateRange. */
export const createPeriod = dateRange => ({
  label: formatDateRange(dateRange),
  since: dateRange.start,
  until: addDays(dateRange.end, 1),
});

/** Returns the parameters of GET /search. person is {userId} or {numbers}. */
export const buildSearchParams = ({query, type, person, period}) => ({
  query: query.trim(),
  type,
  userId: person?.userId,
  numbers: person?.numbers,
  since: period?.since?.toISOString(),
  until: period?.until?.toISOString(),
});
