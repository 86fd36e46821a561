import {memo} from 'react';
import {View} from 'react-native';
import {useConversationPreview} from '../../../hooks/chat/useConversationPreview';
import {useViewer} from '../../../hooks/chat/useViewer';
import {useRowLineCount} from '../../../hooks/useRowLineCount';
import {useStores} from '../../../hooks/useRuntime';
import {useShowsRowAvatar} from '../../../hooks/useShowsRowAvatar';
import {
  isActiveMember,
  isUnread,
} from '../../../stores/chat/conversationSelectors';
import {getConversationTitle} from '../../../utils/chat/describeChat';
import {formatListTime} from '../../../utils/formatTime';
import Badge from '../../Badge';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import Typography from '../../Typography';
import ConversationAvatar from '../ConversationAvatar';
import {getMembershipToggles} from './membershipMenu';
import SwipeActions from './SwipeActions';

const TYPE_LABELS = {
  direct: null,
  group: 'group',
  channel: 'channel',
  sms_group: 'SMS',
};

const describeState = conversation => {
  const {pinned, muted, unreadCount} = conversation.membership;
  return [
    TYPE_LABELS[conversation.type],
    isUnread(conversation) &&
      (unreadCount ? `${unreadCount} unread` : 'unread'),
    pinned && 'pinned',
    muted && 'muted',
  ];
};

const StateIcons = ({conversation}) => {
  const {pinned, muted, hasUnreadMention, unreadCount} =
    conversation.membership;
  return (
    <>
      {muted && (
        <Icon name="notifications-off" size={14} color="text-secondary" />
      )}
      {pinned && <Icon name="pushpin" size={15} color="text-secondary" />}
      {hasUnreadMention && <Icon name="at" size={18} color="link" />}
      {isUnread(conversation) && (
        <Badge testID="unread-badge" count={unreadCount} />
      )}
    </>
  );
};

const RowLayout = memo(({conversation, preview, ...touchableProps}) => {
  const title = getConversationTitle(conversation, useViewer());
  const time = formatListTime(conversation.lastMessageAt);
  const hasUnread = isUnread(conversation);
  const lineCount = useRowLineCount();
  const showsAvatar = useShowsRowAvatar();

  const label = [
    title,
    ...describeState(conversation),
    preview.alert,
    preview.text,
    time,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      testID="conversation-row"
      feedback="highlight"
      aria-label={label}
      {...touchableProps}
      className="min-h-[72px] flex-row items-center gap-3 px-4 py-2">
      {showsAvatar && <ConversationAvatar conversation={conversation} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Typography
            weight="semibold"
            numberOfLines={lineCount}
            className="flex-1">
            {title}
          </Typography>
          <Typography
            variant="caption"
            maxFontSizeMultiplier={1.3}
            weight={hasUnread ? 'semibold' : 'regular'}
            color={hasUnread ? 'link' : 'text-secondary'}>
            {time}
          </Typography>
        </View>
        <View className="flex-row items-center gap-1.5">
          {preview.isComment && (
            <Icon name="lock-closed" size={12} color="warning" />
          )}
          <Typography
            variant="secondary"
            color={hasUnread ? 'text' : 'text-secondary'}
            numberOfLines={lineCount}
            className="flex-1">
            {preview.alert && (
              <Typography variant="secondary" color="danger">
                {preview.alert}:{' '}
              </Typography>
            )}
            {preview.text}
          </Typography>
          <StateIcons conversation={conversation} />
        </View>
      </View>
    </Touchable>
  );
});

const RowContent = props => (
  <RowLayout {...props} preview={useConversationPreview(props.conversation)} />
);

const ConversationRow = ({conversation, onPress, onLongPress}) => {
  const {id} = conversation;
  const isActive = isActiveMember(conversation);
  const {read, pin} = getMembershipToggles(
    conversation,
    useStores().conversations,
  );

  return (
    <SwipeActions
      itemId={id}
      isEnabled={isActive}
      leftAction={read}
      rightAction={pin}>
      {isSwiping => (
        <RowContent
          conversation={conversation}
          customActions={isActive ? [read, pin] : []}
          onPress={() => isSwiping() || onPress(id)}
          onLongPress={() => isSwiping() || onLongPress(id)}
        />
      )}
    </SwipeActions>
  );
};

export default memo(ConversationRow);
