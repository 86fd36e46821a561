import {useEffect} from 'react';
import {useStore} from '../useRuntime';

/** Returns {transcript, error, isReadingCache, reload} for callId, and follows the transcript while it is pending. */
export const useTranscript = callId => {
  const loadTranscript = useStore('transcripts', state => state.loadTranscript);
  const entry = useStore('transcripts', state => state.entriesByCallId[callId]);

  useEffect(() => {
    loadTranscript(callId);
  }, [loadTranscript, callId]);

  return {
    ...entry,
    isReadingCache: !entry,
    reload: () => loadTranscript(callId),
  };
};
