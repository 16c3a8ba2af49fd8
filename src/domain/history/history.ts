import type { Epoch } from '../detection/epoch';
import type { CompletedSession, SessionType } from '../sessions/session';
import type { Tag } from '../tags/tag';

/** "Usual" is the mean of up to this many preceding sessions. */
export const USUAL_LATENCY_SESSION_COUNT = 30;

export interface HistoryFilter {
  type: SessionType | null;
  tagId: string | null;
}

/** The sort key of the last session of a page. */
export type HistoryCursor = Pick<CompletedSession, 'endedAt' | 'id'>;

export interface HistoryEntry {
  session: CompletedSession;
  tagNames: string[];
}

export interface HistoryPage {
  entries: HistoryEntry[];
  /** Null unless the page is full. */
  nextCursor: HistoryCursor | null;
}

export interface SessionDetail {
  session: CompletedSession;
  tags: Tag[];
  epochs: Epoch[];
  /** The mean latency of the preceding sessions of the same type, or null if they are too few. */
  usualLatencyMin: number | null;
}

/** `untracked` has no figure for sleep and never used the sensor, as with a plain timer. */
type SleepOutcome = 'slept' | 'noSleepDetected' | 'notMeasured' | 'untracked';

export function getSleepOutcome({ source, onsetAt, asleepMin }: CompletedSession): SleepOutcome {
  if (asleepMin === null) return source === 'sensor' ? 'notMeasured' : 'untracked';
  return source === 'sensor' && onsetAt === null ? 'noSleepDetected' : 'slept';
}
