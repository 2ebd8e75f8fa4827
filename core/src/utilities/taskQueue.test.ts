import { expect, test } from 'vitest';

import { createTaskQueue } from './taskQueue';

test('a task starts after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  let count = 0;
  const incrementCount = async () => (count = (await Promise.resolve(count)) + 1);

  expect(await Promise.all([enqueueTask(incrementCount), enqueueTask(incrementCount)])).toEqual([1, 2]);
});

test('a rejected task does not block the next one', async () => {
  const enqueueTask = createTaskQueue();
  await expect(enqueueTask(() => Promise.reject(new Error('Task failed')))).rejects.toThrow('Task failed');

  expect(await enqueueTask(async () => 'result')).toBe('result');
});
