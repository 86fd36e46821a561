import {RETRY_DELAY_MS} from './createRetryScheduler';
import {CONVERSATION_ID} from './testing/createFakeChatServer';
import {createTestPhone} from './testing/createTestPhone';

jest.useFakeTimers();

const createPhoneWithMissedMessage = async () => {
  const phone = await createTestPhone({isOnline: false});
  phone.server.appendMessage({body: 'Missed'});
  return phone;
};

test('retries the conversation list when its request fails after a reconnect', async () => {
  const phone = await createPhoneWithMissedMessage();
  phone.failNextRequest(phone.context.api.conversations.listConversations);
  await phone.connect();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(phone.getConversation().lastMessage.body).toBe('Missed');
});

test('retries the catch-up of the thread on screen', async () => {
  const phone = await createPhoneWithMissedMessage();
  phone.stores.messages.getState().retainThread(CONVERSATION_ID);
  phone.failNextRequest(phone.context.api.messages.listChanges);
  await phone.connect();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(phone.listBubbles()).toMatchObject([{body: 'Missed'}]);
});

test('retries fetching a conversation that an event named', async () => {
  const phone = await createPhoneWithMissedMessage();
  const {api, socket} = phone.context;
  socket.isOpen = true;
  phone.failNextRequest(api.conversations.getConversation);
  socket.receiveFrame('conversation:update', {conversationId: CONVERSATION_ID});

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(phone.getConversation().lastMessage.body).toBe('Missed');
});

test('retries a pin whose request fails', async () => {
  const phone = await createTestPhone();
  phone.failNextRequest(phone.context.api.conversations.updateMembership);
  await phone.stores.conversations.getState().setPinned(CONVERSATION_ID, true);

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(phone.server.getConversation().membership.pinned).toBe(true);
});

test('does not retry a request that fails after sign-out', async () => {
  const phone = await createPhoneWithMissedMessage();
  const {listConversations} = phone.context.api.conversations;
  listConversations.mockClear();
  phone.failNextRequest(listConversations);
  phone.connect();
  phone.context.dispose();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(listConversations).toHaveBeenCalledTimes(1);
});
