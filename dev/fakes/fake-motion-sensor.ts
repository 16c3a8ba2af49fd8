import type { Clock } from '../../src/ports/clock';
import type { MotionSensor } from '../../src/ports/motion-sensor';
import { type MotionSource, STILL } from './motion-sources';

export interface FakeMotionSensor extends MotionSensor {
  source: MotionSource;
  isPresent: boolean;
  sampleIntervalMs: number;
  /** The samples of each such interval are delivered together, which saves timers. */
  batchIntervalMs: number;
  /** Ends delivery to the current subscribers without notice, as Android does in the background. */
  interrupt(): void;
  getSubscriberCount(): number;
}

export function createFakeMotionSensor(clock: Clock): FakeMotionSensor {
  const subscriptions = new Set<{ cancelTimer: () => void }>();

  const sensor: FakeMotionSensor = {
    source: STILL,
    isPresent: true,
    sampleIntervalMs: 100,
    batchIntervalMs: 500,
    isAvailable: async () => sensor.isPresent,
    subscribe(listener) {
      let sampledAt = clock.getNow();
      function deliverBatch(): void {
        subscription.cancelTimer = clock.setTimer(deliverBatch, sensor.batchIntervalMs);
        for (
          const now = clock.getNow();
          sampledAt < now && subscriptions.has(subscription);
          sampledAt += sensor.sampleIntervalMs
        ) {
          const sample = sensor.source(sampledAt);
          if (sample) listener(sample);
        }
      }
      const subscription = { cancelTimer: clock.setTimer(deliverBatch, sensor.batchIntervalMs) };
      subscriptions.add(subscription);
      return () => {
        subscription.cancelTimer();
        subscriptions.delete(subscription);
      };
    },
    interrupt() {
      subscriptions.forEach(({ cancelTimer }) => cancelTimer());
      subscriptions.clear();
    },
    getSubscriberCount: () => subscriptions.size,
  };
  return sensor;
}
