import AccountFooter from '../../components/account/AccountFooter';
import DefaultExtensionRow from '../../components/account/DefaultExtensionRow';
import ProfileCard from '../../components/account/ProfileCard';
import SignOutButton from '../../components/account/SignOutButton';
import CallSettingsRows from '../../components/call/CallSettingsRows';
import Card from '../../components/Card';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SectionHeader from '../../components/SectionHeader';
import SettingRow from '../../components/SettingRow';
import {useStore} from '../../hooks/useRuntime';

const PreferencesScreen = ({navigation}) => {
  const blockedCount = useStore('blockList', state => state.entries.length);
  const isPermitted = useStore(
    'notificationDelivery',
    state => state.isPermitted,
  );

  return (
    <ScreenContainer title="Settings" isGrouped isScrollable>
      <OfflineBanner
        message="Changes can’t be saved until you reconnect."
        className="mb-3"
      />
      <ProfileCard />
      <SectionHeader title="Calls" />
      <Card>
        <DefaultExtensionRow />
        <CallSettingsRows />
        <SettingRow
          icon="ban-outline"
          label="Block list"
          value={blockedCount > 0 ? blockedCount : undefined}
          onPress={() => navigation.navigate('BlockList')}
        />
      </Card>
      <SectionHeader title="Account" />
      <Card>
        <SettingRow
          icon="notifications-outline"
          label="Notifications"
          value={isPermitted ? undefined : 'Off'}
          onPress={() => navigation.navigate('Notifications')}
        />
        <SettingRow
          icon="qr-code-outline"
          label="Sign in on another phone"
          onPress={() => navigation.navigate('SignInCode')}
        />
        <SettingRow
          icon="laptop-outline"
          label="Signed-in devices"
          onPress={() => navigation.navigate('Devices')}
        />
      </Card>
      <SignOutButton />
      <AccountFooter />
    </ScreenContainer>
  );
};

export default PreferencesScreen;
