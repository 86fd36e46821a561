import {createAudioRouteStore} from './audioRouteStore';
import {createCallerIdStore} from './callerIdStore';
import {createCallHistoryStore} from './callHistoryStore';
import {createCallMediaStore} from './callMediaStore';
import {createCallsStore} from './callsStore';
import {createCameraStore} from './cameraStore';
import {createParkSlotsStore} from './parkSlotsStore';
import {createReachabilityStore} from './reachabilityStore';
import {connectSystemCalls} from './systemCallBridge';
import {createTranscriptsStore} from './transcriptsStore';

export const createCallStores = context => {
  const calls = createCallsStore(context);
  const camera = createCameraStore(context, {calls});
  const callHistory = createCallHistoryStore(context);
  // The system must know a call before the audio route store selects a route for it.
  connectSystemCalls(context, {calls});

  return {
    calls,
    callHistory,
    camera,
    audioRoute: createAudioRouteStore(context, {calls}),
    callerId: createCallerIdStore(context),
    callMedia: createCallMediaStore(context, {calls, camera}),
    parkSlots: createParkSlotsStore(context),
    reachability: createReachabilityStore(context),
    transcripts: createTranscriptsStore(context, {callHistory}),
  };
};
