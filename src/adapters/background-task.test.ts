import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from './background-task';

jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('the task is registered at the shortest interval', async () => {
  await registerBackgroundTask(jest.fn());

  expect(registerTaskAsync).toHaveBeenCalledWith('maintenance', { minimumInterval: 15 });
});

test('the defined task calls runTask and reports success', async () => {
  const runTask = jest.fn();
  await registerBackgroundTask(runTask);
  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
  expect(runTask).toHaveBeenCalledTimes(1);
});
