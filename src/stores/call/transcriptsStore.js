import {createStore} from 'zustand/vanilla';
import {createTranscriptCache} from './transcriptCache';

const needsReload = ({transcript, error}) =>
  transcript ? transcript.status === 'pending' : error?.isRetryable;

/**
 * The transcripts that were opened since launch, as {transcript, error} by call id.
 * An entry exists once the cache has been read for its call.
 */
export const createTranscriptsStore = (context, {callHistory}) =>
  createStore((set, get) => {
    const {api, socket, onDispose} = context;
    const transcriptCache = createTranscriptCache(context, {callHistory});
    const requestsByCallId = new Map();

    const updateEntry = (callId, changes) => {
      const {entriesByCallId} = get();
      set({
        entriesByCallId: {
          ...entriesByCallId,
          [callId]: {...entriesByCallId[callId], ...changes},
        },
      });
    };

    const loadTranscript = async callId => {
      const request = api.transcripts.getTranscript(callId).then(
        transcript => ({transcript}),
        error => ({error}),
      );
      requestsByCallId.set(callId, request);
      const knownTranscript =
        get().entriesByCallId[callId]?.transcript ??
        (await transcriptCache.readTranscript(callId));
      updateEntry(callId, {transcript: knownTranscript, error: null});
      const result = await request;
      // A slow response that says "pending" must not replace a newer one.
      if (requestsByCallId.get(callId) !== request) {
        return;
      }
      updateEntry(callId, result);
      if (result.transcript) {
        await transcriptCache.writeTranscript(callId, result.transcript);
      }
    };

    onDispose(
      socket.subscribe('transcript:update', ({callId}) => {
        if (requestsByCallId.has(callId)) {
          loadTranscript(callId);
        }
      }),
    );

    return {
      entriesByCallId: {},
      loadTranscript,

      synchronize: () =>
        Promise.all(
          Object.entries(get().entriesByCallId)
            .filter(([, entry]) => needsReload(entry))
            .map(([callId]) => loadTranscript(callId)),
        ),
    };
  });
