import type { Instant } from '../time/units';
import { getBaseline, getRecentEpochs, isStillActivity } from './baseline';
import { type Epoch, EPOCH_MS, type MotionSample, type Sensitivity } from './epoch';
import { createEpochAccumulator, type SampledEpoch } from './epoch-accumulator';
import { measureEpoch } from './measure-epoch';

export const ONSET_STILL_EPOCH_COUNT = 10;
/** One more than the still epochs required, so one non-still epoch is tolerated and two are not. */
export const ONSET_WINDOW_EPOCH_COUNT = ONSET_STILL_EPOCH_COUNT + 1;

export interface Detection {
  /** The known epochs, oldest first. */
  epochs: readonly Epoch[];
  onsetAt: Instant | null;
  /** Progress toward onset, from 0 to `ONSET_STILL_EPOCH_COUNT`. */
  stillEpochCount: number;
}

interface DetectionOptions {
  sensitivity: Sensitivity;
  /** Epochs that started earlier cannot confirm onset. */
  detectionStartedAt: Instant;
}

/** Returns `detection` after one more epoch; the same object when that epoch is unknown. */
export function addEpoch(
  detection: Detection,
  { startedAt, samples }: SampledEpoch,
  options: DetectionOptions,
): Detection {
  const measurement = measureEpoch(startedAt, samples, getBaseline(detection.epochs, startedAt));
  if (!measurement) return detection;

  const endedAt = startedAt + EPOCH_MS;
  const epochs = detection.epochs.concat({ ...measurement, isStill: false });
  const baseline = getBaseline(epochs, endedAt);
  // Before onset, the whole window is classified again, because the baseline is still converging.
  const windowSize = detection.onsetAt === null ? ONSET_WINDOW_EPOCH_COUNT : 1;
  const windowEpochs = getRecentEpochs(epochs, endedAt, windowSize).map((epoch) => {
    const isStill = isStillActivity(epoch.activity, baseline, options.sensitivity);
    return isStill === epoch.isStill ? epoch : { ...epoch, isStill };
  });
  epochs.splice(-windowEpochs.length, windowEpochs.length, ...windowEpochs);
  if (detection.onsetAt !== null) return { ...detection, epochs };

  const stillEpochs = windowEpochs.filter(
    (epoch) => epoch.isStill && epoch.startedAt >= options.detectionStartedAt,
  );
  return {
    epochs,
    onsetAt: stillEpochs.length >= ONSET_STILL_EPOCH_COUNT ? stillEpochs[0]!.startedAt : null,
    stillEpochCount: countRunEpochs(stillEpochs, endedAt),
  };
}

/** Counts back from `endedAt` through `stillEpochs`, up to the second epoch that is not still. */
function countRunEpochs(stillEpochs: readonly Epoch[], endedAt: Instant): number {
  const runEpochs = stillEpochs.filter((epoch, index) => {
    const elapsedEpochCount = (endedAt - epoch.startedAt) / EPOCH_MS;
    return elapsedEpochCount - (stillEpochs.length - index) <= 1;
  });
  return Math.min(runEpochs.length, ONSET_STILL_EPOCH_COUNT);
}

/** Runs the detector over a whole recording that starts at `startedAt`. */
export function replaySamples(
  samples: readonly MotionSample[],
  startedAt: Instant,
  sensitivity: Sensitivity,
): Detection {
  let detection: Detection = { epochs: [], onsetAt: null, stillEpochCount: 0 };
  const accumulator = createEpochAccumulator(startedAt, (epoch) => {
    detection = addEpoch(detection, epoch, { sensitivity, detectionStartedAt: startedAt });
  });
  samples.forEach(accumulator.addSample);
  accumulator.advanceTo((samples.at(-1)?.timestampMs ?? startedAt) + EPOCH_MS);
  return detection;
}
