import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exportedFile = new File(Paths.cache, 'exports', 'sessions.csv');

function createExport() {
  return files.createExport('sessions.csv', 'text/csv');
}

test('an export contains the appended texts in order', async () => {
  const exportFile = await createExport();

  await exportFile.append('a,');
  await exportFile.append('b');

  expect(await exportedFile.text()).toBe('a,b');
});

test('an export replaces the file of the same name', async () => {
  await (await createExport()).append('old');

  await createExport();

  expect(await exportedFile.text()).toBe('');
});

test('share passes the file URL and the MIME type to the share sheet', async () => {
  await (await createExport()).share();

  expect(shareAsync).toHaveBeenCalledWith(exportedFile.uri, { mimeType: 'text/csv' });
});

test('deleteExports deletes every export', async () => {
  await createExport();

  await files.deleteExports();

  expect(exportedFile.exists).toBe(false);
});

test('deleteExports succeeds when there are no exports', async () => {
  await files.deleteExports();

  await expect(files.deleteExports()).resolves.toBeUndefined();
});

test('pickFile gives access to the picked file', async () => {
  const file = new File(Paths.cache, 'backup.json');
  file.write('{}');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });

  const { name, sizeBytes, readText } = await files.pickFile();

  expect([name, sizeBytes, await readText()]).toEqual(['backup.json', 2, '{}']);
});

test('pickFile resolves to null when the user cancels', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await files.pickFile()).toBeNull();
});
