import Papa from 'papaparse';

import { COLUMN_KEYS, type ColumnKey, type ExportFormat, type ExportRecord } from './export-format';
import { ImportError } from './import-error';
import {
  PLEES_TRACKER_FORMAT,
  SLEEP_AS_ANDROID_FORMAT,
  SLEEP_CYCLE_FORMAT,
} from './other-app-formats';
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
const BATCH_ROW_COUNT = 200;

export interface ExportLayout {
  format: ExportFormat;
  delimiter: string;
}

interface CsvRow {
  cells: string[];
  lineNumber: number;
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
    const rows = parseRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter, HEADER_SEARCH_ROW_COUNT);
    const format = FORMATS.find((format) => rows.data.some((cells) => matchHeader(cells, format)));
    if (format) return { format, delimiter };
  }
  throw new ImportError(
    "This isn't a backup or a sleep export: no columns for start and end times were found. Choose " +
      'a Nap Timer Alarm backup, or a CSV file from Sleep Cycle, Sleep as Android or Plees ' +
      'Tracker. If yours is inside a ZIP file, unpack it first.',
  );
}

/** Yields the data rows. Titles above the header, blank rows and repeated headers are left out. */
export function* readExportRecords(
  text: string,
  { format, delimiter }: ExportLayout,
): Generator<ExportRecord> {
  let columnIndexes: ColumnIndexes | null = null;
  for (const row of readRows(text, delimiter)) {
    const headerIndexes = matchHeader(row.cells, format);
    if (headerIndexes) {
      columnIndexes = headerIndexes;
    } else if (columnIndexes && row.cells.some((cell) => cell.trim() !== '')) {
      const record = createRecord(row, columnIndexes);
      const isAuxiliary = format.hasAuxiliaryRows && !record.start.text && !record.end.text;
      if (!isAuxiliary) yield record;
    }
  }
}

/** Parses `BATCH_ROW_COUNT` rows at a time, so that no single step of a long file is slow. */
function* readRows(text: string, delimiter: string): Generator<CsvRow> {
  let lineNumber = 1;
  for (let remainingText = text; remainingText !== '';) {
    const { data, errors, meta } = parseRows(remainingText, delimiter, BATCH_ROW_COUNT);
    for (const [rowIndex, cells] of data.entries()) {
      if (rowIndex === errors[0]?.row) {
        throw new ImportError(
          `A quotation mark on line ${lineNumber} is never closed, so the file may be cut off or ` +
            'damaged. Export it again.',
        );
      }
      yield { cells, lineNumber };
      lineNumber += cells.join('').split('\n').length;
    }
    remainingText = remainingText.slice(meta.cursor);
  }
}

function parseRows(text: string, delimiter: string, rowCount: number): Papa.ParseResult<string[]> {
  // In fast mode, `meta.cursor` lies past the last row of a preview.
  return Papa.parse(text, { delimiter, newline: '\n', preview: rowCount, fastMode: false });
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
