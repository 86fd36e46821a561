import {useNavigation} from '@react-navigation/native';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsOffline, useSession, useStore} from '../../hooks/useRuntime';
import {getRingtone} from '../../utils/call/ringtones';
import Card from '../Card';
import SettingRow from '../SettingRow';
import SwitchRow from '../SwitchRow';
import DoNotDisturbRow from './DoNotDisturbRow';

/** The call rows of the Settings screen, for use inside its Card. */
const CallSettingsRows = () => {
  const navigation = useNavigation();
  const user = useSession(state => state.user);
  const updateUser = useSession(state => state.updateUser);
  const ringsMobile = useStore(
    'reachability',
    state => state.settings.ringsMobile,
  );
  const isOffline = useIsOffline();
  const recentsUpdate = useAsyncAction(
    showInRecents => updateUser({showInRecents}),
    {failureText: 'Couldn’t save this setting.'},
  );

  return (
    <Card className="!rounded-none">
      <SettingRow
        icon="musical-notes-outline"
        label="Ringtone"
        value={getRingtone(user?.ringtoneId).name}
        onPress={() => navigation.navigate('Ringtone')}
      />
      <SwitchRow
        icon="time-outline"
        label="Show calls in system recents"
        value={Boolean(user?.showInRecents)}
        disabled={isOffline}
        onValueChange={recentsUpdate.runAction}
      />
      <DoNotDisturbRow />
      <SettingRow
        icon="recording-outline"
        label="Voicemail"
        onPress={() => navigation.navigate('VoicemailSettings')}
      />
      <SettingRow
        icon="phone-portrait-outline"
        label="Also ring my mobile"
        value={ringsMobile ? 'On' : 'Off'}
        onPress={() => navigation.navigate('Mobile')}
      />
    </Card>
  );
};

export default CallSettingsRows;
