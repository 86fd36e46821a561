import clsx from 'clsx';
import {StyleSheet, Text} from 'react-native';
import {useColors} from '../hooks/useColors';

const SIZE_CLASSES = {
  keypad: 'text-keypad',
  display: 'text-display tracking-tight',
  title: 'text-title',
  body: 'text-body',
  secondary: 'text-secondary',
  label: 'text-label',
  caption: 'text-caption',
  micro: 'text-micro',
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const DEFAULT_WEIGHTS = {display: 'bold', title: 'bold', label: 'semibold'};

/** All text in the app. color is a palette token; className is for layout only. */
const Typography = ({
  variant = 'body',
  weight = DEFAULT_WEIGHTS[variant] ?? 'regular',
  color = 'text',
  isTabular = false,
  maxFontSizeMultiplier = 2,
  className,
  style,
  ...textProps
}) => {
  const colors = useColors();

  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      className={clsx(SIZE_CLASSES[variant], WEIGHT_CLASSES[weight], className)}
      style={[{color: colors[color]}, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({tabular: {fontVariant: ['tabular-nums']}});

export default Typography;
