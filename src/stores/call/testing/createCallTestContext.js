import {createStore} from 'zustand/vanilla';
import {ApiError} from '../../../api/ApiError';
import {createTestContext} from '../../../testing/createTestContext';
import {createCallStores} from '..';
import {createFakeWebRtc} from './createFakeWebRtc';

export const RING_TIMEOUT_MS = 25000;
export const MEI = {userId: 'user-mei', name: 'Mei Tanaka', extension: '202'};
export const DANA = {e164: '+15551230000'};

export const createApiError = (code, status = 409) =>
  new ApiError({code, status});
export const createNetworkError = () => new ApiError({code: 'network_error'});

export const createSnapshot = overrides => ({
  id: 'call-1',
  version: 1,
  state: 'ringing',
  direction: 'in',
  purpose: 'conversation',
  remote: MEI,
  extension: '201',
  lineLabel: 'Sales',
  participants: [],
  isConference: false,
  isVideo: false,
  isTranscribing: false,
  startedAt: '2026-03-02T09:00:00Z',
  ringTimeoutMs: RING_TIMEOUT_MS,
  ...overrides,
});

const createOffer = overrides => ({
  callId: 'call-1',
  connectionId: 'connection-1',
  offerId: 1,
  sdp: '0 1 2',
  iceServers: [],
  ...overrides,
});

/** Runs pending promise callbacks. The test must use fake timers. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const createMocks = (names, implementation) =>
  Object.fromEntries(names.map(name => [name, jest.fn(implementation)]));

const resolveEmpty = async () => undefined;
const subscribeWithoutEvents = () => jest.fn();

/** Answers commands as the server would, with a snapshot one version above the last. */
const createFakeCallsApi = getCall => {
  const changeCall = (id, changes) => ({
    ...getCall(id),
    ...changes,
    version: getCall(id).version + 1,
  });
  return {
    ...createMocks(
      [
        'endCall',
        'sendDigits',
        'transferCall',
        'parkCall',
        'retrieveParkedCall',
        'removeParticipant',
        'getCallerContext',
      ],
      resolveEmpty,
    ),
    startCall: jest.fn(async ({id}) => createSnapshot({id, direction: 'out'})),
    answerCall: jest.fn(async id => changeCall(id, {state: 'active'})),
    updateControls: jest.fn(async (id, {isHeld}) =>
      changeCall(
        id,
        isHeld === undefined ? {} : {state: isHeld ? 'held' : 'active'},
      ),
    ),
  };
};

const createFakeCallServices = () => ({
  webRtc: createFakeWebRtc(),
  ringtonePlayer: createMocks(['play', 'stop']),
  lockScreen: {
    setShownWhenLocked: jest.fn(),
    isLocked: jest.fn(async () => false),
  },
  audioRouting: {
    ...createMocks(
      ['setProximityEnabled', 'setKeepScreenOn', 'selectRoute'],
      resolveEmpty,
    ),
    listRoutes: async () => [{id: 'Speaker', type: 'speaker'}],
    subscribe: jest.fn(subscribeWithoutEvents),
  },
  systemCalls: {
    ...createMocks([
      'configure',
      'reportIncoming',
      'reportOutgoing',
      'reportCallWaitingEnded',
      'reportAnswered',
      'reportConnected',
      'reportRenamed',
      'reportHeld',
      'reportMuted',
      'reportEnded',
    ]),
    subscribe: jest.fn(subscribeWithoutEvents),
  },
});

/** Returns a test context with the real call stores, and shortcuts to drive them. */
export const createCallTestContext = ({api, ...options} = {}) => {
  const getCalls = () => context.stores.calls.getState();
  const context = createTestContext({
    ...options,
    api: {calls: createFakeCallsApi(id => getCalls().callsById[id]), ...api},
    services: createFakeCallServices(),
  });
  Object.assign(context.stores, {
    colleagues: createStore(() => ({colleaguesById: {}, activeColleagues: []})),
    contacts: createStore(() => ({contactsByNumber: new Map(), contacts: []})),
    recording: createStore(() => createMocks(['interruptRecording'])),
    playback: createStore(() => createMocks(['stopPlayback'])),
  });
  Object.assign(context.stores, createCallStores(context));

  return {
    ...context,
    getCalls,
    receiveCall: overrides =>
      context.socket.receiveFrame('call:state', createSnapshot(overrides)),
    receiveOffer: async overrides => {
      context.socket.receiveFrame('call:offer', createOffer(overrides));
      await flushPromises();
    },
    listSentFrames: type =>
      context.socket.sentFrames
        .filter(frame => frame.type === type)
        .map(frame => frame.data),
  };
};
