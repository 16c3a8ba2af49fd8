import { type Epoch, EPOCH_MS } from '../detection/epoch';
import { type Instant, MINUTE_MS } from '../time/units';
import type { CompletedSession, Session } from './session';

const MIN_OBSERVED_FRACTION = 0.5;
const MAX_UNKNOWN_MIN_BEFORE_ONSET = 5;

type Metrics = Pick<Session, 'latencyMin' | 'asleepMin' | 'efficiency'>;

/**
 * Returns `session` as completed at `endedAt`, with its wake time and metrics derived from its
 * times. Only a session whose source is `sensor` reads `epochs`.
 */
export function completeSession(
  session: Session,
  endedAt: Instant,
  epochs: readonly Epoch[],
): CompletedSession {
  const { alarmFiredAt, startedAt } = session;
  // A corrected start or onset can lie after the ring, which then no longer marks the wake time.
  const isWokenByAlarm = alarmFiredAt !== null && alarmFiredAt > (session.onsetAt ?? startedAt);
  const wokeAt = isWokenByAlarm ? Math.min(alarmFiredAt, endedAt) : endedAt;
  const metrics =
    session.source === 'sensor'
      ? measureMetrics(session, wokeAt, epochs)
      : estimateMetrics(session, wokeAt);
  return { ...session, ...metrics, state: 'completed', wokeAt, endedAt };
}

function measureMetrics(
  { startedAt, onsetAt }: Session,
  wokeAt: Instant,
  epochs: readonly Epoch[],
): Metrics {
  const latencyMin = onsetAt === null ? null : measureLatencyMin(startedAt, onsetAt, epochs);
  const observedMin = sumCoveredMin(epochs, startedAt, wokeAt);
  if (observedMin === 0 || observedMin < getElapsedMin(startedAt, wokeAt) * MIN_OBSERVED_FRACTION) {
    return { latencyMin, asleepMin: null, efficiency: null };
  }
  const stillEpochs = epochs.filter((epoch) => epoch.isStill);
  const asleepMin = onsetAt === null ? 0 : sumCoveredMin(stillEpochs, onsetAt, wokeAt);
  return { latencyMin, asleepMin, efficiency: Math.min(1, asleepMin / observedMin) };
}

function measureLatencyMin(
  startedAt: Instant,
  onsetAt: Instant,
  epochs: readonly Epoch[],
): number | null {
  const latencyMin = getElapsedMin(startedAt, onsetAt);
  const unknownMin = latencyMin - sumCoveredMin(epochs, startedAt, onsetAt);
  return unknownMin > MAX_UNKNOWN_MIN_BEFORE_ONSET ? null : latencyMin;
}

function estimateMetrics(
  { startedAt, onsetAt, importedAsleepMin }: Session,
  wokeAt: Instant,
): Metrics {
  const latencyMin = onsetAt === null ? null : getElapsedMin(startedAt, onsetAt);
  if (onsetAt === null && importedAsleepMin === null) {
    return { latencyMin, asleepMin: null, efficiency: null };
  }
  const maxAsleepMin = getElapsedMin(onsetAt ?? startedAt, wokeAt);
  const asleepMin = Math.min(importedAsleepMin ?? maxAsleepMin, maxAsleepMin);
  return { latencyMin, asleepMin, efficiency: asleepMin / getElapsedMin(startedAt, wokeAt) };
}

/** Minutes between `fromAt` and `toAt` that `epochs` cover. */
function sumCoveredMin(epochs: readonly Epoch[], fromAt: Instant, toAt: Instant): number {
  let coveredMs = 0;
  for (const { startedAt } of epochs) {
    coveredMs += Math.max(0, Math.min(startedAt + EPOCH_MS, toAt) - Math.max(startedAt, fromAt));
  }
  return coveredMs / MINUTE_MS;
}

function getElapsedMin(fromAt: Instant, toAt: Instant): number {
  return (toAt - fromAt) / MINUTE_MS;
}
