import { createPickedFile } from '../dev/fakes/fake-files';
import type { Services } from '../src/services/create-services';
import type { TestPhone } from './test-phone';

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
