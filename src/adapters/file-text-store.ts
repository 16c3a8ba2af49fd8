import { Directory, File, Paths } from 'expo-file-system';

import type { TextStore } from '../ports/text-store';

const PARTIAL_FILE_NAME = 'partial';

/**
 * Stores each text as a file named by its version number, in the directory `directoryName`.
 *
 * expo-file-system can neither write nor replace a file atomically, but renaming to an unused name
 * is atomic. A process killed during `write` therefore leaves either the old or the new text.
 */
export function createFileTextStore(directoryName: string): TextStore {
  const directory = new Directory(Paths.document, directoryName);

  /** In ascending order. */
  function listVersions(): number[] {
    if (!directory.exists) return [];
    return directory
      .list()
      .map(({ name }) => Number(name))
      .filter(Number.isInteger)
      .sort((left, right) => left - right);
  }

  function deleteVersions(versions: number[]): void {
    for (const version of versions) new File(directory, String(version)).delete();
  }

  return {
    read() {
      const latestVersion = listVersions().at(-1);
      if (latestVersion === undefined) return null;
      return new File(directory, String(latestVersion)).textSync();
    },
    write(text) {
      const previousVersions = listVersions();
      const file = new File(directory, PARTIAL_FILE_NAME);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      file.rename(String((previousVersions.at(-1) ?? 0) + 1));
      deleteVersions(previousVersions);
    },
    clear() {
      // Oldest first, so that an interrupted call never exposes an older text.
      deleteVersions(listVersions());
      if (directory.exists) directory.delete();
    },
  };
}
