import * as fc from 'fast-check';

import { MOVING } from '../../dev/fakes/motion-sources';
import { createAlarmDraft, EVERY_DAY } from '../../test/fixtures/alarms';
import { createNapSetup, createNightSetup } from '../../test/fixtures/session-setups';
import { launchApp } from '../../test/launch-app';
import { parseInstant } from '../../test/parse-instant';
import { insertSession, readAllRows, readLatestSession } from '../../test/stored-rows';
import { exportBackupText, importText } from '../../test/transfer-data';
import { SOUND_IDS } from '../domain/alarms/sounds';
import { EPOCH_MS, SENSITIVITIES } from '../domain/detection/epoch';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { tagNameSchema } from '../domain/tags/tag';
import { DAY_MS, HOUR_MS } from '../domain/time/units';

let phone;
let services;

async function launchEmptyApp() {
  ({ phone, services } = await launchApp());
  // A restore stores every setting, including those that had their default.
  await services.settings.update(DEFAULT_SETTINGS);
}

async function expectIdenticalRestore() {
  const rowsBefore = readAllRows(phone);
  const backupText = await exportBackupText(phone, services);
  await services.bulkWrites.deleteAllData();
  await importText(services, Buffer.from(backupText, 'utf8').toString('utf8'));
  expect(readAllRows(phone)).toEqual(rowsBefore);
}

async function runSession(setup, durationMin) {
  await services.session.start(setup);
  await phone.advanceMinutes(durationMin);
}

describe('export, delete all and restore return identical rows', () => {
  beforeEach(launchEmptyApp);

  test('for a nap that ended after seconds', async () => {
    await runSession(createNapSetup(), 0.1);
    await services.session.end();
    await expectIdenticalRestore();
  });

  test('for a night that was woken gently and snoozed', async () => {
    await runSession(
      createNightSetup({ wakeTargetAt: parseInstant('13:40'), isGentleWakeEnabled: true }),
      15,
    );
    phone.motionSensor.source = MOVING;
    await phone.advanceMinutes(1);
    await services.ringing.snooze();
    await phone.advanceMinutes(6);
    await services.ringing.stop();
    await expectIdenticalRestore();
  });

  test('for a night that ended by itself', async () => {
    await runSession(createNightSetup(), 10);
    phone.kill();
    await phone.advance(DAY_MS);
    services = await phone.launch();
    await expectIdenticalRestore();
  });

  test('for a nap that ended after the clock was set back', async () => {
    await runSession(createNapSetup(), 10);
    phone.clock.setNow(parseInstant('12:00'));
    await services.session.end();
    await expectIdenticalRestore();
  });

  test('for a nap whose times were corrected', async () => {
    await runSession(createNapSetup(), 25);
    await services.ringing.stop();
    const { id, startedAt, endedAt } = await readLatestSession(services);
    await services.history.correctTimes(id, {
      startedAt: startedAt - 7001,
      onsetAt: null,
      endedAt,
    });
    await expectIdenticalRestore();
  });

  test('for a session that was added with a mistaken year before 1970', async () => {
    const startedAt = parseInstant('1927-01-12T10:00');
    await services.history.addSession('nap', {
      startedAt,
      onsetAt: null,
      endedAt: startedAt + HOUR_MS,
    });
    await expectIdenticalRestore();
  });

  test('for an imported session whose tag name was shortened', async () => {
    const row = `2027-01-04 23:00;2027-01-05 07:00;25230.7;570.3;${'💤 '.repeat(40)}`;
    await importText(
      services,
      `Start;End;Time asleep (seconds);Asleep after (seconds);Notes\n${row}`,
    );
    await expectIdenticalRestore();
  });

  test('for alarms that are skipped, switched off or dated', async () => {
    await services.alarms.save(createAlarmDraft({ repeatDays: EVERY_DAY }), 'skipped');
    await services.alarms.setSkipped('skipped', true);
    await services.alarms.save(createAlarmDraft(), 'off');
    await services.alarms.setEnabled('off', false);
    await services.alarms.save(createAlarmDraft({ date: '2027-03-28' }));
    await expectIdenticalRestore();
  });
});

describe('with generated data', () => {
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
    await services.settings.update(settings);
    for (const alarm of alarms) await services.alarms.save(alarm);
    const tags = [];
    for (const name of tagNames) tags.push(await services.tags.createTag(name));

    for (const [dayIndex, { durationMs, tagCount, epochs, ...rating }] of sessions.entries()) {
      const startedAt = phone.clock.getNow() - (dayIndex + 1) * DAY_MS;
      await insertSession(services, {
        ...rating,
        startedAt,
        onsetAt: startedAt,
        endedAt: startedAt + durationMs,
        tagNames: tags.slice(0, tagCount).map(({ name }) => name),
        epochs: epochs.map((epoch) => ({
          ...epoch,
          startedAt: startedAt + epoch.index * EPOCH_MS,
        })),
      });
    }
  }

  test('a restore returns identical rows for text in any script, emoji, quotes and line breaks', async () => {
    const property = fc.asyncProperty(userData, async (data) => {
      await launchEmptyApp();
      await saveUserData(data);
      await expectIdenticalRestore();
    });
    await fc.assert(property, { seed: 20270112, numRuns: 60 });
  });
});
