import {Platform} from 'react-native';
import RNCallKeep, {
  AudioSessionCategoryOption,
  AudioSessionMode,
  CONSTANTS,
} from 'react-native-callkeep';
import {RTCAudioSession} from 'react-native-webrtc';
import {getRingtoneResourceName} from '../../utils/call/ringtones';
import {createDialRequests} from './dialRequests';

const END_REASON_CODES = {
  failed: CONSTANTS.END_CALL_REASONS.FAILED,
  ended: CONSTANTS.END_CALL_REASONS.REMOTE_ENDED,
  missed:
    Platform.OS === 'ios'
      ? CONSTANTS.END_CALL_REASONS.UNANSWERED
      : CONSTANTS.END_CALL_REASONS.MISSED,
  answeredElsewhere: CONSTANTS.END_CALL_REASONS.ANSWERED_ELSEWHERE,
};

const IOS_CAPABILITIES = {
  ios: {supportsGrouping: false, supportsUngrouping: false},
};

// callkeep replaces its stored settings, so every call passes all of them.
const createSettings = ({ringtoneId, showInRecents}) => ({
  ios: {
    appName: 'Ringwell',
    handleType: ['number', 'generic'],
    // The server allows 4 connected calls, and one more can ring.
    maximumCallGroups: '5',
    maximumCallsPerCallGroup: '1',
    ringtoneSound: `${getRingtoneResourceName(ringtoneId)}.wav`,
    includesCallsInRecents: showInRecents,
    audioSession: {
      categoryOptions: AudioSessionCategoryOption.allowBluetooth,
      mode: AudioSessionMode.voiceChat,
    },
  },
  android: {
    selfManaged: true,
    includesCallsInRecents: showInRecents,
    foregroundService: {
      channelId: 'ongoing-calls',
      channelName: 'Ongoing calls',
      notificationTitle: 'Ringwell call in progress',
      // callkeep looks for the icon only among the mipmap resources.
      notificationIcon: 'ic_notification',
    },
  },
});

const getHandleType = handle => (handle.startsWith('+') ? 'number' : 'generic');

const addListeners = listenersByEvent => {
  const subscriptions = Object.entries(listenersByEvent).map(
    ([event, listener]) => RNCallKeep.addEventListener(event, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
};

/**
 * Reports calls to CallKit and to Android's Telecom, and relays what the user does
 * there. callkeep echoes each report as an event, so handlers must be idempotent.
 */
export const createSystemCalls = ({incomingCallAlert, ringtonePlayer}) => {
  const isAndroid = Platform.OS === 'android';
  const dialRequests = createDialRequests();
  // The system creates a call asynchronously, and drops reports about it until then.
  // This holds the last state report of each such call, to repeat on its creation.
  const earlyReportsByCallId = new Map();
  let settings = null;

  const sendStateReport = (callId, sendReport) => {
    if (earlyReportsByCallId.has(callId)) {
      earlyReportsByCallId.set(callId, sendReport);
    }
    sendReport();
  };

  const handleCallCreated = ({callUUID}) => {
    earlyReportsByCallId.get(callUUID)?.();
    earlyReportsByCallId.delete(callUUID);
  };

  return {
    configure: async preferences => {
      settings = preferences;
      // setup is repeatable, and on Android it also registers the phone account again.
      await RNCallKeep.setup(createSettings(preferences));
    },

    reportIncoming: async call => {
      const {callId, handle, name, hasVideo} = call;
      earlyReportsByCallId.set(callId, null);
      RNCallKeep.displayIncomingCall(
        callId,
        handle,
        name,
        getHandleType(handle),
        hasVideo,
        IOS_CAPABILITIES,
      );
      if (isAndroid) {
        await incomingCallAlert.show({
          ...call,
          ringtoneId: settings.ringtoneId,
        });
      }
    },

    /** CallKit changes from the waiting tone to the ringtone by itself. */
    reportCallWaitingEnded: ({callId}) =>
      incomingCallAlert.ringWaitingCall(callId),

    reportOutgoing: ({callId, handle, name, hasVideo}) => {
      earlyReportsByCallId.set(callId, null);
      RNCallKeep.startCall(
        callId,
        handle,
        name,
        getHandleType(handle),
        hasVideo,
      );
    },

    reportAnswered: async callId => {
      sendStateReport(callId, () => {
        RNCallKeep.answerIncomingCall(callId);
        RNCallKeep.setCurrentCallActive(callId);
      });
      await incomingCallAlert.hide(callId);
    },

    reportConnected: callId =>
      sendStateReport(callId, () => {
        RNCallKeep.reportConnectedOutgoingCallWithUUID(callId);
        RNCallKeep.setCurrentCallActive(callId);
      }),

    reportRenamed: ({callId, handle, name}) =>
      RNCallKeep.updateDisplay(callId, name, handle, IOS_CAPABILITIES),

    reportHeld: (callId, isHeld) => RNCallKeep.setOnHold(callId, isHeld),

    reportMuted: (callId, isMuted) => {
      // On Android callkeep only fakes the state, and then emits "unmuted" at the next route change.
      if (!isAndroid) {
        RNCallKeep.setMutedCall(callId, isMuted);
      }
    },

    /** @param {'failed'|'ended'|'missed'|'answeredElsewhere'} reason */
    reportEnded: async (callId, reason) => {
      sendStateReport(callId, () =>
        RNCallKeep.reportEndCallWithUUID(callId, END_REASON_CODES[reason]),
      );
      await incomingCallAlert.hide(callId);
    },

    subscribe: handlers => {
      const removeAlertListener = incomingCallAlert.subscribe(handlers);
      const removeDialListener = isAndroid
        ? null
        : dialRequests.subscribe(handlers.onDial);
      const removeListeners = addListeners({
        didReceiveStartCallAction: handleCallCreated,
        answerCall: ({callUUID}) => handlers.onAnswer(callUUID),
        endCall: ({callUUID}) => handlers.onEnd(callUUID),
        didToggleHoldCallAction: ({callUUID, hold}) =>
          handlers.onHold(callUUID, hold),
        didPerformSetMutedCallAction: ({muted}) => handlers.onMute(muted),
        didPerformDTMFAction: ({callUUID, digits}) =>
          handlers.onDigits(callUUID, digits),
        didActivateAudioSession: () =>
          RTCAudioSession.audioSessionDidActivate(),
        // iOS throws when a listener names an event that its module does not emit.
        ...(isAndroid
          ? {
              showIncomingCallUi: handleCallCreated,
              silenceIncomingCall: () => ringtonePlayer.stop(),
            }
          : {
              didDisplayIncomingCall: handleCallCreated,
              didDeactivateAudioSession: () =>
                RTCAudioSession.audioSessionDidDeactivate(),
              didResetProvider: () => handlers.onReset(),
            }),
      });
      return () => {
        removeAlertListener();
        removeDialListener?.();
        removeListeners();
      };
    },
  };
};
