import type { MotionSample } from '../../domain/detection/epoch';
import { createEmitter } from '../emitter';

const REPORT_INTERVAL_MS = 500;

/** Feeds the movement indicator. It has no part in detection, and does no work without a listener. */
export interface MovementMeter {
  addSample(sample: MotionSample): void;
  /** Reports the largest change between two consecutive samples, in g, at most twice a second. */
  subscribe(listener: (movement: number) => void): () => void;
}

export function createMovementMeter(): MovementMeter {
  const reports = createEmitter<number>();
  let previous: MotionSample | null = null;
  let reportedAt = 0;
  let movement = 0;

  return {
    subscribe: reports.subscribe,
    addSample(sample) {
      if (!reports.hasListeners()) {
        previous = null;
        return;
      }
      if (previous) {
        movement = Math.max(
          movement,
          Math.hypot(sample.x - previous.x, sample.y - previous.y, sample.z - previous.z),
        );
      }
      previous = sample;
      if (Math.abs(sample.timestampMs - reportedAt) < REPORT_INTERVAL_MS) return;
      reports.emit(movement);
      reportedAt = sample.timestampMs;
      movement = 0;
    },
  };
}
