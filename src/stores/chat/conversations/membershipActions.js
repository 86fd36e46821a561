import {createCoalescedTask} from '../../createCoalescedTask';
import {createRetryScheduler} from '../createRetryScheduler';
import {toConversationView} from './conversationRecord';

const hasPendingFlags = record => Object.keys(record.pendingFlags).length > 0;

const omitSentFlags = (pendingFlags, sentFlags) =>
  Object.fromEntries(
    Object.entries(pendingFlags).filter(
      ([name, value]) => sentFlags[name] !== value,
    ),
  );

/** Reads as far as this device has, so a later message stays unread. */
const withEverythingRead = record => {
  const {lastMessage, membership} = toConversationView(record);
  const isBehind =
    lastMessage?.sequenceNumber > membership.lastReadSequenceNumber;
  return {
    ...record,
    pendingRead: isBehind ? lastMessage.sequenceNumber : record.pendingRead,
    pendingFlags: membership.markedUnread
      ? {...record.pendingFlags, markedUnread: false}
      : record.pendingFlags,
  };
};

/**
 * Pin, mute and read state. A change shows at once and stays pending, also
 * across a restart, until the server has it.
 */
export const createMembershipActions = (context, table) => {
  const {api, socket} = context;
  const scheduleRetry = createRetryScheduler(context);

  const sendReads = async () => {
    const cursors = table
      .listRecords()
      .filter(record => record.pendingRead)
      .map(({conversation, pendingRead}) => ({
        conversationId: conversation.id,
        sequenceNumber: pendingRead,
      }));
    if (cursors.length > 0) {
      const {memberships} = await api.conversations.markAllRead(cursors);
      table.saveMemberships(memberships);
    }
  };

  const sendFlags = async ({conversation: {id}, pendingFlags: sentFlags}) => {
    const membership = await api.conversations.updateMembership(id, sentFlags);
    table.saveMemberships([membership]);
    const record = table.getRecord(id);
    table.saveRecords([
      {...record, pendingFlags: omitSentFlags(record.pendingFlags, sentFlags)},
    ]);
  };

  // Reads go first, because the server clears `markedUnread` with a read.
  const sendPendingChanges = createCoalescedTask(async () => {
    await sendReads();
    await Promise.all(
      table.listRecords().filter(hasPendingFlags).map(sendFlags),
    );
  });

  /** Never rejects: changes that were not sent stay pending. */
  const flushPendingChanges = () =>
    sendPendingChanges().catch(error =>
      scheduleRetry('memberships', error, flushPendingChanges),
    );

  const setFlags = (id, flags) => {
    const record = table.getRecord(id);
    table.saveRecords([
      {...record, pendingFlags: {...record.pendingFlags, ...flags}},
    ]);
    return flushPendingChanges();
  };

  const markRead = id => {
    const previous = table.getRecord(id);
    const record = withEverythingRead(previous);
    if (record.pendingRead !== previous.pendingRead) {
      table.saveRecords([record]);
      socket.send('read:set', {
        conversationId: id,
        sequenceNumber: record.pendingRead,
      });
    }
    if (record.pendingFlags !== previous.pendingFlags) {
      setFlags(id, record.pendingFlags);
    }
  };

  return {
    flushPendingChanges,
    markRead,
    markUnread: id => setFlags(id, {markedUnread: true}),
    setPinned: (id, pinned) => setFlags(id, {pinned}),
    setMuted: (id, muted) => setFlags(id, {muted}),
    markAllRead: () => {
      table.saveRecords(table.listRecords().map(withEverythingRead));
      return flushPendingChanges();
    },
  };
};
