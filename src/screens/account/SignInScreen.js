import {View} from 'react-native';
import ServerAddressCard from '../../components/account/ServerAddressCard';
import SignInCard from '../../components/account/SignInCard';
import Button from '../../components/Button';
import Logo from '../../components/Logo';
import ScreenContainer from '../../components/ScreenContainer';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import {useSession} from '../../hooks/useRuntime';
import {formatServerUrl} from '../../utils/account/serverUrl';

// The name and tagline must leave room for the form on a small screen.
const MAX_BRAND_TEXT_SCALE = 1.3;

const SignInScreen = ({navigation}) => {
  const serverUrl = useSession(state => state.serverUrl);

  return (
    <ScreenContainer hasHeader={false} isGrouped isScrollable>
      <View className="items-center pb-6 pt-10">
        <Logo />
        <Typography
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_BRAND_TEXT_SCALE}
          className="mt-4">
          Ringwell
        </Typography>
        <Typography
          color="text-secondary"
          maxFontSizeMultiplier={MAX_BRAND_TEXT_SCALE}
          className="mt-1.5 text-center">
          Your office line, wherever you work
        </Typography>
      </View>
      {serverUrl ? (
        <>
          <SignInCard />
          <Button
            variant="link"
            icon="qr-code-outline"
            label="Scan QR"
            className="mt-3 self-center"
            onPress={() => navigation.navigate('ScanQr')}
          />
          <Touchable
            aria-label={`Change server, now ${formatServerUrl(serverUrl)}`}
            className="mt-auto min-h-11 justify-end"
            onPress={() => navigation.navigate('ServerAddress')}>
            <Typography
              variant="caption"
              color="text-secondary"
              className="text-center">
              Server: {formatServerUrl(serverUrl)} ·{' '}
              <Typography variant="caption" weight="semibold" color="link">
                Change
              </Typography>
            </Typography>
          </Touchable>
        </>
      ) : (
        <ServerAddressCard submitLabel="Continue" />
      )}
    </ScreenContainer>
  );
};

export default SignInScreen;
