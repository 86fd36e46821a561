import {MAX_MESSAGE_LENGTH, MAX_SMS_LENGTH} from './limits';
import {countSmsSegments} from './smsSegments';

const LENGTH_WARNING_COUNT = 200;

const getTextingRestriction = ({optedOutNumbers}, capabilities) => {
  if (!capabilities.sms) {
    return 'sms_not_configured';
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
    isSentSeparately:
      isText && !capabilities.mms && conversation.externalNumbers.length > 1,
    canAttachFiles: !isSms,
    canRecord: !isSms,
    canMention: !isText && conversation.type !== 'direct',
  };
};

/** The counter beside the input as `{label, isOverLimit}`, or null for none. */
export const describeLength = (text, {isText, maxLength}) => {
  const length = Array.from(text).length;
  if (length > maxLength - LENGTH_WARNING_COUNT) {
    return {
      label: `${length.toLocaleString()} / ${maxLength.toLocaleString()} characters`,
      isOverLimit: length > maxLength,
    };
  }
  if (!isText || length === 0) {
    return null;
  }
  const {segmentCount, remainingCount} = countSmsSegments(text);
  return {
    label: `${remainingCount} left · ${segmentCount} SMS`,
    isOverLimit: false,
  };
};
