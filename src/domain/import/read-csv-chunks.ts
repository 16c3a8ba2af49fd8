import Papa from 'papaparse';

import { ImportError } from './import-error';

const MIN_CHUNK_LENGTH = 32_000;

export interface CsvRow {
  cells: string[];
  lineNumber: number;
}

interface CsvChunk {
  /** Blank rows are left out. */
  rows: CsvRow[];
  /** The fraction of the text that has been read. */
  progress: number;
}

/**
 * Parses `text`, which has LF line ends, in chunks, so that no single step of a long file is slow.
 *
 * @throws ImportError if a quoted cell is malformed.
 */
export function* readCsvChunks(text: string, delimiter: string): Generator<CsvChunk> {
  let lineNumber = 1;
  for (let startIndex = 0; startIndex < text.length;) {
    const { data, errors, endIndex } = parseChunk(text, delimiter, startIndex, MIN_CHUNK_LENGTH);
    const rows: CsvRow[] = [];
    for (const [rowIndex, cells] of data.entries()) {
      if (rowIndex === errors[0]?.row) {
        throw new ImportError(
          `A quotation mark on line ${lineNumber} is never closed, so the file may be cut off or ` +
            'damaged. Export it again.',
        );
      }
      const rowText = cells.join('');
      if (rowText.trim() !== '') rows.push({ cells, lineNumber });
      lineNumber += rowText.split('\n').length;
    }
    yield { rows, progress: endIndex / text.length };
    startIndex = endIndex + 1;
  }
}

/** Parses at least `minLength` characters, up to a line end that is outside any quoted cell. */
function parseChunk(
  text: string,
  delimiter: string,
  startIndex: number,
  minLength: number,
): Papa.ParseResult<string[]> & { endIndex: number } {
  const lineEndIndex = text.indexOf('\n', startIndex + minLength);
  const endIndex = lineEndIndex < 0 ? text.length : lineEndIndex;
  const result = Papa.parse<string[]>(text.slice(startIndex, endIndex), {
    delimiter,
    newline: '\n',
  });
  const isInsideQuotes = lineEndIndex >= 0 && result.errors[0]?.code === 'MissingQuotes';
  return isInsideQuotes
    ? parseChunk(text, delimiter, startIndex, 2 * (endIndex - startIndex))
    : { ...result, endIndex };
}
