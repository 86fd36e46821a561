import {formatDurationInUnits, formatTimer} from '../formatTime';
import {joinDetails} from '../joinDetails';

const END_NOTICES = {
  remote_hung_up: {message: 'Call ended'},
  declined: {message: 'Call declined'},
  no_answer: {message: 'No answer'},
  busy: {message: 'The line is busy'},
  do_not_disturb: {message: 'That person has Do not disturb on'},
  transferred: {message: 'Call transferred', tone: 'success'},
  removed: {message: 'The organizer removed you from the conference'},
  conference_ended: {message: 'The conference has ended'},
  no_longer_available: {message: 'That call is no longer ringing'},
  connection_lost: {message: 'Call ended: connection lost', tone: 'error'},
  remote_connection_lost: {
    message: 'Call ended: the other person lost their connection',
    tone: 'error',
  },
  number_not_found: {message: 'That number is not in service', tone: 'error'},
  rejected: {message: 'The phone network refused the call', tone: 'error'},
  carrier_unavailable: {
    message: 'The phone network is unavailable. Try again shortly.',
    tone: 'error',
  },
  encryption_refused: {
    message: 'The phone network could not encrypt the call',
    tone: 'error',
  },
  duration_limit: {message: 'The call reached its time limit', tone: 'error'},
  server_restart: {message: 'Call ended: the server restarted', tone: 'error'},
};

/** Returns {message, tone} for a call that the user was in and did not end, else undefined. */
export const getEndNotice = ({endReason, wasRinging}) =>
  wasRinging ? undefined : END_NOTICES[endReason];

/** Returns what a call is doing, or null when it is an ordinary conversation. */
export const describeCallState = (call, {isReconnecting}) => {
  const others = call.participants.filter(({id}) => id !== call.id);
  const hasOther = flag =>
    !call.isConference && others.some(other => other[flag]);

  if (isReconnecting) {
    return 'Reconnecting…';
  }
  if (call.state === 'ringing') {
    const isDialing = call.direction === 'out' && call.purpose !== 'greeting';
    return isDialing ? 'Calling…' : 'Connecting…';
  }
  const statuses = [
    [call.state === 'held', 'On hold'],
    [call.state === 'parked', 'Parked, please hold'],
    [call.purpose === 'voicemail', 'Leaving a voicemail'],
    [call.purpose === 'greeting', 'Speak after the tone, then hang up to save'],
    [hasOther('isReconnecting'), 'Waiting for them to reconnect…'],
    [hasOther('isHolding'), 'You’re on hold'],
    [hasOther('isRinging'), 'Ringing…'],
  ];
  return statuses.find(([isCurrent]) => isCurrent)?.[1] ?? null;
};

const UNANSWERED_OUTCOMES = {
  canceled: 'Canceled',
  hung_up: 'Canceled',
  busy: 'Busy',
  declined: 'Declined',
  no_answer: 'No answer',
  do_not_disturb: 'No answer',
  remote_hung_up: 'No answer',
  number_not_found: 'Not in service',
  transferred: 'Transferred',
  merged: 'Joined a conference',
  answered_on_mobile: 'Answered on mobile',
  answered_elsewhere: 'Answered elsewhere',
};

const HANDOFF_OUTCOMES = {transferred: 'Transferred', parked: 'Parked'};

const getCallKind = record => {
  if (record.isConference) {
    return 'Conference';
  }
  if (record.endReason in HANDOFF_OUTCOMES) {
    return HANDOFF_OUTCOMES[record.endReason];
  }
  if (record.isVideo) {
    return 'Video';
  }
  return record.direction === 'in' && `Ext. ${record.extension}`;
};

export const getVoicemailSummary = ({durationSec}) =>
  `Voicemail ${formatTimer(durationSec)}`;

/** 'Ext. 204 · 4 min 12 s', 'Missed · Voicemail 0:24' or 'No answer' */
export const getRecordSummary = record => {
  if (record.direction === 'missed') {
    return joinDetails(
      record.endReason === 'declined' ? 'Declined' : 'Missed',
      record.voicemail && getVoicemailSummary(record.voicemail),
    );
  }
  if (!record.isAnswered) {
    return UNANSWERED_OUTCOMES[record.endReason] ?? 'Call failed';
  }
  return joinDetails(
    getCallKind(record),
    formatDurationInUnits(record.durationSec),
  );
};
