import type { SessionType } from '../sessions/session';
import { getTagKey, MAX_TAG_NAME_LENGTH, normalizeTagName } from '../tags/tag';
import { truncateText } from '../text-length';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import type { Cell, ExportRecord, SessionDetails } from './export-format';

const MIN_NIGHT_MS = 3 * HOUR_MS;

/** The optional columns that are parsed rather than copied, with the field of each. */
const PARSED_COLUMNS = [
  ['planned', 'plannedSleepMin'],
  ['latency', 'latencyMin'],
  ['asleep', 'asleepMin'],
  ['mood', 'mood'],
] as const;

/** What apps write for a value that they lack. */
const NO_VALUE = /^(|0([.,]0+)?|[-—]|not set)$/i;

/** The cells of `record` that hold a value of which `details` has nothing. */
export function listUnreadableCells(
  record: ExportRecord,
  details: Partial<SessionDetails>,
): Cell[] {
  return PARSED_COLUMNS.filter(
    ([key, field]) => details[field] === null && !NO_VALUE.test(record[key].text),
  ).map(([key]) => record[key]);
}

/** Fills the fields that `details` lacks, and fits its values to the session's duration. */
export function normalizeDetails(
  details: Partial<SessionDetails>,
  durationMs: number,
): SessionDetails & { type: SessionType } {
  const { latencyMin = null, asleepMin = null, tagNames = [] } = details;
  // Apps write 0 for sleep that they did not measure, and then the latency means nothing either.
  const isLatencyValid = asleepMin !== 0 && (latencyMin ?? 0) * MINUTE_MS < durationMs;
  return {
    type: details.type ?? (durationMs < MIN_NIGHT_MS ? 'nap' : 'night'),
    plannedSleepMin: details.plannedSleepMin ?? null,
    latencyMin: isLatencyValid ? latencyMin : null,
    asleepMin: asleepMin ? Math.min(asleepMin, durationMs / MINUTE_MS) : null,
    mood: details.mood ?? null,
    note: details.note?.normalize('NFC').trim() || null,
    tagNames: normalizeTagNames(tagNames),
  };
}

/** Drops empty and repeated names. */
function normalizeTagNames(names: string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const rawName of names) {
    const name = truncateText(normalizeTagName(rawName), MAX_TAG_NAME_LENGTH);
    const key = getTagKey(name);
    if (name !== '' && !namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}
