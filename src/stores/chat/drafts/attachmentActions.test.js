import {CONVERSATION_ID} from '../testing/createFakeChatServer';
import {createTestPhone} from '../testing/createTestPhone';

jest.useFakeTimers();

const PICKED_IMAGES = ['1.jpg', '2.jpg'].map(name => ({
  uri: `file:///picked/${name}`,
  name,
}));

const getDrafts = phone => phone.stores.drafts.getState();

const createPhoneWithImages = async () => {
  const phone = await createTestPhone();
  await getDrafts(phone).addImages(CONVERSATION_ID, PICKED_IMAGES);
  return phone;
};

const failSecondCopy = phone =>
  phone.context.services.fileSystem.saveOutboxFile
    .mockImplementationOnce(async id => phone.storedFileIds.add(id))
    .mockRejectedValueOnce(new Error('disk full'));

test('keeps picked photos after the app is killed', async () => {
  const phone = await createPhoneWithImages();
  const [firstId, secondId] = phone.storedFileIds;

  await phone.launch();

  expect(phone.getDraft().images).toMatchObject([
    {name: '1.jpg', uri: `file:///launch-2/${firstId}`},
    {name: '2.jpg', uri: `file:///launch-2/${secondId}`},
  ]);
});

test('does not restore photos that were sent', async () => {
  const phone = await createPhoneWithImages();
  await getDrafts(phone).submitImages(CONVERSATION_ID);

  await phone.launch();

  expect(phone.getDraft().images).toEqual([]);
});

test('keeps only the copies of the outbox after a send', async () => {
  const phone = await createPhoneWithImages();

  await getDrafts(phone).submitImages(CONVERSATION_ID);

  expect([...phone.storedFileIds]).toEqual(
    phone.listEntries().map(({clientId}) => clientId),
  );
});

test('keeps the photos when they cannot be queued', async () => {
  const phone = await createPhoneWithImages();
  failSecondCopy(phone);

  await expect(getDrafts(phone).submitImages(CONVERSATION_ID)).rejects.toThrow(
    'disk full',
  );

  expect(phone.getDraft().images).toHaveLength(2);
});

test('leaves no file behind when one of the photos cannot be copied', async () => {
  const phone = await createTestPhone();
  failSecondCopy(phone);

  await expect(
    getDrafts(phone).addImages(CONVERSATION_ID, PICKED_IMAGES),
  ).rejects.toThrow('disk full');

  expect(phone.storedFileIds.size).toBe(0);
});

test('deletes the file of a removed photo', async () => {
  const phone = await createPhoneWithImages();
  const [first, second] = phone.getDraft().images;

  await getDrafts(phone).removeImages(CONVERSATION_ID, [first]);

  expect([...phone.storedFileIds]).toEqual([second.id]);
});

test('deletes the files of drafts at a forced sign-out', async () => {
  const phone = await createPhoneWithImages();

  await getDrafts(phone).eraseFiles({keepOutbox: true});

  expect(phone.storedFileIds.size).toBe(0);
});
