import {View} from 'react-native';
import {useViewer} from '../../../hooks/chat/useViewer';
import {useStores} from '../../../hooks/useRuntime';
import {describeContent, getSenderName} from '../../../utils/chat/describeChat';
import IconButton from '../../IconButton';
import Quote from '../Quote';

/** Names the message that the draft edits or replies to. */
const DraftContext = ({conversationId, draft: {edit, replyTo}}) => {
  const viewer = useViewer();
  const {cancelEdit, cancelReply} = useStores().drafts.getState();

  if (!edit && !replyTo) {
    return null;
  }
  return (
    <View className="flex-row items-center justify-between pl-4 pr-2.5 pt-1">
      {edit ? (
        <Quote
          title="Editing message"
          text={describeContent({body: edit.originalText})}
        />
      ) : (
        <Quote
          title={`Replying to ${replyTo.senderId === viewer.userId ? 'yourself' : getSenderName(replyTo, viewer)}`}
          text={describeContent(replyTo)}
        />
      )}
      <IconButton
        variant="muted"
        icon="close"
        label={edit ? 'Cancel edit' : 'Cancel reply'}
        onPress={() => (edit ? cancelEdit : cancelReply)(conversationId)}
      />
    </View>
  );
};

export default DraftContext;
