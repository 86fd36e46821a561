import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isSameYear} from 'date-fns/isSameYear';

const DAYS_PER_WEEK = 7;

// Constructing a formatter costs far more than using one.
const createFormatter = options => new Intl.DateTimeFormat(undefined, options);
const clockFormatter = createFormatter({hour: 'numeric', minute: '2-digit'});
const shortWeekdayFormatter = createFormatter({weekday: 'short'});
const longWeekdayFormatter = createFormatter({weekday: 'long'});
const monthDayFormatter = createFormatter({month: 'short', day: 'numeric'});
const fullDateFormatter = createFormatter({
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

/** 'Jan 4', or 'Jan 4, 2025' when referenceDate is in another year */
export const formatCalendarDate = (date, referenceDate = new Date()) =>
  (isSameYear(date, referenceDate)
    ? monthDayFormatter
    : fullDateFormatter
  ).format(date);

const formatDay = (time, weekdayFormatter) => {
  const date = new Date(time);
  const dayCount = differenceInCalendarDays(new Date(), date);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  if (dayCount > 1 && dayCount < DAYS_PER_WEEK) {
    return weekdayFormatter.format(date);
  }
  return formatCalendarDate(date);
};

/** '9:38 AM' */
export const formatClockTime = time => clockFormatter.format(new Date(time));

/** 'Today', 'Yesterday', 'Tuesday' or 'Jan 4' */
export const formatDayLabel = time => formatDay(time, longWeekdayFormatter);

/** 'Today, 9:38 AM' */
export const formatDayAndTime = time =>
  `${formatDayLabel(time)}, ${formatClockTime(time)}`;

/** '9:38 AM', 'Yesterday', 'Fri' or 'Jan 4' */
export const formatListTime = time =>
  differenceInCalendarDays(new Date(), new Date(time)) === 0
    ? formatClockTime(time)
    : formatDay(time, shortWeekdayFormatter);

/** '0:18' or '75:03'; with minuteDigitCount 2, '00:18' */
export const formatTimer = (totalSeconds, minuteDigitCount = 1) => {
  const minutes = String(Math.floor(totalSeconds / 60));
  const seconds = String(Math.floor(totalSeconds % 60));
  return `${minutes.padStart(minuteDigitCount, '0')}:${seconds.padStart(2, '0')}`;
};

/** '52 s', '4 min 12 s' or '1 h 5 min' */
export const formatDurationInUnits = totalSeconds => {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = Math.floor(totalSeconds % 60);
  const parts = [
    hours > 0 && `${hours} h`,
    minutes > 0 && `${minutes} min`,
    hours === 0 && seconds > 0 && `${seconds} s`,
  ];
  return parts.filter(Boolean).join(' ') || '0 s';
};
