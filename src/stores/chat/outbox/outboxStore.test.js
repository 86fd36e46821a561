import {CONVERSATION_ID} from '../testing/createFakeChatServer';
import {createTestPhone, flushPromises} from '../testing/createTestPhone';
import {RESEND_DELAY_MS, SEND_TIMEOUT_MS} from './outboxSender';

jest.useFakeTimers();

const sendText = (phone, body) =>
  phone.stores.outbox.getState().sendText(CONVERSATION_ID, body);

const listStoredBodies = phone =>
  phone.server.listVisible().map(({body}) => body);

/** The server stores the message, and the connection drops before any reply. */
const sendWithLostAcknowledgement = async (phone, body) => {
  phone.isDelayed = true;
  const clientId = sendText(phone, body);
  await flushPromises();
  phone.inFlight.shift().deliver();
  phone.disconnect();
  phone.isDelayed = false;
  return clientId;
};

const sendAndRefuse = async (phone, error) => {
  phone.isDelayed = true;
  const clientId = sendText(phone, 'Refused');
  await flushPromises();
  phone.isDelayed = false;
  phone.context.socket.receiveFrame('message:status', {
    clientId,
    status: 'failed',
    error,
  });
};

test('shows a message as sending until 60 s have passed', async () => {
  const phone = await createTestPhone({isOnline: false});
  sendText(phone, 'Running late');

  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS - 1);

  expect(phone.listBubbles()).toEqual([
    {body: 'Running late', status: 'sending'},
  ]);
});

test('marks a message failed when no acknowledgement arrives within 60 s', async () => {
  const phone = await createTestPhone({isOnline: false});
  sendText(phone, 'Running late');

  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);

  expect(phone.listBubbles()).toEqual([
    {body: 'Running late', status: 'failed'},
  ]);
});

test('writes a message to storage before sending it', async () => {
  const phone = await createTestPhone();
  phone.context.services.storage.setItem = () => new Promise(() => {});

  sendText(phone, 'Hello');
  await flushPromises();

  expect(phone.listSentFrames('message:send')).toEqual([]);
});

test('does not resend a failed message without Retry', async () => {
  const phone = await createTestPhone({isOnline: false});
  sendText(phone, 'Running late');
  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);

  await phone.connect();

  expect(listStoredBodies(phone)).toEqual([]);
});

test('resends failed predecessors first on Retry', async () => {
  const phone = await createTestPhone({isOnline: false});
  const [, secondId] = ['First', 'Second', 'Third'].map(body =>
    sendText(phone, body),
  );
  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);
  await phone.connect();

  phone.stores.outbox.getState().retryEntry(secondId);
  await flushPromises();

  expect(listStoredBodies(phone)).toEqual(['First', 'Second']);
});

test('shows one sent bubble when a message marked failed arrives in a catch-up', async () => {
  const phone = await createTestPhone();
  await sendWithLostAcknowledgement(phone, 'On my way');
  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);

  await phone.connect();

  expect(phone.listBubbles()).toEqual([{body: 'On my way', status: 'sent'}]);
  expect(phone.listEntries()).toEqual([]);
});

test('retries under the same client id a week and a restart later', async () => {
  const phone = await createTestPhone();
  const clientId = await sendWithLostAcknowledgement(phone, 'On my way');
  await jest.advanceTimersByTimeAsync(7 * 24 * 60 * 60 * 1000);
  await phone.launch();

  phone.stores.outbox.getState().retryEntry(clientId);
  await phone.connect();

  expect(phone.listSentFrames('message:send')).toMatchObject([
    {data: {clientId}},
  ]);
});

test('sends three queued messages in order after a restart within 60 s', async () => {
  const phone = await createTestPhone({isOnline: false});
  ['One', 'Two', 'Three'].forEach(body => sendText(phone, body));
  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS / 2);

  await phone.launch();
  await phone.connect();

  expect(listStoredBodies(phone)).toEqual(['One', 'Two', 'Three']);
});

test('continues the 60 s timeout across a restart', async () => {
  const phone = await createTestPhone({isOnline: false});
  sendText(phone, 'Running late');
  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS / 2);
  await phone.launch();

  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS / 2);

  expect(phone.listEntries()).toMatchObject([{status: 'failed'}]);
});

test('does not resend a rejected message', async () => {
  const phone = await createTestPhone();
  await sendAndRefuse(phone, {code: 'not_a_member', isRetryable: false});

  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);
  await phone.connect();

  expect(phone.listSentFrames('message:send')).toHaveLength(1);
});

test('sends the next message after a rejected one', async () => {
  const phone = await createTestPhone();
  await sendAndRefuse(phone, {code: 'message_invalid', isRetryable: false});

  sendText(phone, 'Next');
  await flushPromises();

  expect(listStoredBodies(phone)).toEqual(['Next']);
});

test('resends after a fault of the server', async () => {
  const phone = await createTestPhone();
  await sendAndRefuse(phone, {code: 'internal_error', isRetryable: true});

  await jest.advanceTimersByTimeAsync(RESEND_DELAY_MS);

  expect(listStoredBodies(phone)).toEqual(['Refused']);
});

test('ignores Retry for a message that was confirmed meanwhile', async () => {
  const phone = await createTestPhone();
  const clientId = sendText(phone, 'On my way');
  await flushPromises();

  phone.stores.outbox.getState().retryEntry(clientId);
  await flushPromises();

  expect(phone.listSentFrames('message:send')).toHaveLength(1);
});
