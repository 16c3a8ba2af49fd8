import { VERSION_1_BACKUP } from '../../test/fixtures/backups';
import { createNapSetup } from '../../test/fixtures/session-setups';
import { buildEpochs } from '../../test/fixtures/sessions';
import { insertSession, readAllRows } from '../../test/stored-rows';
import { createTestPhone } from '../../test/test-phone';
import { exportBackupText, importText, readSharedText } from '../../test/transfer-data';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { DAY_MS, HOUR_MS } from '../domain/time/units';

let phone;
let services;

async function launchEmptyApp() {
  phone = createTestPhone();
  services = await phone.launch();
}

async function addNights(count) {
  for (let index = 1; index <= count; index += 1) {
    const startedAt = phone.clock.getNow() - index * DAY_MS;
    const epochs = buildEpochs(startedAt, [['still', 480]]);
    await insertSession(services, {
      type: 'night',
      startedAt,
      endedAt: startedAt + 8 * HOUR_MS,
      epochs,
    });
  }
}

beforeEach(launchEmptyApp);

test('a restored version 1 backup exports the same sessions, tags, alarms and settings', async () => {
  await importText(services, VERSION_1_BACKUP);
  expect(JSON.parse(await exportBackupText(phone, services))).toEqual({
    ...JSON.parse(VERSION_1_BACKUP),
    exportedAt: phone.clock.getNow(),
  });
});

test('each file is named for the day of the export', async () => {
  await services.exports.exportBackup();
  await services.exports.exportSessionsCsv();
  expect([...phone.files.exportsByName.keys()]).toEqual([
    'nap-timer-backup-2027-01-12.json',
    'nap-timer-sessions-2027-01-12.csv',
  ]);
});

test('a backup leaves out running and cancelled sessions', async () => {
  await services.session.start(createNapSetup());
  await services.session.cancel();
  await services.session.start(createNapSetup());
  expect(JSON.parse(await exportBackupText(phone, services)).sessions).toEqual([]);
});

test('3 exported nights imported twice are 3 sessions, 0 added and 3 already here', async () => {
  await addNights(3);
  const text = await exportBackupText(phone, services);
  await launchEmptyApp();
  await importText(services, text);
  const { sessions } = await importText(services, text);
  const storedCount = readAllRows(phone).session.length;
  expect([storedCount, sessions.added.length, sessions.present.length]).toEqual([3, 0, 3]);
});

test("the app's own CSV export is recognized as already here", async () => {
  await importText(services, VERSION_1_BACKUP);
  await (await services.exports.exportSessionsCsv()).share();
  const { sessions } = await importText(services, readSharedText(phone));
  expect(sessions.present).toHaveLength(2);
});

test("the CSV export names each session's tags", async () => {
  await importText(services, VERSION_1_BACKUP);
  await (await services.exports.exportSessionsCsv()).share();
  expect(readSharedText(phone)).toContain(',4,Café,"Said ""hush"",\nthen slept",sensor\r\n');
});

describe('a completed session that failed writes have kept out of the database', () => {
  beforeEach(async () => {
    const tag = await services.tags.createTag('coffee');
    await services.session.start(createNapSetup({ tagIds: [tag.id] }));
    await phone.advanceMinutes(1.25);
    phone.sqlite.failingWriteCount = Infinity;
    await phone.advanceMinutes(1);
    await services.session.end();
  });

  test('is in a backup, with its tags and all of its epochs', async () => {
    const { sessions, tags } = JSON.parse(await exportBackupText(phone, services));
    expect(sessions).toMatchObject([
      { state: 'completed', tagIds: [tags[0].id], epochRuns: [{ twitchCount: [0, 0, 0, 0] }] },
    ]);
  });

  test('is in the CSV export', async () => {
    await (await services.exports.exportSessionsCsv()).share();
    expect(readSharedText(phone)).toContain(',coffee,,sensor\r\n');
  });
});

test('a backup of several chunks restores identical rows', async () => {
  await services.settings.update(DEFAULT_SETTINGS);
  await addNights(40);
  const rowsBefore = JSON.stringify(readAllRows(phone));
  const text = await exportBackupText(phone, services);
  await services.bulkWrites.deleteAllData();
  await importText(services, text);
  expect(JSON.stringify(readAllRows(phone))).toBe(rowsBefore);
});
