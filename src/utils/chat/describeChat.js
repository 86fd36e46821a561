import {formatCount} from '../formatCount';
import {formatTimer} from '../formatTime';
import {getFirstName} from '../names';
import {getSender} from './messages';

/**
 * The user's words for conversations and messages.
 * `viewer` is `{userId, getName}`; `getName` takes `{userId}` or `{e164}`.
 */

const BYTE_UNITS = ['B', 'KB', 'MB'];
const BYTES_PER_UNIT = 1024;

export const CONVERSATION_NOUNS = {
  direct: 'chat',
  group: 'group',
  channel: 'channel',
  sms_group: 'conversation',
};

export const formatFileSize = sizeBytes => {
  const exponent = BYTE_UNITS.findLastIndex(
    (_, index) => index === 0 || sizeBytes >= BYTES_PER_UNIT ** index,
  );
  const size = (sizeBytes / BYTES_PER_UNIT ** exponent).toLocaleString(
    undefined,
    {maximumFractionDigits: 1},
  );
  return `${size} ${BYTE_UNITS[exponent]}`;
};

export const listOtherUserIds = ({participantIds}, userId) =>
  participantIds.filter(id => id !== userId);

export const getConversationTitle = (conversation, {userId, getName}) => {
  const {title, type, externalNumbers} = conversation;
  if (title) {
    return title;
  }
  const names =
    type === 'sms_group'
      ? externalNumbers.map(e164 => getName({e164}))
      : listOtherUserIds(conversation, userId).map(id => getName({userId: id}));
  const shownNames = type === 'group' ? names.map(getFirstName) : names;
  return shownNames.join(', ') || 'Group';
};

export const getSenderName = (message, {userId, getName}) =>
  message.senderId === userId ? 'You' : getName(getSender(message));

export const describeSystemEvent = (message, viewer) => {
  const {type, title, userIds = []} = message.systemEvent;
  const names = userIds
    .map(id => (id === viewer.userId ? 'you' : viewer.getName({userId: id})))
    .join(', ');
  const actions = {
    created: title ? `created “${title}”` : 'started this chat',
    renamed: title ? `changed the name to “${title}”` : 'removed the name',
    members_added: `added ${names}`,
    member_removed: `removed ${names}`,
    member_left: 'left',
    member_joined: 'joined',
  };
  return `${getSenderName(message, viewer)} ${actions[type]}`;
};

/** One line for a message or a quote. `imageCount` counts its album. */
export const describeContent = (message, imageCount = 1) => {
  if (message.deletedAt || message.isDeleted) {
    return 'Message deleted';
  }
  if (message.body) {
    return message.body.slice(0, 200).replace(/\s+/g, ' ');
  }
  if (message.kind === 'image') {
    return imageCount > 1 ? formatCount(imageCount, 'photo') : 'Photo';
  }
  if (message.kind === 'audio') {
    return message.durationSec
      ? `Voice message · ${formatTimer(message.durationSec)}`
      : 'Voice message';
  }
  return message.attachment?.name ?? message.attachmentName ?? 'File';
};

export const describeTyping = (userIds, {getName}) =>
  userIds.length === 1
    ? `${getFirstName(getName({userId: userIds[0]}))} is typing…`
    : `${userIds.length} people are typing…`;
