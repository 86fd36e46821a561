import {createSerialQueue} from './createSerialQueue';

test('runs an operation after the previous one fails', async () => {
  const enqueueOperation = createSerialQueue();
  const error = new Error('write failed');

  const results = await Promise.allSettled([
    enqueueOperation(() => Promise.reject(error)),
    enqueueOperation(() => 'saved'),
  ]);

  expect(results).toEqual([
    {status: 'rejected', reason: error},
    {status: 'fulfilled', value: 'saved'},
  ]);
});
