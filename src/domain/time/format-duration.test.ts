import { formatCount, formatDuration, formatStopwatch, formatTimeUntil } from './format-duration';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './units';

test.each([
  [0, '0 min'],
  [59.4, '59 min'],
  [59.5, '1 h'],
  [483, '8 h 03 min'],
])('formats a duration of %d min as "%s"', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test.each([
  [-MINUTE_MS, '0 min'],
  [SECOND_MS, '1 min'],
  [24 * HOUR_MS, '24 h'],
  [24 * HOUR_MS + MINUTE_MS, '1 day'],
  [51 * HOUR_MS, '2 days 3 h'],
])('formats the time until %d ms from now as "%s"', (instant, expected) => {
  expect(formatTimeUntil(instant, 0)).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [372_999, '6:12'],
  [HOUR_MS + 372_000, '1:06:12'],
])('formats a stopwatch at %d ms as "%s"', (durationMs, expected) => {
  expect(formatStopwatch(durationMs)).toBe(expected);
});

test.each([
  [0, '0 naps'],
  [1, '1 nap'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'nap')).toBe(expected);
});
