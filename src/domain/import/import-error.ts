import { truncateText } from './truncate-text';

/** The file is refused as a whole. `message` is shown to the user: the cause, then the remedy. */
export class ImportError extends Error {
  override name = 'ImportError';
}

const MAX_QUOTED_LENGTH = 40;

/** Quotes a value from the file for a message, shortening a long one. */
export function quoteValue(value: string): string {
  return `“${truncateText(value, MAX_QUOTED_LENGTH)}”`;
}
