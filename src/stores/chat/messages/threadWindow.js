/**
 * Pure functions over the loaded, contiguous part of one conversation.
 *
 * @typedef {object} ThreadWindow
 * @property {object[]} messages Ascending by `sequenceNumber`.
 * @property {boolean} hasOlder
 * @property {boolean} hasNewer
 * @property {number} cursor Every change up to this revision is applied.
 * @property {number} visibleAfterSequenceNumber The membership's value when
 *   the window was loaded. A different value invalidates the window.
 */
import takeRight from 'lodash/takeRight';
import {toQuote} from '../../../utils/chat/messages';

export const MAX_CACHED_MESSAGE_COUNT = 200;

const isInRange = ({messages, hasOlder, hasNewer}, {sequenceNumber}) =>
  !(hasOlder && sequenceNumber < messages[0]?.sequenceNumber) &&
  !(hasNewer && sequenceNumber > messages.at(-1)?.sequenceNumber);

const mergeMessages = (messages, incomingMessages) => {
  const messagesById = new Map(messages.map(message => [message.id, message]));
  for (const message of incomingMessages) {
    if (message.revision > (messagesById.get(message.id)?.revision ?? 0)) {
      messagesById.set(message.id, message);
    }
  }
  return [...messagesById.values()].sort(
    (a, b) => a.sequenceNumber - b.sequenceNumber,
  );
};

/** An edit or deletion does not change the revision of the replies to it. */
const refreshQuotes = (messages, changedMessages) => {
  const changedById = new Map(
    changedMessages.map(message => [message.id, message]),
  );
  return messages.map(message => {
    const quoted = changedById.get(message.replyTo?.id);
    return quoted ? {...message, replyTo: toQuote(quoted)} : message;
  });
};

const mergeChanges = (thread, changedMessages) =>
  refreshQuotes(
    mergeMessages(
      thread.messages,
      changedMessages.filter(message => isInRange(thread, message)),
    ),
    changedMessages,
  );

export const createWindow = (page, visibleAfterSequenceNumber) => ({
  messages: page.messages,
  hasOlder: page.hasOlder,
  hasNewer: page.hasNewer,
  cursor: page.throughRevision,
  visibleAfterSequenceNumber,
});

/**
 * Extends the window at the end named by `edge`, 'hasOlder' or 'hasNewer'.
 * Changes that arrived while the page was in flight were outside the range and
 * were dropped, so the cursor returns to the page's snapshot.
 */
export const extendWindow = (thread, page, edge) => ({
  ...thread,
  messages: mergeMessages(thread.messages, page.messages),
  [edge]: page[edge],
  cursor: Math.min(thread.cursor, page.throughRevision),
});

export const applyCatchUp = (thread, {messages, throughRevision}) => ({
  ...thread,
  messages: mergeChanges(thread, messages),
  cursor: throughRevision,
});

/** After a gap the cursor stays, so that a catch-up fetches what is missing. */
export const applyLiveMessage = (thread, message) => {
  if (
    message.revision <= thread.cursor ||
    message.sequenceNumber <= thread.visibleAfterSequenceNumber
  ) {
    return thread;
  }
  return {
    ...thread,
    messages: mergeChanges(thread, [message]),
    cursor:
      message.revision === thread.cursor + 1 ? message.revision : thread.cursor,
  };
};

export const trimWindow = thread =>
  thread.messages.length <= MAX_CACHED_MESSAGE_COUNT
    ? thread
    : {
        ...thread,
        messages: takeRight(thread.messages, MAX_CACHED_MESSAGE_COUNT),
        hasOlder: true,
      };
