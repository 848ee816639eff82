import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'check-alerts';
// The shortest interval that the OS accepts. The library's default is 12 hours.
const MINIMUM_INTERVAL_MINUTES = 15;

export function createAlertTask() {
  return {
    schedule: () =>
      BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
    cancel: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
  };
}

/** Must run at module scope: the OS can start the task without mounting any component. */
export function defineAlertTask({ pushRelay, logger }) {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await pushRelay.checkFeed();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      logger.warn(`Background task ${TASK_NAME} failed: ${error.message}`);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}
