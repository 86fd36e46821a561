import ReachabilityScreenContainer from '../../components/call/ReachabilityScreenContainer';
import RecordingPlayer from '../../components/call/RecordingPlayer';
import Card from '../../components/Card';
import DeletionRow from '../../components/DeletionRow';
import SectionHeader from '../../components/SectionHeader';
import SettingRow from '../../components/SettingRow';
import SettingsNote from '../../components/SettingsNote';
import SwitchRow from '../../components/SwitchRow';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {
  useIsOffline,
  useSession,
  useStore,
  useStores,
} from '../../hooks/useRuntime';

const VoicemailSettingsScreen = () => {
  const {recordGreeting} = useStores().calls.getState();
  const {
    settings,
    greetingCacheKey,
    downloadGreeting,
    deleteGreeting,
    updateSettings,
  } = useStore('reachability', state => state);
  const email = useSession(state => state.user?.email);
  const isOffline = useIsOffline();
  const hasGreeting = settings.greetingDurationSec !== undefined;
  const recording = useAsyncAction(() => recordGreeting());
  const emailUpdate = useAsyncAction(
    emailsMissedCalls => updateSettings({emailsMissedCalls}),
    {failureText: 'Couldn’t save this setting.'},
  );

  return (
    <ReachabilityScreenContainer title="Voicemail">
      <SectionHeader title="Greeting" />
      <Card>
        <SettingRow
          icon="recording-outline"
          label={hasGreeting ? 'Your own greeting' : 'Standard greeting'}
          description={
            hasGreeting ? undefined : 'Asks callers to leave a message'
          }
        />
        {hasGreeting && (
          <RecordingPlayer
            label="greeting"
            id={greetingCacheKey}
            getUri={downloadGreeting}
            durationSec={settings.greetingDurationSec}
          />
        )}
        <SettingRow
          icon="mic-outline"
          label={hasGreeting ? 'Record it again' : 'Record your own'}
          disabled={isOffline}
          onPress={recording.runAction}
        />
        {hasGreeting && (
          <DeletionRow
            label="Use the standard greeting"
            title="Delete your greeting?"
            message="Callers will hear the standard greeting."
            onDelete={deleteGreeting}
          />
        )}
      </Card>
      <SettingsNote>
        Callers hear it when you miss or decline a call, or have Do not disturb
        on.
      </SettingsNote>
      <SectionHeader title="Email" />
      <Card>
        <SwitchRow
          icon="mail-outline"
          label="Email me missed calls and voicemail"
          value={settings.emailsMissedCalls}
          disabled={isOffline}
          onValueChange={emailUpdate.runAction}
        />
      </Card>
      <SettingsNote>Emails go to {email}.</SettingsNote>
    </ReachabilityScreenContainer>
  );
};

export default VoicemailSettingsScreen;
