import type { Instant } from '../time/units';
import { EPOCH_MS, type MotionSample } from './epoch';

/** The samples of one epoch, oldest first. */
export interface SampledEpoch {
  startedAt: Instant;
  samples: readonly MotionSample[];
}

export interface EpochAccumulator {
  addSample(sample: MotionSample): void;
  /** Closes the open epoch if it has ended by `now`, since its next sample may never arrive. */
  advanceTo(now: Instant): void;
}

/**
 * Cuts samples into epochs by timestamp, and holds the open epoch only. An epoch without samples
 * is not reported.
 */
export function createEpochAccumulator(
  firstEpochStartedAt: Instant,
  onEpochClosed: (epoch: SampledEpoch) => void,
): EpochAccumulator {
  let startedAt = firstEpochStartedAt;
  let endedAt = startedAt + EPOCH_MS;
  let samples: MotionSample[] = [];

  function advanceTo(now: Instant): void {
    if (now < endedAt) return;
    const closedEpoch = { startedAt, samples };
    startedAt += Math.floor((now - startedAt) / EPOCH_MS) * EPOCH_MS;
    endedAt = startedAt + EPOCH_MS;
    samples = [];
    if (closedEpoch.samples.length > 0) onEpochClosed(closedEpoch);
  }

  function addSample(sample: MotionSample): void {
    const { timestampMs } = sample;
    if (timestampMs >= endedAt) advanceTo(timestampMs);
    // A sample precedes the open epoch after the system clock has been set back.
    if (timestampMs >= startedAt) samples.push(sample);
  }

  return { addSample, advanceTo };
}
