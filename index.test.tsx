import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { registerBackgroundTask } from './src/adapters/background-task';
import { registerNotificationHandler } from './src/adapters/platform-adapters';
import { createServices } from './src/services/create-services';
import './index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-background-actions', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('./src/adapters/background-task', () => ({ registerBackgroundTask: jest.fn() }));
jest.mock('./src/adapters/platform-adapters', () => ({
  ...jest.requireActual('./src/adapters/platform-adapters'),
  registerNotificationHandler: jest.fn(),
}));
jest.mock('./src/app', () => ({ App: () => null }));
jest.mock('./src/services/create-services', () => ({
  createServices: jest.fn(() => ({
    handleNotificationEvent: jest.fn(),
    runBackgroundTask: jest.fn(),
  })),
}));

const services = createServices.mock.results[0].value;

test("the services receive the current platform's scheduler", () => {
  const [{ scheduler }] = createServices.mock.lastCall;

  expect(scheduler.platform).toBe(Platform.OS);
});

test('a notification event reaches the services with no view mounted', async () => {
  const [handleEvent] = registerNotificationHandler.mock.lastCall;

  await handleEvent('stopPressed');

  expect(services.handleNotificationEvent).toHaveBeenCalledWith('stopPressed');
});

test('the background task reaches the services with no view mounted', async () => {
  const [runTask] = registerBackgroundTask.mock.lastCall;

  await runTask();

  expect(services.runBackgroundTask).toHaveBeenCalledTimes(1);
});

test('the root component passes the services to App', () => {
  const [Root] = registerRootComponent.mock.lastCall;

  expect(Root().props.services).toBe(services);
});
