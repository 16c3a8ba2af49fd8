import { type Epoch, EPOCH_MS } from '../../src/domain/detection/epoch';
import { HOUR_MS, type Instant, MINUTE_MS } from '../../src/domain/time/units';
import type { SessionPlan } from './plan-sessions';
import type { SampleRandom } from './sample-random';

const ONSET_CONFIRMATION_MS = 10 * EPOCH_MS;
const SLEEP_CYCLE_MS = 90 * MINUTE_MS;
const MOVEMENT_PROBABILITY = 0.03;
/** The epoch counts of turning over and, rarely, of an awakening. */
const MOVEMENT_EPOCH_COUNTS = [1, 1, 1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 3, 3, 4, 10];
const UNKNOWN_INTERVAL_PROBABILITY = 0.08;

/** Movement until onset, then stillness with bursts that cluster at the end of each sleep cycle. */
export function generateEpochs(random: SampleRandom, plan: SessionPlan): Epoch[] {
  const { startedAt: sessionStartedAt, alarmFiredAt } = plan.fields;
  const wokeAt = alarmFiredAt ?? plan.endedAt;
  const onsetAt = plan.fields.onsetAt ?? wokeAt;
  const epochs: Epoch[] = [];
  let remainingMovementEpochCount = 0;

  for (let startedAt = sessionStartedAt; startedAt < wokeAt; startedAt += EPOCH_MS) {
    if (startedAt < onsetAt) {
      const settlingFraction = (onsetAt - startedAt) / (onsetAt - sessionStartedAt);
      epochs.push(createMovingEpoch(random, startedAt, 0.02 + 0.1 * settlingFraction));
    } else if (remainingMovementEpochCount > 0) {
      remainingMovementEpochCount--;
      epochs.push(createMovingEpoch(random, startedAt, 0.09));
    } else {
      epochs.push(createStillEpoch(random, startedAt));
      if (random.drawBoolean(plan.restlessness * getMovementProbability(startedAt - onsetAt))) {
        remainingMovementEpochCount = random.drawItem(MOVEMENT_EPOCH_COUNTS);
      }
    }
  }
  return plan.fields.type === 'night' ? dropUnknownInterval(random, epochs, onsetAt) : epochs;
}

function getMovementProbability(timeSinceOnsetMs: number): number {
  if (timeSinceOnsetMs < ONSET_CONFIRMATION_MS) return 0;
  return MOVEMENT_PROBABILITY * (1 + Math.cos((2 * Math.PI * timeSinceOnsetMs) / SLEEP_CYCLE_MS));
}

function dropUnknownInterval(random: SampleRandom, epochs: Epoch[], onsetAt: Instant): Epoch[] {
  if (!random.drawBoolean(UNKNOWN_INTERVAL_PROBABILITY)) return epochs;
  const fromAt = onsetAt + (1 + 2 * random.drawFraction()) * HOUR_MS;
  const toAt = fromAt + (0.5 + random.drawFraction()) * HOUR_MS;
  return epochs.filter(({ startedAt }) => startedAt < fromAt || startedAt >= toAt);
}

function createStillEpoch(random: SampleRandom, startedAt: Instant): Epoch {
  const activity = roundActivity(0.0022 + 0.0012 * random.drawFraction());
  return { startedAt, activity, twitchCount: Number(random.drawBoolean(0.03)), isStill: true };
}

function createMovingEpoch(random: SampleRandom, startedAt: Instant, maxActivity: number): Epoch {
  const activity = roundActivity(0.007 + maxActivity * random.drawFraction() ** 2);
  return { startedAt, activity, twitchCount: 0, isStill: false };
}

function roundActivity(activity: number): number {
  return Math.round(activity * 1e5) / 1e5;
}
