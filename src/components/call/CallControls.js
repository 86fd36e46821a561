import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useIsCompactHeight} from '../../hooks/call/useIsCompactHeight';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStore, useStores} from '../../hooks/useRuntime';
import {
  getOtherParticipants,
  getOwnParticipant,
  isCallMuted,
} from '../../stores/call/callSelectors';
import {showToast} from '../../utils/showToast';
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
  const isCompact = useIsCompactHeight();
  const parking = useAsyncAction(() => parkCall(call.id));

  const isHeld = call.state === 'held';
  const isEstablished = call.state === 'active' || isHeld;
  const canTransferOrPark = isEstablished && call.participants.length === 2;
  const canInvite =
    isEstablished &&
    (!call.isConference || getOwnParticipant(call).isOrganizer);
  const rowClassName =
    isCompact || call.isVideo
      ? 'min-h-[60px] flex-row gap-2.5'
      : 'min-h-[78px] flex-row gap-2.5';

  const handleVideoPress = () => {
    if (isSendingVideo) {
      stopVideo(call.id);
    } else if (getOtherParticipants(call).some(({party}) => party.userId)) {
      startVideo(call.id);
    } else {
      showToast('A phone line can’t receive video. Add a colleague first.');
    }
  };

  const audioTiles = (
    <>
      <CallTile
        label="Mute"
        icon="mic-off"
        isActive={isMuted}
        onPress={() => setMuted(call.id, !isMuted)}
      />
      <AudioRouteTile />
    </>
  );

  if (call.purpose !== 'conversation') {
    return (
      <View className="w-1/2 self-center">
        <View className={rowClassName}>{audioTiles}</View>
      </View>
    );
  }
  return (
    <View className="gap-2.5">
      <View className={rowClassName}>
        {audioTiles}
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
          disabled={!isSendingVideo && call.state !== 'active'}
          onPress={handleVideoPress}
        />
      </View>
      <View className={rowClassName}>
        <CallTile
          label="Keypad"
          icon="keypad"
          disabled={call.state !== 'active'}
          onPress={onKeypadPress}
        />
        <CallTile
          label="Transfer"
          icon="arrow-redo"
          disabled={!canTransferOrPark}
          onPress={() => navigation.navigate('CallTransfer', {callId: call.id})}
        />
        <CallTile
          label="Park"
          icon={PARK_ICON}
          disabled={!canTransferOrPark}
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
