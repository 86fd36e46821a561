import clsx from 'clsx';
import {View} from 'react-native';
import Icon from './Icon';
import {TONES} from './tones';
import Typography from './Typography';

const DOT_CLASSES = {
  available: 'bg-presence-available',
  busy: 'bg-presence-busy',
  offline: 'bg-presence-offline',
};

/** A short status label, led by an icon or a dot. Chip is its pressable form. */
const Pill = ({
  label,
  tone = 'neutral',
  icon,
  trailingIcon,
  dot,
  className,
  maxFontSizeMultiplier,
}) => {
  const {className: toneClassName, color} = TONES[tone];

  return (
    <View
      className={clsx(
        'min-h-8 shrink flex-row items-center gap-1.5 rounded-full px-3 py-1',
        toneClassName,
        className,
      )}>
      {dot && (
        <View className={clsx('h-2 w-2 rounded-full', DOT_CLASSES[dot])} />
      )}
      {icon && <Icon name={icon} size={14} color={color} />}
      <Typography
        variant="label"
        color={color}
        numberOfLines={1}
        className="shrink"
        maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </View>
  );
};

export default Pill;
