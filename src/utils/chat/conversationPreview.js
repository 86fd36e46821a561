import {getFirstName} from '../names';
import {describeDeliveryFailure} from './deliveries';
import {
  describeContent,
  describeSystemEvent,
  getSenderName,
} from './describeChat';

const isSenderObvious = ({type, externalNumbers}, message, {userId}) =>
  message.isExternal
    ? externalNumbers.length === 1
    : type === 'direct' && message.senderId !== userId;

const describeMessage = (conversation, message, viewer, imageCount) => {
  if (message.kind === 'system') {
    return describeSystemEvent(message, viewer);
  }
  const content = describeContent(message, imageCount);
  if (message.status === 'sending') {
    return `Sending: ${content}`;
  }
  return isSenderObvious(conversation, message, viewer)
    ? content
    : `${getFirstName(getSenderName(message, viewer))}: ${content}`;
};

const describeDraft = ({text, images, recording}) => {
  if (recording) {
    return describeContent({kind: 'audio', durationSec: recording.durationSec});
  }
  if (text.trim()) {
    return describeContent({body: text});
  }
  return images.length > 0 && describeContent({kind: 'image'}, images.length);
};

/**
 * The second line of a row in Chats, as `{alert, text, isComment}`. `message` is
 * the last queued or stored one, and `imageCount` counts its album.
 */
export const buildPreview = (
  {conversation, draft, message, imageCount},
  viewer,
) => {
  const isComment = message?.kind === 'comment';
  const failure =
    message?.status === 'failed'
      ? 'Not sent'
      : describeDeliveryFailure(message?.deliveries ?? []);
  if (failure) {
    return {
      alert: failure,
      text: describeContent(message, imageCount),
      isComment,
    };
  }
  const draftText = describeDraft(draft);
  if (draftText) {
    return {alert: 'Draft', text: draftText, isComment: draft.isComment};
  }
  return {
    text: message
      ? describeMessage(conversation, message, viewer, imageCount)
      : conversation.description || 'No messages yet',
    isComment,
  };
};
