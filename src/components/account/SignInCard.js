import {useState} from 'react';
import {View} from 'react-native';
import {useSession} from '../../hooks/useRuntime';
import {useSignInAction} from '../../hooks/account/useSignInAction';
import Button from '../Button';
import Typography from '../Typography';
import PasswordForm from './PasswordForm';
import RefusalBanner from './RefusalBanner';

const PROVIDERS = [
  {name: 'google', label: 'Continue with Google', icon: 'logo-google'},
  {name: 'microsoft', label: 'Continue with Microsoft', icon: 'logo-microsoft'},
];

const SignInCard = () => {
  const signIn = useSession(state => state.signIn);
  const signInWithProvider = useSession(state => state.signInWithProvider);
  const notice = useSession(state => state.notice);
  const [method, setMethod] = useState(null);
  const {runAction, isPending, refusal} = useSignInAction(
    (selectedMethod, credentials) => {
      setMethod(selectedMethod);
      return selectedMethod === 'password'
        ? signIn(credentials)
        : signInWithProvider(selectedMethod);
    },
  );

  return (
    <View className="gap-3 rounded-card bg-surface p-5">
      <RefusalBanner error={method ? refusal : notice} />
      <PasswordForm
        initialEmail={notice?.email}
        isPending={isPending && method === 'password'}
        onSubmit={credentials => runAction('password', credentials)}
      />
      <View className="flex-row items-center gap-2.5">
        <View className="h-px flex-1 bg-border" />
        <Typography variant="caption" color="text-secondary">
          or
        </Typography>
        <View className="h-px flex-1 bg-border" />
      </View>
      {PROVIDERS.map(({name, label, icon}) => (
        <Button
          key={name}
          variant="outline"
          label={label}
          icon={icon}
          className="!px-2"
          isLoading={isPending && method === name}
          onPress={() => runAction(name)}
        />
      ))}
    </View>
  );
};

export default SignInCard;
