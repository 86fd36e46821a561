import clsx from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';
import {useViewer} from '../../../hooks/chat/useViewer';
import {
  describeSystemEvent,
  getSenderName,
} from '../../../utils/chat/describeChat';
import {isEqualRow} from '../../../utils/chat/feedRows';
import {formatClockTime, formatDayLabel} from '../../../utils/formatTime';
import PartyAvatar from '../../contact/PartyAvatar';
import Typography from '../../Typography';
import {getBubbleLayout} from './bubbleTones';
import MessageBubble from './MessageBubble';
import MessageStatus from './MessageStatus';
import Reactions from './Reactions';
import {useThreadContext} from './ThreadContext';

const AVATAR_SIZE = 28;

const UnreadDivider = ({label}) => (
  <View className="flex-row items-center gap-2 px-3 pt-2.5">
    <View className="h-px flex-1 bg-link opacity-30" />
    <Typography variant="caption" weight="semibold" color="link">
      {label}
    </Typography>
    <View className="h-px flex-1 bg-link opacity-30" />
  </View>
);

const SystemLine = ({message}) => (
  <Typography
    variant="caption"
    color="text-secondary"
    className="px-8 pb-1 pt-2.5 text-center">
    {describeSystemEvent(message, useViewer())}
  </Typography>
);

const MessageContent = ({row}) => {
  const viewer = useViewer();
  const {type} = useThreadContext();
  const [message] = row.messages;
  const layout = getBubbleLayout(message, viewer.userId);
  const hasSenderLine = !layout.isOwn && type !== 'direct';
  const hasAvatar = hasSenderLine && type !== 'sms_group';
  const alignment = clsx(
    layout.isOutgoing ? 'items-end' : 'items-start',
    hasAvatar ? 'pl-9' : 'pl-0',
  );

  return (
    <View
      className={clsx(
        'px-3',
        row.startsGroup ? 'pt-2.5' : 'pt-0.5',
        layout.isOutgoing ? 'items-end' : 'items-start',
      )}>
      <View className={clsx('w-[82%]', alignment)}>
        {hasSenderLine && row.startsGroup && (
          <View className="max-w-full flex-row px-1.5 pb-1">
            <Typography
              variant="caption"
              color="text-secondary"
              numberOfLines={1}
              className="shrink">
              {getSenderName(message, viewer)}
            </Typography>
            <Typography variant="caption" color="text-secondary">
              {` · ${formatClockTime(message.sentAt)}`}
            </Typography>
          </View>
        )}
        <View className="max-w-full">
          <MessageBubble messages={row.messages} layout={layout} />
          {hasAvatar && row.endsGroup && (
            <View className="absolute -left-9 bottom-0">
              <PartyAvatar userId={message.senderId} size={AVATAR_SIZE} />
            </View>
          )}
        </View>
        <Reactions messages={row.messages} />
        <MessageStatus
          row={row}
          isOwn={layout.isOwn}
          showsTime={!hasSenderLine}
        />
      </View>
    </View>
  );
};

const MessageRow = ({row, unreadLabel, isHighlighted = false}) => {
  const [message] = row.messages;
  return (
    <View testID="message-row">
      {row.startsDay && (
        <Typography
          role="heading"
          variant="caption"
          weight="semibold"
          color="text-secondary"
          className="pb-1 pt-4 text-center">
          {formatDayLabel(message.sentAt)}
        </Typography>
      )}
      {unreadLabel && <UnreadDivider label={unreadLabel} />}
      <View>
        {isHighlighted && (
          <View
            testID="message-highlight"
            className="absolute inset-0 -bottom-0.5 bg-highlight opacity-40"
          />
        )}
        {message.kind === 'system' ? (
          <SystemLine message={message} />
        ) : (
          <MessageContent row={row} />
        )}
      </View>
    </View>
  );
};

export default memo(
  MessageRow,
  (previous, next) =>
    isEqualRow(previous.row, next.row) &&
    previous.unreadLabel === next.unreadLabel &&
    previous.isHighlighted === next.isHighlighted,
);
