import * as fc from 'fast-check';

import { VERSION_1_BACKUP } from '../../test/fixtures/backups';
import { createNapSetup } from '../../test/fixtures/session-setups';
import { buildCompletedSession, buildEpochs } from '../../test/fixtures/sessions';
import { readAllRows } from '../../test/stored-rows';
import { createTestPhone } from '../../test/test-phone';
import { exportBackupText, importText, readSharedText } from '../../test/transfer-data';
import { saveEpochs } from '../database/epoch-repository';
import { saveSession } from '../database/session-repository';
import { replaceSessionTags } from '../database/session-tag-repository';
import { SOUND_IDS } from '../domain/alarms/sounds';
import { EPOCH_MS, SENSITIVITIES } from '../domain/detection/epoch';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { tagNameSchema } from '../domain/tags/tag';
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
    const night = buildCompletedSession(
      { type: 'night', startedAt, endedAt: startedAt + 8 * HOUR_MS },
      epochs,
    );
    await services.storage.write(async (transaction) => {
      await saveSession(transaction, night);
      await saveEpochs(transaction, night.id, epochs);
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

test('a backup of several chunks restores identical rows', async () => {
  await services.settings.update(DEFAULT_SETTINGS);
  await addNights(40);
  const rowsBefore = JSON.stringify(readAllRows(phone));
  const text = await exportBackupText(phone, services);
  await services.bulkWrites.deleteAllData();
  await importText(services, text);
  expect(JSON.stringify(readAllRows(phone))).toBe(rowsBefore);
});

describe('export, delete all and restore', () => {
  const character = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom('"', "'", '\\', '\n', '\r\n', '\u2028', ']}', '=', 'é', 'ש', '寝', '👩‍🔬'),
  );
  const text = fc.string({ unit: character, maxLength: 12 });
  const epochs = fc.uniqueArray(
    fc.record({
      index: fc.nat(20),
      activity: fc.nat(1_600_000).map((units) => units / 100_000),
      twitchCount: fc.nat(150),
      isStill: fc.boolean(),
    }),
    { selector: ({ index }) => index },
  );
  const userData = fc.record({
    settings: fc.record({
      sensitivity: fc.constantFrom(...SENSITIVITIES),
      soundId: fc.constantFrom(...SOUND_IDS),
      isQuietWakeEnabled: fc.boolean(),
    }),
    tagNames: fc.array(
      text.filter((name) => tagNameSchema.isValidSync(name)),
      { maxLength: 4 },
    ),
    alarms: fc.array(
      fc.record({
        hour: fc.nat(23),
        minute: fc.nat(59),
        date: fc.constant(null),
        repeatDays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
        label: fc.option(text.filter(({ length }) => length <= 40)),
        soundId: fc.option(fc.constantFrom(...SOUND_IDS)),
      }),
      { maxLength: 3 },
    ),
    sessions: fc.array(
      fc.record({
        durationMs: fc.integer({ min: 1, max: HOUR_MS }),
        mood: fc.option(fc.integer({ min: 1, max: 5 })),
        note: fc.option(text),
        tagCount: fc.nat(4),
        epochs,
      }),
      { maxLength: 4 },
    ),
  });

  async function saveUserData({ settings, tagNames, alarms, sessions }) {
    await services.settings.update({ ...DEFAULT_SETTINGS, ...settings });
    for (const alarm of alarms) await services.alarms.save(alarm);
    const tagIds = [];
    for (const name of tagNames) tagIds.push((await services.tags.createTag(name)).id);

    for (const [dayIndex, { durationMs, tagCount, epochs, ...rating }] of sessions.entries()) {
      const startedAt = phone.clock.getNow() - (dayIndex + 1) * DAY_MS;
      const times = { startedAt, onsetAt: startedAt, endedAt: startedAt + durationMs };
      const timedEpochs = epochs.map((epoch) => ({
        ...epoch,
        startedAt: startedAt + epoch.index * EPOCH_MS,
      }));
      const session = buildCompletedSession({ ...times, ...rating }, timedEpochs);
      await services.storage.write(async (transaction) => {
        await saveSession(transaction, session);
        await saveEpochs(transaction, session.id, timedEpochs);
        await replaceSessionTags(transaction, session.id, tagIds.slice(0, tagCount));
      });
    }
  }

  test('return identical data for text in any script, emoji, quotes and line breaks', async () => {
    const property = fc.asyncProperty(userData, async (data) => {
      await launchEmptyApp();
      await saveUserData(data);
      const rowsBefore = readAllRows(phone);

      const backupText = await exportBackupText(phone, services);
      await services.bulkWrites.deleteAllData();
      await importText(services, Buffer.from(backupText, 'utf8').toString('utf8'));

      expect(readAllRows(phone)).toEqual(rowsBefore);
    });
    await fc.assert(property, { seed: 20270112, numRuns: 60 });
  });
});
