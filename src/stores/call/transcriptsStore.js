import {createStore} from 'zustand/vanilla';

/** The transcripts that were opened since launch, as {transcript, error} by call id. */
export const createTranscriptsStore = ({api, socket, onDispose}) =>
  createStore((set, get) => {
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
      updateEntry(callId, {error: null});
      const result = await request;
      // A slow response that says "pending" must not replace a newer one.
      if (requestsByCallId.get(callId) === request) {
        updateEntry(callId, result);
      }
    };

    onDispose(
      socket.subscribe('transcript:update', ({callId}) => {
        if (get().entriesByCallId[callId]) {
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
            .filter(([, {transcript, error}]) =>
              transcript ? transcript.status === 'pending' : error?.isRetryable,
            )
            .map(([callId]) => loadTranscript(callId)),
        ),
    };
  });
