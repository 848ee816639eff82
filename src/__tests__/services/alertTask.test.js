import '../support/mockDevelopmentBuild';

import { BackgroundTaskResult, BackgroundTaskStatus } from 'expo-background-task';
import nativeBackgroundTask from 'expo-background-task/build/ExpoBackgroundTaskModule';
import nativeTaskManager from 'expo-task-manager/build/ExpoTaskManager';
import { DeviceEventEmitter } from 'react-native';

import { createFakeLogger } from '../../../dev/fakeLogger';
import { createAlertTask, defineAlertTask } from '../../services/alertTask';

function defineTask(checkFeed = async () => {}) {
  defineAlertTask({ pushRelay: { checkFeed }, logger: createFakeLogger() });
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeBackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
});

test('registers the task with the 15-minute interval', async () => {
  defineTask();
  nativeTaskManager.isTaskRegisteredAsync.mockResolvedValue(false);

  await createAlertTask().schedule();

  expect(nativeBackgroundTask.registerTaskAsync).toHaveBeenCalledWith('check-alerts', {
    minimumInterval: 15,
  });
});

test('unregisters the task', async () => {
  nativeTaskManager.isTaskRegisteredAsync.mockResolvedValue(true);

  await createAlertTask().cancel();

  expect(nativeBackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('check-alerts');
});

test.each([
  ['succeeds', () => Promise.resolve(), BackgroundTaskResult.Success],
  ['fails', () => Promise.reject(new Error('HTTP 500')), BackgroundTaskResult.Failed],
])('tells the OS when the check %s', async (description, checkFeed, result) => {
  defineTask(checkFeed);

  DeviceEventEmitter.emit(nativeTaskManager.EVENT_NAME, {
    executionInfo: { eventId: 'event-1', taskName: 'check-alerts' },
  });
  await new Promise(setImmediate);

  expect(nativeTaskManager.notifyTaskFinishedAsync).toHaveBeenCalledWith('check-alerts', {
    eventId: 'event-1',
    result,
  });
});
