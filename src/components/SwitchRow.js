import clsx from 'clsx';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import SettingRow from './SettingRow';

const THUMB_TRAVEL = 19;
const TRANSITION_MS = 150;

const SwitchIndicator = ({isOn}) => {
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        {
          translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
            duration: TRANSITION_MS,
          }),
        },
      ],
    }),
    [isOn],
  );

  return (
    <View
      className={clsx(
        'w-12 items-start rounded-full p-0.5',
        isOn ? 'bg-primary' : 'bg-control-track',
      )}>
      <Animated.View style={thumbStyle}>
        <View className="h-[25px] w-[25px] rounded-full bg-on-primary" />
      </Animated.View>
    </View>
  );
};

/** A labelled switch. The whole row is the touch target. */
const SwitchRow = ({label, value, onValueChange, ...rowProps}) => (
  <SettingRow
    role="switch"
    aria-label={label}
    aria-checked={value}
    label={label}
    trailing={<SwitchIndicator isOn={value} />}
    onPress={() => onValueChange(!value)}
    {...rowProps}
  />
);

export default SwitchRow;
