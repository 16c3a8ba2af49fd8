import type { MotionSample } from '../../domain/detection/epoch';
import {
  createEpochAccumulator,
  type SampledEpoch,
} from '../../domain/detection/epoch-accumulator';
import { type Instant, SECOND_MS } from '../../domain/time/units';
import type { Adapters } from '../../ports/adapters';

const WATCHDOG_INTERVAL_MS = 5 * SECOND_MS;
/** Android unregisters the sensor when the activity pauses; a new subscription must follow that. */
const BACKGROUND_RESUBSCRIBE_DELAY_MS = SECOND_MS;

export interface MotionMonitor {
  /** Removes and returns the epochs that have ended by `now`. */
  takeClosedEpochs(now: Instant): SampledEpoch[];
  stop(): void;
}

interface MonitorOptions {
  firstEpochStartedAt: Instant;
  onSample(sample: MotionSample): void;
  onEpochClosed(): void;
}

/** Subscribes to the sensor, and subscribes again whenever its samples stop. */
export function startMotionMonitor(
  { clock, lifecycle, motionSensor }: Pick<Adapters, 'clock' | 'lifecycle' | 'motionSensor'>,
  { firstEpochStartedAt, onSample, onEpochClosed }: MonitorOptions,
): MotionMonitor {
  const closedEpochs: SampledEpoch[] = [];
  const accumulator = createEpochAccumulator(firstEpochStartedAt, (epoch) =>
    closedEpochs.push(epoch),
  );
  let hasReceivedSample = false;

  function handleSample(sample: MotionSample): void {
    hasReceivedSample = true;
    accumulator.addSample(sample);
    onSample(sample);
    if (closedEpochs.length > 0) onEpochClosed();
  }

  function checkSamples(): void {
    cancelWatchdog = clock.setTimer(checkSamples, WATCHDOG_INTERVAL_MS);
    if (hasReceivedSample) {
      hasReceivedSample = false;
      return;
    }
    unsubscribeSensor();
    unsubscribeSensor = motionSensor.subscribe(handleSample);
    accumulator.advanceTo(clock.getNow());
    if (closedEpochs.length > 0) onEpochClosed();
  }

  function resubscribeSensor(): void {
    hasReceivedSample = false;
    checkSamples();
  }

  let unsubscribeSensor = motionSensor.subscribe(handleSample);
  let cancelWatchdog = clock.setTimer(checkSamples, WATCHDOG_INTERVAL_MS);
  const unsubscribeLifecycle = lifecycle.subscribe((isInForeground) => {
    if (isInForeground) return;
    cancelWatchdog();
    cancelWatchdog = clock.setTimer(resubscribeSensor, BACKGROUND_RESUBSCRIBE_DELAY_MS);
  });

  return {
    takeClosedEpochs(now) {
      accumulator.advanceTo(now);
      return closedEpochs.splice(0);
    },
    stop() {
      cancelWatchdog();
      unsubscribeLifecycle();
      unsubscribeSensor();
    },
  };
}
