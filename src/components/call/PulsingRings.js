import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 2400;
const MAX_SCALE = 1.9;
// With reduced motion the rings rest at these phases.
const RING_PHASES = [0.35, 0.85];

const Ring = ({progress, phase, size}) => {
  const ringStyle = useAnimatedStyle(() => {
    const position = (progress.value + phase) % 1;
    return {
      opacity: 0.8 * (1 - position),
      transform: [{scale: 1 + (MAX_SCALE - 1) * position}],
    };
  }, [progress, phase]);

  return (
    <Animated.View style={[styles.ring, ringStyle]}>
      <View
        className="rounded-full border border-presence-available"
        style={{width: size, height: size}}
      />
    </Animated.View>
  );
};

/** Draws rings that spread from children, a disc of the given size. */
const PulsingRings = ({size, children}) => {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const outerSize = size * MAX_SCALE;

  useEffect(() => {
    if (!isMotionReduced) {
      progress.value = withRepeat(
        withTiming(1, {duration: PULSE_DURATION_MS, easing: Easing.linear}),
        -1,
      );
    }
  }, [progress, isMotionReduced]);

  return (
    <View
      className="items-center justify-center"
      style={{width: outerSize, height: outerSize}}>
      {RING_PHASES.map(phase => (
        <Ring key={phase} progress={progress} phase={phase} size={size} />
      ))}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ring: {position: 'absolute'}});

export default PulsingRings;
