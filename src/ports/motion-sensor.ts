import type { MotionSample } from '../domain/detection/epoch';

export interface MotionSensor {
  isAvailable(): Promise<boolean>;
  /**
   * Delivers samples at about 10 Hz, with `timestampMs` on the `Clock` time base. Returns a
   * function that unsubscribes. Delivery can stop without notice; subscribing again restarts it.
   */
  subscribe(listener: (sample: MotionSample) => void): () => void;
}
