import {createCallHistoryApi} from './callHistoryApi';
import {createCallsApi} from './callsApi';
import {createReachabilityApi} from './reachabilityApi';
import {createTranscriptsApi} from './transcriptsApi';

export const createCallApis = client => ({
  callHistory: createCallHistoryApi(client),
  calls: createCallsApi(client),
  reachability: createReachabilityApi(client),
  transcripts: createTranscriptsApi(client),
});
