import clsx from 'clsx';
import {Platform, TextInput} from 'react-native';
import {useColors, useScheme} from '../hooks/useColors';

/** A themed TextInput with no frame of its own. */
const Input = ({className, ...inputProps}) => {
  const colors = useColors();

  return (
    <TextInput
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors['text-secondary']}
      // Android would draw it opaque behind the selected text, and has the theme's accent instead.
      selectionColor={Platform.OS === 'ios' ? colors.link : undefined}
      className={clsx('min-w-0 font-regular text-[16px] text-text', className)}
      {...inputProps}
    />
  );
};

export default Input;
