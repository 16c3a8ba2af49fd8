import { type AnyObject, type ObjectSchema, ValidationError } from 'yup';

import { ImportError } from '../import/import-error';
import type { IncrementalTask } from '../incremental-task';
import {
  type Backup,
  BACKUP_CLOSING,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupSession,
  SESSIONS_OPENING,
} from './backup';
import { backupHeaderSchema, backupSessionSchema } from './backup-schemas';

const FOREIGN_MESSAGE = `This file isn't a Nap Timer Alarm backup. Choose a file that "Export backup" made.`;
const INCOMPLETE_MESSAGE =
  'This backup is cut off or damaged. Copy the whole file to this phone again, or export a new one.';

/** Parsing JSON is a small part of the work; validation is the rest. */
const PARSING_FRACTION = 0.2;

/**
 * Parses and validates a backup.
 *
 * @throws ImportError if `text` is foreign, truncated, invalid or of a newer version.
 */
export function* parseBackup(text: string): IncrementalTask<Backup> {
  const document = yield* parseDocument(text.trim());
  if (document.format !== BACKUP_FORMAT) throw new ImportError(FOREIGN_MESSAGE);
  if (document.version > BACKUP_VERSION) {
    throw new ImportError(
      'This backup was made by a newer version of Nap Timer Alarm. Update the app, then import ' +
        'it again.',
    );
  }
  if (document.version !== BACKUP_VERSION) throw createFieldError('version');
  if (!Array.isArray(document.sessions)) throw createFieldError('sessions');

  const header = validateRecord(backupHeaderSchema, document);
  const tagIds = new Set(header.tags.map(({ id }) => id));
  const sessions: BackupSession[] = [];
  for (const [index, record] of document.sessions.entries()) {
    const path = `sessions[${index}]`;
    const session = validateRecord(backupSessionSchema, record, path);
    if (!session.tagIds.every((id) => tagIds.has(id))) throw createFieldError(`${path}.tagIds`);
    sessions.push(session);
    yield PARSING_FRACTION + (1 - PARSING_FRACTION) * (index / document.sessions.length);
  }

  for (const [name, records] of Object.entries({
    tags: header.tags,
    alarms: header.alarms,
    sessions,
  })) {
    const index = findRepeatedIdIndex(records);
    if (index >= 0) throw createFieldError(`${name}[${index}].id`);
  }
  return { ...header, sessions };
}

/** A file that another program has reformatted, or a damaged one, is parsed whole. */
function* parseDocument(text: string): IncrementalTask<AnyObject> {
  try {
    return (yield* parseDocumentLines(text)) ?? JSON.parse(text);
  } catch (cause) {
    const message = text.includes(BACKUP_FORMAT) ? INCOMPLETE_MESSAGE : FOREIGN_MESSAGE;
    throw new ImportError(message, { cause });
  }
}

/**
 * Parses a line at a time, because one `JSON.parse` of a large backup blocks the screen. Returns
 * null unless `text` has the layout that the app writes.
 */
function* parseDocumentLines(text: string): IncrementalTask<AnyObject | null> {
  const [headerLine = '', ...sessionLines] = text.split('\n').map((line) => line.trimEnd());
  if (!headerLine.endsWith(SESSIONS_OPENING) || sessionLines.pop() !== BACKUP_CLOSING) return null;
  try {
    const document = JSON.parse(headerLine + BACKUP_CLOSING);
    for (const [index, line] of sessionLines.entries()) {
      document.sessions.push(JSON.parse(line.endsWith(',') ? line.slice(0, -1) : line));
      yield PARSING_FRACTION * (index / sessionLines.length);
    }
    return document;
  } catch {
    return null;
  }
}

/** Returns `record` without its unknown fields. No value is coerced to another type. */
function validateRecord<Value extends AnyObject>(
  schema: ObjectSchema<Value>,
  record: unknown,
  recordPath?: string,
): Value {
  try {
    schema.validateSync(record, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw createFieldError([recordPath, error.path].filter(Boolean).join('.'));
  }
  return schema.cast(record, { stripUnknown: true }) as Value;
}

function findRepeatedIdIndex(records: readonly { id: string }[]): number {
  const earlierIds = new Set<string>();
  for (const [index, { id }] of records.entries()) {
    if (earlierIds.has(id)) return index;
    earlierIds.add(id);
  }
  return -1;
}

function createFieldError(path: string): ImportError {
  return new ImportError(
    `This backup is damaged: "${path}" is missing or invalid. Export a new one, or choose an ` +
      'earlier copy.',
  );
}
