import omit from 'lodash/omit';

/**
 * @typedef {object} OutboxEntry
 * @property {string} clientId Makes every resend idempotent.
 * @property {string} conversationId
 * @property {object} content The other fields of `SendMessageRequest`.
 * @property {object} [replyTo] The quote shown until the server sends its own.
 * @property {object} [file] The LocalFile to upload, stored under `clientId`.
 * @property {string} [attachmentKey] The finished upload, reused by a retry.
 * @property {'sending'|'failed'} status
 * @property {{code: string, isRetryable: boolean}} [error]
 * @property {number} queuedAtMs The start of the current 60 s timeout.
 * @property {string} createdAt
 * @property {boolean} isSaved Only a saved entry is shown and sent.
 */

const CACHE_KEY = 'outbox';

/** Reads and writes `store.entries`, whose key order is the order of sending. */
export const createEntryTable = ({cache, services}, store) => {
  const getEntry = clientId => store.getState().entries[clientId];

  const listEntries = () => Object.values(store.getState().entries);

  const saveEntries = entries => {
    store.setState({entries});
    // A full disk must not also stop the message from reaching the server.
    return cache
      .writeItem(CACHE_KEY, Object.values(entries))
      .catch(services.errorReporter.reportError);
  };

  const mergeEntries = entries => ({
    ...store.getState().entries,
    ...Object.fromEntries(entries.map(entry => [entry.clientId, entry])),
  });

  const putEntries = entries => saveEntries(mergeEntries(entries));

  /** Skips an entry that was confirmed or discarded meanwhile. */
  const applyChanges = (entries, changes) =>
    entries
      .map(({clientId}) => getEntry(clientId))
      .filter(Boolean)
      .map(entry => ({...entry, ...changes}));

  return {
    getEntry,
    listEntries,
    putEntries,

    listSending: conversationId =>
      listEntries().filter(
        entry =>
          entry.conversationId === conversationId && entry.status === 'sending',
      ),

    updateEntries: (entries, changes) =>
      putEntries(applyChanges(entries, changes)),

    /** Needs no write, because every entry read from the cache is saved. */
    markSaved: entries =>
      store.setState({
        entries: mergeEntries(applyChanges(entries, {isSaved: true})),
      }),

    deleteEntry: clientId =>
      saveEntries(omit(store.getState().entries, clientId)),

    readCachedEntries: async () => (await cache.readItem(CACHE_KEY)) ?? [],
  };
};

export const toSendRequest = entry => ({
  ...entry.content,
  conversationId: entry.conversationId,
  clientId: entry.clientId,
  replyToMessageId: entry.replyTo?.id,
  attachmentKeys: entry.attachmentKey && [entry.attachmentKey],
});
