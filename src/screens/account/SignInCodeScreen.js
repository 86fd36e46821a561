import {Image} from 'expo-image';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListState from '../../components/ListState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import Typography from '../../components/Typography';
import {useSession, useStore} from '../../hooks/useRuntime';
import {formatServerUrl} from '../../utils/account/serverUrl';
import {formatClockTime} from '../../utils/formatTime';

const TITLE = 'Sign in on another phone';

const SignInCodeScreen = () => {
  const serverUrl = useSession(state => state.serverUrl);
  const {qrCode, isExpired, error, createQrCode, discardQrCode} = useStore(
    'qrCode',
    state => state,
  );

  useEffect(() => {
    createQrCode();
    return discardQrCode;
  }, [createQrCode, discardQrCode]);

  if (!qrCode) {
    return (
      <ScreenContainer title={TITLE} isGrouped>
        <OfflineBanner message="Getting a code needs a connection." />
        <ListState
          isLoading={!isExpired}
          error={error}
          errorTitle="Couldn’t get a code"
          onRetry={createQrCode}>
          <EmptyState
            icon="time-outline"
            title="This code has expired"
            message="A code works for 10 minutes."
            action={{label: 'Get a new code', onPress: createQrCode}}
          />
        </ListState>
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer title={TITLE} isGrouped isScrollable>
      <View className="items-center gap-2 rounded-card bg-surface p-5">
        <Image
          accessible
          accessibilityLabel="Sign-in QR code"
          source={qrCode.imageUri}
          cachePolicy="none"
          style={styles.image}
        />
        <Typography weight="semibold" className="mt-2 text-center">
          On the other phone, open Ringwell and tap Scan QR
        </Typography>
        <Typography
          variant="secondary"
          color="text-secondary"
          className="text-center">
          Works once, until {formatClockTime(qrCode.expiresAt)}
          {'\n'}Server: {formatServerUrl(serverUrl)}
        </Typography>
        <Button variant="link" label="Get a new code" onPress={createQrCode} />
      </View>
      <Banner
        icon="lock-closed-outline"
        title="Keep this code to yourself"
        message="Anyone who scans it is signed in as you."
        className="mt-4"
      />
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  image: {width: '100%', maxWidth: 280, aspectRatio: 1, borderRadius: 12},
});

export default SignInCodeScreen;
