import {describeContent} from '../chat/describeChat';
import {formatPartyList} from '../call/callParty';
import {getRecordSummary} from '../call/callText';
import {
  formatDayAndTime,
  formatDurationInUnits,
  formatTimer,
} from '../formatTime';
import {joinDetails} from '../joinDetails';
import {getFirstName} from '../names';

/** Returns the route that shows a call's voicemail or transcript, or undefined when it has neither. */
export const getCallRoute = ({id: callId, voicemail, transcriptId}) => {
  if (voicemail) {
    return ['Voicemail', {callId}];
  }
  return transcriptId && ['Transcript', {callId}];
};

export const getMessageRoute = ({id, conversationId, sequenceNumber}) => [
  'Thread',
  {conversationId, messageId: id, sequenceNumber},
];

/** Returns the text of a MessageSummary, or what it holds when it has none. */
const describeMessageContent = ({kind, body, fileName}) =>
  describeContent({kind, body, attachmentName: fileName});

const describeCallOutcome = call => {
  if (call.voicemail) {
    return {
      icon: 'recording-outline',
      title: joinDetails('Voicemail', formatTimer(call.voicemail.durationSec)),
    };
  }
  if (call.direction === 'missed') {
    return {
      icon: 'call-outline',
      tone: 'danger',
      title: call.endReason === 'declined' ? 'Declined call' : 'Missed call',
    };
  }
  const outcome = call.isAnswered
    ? formatDurationInUnits(call.durationSec)
    : getRecordSummary(call);
  if (call.isConference) {
    return {icon: 'people-outline', title: joinDetails('Conference', outcome)};
  }
  const icon = call.isVideo ? 'videocam-outline' : 'call-outline';
  return {
    icon: call.transcriptId ? 'document-text-outline' : icon,
    title: joinDetails(
      call.direction === 'in' ? 'Incoming call' : 'Outgoing call',
      outcome,
    ),
  };
};

const describeCall = (call, {resolveParty}) => ({
  ...describeCallOutcome(call),
  detail: joinDetails(
    call.transcriptId && !call.voicemail && 'Transcript',
    call.isConference &&
      call.participants.length > 0 &&
      `With ${formatPartyList(call.participants, resolveParty)}`,
    formatDayAndTime(call.startedAt),
  ),
  route: getCallRoute(call),
});

const describeMessage = (message, {resolveParty, userId}) => {
  const {kind, conversationType, senderUserId} = message;
  const channel = conversationType === 'sms_group' ? 'SMS' : 'Chat';
  const sender =
    senderUserId === userId
      ? 'You'
      : senderUserId && getFirstName(resolveParty({userId: senderUserId}).name);
  return {
    ...(kind === 'comment'
      ? {icon: 'lock-closed-outline', tone: 'warning'}
      : {icon: 'chatbox-outline'}),
    title: describeMessageContent(message),
    detail: joinDetails(
      kind === 'comment' ? 'Internal comment' : channel,
      sender,
      formatDayAndTime(message.sentAt),
    ),
    route: getMessageRoute(message),
  };
};

/** Returns {icon, tone, title, detail, route} for a PartyHistoryItem. viewer is {userId, resolveParty}. */
export const describeHistoryItem = ({call, message}, viewer) =>
  call ? describeCall(call, viewer) : describeMessage(message, viewer);
