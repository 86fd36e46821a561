import {View} from 'react-native';
import QrViewfinder from '../../components/account/QrViewfinder';
import RefusalBanner from '../../components/account/RefusalBanner';
import Button from '../../components/Button';
import ScreenContainer from '../../components/ScreenContainer';
import Typography from '../../components/Typography';
import {useQrSignIn} from '../../hooks/account/useQrSignIn';

const ScanQrScreen = () => {
  const {submitScan, chooseImage, isPending, refusal} = useQrSignIn();

  return (
    <ScreenContainer title="Scan QR" isGrouped isScrollable>
      <View className="gap-4">
        <QrViewfinder onScan={submitScan} />
        <RefusalBanner error={refusal} />
        <Typography
          variant="secondary"
          color="text-secondary"
          className="px-2 text-center">
          Ask your administrator for a code. Or, on a phone that’s signed in,
          open Settings and tap “Sign in on another phone”.
        </Typography>
        <Button
          variant="outline"
          icon="image-outline"
          label={isPending ? 'Signing in…' : 'Choose an image'}
          isLoading={isPending}
          onPress={chooseImage}
        />
      </View>
    </ScreenContainer>
  );
};

export default ScanQrScreen;
