import { screen } from '@testing-library/react-native';

import { createPickedFile } from '../../../dev/fakes/fake-files';
import { editBackup, VERSION_1_BACKUP } from '../../../test/fixtures/backups';
import { renderApp } from '../../../test/render-app';
import { readAllRows } from '../../../test/stored-rows';

const THREE_NIGHTS_CSV = [
  'Start;End',
  '2027-01-04 23:00;2027-01-05 07:00',
  '2027-01-05 23:10;2027-01-06 07:10',
  '2027-01-06 23:20;2027-01-07 07:20',
].join('\n');

let app;

beforeEach(async () => {
  app = await renderApp({ path: '/settings' });
  await app.press(/^Import/);
});

async function chooseFile(text) {
  app.phone.files.pickedFile = createPickedFile('picked', text);
  await app.press(/^Choose (another )?file/);
}

async function importFile(text) {
  await chooseFile(text);
  await app.press('Import');
}

test('cancelling the file picker leaves the screen as it was', async () => {
  await app.press('Choose file');
  expect(screen.getByRole('heading', { name: 'Bring your history' })).toBeOnTheScreen();
});

test("a preview shows the file's source, count and dates", async () => {
  await chooseFile(THREE_NIGHTS_CSV);
  expect(screen.getByText('CSV from Sleep Cycle')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '3 sessions to add' })).toBeOnTheScreen();
  expect(screen.getByText('From Tue 5 Jan to Thu 7 Jan')).toBeOnTheScreen();
});

test("a backup's preview counts each kind of record", async () => {
  await chooseFile(VERSION_1_BACKUP);
  for (const label of ['Naps: 1', 'Nights: 1', 'Tags: 2', 'Alarms: 2. 1 switched on']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('confirming adds the sessions and reports them', async () => {
  await importFile(THREE_NIGHTS_CSV);
  expect(screen.getByRole('heading', { name: '3 sessions added' })).toBeOnTheScreen();
  expect(readAllRows(app.phone).session).toHaveLength(3);
});

test('"Done" returns to Settings', async () => {
  await importFile(THREE_NIGHTS_CSV);
  await app.press('Done');
  expect(app.getPathname()).toBe('/settings');
});

test('a file that is imported twice has 0 to add and 3 already here', async () => {
  await importFile(THREE_NIGHTS_CSV);
  await chooseFile(THREE_NIGHTS_CSV);
  expect(screen.getByRole('heading', { name: '0 sessions to add' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Sessions already here: 3')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

test.each([
  ['2027-01-05 01:00;2027-01-05 02:00', 'Overlaps another session: 1. Tue 5 Jan'],
  ['2027-02-01 01:00;2027-02-01 02:00', 'Ends in the future: 1. Mon 1 Feb'],
  ['soon;later', 'Unreadable date or time: 1. Line 5: "soon"'],
  ['x\nx\nx\nx', 'No start or end time: 4. Lines 5, 6, 7 and 1 more'],
])('the rows %j are reported as "%s"', async (rows, label) => {
  await chooseFile(`${THREE_NIGHTS_CSV}\n${rows}`);
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('an unreadable optional value is reported with its line', async () => {
  await chooseFile('Start;End;Mood\n2027-01-04 23:00;2027-01-05 07:00;Gut');
  expect(screen.getByLabelText(/^Unreadable values: 1. Line 2: "Gut"/)).toBeOnTheScreen();
});

test('alarms beyond the limit of 30 are reported', async () => {
  await chooseFile(
    editBackup((backup) => {
      backup.alarms = Array.from({ length: 32 }, (_, id) => ({ ...backup.alarms[0], id: `${id}` }));
    }),
  );
  expect(screen.getByLabelText(/^Alarms over the limit: 2/)).toBeOnTheScreen();
});

test('a refused file shows the cause', async () => {
  await chooseFile(VERSION_1_BACKUP.slice(0, 900));
  expect(screen.getByText(/cut off or damaged/)).toBeOnTheScreen();
});

test('progress is shown while the file is read', async () => {
  app.phone.files.pickedFile = { name: 'a', sizeBytes: 1, readText: () => new Promise(() => {}) };
  await app.press('Choose file');
  expect(screen.getByRole('progressbar', { name: 'Reading the file' })).toBeOnTheScreen();
});

test('"Back" does not leave while the import is being saved', async () => {
  await chooseFile(THREE_NIGHTS_CSV);
  app.phone.sqlite.gate = new Promise(() => {});
  await app.press('Import');
  await app.press('Back');
  expect(screen.getByRole('progressbar', { name: 'Adding your history' })).toBeOnTheScreen();
});

test('a failed save is reported', async () => {
  app.phone.sqlite.failingWriteCount = 2;
  await importFile(THREE_NIGHTS_CSV);
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save, so nothing was changed/);
});

test('a failed save can be repeated without choosing the file again', async () => {
  app.phone.sqlite.failingWriteCount = 2;
  await importFile(THREE_NIGHTS_CSV);
  await app.press('Import');
  expect(readAllRows(app.phone).session).toHaveLength(3);
});

test('restoring an enabled alarm on a new phone asks for the permission and schedules it', async () => {
  app.phone.scheduler.permission = 'undetermined';
  await importFile(VERSION_1_BACKUP);
  expect(app.phone.scheduler.permission).toBe('granted');
  expect(app.phone.scheduler.listPending()).not.toEqual([]);
});

test('restoring an enabled alarm without the permission shows the notice', async () => {
  app.phone.scheduler.permission = 'denied';
  await importFile(VERSION_1_BACKUP);
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
