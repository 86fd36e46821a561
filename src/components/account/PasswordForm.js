import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import {validateEmail} from '../../utils/account/validateEmail';
import Button from '../Button';
import TextField from '../TextField';
import EmailField from './EmailField';

const MAX_PASSWORD_LENGTH = 256;
// On a 320 pt screen, a larger scale clips the password placeholder and wraps the link.
const MAX_TEXT_SCALE = 1.6;

const PasswordForm = ({initialEmail = '', isPending, onSubmit}) => {
  const navigation = useNavigation();
  const passwordRef = useRef(null);
  const [email, setEmail] = useState(initialEmail);
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const emailError = validateEmail(email);
  const passwordError = password === '' ? 'Enter your password.' : null;

  const handleSubmit = () => {
    setIsSubmitted(true);
    if (!emailError && !passwordError) {
      onSubmit({email, password});
    }
  };

  return (
    <View>
      <EmailField
        isLabelHidden
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        value={email}
        error={isSubmitted && emailError}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setEmail}
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <TextField
        ref={passwordRef}
        isLabelHidden
        isPassword
        label="Password"
        icon="lock-closed-outline"
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_PASSWORD_LENGTH}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        returnKeyType="go"
        className="mt-3"
        value={password}
        error={isSubmitted && passwordError}
        onChangeText={setPassword}
        onSubmitEditing={handleSubmit}
      />
      <Button
        variant="link"
        textVariant="secondary"
        label="Forgot password?"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className="-mr-2 self-end"
        onPress={() => navigation.navigate('ForgotPassword', {email})}
      />
      <Button label="Sign in" isLoading={isPending} onPress={handleSubmit} />
    </View>
  );
};

export default PasswordForm;
