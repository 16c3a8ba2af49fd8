import { truncateText } from '../text-length';

/** The file is refused as a whole. `message` is shown to the user: the cause, then the remedy. */
export class ImportError extends Error {
  override name = 'ImportError';
}

/** For a file whose text is not a known format, or is not text. */
export const FILE_FORM_REMEDY =
  'Unpack a ZIP file first. From a spreadsheet, save it as "CSV UTF-8".';

const MAX_QUOTED_LENGTH = 40;

/** Quotes a value from the file for a message, shortening a long one. */
export function quoteValue(value: string): string {
  return `"${truncateText(value, MAX_QUOTED_LENGTH)}"`;
}
