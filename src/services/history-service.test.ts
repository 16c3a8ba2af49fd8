import { createNapSetup } from '../../test/fixtures/session-setups';
import { buildEpochs } from '../../test/fixtures/sessions';
import { launchApp } from '../../test/launch-app';
import { parseInstant } from '../../test/parse-instant';
import { insertSession } from '../../test/stored-rows';
import { DAY_MS, MINUTE_MS } from '../domain/time/units';

const NO_FILTER = { type: null, tagId: null };

let services;
let phone;

beforeEach(async () => {
  ({ services, phone } = await launchApp());
});

function parseTimes(start, end, onset) {
  const onsetAt = onset ? parseInstant(onset) : null;
  return { startedAt: parseInstant(start), onsetAt, endedAt: parseInstant(end) };
}

/** A 30 min session at 10:00, `dayCount` days ago. */
function insertPastSession(dayCount, { latencyMin = 0, ...fields } = {}) {
  const startedAt = parseInstant('10:00') - dayCount * DAY_MS;
  const onsetAt = startedAt + latencyMin * MINUTE_MS;
  return insertSession(services, {
    startedAt,
    onsetAt,
    endedAt: startedAt + 30 * MINUTE_MS,
    ...fields,
  });
}

async function listIds(filter = NO_FILTER) {
  const { entries } = await services.history.getPage(filter, null);
  return entries.map((entry) => entry.session.id);
}

describe('getPage', () => {
  test('lists the newest first', async () => {
    await insertPastSession(2, { id: 'older' });
    await insertPastSession(1, { id: 'newer' });
    expect(await listIds()).toEqual(['newer', 'older']);
  });

  test('lists every session once when a page ends among equal end times', async () => {
    const ids = Array.from({ length: 35 }, (_, index) => `session${99 - index}`);
    for (const id of ids) await insertPastSession(1, { id });
    const firstPage = await services.history.getPage(NO_FILTER, null);
    const secondPage = await services.history.getPage(NO_FILTER, firstPage.nextCursor);
    const entries = [...firstPage.entries, ...secondPage.entries];
    expect(entries.map((entry) => entry.session.id)).toEqual(ids);
    expect(secondPage.nextCursor).toBeNull();
  });

  test('combines the type and tag filters', async () => {
    await insertPastSession(1, { id: 'match', type: 'night', tagNames: ['coffee'] });
    await insertPastSession(2, { type: 'night' });
    await insertPastSession(3, { type: 'nap', tagNames: ['coffee'] });
    const [coffee] = await services.tags.listTags();
    expect(await listIds({ type: 'night', tagId: coffee.id })).toEqual(['match']);
  });

  test('includes the tag names in order', async () => {
    await insertPastSession(1, { tagNames: ['Sofa, "old"', 'coffee'] });
    const { entries } = await services.history.getPage(NO_FILTER, null);
    expect(entries[0].tagNames).toEqual(['coffee', 'Sofa, "old"']);
  });

  test('leaves out cancelled and running sessions', async () => {
    await services.session.start(createNapSetup());
    await services.session.cancel();
    await services.session.start(createNapSetup());
    expect(await listIds()).toEqual([]);
  });
});

describe('getDetail', () => {
  test('is null for a cancelled session', async () => {
    await services.session.start(createNapSetup());
    const { id } = services.runtime.getState().session;
    await services.session.cancel();
    await phone.settle();
    expect(await services.history.getDetail(id)).toBeNull();
  });

  test('gives the mean latency of the preceding sessions of the same type', async () => {
    await insertPastSession(0, { latencyMin: 29 });
    const session = await insertPastSession(1, { latencyMin: 1 });
    await insertPastSession(2, { latencyMin: 25, type: 'night' });
    for (const latencyMin of [6, 9, 15]) await insertPastSession(latencyMin, { latencyMin });
    expect((await services.history.getDetail(session.id)).usualLatencyMin).toBe(10);
  });

  test('gives no usual latency after only two sessions', async () => {
    const session = await insertPastSession(1);
    await insertPastSession(2);
    await insertPastSession(3);
    expect((await services.history.getDetail(session.id)).usualLatencyMin).toBeNull();
  });
});

