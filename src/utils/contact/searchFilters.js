import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';

export const SEARCH_TYPES = [
  {value: undefined, label: 'All'},
  {value: 'messages', label: 'Messages'},
  {value: 'calls', label: 'Calls'},
  {value: 'contacts', label: 'Contacts'},
  {value: 'files', label: 'Files'},
];

/** Each period runs from sinceDayOffset up to untilDayOffset, in days from the start of today. */
export const SEARCH_PERIODS = [
  {label: 'Today', sinceDayOffset: 0},
  {label: 'Yesterday', sinceDayOffset: -1, untilDayOffset: 0},
  {label: 'Past 7 days', sinceDayOffset: -7},
  {label: 'Past 30 days', sinceDayOffset: -30},
  {label: 'Past year', sinceDayOffset: -365},
  {label: 'Over 30 days ago', untilDayOffset: -30},
  {label: 'Over a year ago', untilDayOffset: -365},
];

const getDayStart = dayOffset =>
  dayOffset === undefined
    ? undefined
    : addDays(startOfDay(new Date()), dayOffset).toISOString();

/** Returns the parameters of GET /search. person is {userId} or {numbers}. */
export const buildSearchParams = ({query, type, person, period}) => ({
  query: query.trim(),
  type,
  userId: person?.userId,
  numbers: person?.numbers,
  since: getDayStart(period?.sinceDayOffset),
  until: getDayStart(period?.untilDayOffset),
});
