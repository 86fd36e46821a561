import {addMonths} from 'date-fns/addMonths';
import {isThisMonth} from 'date-fns/isThisMonth';
import {useState} from 'react';
import {View} from 'react-native';
import {formatDateRange, selectDay} from '../../utils/contact/calendar';
import Button from '../Button';
import IconButton from '../IconButton';
import Typography from '../Typography';
import CalendarMonth from './CalendarMonth';

const monthFormatter = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'long',
});

/** Chooses one past day or a range of them. onSubmit receives {start, end}. */
const DateRangePicker = ({onSubmit}) => {
  const [month, setMonth] = useState(() => new Date());
  const [dateRange, setDateRange] = useState(null);

  return (
    <View>
      <View className="flex-row items-center pl-5 pr-1.5">
        <Typography
          role="heading"
          weight="semibold"
          maxFontSizeMultiplier={1.4}
          className="flex-1">
          {monthFormatter.format(month)}
        </Typography>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={isThisMonth(month)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <CalendarMonth
        month={month}
        dateRange={dateRange}
        onSelectDay={day => setDateRange(selectDay(dateRange, day))}
      />
      <Button
        className="mx-4 mt-2"
        label={
          dateRange
            ? `Search ${formatDateRange(dateRange)}`
            : 'Choose a day or a range'
        }
        disabled={!dateRange}
        onPress={() => onSubmit(dateRange)}
      />
    </View>
  );
};

export default DateRangePicker;
