import clsx from 'clsx';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';
import Typography from './Typography';

const VARIANTS = {
  primary: {className: 'min-h-[50px] bg-primary px-5', color: 'on-primary'},
  secondary: {
    className: 'min-h-[50px] bg-control-background px-5',
    color: 'text',
  },
  outline: {
    className: 'min-h-[50px] border border-border bg-surface px-5',
    color: 'text',
  },
  danger: {className: 'min-h-[50px] bg-decline px-5', color: 'on-primary'},
  link: {className: 'min-h-11 px-2', color: 'link'},
  dangerLink: {className: 'min-h-11 px-2', color: 'danger'},
};

const Button = ({
  label,
  variant = 'primary',
  textVariant = 'body',
  maxFontSizeMultiplier,
  icon,
  isLoading = false,
  disabled = false,
  className,
  onPress,
  ...touchableProps
}) => {
  const {className: variantClassName, color} = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : () => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control py-2',
        variantClassName,
        className,
      )}
      {...touchableProps}>
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Typography
        variant={textVariant}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
};

export default Button;
