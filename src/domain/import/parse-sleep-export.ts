import { completeTask, type IncrementalTask } from '../incremental-task';
import { type CompletedSession, MAX_SESSION_MS, type SessionType } from '../sessions/session';
import { convertToInstant, getZoneOffsetMin, type SessionZone } from '../time/session-zone';
import type { Instant } from '../time/units';
import { type DateOrder, inferDateOrder, parseWallClock } from './date-spelling';
import type { Cell, ExportFormat, ExportRecord, SessionDetails } from './export-format';
import { ImportError } from './import-error';
import { parseTimestamp } from './number-spelling';
import { findExportLayout, readExportRecords } from './read-export-records';
import { listUnreadableCells, normalizeDetails } from './session-details';
import { createZoneFinder, type ZoneFinder } from './zone-names';

const MAX_RECORD_COUNT = 50_000;
/** An earlier date is another program's zero, such as 1970-01-01 or 1899-12-30. */
const MIN_WALL_CLOCK_MS = Date.UTC(1971, 0);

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

/** A cell's text and its line, for a message. */
export interface FileValue {
  lineNumber: number;
  value: string;
}

/** `value` is the cell that caused the skip. */
interface SkippedRow extends FileValue {
  reason: SkipReason;
}

/** Every data row of the file is in either `sessions` or `skippedRows`, in the file's order. */
export interface SleepExport {
  appName: string;
  sessions: ParsedSession[];
  skippedRows: SkippedRow[];
  /** Optional values that are null in `sessions` because they could not be parsed. */
  unreadableValues: FileValue[];
}

type RowTimes = Pick<CompletedSession, 'startedAt' | 'endedAt' | 'utcOffsetMin'>;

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
  const layout = findExportLayout(text);

  // The order of day and month depends on every row, so conversion is a second pass.
  const records: ExportRecord[] = [];
  for (const chunk of readExportRecords(text, layout)) {
    if (records.push(...chunk.records) > MAX_RECORD_COUNT) {
      throw new ImportError('This file has more than 50,000 rows. Split it into smaller files.');
    }
    yield chunk.progress / 2;
  }
  return yield* convertRecords(records, layout.format);
}

function* convertRecords(
  records: readonly ExportRecord[],
  format: ExportFormat,
): IncrementalTask<SleepExport> {
  const dateOrder = inferDateOrder(records.flatMap(({ start, end }) => [start, end]));
  const findZone = createZoneFinder();
  const result: SleepExport = {
    appName: format.appName,
    sessions: [],
    skippedRows: [],
    unreadableValues: [],
  };
  for (const [index, record] of records.entries()) {
    yield 0.5 + index / records.length / 2;
    const times = readTimes(record, format, dateOrder, findZone);
    if ('reason' in times) {
      result.skippedRows.push(times);
      continue;
    }
    const details = format.readDetails(record);
    result.unreadableValues.push(...listUnreadableCells(record, details).map(convertToFileValue));
    result.sessions.push({
      startedAt: new Date(times.startedAt).toISOString(),
      endedAt: new Date(times.endedAt).toISOString(),
      utcOffsetMin: times.utcOffsetMin,
      ...normalizeDetails(details, times.endedAt - times.startedAt),
    });
  }
  return result;
}

function readTimes(
  { start, end, timeZone }: ExportRecord,
  format: ExportFormat,
  dateOrder: DateOrder,
  findZone: ZoneFinder,
): RowTimes | SkippedRow {
  if (!start.text || !end.text) return skipRow('missingTime', start.text ? end : start);
  const zone = findZone(timeZone.text);
  if (zone === null) return skipRow('unknownTimeZone', timeZone);

  const startedAt = parseInstant(start, format, dateOrder, zone);
  if (startedAt === null) return skipRow('unreadableTime', start);
  const endedAt = parseInstant(end, format, dateOrder, zone);
  if (endedAt === null) return skipRow('unreadableTime', end);

  if (endedAt <= startedAt) return skipRow('endNotAfterStart', end);
  if (endedAt - startedAt > MAX_SESSION_MS) return skipRow('tooLong', end);
  return { startedAt, endedAt, utcOffsetMin: getZoneOffsetMin(endedAt, zone) };
}

function skipRow(reason: SkipReason, cell: Cell): SkippedRow {
  return { ...convertToFileValue(cell), reason };
}

function convertToFileValue({ lineNumber, text }: Cell): FileValue {
  return { lineNumber, value: text };
}

function parseInstant(
  cell: Cell,
  format: ExportFormat,
  dateOrder: DateOrder,
  zone: SessionZone,
): Instant | null {
  if (format.timeEncoding === 'epochMs') return parseTimestamp(cell);
  const wallClockMs = parseWallClock(cell.text, dateOrder);
  if (wallClockMs === null || wallClockMs < MIN_WALL_CLOCK_MS) return null;
  // The reference instant 0 selects the first occurrence of a repeated time.
  return convertToInstant(wallClockMs, zone, 0);
}
