import {useState} from 'react';
import {useViewer} from '../../hooks/chat/useViewer';
import {useIsOffline} from '../../hooks/useRuntime';
import {useStartCall} from '../../hooks/useStartCall';
import {listOtherUserIds} from '../../utils/chat/describeChat';
import {formatCount} from '../../utils/formatCount';
import ActionSheet from '../ActionSheet';
import IconButton from '../IconButton';

/**
 * Calls the colleague of a direct chat, or starts a conference of the members.
 * A channel asks first, because one stray tap would ring much of the company.
 */
const ThreadCallButtons = ({conversation}) => {
  const {id, type, title, memberCount} = conversation;
  const startCall = useStartCall();
  const isOffline = useIsOffline();
  const [userId] = listOtherUserIds(conversation, useViewer().userId);
  const [unconfirmedOptions, setUnconfirmedOptions] = useState(null);
  const target = type === 'direct' ? {userId} : {conversationId: id};

  const handlePress = options =>
    type === 'channel'
      ? setUnconfirmedOptions(options)
      : startCall(target, options);

  const confirmAction = {
    label: `Ring ${formatCount(memberCount - 1, 'member')}`,
    icon: unconfirmedOptions?.video ? 'videocam-outline' : 'call-outline',
    onPress: () => startCall(target, unconfirmedOptions),
  };

  return (
    <>
      <IconButton
        icon="videocam-outline"
        size={25}
        label="Start video call"
        disabled={isOffline}
        onPress={() => handlePress({video: true})}
      />
      <IconButton
        icon="call-outline"
        size={23}
        label="Start call"
        disabled={isOffline}
        onPress={() => handlePress({video: false})}
      />
      {unconfirmedOptions && (
        <ActionSheet
          isVisible
          title={`Call everyone in ${title}?`}
          actions={[confirmAction]}
          onClose={() => setUnconfirmedOptions(null)}
        />
      )}
    </>
  );
};

export default ThreadCallButtons;
