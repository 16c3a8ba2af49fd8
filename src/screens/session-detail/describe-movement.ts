import { joinSentences } from '../../domain/history/describe-session';
import { type Interval, type MovementBin, sumDurationMin } from '../../domain/history/movement';
import type { CompletedSession } from '../../domain/sessions/session';
import { formatCount, formatDuration } from '../../domain/time/format-duration';
import { MINUTE_MS } from '../../domain/time/units';
import type { SessionClock } from '../../hooks/use-session-clock';

export interface Movement {
  bins: MovementBin[];
  unknownIntervals: Interval[];
  /** Null where they are not counted: in a nap, and without measured sleep. */
  awakenings: Interval[] | null;
}

/** What a screen reader speaks in place of the chart. */
export function summarizeMovement(
  { startedAt, onsetAt, wokeAt }: CompletedSession,
  { bins, unknownIntervals, awakenings }: Movement,
  { formatTime }: SessionClock,
): string {
  const movingMin = bins.reduce((sum, bin) => sum + bin.movingMin, 0);
  return joinSentences([
    `Movement from ${formatTime(startedAt)} to ${formatTime(wokeAt)}.`,
    onsetAt !== null && `Fell asleep at ${formatTime(onsetAt)}.`,
    `Moving for ${formatDuration(movingMin)} in all.`,
    awakenings && `${formatCount(awakenings.length, 'awakening')}.`,
    unknownIntervals.length > 0 &&
      `No data for ${formatDuration(sumDurationMin(unknownIntervals))}.`,
  ]);
}

/** The readout for the bin under the finger, such as "02:15 · Moved for 3 min". */
export function describeBin(bin: MovementBin, { formatTime }: SessionClock): string {
  return `${formatTime(bin.startedAt)} · ${describeBinState(bin)}`;
}

function describeBinState({ startedAt, endedAt, meanActivity, movingMin }: MovementBin): string {
  if (meanActivity === null) return 'No data';
  if (movingMin === 0) return 'Still';
  return endedAt - startedAt <= MINUTE_MS ? 'Moving' : `Moved for ${formatDuration(movingMin)}`;
}
