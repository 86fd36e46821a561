import clsx from 'clsx';
import {View} from 'react-native';
import Touchable from './Touchable';
import Typography from './Typography';

/** segments is a list of {value, label}. */
const SegmentedControl = ({segments, value, onChange, className}) => (
  <View
    role="tablist"
    className={clsx(
      'flex-row rounded-control bg-control-background px-[3px]',
      className,
    )}>
    {segments.map(segment => {
      const isSelected = segment.value === value;
      return (
        <Touchable
          key={segment.value}
          role="tab"
          aria-selected={isSelected}
          onPress={() => onChange(segment.value)}
          className="min-h-11 flex-auto py-[3px]">
          <View
            className={clsx(
              'grow items-center justify-center rounded-[10px] px-1',
              isSelected ? 'bg-control-selected' : 'bg-transparent',
            )}>
            <Typography
              variant="secondary"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'text-secondary'}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}>
              {segment.label}
            </Typography>
          </View>
        </Touchable>
      );
    })}
  </View>
);

export default SegmentedControl;
