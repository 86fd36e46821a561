import {COLLEAGUE_ID, CONVERSATION_ID} from '../testing/createFakeChatServer';
import {createTestPhone, flushPromises} from '../testing/createTestPhone';

jest.useFakeTimers();

const getUnreadMessageCount = phone =>
  phone.getConversation().membership.unreadCount;

const createPhoneWithUnread = async unreadCount => {
  const phone = await createTestPhone();
  phone.server.appendMessages(unreadCount);
  await flushPromises();
  return phone;
};

test('counts live messages from others as unread', async () => {
  const phone = await createPhoneWithUnread(4);

  expect(getUnreadMessageCount(phone)).toBe(4);
});

test('does not count the user’s own message', async () => {
  const phone = await createTestPhone();

  phone.stores.outbox.getState().sendText(CONVERSATION_ID, 'Hello');
  await flushPromises();

  expect(getUnreadMessageCount(phone)).toBe(0);
});

test('clears the count when another device reads, and counts the next message', async () => {
  const phone = await createPhoneWithUnread(4);

  phone.server.readThrough(4);
  await flushPromises();
  const countAfterRead = getUnreadMessageCount(phone);
  phone.server.appendMessages(1);
  await flushPromises();

  expect([countAfterRead, getUnreadMessageCount(phone)]).toEqual([0, 1]);
});

test('stops counting an unread message that was deleted', async () => {
  const phone = await createPhoneWithUnread(2);

  phone.server.changeMessage('message-1', {deletedAt: '2027-01-04T10:00:00Z'});
  await flushPromises();

  expect(getUnreadMessageCount(phone)).toBe(1);
});

test('counts nothing while left, and only later messages after a rejoin', async () => {
  const phone = await createPhoneWithUnread(2);
  const counts = [];
  const recordCount = async () => {
    await flushPromises();
    counts.push(getUnreadMessageCount(phone));
  };

  phone.server.changeMembership({state: 'left'});
  phone.server.appendMessages(3);
  await recordCount();
  phone.server.changeMembership({
    state: 'active',
    visibleAfterSequenceNumber: 5,
  });
  await recordCount();
  phone.server.appendMessages(1);
  await recordCount();

  expect(counts).toEqual([0, 0, 1]);
});

test('flags an unread mention', async () => {
  const phone = await createTestPhone();

  phone.server.appendMessage({mentionedUserIds: [phone.context.userId]});
  await flushPromises();

  expect(phone.getConversation().membership.hasUnreadMention).toBe(true);
});

test('tells the server how far a thread was read', async () => {
  const phone = await createPhoneWithUnread(3);

  phone.stores.conversations.getState().markRead(CONVERSATION_ID);
  await flushPromises();

  expect(phone.server.getConversation().membership.lastReadSequenceNumber).toBe(
    3,
  );
});

test('clears the unread flag when the thread is read', async () => {
  const phone = await createTestPhone();
  await phone.stores.conversations.getState().markUnread(CONVERSATION_ID);

  phone.stores.conversations.getState().markRead(CONVERSATION_ID);
  await flushPromises();

  expect(phone.server.getConversation().membership.markedUnread).toBe(false);
});

test('marks all read offline, covering only what this device had', async () => {
  const phone = await createPhoneWithUnread(2);
  phone.disconnect();
  phone.server.appendMessages(1);

  await phone.stores.conversations.getState().markAllRead();
  const offlineCount = getUnreadMessageCount(phone);
  await phone.connect();

  expect([offlineCount, getUnreadMessageCount(phone)]).toEqual([0, 1]);
});

test('sends a pin that was made offline after a restart', async () => {
  const phone = await createTestPhone({isOnline: false});
  await phone.stores.conversations.getState().setPinned(CONVERSATION_ID, true);

  await phone.relaunchOffline();
  await phone.connect();

  expect(phone.server.getConversation().membership.pinned).toBe(true);
});

test('lists cached conversations without a request', async () => {
  const phone = await createPhoneWithUnread(1);

  await phone.relaunchOffline();

  expect(phone.getConversation().lastMessage.body).toBe('Message 1');
  expect(
    phone.context.api.conversations.listConversations,
  ).not.toHaveBeenCalled();
});

test('opens the existing direct chat instead of creating a second', async () => {
  const phone = await createTestPhone({isOnline: false});

  const conversationId = await phone.stores.conversations
    .getState()
    .openDirectChat(COLLEAGUE_ID);

  expect(conversationId).toBe(CONVERSATION_ID);
});
