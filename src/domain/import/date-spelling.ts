import type { WallClockMs } from '../time/session-zone';
import { DAY_MS, SECOND_MS } from '../time/units';
import type { Cell } from './export-format';
import { ImportError, quoteValue } from './import-error';

export type DateOrder = 'dayFirst' | 'monthFirst';

const DATE_TIME =
  /^(.{1,30}?)(?:t|,?\s+)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?$/;
const YEAR_FIRST_DATE = /^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?$/;
const DOTTED_DATE = /^(\d{1,2})\. ?(\d{1,2})\. ?(\d{4}|\d\d)\.?$/;
/** `15-03-04` is not matched: with hyphens, a two-digit year is as likely to come first as last. */
const EITHER_ORDER_DATE = /^(\d{1,2})[-/](\d{1,2})(?:[-/](\d{4})|\/(\d\d))\b/;
const DAY_MONTH_NAME_DATE = /^(\d{1,2})[- ]([a-z]{3})[a-z.]*[- ](\d{4}|\d\d)$/;
const MONTH_NAME_DAY_DATE = /^([a-z]{3})[a-z.]* (\d{1,2}),? (\d{4})$/;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** A spreadsheet's own representation: days since 30 December 1899. */
const SERIAL_DATE = /^[3-6]\d{4}([.,]\d+)?$/;
const SERIAL_DATE_ORIGIN = Date.UTC(1899, 11, 30);

/**
 * The order of day and month in dates such as `03/04/2015`, from the values over 12 among `cells`.
 *
 * @throws ImportError if the order matters and `cells` show both orders or neither.
 */
export function inferDateOrder(cells: readonly Cell[]): DateOrder {
  const dates = cells.flatMap((cell) => {
    const match = EITHER_ORDER_DATE.exec(cell.text);
    return match ? [{ cell, first: Number(match[1]), second: Number(match[2]) }] : [];
  });
  const dayFirstCell = dates.find(({ first }) => first > 12)?.cell;
  const monthFirstCell = dates.find(({ second }) => second > 12)?.cell;
  const ambiguousCell = dates.find(({ first, second }) => first !== second)?.cell;
  const remedy = 'Use the original export, or write the dates like 2027-01-31 22:30.';

  if (dayFirstCell && monthFirstCell) {
    throw new ImportError(
      `The dates are ambiguous: ${quoteValue(dayFirstCell.text)} on line ` +
        `${dayFirstCell.lineNumber} has the day first, but ${quoteValue(monthFirstCell.text)} on ` +
        `line ${monthFirstCell.lineNumber} has the month first. ${remedy}`,
    );
  }
  if (ambiguousCell && !dayFirstCell && !monthFirstCell) {
    throw new ImportError(
      `The date ${quoteValue(ambiguousCell.text)} on line ${ambiguousCell.lineNumber} is ` +
        `ambiguous: either the day or the month could come first. ${remedy}`,
    );
  }
  return monthFirstCell ? 'monthFirst' : 'dayFirst';
}

/** Returns null unless `text` is a valid date with a time. */
export function parseWallClock(text: string, dateOrder: DateOrder): WallClockMs | null {
  if (SERIAL_DATE.test(text)) {
    const elapsedMs = Number(text.replace(',', '.')) * DAY_MS;
    return SERIAL_DATE_ORIGIN + Math.round(elapsedMs / SECOND_MS) * SECOND_MS;
  }
  const match = DATE_TIME.exec(text.toLowerCase());
  if (!match) return null;
  const [, dateText = '', hourText, minuteText, secondText = '0', meridiem] = match;
  const [yearText, monthText, dayText] = splitDate(dateText, dateOrder);

  const year = Number(yearText?.padStart(4, '20'));
  const monthIndex = Number(monthText) - 1;
  const day = Number(dayText);
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  const minute = Number(minuteText);
  const date = new Date(Date.UTC(year, monthIndex, day, hour, minute, Number(secondText)));

  // Date.UTC carries an out-of-range field into the next one, as with 31 February.
  const isValid =
    date.getUTCFullYear() === year &&
    date.getUTCMonth() === monthIndex &&
    date.getUTCDate() === day &&
    date.getUTCMinutes() === minute;
  return isValid ? date.getTime() : null;
}

/** The year, month and day of `text`; empty for an unknown spelling. */
function splitDate(text: string, dateOrder: DateOrder): (string | undefined)[] {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) return yearFirst.slice(1);

  const dotted = DOTTED_DATE.exec(text);
  if (dotted) return [dotted[3], dotted[2], dotted[1]];

  const eitherOrder = EITHER_ORDER_DATE.exec(text);
  if (eitherOrder) {
    const [, first, second, longYear, shortYear] = eitherOrder;
    const year = longYear ?? shortYear;
    return dateOrder === 'dayFirst' ? [year, second, first] : [year, first, second];
  }

  const dayMonthName = DAY_MONTH_NAME_DATE.exec(text);
  if (dayMonthName) return [dayMonthName[3], getMonthNumber(dayMonthName[2]), dayMonthName[1]];

  const monthNameDay = MONTH_NAME_DAY_DATE.exec(text);
  return monthNameDay ? [monthNameDay[3], getMonthNumber(monthNameDay[1]), monthNameDay[2]] : [];
}

/** `'0'` for an unknown name. */
function getMonthNumber(name = ''): string {
  return String(MONTH_NAMES.indexOf(name) + 1);
}
