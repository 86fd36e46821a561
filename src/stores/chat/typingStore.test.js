import {COLLEAGUE_ID, CONVERSATION_ID} from './testing/createFakeChatServer';
import {createTestPhone, flushPromises} from './testing/createTestPhone';
import {TYPING_TIMEOUT_MS} from './typingStore';

jest.useFakeTimers();

const listTypingIds = phone =>
  phone.stores.typing.getState().typingUserIdsById[CONVERSATION_ID];

const createPhoneWithTypingColleague = async () => {
  const phone = await createTestPhone();
  phone.context.socket.receiveFrame('typing', {
    conversationId: CONVERSATION_ID,
    userId: COLLEAGUE_ID,
  });
  return phone;
};

test('ends the indicator after a pause', async () => {
  const phone = await createPhoneWithTypingColleague();
  const idsWhileTyping = listTypingIds(phone);

  jest.advanceTimersByTime(TYPING_TIMEOUT_MS);

  expect([idsWhileTyping, listTypingIds(phone)]).toEqual([[COLLEAGUE_ID], []]);
});

test('ends the indicator when the message arrives', async () => {
  const phone = await createPhoneWithTypingColleague();

  phone.server.appendMessages(1);
  await flushPromises();

  expect(listTypingIds(phone)).toEqual([]);
});

test('sends one event for a burst of keystrokes', async () => {
  const phone = await createTestPhone();

  phone.stores.typing.getState().reportTyping(CONVERSATION_ID);
  phone.stores.typing.getState().reportTyping(CONVERSATION_ID);

  expect(phone.listSentFrames('typing')).toHaveLength(1);
});
