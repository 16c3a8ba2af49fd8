import Papa from 'papaparse';

import { COLUMN_KEYS, type ColumnKey, type ExportFormat, type ExportRecord } from './export-format';
import { FILE_FORM_REMEDY, ImportError } from './import-error';
import {
  PLEES_TRACKER_FORMAT,
  SLEEP_AS_ANDROID_FORMAT,
  SLEEP_CYCLE_FORMAT,
} from './other-app-formats';
import { type CsvRow, readCsvChunks } from './read-csv-chunks';
import { SESSIONS_CSV_FORMAT } from './sessions-csv';

/** The first match wins, and the app's own header would also match Sleep Cycle's. */
const FORMATS = [
  SESSIONS_CSV_FORMAT,
  SLEEP_CYCLE_FORMAT,
  SLEEP_AS_ANDROID_FORMAT,
  PLEES_TRACKER_FORMAT,
];
const DELIMITERS = [',', ';', '\t'];

/** The header must be among this many rows and characters at the start of the file. */
const HEADER_SEARCH_ROW_COUNT = 20;
const HEADER_SEARCH_LENGTH = 100_000;

interface ExportLayout {
  format: ExportFormat;
  delimiter: string;
}

/** A key is absent when the header lacks the column. */
type ColumnIndexes = Map<ColumnKey, number>;

/**
 * Identifies the app and the delimiter by the header row. `text` has LF line ends.
 *
 * @throws ImportError if no known header is found.
 */
export function findExportLayout(text: string): ExportLayout {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const format = FORMATS.find((format) => rows.data.some((cells) => matchHeader(cells, format)));
    if (format) return { format, delimiter };
  }
  throw new ImportError(
    "This isn't a backup or a sleep export: no columns for start and end times were found. Choose " +
      'a Nap Timer Alarm backup, or a CSV file from Sleep Cycle, Sleep as Android or Plees ' +
      `Tracker. ${FILE_FORM_REMEDY}`,
  );
}

/** Yields the data rows in chunks. Titles above the header and repeated headers are left out. */
export function* readExportRecords(
  text: string,
  { format, delimiter }: ExportLayout,
): Generator<{ records: ExportRecord[]; progress: number }> {
  let columnIndexes: ColumnIndexes | null = null;
  for (const { rows, progress } of readCsvChunks(text, delimiter)) {
    const records: ExportRecord[] = [];
    for (const row of rows) {
      const headerIndexes = matchHeader(row.cells, format);
      if (headerIndexes) columnIndexes = headerIndexes;
      else if (columnIndexes) records.push(createRecord(row, columnIndexes));
    }
    yield { records: records.filter((record) => !format.isAuxiliary?.(record)), progress };
  }
}

/** Returns null unless `cells` is a header row of `format`. */
function matchHeader(cells: string[], format: ExportFormat): ColumnIndexes | null {
  const cellNames = cells.map((cell) => cell.trim().toLowerCase());
  const columnIndexes: ColumnIndexes = new Map();
  for (const key of COLUMN_KEYS) {
    const index = format.headerNames[key]
      ?.map((name) => cellNames.indexOf(name.toLowerCase()))
      .find((index) => index >= 0);
    if (index !== undefined) columnIndexes.set(key, index);
    else if (format.requiredColumns.includes(key)) return null;
  }
  return columnIndexes;
}

function createRecord({ cells, lineNumber }: CsvRow, columnIndexes: ColumnIndexes): ExportRecord {
  const entries = COLUMN_KEYS.map((key) => {
    const text = cells[columnIndexes.get(key) ?? -1] ?? '';
    return [key, { text: text.trim(), lineNumber }];
  });
  return Object.fromEntries(entries);
}
