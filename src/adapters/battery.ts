import { BatteryState, getPowerStateAsync } from 'expo-battery';

import type { Battery } from '../ports/battery';

export const battery: Battery = {
  async getStatus() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    return {
      // expo-battery reports an unknown level as -1.
      level: batteryLevel < 0 ? null : batteryLevel,
      isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
    };
  },
};
