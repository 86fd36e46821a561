import omit from 'lodash/omit';
import {createTimers} from '../createTimers';
import {toSendRequest} from './outboxEntries';

export const SEND_TIMEOUT_MS = 60000;
export const RESEND_DELAY_MS = 3000;

const toEntryError = ({code, isRetryable = false}) => ({code, isRetryable});

/**
 * Sends the entries of each conversation one at a time, so that their order
 * holds through slow uploads and lost acknowledgements.
 */
export const createOutboxSender = (context, store, table) => {
  const {api, socket, services, onDispose} = context;
  const timeouts = createTimers(onDispose);
  const resendTimers = createTimers(onDispose);
  /** The `{clientId, upload?}` in progress, by conversation id. */
  const attempts = new Map();

  const getProgress = clientId =>
    store.getState().uploadProgressById[clientId] ?? 0;

  /** Stops the timeout and any upload of an entry that is no longer sending. */
  const stopSending = ({clientId, conversationId}) => {
    timeouts.clearTimer(clientId);
    store.setState(({uploadProgressById}) => ({
      uploadProgressById: omit(uploadProgressById, clientId),
    }));
    const attempt = attempts.get(conversationId);
    if (attempt?.clientId === clientId) {
      attempts.delete(conversationId);
      attempt.upload?.abort();
    }
  };

  const failEntries = (entries, changes) => {
    table.updateEntries(entries, {status: 'failed', ...changes});
    entries.forEach(stopSending);
    sendNext(entries[0].conversationId);
  };

  const startTimeout = (entry, delayMs = SEND_TIMEOUT_MS) =>
    timeouts.startTimer(entry.clientId, delayMs, () => failEntries([entry]));

  const scheduleResend = conversationId => {
    attempts.delete(conversationId);
    resendTimers.startTimer(conversationId, RESEND_DELAY_MS, () =>
      sendNext(conversationId),
    );
  };

  /** Only a new maximum counts, so an upload that keeps restarting times out. */
  const handleUploadProgress = ({clientId, conversationId}, progress) => {
    if (progress > getProgress(clientId)) {
      store.setState(({uploadProgressById}) => ({
        uploadProgressById: {...uploadProgressById, [clientId]: progress},
      }));
      table.listSending(conversationId).forEach(entry => startTimeout(entry));
    }
  };

  const handleUploadError = (entry, error) => {
    if (error.code === 'network_error') {
      scheduleResend(entry.conversationId);
    } else if (error.isRetryable) {
      // Later entries fail too, or they would overtake this one.
      failEntries(table.listSending(entry.conversationId), {
        error: toEntryError(error),
      });
    } else {
      failEntries([entry], {error: toEntryError(error)});
    }
  };

  const uploadAttachment = async (entry, signal) => {
    try {
      const {key} = await api.files.uploadFile({
        part: await services.fileSystem.createUploadPart(entry.file),
        name: entry.file.name,
        signal,
        onProgress: progress =>
          signal.aborted || handleUploadProgress(entry, progress),
      });
      table.updateEntries([entry], {attachmentKey: key});
      if (!signal.aborted) {
        attempts.delete(entry.conversationId);
        sendNext(entry.conversationId);
      }
    } catch (error) {
      if (!signal.aborted) {
        handleUploadError(entry, error);
      }
    }
  };

  const sendNext = conversationId => {
    const [entry] = table.listSending(conversationId);
    if (!entry?.isSaved || attempts.has(conversationId)) {
      return;
    }
    const {clientId} = entry;
    if (entry.file && !entry.attachmentKey) {
      const upload = new AbortController();
      attempts.set(conversationId, {clientId, upload});
      uploadAttachment(entry, upload.signal);
    } else if (socket.send('message:send', toSendRequest(entry))) {
      attempts.set(conversationId, {clientId});
    }
  };

  const handleRefusal = ({clientId, error: {code, isRetryable}}) => {
    const entry = table.getEntry(clientId);
    if (entry?.status !== 'sending') {
      return;
    }
    if (isRetryable) {
      scheduleResend(entry.conversationId);
    } else {
      const isUploadExpired = code === 'attachment_not_found';
      failEntries([entry], {
        error: {code, isRetryable: isUploadExpired},
        attachmentKey: isUploadExpired ? undefined : entry.attachmentKey,
      });
    }
  };

  /** A frame sent on the previous connection may have been lost. */
  const resendAll = () => {
    for (const [conversationId, {upload}] of attempts) {
      if (!upload) {
        attempts.delete(conversationId);
      }
    }
    table.listEntries().forEach(entry => sendNext(entry.conversationId));
  };

  onDispose(() => attempts.forEach(({upload}) => upload?.abort()));

  return {startTimeout, stopSending, sendNext, handleRefusal, resendAll};
};
