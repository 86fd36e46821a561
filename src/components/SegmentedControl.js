import clsx from 'clsx';
import {useWindowDimensions, View} from 'react-native';
import Touchable from './Touchable';
import Typography from './Typography';

const MAX_FONT_SCALE = 1.3;
// In points at the default text size: the screen width that four labels need.
const MIN_SINGLE_ROW_WIDTH = 298;

const Segment = ({label, isSelected, className, onPress}) => (
  <Touchable
    role="tab"
    aria-selected={isSelected}
    onPress={onPress}
    className={clsx('min-h-11 py-[3px]', className)}>
    <View
      className={clsx(
        'grow items-center justify-center rounded-[10px] border px-0.5',
        isSelected
          ? 'border-border bg-control-selected'
          : 'border-transparent bg-transparent',
      )}>
      <Typography
        variant="secondary"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'text' : 'text-secondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Typography>
    </View>
  </Touchable>
);

/**
 * segments is a list of {value, label}. Two segments are equally wide. More are as wide as their
 * labels, or form two columns when enlarged labels do not fit one row.
 */
const SegmentedControl = ({segments, value, onChange, className}) => {
  const {width, fontScale} = useWindowDimensions();
  const isNarrow =
    width / Math.min(fontScale, MAX_FONT_SCALE) < MIN_SINGLE_ROW_WIDTH;
  const hasTwoColumns = segments.length === 2 || isNarrow;

  return (
    <View
      role="tablist"
      className={clsx(
        'flex-row flex-wrap rounded-control bg-control-background px-[3px]',
        className,
      )}>
      {segments.map(segment => (
        <Segment
          key={segment.value}
          label={segment.label}
          isSelected={segment.value === value}
          className={clsx('grow', hasTwoColumns && 'basis-2/5')}
          onPress={() => onChange(segment.value)}
        />
      ))}
    </View>
  );
};

export default SegmentedControl;
