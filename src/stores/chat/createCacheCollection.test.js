import times from 'lodash/times';
import {TEST_USER} from '../../testing/createTestContext';
import {MAX_MESSAGE_LENGTH} from '../../utils/chat/limits';
import {EMPTY_DRAFT} from './drafts/draftTable';
import {CONVERSATION_ID} from './testing/createFakeChatServer';
import {
  MAX_VALUE_SIZE_BYTES,
  createTestPhone,
  flushPromises,
} from './testing/createTestPhone';

jest.useFakeTimers();

// 100 of these take 3 MB.
const LONGEST_BODY = '語'.repeat(MAX_MESSAGE_LENGTH);

const sendText = (phone, body) =>
  phone.stores.outbox.getState().sendText(CONVERSATION_ID, body);

const listQueuedBodies = phone =>
  phone.listEntries().map(({content}) => content.body);

test('restores an outbox of 3 MB in order', async () => {
  const phone = await createTestPhone({isOnline: false});
  const clientIds = times(100, () => sendText(phone, LONGEST_BODY));
  await flushPromises();
  const sortedKeys = (await phone.storage.getAllKeys()).sort();
  phone.storage.getAllKeys = async () => sortedKeys;

  await phone.launch();

  expect(phone.listEntries().map(({clientId}) => clientId)).toEqual(clientIds);
});

test('restores 3 MB of drafts', async () => {
  const phone = await createTestPhone();
  times(100, index =>
    phone.stores.drafts.getState().setText(`chat-${index}`, LONGEST_BODY),
  );
  await flushPromises();

  await phone.launch();

  expect(Object.keys(phone.stores.drafts.getState().draftsById)).toHaveLength(
    100,
  );
});

test('keeps queued messages through a forced sign-out', async () => {
  const phone = await createTestPhone({isOnline: false});
  sendText(phone, 'Running late');
  await phone.context.cache.eraseItems({keepOutbox: true});

  await phone.launch();

  expect(listQueuedBodies(phone)).toEqual(['Running late']);
});

describe('the values of release 0.1.0', () => {
  const LEGACY_DRAFT = {
    text: 'Booked with dispatch',
    isComment: true,
    replyTo: {id: 'message-1', kind: 'comment', body: 'Who is free?'},
    edit: null,
  };

  const createLegacyEntry = (clientId, fields) => ({
    clientId,
    conversationId: CONVERSATION_ID,
    status: 'sending',
    queuedAtMs: Date.now(),
    createdAt: '2027-01-04T09:00:00.000Z',
    isSaved: false,
    content: {kind: 'text', body: `Body ${clientId}`},
    ...fields,
  });

  const createLegacyPhone = async (key, value) => {
    const phone = await createTestPhone({isOnline: false});
    await phone.storage.setItem(
      `user:${TEST_USER.id}:${key}`,
      JSON.stringify({version: 1, value}),
    );
    return phone;
  };

  const createPhoneWithLegacyTexts = () =>
    createLegacyPhone('outbox', [
      createLegacyEntry('b'),
      createLegacyEntry('a'),
    ]);

  test('restore every field of a queued photo', async () => {
    const entry = createLegacyEntry('a', {
      status: 'failed',
      error: {code: 'server_unavailable', isRetryable: true},
      content: {kind: 'image', albumId: 'album-1'},
      replyTo: {id: 'message-1'},
      attachmentKey: 'upload-1',
      file: {uri: 'file:///launch-1/a', name: '1.jpg', sizeBytes: 2048},
    });
    const phone = await createLegacyPhone('outbox', [entry]);

    await phone.launch();
    await phone.launch();

    expect(phone.listEntries()).toMatchObject([
      {
        ...entry,
        isSaved: true,
        file: {...entry.file, uri: 'file:///launch-3/a'},
      },
    ]);
  });

  test('are sent in order, before a newer message', async () => {
    const phone = await createPhoneWithLegacyTexts();
    await phone.launch();
    sendText(phone, 'Newer');
    await flushPromises();

    await phone.launch();
    await phone.connect();

    expect(phone.server.listVisible().map(({body}) => body)).toEqual([
      'Body b',
      'Body a',
      'Newer',
    ]);
  });

  test('do not return after they were sent', async () => {
    const phone = await createPhoneWithLegacyTexts();
    await phone.launch();
    await phone.connect();

    await phone.launch();

    expect(phone.listEntries()).toEqual([]);
  });

  test('stay whole when a write of the migration fails', async () => {
    const phone = await createPhoneWithLegacyTexts();
    jest
      .spyOn(phone.storage, 'setItem')
      .mockRejectedValueOnce(new Error('disk full'));
    await phone.launch();

    await phone.launch();

    expect(listQueuedBodies(phone)).toEqual(['Body b', 'Body a']);
  });

  test('do not hide newer messages when they are unreadable', async () => {
    const phone = await createLegacyPhone('outbox', [
      'a'.repeat(MAX_VALUE_SIZE_BYTES),
    ]);
    await phone.launch();
    sendText(phone, 'Newer');
    await flushPromises();

    await phone.launch();

    expect(listQueuedBodies(phone)).toEqual(['Newer']);
  });

  test('restore every field of a draft', async () => {
    const phone = await createLegacyPhone('drafts', {
      [CONVERSATION_ID]: LEGACY_DRAFT,
    });

    await phone.launch();
    await phone.launch();

    expect(phone.getDraft()).toEqual({...EMPTY_DRAFT, ...LEGACY_DRAFT});
  });
});
