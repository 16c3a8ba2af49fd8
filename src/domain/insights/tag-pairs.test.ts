import * as fc from 'fast-check';

import { rankTagPairs } from './tag-pairs';

/** `{ 'a b': 2, '': 1 }` is two sessions tagged a and b, and one without tags. */
function buildSessions(countsByTags) {
  return Object.entries(countsByTags).flatMap(([tags, count]) =>
    Array(count).fill(tags.split(' ').filter(Boolean)),
  );
}

function listNames(pairs) {
  return pairs.map(({ tagIds }) => tagIds.join(' '));
}

test('two tags that share 4 of 6 sessions have a lift of 1.5', () => {
  expect(rankTagPairs(buildSessions({ 'noisy coffee': 4, '': 2 }))).toEqual({
    frequentPairs: [{ tagIds: ['coffee', 'noisy'], lift: 1.5, cooccurrenceCount: 4 }],
    infrequentPairs: [],
  });
});

test('a lift of exactly 1.2 is not listed', () => {
  const { frequentPairs } = rankTagPairs(buildSessions({ 'a b': 4, b: 1, '': 1 }));

  expect(frequentPairs).toEqual([]);
});

test('a lift of exactly 0.8 is not listed', () => {
  // 2 × 10 ÷ (5 × 5)
  const { infrequentPairs } = rankTagPairs(buildSessions({ 'a b': 2, a: 3, b: 3, '': 2 }));

  expect(infrequentPairs).toEqual([]);
});

test('a lift just under 0.8 is infrequent', () => {
  const { infrequentPairs } = rankTagPairs(buildSessions({ 'a b': 2, a: 3, b: 3, '': 1 }));

  expect(infrequentPairs).toEqual([{ tagIds: ['a', 'b'], lift: 0.72, cooccurrenceCount: 2 }]);
});

test('a single co-occurrence is not frequent, whatever its lift', () => {
  expect(rankTagPairs(buildSessions({ 'a b': 1, '': 9 })).frequentPairs).toEqual([]);
});

test('tags that never co-occur are infrequent once each is on 3 sessions', () => {
  const { infrequentPairs } = rankTagPairs(buildSessions({ a: 3, b: 3, c: 2 }));

  expect(infrequentPairs).toEqual([{ tagIds: ['a', 'b'], lift: 0, cooccurrenceCount: 0 }]);
});

test('frequent pairs are ranked by descending lift', () => {
  const { frequentPairs } = rankTagPairs(buildSessions({ 'a b': 4, 'c d': 2, '': 2 }));

  expect(frequentPairs.map(({ lift }) => lift)).toEqual([4, 2]);
});

test('infrequent pairs are ranked by ascending lift', () => {
  const { infrequentPairs } = rankTagPairs(buildSessions({ 'a b': 1, a: 3, 'b c': 3 }));

  expect(listNames(infrequentPairs)).toEqual(['a c', 'a b']);
});

test('at equal lift, the pair with more co-occurrences ranks first', () => {
  // Both lifts are 3: 2 × 12 ÷ (2 × 4) and 4 × 12 ÷ (4 × 4).
  const { frequentPairs } = rankTagPairs(buildSessions({ 'a b': 2, b: 2, 'c d': 4, '': 4 }));

  expect(listNames(frequentPairs)).toEqual(['c d', 'a b']);
});

test('among pairs that never co-occur, the most used tags rank first', () => {
  const { infrequentPairs } = rankTagPairs(buildSessions({ a: 3, b: 4, c: 5 }));

  expect(listNames(infrequentPairs)).toEqual(['b c', 'a c', 'a b']);
});

test('a tag that is repeated within a session counts once', () => {
  const { frequentPairs } = rankTagPairs(buildSessions({ 'a b a': 2, '': 2 }));

  expect(frequentPairs).toEqual([{ tagIds: ['a', 'b'], lift: 2, cooccurrenceCount: 2 }]);
});

test('no sessions give no pairs', () => {
  expect(rankTagPairs([])).toEqual({ frequentPairs: [], infrequentPairs: [] });
});

test('a maximum count gives the start of the full ranking', () => {
  const sessionsArbitrary = fc.array(fc.subarray([...'abcdefghij'], { maxLength: 3 }), {
    minLength: 20,
    maxLength: 40,
  });

  fc.assert(
    fc.property(sessionsArbitrary, (sessions) => {
      const { frequentPairs, infrequentPairs } = rankTagPairs(sessions);
      expect(rankTagPairs(sessions, 2)).toEqual({
        frequentPairs: frequentPairs.slice(0, 2),
        infrequentPairs: infrequentPairs.slice(0, 2),
      });
    }),
    { seed: 1 },
  );
});

test('the ranking does not depend on the order of sessions or of their tags', () => {
  const sessionsArbitrary = fc.array(fc.shuffledSubarray([...'abcde']), { maxLength: 30 });

  fc.assert(
    fc.property(sessionsArbitrary, (sessions) => {
      const reversedSessions = sessions.map((tagIds) => [...tagIds].reverse()).reverse();
      expect(rankTagPairs(reversedSessions)).toEqual(rankTagPairs(sessions));
    }),
    { seed: 1 },
  );
});
