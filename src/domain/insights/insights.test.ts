import { buildNap, buildNight } from '../../../test/fixtures/insight-sessions';
import { computeInsights } from './insights';

const NOW = Date.parse('2027-01-20T18:00');

function buildTaggedNaps(count, tagIds) {
  return Array(count).fill(buildNap('2027-01-20T13:00', { tagIds }));
}

test('averages never pool naps with nights', () => {
  const sessions = [17, 18, 19].flatMap((day) => [
    buildNap(`2027-01-${day}T13:00`, { asleepMin: 20 }),
    buildNight(`2027-01-${day}T23:00`, 480, { asleepMin: 420 }),
  ]);

  const { nap, night } = computeInsights(sessions, NOW);

  expect(night.trends[7].asleepMin.subject.mean).toBe(420);
  expect(nap.trends[7].asleepMin.subject.mean).toBe(20);
});

test('tag impact never compares tagged naps with untagged nights', () => {
  const sessions = [17, 18, 19].flatMap((day) => [
    buildNap(`2027-01-${day}T13:00`, { mood: 5, tagIds: ['coffee'] }),
    buildNight(`2027-01-${day}T23:00`, 480, { mood: 1 }),
  ]);

  expect(computeInsights(sessions, NOW).nap.tagImpact.effects).toEqual([]);
});

test('tag pairs use naps and nights together', () => {
  const sessions = [
    ...buildTaggedNaps(1, []),
    ...buildTaggedNaps(1, ['a', 'b']),
    buildNight('2027-01-20T14:00', 200, { tagIds: ['a', 'b'] }),
  ];

  expect(computeInsights(sessions, NOW).tagPairs.frequentPairs).toEqual([
    { tagIds: ['a', 'b'], lift: 1.5, cooccurrenceCount: 2 },
  ]);
});

test('only the top 5 pairs of each kind are kept', () => {
  const sessions = [...buildTaggedNaps(3, [...'abcd']), ...buildTaggedNaps(3, [...'efgh'])];

  const { frequentPairs, infrequentPairs } = computeInsights(sessions, NOW).tagPairs;

  expect([frequentPairs.length, infrequentPairs.length]).toEqual([5, 5]);
});

test.each([
  [19, true],
  [20, false],
])('with %i sessions, isEarlyPattern is %s', (sessionCount, expected) => {
  const { tagPairs } = computeInsights(buildTaggedNaps(sessionCount, []), NOW);

  expect(tagPairs.isEarlyPattern).toBe(expected);
});
