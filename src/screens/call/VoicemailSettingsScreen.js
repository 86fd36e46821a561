import {useState} from 'react';
import ReachabilityScreenContainer from '../../components/call/ReachabilityScreenContainer';
import RecordingPlayer from '../../components/call/RecordingPlayer';
import SettingsNote from '../../components/call/SettingsNote';
import Card from '../../components/Card';
import ConfirmModal from '../../components/ConfirmModal';
import SectionHeader from '../../components/SectionHeader';
import SettingRow from '../../components/SettingRow';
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
  const [isConfirming, setIsConfirming] = useState(false);
  const hasGreeting = settings.greetingDurationSec !== undefined;
  const recording = useAsyncAction(() => recordGreeting());
  const emailUpdate = useAsyncAction(emailsMissedCalls =>
    updateSettings({emailsMissedCalls}),
  );
  const deletion = useAsyncAction(async () => {
    await deleteGreeting();
    setIsConfirming(false);
  });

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
          <SettingRow
            isDestructive
            icon="trash-outline"
            label="Use the standard greeting"
            trailing={null}
            disabled={isOffline}
            onPress={() => setIsConfirming(true)}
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
      <ConfirmModal
        isDestructive
        isVisible={isConfirming}
        isLoading={deletion.isPending}
        title="Delete your greeting?"
        message="Callers will hear the standard greeting."
        confirmLabel="Delete"
        onConfirm={deletion.runAction}
        onCancel={() => setIsConfirming(false)}
      />
    </ReachabilityScreenContainer>
  );
};

export default VoicemailSettingsScreen;
