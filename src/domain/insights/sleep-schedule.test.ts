import { buildNight } from '../../../test/fixtures/insight-sessions';
import { computeSleepSchedule } from './sleep-schedule';

const NIGHTS = [
  buildNight('2027-01-10T23:00', 480),
  buildNight('2027-01-12T00:30', 390),
  buildNight('2027-01-12T23:45', 450),
];

function listHours(schedule) {
  return schedule.bars.map((bar) => [bar.bedtimePositionMin / 60, bar.wakePositionMin / 60]);
}

test('two nights are too few', () => {
  expect(computeSleepSchedule(NIGHTS.slice(1))).toBeNull();
});

test('only the last 7 nights are shown', () => {
  const nights = [1, 2, 3, 4, 5, 6, 7, 8].map((day) =>
    buildNight(`2027-01-0${day}T23:00`, 400 + day),
  );

  const { bars } = computeSleepSchedule(nights);

  expect(bars.map((bar) => bar.inBedMin)).toEqual([402, 403, 404, 405, 406, 407, 408]);
});

test('bedtimes before and after midnight share one axis', () => {
  expect(listHours(computeSleepSchedule(NIGHTS))).toEqual([
    [23, 31],
    [24.5, 31],
    [23.75, 31.25],
  ]);
});

test("a day sleeper's bars run through noon unbroken", () => {
  const nights = [
    buildNight('2027-01-10T08:00', 480),
    buildNight('2027-01-11T12:30', 360),
    buildNight('2027-01-12T09:00', 420),
  ];

  expect(listHours(computeSleepSchedule(nights))).toEqual([
    [8, 16],
    [12.5, 18.5],
    [9, 16],
  ]);
});

test('the ticks are evenly spaced whole hours around all bars', () => {
  const { tickPositionsMin } = computeSleepSchedule(NIGHTS);

  expect(tickPositionsMin.map((positionMin) => positionMin / 60)).toEqual([23, 28, 33]);
});

test('the mean time in bed covers the nights shown', () => {
  expect(computeSleepSchedule(NIGHTS).meanInBedMin).toBe(440);
});

test('the typical times are circular means', () => {
  expect(computeSleepSchedule(NIGHTS).typicalTimes).toEqual({
    bedtimeMinuteOfDay: 23 * 60 + 45,
    wakeMinuteOfDay: 7 * 60 + 5,
  });
});

test('rotating shifts have no typical times', () => {
  const nights = [...NIGHTS, buildNight('2027-01-14T08:00'), buildNight('2027-01-15T08:00')];

  expect(computeSleepSchedule(nights).typicalTimes).toBeNull();
});

test('a night across a daylight saving change shows its clock times and its elapsed time', () => {
  const { bars } = computeSleepSchedule([...NIGHTS, buildNight('2027-03-27T23:00', 420)]);

  expect(bars[3]).toMatchObject({
    bedtimePositionMin: 23 * 60,
    wakePositionMin: 31 * 60,
    inBedMin: 420,
  });
});

test('a night in another zone keeps its own clock times', () => {
  const tokyoNight = buildNight('2027-01-20T23:30+09:00', 420, { utcOffsetMin: 540 });

  expect(listHours(computeSleepSchedule([...NIGHTS, tokyoNight]))[3]).toEqual([23.5, 30.5]);
});
