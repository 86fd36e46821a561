import {isSameDay} from 'date-fns/isSameDay';
import {shallow} from 'zustand/vanilla/shallow';
import {formatCount} from '../formatCount';

/**
 * One row of a thread. The day separator and the new-messages divider belong
 * to the row below them: the list keeps its position by the key of the first
 * visible row, and a separator of its own would move when a page is prepended.
 *
 * @typedef {object} FeedRow
 * @property {string} key Equal for a queued message and the stored one.
 * @property {object[]} messages One message, or the images of one send.
 * @property {boolean} startsDay
 * @property {boolean} startsGroup
 * @property {boolean} endsGroup
 */

const MAX_GROUP_GAP_MS = 5 * 60 * 1000;
const MAX_DISPLAYED_COUNT = 99;

const pendingMessagesByEntry = new WeakMap();
const rowsByFirstMessage = new WeakMap();

/** The result is memoized, so that an unchanged row is not rendered again. */
export const toPendingMessage = (entry, userId) => {
  if (!pendingMessagesByEntry.has(entry)) {
    pendingMessagesByEntry.set(entry, {
      ...entry.content,
      id: entry.clientId,
      clientId: entry.clientId,
      conversationId: entry.conversationId,
      senderId: userId,
      replyTo: entry.replyTo,
      attachment: entry.file,
      sentAt: entry.createdAt,
      status: entry.status,
      error: entry.error,
    });
  }
  return pendingMessagesByEntry.get(entry);
};

const isSameAlbum = (a, b) =>
  Boolean(a.albumId) &&
  a.albumId === b.albumId &&
  a.senderId === b.senderId &&
  !a.deletedAt &&
  !b.deletedAt;

const groupAlbums = messages => {
  const albums = [];
  for (const message of messages) {
    const album = albums.at(-1);
    if (album && isSameAlbum(album[0], message)) {
      album.push(message);
    } else {
      albums.push([message]);
    }
  }
  return albums;
};

const isSameGroup = (a, b) =>
  Boolean(a && b) &&
  a.senderId === b.senderId &&
  a.kind !== 'system' &&
  b.kind !== 'system' &&
  (a.kind === 'comment') === (b.kind === 'comment') &&
  (a.status === 'failed') === (b.status === 'failed') &&
  isSameDay(a.sentAt, b.sentAt) &&
  Date.parse(b.sentAt) - Date.parse(a.sentAt) < MAX_GROUP_GAP_MS;

const getMessageKey = ({id, senderId, clientId}) =>
  clientId ? `${senderId}:${clientId}` : id;

const createRow = (messages, previous, next) => {
  const [first] = messages;
  return {
    key: getMessageKey(first),
    messages,
    startsDay: !previous || !isSameDay(previous.sentAt, first.sentAt),
    startsGroup: !isSameGroup(previous, first),
    endsGroup: !isSameGroup(messages.at(-1), next),
  };
};

/** Memoized, so that a change renders only its own row and the two beside it. */
const toRow = (messages, index, albums) => {
  const previous = albums[index - 1]?.at(-1);
  const next = albums[index + 1]?.[0];
  const inputs = [previous, ...messages, next];
  if (!shallow(rowsByFirstMessage.get(messages[0])?.inputs, inputs)) {
    rowsByFirstMessage.set(messages[0], {
      inputs,
      row: createRow(messages, previous, next),
    });
  }
  return rowsByFirstMessage.get(messages[0]).row;
};

/**
 * Builds the rows of a thread window, followed by `pendingMessages`. While
 * older messages exist the first row is left out, because its height depends
 * on a predecessor that is not loaded.
 *
 * @returns {FeedRow[]}
 */
export const buildFeedRows = (thread, pendingMessages = []) => {
  const storedClientIds = new Set(thread.messages.map(item => item.clientId));
  const unconfirmed = thread.hasNewer
    ? []
    : pendingMessages.filter(item => !storedClientIds.has(item.clientId));
  const rows = groupAlbums([...thread.messages, ...unconfirmed]).map(toRow);
  return thread.hasOlder && rows.length > 1 ? rows.slice(1) : rows;
};

/** Returns -1 when no row has the `messageId` or `sequenceNumber`. */
export const findRowIndex = (rows, {messageId, sequenceNumber}) =>
  rows.findIndex(row =>
    row.messages.some(message =>
      messageId
        ? message.id === messageId
        : message.sequenceNumber === sequenceNumber,
    ),
  );

/**
 * The version of `message` in `rows`, where a queued one may have been stored
 * since. A deleted one is skipped, so that its closing dialog keeps its text.
 */
export const findCurrentMessage = (rows, message) =>
  rows
    .flatMap(row => row.messages)
    .filter(other => !other.deletedAt)
    .find(other => getMessageKey(other) === getMessageKey(message)) ?? message;

/**
 * Locates the first unread row as `{index, rowKey, count, label}`. `rowKey` is
 * absent while an earlier unread message may not be loaded.
 */
export const findUnreadDivider = ({rows, hasOlder}, membership) => {
  const {userId, unreadCount: count, lastReadSequenceNumber} = membership;
  const index = rows.findIndex(({messages}) => {
    const {sequenceNumber, senderId, kind} = messages.at(-1);
    return (
      sequenceNumber > lastReadSequenceNumber &&
      senderId !== userId &&
      kind !== 'system'
    );
  });
  if (count === 0 || index === -1) {
    return {count: 0};
  }
  return {
    index,
    count,
    rowKey: index === 0 && hasOlder ? undefined : rows[index].key,
    label:
      count > MAX_DISPLAYED_COUNT
        ? `${MAX_DISPLAYED_COUNT}+ new messages`
        : formatCount(count, 'new message'),
  };
};
