import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import times from 'lodash/times';
import {MAX_CACHED_MESSAGE_COUNT} from './messages/threadWindow';
import {MAX_VALUE_SIZE_BYTES, createTestPhone} from './testing/createTestPhone';

jest.useFakeTimers();

const createIds = count => times(count, () => randomUUID());

const getSizeBytes = value => Buffer.byteLength(JSON.stringify(value));

test.each([
  ['very long messages', {body: '語'.repeat(10000)}],
  [
    'messages with many reactions',
    {body: 'News', reactions: [{emoji: '👍', userIds: createIds(500)}]},
  ],
])('keeps the cache of %s below 2 MB', async (_name, message) => {
  const phone = await createTestPhone();
  times(MAX_CACHED_MESSAGE_COUNT, () => phone.server.appendMessage(message));

  await phone.relaunchOffline();

  expect(getSizeBytes(phone.getThread())).toBeLessThan(MAX_VALUE_SIZE_BYTES);
});

test('keeps the cache of many large groups below 2 MB', async () => {
  const phone = await createTestPhone({
    conversationFields: {type: 'group', participantIds: createIds(250)},
    isOnline: false,
  });
  phone.context.api.conversations.listConversations.mockResolvedValue({
    conversations: createIds(300).map(id => ({
      ...phone.server.getConversation(),
      id,
    })),
  });
  await phone.connect();

  await phone.relaunchOffline();

  expect(
    getSizeBytes(phone.stores.conversations.getState().conversationsById),
  ).toBeLessThan(MAX_VALUE_SIZE_BYTES);
});
