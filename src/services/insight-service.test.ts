import { insertSampleData } from '../../dev/sample-data/insert-sample-data';
import { buildCompletedSession, buildEpochs } from '../../test/fixtures/sessions';
import { createTestPhone } from '../../test/test-phone';
import { saveSession } from '../database/session-repository';
import { replaceSessionTags } from '../database/session-tag-repository';
import { MINUTE_MS } from '../domain/time/units';

const DAYS = [17, 18, 19];

function buildNight(day, fields = {}, epochs?) {
  const startedAt = Date.parse(`2027-01-${day}T00:00`);
  const endedAt = startedAt + 480 * MINUTE_MS;
  return buildCompletedSession({ type: 'night', startedAt, endedAt, ...fields }, epochs);
}

function buildTimerNap(day, fields = {}) {
  const startedAt = Date.parse(`2027-01-${day}T13:00`);
  const endedAt = startedAt + 20 * MINUTE_MS;
  const timerFields = { source: 'timer', plannedSleepMin: 20, mood: 4 };
  return buildCompletedSession({ startedAt, endedAt, ...timerFields, ...fields });
}

async function launchWithSessions(sessions) {
  const phone = createTestPhone({ now: '2027-01-20T12:00' });
  const services = await phone.launch();
  await services.storage.write(async (transaction) => {
    for (const session of sessions) await saveSession(transaction, session);
  });
  return { ...services, phone };
}

/** The steps of SQLite's plan for each query that `task` runs. */
async function listQueryPlans(phone, task) {
  const prepare = jest.spyOn(phone.database, 'prepare');
  await task();
  const statements = prepare.mock.calls.map(([statement]) => statement);
  prepare.mockRestore();
  return statements.flatMap((statement) =>
    phone.database
      .prepare(`explain query plan ${statement}`)
      .all(Array(statement.split('?').length - 1).fill(1))
      .map(({ detail }) => detail),
  );
}

describe('getInsights', () => {
  test('a cancelled session is left out', async () => {
    const { insights } = await launchWithSessions([{ ...buildNight(17), state: 'cancelled' }]);

    expect((await insights.getInsights()).sessionCount).toBe(0);
  });

  test('a night with an unconfirmed end is left out', async () => {
    const { insights } = await launchWithSessions([buildNight(17, { isEndUnconfirmed: true })]);

    expect((await insights.getInsights()).sessionCount).toBe(0);
  });

  test('an imported night feeds only the averages for which it has values', async () => {
    const nights = DAYS.map((day) => buildNight(day, { source: 'import', importedAsleepMin: 360 }));
    const { insights } = await launchWithSessions(nights);

    const { efficiency, latencyMin } = (await insights.getInsights()).night.trends[7];

    expect(efficiency.subject).toEqual({ mean: 0.75, sessionCount: 3 });
    expect(latencyMin.subject).toEqual({ mean: null, sessionCount: 0 });
  });

  test('a night added by hand with an onset feeds latency', async () => {
    const { insights } = await launchWithSessions(
      DAYS.map((day) => buildNight(day, { onsetAt: Date.parse(`2027-01-${day}T00:${day}`) })),
    );

    expect((await insights.getInsights()).night.trends[7].latencyMin.subject.mean).toBe(18);
  });

  test('unknown time does not lower the average efficiency', async () => {
    const nights = DAYS.map((day) => {
      const startedAt = Date.parse(`2027-01-${day}T00:00`);
      const epochs = buildEpochs(startedAt, [
        ['moving', 24],
        ['still', 336],
        ['unknown', 120],
      ]);
      return buildNight(day, { onsetAt: startedAt + 24 * MINUTE_MS }, epochs);
    });
    const { insights } = await launchWithSessions(nights);

    const { mean } = (await insights.getInsights()).night.trends[7].efficiency.subject;

    expect(mean).toBeCloseTo(0.933, 3);
  });

  test('tag pairs come with the names of their tags', async () => {
    const naps = DAYS.map((day) => buildTimerNap(day));
    const { insights, storage, tags } = await launchWithSessions(naps);
    const tagIds = [(await tags.createTag('sofa')).id, (await tags.createTag('"tea", 茶')).id];
    for (const { id } of naps.slice(1)) {
      await storage.write((transaction) => replaceSessionTags(transaction, id, tagIds));
    }

    const { tagPairs, tagNamesById } = await insights.getInsights();

    const names = tagPairs.frequentPairs[0].tagIds.map((id) => tagNamesById[id]);
    expect(names.sort()).toEqual(['"tea", 茶', 'sofa']);
  });

  test('no query reads epochs', async () => {
    const { insights, phone } = await launchWithSessions([]);

    const planText = (await listQueryPlans(phone, insights.getInsights)).join('\n');

    expect(planText).toContain('session');
    expect(planText).not.toContain('epoch');
  });
});

describe('getBestNapDurationMin', () => {
  test('rated nights do not count toward the 3 naps', async () => {
    const sessions = [buildTimerNap(17), buildTimerNap(18), buildTimerNap(19, { type: 'night' })];
    const { insights } = await launchWithSessions(sessions);

    expect(await insights.getBestNapDurationMin()).toBeNull();
  });

  test('it finds the duration that the sample history rates highest', async () => {
    const { insights, storage, clock } = await launchWithSessions([]);
    await storage.write((transaction) =>
      insertSampleData(transaction, { endAt: clock.getNow(), dayCount: 200, epochDayCount: 0 }),
    );

    expect(await insights.getBestNapDurationMin()).toBe(20);
  });
});

describe('getCircadianHint', () => {
  test('five rated naps end the hint', async () => {
    const { insights } = await launchWithSessions(
      [15, 16, ...DAYS].map((day) => buildTimerNap(day)),
    );

    expect(await insights.getCircadianHint()).toBeNull();
  });

  test('unrated naps do not end the hint', async () => {
    const naps = [15, 16, ...DAYS].map((day) =>
      buildTimerNap(day, { mood: day === 15 ? null : 3 }),
    );
    const { insights } = await launchWithSessions(naps);

    expect(await insights.getCircadianHint()).toMatchObject({ basis: 'default' });
  });

  test('only the last 7 nights set the window', async () => {
    const oldNight = buildNight(12, { endedAt: Date.parse('2027-01-12T03:00') });
    const recentNights = [13, 14, 15, 16, ...DAYS].map((day) => buildNight(day));
    const { insights } = await launchWithSessions([...recentNights, oldNight]);

    expect((await insights.getCircadianHint()).startMinuteOfDay).toBe(14 * 60);
  });

  test('its queries read index ranges, with no scan or sort', async () => {
    const { insights, phone } = await launchWithSessions([]);

    expect(await listQueryPlans(phone, insights.getCircadianHint)).toEqual([
      expect.stringContaining('(type=? AND state=? AND mood>?)'),
      expect.stringContaining('sessionByTypeAndEnd (type=? AND state=?)'),
    ]);
  });
});
