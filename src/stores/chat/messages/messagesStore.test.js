import {CONVERSATION_ID} from '../testing/createFakeChatServer';
import {createTestPhone, flushPromises} from '../testing/createTestPhone';
import {MAX_CACHED_MESSAGE_COUNT} from './threadWindow';

jest.useFakeTimers();

const listBodies = messages => messages.map(({body}) => body);

const createPhoneWithHistory = async messageCount => {
  const phone = await createTestPhone({isOnline: false});
  phone.server.appendMessages(messageCount);
  await phone.connect();
  phone.stores.messages.getState().retainThread(CONVERSATION_ID);
  return phone;
};

const loadWholeHistory = async phone => {
  while (phone.getThread().hasOlder) {
    await phone.stores.messages.getState().loadOlder(CONVERSATION_ID);
  }
};

test('shows 250 missed messages and a live one that precedes the catch-up, once each and in order', async () => {
  const phone = await createPhoneWithHistory(0);
  phone.disconnect();
  phone.server.appendMessages(250);
  phone.context.socket.isOpen = true;

  phone.server.appendMessage({body: 'Message 251'});
  await phone.connect();
  await loadWholeHistory(phone);

  expect(listBodies(phone.getThread().messages)).toEqual(
    Array.from({length: 251}, (_, index) => `Message ${index + 1}`),
  );
});

test('orders messages by sequence number, whatever their timestamps', async () => {
  const phone = await createTestPhone();

  phone.server.appendMessage({
    body: 'Question',
    sentAt: '2027-01-04T09:07:00Z',
  });
  phone.server.appendMessage({body: 'Answer', sentAt: '2027-01-04T09:01:00Z'});
  await flushPromises();

  expect(listBodies(phone.listBubbles())).toEqual(['Question', 'Answer']);
});

test('applies consecutive live events without a request', async () => {
  const phone = await createTestPhone();

  phone.server.appendMessages(3);
  await flushPromises();

  expect(phone.context.api.messages.listChanges).not.toHaveBeenCalled();
});

test('fetches a message whose event was lost when the next event arrives', async () => {
  const phone = await createTestPhone({isOnline: false});
  phone.server.appendMessage({body: 'Lost'});
  phone.context.socket.isOpen = true;

  phone.server.appendMessage({body: 'Live'});
  await flushPromises();

  expect(listBodies(phone.listBubbles())).toEqual(['Lost', 'Live']);
});

test('fetches a lost last message when the server announces its revision', async () => {
  const phone = await createTestPhone({isOnline: false});
  const {revision} = phone.server.appendMessage({body: 'Lost'});
  phone.context.socket.isOpen = true;

  phone.context.socket.receiveFrame('conversation:revisions', {
    revisions: [{conversationId: CONVERSATION_ID, revision}],
  });
  await flushPromises();

  expect(listBodies(phone.listBubbles())).toEqual(['Lost']);
});

test('ignores an edit below the loaded range', async () => {
  const phone = await createPhoneWithHistory(300);

  phone.server.changeMessage('message-1', {body: 'Edited'});
  await flushPromises();

  expect(phone.getThread().messages).toHaveLength(50);
});

test('removes the text of a deleted message from the replies that quote it', async () => {
  const phone = await createTestPhone();
  const {id} = phone.server.appendMessage({body: 'Secret'});
  phone.server.appendMessage({body: 'Reply', replyToMessageId: id});

  phone.server.changeMessage(id, {
    body: undefined,
    deletedAt: '2027-01-04T10:00:00Z',
  });
  await flushPromises();

  expect(phone.getThread().messages[1].replyTo).toMatchObject({
    body: undefined,
    isDeleted: true,
  });
});

test('opens at a message far back in the history', async () => {
  const phone = await createPhoneWithHistory(1000);

  await phone.stores.messages
    .getState()
    .loadAround(CONVERSATION_ID, {messageId: 'message-100'});

  expect(listBodies(phone.listBubbles())).toContain('Message 100');
});

test('returns to the newest messages offline after opening an old one', async () => {
  const phone = await createPhoneWithHistory(1000);
  await phone.stores.messages
    .getState()
    .loadAround(CONVERSATION_ID, {sequenceNumber: 100});
  phone.disconnect();

  await phone.stores.messages.getState().loadNewest(CONVERSATION_ID);

  expect(phone.listBubbles().at(-1).body).toBe('Message 1000');
});

test('keeps a thread readable after a restart without a connection', async () => {
  const phone = await createPhoneWithHistory(2);

  await phone.relaunchOffline();

  expect(listBodies(phone.listBubbles())).toEqual(['Message 1', 'Message 2']);
});

test('caches only the newest 200 messages', async () => {
  const phone = await createPhoneWithHistory(300);
  await loadWholeHistory(phone);

  await phone.relaunchOffline();

  expect(phone.getThread().messages).toHaveLength(MAX_CACHED_MESSAGE_COUNT);
});

test('replaces the cached messages after a rejoin', async () => {
  const phone = await createPhoneWithHistory(2);
  phone.server.changeMembership({state: 'left'});
  const {sequenceNumber} = phone.server.appendMessage({body: 'While away'});
  await flushPromises();

  phone.server.changeMembership({
    state: 'active',
    visibleAfterSequenceNumber: sequenceNumber,
  });
  phone.server.appendMessage({body: 'After the rejoin'});
  await flushPromises();

  expect(listBodies(phone.listBubbles())).toEqual(['After the rejoin']);
});
