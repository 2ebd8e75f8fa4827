import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { defineBackgroundPoll, setBackgroundPollEnabled } from './backgroundPoll';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineTask(runPoll: () => Promise<void> = jest.fn()) {
  defineBackgroundPoll(runPoll);
  const [name, executor] = jest.mocked(TaskManager.defineTask).mock.lastCall ?? [];
  return { name, runTask: executor as () => Promise<unknown> };
}

test.each([
  ['success', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('Network Error'))],
])('reports the result %s to the system', async (expectedResult, runPoll) => {
  expect(await defineTask(runPoll).runTask()).toBe(expectedResult);
});

test('registers the defined task at the shortest interval that the system allows', async () => {
  const { name } = defineTask();

  await setBackgroundPollEnabled(true);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

test('unregisters the defined task', async () => {
  const { name } = defineTask();

  await setBackgroundPollEnabled(false);

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(name);
});
