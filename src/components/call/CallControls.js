import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStore, useStores} from '../../hooks/useRuntime';
import {getOwnParticipant, isCallMuted} from '../../stores/call/callSelectors';
import AudioRouteTile from './AudioRouteTile';
import CallTile from './CallTile';
import ParkIcon from './ParkIcon';

const PARK_ICON = (
  <ParkIcon size={22} color="text" letterColor="control-background" />
);

const CallControls = ({call, onKeypadPress}) => {
  const navigation = useNavigation();
  const {calls, camera} = useStores();
  const {setMuted, setHeld, parkCall} = calls.getState();
  const {startVideo, stopVideo} = camera.getState();
  const isMuted = useStore('calls', state => isCallMuted(state, call));
  const isSendingVideo = useStore('camera', state => state.callId === call.id);
  const parking = useAsyncAction(() => parkCall(call.id));

  const isHeld = call.state === 'held';
  const isConversation = call.purpose === 'conversation';
  const isEstablished = isConversation && (call.state === 'active' || isHeld);
  const canHandOver = isEstablished && call.participants.length === 2;
  const canInvite =
    isEstablished &&
    (!call.isConference || getOwnParticipant(call).isOrganizer);
  const canSendVideo = isEstablished && !isHeld;

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5">
        <CallTile
          label="Mute"
          icon="mic-off"
          isActive={isMuted}
          onPress={() => setMuted(call.id, !isMuted)}
        />
        <AudioRouteTile />
        <CallTile
          label="Hold"
          icon="pause"
          isActive={isHeld}
          disabled={!isEstablished}
          onPress={() => setHeld(call.id, !isHeld)}
        />
        <CallTile
          label="Video"
          icon="videocam"
          isActive={isSendingVideo}
          disabled={!isSendingVideo && !canSendVideo}
          onPress={() => (isSendingVideo ? stopVideo : startVideo)(call.id)}
        />
      </View>
      <View className="flex-row gap-2.5">
        <CallTile
          label="Keypad"
          icon="keypad"
          disabled={!isEstablished || isHeld}
          onPress={onKeypadPress}
        />
        <CallTile
          label="Transfer"
          icon="arrow-redo"
          disabled={!canHandOver}
          onPress={() => navigation.navigate('CallTransfer', {callId: call.id})}
        />
        <CallTile
          label="Park"
          icon={PARK_ICON}
          disabled={!canHandOver}
          onPress={parking.runAction}
        />
        <CallTile
          label="Add"
          icon="person-add"
          disabled={!canInvite}
          onPress={() => navigation.navigate('CallInvite', {callId: call.id})}
        />
      </View>
    </View>
  );
};

export default CallControls;
