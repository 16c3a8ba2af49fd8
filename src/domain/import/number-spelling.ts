import { type Mood, MOODS } from '../sessions/session';
import type { Instant } from '../time/units';
import type { Cell } from './export-format';
import { ImportError, quoteValue } from './import-error';

const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Captures the thousands separator of `1,234.5`, `1.234,5` or `1 234`. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}([\s'.,])\d{3}(\1\d{3})*(?!\1)([.,]\d+)?$/;
const PLAIN_NUMBER = /^\d+(\.\d+)?(e[+-]?\d+)?$/i;

/** Epoch ms have 13 digits. A spreadsheet keeps about 6 of them, as in `1.60832E+12`. */
const ROUNDED_TIMESTAMP = /^\d([.,]\d{1,8})?e\+?12$/i;
const MIN_TIMESTAMP = Date.UTC(1990, 0);
const MAX_TIMESTAMP = Date.UTC(2200, 0);

/**
 * Reads a non-negative number, or returns null.
 *
 * @throws ImportError for a value such as `1,234`, which has two readings.
 */
export function parseAmount({ text, lineNumber }: Cell): number | null {
  if (THOUSANDS_OR_DECIMAL.test(text)) {
    throw new ImportError(
      `The number ${quoteValue(text)} on line ${lineNumber} is ambiguous: the mark could separate ` +
        'thousands or decimals. Use the original export, or remove the thousands separators.',
    );
  }
  return parseNumber(text);
}

/**
 * Reads epoch ms, or returns null.
 *
 * @throws ImportError if a spreadsheet has rounded the value.
 */
export function parseTimestamp({ text, lineNumber }: Cell): Instant | null {
  if (ROUNDED_TIMESTAMP.test(text)) {
    throw new ImportError(
      `The time ${quoteValue(text)} on line ${lineNumber} was rounded by a spreadsheet, so it ` +
        'could be hours off. Use the original export.',
    );
  }
  const value = parseNumber(text);
  const isPlausible = value !== null && value >= MIN_TIMESTAMP && value < MAX_TIMESTAMP;
  return isPlausible ? Math.round(value) : null;
}

/** Maps a rating of up to 5 stars to the nearest mood. 0 means unrated. */
export function parseRating({ text }: Cell): Mood | null {
  const rating = Number(text.replace(',', '.'));
  if (!(rating > 0)) return null;
  return MOODS.find((mood) => mood === Math.max(1, Math.round(rating))) ?? null;
}

function parseNumber(text: string): number | null {
  const thousandsSeparator = GROUPED_NUMBER.exec(text)?.[1];
  const ungroupedText = thousandsSeparator ? text.replaceAll(thousandsSeparator, '') : text;
  const plainText = ungroupedText.replace(',', '.');
  return PLAIN_NUMBER.test(plainText) ? Number(plainText) : null;
}
