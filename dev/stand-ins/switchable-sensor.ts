import { createAccelerometer } from '../../src/adapters/accelerometer';
import type { Instant } from '../../src/domain/time/units';
import type { Clock } from '../../src/ports/clock';
import type { MotionSensor } from '../../src/ports/motion-sensor';
import type { DevOptions } from '../dev-options';
import { createFakeMotionSensor } from '../fakes/fake-motion-sensor';
import { generateSample } from './motion-scenarios';

interface SwitchableSensorOptions {
  clock: Clock;
  getOptions(): DevOptions;
  /** When the user lay down, or null when no session is running. */
  getDetectionStartedAt(): Instant | null;
}

/**
 * Delivers the selected scenario or the phone's own samples. After a switch between the two, the
 * subscription falls silent, and the app's watchdog subscribes again.
 */
export function createSwitchableSensor({
  clock,
  getOptions,
  getDetectionStartedAt,
}: SwitchableSensorOptions): MotionSensor {
  const accelerometer = createAccelerometer(clock);
  const generator = createFakeMotionSensor(clock);
  const isRealSensorSelected = (): boolean => getOptions().motionSource === 'sensor';
  let subscribedAt = clock.getNow();

  generator.source = (timestampMs) => {
    const { motionSource } = getOptions();
    if (motionSource === 'sensor') return null;
    const startedAt = getDetectionStartedAt();
    if (startedAt !== null) return generateSample(motionSource, startedAt, timestampMs);
    // Outside a session, only the placement test subscribes.
    const scenarioId = motionSource === 'fallsAsleep' ? 'turnsOver' : motionSource;
    return generateSample(scenarioId, subscribedAt, timestampMs);
  };

  return {
    isAvailable: async () =>
      getOptions().isSensorPresent && (!isRealSensorSelected() || accelerometer.isAvailable()),
    subscribe(listener) {
      subscribedAt = clock.getNow();
      if (!isRealSensorSelected()) return generator.subscribe(listener);
      return accelerometer.subscribe((sample) => {
        if (isRealSensorSelected()) listener(sample);
      });
    },
  };
}
