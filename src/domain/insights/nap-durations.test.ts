import { MINUTE_MS } from '../time/units';
import { compareNapDurations } from './nap-durations';

const ONSET_AT = 10 * MINUTE_MS;

function buildNaps(plannedSleepMin, moods, fields = {}) {
  const wokeAt = ONSET_AT + plannedSleepMin * MINUTE_MS;
  const times = { startedAt: 0, onsetAt: ONSET_AT, wokeAt };
  return moods.map((mood) => ({ source: 'sensor', plannedSleepMin, mood, ...times, ...fields }));
}

test('each planned duration gets its mean mood, shortest first', () => {
  const { buckets } = compareNapDurations([...buildNaps(90, [2]), ...buildNaps(20, [3, 4, 4, 4])]);

  expect(buckets).toEqual([
    { plannedSleepMin: 20, meanMood: 3.75, napCount: 4 },
    { plannedSleepMin: 90, meanMood: 2, napCount: 1 },
  ]);
});

test('the highest mean wins', () => {
  const naps = [...buildNaps(20, [3, 3, 4]), ...buildNaps(40, [3, 4, 4])];

  expect(compareNapDurations(naps).bestBucket?.plannedSleepMin).toBe(40);
});

test('a higher mean from only 2 naps does not displace a bucket of 3', () => {
  const naps = [...buildNaps(10, [5, 5]), ...buildNaps(20, [3, 3, 3])];

  expect(compareNapDurations(naps).bestBucket?.plannedSleepMin).toBe(20);
});

test('a tie goes to the shorter duration', () => {
  const naps = [...buildNaps(30, [3, 3, 3, 3, 4, 4]), ...buildNaps(15, [4, 3, 3])];

  expect(compareNapDurations(naps).bestBucket?.plannedSleepMin).toBe(15);
});

test('an unrated nap does not count toward the 3', () => {
  expect(compareNapDurations(buildNaps(20, [5, 5, null])).bestBucket).toBeNull();
});

test('a nap without a planned duration is neither in a bucket nor reported as excluded', () => {
  const naps = buildNaps(20, [4], { source: 'manual', plannedSleepMin: null });

  expect(compareNapDurations(naps)).toEqual({ buckets: [], bestBucket: null, excludedNapCount: 0 });
});

test.each([
  ['exactly 80% from onset', { wokeAt: 26 * MINUTE_MS }, 0],
  ['just under 80% from onset', { wokeAt: 26 * MINUTE_MS - 1 }, 1],
  ['without an onset', { onsetAt: null }, 1],
  [
    '80% from Start as a plain timer',
    { source: 'timer', onsetAt: null, wokeAt: 16 * MINUTE_MS },
    0,
  ],
  [
    '75% from Start as a plain timer',
    { source: 'timer', onsetAt: null, wokeAt: 15 * MINUTE_MS },
    1,
  ],
])('a 20 min nap that ran %s', (_, fields, expectedExcludedCount) => {
  const { buckets, excludedNapCount } = compareNapDurations(buildNaps(20, [4], fields));

  expect(excludedNapCount).toBe(expectedExcludedCount);
  expect(buckets).toHaveLength(1 - expectedExcludedCount);
});
