import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {isToday} from 'date-fns/isToday';
import {setHours} from 'date-fns/setHours';
import {startOfDay} from 'date-fns/startOfDay';
import {formatClockTime} from '../formatTime';

const MORNING_HOUR = 8;

const getNextMorning = now => {
  const morning = setHours(startOfDay(now), MORNING_HOUR);
  return morning > now ? morning : addDays(morning, 1);
};

export const DO_NOT_DISTURB_DURATIONS = [
  {label: 'For 1 hour', getEnd: now => addHours(now, 1)},
  {label: 'For 4 hours', getEnd: now => addHours(now, 4)},
  {label: 'Until morning', getEnd: getNextMorning},
  {label: 'Until I turn it off'},
];

/** 'Until 8:00 AM tomorrow', or 'Until you turn it off' without an end. */
export const formatDoNotDisturbEnd = end =>
  end
    ? `Until ${formatClockTime(end)}${isToday(end) ? '' : ' tomorrow'}`
    : 'Until you turn it off';
