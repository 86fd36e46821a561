import {createMemoryStorage} from '../testing/createTestContext';
import {createCache} from './createCache';

const LONG_TEXT = 'a'.repeat(3000000);

test('reads back a written value', async () => {
  const cache = createCache(createMemoryStorage(), 'ben');

  cache.writeItem('drafts', {text: 'Hello'});

  expect(await cache.readItem('drafts')).toEqual({text: 'Hello'});
});

test('hides one user’s items from another', async () => {
  const storage = createMemoryStorage();

  await createCache(storage, 'ben').writeItem('outbox', ['queued']);

  expect(await createCache(storage, 'mei').readItem('outbox')).toBeNull();
});

test('keeps only the outbox when erased with keepOutbox', async () => {
  const cache = createCache(createMemoryStorage(), 'ben');
  cache.writeItem('outbox', ['queued']);
  cache.writeItem('drafts', {});

  await cache.eraseItems({keepOutbox: true});

  expect(await cache.listKeys()).toEqual(['outbox']);
});

test('keeps a long outbox whole when erased with keepOutbox', async () => {
  const cache = createCache(createMemoryStorage(), 'ben');
  cache.writeItem('outbox', LONG_TEXT);

  await cache.eraseItems({keepOutbox: true});

  expect(await cache.readItem('outbox')).toBe(LONG_TEXT);
});

test('erases the chunks of a long item', async () => {
  const storage = createMemoryStorage();
  const cache = createCache(storage, 'ben');
  cache.writeItem('colleagues', LONG_TEXT);

  await cache.eraseItems({keepOutbox: false});

  expect(await storage.getAllKeys()).toEqual([]);
});

test('lists a long item under one key', async () => {
  const cache = createCache(createMemoryStorage(), 'ben');

  cache.writeItem('colleagues', LONG_TEXT);

  expect(await cache.listKeys()).toEqual(['colleagues']);
});

test('drops a write that arrives after erasure', async () => {
  const cache = createCache(createMemoryStorage(), 'ben');
  await cache.eraseItems({keepOutbox: false});

  await cache.writeItem('drafts', {});

  expect(await cache.listKeys()).toEqual([]);
});

test('runs later operations after a failed write', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  const cache = createCache(storage, 'ben');
  await expect(cache.writeItem('drafts', 1)).rejects.toThrow('disk full');

  await cache.writeItem('drafts', 2);

  expect(await cache.readItem('drafts')).toBe(2);
});
