import { buildNap, buildNight } from '../../../test/fixtures/insight-sessions';
import { computeTrends } from './trends';

const NOW = Date.parse('2027-01-20T18:00');

function buildNaps(latencyByDay) {
  return latencyByDay.map(([day, latencyMin]) => buildNap(`2027-01-${day}T13:00`, { latencyMin }));
}

test('7 days are today and the 6 calendar days before it', () => {
  const naps = buildNaps([
    ['13', 90],
    ['14', 6],
    ['17', 10],
    ['20', 17],
  ]);

  expect(computeTrends(naps, 7, NOW).latencyMin.subject).toEqual({ mean: 11, sessionCount: 3 });
});

test('30 days are today and the 29 calendar days before it', () => {
  const naps = ['2026-12-21', '2026-12-22', '2027-01-05', '2027-01-20'].map((date, index) =>
    buildNap(`${date}T13:00`, { efficiency: [0.1, 0.5, 0.75, 1][index] }),
  );

  expect(computeTrends(naps, 30, NOW).efficiency.subject).toEqual({ mean: 0.75, sessionCount: 3 });
});

test('the baseline is the period of equal length before', () => {
  const naps = buildNaps([
    ['06', 90],
    ['07', 20],
    ['10', 21],
    ['13', 25],
    ['14', 90],
  ]);

  expect(computeTrends(naps, 7, NOW).latencyMin.baseline).toEqual({ mean: 22, sessionCount: 3 });
});

test('null values count toward neither the mean nor the 3 sessions it needs', () => {
  const naps = buildNaps([
    ['18', 6],
    ['19', null],
    ['20', 10],
  ]);

  expect(computeTrends(naps, 7, NOW).latencyMin.subject).toEqual({ mean: null, sessionCount: 2 });
});

test('the trend line has one mean for each day with a value', () => {
  const naps = buildNaps([
    ['14', 6],
    ['16', null],
    ['20', 10],
    ['20', 15],
  ]);

  expect(computeTrends(naps, 7, NOW).latencyMin.dailyMeans).toEqual([
    { dayIndex: 0, mean: 6 },
    { dayIndex: 6, mean: 12.5 },
  ]);
});

test('a night belongs to the day on which it ended', () => {
  const night = buildNight('2027-01-13T23:00', 480, { latencyMin: 9 });

  expect(computeTrends([night], 7, NOW).latencyMin.dailyMeans).toEqual([{ dayIndex: 0, mean: 9 }]);
});

test('a session keeps the day of the zone in which it ended', () => {
  // It ended on 13 January in Berlin.
  const nap = buildNap('2027-01-14T05:00+09:00', { utcOffsetMin: 540, latencyMin: 9 });

  expect(computeTrends([nap], 7, NOW).latencyMin.dailyMeans).toEqual([{ dayIndex: 0, mean: 9 }]);
});

test('a session dated tomorrow after westward travel counts as today', () => {
  const nap = buildNap('2027-01-21T00:10+13:00', { utcOffsetMin: 780, latencyMin: 9 });

  expect(computeTrends([nap], 7, NOW).latencyMin.dailyMeans).toEqual([{ dayIndex: 6, mean: 9 }]);
});

test('a period that spans a daylight saving change still starts at local midnight', () => {
  const naps = [
    buildNap('2027-03-23T23:15', { latencyMin: 1 }),
    buildNap('2027-03-23T23:45', { latencyMin: 2 }),
  ];

  const { dailyMeans } = computeTrends(naps, 7, Date.parse('2027-03-30T00:30')).latencyMin;

  expect(dailyMeans).toEqual([{ dayIndex: 0, mean: 2 }]);
});
