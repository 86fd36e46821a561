import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {describeCall} from '../../utils/call/callParty';
import {getParty} from '../../utils/party';
import {UNCONFIRMED_VERSION} from './callRegistry';
import {
  isCallMuted,
  isRingingIncoming,
  selectCurrentCall,
  selectHasCall,
  selectRingingCall,
} from './callSelectors';
import {waitForConnection} from './waitForConnection';

/** A tap in the system's recents can launch the app, which must connect before it can dial. */
export const DIAL_CONNECTION_TIMEOUT_MS = 10_000;

const SYSTEM_SETTING_NAMES = ['ringtoneId', 'showInRecents'];
const ANSWERED_ELSEWHERE_REASONS = ['answered_elsewhere', 'answered_on_mobile'];
const FAILURE_REASONS = ['connection_lost', 'request_failed', 'server_restart'];

const getSystemEndReason = ({endReason, wasRinging}) => {
  if (ANSWERED_ELSEWHERE_REASONS.includes(endReason)) {
    return 'answeredElsewhere';
  }
  if (FAILURE_REASONS.includes(endReason)) {
    return 'failed';
  }
  return wasRinging && endReason !== 'hung_up' ? 'missed' : 'ended';
};

const selectAudibleCall = state =>
  selectCurrentCall(state) ? undefined : selectRingingCall(state);

/** Mirrors the calls store to the phone's own call system, and obeys its controls. */
export const connectSystemCalls = (context, {calls}) => {
  const {services, session, onDispose} = context;
  const {systemCalls} = services;
  const reportsByCallId = new Map();

  // The call itself works without the system, so a failed report is only logged.
  const sendReport = async (method, ...parameters) => {
    try {
      await systemCalls[method](...parameters);
    } catch (error) {
      services.errorReporter.reportError(error);
    }
  };

  const createReport = (state, call) => {
    const {region} = session.getState().user.organization;
    const {title, lineText} = describeCall(call, party =>
      getParty(context.stores, region, party),
    );
    return {
      callId: call.id,
      handle: call.remote?.e164 ?? call.remote?.extension ?? title,
      name: title,
      detail: lineText,
      hasVideo: call.isVideo,
      isConnected:
        call.direction === 'in'
          ? !isRingingIncoming(state, call)
          : call.state !== 'ringing',
      isHeld: call.state === 'held',
      isMuted: isCallMuted(state, call),
    };
  };

  const reportChanges = (call, previous, report) => {
    if (report.isConnected && !previous.isConnected) {
      sendReport(
        call.direction === 'in' ? 'reportAnswered' : 'reportConnected',
        call.id,
      );
    }
    if (report.name !== previous.name) {
      sendReport('reportRenamed', report);
    }
    if (report.isHeld !== previous.isHeld) {
      sendReport('reportHeld', call.id, report.isHeld);
    }
    if (report.isMuted !== previous.isMuted) {
      sendReport('reportMuted', call.id, report.isMuted);
    }
  };

  const reportCall = (state, call) => {
    const report = createReport(state, call);
    const previous = reportsByCallId.get(call.id);
    const isCallWaiting = reportsByCallId.size > 0;
    reportsByCallId.set(call.id, report);
    if (!previous) {
      // CallEventSubscriber takes this back when a screen other than the call's comes to the top.
      services.lockScreen.setShownWhenLocked(true);
      sendReport(
        call.direction === 'in' ? 'reportIncoming' : 'reportOutgoing',
        {...report, isCallWaiting},
      );
    }
    const initialState = {isConnected: false, isHeld: false, isMuted: false};
    reportChanges(call, previous ?? {...report, ...initialState}, report);
  };

  /** A waiting call is announced quietly, and must ring once no other call is ahead of it. */
  const reportWaitingCall = (state, previousState) => {
    const call = selectAudibleCall(state);
    if (
      call &&
      call.id !== selectAudibleCall(previousState)?.id &&
      previousState.callsById[call.id]
    ) {
      sendReport('reportCallWaitingEnded', {callId: call.id});
    }
  };

  const handleCallsChange = (state, previousState) => {
    if (selectHasCall(state) && !selectHasCall(previousState)) {
      context.stores.recording.getState().interruptRecording();
      context.stores.playback.getState().stopPlayback();
      services.ringtonePlayer.stop();
    }
    if (!selectHasCall(state) && selectHasCall(previousState)) {
      services.lockScreen.setShownWhenLocked(false);
    }
    const endedCall = state.lastEndedCall;
    if (
      endedCall !== previousState.lastEndedCall &&
      reportsByCallId.delete(endedCall.id)
    ) {
      sendReport('reportEnded', endedCall.id, getSystemEndReason(endedCall));
    }
    // The system allows one active call, so it must learn of a hold before the call that caused it.
    const confirmedCalls = Object.values(state.callsById).filter(
      call => call.version !== UNCONFIRMED_VERSION,
    );
    confirmedCalls
      .sort((a, b) => (b.state === 'held') - (a.state === 'held'))
      .forEach(call => reportCall(state, call));
    reportWaitingCall(state, previousState);
  };

  const applySettings = ({user}, previousSession) => {
    const settings = pick(user, SYSTEM_SETTING_NAMES);
    if (
      user &&
      !isEqual(settings, pick(previousSession?.user, SYSTEM_SETTING_NAMES))
    ) {
      sendReport('configure', settings);
    }
  };

  const handleMute = isMuted => {
    const state = calls.getState();
    const call = selectCurrentCall(state);
    if (call && isCallMuted(state, call) !== isMuted) {
      state.setMuted(call.id, isMuted);
    }
  };

  const handleDial = async ({handle, hasVideo}) => {
    await waitForConnection(
      context.stores.connection,
      DIAL_CONNECTION_TIMEOUT_MS,
    );
    await calls.getState().dialNumber(handle, {isVideo: hasVideo});
  };

  applySettings(session.getState());
  onDispose(session.subscribe(applySettings));
  onDispose(calls.subscribe(handleCallsChange));
  onDispose(
    systemCalls.subscribe({
      onAnswer: callId => calls.getState().answerCall(callId),
      onEnd: callId => calls.getState().hangUpCall(callId),
      onHold: (callId, isHeld) => calls.getState().setHeld(callId, isHeld),
      onDigits: (callId, digits) => calls.getState().sendDigits(callId, digits),
      onMute: handleMute,
      onDial: handleDial,
      onReset: () =>
        Object.keys(calls.getState().callsById).forEach(callId =>
          calls.getState().hangUpCall(callId),
        ),
    }),
  );
  onDispose(() => {
    reportsByCallId.forEach((_, callId) =>
      sendReport('reportEnded', callId, 'ended'),
    );
    reportsByCallId.clear();
  });
};
