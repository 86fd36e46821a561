import clsx from 'clsx';
import {useState} from 'react';
import {View} from 'react-native';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';
import Typography from './Typography';

const getBorderClass = ({error, isFocused}) => {
  if (error) {
    return 'border-danger';
  }
  return isFocused ? 'border-link' : 'border-transparent';
};

/** A labelled input with its error or hint below. Other props, ref included, go to the input. */
const TextField = ({
  label,
  isLabelHidden = false,
  icon,
  error,
  hint,
  isPassword = false,
  trailing,
  InputComponent = Input,
  className,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="label" color="text-secondary">
          {label}
        </Typography>
      )}
      <View
        className={clsx(
          'min-h-12 flex-row items-center gap-2.5 rounded-control border bg-control-background pl-3.5',
          getBorderClass({error, isFocused}),
        )}>
        {icon && <Icon name={icon} size={20} color="text-secondary" />}
        <InputComponent
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={handleFocus}
          onBlur={handleBlur}
          className="flex-1 py-3 pr-3.5"
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="muted"
            size={20}
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <Typography
          role={error ? 'alert' : undefined}
          variant="label"
          weight="regular"
          color={error ? 'danger' : 'text-secondary'}>
          {error || hint}
        </Typography>
      )}
    </View>
  );
};

export default TextField;
