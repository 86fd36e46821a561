import {MAX_RECORDING_MS} from '../../utils/chat/limits';
import {MIN_RECORDING_MS} from './recordingStore';
import {CONVERSATION_ID} from './testing/createFakeChatServer';
import {createTestPhone, flushPromises} from './testing/createTestPhone';

jest.useFakeTimers();

const getRecording = phone => phone.stores.recording.getState();
const getPreview = phone => phone.getDraft().recording;

const createPhoneRecording = async durationMs => {
  const phone = await createTestPhone();
  await getRecording(phone).startRecording(CONVERSATION_ID);
  const [{onProgress}] =
    phone.context.services.audioRecorder.start.mock.lastCall;
  onProgress({durationMs, level: 0.5});
  await flushPromises();
  return phone;
};

test('keeps 40 s in the preview, unsent, when a call interrupts the recording', async () => {
  const phone = await createPhoneRecording(40000);

  await getRecording(phone).interruptRecording();

  expect(getPreview(phone).durationSec).toBe(40);
  expect(phone.listEntries()).toEqual([]);
});

test('opens the preview when the app leaves the foreground', async () => {
  const phone = await createPhoneRecording(5000);
  const [handleActivityChange] =
    phone.context.services.appState.subscribe.mock.lastCall;

  await handleActivityChange(false);

  expect(getPreview(phone).durationSec).toBe(5);
});

test('opens the preview at 5 minutes', async () => {
  const phone = await createPhoneRecording(MAX_RECORDING_MS + 900);

  expect(getPreview(phone).durationSec).toBe(300);
});

test('keeps nothing of a tap', async () => {
  const phone = await createPhoneRecording(MIN_RECORDING_MS - 1);

  await getRecording(phone).finishRecording();

  expect(getPreview(phone)).toBeNull();
});

test('queues a previewed recording with its duration', async () => {
  const phone = await createPhoneRecording(18000);
  await getRecording(phone).finishRecording();

  await phone.stores.drafts.getState().submitRecording(CONVERSATION_ID);

  expect(phone.listEntries()).toMatchObject([
    {content: {kind: 'audio', durationSec: 18}},
  ]);
});

test('deletes the files of a discarded recording', async () => {
  const phone = await createPhoneRecording(18000);
  await getRecording(phone).finishRecording();

  await phone.stores.drafts.getState().discardRecording(CONVERSATION_ID);

  expect(phone.context.services.fileSystem.deleteFile).toHaveBeenCalledWith(
    'file:///recording.m4a',
  );
  expect(phone.storedFileIds.size).toBe(0);
});

test('keeps the preview after the app is killed', async () => {
  const phone = await createPhoneRecording(18000);
  await getRecording(phone).finishRecording();
  const [fileId] = phone.storedFileIds;

  await phone.launch();

  expect(getPreview(phone)).toMatchObject({
    durationSec: 18,
    file: {uri: `file:///launch-2/${fileId}`},
  });
});

test('stores no recording that a sign-out interrupts', async () => {
  const phone = await createPhoneRecording(18000);

  phone.context.dispose();
  await flushPromises();

  expect(phone.storedFileIds.size).toBe(0);
});

test('stores a recording under its extension', async () => {
  const phone = await createPhoneRecording(18000);

  await getRecording(phone).finishRecording();

  expect(getPreview(phone).file.uri).toMatch(/\.m4a$/);
});
