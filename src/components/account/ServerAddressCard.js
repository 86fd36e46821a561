import {useState} from 'react';
import {View} from 'react-native';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSession} from '../../hooks/useRuntime';
import {formatServerUrl} from '../../utils/account/serverUrl';
import {getErrorMessage} from '../../utils/errorMessages';
import Button from '../Button';
import TextField from '../TextField';

const describeError = error =>
  error.code === 'network_error'
    ? 'Can’t reach that server. Check the address and your connection.'
    : getErrorMessage(error);

const ServerAddressCard = ({submitLabel, onSaved}) => {
  const serverUrl = useSession(state => state.serverUrl);
  const changeServerUrl = useSession(state => state.changeServerUrl);
  const [input, setInput] = useState(formatServerUrl(serverUrl));
  const {runAction, isPending, error} = useAsyncAction(
    async () => {
      await changeServerUrl(input);
      onSaved?.();
    },
    {onError: null},
  );

  return (
    <View className="gap-4 rounded-card bg-surface p-5">
      <TextField
        label="Server address"
        icon="globe-outline"
        placeholder="ringwell.example.com"
        hint="You’ll find it in your invitation email."
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={input}
        error={error && describeError(error)}
        onChangeText={setInput}
        onSubmitEditing={runAction}
      />
      <Button label={submitLabel} isLoading={isPending} onPress={runAction} />
    </View>
  );
};

export default ServerAddressCard;
