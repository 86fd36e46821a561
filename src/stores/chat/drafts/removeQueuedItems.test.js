import {CONVERSATION_ID} from '../testing/createFakeChatServer';
import {createTestPhone, flushPromises} from '../testing/createTestPhone';

jest.useFakeTimers();

const getDrafts = phone => phone.stores.drafts.getState();

const createLocalFile = name => ({uri: `file:///picked/${name}`, name});

/** Runs the drafts action `actionName`, and kills the app after its first cache write. */
const submitAndRelaunch = async (phone, actionName) => {
  await flushPromises();
  const {setItem} = phone.storage;
  jest.spyOn(phone.storage, 'setItem').mockImplementationOnce((key, value) => {
    setItem(key, value);
    return new Promise(() => {});
  });
  getDrafts(phone)[actionName](CONVERSATION_ID);
  await flushPromises();
  await phone.launch();
};

const createOfflinePhone = async () => {
  const phone = await createTestPhone({isOnline: false});
  await phone.relaunchOffline();
  return phone;
};

test('restores a text only in the outbox after a kill during its send', async () => {
  const phone = await createOfflinePhone();
  getDrafts(phone).setText(CONVERSATION_ID, 'Running late');

  await submitAndRelaunch(phone, 'submitDraft');

  expect(phone.listEntries()).toMatchObject([
    {content: {body: 'Running late'}},
  ]);
  expect(phone.getDraft().text).toBe('');
});

test('keeps a new draft that repeats a queued text', async () => {
  const phone = await createOfflinePhone();
  getDrafts(phone).setText(CONVERSATION_ID, 'Yes');
  await getDrafts(phone).submitDraft(CONVERSATION_ID);
  getDrafts(phone).setText(CONVERSATION_ID, 'Yes');

  await phone.relaunchOffline();

  expect(phone.getDraft().text).toBe('Yes');
});

test('keeps only the photos that were not queued before a kill', async () => {
  const phone = await createOfflinePhone();
  await getDrafts(phone).addImages(
    CONVERSATION_ID,
    ['1.jpg', '2.jpg'].map(createLocalFile),
  );

  await submitAndRelaunch(phone, 'submitImages');

  expect(phone.listEntries()).toMatchObject([{file: {name: '1.jpg'}}]);
  expect(phone.getDraft().images).toMatchObject([{name: '2.jpg'}]);
});

test('restores a recording only in the outbox after a kill during its send', async () => {
  const phone = await createOfflinePhone();
  await getDrafts(phone).saveRecording(CONVERSATION_ID, {
    file: createLocalFile('1.m4a'),
    durationSec: 3,
    waveform: [],
  });

  await submitAndRelaunch(phone, 'submitRecording');

  expect(phone.listEntries()).toMatchObject([{file: {name: '1.m4a'}}]);
  expect(phone.getDraft().recording).toBeNull();
});
