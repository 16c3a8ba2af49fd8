import { saveAlarm } from '../database/alarm-repository';
import { saveProperties } from '../database/property-repository';
import type { Database } from '../database/schema';
import { insertTag } from '../database/tag-repository';
import { insertSessions, readStoredData } from '../database/transfer-queries';
import { FILE_FORM_REMEDY, ImportError } from '../domain/import/import-error';
import { type ImportContent, parseImport } from '../domain/import/parse-import';
import { type ImportReport, type MergePlan, planMerge } from '../domain/import/plan-merge';
import type { Clock } from '../ports/clock';
import type { Files, PickedFile } from '../ports/files';
import type { BulkWriteService } from './bulk-write-service';
import { type ProgressListener, runIncrementally } from './progress';
import type { Storage } from './storage';

const BYTES_PER_MB = 1_000_000;
const MAX_FILE_MB = 100;

export interface ImportService {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Reads and validates `file` and writes nothing. Rejects with an `ImportError` to refuse it. */
  previewImport(file: PickedFile, onProgress?: ProgressListener): Promise<ImportReport>;
  /** Merges `content` in one transaction, then schedules the alarms. */
  applyImport(content: ImportContent, onProgress?: ProgressListener): Promise<ImportReport>;
}

interface Dependencies {
  storage: Storage;
  clock: Clock;
  files: Files;
  bulkWrites: BulkWriteService;
}

export function createImportService({
  storage,
  clock,
  files,
  bulkWrites,
}: Dependencies): ImportService {
  async function createPlan(database: Database, content: ImportContent): Promise<MergePlan> {
    return planMerge(content, await readStoredData(database), clock.getNow());
  }

  return {
    pickFile: () => files.pickFile(),

    async previewImport(file, onProgress) {
      const text = await readFileText(file);
      const content = await runIncrementally(parseImport(text, clock.getNow()), clock, onProgress);
      return { content, plan: await storage.read((database) => createPlan(database, content)) };
    },

    applyImport: (content, onProgress) =>
      bulkWrites.writeAndReload(async (transaction) => {
        // Planned again, because the stored data can have changed since the preview.
        const plan = await createPlan(transaction, content);
        await savePlan(transaction, plan, onProgress);
        return { content, plan };
      }),
  };
}

async function readFileText(file: PickedFile): Promise<string> {
  const sizeMb = Math.ceil(file.sizeBytes / BYTES_PER_MB);
  if (sizeMb > MAX_FILE_MB) {
    throw new ImportError(
      `This file is ${sizeMb} MB, and the limit is ${MAX_FILE_MB} MB. Check that it's the right file.`,
    );
  }
  return file.readText().catch((cause) => {
    throw new ImportError(
      "This file couldn't be read as text. Choose a backup or a CSV file that is saved on this " +
        `phone. ${FILE_FORM_REMEDY}`,
      { cause },
    );
  });
}

/**
 * Sets no timer, which Android would suspend in the background with the transaction open. The
 * screen stays responsive because each statement is asynchronous.
 */
async function savePlan(
  transaction: Database,
  plan: MergePlan,
  onProgress?: ProgressListener,
): Promise<void> {
  await saveProperties(transaction, 'setting', plan.addedSettings);
  for (const tag of plan.addedTags) await insertTag(transaction, tag);
  for (const alarm of plan.addedAlarms) await saveAlarm(transaction, alarm);
  await insertSessions(transaction, plan.sessions.added, onProgress);
}
