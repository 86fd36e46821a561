import {randomUUID} from 'node:crypto';
import times from 'lodash/times';
import {MAX_CACHED_MESSAGE_COUNT} from './messages/threadWindow';
import {createTestPhone} from './testing/createTestPhone';

jest.useFakeTimers();

const createIds = count => times(count, () => randomUUID());

test.each([
  ['very long messages', {body: '語'.repeat(10000)}],
  [
    'messages with many reactions',
    {body: 'News', reactions: [{emoji: '👍', userIds: createIds(500)}]},
  ],
])('restores a thread over 2 MB of %s', async (_name, message) => {
  const phone = await createTestPhone();
  times(MAX_CACHED_MESSAGE_COUNT, () => phone.server.appendMessage(message));

  await phone.relaunchOffline();

  expect(phone.getThread().messages).toHaveLength(MAX_CACHED_MESSAGE_COUNT);
});

test('restores a list over 2 MB of large groups', async () => {
  const phone = await createTestPhone({
    conversationFields: {type: 'group', participantIds: createIds(250)},
    isOnline: false,
  });
  const ids = createIds(300);
  phone.context.api.conversations.listConversations.mockResolvedValue({
    conversations: ids.map(id => ({
      ...phone.server.getConversation(),
      id,
    })),
  });
  await phone.connect();

  await phone.relaunchOffline();

  expect(
    Object.keys(phone.stores.conversations.getState().conversationsById),
  ).toEqual(expect.arrayContaining(ids));
});
