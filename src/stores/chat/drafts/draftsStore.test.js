import {CONVERSATION_ID} from '../testing/createFakeChatServer';
import {createTestPhone, flushPromises} from '../testing/createTestPhone';
import {MAX_DRAFT_LENGTH} from './draftsStore';
import {EMPTY_DRAFT} from './draftTable';

jest.useFakeTimers();

const getDrafts = phone => phone.stores.drafts.getState();

const createPhoneWithComment = async () => {
  const phone = await createTestPhone();
  getDrafts(phone).setCommentMode(CONVERSATION_ID, true);
  getDrafts(phone).setText(CONVERSATION_ID, 'Booked with dispatch');
  await flushPromises();
  return phone;
};

test('restores the text and comment mode after the app is killed', async () => {
  const phone = await createPhoneWithComment();

  await phone.launch();

  expect(phone.getDraft()).toMatchObject({
    text: 'Booked with dispatch',
    isComment: true,
  });
});

test('stores an empty draft, still in comment mode, after a send', async () => {
  const phone = await createPhoneWithComment();

  await getDrafts(phone).submitDraft(CONVERSATION_ID);
  await flushPromises();
  await phone.launch();

  expect(phone.getDraft()).toEqual({...EMPTY_DRAFT, isComment: true});
});

test('keeps a comment a comment on Retry after the mode was switched off', async () => {
  const phone = await createPhoneWithComment();
  phone.disconnect();
  await getDrafts(phone).submitDraft(CONVERSATION_ID);
  await jest.runOnlyPendingTimersAsync();
  getDrafts(phone).setCommentMode(CONVERSATION_ID, false);

  phone.stores.outbox.getState().retryEntry(phone.listEntries()[0].clientId);
  await phone.connect();

  expect(phone.server.listVisible()).toMatchObject([{kind: 'comment'}]);
});

test('switches to comment mode for a reply to a comment', async () => {
  const phone = await createTestPhone();

  getDrafts(phone).startReply(CONVERSATION_ID, {
    id: 'message-1',
    kind: 'comment',
  });

  expect(phone.getDraft().isComment).toBe(true);
});

test('keeps the unsent text while another message is edited', async () => {
  const phone = await createPhoneWithComment();
  getDrafts(phone).startEdit(
    CONVERSATION_ID,
    phone.server.appendMessage({body: 'Typo'}),
  );
  getDrafts(phone).setText(CONVERSATION_ID, 'Fixed');

  await getDrafts(phone).submitDraft(CONVERSATION_ID);

  expect(phone.getDraft()).toMatchObject({
    text: 'Booked with dispatch',
    edit: null,
  });
});

test('keeps an edit that could not be saved', async () => {
  const phone = await createTestPhone({isOnline: false});
  getDrafts(phone).startEdit(
    CONVERSATION_ID,
    phone.server.appendMessage({body: 'Typo'}),
  );
  getDrafts(phone).setText(CONVERSATION_ID, 'Fixed');

  await expect(
    getDrafts(phone).submitDraft(CONVERSATION_ID),
  ).rejects.toMatchObject({code: 'network_error'});

  expect(phone.getDraft().edit.text).toBe('Fixed');
});

test('bounds a pasted text that is far too long to send', async () => {
  const phone = await createTestPhone();

  getDrafts(phone).setText(CONVERSATION_ID, 'a'.repeat(3000000));

  expect(phone.getDraft().text).toHaveLength(MAX_DRAFT_LENGTH);
});
