import { parseInstant } from '../../../test/parse-instant';
import { getShortenedSleepMin, suggestDeadline } from './nap-deadline';

const NOW = parseInstant('13:42');

test('suggests the next round time after the sleep and time to fall asleep', () => {
  expect(suggestDeadline(20, NOW)).toEqual({ hour: 14, minute: 30 });
});

test.each([
  ['14:01', 19],
  ['14:02', null],
])('a deadline at %s shortens a 20 min nap from 13:42 to %s', (deadline, expectedMin) => {
  expect(getShortenedSleepMin(20, parseInstant(deadline), NOW)).toBe(expectedMin);
});
