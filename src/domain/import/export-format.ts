import type { Mood, SessionType } from '../sessions/session';

export const COLUMN_KEYS = [
  'id',
  'start',
  'end',
  'timeZone',
  'type',
  'planned',
  'latency',
  'asleep',
  'mood',
  'tags',
  'note',
] as const;
export type ColumnKey = (typeof COLUMN_KEYS)[number];

/** `text` is trimmed, and empty when the file lacks the column. */
export interface Cell {
  text: string;
  lineNumber: number;
}

/** The cells of one data row. */
export type ExportRecord = Record<ColumnKey, Cell>;

/** What a file says about a session besides its start and end. Null is a value that it lacks. */
export interface SessionDetails {
  type: SessionType | null;
  plannedSleepMin: number | null;
  latencyMin: number | null;
  asleepMin: number | null;
  mood: Mood | null;
  note: string | null;
  tagNames: string[];
}

/** One app's CSV layout. */
export interface ExportFormat {
  appName: string;
  /** Each column's header names, across the app's versions. They are compared ignoring case. */
  headerNames: Partial<Record<ColumnKey, readonly string[]>>;
  /** A row that names all of these columns is this format's header. */
  requiredColumns: readonly ColumnKey[];
  timeEncoding: 'wallClock' | 'epochMs';
  /** Whether the row only holds more data for the session above it. */
  isAuxiliary?(record: ExportRecord): boolean;
  readDetails(record: ExportRecord): Partial<SessionDetails>;
}
