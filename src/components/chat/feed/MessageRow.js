import clsx from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';
import {useViewer} from '../../../hooks/chat/useViewer';
import {
  describeSystemEvent,
  getSenderName,
} from '../../../utils/chat/describeChat';
import {formatClockTime, formatDayLabel} from '../../../utils/formatTime';
import {getWordFitScale} from '../../../utils/getWordFitScale';
import {joinDetails} from '../../../utils/joinDetails';
import PartyAvatar from '../../contact/PartyAvatar';
import Typography from '../../Typography';
import {getBubbleLayout} from './bubbleTones';
import MessageBubble from './MessageBubble';
import MessageStatus from './MessageStatus';
import Reactions from './Reactions';
import {useThreadContext} from './ThreadContext';

const AVATAR_SIZE = 28;
// lineWidth is that of a sender line beside an avatar on a 320 pt screen.
const SENDER_LINE_LAYOUT = {fontSize: 12, lineWidth: 205};
const NO_BREAK_SPACE = '\u00a0';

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

const SenderLine = ({name, sentAt}) => (
  <Typography
    variant="caption"
    color="text-secondary"
    maxFontSizeMultiplier={getWordFitScale(name, SENDER_LINE_LAYOUT)}
    className="max-w-full px-1.5 pb-1">
    {joinDetails(name, formatClockTime(sentAt).replace(/ /g, NO_BREAK_SPACE))}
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
        <SenderLine
          name={getSenderName(message, viewer)}
          sentAt={message.sentAt}
        />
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
