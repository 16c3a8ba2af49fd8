import type { BackupSession } from '../backup/backup';
import { type Instant, MINUTE_MS } from '../time/units';
import type { ImportContent } from './parse-import';

/** A spreadsheet drops the seconds of a time, so a copy of a session can differ by this much. */
const SAME_TIME_TOLERANCE_MS = MINUTE_MS;

/** The time that a stored session occupies. A running session ends at `Infinity`. */
export interface SessionInterval {
  id: string;
  startedAt: Instant;
  endedAt: Instant;
}

/** Every session of the file is in exactly one array, oldest first. */
export type ClassifiedSessions = Record<
  'added' | 'present' | 'overlapping' | 'future',
  BackupSession[]
>;

/**
 * Decides which sessions of `content` to add. A backup's sessions have been stored together before,
 * so they are compared only with `storedIntervals`. A CSV row must also lie in the past and not
 * overlap an earlier row.
 */
export function classifySessions(
  content: ImportContent,
  storedIntervals: readonly SessionInterval[],
  now: Instant,
): ClassifiedSessions {
  const result: ClassifiedSessions = { added: [], present: [], overlapping: [], future: [] };
  const isCsv = content.kind === 'sleepExport';
  const storedIds = new Set(storedIntervals.map(({ id }) => id));
  const upcomingIntervals = sortByStart(storedIntervals).reverse();

  for (const session of sortByStart(content.sessions)) {
    while ((upcomingIntervals.at(-1)?.endedAt ?? Infinity) <= session.startedAt) {
      upcomingIntervals.pop();
    }
    const neighbors = [upcomingIntervals.at(-1), isCsv ? result.added.at(-1) : undefined];
    const conflict = neighbors.find((interval) => interval && isOverlapping(interval, session));

    if (storedIds.has(session.id)) result.present.push(session);
    else if (conflict && hasSameTimes(conflict, session)) result.present.push(session);
    else if (conflict) result.overlapping.push(session);
    else if (isCsv && session.endedAt > now) result.future.push(session);
    else result.added.push(session);
  }
  return result;
}

function sortByStart<Item extends SessionInterval>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.startedAt - second.startedAt);
}

function isOverlapping(first: SessionInterval, second: SessionInterval): boolean {
  return first.startedAt < second.endedAt && second.startedAt < first.endedAt;
}

function hasSameTimes(first: SessionInterval, second: SessionInterval): boolean {
  return (
    Math.abs(first.startedAt - second.startedAt) < SAME_TIME_TOLERANCE_MS &&
    Math.abs(first.endedAt - second.endedAt) < SAME_TIME_TOLERANCE_MS
  );
}
