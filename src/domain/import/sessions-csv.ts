import Papa from 'papaparse';

import { plannedSleepSchema } from '../sessions/session-setup';
import { type CompletedSession, SESSION_TYPES } from '../sessions/session';
import { convertToWallClock } from '../time/session-zone';
import { type Instant, MINUTE_MS } from '../time/units';
import type { ExportFormat } from './export-format';
import { parseAmount, parseRating } from './number-spelling';

/** In the order of the columns. */
const HEADER_NAMES = {
  type: 'Type',
  start: 'Start',
  onset: 'Fell asleep',
  wake: 'Woke',
  end: 'End',
  timeZone: 'UTC offset',
  planned: 'Planned sleep (min)',
  latency: 'Time to fall asleep (min)',
  asleep: 'Asleep (min)',
  efficiency: 'Efficiency (%)',
  mood: 'Mood (1-5)',
  tags: 'Tags',
  note: 'Note',
  source: 'Source',
} as const;

type CsvRow = Record<keyof typeof HEADER_NAMES, string | number | null>;

/** A spreadsheet evaluates text with this start, unless an apostrophe precedes it. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** The Tags cell is itself a CSV row, so that a name can contain the delimiter. */
const TAG_DELIMITER = ', ';

/** The byte order mark makes Excel read the file as UTF-8. */
export const SESSIONS_CSV_HEADER = `\uFEFF${Object.values(HEADER_NAMES).join(',')}\r\n`;

/** One line of the app's own CSV export, with its line end. */
export function formatSessionCsvRow(session: CompletedSession, tagNames: string[]): string {
  const { utcOffsetMin, onsetAt, efficiency } = session;
  const row: CsvRow = {
    type: session.type,
    start: formatWallClock(session.startedAt, utcOffsetMin),
    onset: onsetAt === null ? null : formatWallClock(onsetAt, utcOffsetMin),
    wake: formatWallClock(session.wokeAt, utcOffsetMin),
    end: formatWallClock(session.endedAt, utcOffsetMin),
    timeZone: formatUtcOffset(utcOffsetMin),
    planned: session.plannedSleepMin,
    latency: roundToTenth(session.latencyMin),
    asleep: roundToTenth(session.asleepMin),
    efficiency: efficiency === null ? null : Math.round(efficiency * 100),
    mood: session.mood,
    tags: Papa.unparse([tagNames], { delimiter: TAG_DELIMITER }),
    note: session.note,
    source: session.source,
  };
  const line = Papa.unparse([row], {
    columns: Object.keys(HEADER_NAMES),
    header: false,
    escapeFormulae: FORMULA_START,
  });
  return `${line}\r\n`;
}

/** Reads the app's own CSV export back. */
export const SESSIONS_CSV_FORMAT: ExportFormat = {
  appName: 'Nap Timer Alarm',
  headerNames: Object.fromEntries(Object.entries(HEADER_NAMES).map(([key, name]) => [key, [name]])),
  requiredColumns: ['start', 'end', 'timeZone'],
  timeEncoding: 'wallClock',
  readDetails({ type, planned, latency, asleep, mood, tags, note }) {
    const plannedSleepMin = parseAmount(planned);
    const tagRows = Papa.parse<string[]>(unescapeFormula(tags.text), { delimiter: TAG_DELIMITER });
    return {
      type: SESSION_TYPES.find((name) => name === type.text.toLowerCase()) ?? null,
      plannedSleepMin:
        plannedSleepMin && plannedSleepSchema.isValidSync(plannedSleepMin) ? plannedSleepMin : null,
      latencyMin: parseAmount(latency),
      asleepMin: parseAmount(asleep),
      mood: parseRating(mood),
      note: unescapeFormula(note.text),
      tagNames: tagRows.data.flat(),
    };
  },
};

function formatWallClock(instant: Instant, utcOffsetMin: number): string {
  return new Date(convertToWallClock(instant, utcOffsetMin))
    .toISOString()
    .slice(0, 19)
    .replace('T', ' ');
}

/** The prefix keeps a spreadsheet from reading `+01:00` as a formula or a time. */
function formatUtcOffset(utcOffsetMin: number): string {
  const hoursAndMinutes = new Date(Math.abs(utcOffsetMin) * MINUTE_MS).toISOString().slice(11, 16);
  return `UTC${utcOffsetMin < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

function roundToTenth(value: number | null): number | null {
  return value === null ? null : Math.round(value * 10) / 10;
}

function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text.slice(1)) ? text.slice(1) : text;
}
