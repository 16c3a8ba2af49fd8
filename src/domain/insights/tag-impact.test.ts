import { buildNap } from '../../../test/fixtures/insight-sessions';
import { computeTagImpact } from './tag-impact';

function buildNaps(tagIds, metric, values) {
  return values.map((value) => buildNap('2027-01-20T13:00', { tagIds, [metric]: value }));
}

test('the mood difference is the mean with the tag minus the mean without it', () => {
  const naps = [...buildNaps(['mask'], 'mood', [4, 5, 5, 4]), ...buildNaps([], 'mood', [2, 3, 4])];

  expect(computeTagImpact(naps).effects).toEqual([
    { tagId: 'mask', sessionCount: 4, differences: { mood: 1.5, efficiency: null } },
  ]);
});

test('the efficiency difference is negative when the tag goes with lower efficiency', () => {
  const naps = [
    ...buildNaps(['noisy'], 'efficiency', [0.4, 0.5, 0.6]),
    ...buildNaps([], 'efficiency', [0.7, 0.7, 0.76]),
  ];

  expect(computeTagImpact(naps).effects[0].differences.efficiency).toBeCloseTo(-0.22);
});

test.each([
  ['with', [5, 5, null], [1, 1, 1]],
  ['without', [5, 5, 5], [1, 1, null]],
])('a tag is not listed with only 2 values %s it', (_, taggedMoods, otherMoods) => {
  const naps = [...buildNaps(['mask'], 'mood', taggedMoods), ...buildNaps([], 'mood', otherMoods)];

  expect(computeTagImpact(naps)).toMatchObject({ effects: [], comparableSessionCount: 2 });
});

test('the largest absolute mood difference ranks first', () => {
  const naps = [
    ...buildNaps(['mask'], 'mood', [4, 4, 4]),
    ...buildNaps(['noisy'], 'mood', [1, 1, 1]),
    ...buildNaps([], 'mood', [4, 4, 4]),
  ];

  const { effects } = computeTagImpact(naps);

  expect(effects.map(({ tagId, differences }) => [tagId, differences.mood])).toEqual([
    ['noisy', -3],
    ['mask', 1.5],
  ]);
});

test('efficiency ranks the tags when no session is rated', () => {
  const naps = [
    ...buildNaps(['mask'], 'efficiency', [0.8, 0.8, 0.8]),
    ...buildNaps([], 'efficiency', [0.7, 0.7, 0.7]),
  ];

  expect(computeTagImpact(naps).rankingMetric).toBe('efficiency');
});
