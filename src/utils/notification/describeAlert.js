import {describeContent} from '../chat/describeChat';

const CALL_BODIES = {missed_call: 'Missed call', voicemail: 'New voicemail'};

const describePreview = preview => {
  if (!preview) {
    return 'New message';
  }
  const content = describeContent(preview);
  return preview.kind === 'comment' ? `Internal comment: ${content}` : content;
};

const describeTitle = ({category, message}, senderName) => {
  const {conversationType, conversationTitle} = message;
  const action = category === 'mention' ? ' mentioned you' : '';
  const prefix = conversationType === 'channel' ? '#' : '';
  const location = conversationTitle && ` in ${prefix}${conversationTitle}`;
  return senderName + action + location;
};

/**
 * Returns the alert for a notification: {id, channelId, title, body, target}. An alert replaces
 * the earlier one with its id, so a voicemail replaces its missed call. target holds no content.
 */
export const describeAlert = (notification, senderName) => {
  const {category, message, callId} = notification;
  if (!message) {
    return {
      id: `call:${callId}`,
      channelId: 'calls',
      title: senderName,
      body: CALL_BODIES[category],
      target: {category, callId},
    };
  }
  const {id: messageId, conversationId, sequenceNumber} = message;
  return {
    id: `${category}:${conversationId}`,
    channelId: message.conversationType === 'sms_group' ? 'texts' : 'chats',
    title: describeTitle(notification, senderName),
    body: describePreview(message.preview),
    target: {category, conversationId, messageId, sequenceNumber},
  };
};

/** Returns the arguments of navigate() that open the target of an alert. */
export const getTargetRoute = ({category, ...parameters}) =>
  ({
    message: ['Thread', {conversationId: parameters.conversationId}],
    mention: ['Thread', parameters],
    missed_call: ['Tabs', {screen: 'Calls'}],
    voicemail: ['Voicemail', parameters],
  })[category];
