import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import {ScrollView, View} from 'react-native';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import CallerContextCard from '../../components/call/CallerContextCard';
import CallHeading from '../../components/call/CallHeading';
import {MAX_CALL_TEXT_SCALE} from '../../components/call/callTextScale';
import PulsingRings from '../../components/call/PulsingRings';
import RingingNote from '../../components/call/RingingNote';
import RoundCallButton from '../../components/call/RoundCallButton';
import ScreenContainer from '../../components/ScreenContainer';
import Typography from '../../components/Typography';
import {useIsCompactHeight} from '../../hooks/call/useIsCompactHeight';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useIsOffline, useStore, useStores} from '../../hooks/useRuntime';
import {
  selectCurrentCall,
  selectRingingCall,
} from '../../stores/call/callSelectors';
import {describeCall, describeCallParty} from '../../utils/call/callParty';

const RETURN_NOTES = {
  transfer_failed: 'Your transfer wasn’t answered',
  park_timeout: 'Nobody picked up this parked call',
};

const OFFLINE_NOTE = {
  icon: 'cloud-offline',
  tone: 'warning',
  label: 'You’re offline. Reconnecting…',
};

const getNote = (call, resolveParty) => {
  const getName = party => describeCallParty(party, resolveParty).name;
  if (call.returnReason) {
    return {
      icon: 'arrow-undo',
      tone: 'warning',
      label: RETURN_NOTES[call.returnReason],
    };
  }
  if (call.transferredBy) {
    return {
      icon: 'arrow-redo',
      label: `Transferred by ${getName(call.transferredBy)}`,
    };
  }
  if (call.isConference) {
    return {icon: 'people', label: `Invited by ${getName(call.remote)}`};
  }
  return call.isVideo ? {icon: 'videocam', label: 'Video call'} : null;
};

/** Lets the user finish, park or transfer the current call while the new one keeps ringing. */
const CurrentCallNotice = ({call}) => {
  const navigation = useNavigation();
  const {title} = describeCall(call, usePartyResolver());

  return (
    <View className="items-center px-4 pt-2">
      {call.state === 'active' && (
        <Typography
          variant="secondary"
          color="text-secondary"
          maxFontSizeMultiplier={MAX_CALL_TEXT_SCALE}
          className="text-center">
          Accepting puts {title} on hold
        </Typography>
      )}
      <Button
        variant="link"
        textVariant="secondary"
        label="Back to current call"
        maxFontSizeMultiplier={MAX_CALL_TEXT_SCALE}
        onPress={() => navigation.popTo('InCall')}
      />
    </View>
  );
};

const RingingCall = ({call}) => {
  const {answerCall, hangUpCall} = useStores().calls.getState();
  const currentCall = useStore('calls', selectCurrentCall);
  const resolveParty = usePartyResolver();
  const isCompact = useIsCompactHeight();
  const {title, subtitle, avatar, lineText} = describeCall(call, resolveParty);
  const note = useIsOffline() ? OFFLINE_NOTE : getNote(call, resolveParty);
  const compactAvatarSize = currentCall ? 56 : 72;
  const avatarSize = isCompact ? compactAvatarSize : 120;

  return (
    <>
      <ScrollView
        className="flex-1"
        contentContainerClassName={
          isCompact ? 'items-center p-4' : 'items-center px-4 pt-8'
        }>
        <RingingNote
          tone="primary"
          icon="business"
          label={lineText}
          className={!isCompact && 'mb-6'}
        />
        <PulsingRings size={avatarSize}>
          <Avatar {...avatar} size={avatarSize} />
        </PulsingRings>
        <CallHeading title={title} subtitle={subtitle} />
        {note && <RingingNote {...note} className="mt-3" />}
        {call.remote.e164 && <CallerContextCard callId={call.id} />}
      </ScrollView>
      {currentCall && <CurrentCallNotice call={currentCall} />}
      <View
        className={clsx(
          'flex-row justify-between',
          isCompact ? 'px-10 py-4' : 'px-[52px] pb-10 pt-5',
        )}>
        <RoundCallButton
          isEnding
          showsLabel
          label="Decline"
          onPress={() => hangUpCall(call.id)}
        />
        <RoundCallButton
          showsLabel
          label="Accept"
          onPress={() => answerCall(call.id)}
        />
      </View>
    </>
  );
};

/** The call is gone while the screen animates out. */
const RingingScreen = () => {
  const call = useStore('calls', selectRingingCall);

  return (
    <ScreenContainer isCallScreen>
      {call && <RingingCall call={call} />}
    </ScreenContainer>
  );
};

export default RingingScreen;
