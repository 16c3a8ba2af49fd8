import { Accelerometer } from 'expo-sensors';

import type { Clock } from '../ports/clock';
import type { MotionSensor } from '../ports/motion-sensor';

const SAMPLE_INTERVAL_MS = 100;

/**
 * Samples are stamped with `clock`, because the sensor's own timestamp has no fixed origin.
 *
 * Android unregisters the sensor when the activity pauses, and expo-sensors registers it again
 * when its listener count goes from 0 to 1. A restart therefore needs every subscriber to
 * unsubscribe first.
 */
export function createAccelerometer(clock: Clock): MotionSensor {
  return {
    isAvailable: () => Accelerometer.isAvailableAsync(),
    subscribe(listener) {
      Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      const subscription = Accelerometer.addListener(({ x, y, z }) =>
        listener({ timestampMs: clock.getNow(), x, y, z }),
      );
      return () => subscription.remove();
    },
  };
}
