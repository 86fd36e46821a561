import {ApiError, createResponseError} from '../../../api/ApiError';
import {getErrorMessage} from '../../../utils/errorMessages';
import {CONVERSATION_ID} from '../testing/createFakeChatServer';
import {createTestPhone, flushPromises} from '../testing/createTestPhone';
import {RESEND_DELAY_MS, SEND_TIMEOUT_MS} from './outboxSender';

jest.useFakeTimers();

const createPhoneUploading = async fileCount => {
  const phone = await createTestPhone();
  const files = Array.from({length: fileCount}, (_, index) => ({
    uri: `file:///picked/${index + 1}`,
    name: `${index + 1}.jpg`,
  }));
  await phone.stores.outbox
    .getState()
    .sendFiles(CONVERSATION_ID, files, {kind: 'image'});
  await flushPromises();
  return phone;
};

/** Finishes the newest upload each time, so that an earlier one is the slowest. */
const finishUploads = async phone => {
  while (phone.uploads.length > 0) {
    const {name, resolve} = phone.uploads.pop();
    resolve({key: name});
    await flushPromises();
  }
};

const failUpload = async (phone, error) => {
  phone.uploads.shift().reject(error);
  await flushPromises();
};

const retryLastEntry = async phone => {
  phone.stores.outbox
    .getState()
    .retryEntry(phone.listEntries().at(-1).clientId);
  await flushPromises();
};

const listStoredKeys = phone =>
  phone.server.listVisible().flatMap(message => message.attachmentKeys);

const listStatuses = phone => phone.listEntries().map(({status}) => status);

test('delivers ten photos in selection order when the first upload is the slowest', async () => {
  const phone = await createPhoneUploading(10);

  await finishUploads(phone);

  expect(listStoredKeys(phone)).toEqual(
    Array.from({length: 10}, (_, index) => `${index + 1}.jpg`),
  );
});

test('says "File too large" when a proxy answers with an HTML 413', async () => {
  const phone = await createPhoneUploading(1);

  await failUpload(phone, createResponseError(413, '<html>Too large</html>'));

  expect(getErrorMessage(phone.listEntries()[0].error)).toBe('File too large');
});

test('keeps the order on Retry after a proxy answers with an HTML 502', async () => {
  const phone = await createPhoneUploading(2);
  await failUpload(phone, createResponseError(502, '<html>Bad gateway</html>'));

  await retryLastEntry(phone);
  await finishUploads(phone);

  expect(listStoredKeys(phone)).toEqual(['1.jpg', '2.jpg']);
});

test('uploads again by itself after a network failure', async () => {
  const phone = await createPhoneUploading(1);
  await failUpload(phone, new ApiError({code: 'network_error'}));

  await jest.advanceTimersByTimeAsync(RESEND_DELAY_MS);
  await finishUploads(phone);

  expect(listStoredKeys(phone)).toEqual(['1.jpg']);
});

test('pauses the timeout of an upload and of its successors while it progresses', async () => {
  const phone = await createPhoneUploading(2);

  for (const progress of [0.2, 0.4, 0.6]) {
    await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS - 1);
    phone.uploads[0].onProgress(progress);
  }

  expect(listStatuses(phone)).toEqual(['sending', 'sending']);
});

test('fails an upload that stalls for 60 s', async () => {
  const phone = await createPhoneUploading(1);

  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);

  expect(listStatuses(phone)).toEqual(['failed']);
});

test('aborts an upload that stalls for 60 s', async () => {
  const phone = await createPhoneUploading(1);

  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);

  expect(phone.uploads[0].signal.aborted).toBe(true);
});

test('reuses a finished upload on Retry', async () => {
  const phone = await createPhoneUploading(1);
  phone.disconnect();
  await finishUploads(phone);
  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);
  await phone.connect();

  await retryLastEntry(phone);

  expect(listStoredKeys(phone)).toEqual(['1.jpg']);
});

test('uploads again on Retry when the finished upload has expired', async () => {
  const phone = await createPhoneUploading(1);
  phone.isDelayed = true;
  await finishUploads(phone);
  phone.context.socket.receiveFrame('message:status', {
    clientId: phone.listEntries()[0].clientId,
    status: 'failed',
    error: {code: 'attachment_not_found', isRetryable: false},
  });

  await retryLastEntry(phone);

  expect(phone.uploads).toHaveLength(1);
});

test('aborts the upload on Cancel', async () => {
  const phone = await createPhoneUploading(1);
  const [{clientId}] = phone.listEntries();

  phone.stores.outbox.getState().discardEntries([clientId]);

  expect(phone.uploads[0].signal.aborted).toBe(true);
});

test('deletes the copy of a file on Cancel', async () => {
  const phone = await createPhoneUploading(1);
  const [{clientId}] = phone.listEntries();

  phone.stores.outbox.getState().discardEntries([clientId]);

  expect(
    phone.context.services.fileSystem.deleteOutboxFile,
  ).toHaveBeenCalledWith(clientId);
});

test('keeps queued files at a forced sign-out', async () => {
  const phone = await createPhoneUploading(1);

  await phone.stores.outbox.getState().eraseFiles({keepOutbox: true});

  expect(
    phone.context.services.fileSystem.deleteOutboxFiles,
  ).not.toHaveBeenCalled();
});

test('resends a whole rejected album in order on Retry', async () => {
  const phone = await createPhoneUploading(2);
  const error = new ApiError({code: 'storage_full', status: 409});
  await failUpload(phone, error);
  await failUpload(phone, error);

  await retryLastEntry(phone);
  await finishUploads(phone);

  expect(listStoredKeys(phone)).toEqual(['1.jpg', '2.jpg']);
});
