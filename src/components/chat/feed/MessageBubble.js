import clsx from 'clsx';
import {View} from 'react-native';
import {useViewer} from '../../../hooks/chat/useViewer';
import {useStore} from '../../../hooks/useRuntime';
import {describeContent, getSenderName} from '../../../utils/chat/describeChat';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import Typography from '../../Typography';
import AudioPlayer from '../AudioPlayer';
import FileAttachment from '../FileAttachment';
import Quote from '../Quote';
import ImageGrid from './ImageGrid';
import MessageText from './MessageText';
import {useThreadContext} from './ThreadContext';

const CommentLabel = () => (
  <View className="flex-row items-center gap-1 px-3 pt-2">
    <Icon name="lock-closed" size={12} color="warning" />
    <Typography
      variant="caption"
      weight="semibold"
      color="warning"
      className="shrink">
      Only your team sees this
    </Typography>
  </View>
);

const ReplyQuote = ({quote, tone, onLongPress}) => {
  const {jumpToMessage} = useThreadContext();
  return (
    <Touchable
      accessibilityHint="Shows the original message"
      onPress={() =>
        jumpToMessage({
          messageId: quote.id,
          sequenceNumber: quote.sequenceNumber,
        })
      }
      onLongPress={onLongPress}
      className="min-h-11 px-3 pb-1 pt-2">
      <Quote
        title={getSenderName(quote, useViewer())}
        text={describeContent(quote)}
        color={tone.detailColor}
        accentColor={tone.linkColor}
      />
    </Touchable>
  );
};

const VoiceMessage = ({message, tone, onLongPress}) => {
  const getLocalUri = useStore('downloads', state => state.getLocalUri);
  return (
    <View className="w-[230px] max-w-full">
      <AudioPlayer
        id={message.clientId ?? message.id}
        getUri={() => getLocalUri(message.attachment)}
        durationSec={message.durationSec}
        waveform={message.waveform}
        color={tone.linkColor}
        timeColor={tone.detailColor}
        onLongPress={onLongPress}
      />
    </View>
  );
};

const DeletedBubble = () => (
  <View className="max-w-full flex-row items-center gap-1.5 rounded-bubble border border-border px-3 py-2">
    <Icon name="ban-outline" size={14} color="text-secondary" />
    <Typography variant="secondary" color="text-secondary" className="shrink">
      Message deleted
    </Typography>
  </View>
);

/** `messages` is one message, or the images of one send. */
const MessageBubble = ({messages, layout: {tone, isOutgoing}}) => {
  const {showMessageMenu} = useThreadContext();
  const [message] = messages;
  const {kind, body, replyTo, attachment} = message;
  const handleLongPress = () => showMessageMenu(message);

  if (message.deletedAt) {
    return <DeletedBubble />;
  }
  return (
    <View
      testID={`${kind}-bubble`}
      className={clsx(
        'max-w-full overflow-hidden rounded-bubble',
        tone.className,
        isOutgoing ? 'rounded-br-md' : 'rounded-bl-md',
      )}>
      {kind === 'comment' && <CommentLabel />}
      {replyTo && (
        <ReplyQuote quote={replyTo} tone={tone} onLongPress={handleLongPress} />
      )}
      {kind === 'image' && (
        <ImageGrid messages={messages} onLongPress={showMessageMenu} />
      )}
      {kind === 'audio' && (
        <VoiceMessage
          message={message}
          tone={tone}
          onLongPress={handleLongPress}
        />
      )}
      {kind === 'file' && (
        <FileAttachment
          attachment={attachment}
          color={tone.color}
          detailColor={tone.detailColor}
          className="py-2.5 pl-3 pr-3.5"
          onLongPress={handleLongPress}
        />
      )}
      {Boolean(body) && (
        <MessageText
          message={message}
          tone={tone}
          onLongPress={handleLongPress}
        />
      )}
    </View>
  );
};

export default MessageBubble;
