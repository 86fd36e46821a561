import clsx from 'clsx';
import Pill from './Pill';
import Touchable from './Touchable';

/** A pressable Pill in a 44 pt touch target. */
const Chip = ({
  label,
  isSelected,
  tone = isSelected ? 'primary' : 'neutral',
  icon,
  trailingIcon,
  dot,
  maxFontSizeMultiplier,
  className,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    aria-selected={isSelected}
    className={clsx('min-h-11 max-w-full justify-center py-1.5', className)}
    {...touchableProps}>
    <Pill
      label={label}
      tone={tone}
      icon={icon}
      trailingIcon={trailingIcon}
      dot={dot}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
    />
  </Touchable>
);

export default Chip;
