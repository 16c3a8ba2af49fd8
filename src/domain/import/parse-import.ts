import type { Backup, BackupSession } from '../backup/backup';
import { parseBackup } from '../backup/parse-backup';
import { createId } from '../create-id';
import type { IncrementalTask } from '../incremental-task';
import { completeSession } from '../sessions/complete-session';
import { createSession, MAX_NOTE_LENGTH } from '../sessions/session';
import { getTagKey, type Tag } from '../tags/tag';
import { truncateText } from '../text-length';
import { type Instant, MINUTE_MS } from '../time/units';
import { ImportError } from './import-error';
import {
  type ParsedSession,
  parseSleepExportIncrementally,
  type SleepExport,
} from './parse-sleep-export';

interface BackupContent extends Backup {
  kind: 'backup';
}

interface SleepExportContent
  extends Pick<Backup, 'sessions' | 'tags'>, Omit<SleepExport, 'sessions'> {
  kind: 'sleepExport';
  shortenedNoteCount: number;
}

/** A validated file, as records that are ready to merge. */
export type ImportContent = BackupContent | SleepExportContent;

/**
 * Parses a backup or a CSV export, told apart by content: a picked file may have no extension.
 *
 * @throws ImportError if the file is refused.
 */
export function* parseImport(text: string, now: Instant): IncrementalTask<ImportContent> {
  const firstCharacter = /\S/.exec(text)?.[0];
  if (!firstCharacter) throw new ImportError('This file is empty. Export it again.');
  if (firstCharacter === '{') return { kind: 'backup', ...(yield* parseBackup(text)) };
  return convertSleepExport(yield* parseSleepExportIncrementally(text), now);
}

function convertSleepExport(sleepExport: SleepExport, now: Instant): SleepExportContent {
  const tagsByKey = new Map<string, Tag>();

  function getTagId(name: string): string {
    const key = getTagKey(name);
    const tag = tagsByKey.get(key) ?? { id: createId(), name, createdAt: now };
    tagsByKey.set(key, tag);
    return tag.id;
  }

  const sessions = sleepExport.sessions.map((parsedSession) =>
    convertSession(parsedSession, parsedSession.tagNames.map(getTagId)),
  );
  return {
    ...sleepExport,
    kind: 'sleepExport',
    sessions,
    tags: [...tagsByKey.values()],
    shortenedNoteCount: sessions.filter(
      ({ note }, index) => note !== sleepExport.sessions[index]?.note,
    ).length,
  };
}

function convertSession(parsedSession: ParsedSession, tagIds: string[]): BackupSession {
  const { type, utcOffsetMin, plannedSleepMin, latencyMin, asleepMin, mood, note } = parsedSession;
  const startedAt = Date.parse(parsedSession.startedAt);
  const session = createSession({
    id: createId(),
    type,
    source: 'import',
    utcOffsetMin,
    startedAt,
    onsetAt: latencyMin === null ? null : startedAt + Math.round(latencyMin * MINUTE_MS),
    plannedSleepMin,
    importedAsleepMin: asleepMin,
    mood,
    note: note === null ? null : truncateText(note, MAX_NOTE_LENGTH),
  });
  const endedAt = Date.parse(parsedSession.endedAt);
  return { ...completeSession(session, endedAt, []), tagIds, epochRuns: [] };
}
