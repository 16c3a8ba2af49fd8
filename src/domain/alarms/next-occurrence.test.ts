import * as fc from 'fast-check';

import { createAlarmDraft, EVERY_DAY } from '../../../test/fixtures/alarms';
import { parseInstant } from '../../../test/parse-instant';
import { formatTimeUntil } from '../time/format-duration';
import { DAY_MS } from '../time/units';
import { getNextOccurrence } from './next-occurrence';

function getNext(rule, after) {
  return getNextOccurrence(createAlarmDraft(rule), parseInstant(after));
}

const DAILY_0230 = { hour: 2, minute: 30, repeatDays: EVERY_DAY };

test.each([
  ['a time later today', 'Europe/Berlin', {}, '2027-01-12T06:59', '2027-01-12T06:00Z'],
  ['the current time means tomorrow', 'Europe/Berlin', {}, '2027-01-12T07:00', '2027-01-13T06:00Z'],
  [
    'a time past midnight',
    'Europe/Berlin',
    { hour: 0, minute: 20 },
    '2027-01-12T23:50',
    '2027-01-12T23:20Z',
  ],
  ['12:30 AM', 'America/Chicago', { hour: 0, minute: 30 }, '2027-01-18T23:50', '2027-01-19T06:30Z'],
  [
    'a weekday',
    'America/New_York',
    { hour: 6, repeatDays: [4] },
    '2027-01-18T12:00',
    '2027-01-21T11:00Z',
  ],
  [
    'today’s weekday, a week on',
    'UTC',
    { repeatDays: [2] },
    '2027-01-12T08:00',
    '2027-01-19T07:00Z',
  ],
  ['a date', 'Asia/Kolkata', { date: '2027-02-01' }, '2027-01-12T08:00', '2027-02-01T01:30Z'],
  [
    'the start of daylight saving',
    'Europe/Berlin',
    { hour: 8, minute: 30 },
    '2027-03-27T23:00',
    '2027-03-28T06:30Z',
  ],
  [
    'a repeated time, the first time',
    'Europe/Berlin',
    DAILY_0230,
    '2027-10-31T00:00',
    '2027-10-31T00:30Z',
  ],
  [
    'a repeated time, not the second',
    'Europe/Berlin',
    DAILY_0230,
    '2027-10-31T00:30Z',
    '2027-11-01T01:30Z',
  ],
  [
    'a skipped time moves forward',
    'America/New_York',
    DAILY_0230,
    '2027-03-14T01:00',
    '2027-03-14T07:30Z',
  ],
  [
    'the day after a skipped time',
    'America/New_York',
    DAILY_0230,
    '2027-03-14T07:30Z',
    '2027-03-15T06:30Z',
  ],
  [
    'a date without a midnight',
    'America/Havana',
    { date: '2027-03-14' },
    '2027-03-13T12:00',
    '2027-03-14T11:00Z',
  ],
])('%s', (_name, timeZone, rule, after, expected) => {
  setTimeZone(timeZone);
  expect(getNext(rule, after)).toBe(parseInstant(expected));
});

test('a date that has passed has no occurrence', () => {
  expect(getNext({ date: '2027-01-12' }, '2027-01-12T07:00')).toBeNull();
});

test('the time left accounts for the start of daylight saving', () => {
  const now = '2027-03-27T23:00';
  expect(formatTimeUntil(getNext({ hour: 8, minute: 30 }, now), parseInstant(now))).toBe(
    '8 h 30 min',
  );
});

test('a daily alarm has one occurrence on each day of a year, in any zone', () => {
  const timeZones = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
    'America/Nuuk',
  );
  const property = fc.property(
    timeZones,
    fc.constantFrom(0, 1, 2, 3, 23),
    fc.nat(59),
    (timeZone, hour, minute) => {
      setTimeZone(timeZone);
      const rule = createAlarmDraft({ hour, minute, repeatDays: EVERY_DAY });
      const firstAt = getNextOccurrence(rule, parseInstant('2027-01-12T12:00'));
      let occurrenceAt = firstAt;
      for (let dayIndex = 0; dayIndex < 365; dayIndex += 1)
        occurrenceAt = getNextOccurrence(rule, occurrenceAt);
      expect(occurrenceAt - firstAt).toBe(365 * DAY_MS);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 40 });
});
