jest.mock('react-native-webrtc', () => ({
  RTCAudioSession: {
    audioSessionDidActivate: jest.fn(),
    audioSessionDidDeactivate: jest.fn(),
  },
}));

const NATIVE_METHODS = [
  'addListener',
  'removeListeners',
  '_startCallActionEventListenerAdded',
  'setup',
  'startCall',
  'displayIncomingCall',
  'answerIncomingCall',
  'setCurrentCallActive',
  'setMutedCall',
  'reportEndCallWithUUID',
  'getInitialEvents',
  'clearInitialEvents',
];

const CALL = {
  callId: 'call-1',
  handle: '+15551230000',
  name: 'Dana Reed',
  hasVideo: false,
};
const PREFERENCES = {ringtoneId: 'chime', showInRecents: false};

/** Loads the adapter over callkeep's real JavaScript, which reads the platform when it loads. */
const loadAdapter = platform => {
  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  const nativeModule = Object.fromEntries(
    NATIVE_METHODS.map(name => [name, jest.fn()]),
  );
  const incomingCallAlert = {
    show: jest.fn(),
    hide: jest.fn(),
    ringWaitingCall: jest.fn(),
    subscribe: () => jest.fn(),
  };
  nativeModule.getInitialEvents.mockResolvedValue([]);
  Platform.OS = platform;
  NativeModules.RNCallKeep = nativeModule;
  return {
    nativeModule,
    incomingCallAlert,
    systemCalls: require('./systemCalls').createSystemCalls({
      incomingCallAlert,
    }),
    emitEvent: require('react-native-callkeep').emit,
    audioSession: require('react-native-webrtc').RTCAudioSession,
  };
};

test.each(['ios', 'android'])(
  'passes the recents setting to callkeep on %s',
  async platform => {
    const {systemCalls, nativeModule} = loadAdapter(platform);

    await systemCalls.configure(PREFERENCES);

    expect(nativeModule.setup.mock.lastCall[0].includesCallsInRecents).toBe(
      false,
    );
  },
);

test('gives CallKit the file of the chosen ringtone', async () => {
  const {systemCalls, nativeModule} = loadAdapter('ios');

  await systemCalls.configure(PREFERENCES);

  expect(nativeModule.setup.mock.lastCall[0].ringtoneSound).toBe(
    'ringtone_chime.wav',
  );
});

test.each([
  ['android', [[{...CALL, ringtoneId: 'chime'}]]],
  ['ios', []],
])(
  'shows its own alert only where the system has none: %s',
  async (platform, expectedCalls) => {
    const {systemCalls, incomingCallAlert} = loadAdapter(platform);
    await systemCalls.configure(PREFERENCES);

    await systemCalls.reportIncoming(CALL);

    expect(incomingCallAlert.show.mock.calls).toEqual(expectedCalls);
  },
);

test('hides the alert of a call that ends', async () => {
  const {systemCalls, incomingCallAlert} = loadAdapter('android');

  await systemCalls.reportEnded('call-1', 'missed');

  expect(incomingCallAlert.hide).toHaveBeenCalledWith('call-1');
});

test('rings the alert of a call that no longer waits behind another', () => {
  const {systemCalls, incomingCallAlert} = loadAdapter('android');

  systemCalls.reportCallWaitingEnded({callId: 'call-2'});

  expect(incomingCallAlert.ringWaitingCall).toHaveBeenCalledWith('call-2');
});

test('repeats a connection that was reported before the system created the call', () => {
  const {systemCalls, nativeModule, emitEvent} = loadAdapter('android');
  const unsubscribe = systemCalls.subscribe({});
  systemCalls.reportOutgoing(CALL);
  systemCalls.reportConnected('call-1');
  nativeModule.setCurrentCallActive.mockClear();

  emitEvent('RNCallKeepDidReceiveStartCallAction', {callUUID: 'call-1'});
  unsubscribe();

  expect(nativeModule.setCurrentCallActive).toHaveBeenCalledWith('call-1');
});

test.each([
  ['android', 'RNCallKeepShowIncomingCallUi'],
  ['ios', 'RNCallKeepDidDisplayIncomingCall'],
])(
  'repeats an end that was reported before %s created the call',
  async (platform, creationEvent) => {
    const {systemCalls, nativeModule, emitEvent} = loadAdapter(platform);
    const unsubscribe = systemCalls.subscribe({});
    await systemCalls.configure(PREFERENCES);
    await systemCalls.reportIncoming(CALL);
    await systemCalls.reportEnded('call-1', 'missed');
    nativeModule.reportEndCallWithUUID.mockClear();

    emitEvent(creationEvent, {callUUID: 'call-1'});
    unsubscribe();

    expect(nativeModule.reportEndCallWithUUID).toHaveBeenCalledTimes(1);
  },
);

test('does not report a mute to Android, which would undo it at the next route change', () => {
  const {systemCalls, nativeModule} = loadAdapter('android');

  systemCalls.reportMuted('call-1', true);

  expect(nativeModule.setMutedCall).not.toHaveBeenCalled();
});

test('relays an answer on the system’s screen', () => {
  const {systemCalls, emitEvent} = loadAdapter('ios');
  const onAnswer = jest.fn();
  const unsubscribe = systemCalls.subscribe({onAnswer});

  emitEvent('RNCallKeepPerformAnswerCallAction', {callUUID: 'call-1'});
  unsubscribe();

  expect(onAnswer).toHaveBeenCalledWith('call-1');
});

test('hands CallKit’s audio session to WebRTC', () => {
  const {systemCalls, emitEvent, audioSession} = loadAdapter('ios');
  const unsubscribe = systemCalls.subscribe({});

  emitEvent('RNCallKeepDidActivateAudioSession');
  unsubscribe();

  expect(audioSession.audioSessionDidActivate).toHaveBeenCalledTimes(1);
});

test('relays a press in the iOS recents', () => {
  const {systemCalls, emitEvent} = loadAdapter('ios');
  const onDial = jest.fn();
  const unsubscribe = systemCalls.subscribe({onDial});

  emitEvent('RNCallKeepDidReceiveStartCallAction', {
    handle: '202',
    video: true,
  });
  unsubscribe();

  expect(onDial.mock.calls).toEqual([[{handle: '202', hasVideo: true}]]);
});
