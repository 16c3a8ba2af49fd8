import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../ports/files';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const files: Files = {
  async pickFile() {
    // No type filter, because file providers label CSV and JSON files inconsistently.
    const { result: file } = await File.pickFileAsync();
    return file && { name: file.name, sizeBytes: file.size, readText: () => file.text() };
  },
  async createExport(name, mimeType) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    return {
      append: async (text) => file.write(text, { append: true }),
      share: () => shareAsync(file.uri, { mimeType }),
    };
  },
  async deleteExports() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
