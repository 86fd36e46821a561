import clsx from 'clsx';
import {TextInput} from 'react-native';
import {useColors, useScheme} from '../hooks/useColors';

/** A themed TextInput with no frame of its own. */
const Input = ({className, ...inputProps}) => {
  const colors = useColors();

  return (
    <TextInput
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors['text-secondary']}
      selectionColor={colors.link}
      className={clsx('min-w-0 font-regular text-[16px] text-text', className)}
      {...inputProps}
    />
  );
};

export default Input;
