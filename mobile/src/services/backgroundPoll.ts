import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'poll-notifications';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it from the entry module: the system starts the task without rendering a component. */
export function defineBackgroundPoll(runPoll: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, () =>
    runPoll().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export async function setBackgroundPollEnabled(isEnabled: boolean): Promise<void> {
  if (isEnabled) await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  else await BackgroundTask.unregisterTaskAsync(TASK_NAME);
}
