import clsx from 'clsx';
import {ScrollView, View} from 'react-native';
import Touchable from './Touchable';
import Typography from './Typography';

const Segment = ({label, isSelected, className, onPress}) => (
  <Touchable
    role="tab"
    aria-selected={isSelected}
    onPress={onPress}
    className={clsx('min-h-11 py-[3px]', className)}>
    <View
      className={clsx(
        'grow items-center justify-center rounded-[10px] border px-1',
        isSelected
          ? 'border-border bg-control-selected'
          : 'border-transparent bg-transparent',
      )}>
      <Typography
        variant="secondary"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'text' : 'text-secondary'}
        maxFontSizeMultiplier={1.3}>
        {label}
      </Typography>
    </View>
  </Touchable>
);

/**
 * segments is a list of {value, label}. Two segments are equally wide. More are as wide as their
 * labels, and scroll sideways when those do not fit.
 */
const SegmentedControl = ({segments, value, onChange, className}) => (
  <View
    role="tablist"
    className={clsx(
      'overflow-hidden rounded-control bg-control-background',
      className,
    )}>
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow px-[3px]">
      {segments.map(segment => (
        <Segment
          key={segment.value}
          label={segment.label}
          isSelected={segment.value === value}
          className={segments.length === 2 ? 'flex-1' : 'grow'}
          onPress={() => onChange(segment.value)}
        />
      ))}
    </ScrollView>
  </View>
);

export default SegmentedControl;
