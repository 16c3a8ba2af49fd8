import { type Instant, SECOND_MS } from '../time/units';

/** The duration of the vibration that cues the user. */
export const CUE_MS = 600;
/** The cue and its reverberation in the mattress, which must not be measured as a turn. */
const CUE_EXCLUSION_MS = 2 * CUE_MS;

const PREPARING_MS = 8 * SECOND_MS;
// The detector needs 16 s of samples to measure an epoch.
const STILL_MS = 18 * SECOND_MS;
const TURNING_MS = 19 * SECOND_MS;

export const PLACEMENT_TEST_MS = PREPARING_MS + STILL_MS + TURNING_MS;

export const PLACEMENT_PHASE_NAMES = ['preparing', 'still', 'turning'] as const;
export type PlacementPhaseName = (typeof PLACEMENT_PHASE_NAMES)[number];

export interface PlacementPhase {
  name: PlacementPhaseName;
  startedAt: Instant;
  /** The samples from this instant until `endedAt` are measured. */
  measuredFromAt: Instant;
  endedAt: Instant;
}

export function getPlacementSchedule(
  startedAt: Instant,
): Record<PlacementPhaseName, PlacementPhase> {
  const stillAt = startedAt + PREPARING_MS;
  const turningAt = stillAt + STILL_MS;
  return {
    preparing: { name: 'preparing', startedAt, measuredFromAt: stillAt, endedAt: stillAt },
    still: { name: 'still', startedAt: stillAt, measuredFromAt: stillAt, endedAt: turningAt },
    turning: {
      name: 'turning',
      startedAt: turningAt,
      measuredFromAt: turningAt + CUE_EXCLUSION_MS,
      endedAt: turningAt + TURNING_MS,
    },
  };
}
