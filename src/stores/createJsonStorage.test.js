import {Buffer} from 'node:buffer';
import {createMemoryStorage} from '../testing/createTestContext';
import {createJsonStorage, serializeValue} from './createJsonStorage';

const ANDROID_READ_LIMIT_BYTES = 2000000;
const LONG_TEXT = '請'.repeat(1000000);

let storage;

const writeValue = (value, jsonStorage = createJsonStorage(storage)) =>
  jsonStorage.writeJson('key', serializeValue(value));

const readValue = () => createJsonStorage(storage).readValue('key');

const listStoredTexts = async () =>
  Promise.all((await storage.getAllKeys()).map(storage.getItem));

beforeEach(() => {
  storage = createMemoryStorage();
});

test('reads an item of format 1', async () => {
  await storage.setItem('key', '{"version":1,"value":["queued"]}');

  expect(await readValue()).toEqual(['queued']);
});

test('reads back a long value', async () => {
  await writeValue(LONG_TEXT);

  expect(await readValue()).toBe(LONG_TEXT);
});

test('stores nothing that Android cannot read', async () => {
  await writeValue(LONG_TEXT);

  const byteCounts = (await listStoredTexts()).map(text =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_READ_LIMIT_BYTES);
});

test.each(['', 'a'])(
  'keeps surrogate pairs whole after the prefix %j',
  async prefix => {
    await writeValue(prefix + '👍'.repeat(300000));

    const texts = await listStoredTexts();
    expect(texts.every(text => text.isWellFormed())).toBe(true);
  },
);

test('keeps the previous value when a chunk cannot be written', async () => {
  await writeValue(LONG_TEXT);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(writeValue(`new ${LONG_TEXT}`)).rejects.toThrow('disk full');

  expect(await readValue()).toBe(LONG_TEXT);
});

test('removes the chunks of a value that is replaced after a restart', async () => {
  await writeValue(LONG_TEXT);
  const jsonStorage = createJsonStorage(storage);
  await jsonStorage.readValue('key');

  await writeValue('short', jsonStorage);

  expect(await storage.getAllKeys()).toEqual(['key']);
});

test('removes the chunks of a removed value', async () => {
  const jsonStorage = createJsonStorage(storage);
  await writeValue(LONG_TEXT, jsonStorage);

  await jsonStorage.removeValue('key');

  expect(await storage.getAllKeys()).toEqual([]);
});

test('removes the chunks of a value that was not read since a restart', async () => {
  await writeValue(LONG_TEXT);

  await createJsonStorage(storage).removeValue('key');

  expect(await storage.getAllKeys()).toEqual([]);
});

test('removes the chunks of an interrupted write at the next write', async () => {
  await storage.setItem('key:chunk:interrupted', '{"version":1');

  await writeValue('short');

  expect(await storage.getAllKeys()).toEqual(['key']);
});

test('leaves no chunk of a write that fails', async () => {
  const {setItem} = storage;
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(writeValue(LONG_TEXT)).rejects.toThrow('disk full');

  expect(await storage.getAllKeys()).toEqual([]);
});