describe('a session whose last writes failed', () => {
  let id;

  beforeEach(async () => {
    await services.session.start(createNapSetup());
    id = services.runtime.getState().session.id;
    await phone.advanceMinutes(2);
    phone.sqlite.failingWriteCount = Infinity;
    await phone.advanceMinutes(8.1);
    await services.session.end();
    await phone.settle();
  });

  test('has a detail with its saved and unsaved epochs', async () => {
    expect((await services.history.getDetail(id)).epochs).toHaveLength(20);
  });

  test('is saved together with its rating once writes succeed', async () => {
    phone.sqlite.failingWriteCount = 0;
    await services.history.rateSession(id, { mood: 4, tagIds: [], note: '' });
    const { entries } = await services.history.getPage(NO_FILTER, null);
    expect(entries).toMatchObject([{ session: { id, mood: 4 } }]);
  });
});

describe('rateSession', () => {
  test('replaces the tags', async () => {
    const { id } = await insertPastSession(1, { tagNames: ['sofa'] });
    const coffee = await services.tags.createTag('coffee');
    await services.history.rateSession(id, { mood: null, tagIds: [coffee.id], note: '' });
    expect((await services.history.getDetail(id)).tags).toEqual([coffee]);
  });

  test.each([
    ['a blank note as null', ' \n', null],
    ['280 emoji', '😴'.repeat(280), '😴'.repeat(280)],
  ])('stores %s', async (_description, note, expected) => {
    const { id } = await insertPastSession(1);
    await services.history.rateSession(id, { mood: 3, tagIds: [], note });
    expect((await services.history.getDetail(id)).session.note).toBe(expected);
  });

  test('rejects a note of 281 characters', async () => {
    const { id } = await insertPastSession(1);
    const rating = { mood: 3, tagIds: [], note: 'a'.repeat(281) };
    await expect(services.history.rateSession(id, rating)).rejects.toThrow('280 characters');
  });
});

describe('addSession', () => {
  test('stores a manual session with its metrics', async () => {
    const result = await services.history.addSession('nap', parseTimes('10:00', '10:40', '10:10'));
    const { session } = await services.history.getDetail(result.sessionId);
    expect(session).toMatchObject({ source: 'manual', asleepMin: 30, efficiency: 0.75 });
  });

  test('refuses an end in the future', async () => {
    const result = await services.history.addSession('nap', parseTimes('12:50', '13:01'));
    expect(result).toEqual({ status: 'invalid', error: 'endInFuture' });
  });

  test.each([
    ['09:30', '10:00', 'saved'],
    ['09:30', '10:01', 'overlapping'],
    ['10:10', '10:20', 'overlapping'],
    ['09:00', '11:00', 'overlapping'],
    ['10:30', '11:00', 'saved'],
  ])('from %s to %s, beside a session from 10:00 to 10:30, is %s', async (start, end, expected) => {
    await insertPastSession(0);
    expect((await services.history.addSession('nap', parseTimes(start, end))).status).toBe(
      expected,
    );
  });

  test('refuses the time of the running session', async () => {
    await services.session.start(createNapSetup());
    await phone.advanceMinutes(2);
    const result = await services.history.addSession('nap', parseTimes('12:30', '13:01'));
    expect(result.status).toBe('overlapping');
  });

  test('accepts the time of a cancelled session', async () => {
    await services.session.start(createNapSetup());
    await phone.advanceMinutes(2);
    await services.session.cancel();
    const result = await services.history.addSession('nap', parseTimes('12:30', '13:01'));
    expect(result.status).toBe('saved');
  });
});

describe('correctTimes', () => {
  test('restores the metrics when a correction is undone', async () => {
    const epochs = buildEpochs(parseInstant('10:00'), [
      ['still', 20],
      ['moving', 10],
    ]);
    const session = await insertPastSession(0, { epochs });
    await services.history.correctTimes(session.id, parseTimes('10:15', '10:20'));
    await services.history.correctTimes(session.id, parseTimes('10:00', '10:30', '10:00'));
    expect((await services.history.getDetail(session.id)).session).toEqual(session);
  });

  test('changes nothing when the times overlap another session', async () => {
    const session = await insertPastSession(0);
    await insertSession(services, parseTimes('11:00', '11:30'));
    await services.history.correctTimes(session.id, parseTimes('10:00', '11:10'));
    expect((await services.history.getDetail(session.id)).session).toEqual(session);
  });
});

test("deleteSession also deletes the session's epochs", async () => {
  const epochs = buildEpochs(parseInstant('10:00'), [['still', 30]]);
  await services.history.deleteSession((await insertPastSession(0, { epochs })).id);
  expect(phone.database.prepare('select * from epoch').all()).toEqual([]);
});
