import {createMemoryStorage} from '../testing/createTestContext';
import {createCache} from './createCache';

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
