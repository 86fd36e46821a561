import {useViewer} from '../../hooks/chat/useViewer';
import {useStore} from '../../hooks/useRuntime';
import {getConversationTitle} from '../../utils/chat/describeChat';
import {formatListTime} from '../../utils/formatTime';
import {getFirstName} from '../../utils/names';
import {createExcerpt, matchesQuery} from '../../utils/searchText';
import Avatar from '../Avatar';
import ConversationAvatar from '../chat/ConversationAvatar';
import Icon from '../Icon';
import ListRow from '../ListRow';
import MatchedText from './MatchedText';

/** Names the sender, unless the title of a one-to-one conversation already does. */
const getSenderPrefix = (
  {senderUserId, senderNumber, conversationType},
  conversation,
  {userId, getName},
) => {
  if (senderUserId === userId) {
    return 'You: ';
  }
  const isOnlyOther = senderNumber
    ? conversation?.externalNumbers.length === 1
    : conversationType === 'direct';
  return isOnlyOther
    ? ''
    : `${getFirstName(getName({userId: senderUserId, e164: senderNumber}))}: `;
};

const MessageResultRow = ({message, query, onPress}) => {
  const viewer = useViewer();
  const conversation = useStore(
    'conversations',
    state => state.conversationsById[message.conversationId],
  );
  const {body, fileName, kind, sentAt} = message;
  const isFileMatch = fileName !== '' && !matchesQuery(body, query);
  const iconName = isFileMatch ? 'attach' : kind === 'comment' && 'lock-closed';

  return (
    <ListRow
      leading={
        conversation ? (
          <ConversationAvatar
            conversation={conversation}
            size={44}
            hasBadge={conversation.type === 'sms_group'}
          />
        ) : (
          <Avatar icon="chatbox" />
        )
      }
      title={
        conversation
          ? getConversationTitle(conversation, viewer)
          : 'Conversation'
      }
      subtitle={
        <>
          {iconName && (
            <Icon name={iconName} size={13} color="text-secondary" />
          )}
          {iconName && ' '}
          {getSenderPrefix(message, conversation, viewer)}
          <MatchedText
            text={createExcerpt(isFileMatch ? fileName : body, query)}
            query={query}
          />
        </>
      }
      time={formatListTime(sentAt)}
      onPress={onPress}
    />
  );
};

export default MessageResultRow;
