import { listAlarms } from '../database/alarm-repository';
import { readProperties } from '../database/property-repository';
import { getTagNamesById, listTags } from '../database/tag-repository';
import { BACKUP_CLOSING, formatBackupHeader, formatBackupSession } from '../domain/backup/backup';
import { encodeEpochs } from '../domain/backup/epoch-runs';
import { formatSessionCsvRow, SESSIONS_CSV_HEADER } from '../domain/import/sessions-csv';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { getLocalDate } from '../domain/time/local-time';
import type { Clock } from '../ports/clock';
import type { ExportFile, Files } from '../ports/files';
import { createProgressReporter, type ProgressListener } from './progress';
import { listLatestEpochs, listLatestSessions } from './read-latest';
import type { Storage } from './storage';

/** Text is appended to the file once this many characters are buffered. */
const CHUNK_LENGTH = 256 * 1024;

/** Each method writes a file to the export cache and resolves to it, ready to share. */
export interface ExportService {
  exportBackup(onProgress?: ProgressListener): Promise<ExportFile>;
  exportSessionsCsv(onProgress?: ProgressListener): Promise<ExportFile>;
}

interface Dependencies {
  storage: Storage;
  clock: Clock;
  files: Files;
}

export function createExportService({ storage, clock, files }: Dependencies): ExportService {
  async function appendLines<Item>(
    file: ExportFile,
    items: readonly Item[],
    formatLine: (item: Item) => string | Promise<string>,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const reportProgress = createProgressReporter(clock, onProgress);
    let chunk = '';
    for (const [index, item] of items.entries()) {
      chunk += await formatLine(item);
      if (chunk.length >= CHUNK_LENGTH || index === items.length - 1) {
        await file.append(chunk);
        chunk = '';
      }
      await reportProgress(index / items.length);
    }
  }

  return {
    async exportBackup(onProgress) {
      const exportedAt = clock.getNow();
      const sessions = await listLatestSessions(storage);
      const records = await storage.read(async (database) => ({
        settings: { ...DEFAULT_SETTINGS, ...(await readProperties(database, 'setting')) },
        tags: await listTags(database),
        alarms: (await listAlarms(database)).map(({ nextOccurrenceAt, ...alarm }) => alarm),
      }));
      const name = `nap-timer-backup-${getLocalDate(exportedAt)}.json`;
      const file = await files.createExport(name, 'application/json');
      await file.append(formatBackupHeader({ exportedAt, ...records }));
      await appendLines(
        file,
        sessions,
        async (session) => {
          const epochs = await listLatestEpochs(storage, session.id);
          const isLast = session === sessions.at(-1);
          return formatBackupSession({ ...session, epochRuns: encodeEpochs(epochs) }, isLast);
        },
        onProgress,
      );
      await file.append(`${BACKUP_CLOSING}\n`);
      return file;
    },

    async exportSessionsCsv(onProgress) {
      const sessions = await listLatestSessions(storage);
      const tagNamesById = await storage.read(getTagNamesById);
      const name = `nap-timer-sessions-${getLocalDate(clock.getNow())}.csv`;
      const file = await files.createExport(name, 'text/csv');
      await file.append(SESSIONS_CSV_HEADER);
      await appendLines(
        file,
        sessions,
        (session) => {
          const tagNames = session.tagIds.flatMap((id) => tagNamesById[id] ?? []);
          return formatSessionCsvRow(session, tagNames.sort());
        },
        onProgress,
      );
      return file;
    },
  };
}
