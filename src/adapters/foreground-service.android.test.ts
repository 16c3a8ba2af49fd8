import BackgroundService from 'react-native-background-actions';

import { createAndroidForegroundService } from './foreground-service.android';

jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

test('start starts a service of type health', async () => {
  await createAndroidForegroundService().start();

  expect(BackgroundService.start).toHaveBeenCalledWith(expect.any(Function), {
    taskName: 'sleepSession',
    taskTitle: 'Session in progress',
    taskDesc: 'Leave your phone on the mattress beside you.',
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    color: '#FFB86B',
    foregroundServiceType: ['health'],
  });
});

test('concurrent calls start the service once', async () => {
  const service = createAndroidForegroundService();

  await Promise.all([service.start(), service.start()]);

  expect(BackgroundService.start).toHaveBeenCalledTimes(1);
});

test('stop stops the service', async () => {
  await createAndroidForegroundService().stop();

  expect(BackgroundService.stop).toHaveBeenCalledTimes(1);
});

test('a stopped service can be started again', async () => {
  const service = createAndroidForegroundService();
  await service.start();
  await service.stop();

  await service.start();

  expect(BackgroundService.start).toHaveBeenCalledTimes(2);
});

test('isRunning is true only between start and stop', async () => {
  const service = createAndroidForegroundService();
  await service.start();
  const wasRunning = service.isRunning;

  await service.stop();

  expect([wasRunning, service.isRunning]).toEqual([true, false]);
});

test('a refused start can be retried', async () => {
  const service = createAndroidForegroundService();
  BackgroundService.start.mockRejectedValueOnce(new Error('Start not allowed'));
  await expect(service.start()).rejects.toThrow('Start not allowed');

  await service.start();

  expect(BackgroundService.start).toHaveBeenCalledTimes(2);
});
