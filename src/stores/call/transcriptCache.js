import {selectCachedRecords} from './callHistoryStore';

const KEY_PREFIX = 'transcript:';

/**
 * Stores one transcript per key, and only while the cached history has its call. That bounds
 * the number of keys, and removes the text of a deleted voicemail.
 */
export const createTranscriptCache = (
  {cache, services, onDispose},
  {callHistory},
) => {
  const {reportError} = services.errorReporter;

  const listAllowedKeys = () =>
    selectCachedRecords(callHistory.getState())
      .filter(record => record.transcriptId)
      .map(record => KEY_PREFIX + record.id);

  const removeStaleItems = async () => {
    const keys = await cache.listKeys();
    const allowedKeys = listAllowedKeys();
    await Promise.all(
      keys
        .filter(key => key.startsWith(KEY_PREFIX) && !allowedKeys.includes(key))
        .map(cache.removeItem),
    );
  };

  onDispose(
    callHistory.subscribe(({isLoaded, records}, previousState) => {
      if (isLoaded && records !== previousState.records) {
        removeStaleItems().catch(reportError);
      }
    }),
  );

  return {
    readTranscript: callId =>
      cache.readItem(KEY_PREFIX + callId).catch(reportError),

    writeTranscript: async (callId, transcript) => {
      const key = KEY_PREFIX + callId;
      if (listAllowedKeys().includes(key)) {
        await cache.writeItem(key, transcript).catch(reportError);
      }
    },
  };
};
