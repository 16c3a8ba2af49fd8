import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { AnyObject } from 'yup';

import { createPickedFile } from '../dev/fakes/fake-files';
import type { Services } from '../src/services/create-services';
import type { TestPhone } from './test-phone';

/** A backup exactly as version 1 wrote it: 2 sessions, 2 tags and 2 alarms. It never changes. */
export const VERSION_1_BACKUP = readFileSync(join(__dirname, 'fixtures/backup-v1.json'), 'utf8');

/** The text of `VERSION_1_BACKUP` after `edit` has changed its parsed form. */
export function editBackup(edit: (document: AnyObject) => void): string {
  const document = JSON.parse(VERSION_1_BACKUP);
  edit(document);
  return JSON.stringify(document);
}

/** Imports `text` as the user would: preview, then apply. Resolves to the applied plan. */
export async function importText(services: Services, text: string) {
  const { content } = await services.imports.previewImport(createPickedFile('picked', text));
  return (await services.imports.applyImport(content)).plan;
}

/** Exports a backup and resolves to its text. */
export async function exportBackupText(phone: TestPhone, services: Services): Promise<string> {
  await (await services.exports.exportBackup()).share();
  return readSharedText(phone);
}

/** The text of the file that was shared last. */
export function readSharedText({ files }: TestPhone): string {
  return files.exportsByName.get(files.sharedNames.at(-1)!)!;
}

/** Every row that a backup covers, by table, in a fixed order. */
export function readAllRows({ database }: TestPhone) {
  const tables = ['session', 'epoch', 'tag', 'sessionTag', 'alarm', 'setting'];
  return Object.fromEntries(
    tables.map((table) => [table, database.prepare(`select * from ${table} order by 1, 2`).all()]),
  );
}
