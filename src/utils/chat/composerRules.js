import {canTextNumber} from './externalNumbers';
import {
  MAX_MESSAGE_LENGTH,
  MAX_SMS_LENGTH,
  MAX_SMS_RECIPIENT_COUNT,
} from './limits';
import {countSmsSegments} from './smsSegments';

const LENGTH_WARNING_COUNT = 200;
const SEGMENT_WARNING_COUNT = 20;

const getTextingRestriction = (
  {externalNumbers, optedOutNumbers},
  capabilities,
) => {
  if (!capabilities.sms) {
    return 'sms_not_configured';
  }
  if (!externalNumbers.every(canTextNumber)) {
    return 'sms_recipient_unreachable';
  }
  if (externalNumbers.length > MAX_SMS_RECIPIENT_COUNT) {
    return 'sms_too_many_recipients';
  }
  return optedOutNumbers.length > 0 ? 'sms_opted_out' : null;
};

const getImageRestriction = (isSms, isComment, capabilities) => {
  if (isComment) {
    return 'comment_attachment_not_allowed';
  }
  return isSms && !capabilities.mms ? 'mms_not_configured' : null;
};

/**
 * What the composer may send in its current mode. A restriction is the error
 * code with which the server would refuse a message or an attachment.
 */
export const getComposerRules = (conversation, isComment, capabilities) => {
  const isSms = conversation.type === 'sms_group';
  const isText = isSms && !isComment;
  const isGroupText = isText && conversation.externalNumbers.length > 1;
  const restriction = isText
    ? getTextingRestriction(conversation, capabilities)
    : null;
  return {
    isComment,
    isText,
    restriction,
    maxLength: isText ? MAX_SMS_LENGTH : MAX_MESSAGE_LENGTH,
    attachmentRestriction:
      restriction ?? getImageRestriction(isSms, isComment, capabilities),
    isSentSeparately: isGroupText && !capabilities.mms,
    // A group text that goes as MMS has no segments.
    hasSegments: isText && !(isGroupText && capabilities.mms),
    canAttachFiles: !isSms,
    canRecord: !isSms,
    canMention: !isText && conversation.type !== 'direct',
  };
};

/** The counter below the input as `{label, isOverLimit}`, or null far from a limit. */
export const describeLength = (text, {hasSegments, maxLength}) => {
  const length = Array.from(text).length;
  if (length > maxLength - LENGTH_WARNING_COUNT) {
    return {
      label: `${length.toLocaleString()} / ${maxLength.toLocaleString()} characters`,
      isOverLimit: length > maxLength,
    };
  }
  if (!hasSegments) {
    return null;
  }
  const {segmentCount, remainingCount} = countSmsSegments(text);
  if (segmentCount === 1 && remainingCount > SEGMENT_WARNING_COUNT) {
    return null;
  }
  return {
    label: `${remainingCount} left · ${segmentCount} SMS`,
    isOverLimit: false,
  };
};
