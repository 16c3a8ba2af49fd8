import { buildNap, buildNight } from '../../../test/fixtures/insight-sessions';
import { compareNapsAfterShortNight, compareNightsAfterNap } from './night-nap-comparisons';

const DAYS = [11, 12, 13, 14, 15, 16];

describe('nights after a nap', () => {
  const nights = DAYS.map((day, index) =>
    buildNight(`2027-01-${day}T23:00`, 480, {
      latencyMin: [20, 10, 22, 15, 27, 17][index],
      efficiency: [0.8, 0.9, 0.85, 0.92, 0.9, 0.94][index],
    }),
  );
  const naps = [11, 13, 15].map((day) => buildNap(`2027-01-${day}T14:00`));

  test('latency is averaged with and without a nap', () => {
    expect(compareNightsAfterNap(nights, naps).latencyMin).toEqual({
      subject: { mean: 23, sessionCount: 3 },
      baseline: { mean: 14, sessionCount: 3 },
    });
  });

  test('efficiency is averaged with and without a nap', () => {
    const { subject, baseline } = compareNightsAfterNap(nights, naps).efficiency;

    expect(subject.mean).toBeCloseTo(0.85);
    expect(baseline.mean).toBeCloseTo(0.92);
  });

  test('a side with 2 nights has no mean', () => {
    const { subject } = compareNightsAfterNap(nights, naps.slice(1)).latencyMin;

    expect(subject).toEqual({ mean: null, sessionCount: 2 });
  });

  test.each([
    ['ended exactly 12 h before the night counts', '2027-01-11T10:30', 1],
    ['ended 12 h 1 min before the night does not count', '2027-01-11T10:29', 0],
    ['came after the night does not count', '2027-01-12T08:00', 0],
  ])('a nap that %s', (_, napStartTime, expectedCount) => {
    const { subject } = compareNightsAfterNap([nights[0]], [buildNap(napStartTime)]).latencyMin;

    expect(subject.sessionCount).toBe(expectedCount);
  });
});

describe('naps after a short night', () => {
  const nights = DAYS.map((day, index) =>
    buildNight(`2027-01-${day}T00:00`, [300, 480, 360, 440, 400, 600][index]),
  );
  const naps = DAYS.map((day, index) =>
    buildNap(`2027-01-${day}T14:00`, {
      latencyMin: [4, 12, 5, 14, 9, 19][index],
      mood: [5, 3, 4, 2, 3, 4][index],
    }),
  );

  test('the median of an even number of nights is the mean of the middle two', () => {
    expect(compareNapsAfterShortNight(naps, nights).medianInBedMin).toBe(420);
  });

  test('latency is averaged on each side of the median', () => {
    expect(compareNapsAfterShortNight(naps, nights).latencyMin).toEqual({
      subject: { mean: 6, sessionCount: 3 },
      baseline: { mean: 15, sessionCount: 3 },
    });
  });

  test('mood is averaged on each side of the median', () => {
    const { subject, baseline } = compareNapsAfterShortNight(naps, nights).mood;

    expect([subject.mean, baseline.mean]).toEqual([4, 3]);
  });

  test('a night of exactly the median length is not short', () => {
    const { subject, baseline } = compareNapsAfterShortNight([naps[2]], nights.slice(0, 3)).mood;

    expect([subject.sessionCount, baseline.sessionCount]).toEqual([0, 1]);
  });

  test('a nap more than 24 h after the last night is on neither side', () => {
    const { subject, baseline } = compareNapsAfterShortNight([naps[2]], nights.slice(0, 2)).mood;

    expect([subject.sessionCount, baseline.sessionCount]).toEqual([0, 0]);
  });
});
