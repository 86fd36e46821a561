import {useEffect} from 'react';
import Card from '../../components/Card';
import BackgroundLimitSection from '../../components/notification/BackgroundLimitSection';
import NotificationPermissionBanner from '../../components/notification/NotificationPermissionBanner';
import OfflineBanner from '../../components/OfflineBanner';
import SectionHeader from '../../components/SectionHeader';
import SettingsNote from '../../components/SettingsNote';
import SettingsScreenContainer from '../../components/SettingsScreenContainer';
import SwitchRow from '../../components/SwitchRow';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsOffline, useServices, useStore} from '../../hooks/useRuntime';

const PreferenceRow = ({name, ...rowProps}) => {
  const {preferences, setPreference} = useStore(
    'notificationPreferences',
    state => state,
  );
  const {runAction} = useAsyncAction(isOn => setPreference(name, isOn), {
    failureText: 'Couldn’t save this setting.',
  });

  return (
    <SwitchRow
      value={preferences[name]}
      disabled={useIsOffline()}
      onValueChange={runAction}
      {...rowProps}
    />
  );
};

const NotificationsScreen = () => {
  const {backgroundConnection} = useServices();
  const {preferences, error, loadPreferences} = useStore(
    'notificationPreferences',
    state => state,
  );

  useEffect(() => {
    loadPreferences();
  }, [loadPreferences]);

  return (
    <SettingsScreenContainer
      title="Notifications"
      isLoaded={Boolean(preferences)}
      error={error}
      onRetry={loadPreferences}>
      <OfflineBanner
        message="Changes can’t be saved until you reconnect."
        className="mb-2"
      />
      <NotificationPermissionBanner className="mb-2" />
      <SectionHeader title="Notify me about" />
      <Card>
        <PreferenceRow
          name="calls"
          icon="call-outline"
          label="Missed calls and voicemail"
        />
        <PreferenceRow name="chats" icon="chatbubbles-outline" label="Chats" />
        <PreferenceRow
          name="texts"
          icon="chatbox-outline"
          label="Customer texts"
        />
      </Card>
      <SettingsNote>
        A muted chat notifies you only when someone mentions you. Do not disturb
        pauses all of these.
      </SettingsNote>
      <SectionHeader title="Privacy" />
      <Card>
        <PreferenceRow
          name="previews"
          icon="eye-outline"
          label="Show previews"
          description="Include the message in the notification"
        />
      </Card>
      {!backgroundConnection.isSupported && <BackgroundLimitSection />}
    </SettingsScreenContainer>
  );
};

export default NotificationsScreen;
