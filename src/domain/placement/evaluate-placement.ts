import { getBaseline, isStillActivity } from '../detection/baseline';
import { EPOCH_MS, type Sensitivity } from '../detection/epoch';
import type { SampledEpoch } from '../detection/epoch-accumulator';
import { measureEpoch } from '../detection/measure-epoch';

/** The detector's activity in each phase of the placement test, in g. */
export interface PlacementActivity {
  still: number;
  turn: number;
}

export type PlacementResult =
  | { outcome: 'felt'; activity: PlacementActivity; sensitivity: Sensitivity }
  | { outcome: 'notFelt' | 'unsteady'; activity: PlacementActivity }
  | { outcome: 'noSamples' | 'interrupted' };

/** The movements of someone settling are smaller than a full turn; this share stands for them. */
const SMALL_MOVEMENT_SHARE = 0.5;

const MOST_SENSITIVE_FIRST: Sensitivity[] = ['high', 'normal', 'low'];

/** Measures both phases as the detector measures an epoch, with the still phase as the baseline. */
export function evaluatePlacement(
  stillPhase: SampledEpoch,
  turnPhase: SampledEpoch,
): PlacementResult {
  const initialBaseline = getBaseline([], stillPhase.startedAt);
  const still = measureEpoch(stillPhase.startedAt, stillPhase.samples, initialBaseline);
  if (!still) return { outcome: 'noSamples' };
  const baseline = getBaseline([still], still.startedAt + EPOCH_MS);
  const turn = measureEpoch(turnPhase.startedAt, turnPhase.samples, baseline);
  if (!turn) return { outcome: 'noSamples' };

  const activity = { still: still.activity, turn: turn.activity };
  const sensitivity = suggestSensitivity(activity, baseline);
  if (sensitivity) return { outcome: 'felt', activity, sensitivity };
  const wasStill = isStillActivity(activity.still, baseline, 'high');
  return { outcome: wasStill ? 'notFelt' : 'unsteady', activity };
}

/** Normal if it would also detect a small movement; else the most sensitive one that works. */
function suggestSensitivity(activity: PlacementActivity, baseline: number): Sensitivity | null {
  function canDistinguish(movementActivity: number, sensitivity: Sensitivity): boolean {
    return (
      isStillActivity(activity.still, baseline, sensitivity) &&
      !isStillActivity(movementActivity, baseline, sensitivity)
    );
  }

  if (canDistinguish(activity.turn * SMALL_MOVEMENT_SHARE, 'normal')) return 'normal';
  return MOST_SENSITIVE_FIRST.find((level) => canDistinguish(activity.turn, level)) ?? null;
}
