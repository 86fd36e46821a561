import {useState} from 'react';
import {View} from 'react-native';
import EmailField from '../../components/account/EmailField';
import RefusalBanner from '../../components/account/RefusalBanner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScreenContainer from '../../components/ScreenContainer';
import Typography from '../../components/Typography';
import {useSession} from '../../hooks/useRuntime';
import {useSignInAction} from '../../hooks/account/useSignInAction';
import {validateEmail} from '../../utils/account/validateEmail';

const ForgotPasswordScreen = ({navigation, route}) => {
  const requestPasswordReset = useSession(state => state.requestPasswordReset);
  const [email, setEmail] = useState(route.params.email);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [recipient, setRecipient] = useState(null);
  const emailError = validateEmail(email);
  const {runAction, isPending, refusal} = useSignInAction(async address => {
    await requestPasswordReset(address);
    setRecipient(address);
  });

  const handleSubmit = () => {
    setIsSubmitted(true);
    if (!emailError) {
      runAction(email.trim());
    }
  };

  if (recipient) {
    return (
      <ScreenContainer isGrouped>
        <EmptyState
          icon="mail-unread-outline"
          title="Check your inbox"
          message={`If ${recipient} has a Ringwell account, a link to choose a new password is on its way.`}
          action={{label: 'Back to sign in', onPress: navigation.goBack}}
          secondaryAction={{
            label: 'Didn’t get it? Try again',
            onPress: () => setRecipient(null),
          }}
        />
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer title="Forgot password" isGrouped isScrollable>
      <View className="gap-4 rounded-card bg-surface p-5">
        <RefusalBanner error={refusal} />
        <Typography color="text-secondary">
          Enter your work email and we’ll send you a link to choose a new
          password.
        </Typography>
        <EmailField
          autoFocus
          value={email}
          error={isSubmitted && emailError}
          returnKeyType="send"
          onChangeText={setEmail}
          onSubmitEditing={handleSubmit}
        />
        <Button
          label="Send reset link"
          isLoading={isPending}
          onPress={handleSubmit}
        />
      </View>
    </ScreenContainer>
  );
};

export default ForgotPasswordScreen;
