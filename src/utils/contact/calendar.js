import {addDays} from 'date-fns/addDays';
import {isSameDay} from 'date-fns/isSameDay';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfWeek} from 'date-fns/startOfWeek';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import {formatCalendarDate} from '../formatTime';

const DAYS_PER_WEEK = 7;
// Every month gets as many rows as the longest needs, so that paging moves no control.
const WEEK_COUNT = 6;
// Hermes has no Intl.Locale to ask for the first day of the week.
const SUNDAY_FIRST_REGIONS = ['BR', 'CA', 'IL', 'IN', 'JP', 'KR', 'MX', 'US'];

/** Returns the rows of the calendar of month. They include days of the adjacent months. */
export const listCalendarWeeks = (month, region) => {
  const firstDay = startOfWeek(startOfMonth(month), {
    weekStartsOn: SUNDAY_FIRST_REGIONS.includes(region) ? 0 : 1,
  });
  return chunk(
    range(WEEK_COUNT * DAYS_PER_WEEK).map(index => addDays(firstDay, index)),
    DAYS_PER_WEEK,
  );
};

/**
 * Returns the {start, end} days after day is chosen: it extends a range of one day, and
 * otherwise starts a new one. dateRange is null before the first choice.
 */
export const selectDay = (dateRange, day) => {
  if (!dateRange || !isSameDay(dateRange.start, dateRange.end)) {
    return {start: day, end: day};
  }
  return day < dateRange.start
    ? {start: day, end: dateRange.end}
    : {start: dateRange.start, end: day};
};

/** 'Jan 4' or 'Jan 4 – Jan 8' */
export const formatDateRange = ({start, end}) =>
  isSameDay(start, end)
    ? formatCalendarDate(start)
    : `${formatCalendarDate(start, end)} – ${formatCalendarDate(end)}`;
