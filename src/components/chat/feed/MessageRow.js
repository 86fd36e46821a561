import clsx from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';
import {useViewer} from '../../../hooks/chat/useViewer';
import {
  describeSystemEvent,
  getSenderName,
} from '../../../utils/chat/describeChat';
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
  const bubble = <MessageBubble messages={row.messages} layout={layout} />;

  return (
    <View
      className={clsx(
        'w-[83%]',
        row.startsGroup ? 'pt-2.5' : 'pt-0.5',
        layout.isOutgoing
          ? 'items-end self-end pr-3'
          : 'items-start self-start',
        hasAvatar ? 'pl-12' : 'pl-3',
      )}>
      {hasSenderLine && row.startsGroup && (
        <View className="max-w-full flex-row px-1.5 pb-1">
          <Typography
            variant="caption"
            color="text-secondary"
            numberOfLines={1}
            className="shrink">
            {getSenderName(message, viewer)}
          </Typography>
          <Typography
            variant="caption"
            color="text-secondary"
            className="shrink-0">
            {` · ${formatClockTime(message.sentAt)}`}
          </Typography>
        </View>
      )}
      {hasAvatar && row.endsGroup ? (
        <View className="max-w-full">
          {bubble}
          <View className="absolute -left-9 bottom-0">
            <PartyAvatar userId={message.senderId} size={AVATAR_SIZE} />
          </View>
        </View>
      ) : (
        bubble
      )}
      <Reactions messages={row.messages} />
      <MessageStatus
        row={row}
        isOwn={layout.isOwn}
        showsTime={!hasSenderLine}
      />
    </View>
  );
};

const MessageRow = ({row, unreadLabel, isHighlighted = false}) => {
  const [message] = row.messages;
  return (
    <View
      testID="message-row"
      className={isHighlighted ? 'bg-highlight/25' : 'bg-background/0'}>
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
      {message.kind === 'system' ? (
        <SystemLine message={message} />
      ) : (
        <MessageContent row={row} />
      )}
    </View>
  );
};

export default memo(MessageRow);
