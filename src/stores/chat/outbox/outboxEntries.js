import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import {createCacheCollection} from '../createCacheCollection';

/**
 * @typedef {object} OutboxEntry
 * @property {string} clientId Makes every resend idempotent.
 * @property {number} index Increases in the order of sending.
 * @property {string} conversationId
 * @property {object} content The other fields of `SendMessageRequest`.
 * @property {object} [replyTo] The quote shown until the server sends its own.
 * @property {object} [file] The LocalFile to upload, stored under `clientId`.
 * @property {string} [draftItemId] The id of the draft's text or file that it took.
 * @property {string} [attachmentKey] The finished upload, reused by a retry.
 * @property {'sending'|'failed'} status
 * @property {{code: string, isRetryable: boolean}} [error]
 * @property {number} queuedAtMs The start of the current 60 s timeout.
 * @property {string} createdAt
 * @property {boolean} isSaved Only a saved entry is shown and sent.
 */

// A forced sign-out keeps the keys that start with `outbox`.
const CACHE_LAYOUT = {
  keyPrefix: 'outbox:message:',
  legacyKey: 'outbox',
  convertLegacyValue: entries =>
    keyBy(
      entries.map((entry, index) => ({...entry, index})),
      'clientId',
    ),
};

/** Reads and writes `store.entries`, whose key order is the order of sending. */
export const createEntryTable = (context, store) => {
  const collection = createCacheCollection(context, CACHE_LAYOUT);

  const getEntry = clientId => store.getState().entries[clientId];

  const listEntries = () => Object.values(store.getState().entries);

  const showEntries = entries =>
    store.setState(state => ({
      entries: {...state.entries, ...keyBy(entries, 'clientId')},
    }));

  /** Never rejects: a full disk must not stop a message from being sent. */
  const putEntries = entries => {
    showEntries(entries);
    return Promise.all(
      entries.map(entry => collection.writeItem(entry.clientId, entry)),
    );
  };

  /** Skips an entry that was confirmed or discarded meanwhile. */
  const applyChanges = (entries, changes) =>
    entries
      .map(({clientId}) => getEntry(clientId))
      .filter(Boolean)
      .map(entry => ({...entry, ...changes}));

  return {
    getEntry,
    listEntries,
    showEntries,

    appendEntries: entries => {
      const firstIndex = (listEntries().at(-1)?.index ?? -1) + 1;
      return putEntries(
        entries.map((entry, offset) => ({
          ...entry,
          index: firstIndex + offset,
        })),
      );
    },

    listSending: conversationId =>
      listEntries().filter(
        entry =>
          entry.conversationId === conversationId && entry.status === 'sending',
      ),

    updateEntries: (entries, changes) =>
      putEntries(applyChanges(entries, changes)),

    /** Needs no write, because every entry read from the cache is saved. */
    markSaved: entries => showEntries(applyChanges(entries, {isSaved: true})),

    deleteEntry: clientId => {
      store.setState(({entries}) => ({entries: omit(entries, clientId)}));
      return collection.removeItem(clientId);
    },

    readCachedEntries: async () =>
      sortBy(Object.values(await collection.readItems()), 'index'),
  };
};

export const toSendRequest = entry => ({
  ...entry.content,
  conversationId: entry.conversationId,
  clientId: entry.clientId,
  replyToMessageId: entry.replyTo?.id,
  attachmentKeys: entry.attachmentKey && [entry.attachmentKey],
});
