import once from 'lodash/once';
import {createStore} from 'zustand/vanilla';
import {createId} from '../../../utils/createId';
import {createFileStorage} from '../createFileStorage';
import {createEntryTable} from './outboxEntries';
import {SEND_TIMEOUT_MS, createOutboxSender} from './outboxSender';

const createEntry = (conversationId, fields) => ({
  clientId: createId(),
  conversationId,
  status: 'sending',
  queuedAtMs: Date.now(),
  createdAt: new Date().toISOString(),
  isSaved: false,
  ...fields,
});

const isRejected = entry => entry.error?.isRetryable === false;

const isSameAlbum = (a, b) =>
  Boolean(a.content.albumId) && a.content.albumId === b.content.albumId;

/** Holds each outgoing message until the server has confirmed it. */
export const createOutboxStore = context => {
  const {socket, services, stores, userId} = context;
  const store = createStore(() => ({entries: {}, uploadProgressById: {}}));
  const table = createEntryTable(context, store);
  const sender = createOutboxSender(context, store, table);
  const {storeFiles, locateFile, deleteStoredFiles} =
    createFileStorage(context);
  const readCachedEntries = once(table.readCachedEntries);

  const enqueueEntries = async entries => {
    entries.forEach(entry => sender.startTimeout(entry));
    await table.appendEntries(entries);
    table.markSaved(entries);
    sender.sendNext(entries[0].conversationId);
  };

  const removeEntry = entry => {
    table.deleteEntry(entry.clientId);
    sender.stopSending(entry);
    if (entry.file) {
      deleteStoredFiles([entry.file]);
    }
  };

  const removeEntries = clientIds => {
    const entries = clientIds.map(table.getEntry).filter(Boolean);
    entries.forEach(removeEntry);
    entries.forEach(entry => sender.sendNext(entry.conversationId));
  };

  const restoreEntry = async cached => {
    const isExpired = Date.now() - cached.queuedAtMs >= SEND_TIMEOUT_MS;
    const entry = {
      ...cached,
      status: isExpired ? 'failed' : cached.status,
      isSaved: true,
    };
    return entry.file
      ? {...entry, file: await locateFile({...entry.file, id: entry.clientId})}
      : entry;
  };

  socket.subscribe('message:status', event => {
    if (event.status === 'sent') {
      stores.messages.getState().receiveMessage(event.message);
    } else {
      sender.handleRefusal(event);
    }
  });

  store.setState({
    hydrate: async () => {
      const cachedEntries = await readCachedEntries();
      const entries = await Promise.all(cachedEntries.map(restoreEntry));
      table.showEntries(entries);
      for (const entry of entries.filter(({status}) => status === 'sending')) {
        const elapsedMs = Math.max(0, Date.now() - entry.queuedAtMs);
        sender.startTimeout(entry, SEND_TIMEOUT_MS - elapsedMs);
      }
    },

    /** Resolves to the `draftItemId` of each entry that was cached at launch. */
    listCachedDraftItemIds: async () =>
      (await readCachedEntries()).flatMap(entry => entry.draftItemId ?? []),

    synchronize: sender.resendAll,

    eraseFiles: ({keepOutbox}) =>
      keepOutbox ? undefined : services.fileSystem.deleteOutboxFiles(),

    /** Queues a text or an internal comment, and returns its client id. */
    sendText: (conversationId, body, options = {}) => {
      const {
        isComment = false,
        replyTo,
        mentionedUserIds,
        draftItemId,
      } = options;
      const entry = createEntry(conversationId, {
        content: {kind: isComment ? 'comment' : 'text', body, mentionedUserIds},
        replyTo,
        draftItemId,
      });
      enqueueEntries([entry]);
      return entry.clientId;
    },

    /**
     * Queues one message per LocalFile, in order, with a copy of the file.
     * `content` is `{kind}`, plus `durationSec` and `waveform` for audio.
     */
    sendFiles: async (conversationId, files, content, replyTo) => {
      const albumId = files.length > 1 ? createId() : undefined;
      const storedFiles = await storeFiles(files, () => createId());
      const entries = storedFiles.map((file, index) =>
        createEntry(conversationId, {
          clientId: file.id,
          content: {...content, albumId},
          file,
          draftItemId: files[index].id,
          replyTo: index === 0 ? replyTo : undefined,
        }),
      );
      await enqueueEntries(entries);
    },

    /**
     * Resends the entry after its failed predecessors. A rejected predecessor is
     * resent only with a photo of the same album, which shares one Retry.
     */
    retryEntry: clientId => {
      const entry = table.getEntry(clientId);
      if (!entry) {
        return;
      }
      const queue = table.listEntries();
      const entries = queue
        .slice(0, queue.indexOf(entry))
        .filter(other => other.conversationId === entry.conversationId)
        .filter(other => other.status === 'failed')
        .filter(other => !isRejected(other) || isSameAlbum(other, entry))
        .concat(entry);
      table.updateEntries(entries, {
        status: 'sending',
        error: undefined,
        queuedAtMs: Date.now(),
      });
      entries.forEach(other => sender.startTimeout(other));
      sender.sendNext(entry.conversationId);
    },

    /** The entry and the other queued photos of its send; empty once it is confirmed. */
    listAlbumClientIds: clientId => {
      const entry = table.getEntry(clientId);
      return table
        .listEntries()
        .filter(
          other => other === entry || (entry && isSameAlbum(other, entry)),
        )
        .map(other => other.clientId);
    },

    /** Cancels the uploads of `clientIds` and forgets them. */
    discardEntries: removeEntries,

    /** Removes the entries that `messages` show to be stored. */
    confirmMessages: messages =>
      removeEntries(
        messages
          .filter(message => message.senderId === userId)
          .map(message => message.clientId),
      ),
  });

  return store;
};
