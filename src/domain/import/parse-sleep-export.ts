import { completeTask, type IncrementalTask } from '../incremental-task';
import type { SessionType } from '../sessions/session';
import { getTagKey, MAX_TAG_NAME_LENGTH, normalizeTagName } from '../tags/tag';
import { convertToInstant, getZoneOffsetMin, type SessionZone } from '../time/session-zone';
import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS } from '../time/units';
import { type DateOrder, inferDateOrder, parseWallClock } from './date-spelling';
import type { Cell, ExportFormat, ExportRecord, SessionDetails } from './export-format';
import { ImportError } from './import-error';
import { parseTimestamp } from './number-spelling';
import { findExportLayout, readExportRecords } from './read-export-records';
import { findTimeZone } from './time-zone';
import { truncateText } from './truncate-text';

const MIN_NIGHT_MS = 3 * HOUR_MS;
const MAX_SESSION_MS = DAY_MS;
const MAX_RECORD_COUNT = 50_000;

export interface ParsedSession extends SessionDetails {
  type: SessionType;
  /** ISO 8601, in UTC. */
  startedAt: string;
  /** ISO 8601, in UTC. */
  endedAt: string;
  utcOffsetMin: number;
}

export type SkipReason =
  'missingTime' | 'unreadableTime' | 'unknownTimeZone' | 'endNotAfterStart' | 'tooLong';

export interface SkippedRow {
  lineNumber: number;
  reason: SkipReason;
  /** The text of the cell that caused the skip. */
  value: string;
}

/** Every data row of the file is in exactly one of the two arrays, in the file's order. */
export interface SleepExport {
  appName: string;
  sessions: ParsedSession[];
  skippedRows: SkippedRow[];
}

/**
 * Parses a CSV export of Sleep Cycle, Sleep as Android, Plees Tracker or this app. Times for which
 * the file names no zone are in the local zone.
 *
 * @throws ImportError if the file is unrecognized, damaged, ambiguous or too long.
 */
export function parseSleepExport(text: string): SleepExport {
  return completeTask(parseSleepExportIncrementally(text));
}

export function* parseSleepExportIncrementally(fileText: string): IncrementalTask<SleepExport> {
  const text = fileText
    .trimEnd()
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n');
  const lineCount = text.split('\n').length;
  const layout = findExportLayout(text);

  // The order of day and month depends on every row, so conversion is a second pass.
  const records: ExportRecord[] = [];
  for (const record of readExportRecords(text, layout)) {
    if (records.push(record) > MAX_RECORD_COUNT) {
      throw new ImportError('This file has more than 50,000 rows. Split it into smaller files.');
    }
    yield record.start.lineNumber / lineCount / 2;
  }
  const dateOrder = inferDateOrder(records.flatMap(({ start, end }) => [start, end]));

  const result: SleepExport = { appName: layout.format.appName, sessions: [], skippedRows: [] };
  for (const [index, record] of records.entries()) {
    const outcome = convertRecord(record, layout.format, dateOrder);
    if ('reason' in outcome) result.skippedRows.push(outcome);
    else result.sessions.push(outcome);
    yield 0.5 + index / records.length / 2;
  }
  return result;
}

function convertRecord(
  record: ExportRecord,
  format: ExportFormat,
  dateOrder: DateOrder,
): ParsedSession | SkippedRow {
  const { start, end, timeZone } = record;
  if (!start.text || !end.text) return skipRow('missingTime', start.text ? end : start);
  const zone = findTimeZone(timeZone.text);
  if (zone === null) return skipRow('unknownTimeZone', timeZone);

  const startedAt = parseInstant(start, format, dateOrder, zone);
  if (startedAt === null) return skipRow('unreadableTime', start);
  const endedAt = parseInstant(end, format, dateOrder, zone);
  if (endedAt === null) return skipRow('unreadableTime', end);

  const durationMs = endedAt - startedAt;
  if (durationMs <= 0) return skipRow('endNotAfterStart', end);
  if (durationMs > MAX_SESSION_MS) return skipRow('tooLong', end);

  return {
    startedAt: new Date(startedAt).toISOString(),
    endedAt: new Date(endedAt).toISOString(),
    utcOffsetMin: getZoneOffsetMin(endedAt, zone),
    ...normalizeDetails(format.readDetails(record), durationMs),
  };
}

function skipRow(reason: SkipReason, { lineNumber, text }: Cell): SkippedRow {
  return { lineNumber, reason, value: text };
}

function parseInstant(
  cell: Cell,
  format: ExportFormat,
  dateOrder: DateOrder,
  zone: SessionZone,
): Instant | null {
  if (format.timeEncoding === 'epochMs') return parseTimestamp(cell);
  const wallClockMs = parseWallClock(cell.text, dateOrder);
  // The reference instant 0 selects the first occurrence of a repeated time.
  return wallClockMs === null ? null : convertToInstant(wallClockMs, zone, 0);
}

function normalizeDetails(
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
