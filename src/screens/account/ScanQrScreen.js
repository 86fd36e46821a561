import {useRef} from 'react';
import {View} from 'react-native';
import QrViewfinder from '../../components/account/QrViewfinder';
import RefusalBanner from '../../components/account/RefusalBanner';
import Button from '../../components/Button';
import ScreenContainer from '../../components/ScreenContainer';
import Typography from '../../components/Typography';
import {useServices, useSession} from '../../hooks/useRuntime';
import {useSignInAction} from '../../hooks/useSignInAction';

const ScanQrScreen = () => {
  const {haptics} = useServices();
  const signInWithQrText = useSession(state => state.signInWithQrText);
  const signInWithQrImage = useSession(state => state.signInWithQrImage);
  const {runAction, isPending, refusal} = useSignInAction(signIn => signIn());
  // The camera reports a code on every frame, and a refused one must be sent only once.
  const lastTextRef = useRef(null);

  const handleScan = text => {
    if (!isPending && text !== lastTextRef.current) {
      lastTextRef.current = text;
      haptics.triggerFeedback('selection');
      runAction(() => signInWithQrText(text));
    }
  };

  return (
    <ScreenContainer title="Scan QR" isGrouped isScrollable>
      <View className="gap-4">
        <RefusalBanner error={refusal} />
        <QrViewfinder onScan={handleScan} />
        <Typography
          variant="secondary"
          color="text-secondary"
          className="px-2 text-center">
          Get a code from your administrator, or from Settings → Sign in on
          another phone, on a phone that’s already signed in.
        </Typography>
        <Button
          variant="outline"
          icon="image-outline"
          label={isPending ? 'Signing in…' : 'Choose an image'}
          isLoading={isPending}
          onPress={() => runAction(signInWithQrImage)}
        />
      </View>
    </ScreenContainer>
  );
};

export default ScanQrScreen;
