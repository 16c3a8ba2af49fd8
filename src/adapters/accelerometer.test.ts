import { Accelerometer } from 'expo-sensors';

import { createAccelerometer } from './accelerometer';

jest.mock('expo-sensors', () => ({
  Accelerometer: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

const sensor = createAccelerometer({ getNow: () => 1234 });

beforeEach(() => jest.clearAllMocks());

test('isAvailable reports a missing sensor', async () => {
  Accelerometer.isAvailableAsync.mockResolvedValue(false);

  expect(await sensor.isAvailable()).toBe(false);
});

test('subscribe requests a sample every 100 ms', () => {
  sensor.subscribe(jest.fn());

  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(100);
});

test('a sample is stamped with the injected clock', () => {
  const listener = jest.fn();
  sensor.subscribe(listener);

  Accelerometer.addListener.mock.lastCall[0]({ x: 0.1, y: 0.2, z: 1, timestamp: 98.7 });

  expect(listener).toHaveBeenCalledWith({ timestampMs: 1234, x: 0.1, y: 0.2, z: 1 });
});

test('unsubscribing removes the native listener', () => {
  const unsubscribe = sensor.subscribe(jest.fn());

  unsubscribe();

  expect(Accelerometer.addListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
});
