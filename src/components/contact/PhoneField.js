import {useCallback} from 'react';
import {useMaskedInputProps} from 'react-native-mask-input';
import {useRegion} from '../../hooks/useRegion';
import {formatPartialNumber} from '../../utils/phoneNumber';
import TextField from '../TextField';

const MAX_INPUT_LENGTH = 60;

/** A TextField that formats a national or international number as it is typed or pasted. */
const PhoneField = ({value, onChangeText, ...fieldProps}) => {
  const region = useRegion();
  // The mask follows the text, because the pattern depends on the country and the area code.
  const getMask = useCallback(
    (text = '') =>
      [...formatPartialNumber(text, region)].map(character =>
        /\d/.test(character) ? /\d/ : character,
      ),
    [region],
  );
  const masked = useMaskedInputProps({
    value,
    mask: getMask,
    onChangeText: text => onChangeText(text),
  });

  return (
    <TextField
      value={masked.value}
      // The mask would drop full-width digits.
      onChangeText={text => masked.onChangeText(text.normalize('NFKC'))}
      inputMode="tel"
      autoComplete="off"
      maxLength={MAX_INPUT_LENGTH}
      {...fieldProps}
    />
  );
};

export default PhoneField;
