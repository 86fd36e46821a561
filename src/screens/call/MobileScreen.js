import {useState} from 'react';
import {View} from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ReachabilityScreenContainer from '../../components/call/ReachabilityScreenContainer';
import Card from '../../components/Card';
import PhoneField from '../../components/contact/PhoneField';
import DeletionRow from '../../components/DeletionRow';
import EmptyState from '../../components/EmptyState';
import ScreenContainer from '../../components/ScreenContainer';
import SettingsNote from '../../components/SettingsNote';
import SwitchRow from '../../components/SwitchRow';
import Typography from '../../components/Typography';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useRegion} from '../../hooks/useRegion';
import {
  useIsOffline,
  useSession,
  useStore,
  useStores,
} from '../../hooks/useRuntime';
import {getErrorMessage} from '../../utils/errorMessages';
import {formatPhoneNumber} from '../../utils/phoneNumber';

const TITLE = 'Also ring my mobile';

const NumberForm = ({isOffline}) => {
  const {verifyMobile} = useStores().reachability.getState();
  const [number, setNumber] = useState('');
  const {runAction, isPending, error} = useAsyncAction(
    () => verifyMobile(number),
    {onError: null},
  );
  const canSubmit = number.trim() !== '' && !isOffline;

  return (
    <View className="gap-4 rounded-card bg-surface p-4">
      <PhoneField
        label="Mobile number"
        icon="phone-portrait-outline"
        autoComplete="tel"
        value={number}
        hint="We’ll call it once to check that it’s yours."
        error={error && getErrorMessage(error)}
        onChangeText={setNumber}
        onSubmitEditing={canSubmit ? runAction : undefined}
      />
      <Button
        label="Call me to verify"
        disabled={!canSubmit}
        isLoading={isPending}
        onPress={runAction}
      />
    </View>
  );
};

const VerificationCode = ({
  verification: {e164, code, hasFailed},
  isOffline,
}) => {
  const {verifyMobile, clearVerification} = useStores().reachability.getState();
  const number = formatPhoneNumber(e164, useRegion());
  const retry = useAsyncAction(() => verifyMobile(e164), {
    failureText: 'Couldn’t call your mobile.',
  });

  return (
    <View className="gap-3 rounded-card bg-surface p-4">
      {hasFailed ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={`${number} wasn’t verified`}
          message="The call ended before the right code was entered."
          className=""
        />
      ) : (
        <>
          <Typography className="text-center">
            We’re calling {number}. Answer, and enter this code on its keypad.
          </Typography>
          <Typography
            testID="verification-code"
            variant="keypad"
            weight="bold"
            maxFontSizeMultiplier={1.3}
            className="py-2 text-center tracking-[6px]">
            {code}
          </Typography>
        </>
      )}
      <Button
        variant={hasFailed ? 'primary' : 'secondary'}
        label="Call again"
        disabled={isOffline}
        isLoading={retry.isPending}
        onPress={retry.runAction}
      />
      <Button
        variant="link"
        label="Use another number"
        onPress={clearVerification}
      />
    </View>
  );
};

const VerifiedNumber = ({settings, isOffline}) => {
  const {updateSettings, deleteMobile} = useStores().reachability.getState();
  const number = formatPhoneNumber(settings.mobileNumber, useRegion());
  const update = useAsyncAction(ringsMobile => updateSettings({ringsMobile}), {
    failureText: 'Couldn’t save this setting.',
  });

  return (
    <Card>
      <SwitchRow
        icon="phone-portrait-outline"
        label="Also ring my mobile"
        description={`${number} · Verified`}
        value={settings.ringsMobile}
        disabled={isOffline}
        onValueChange={update.runAction}
      />
      <DeletionRow
        label="Remove this number"
        title="Remove this number?"
        message={`${number} will no longer ring with your calls.`}
        confirmLabel="Remove"
        onDelete={deleteMobile}
      />
    </Card>
  );
};

const MobileSettings = () => {
  const {settings, verification} = useStore('reachability', state => state);
  const isOffline = useIsOffline();

  if (verification && !settings.mobileNumber) {
    return (
      <VerificationCode verification={verification} isOffline={isOffline} />
    );
  }
  return (
    <>
      {settings.mobileNumber ? (
        <VerifiedNumber settings={settings} isOffline={isOffline} />
      ) : (
        <NumberForm isOffline={isOffline} />
      )}
      <SettingsNote>
        Your calls also ring this number as ordinary phone calls, even when
        Ringwell is closed. Answer and press 1 to take one.
      </SettingsNote>
    </>
  );
};

const MobileScreen = () => {
  const hasOutsideCalls = useSession(
    state => state.user?.capabilities.outsideCalls,
  );

  if (!hasOutsideCalls) {
    return (
      <ScreenContainer title={TITLE} isGrouped>
        <EmptyState
          icon="phone-portrait-outline"
          title="Outside calls are not set up"
          message="Ask your provider to connect a phone line. Then your calls can ring your mobile too."
        />
      </ScreenContainer>
    );
  }
  return (
    <ReachabilityScreenContainer title={TITLE}>
      <View className="pt-2">
        <MobileSettings />
      </View>
    </ReachabilityScreenContainer>
  );
};

export default MobileScreen;
