import { formatDate, formatDay, formatTime, formatTimeOfDay } from './format-time';

const NOW = Date.parse('2027-01-12T13:00');

test.each([
  [{ hour: 7, minute: 5 }, true, '07:05'],
  [{ hour: 0, minute: 30 }, true, '00:30'],
  [{ hour: 0, minute: 30 }, false, '12:30 AM'],
  [{ hour: 12, minute: 0 }, false, '12:00 PM'],
  [{ hour: 19, minute: 5 }, false, '7:05 PM'],
])('formats %j with uses24HourClock %s as "%s"', (time, uses24HourClock, expected) => {
  expect(formatTimeOfDay(time, uses24HourClock)).toBe(expected);
});

test('formats a time in the local zone, after a daylight saving change', () => {
  setTimeZone('America/New_York');
  expect(formatTime(Date.parse('2027-03-14T07:10Z'), true)).toBe('03:10');
});

test('formats a time at a stored offset, whatever the local zone', () => {
  expect(formatTime(Date.parse('2027-01-12T20:00Z'), true, 330)).toBe('01:30');
});

test.each([
  ['2027-01-11T23:59', 'Yesterday'],
  ['2027-01-12T00:00', 'Today'],
  ['2027-01-13T00:00', 'Tomorrow'],
  ['2027-01-10T12:00', 'Sun 10 Jan'],
])('names the day of %s "%s"', (text, expected) => {
  expect(formatDay(Date.parse(text), NOW)).toBe(expected);
});

test('takes the day at a stored offset', () => {
  expect(formatDay(Date.parse('2027-01-12T03:00Z'), NOW, -480)).toBe('Yesterday');
});

test('adds the year to a date in another year', () => {
  expect(formatDate(Date.parse('2026-12-31T12:00'), NOW)).toBe('Thu 31 Dec 2026');
});
