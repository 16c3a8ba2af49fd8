import type { Instant } from '../time/units';

const SERIES_ID_PATTERN = /^(\d{2})-(\d+)$/;

/**
 * The id of notification `index` in the series of the ring due at `dueAt`. Sorted as text, ids are
 * in order of importance: every ring's first notification, soonest first, then the follow-ups.
 */
export function createSeriesId(dueAt: Instant, index: number): string {
  return `${String(index).padStart(2, '0')}-${dueAt}`;
}

/** Returns null for an id that belongs to no series, such as a repeating trigger's. */
export function parseSeriesId(id: string): { dueAt: Instant; index: number } | null {
  const match = SERIES_ID_PATTERN.exec(id);
  return match && { index: Number(match[1]), dueAt: Number(match[2]) };
}
