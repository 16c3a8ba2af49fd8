import { BatteryState, getPowerStateAsync } from 'expo-battery';

import { battery } from './battery';

jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getPowerStateAsync: jest.fn(),
}));

test.each([
  ['CHARGING', true],
  ['FULL', true],
  ['UNPLUGGED', false],
  ['NOT_CHARGING', false],
])('in the state %s isCharging is %s', async (stateName, isCharging) => {
  getPowerStateAsync.mockResolvedValue({
    batteryLevel: 0.4,
    batteryState: BatteryState[stateName],
  });

  expect(await battery.getStatus()).toEqual({ level: 0.4, isCharging });
});

test('an unknown level is null', async () => {
  getPowerStateAsync.mockResolvedValue({ batteryLevel: -1, batteryState: BatteryState.UNKNOWN });

  expect((await battery.getStatus()).level).toBeNull();
});
