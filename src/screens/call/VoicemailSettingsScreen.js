import {useState} from 'react';
import {View} from 'react-native';
import SettingsNote from '../../components/call/SettingsNote';
import Card from '../../components/Card';
import AudioPlayer from '../../components/chat/AudioPlayer';
import ConfirmModal from '../../components/ConfirmModal';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SectionHeader from '../../components/SectionHeader';
import SettingRow from '../../components/SettingRow';
import SwitchRow from '../../components/SwitchRow';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSession, useStore, useStores} from '../../hooks/useRuntime';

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
    <ScreenContainer title="Voicemail" isGrouped isScrollable>
      <OfflineBanner
        message="These settings can be changed once you reconnect."
        className="mb-2"
      />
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
          <View className="px-3.5 py-2">
            <AudioPlayer
              label="greeting"
              id={greetingCacheKey}
              getUri={downloadGreeting}
              durationSec={settings.greetingDurationSec}
            />
          </View>
        )}
        <SettingRow
          icon="mic-outline"
          label={hasGreeting ? 'Record it again' : 'Record your own'}
          onPress={recording.runAction}
        />
        {hasGreeting && (
          <SettingRow
            isDestructive
            icon="trash-outline"
            label="Use the standard greeting"
            trailing={null}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Card>
      <SettingsNote>
        Callers hear it when you don’t answer, decline, or have Do not disturb
        on.
      </SettingsNote>
      <SectionHeader title="Email" />
      <Card>
        <SwitchRow
          icon="mail-outline"
          label="Email me missed calls and voicemail"
          description={email}
          value={settings.emailsMissedCalls}
          onValueChange={emailUpdate.runAction}
        />
      </Card>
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
    </ScreenContainer>
  );
};

export default VoicemailSettingsScreen;
