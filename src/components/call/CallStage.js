import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useIsCompactHeight} from '../../hooks/call/useIsCompactHeight';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useStore} from '../../hooks/useRuntime';
import {selectCallMedia} from '../../stores/call/callMediaStore';
import {describeCall} from '../../utils/call/callParty';
import {formatCount} from '../../utils/formatCount';
import Avatar from '../Avatar';
import Chip from '../Chip';
import Typography from '../Typography';
import CallHeading from './CallHeading';
import CallStatusLine from './CallStatusLine';
import ParticipantList from './ParticipantList';
import VideoStage, {getRemoteVideos} from './VideoStage';

const VideoCallStage = ({call, title, ...videoProps}) => {
  const [showsParticipants, setShowsParticipants] = useState(false);

  return (
    <>
      <View className="flex-row items-center gap-3 self-stretch">
        <View className="flex-1 items-start">
          <Typography
            role="heading"
            variant="title"
            numberOfLines={1}
            className="max-w-full">
            {title}
          </Typography>
          <CallStatusLine call={call} prefix="Video" />
        </View>
        {call.isConference && (
          <Chip
            icon="people"
            label={formatCount(call.participants.length, 'person', 'people')}
            isSelected={showsParticipants}
            onPress={() => setShowsParticipants(!showsParticipants)}
          />
        )}
      </View>
      {showsParticipants ? (
        <ParticipantList call={call} />
      ) : (
        <VideoStage call={call} {...videoProps} />
      )}
    </>
  );
};

/** The middle of the in-call screen: the other person, the participants, or the video. */
const CallStage = ({call, hasOtherCall}) => {
  const isCompact = useIsCompactHeight();
  const {title, subtitle, avatar} = describeCall(call, usePartyResolver());
  const media = useStore('callMedia', state => selectCallMedia(state, call.id));
  const isSendingVideo = useStore('camera', state => state.callId === call.id);
  const remoteVideos = getRemoteVideos(call, media);
  const {fontScale} = useWindowDimensions();
  const showsAvatar = !(isCompact && hasOtherCall);
  const showsSubtitle = showsAvatar || fontScale <= 1;

  if (isSendingVideo || remoteVideos.length > 0) {
    return (
      <VideoCallStage
        call={call}
        title={title}
        remoteVideos={remoteVideos}
        isSendingVideo={isSendingVideo}
      />
    );
  }
  if (call.isConference) {
    return (
      <View className="items-center self-stretch pt-4">
        <CallHeading title={title} />
        <CallStatusLine
          call={call}
          prefix={formatCount(call.participants.length, 'person', 'people')}
        />
        <ParticipantList call={call} />
      </View>
    );
  }
  return (
    <View className="grow items-center justify-center self-stretch">
      {showsAvatar && (
        <View className={isCompact ? 'mb-2' : 'mb-4'}>
          <Avatar {...avatar} size={isCompact ? 64 : 112} />
        </View>
      )}
      <CallHeading title={title} subtitle={showsSubtitle && subtitle} />
      <CallStatusLine call={call} />
    </View>
  );
};

export default CallStage;
