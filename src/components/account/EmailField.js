import TextField from '../TextField';

const MAX_EMAIL_LENGTH = 320;

const EmailField = props => (
  <TextField
    label="Email"
    icon="mail-outline"
    inputMode="email"
    autoComplete="email"
    textContentType="username"
    autoCapitalize="none"
    autoCorrect={false}
    maxLength={MAX_EMAIL_LENGTH}
    {...props}
  />
);

export default EmailField;
