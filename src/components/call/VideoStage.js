import clsx from 'clsx';
import chunk from 'lodash/chunk';
import {StyleSheet, View} from 'react-native';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useServices, useStore, useStores} from '../../hooks/useRuntime';
import {selectCallMedia} from '../../stores/call/callMediaStore';
import {describeCallParty} from '../../utils/call/callParty';
import IconButton from '../IconButton';
import Pill from '../Pill';

const FILL_STYLE = StyleSheet.absoluteFill;

/** Returns the other participants whose picture arrives, each with its stream. */
export const getRemoteVideos = (call, {videoSlots, videoStreamsByMid}) =>
  videoSlots
    .map(({mid, participantId}) => ({
      participant: call.participants.find(({id}) => id === participantId),
      stream: videoStreamsByMid[mid],
    }))
    .filter(({participant, stream}) => participant?.isVideoEnabled && stream);

const RemoteVideo = ({participant, stream, showsName, isSpeaking}) => {
  const {VideoView} = useServices().webRtc;
  const {name} = describeCallParty(participant.party, usePartyResolver());

  return (
    <View
      accessible
      role="img"
      aria-label={`Video of ${name}`}
      className={clsx(
        'flex-1 items-start justify-end overflow-hidden rounded-tile border-2 bg-surface',
        isSpeaking ? 'border-success' : 'border-surface',
      )}>
      <VideoView stream={stream} style={FILL_STYLE} />
      {showsName && (
        <View className="max-w-full p-1.5">
          <Pill
            label={name}
            icon={participant.isMuted ? 'mic-off' : undefined}
          />
        </View>
      )}
    </View>
  );
};

const OwnVideo = ({isOverlay = false}) => {
  const {VideoView} = useServices().webRtc;
  const {flipCamera} = useStores().camera.getState();
  const stream = useStore('camera', state => state.stream);
  const isFrontFacing = useStore('camera', state => state.isFrontFacing);

  return (
    <View
      className={clsx(
        'items-end justify-end overflow-hidden rounded-tile border-2 border-surface bg-surface',
        isOverlay
          ? 'absolute right-2.5 top-2.5 h-[120px] w-[88px]'
          : 'flex-1 p-1',
      )}>
      <View accessible role="img" aria-label="Your video" style={FILL_STYLE}>
        <VideoView
          stream={stream}
          isMirrored={isFrontFacing}
          isOverlay={isOverlay}
          style={FILL_STYLE}
        />
      </View>
      <IconButton
        variant="tonal"
        icon="camera-reverse-outline"
        label="Flip camera"
        onPress={flipCamera}
      />
    </View>
  );
};

/** The remote pictures in a grid. The user's own joins the grid, or overlays a single one. */
const VideoStage = ({call, remoteVideos, isSendingVideo}) => {
  const speakingIds = useStore(
    'callMedia',
    state => selectCallMedia(state, call.id).speakingParticipantIds,
  );
  const isOwnVideoOverlay = remoteVideos.length === 1;
  const tiles = [
    ...remoteVideos.map(video => (
      <RemoteVideo
        key={video.participant.id}
        {...video}
        showsName={call.isConference}
        isSpeaking={speakingIds.includes(video.participant.id)}
      />
    )),
    isSendingVideo && !isOwnVideoOverlay && <OwnVideo key="own" />,
  ].filter(Boolean);

  return (
    <View className="mt-3 min-h-[140px] grow gap-1.5 self-stretch">
      {chunk(tiles, tiles.length > 2 ? 2 : 1).map((row, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row gap-1.5">
          {row}
        </View>
      ))}
      {isSendingVideo && isOwnVideoOverlay && <OwnVideo isOverlay />}
    </View>
  );
};

export default VideoStage;
