import {useViewer} from '../../hooks/chat/useViewer';
import {useIsOffline} from '../../hooks/useRuntime';
import {useStartCall} from '../../hooks/useStartCall';
import {listOtherUserIds} from '../../utils/chat/describeChat';
import IconButton from '../IconButton';

/** Calls the colleague of a direct chat, or starts a conference of the members. */
const ThreadCallButtons = ({conversation}) => {
  const startCall = useStartCall();
  const isOffline = useIsOffline();
  const [userId] = listOtherUserIds(conversation, useViewer().userId);
  const target =
    conversation.type === 'direct'
      ? {userId}
      : {conversationId: conversation.id};

  return (
    <>
      <IconButton
        icon="videocam-outline"
        size={25}
        label="Start video call"
        disabled={isOffline}
        onPress={() => startCall(target, {video: true})}
      />
      <IconButton
        icon="call-outline"
        size={23}
        label="Start call"
        disabled={isOffline}
        onPress={() => startCall(target)}
      />
    </>
  );
};

export default ThreadCallButtons;
