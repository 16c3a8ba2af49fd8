import type { Files, PickedFile } from '../../src/ports/files';

export interface FakeFiles extends Files {
  /** The result of the next `pickFile`; null cancels the picker. */
  pickedFile: PickedFile | null;
  /** The text of each cached export, by file name. */
  exportsByName: Map<string, string>;
  /** The names of the files that were shared, oldest first. */
  sharedNames: string[];
}

export function createPickedFile(name: string, text: string): PickedFile {
  return { name, sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    pickedFile: null,
    exportsByName: new Map(),
    sharedNames: [],
    pickFile: async () => files.pickedFile,
    async createExport(name) {
      files.exportsByName.set(name, '');
      return {
        append: async (text) =>
          void files.exportsByName.set(name, files.exportsByName.get(name) + text),
        share: async () => void files.sharedNames.push(name),
      };
    },
    deleteExports: async () => files.exportsByName.clear(),
  };
  return files;
}
