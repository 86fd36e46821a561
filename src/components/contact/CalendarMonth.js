import clsx from 'clsx';
import {isFuture} from 'date-fns/isFuture';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {isToday} from 'date-fns/isToday';
import {isWithinInterval} from 'date-fns/isWithinInterval';
import {View} from 'react-native';
import {useRegion} from '../../hooks/useRegion';
import {listCalendarWeeks} from '../../utils/contact/calendar';
import Touchable from '../Touchable';
import Typography from '../Typography';

const weekdayFormatter = new Intl.DateTimeFormat(undefined, {
  weekday: 'narrow',
});
const dayFormatter = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});

const DayButton = ({day, dateRange, onPress}) => {
  const isSelected = dateRange !== null && isWithinInterval(day, dateRange);
  const isStart = isSelected && isSameDay(day, dateRange.start);
  const isEnd = isSelected && isSameDay(day, dateRange.end);
  const isBound = isStart || isEnd;
  const unselectedColor = isToday(day) ? 'link' : 'text';

  return (
    <Touchable
      aria-label={dayFormatter.format(day)}
      aria-selected={isSelected}
      disabled={isFuture(day)}
      onPress={onPress}
      className="h-11 flex-1 py-0.5">
      <View
        className={clsx(
          'flex-1 items-center justify-center',
          isStart && 'rounded-l-control',
          isEnd && 'rounded-r-control',
          isBound && 'bg-primary',
          !isBound && (isSelected ? 'bg-primary-soft' : 'bg-transparent'),
        )}>
        <Typography
          isTabular
          weight={isBound || isToday(day) ? 'bold' : 'regular'}
          color={isBound ? 'on-primary' : unselectedColor}
          maxFontSizeMultiplier={1.5}>
          {day.getDate()}
        </Typography>
      </View>
    </Touchable>
  );
};

/** The days of month, with dateRange ({start, end} or null) marked. A future day is disabled. */
const CalendarMonth = ({month, dateRange, onSelectDay}) => {
  const weeks = listCalendarWeeks(month, useRegion());

  const renderDay = day =>
    isSameMonth(day, month) ? (
      <DayButton
        key={day.getTime()}
        day={day}
        dateRange={dateRange}
        onPress={() => onSelectDay(day)}
      />
    ) : (
      <View key={day.getTime()} className="h-11 flex-1" />
    );

  return (
    <View className="px-1.5">
      <View aria-hidden className="flex-row py-1">
        {weeks[0].map(day => (
          <Typography
            key={day.getDay()}
            variant="label"
            color="text-secondary"
            maxFontSizeMultiplier={1.5}
            className="flex-1 text-center">
            {weekdayFormatter.format(day)}
          </Typography>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View key={index} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
};

export default CalendarMonth;
