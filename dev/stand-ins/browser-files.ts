import type { Files, PickedFile } from '../../src/ports/files';

/** Picks files with the browser's file dialog, and downloads what a phone would share. */
export function createBrowserFiles(): Files {
  let exportUrls: string[] = [];

  return {
    pickFile,
    async createExport(name, mimeType) {
      const parts: string[] = [];
      return {
        async append(text) {
          parts.push(text);
        },
        async share() {
          const link = document.createElement('a');
          link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
          link.download = name;
          link.click();
          exportUrls.push(link.href);
        },
      };
    },
    async deleteExports() {
      for (const url of exportUrls) URL.revokeObjectURL(url);
      exportUrls = [];
    },
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}
