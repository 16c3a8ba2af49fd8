import { createPickedFile } from '../../dev/fakes/fake-files';
import { editBackup, VERSION_1_BACKUP } from '../../test/fixtures/backups';
import { readAllRows } from '../../test/stored-rows';
import { createTestPhone } from '../../test/test-phone';
import { importText } from '../../test/transfer-data';

const THREE_NIGHTS_CSV = [
  'Start;End;Mood;Notes',
  '2027-01-04 23:00:00;2027-01-05 07:00:00;Good;Tea',
  '2027-01-05 23:10:00;2027-01-06 07:10:00;OK;Tea:Late meal',
  '2027-01-06 23:20:00;2027-01-07 07:20:00;;',
].join('\n');

let phone;
let services;

beforeEach(async () => {
  phone = createTestPhone();
  services = await phone.launch();
});

test('a preview writes nothing', async () => {
  const rowsBefore = readAllRows(phone);
  await services.imports.previewImport(createPickedFile('backup.json', VERSION_1_BACKUP));
  expect(readAllRows(phone)).toEqual(rowsBefore);
});

test('an import stores the sessions with their tags', async () => {
  await importText(services, THREE_NIGHTS_CSV);
  expect(await services.tags.listTags()).toMatchObject([
    { name: 'Tea', sessionCount: 2 },
    { name: 'Late meal', sessionCount: 1 },
  ]);
});

test.each([
  ['a backup', VERSION_1_BACKUP],
  ['a CSV file', THREE_NIGHTS_CSV],
])('importing %s twice changes nothing the second time', async (_, text) => {
  await importText(services, text);
  const rowsBefore = readAllRows(phone);
  await importText(services, text);
  expect(readAllRows(phone)).toEqual(rowsBefore);
});

test.each(['ios', 'android'])(
  'a restored daily 06:30 alarm is scheduled on %s with no further action',
  async (platform) => {
    phone = createTestPhone({ platform });
    await importText(await phone.launch(), VERSION_1_BACKUP);
    const firstFireAt = Math.min(...phone.scheduler.listPending().map(({ fireAt }) => fireAt));
    expect(firstFireAt).toBe(Date.parse('2027-01-13T06:30:00'));
  },
);

test("a backup's settings take effect at once, except one that was chosen here", async () => {
  await services.settings.update({ soundId: 'chimes' });
  await importText(services, VERSION_1_BACKUP);
  expect(services.runtime.getState().settings).toMatchObject({
    soundId: 'chimes',
    sensitivity: 'high',
  });
});

test('a session in a backup never resumes after a restart', async () => {
  await importText(services, VERSION_1_BACKUP);
  const relaunchedServices = await phone.launch();
  expect(relaunchedServices.runtime.getState()).toMatchObject({ session: null, ring: null });
});

test('data that was stored after the preview is not added again', async () => {
  const file = createPickedFile('sleep.csv', THREE_NIGHTS_CSV);
  const { content } = await services.imports.previewImport(file);
  await importText(services, THREE_NIGHTS_CSV);
  const { plan } = await services.imports.applyImport(content);
  expect(plan.sessions.added).toEqual([]);
});

test('a restore that fails at its last statement changes nothing', async () => {
  phone.database.exec(
    "create trigger failEpoch before insert on epoch begin select raise(fail, 'disk full'); end",
  );
  const rowsBefore = readAllRows(phone);
  await expect(importText(services, VERSION_1_BACKUP)).rejects.toMatchObject({
    message: 'disk full',
  });
  expect(readAllRows(phone)).toEqual(rowsBefore);
});

test('an import stores more tag links than one statement can bind', async () => {
  const tagNames = Array.from({ length: 400 }, (_, index) => `tag ${index}`).join(':');
  const rows = Array.from({ length: 50 }, (_, index) => {
    const year = 1975 + index;
    return `${year}-01-04 13:00;${year}-01-04 14:00;${tagNames}`;
  });
  await importText(services, ['Start;End;Notes', ...rows].join('\n'));
  expect(readAllRows(phone).sessionTag).toHaveLength(20_000);
});

test('a restore succeeds when only its first attempt fails', async () => {
  phone.sqlite.failingWriteCount = 1;
  await importText(services, VERSION_1_BACKUP);
  expect(readAllRows(phone).session).toHaveLength(2);
});

test('a restore reports increasing progress', async () => {
  const text = editBackup((backup) => {
    backup.sessions = Array.from({ length: 200 }, (_, id) => ({
      ...backup.sessions[0],
      id: `${id}`,
    }));
  });
  const { content } = await services.imports.previewImport(createPickedFile('backup.json', text));
  const onProgress = jest.fn();
  await services.imports.applyImport(content, onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75]);
});

test('a file over 100 MB is refused before it is read', async () => {
  const file = { name: 'video', sizeBytes: 100_000_001, readText: jest.fn() };
  await expect(services.imports.previewImport(file)).rejects.toThrow(/101 MB.*limit is 100 MB/);
  expect(file.readText).not.toHaveBeenCalled();
});

test('a file of exactly 100 MB is read', async () => {
  const file = { ...createPickedFile('sleep.csv', THREE_NIGHTS_CSV), sizeBytes: 100_000_000 };
  const { plan } = await services.imports.previewImport(file);
  expect(plan.sessions.added).toHaveLength(3);
});

test('a file that cannot be read is refused with the cause', async () => {
  const file = { name: 'a.zip', sizeBytes: 1, readText: () => Promise.reject(new Error('EILSEQ')) };
  await expect(services.imports.previewImport(file)).rejects.toThrow(/couldn't be read as text/);
});

test('imported nights feed the circadian hint', async () => {
  await importText(services, THREE_NIGHTS_CSV);
  // The mean wake time is 07:10, and the window opens 6 h later.
  expect(await services.insights.getCircadianHint()).toMatchObject({
    startMinuteOfDay: 13 * 60 + 10,
  });
});
