import {useState} from 'react';
import {View} from 'react-native';
import Button from '../../components/Button';
import Logo from '../../components/Logo';
import ScreenContainer from '../../components/ScreenContainer';
import TextField from '../../components/TextField';
import Typography from '../../components/Typography';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSession} from '../../hooks/useRuntime';

const SignInScreen = () => {
  const signIn = useSession(state => state.signIn);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const {runAction: handleSubmit, isPending} = useAsyncAction(() =>
    signIn({email, password}),
  );

  return (
    <ScreenContainer hasHeader={false} isGrouped isScrollable>
      <View className="items-center pb-6 pt-10">
        <Logo />
        <Typography role="heading" variant="display" className="mt-4">
          Ringwell
        </Typography>
        <Typography color="text-secondary" className="mt-1.5">
          Your office line, wherever you work
        </Typography>
      </View>
      <View className="gap-3 rounded-card bg-surface p-5">
        <TextField
          isLabelHidden
          label="Email"
          icon="mail-outline"
          value={email}
          onChangeText={setEmail}
        />
        <TextField
          isLabelHidden
          isPassword
          label="Password"
          icon="lock-closed-outline"
          value={password}
          onChangeText={setPassword}
        />
        <Button label="Sign in" isLoading={isPending} onPress={handleSubmit} />
      </View>
    </ScreenContainer>
  );
};

export default SignInScreen;
