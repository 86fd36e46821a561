import {useNavigation} from '@react-navigation/native';
import Card from '../Card';
import SectionHeader from '../SectionHeader';
import SettingRow from '../SettingRow';
import SettingsNote from '../SettingsNote';

/** Explains that iOS cannot wake the app, and offers the two ways around that. */
const BackgroundLimitSection = () => {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title="When Ringwell isn’t open" />
      <Card>
        <SettingRow
          icon="phone-portrait-outline"
          label="Also ring my mobile"
          onPress={() => navigation.navigate('Mobile')}
        />
        <SettingRow
          icon="mail-outline"
          label="Email me missed calls and voicemail"
          onPress={() => navigation.navigate('VoicemailSettings')}
        />
      </Card>
      <SettingsNote>
        Your iPhone pauses Ringwell soon after you leave it. Until you open it
        again, it can’t ring or notify you. These two still reach you.
      </SettingsNote>
    </>
  );
};

export default BackgroundLimitSection;
