import { createTestPhone } from '../../test/test-phone';
import { insertSampleData } from './insert-sample-data';

async function generateTables(options) {
  const phone = createTestPhone({ now: '2027-04-12T13:00' });
  const { storage } = await phone.launch();
  const endAt = phone.clock.getNow();
  await storage.write((transaction) => insertSampleData(transaction, { endAt, ...options }));
  const listRows = (query) => phone.database.prepare(query).all();
  return {
    endAt,
    sessions: listRows('select * from session order by startedAt'),
    tags: listRows('select * from tag'),
    measuredSessions: listRows('select distinct sessionId from epoch'),
  };
}

test.each([false, true])(
  'five years hold 1,825 nights and naps that never overlap (isDaySleeper: %s)',
  async (isDaySleeper) => {
    const options = { dayCount: 1825, epochDayCount: 0, isDaySleeper };
    const { sessions, endAt } = await generateTables(options);

    const overlappingSessions = sessions.filter(
      ({ endedAt }, index) => endedAt > (sessions[index + 1]?.startedAt ?? endAt),
    );

    expect(sessions.filter(({ type }) => type === 'night')).toHaveLength(1825);
    expect(sessions.filter(({ type }) => type === 'nap')).toHaveLength(1825);
    expect(overlappingSessions).toEqual([]);
  },
);

test('five years use 50 tags, the longest of 60 characters', async () => {
  const { tags } = await generateTables({ dayCount: 1825, epochDayCount: 0 });

  expect(tags).toHaveLength(50);
  expect(Math.max(...tags.map(({ name }) => name.length))).toBe(60);
});

test('only the latest epochDayCount days have epochs', async () => {
  const { sessions, measuredSessions } = await generateTables({ dayCount: 3, epochDayCount: 1 });

  expect(measuredSessions).toEqual(sessions.slice(-2).map(({ id }) => ({ sessionId: id })));
});

test('the same seed gives the same rows', async () => {
  expect(await generateTables({ dayCount: 5 })).toEqual(await generateTables({ dayCount: 5 }));
});
