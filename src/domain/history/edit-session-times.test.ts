import * as fc from 'fast-check';

import { getTimeOfDay } from '../time/local-time';
import { DAY_MS, MINUTE_MS } from '../time/units';
import { setEndDate, setStartDate, setTimeOfDay, suggestSessionTimes } from './edit-session-times';

function parseTimes(start, end, onset) {
  return {
    startedAt: Date.parse(start),
    onsetAt: onset ? Date.parse(onset) : null,
    endedAt: Date.parse(end),
  };
}

const night = parseTimes('2027-07-28T22:30', '2027-07-29T07:30');

describe('setTimeOfDay', () => {
  test('moves a start across midnight', () => {
    const { startedAt, endedAt } = setTimeOfDay(
      night,
      'startedAt',
      { hour: 2, minute: 30 },
      'device',
    );
    expect(startedAt).toBe(Date.parse('2027-07-29T02:30'));
    expect(endedAt - startedAt).toBe(300 * MINUTE_MS);
  });

  test('moves the end of a 16 h night back by more than 12 h', () => {
    const times = parseTimes('2027-07-28T23:00', '2027-07-29T15:00');
    expect(setTimeOfDay(times, 'endedAt', { hour: 2, minute: 0 }, 'device').endedAt).toBe(
      Date.parse('2027-07-29T02:00'),
    );
  });

  test('keeps the day when the start of a nap is set shortly after its end', () => {
    const nap = parseTimes('2027-07-28T13:42', '2027-07-28T14:12');
    expect(setTimeOfDay(nap, 'startedAt', { hour: 14, minute: 30 }, 'device').startedAt).toBe(
      Date.parse('2027-07-28T14:30'),
    );
  });

  test('reads the time at the fixed offset of a session from another zone', () => {
    const times = parseTimes('2027-07-28T22:30-04:00', '2027-07-29T07:30-04:00');
    expect(setTimeOfDay(times, 'startedAt', { hour: 23, minute: 0 }, -240).startedAt).toBe(
      Date.parse('2027-07-28T23:00-04:00'),
    );
  });

  test('uses the offset before a daylight saving change for the start', () => {
    const times = parseTimes('2027-03-27T23:00+01:00', '2027-03-28T07:00+02:00');
    expect(setTimeOfDay(times, 'startedAt', { hour: 22, minute: 0 }, 'device').startedAt).toBe(
      Date.parse('2027-03-27T22:00+01:00'),
    );
  });

  test('keeps the seconds of a time that is picked again', () => {
    const nap = parseTimes('2027-07-28T13:42:35', '2027-07-28T14:12:20');
    expect(setTimeOfDay(nap, 'endedAt', { hour: 14, minute: 12 }, 'device')).toEqual(nap);
  });

  test('makes an onset in the minute of the start equal to the start', () => {
    const nap = parseTimes('2027-07-28T13:42:35', '2027-07-28T14:12:20');
    const { onsetAt } = setTimeOfDay(nap, 'onsetAt', { hour: 13, minute: 42 }, 'device');
    expect(onsetAt).toBe(nap.startedAt);
  });

  test('reaches every minute inside a session of up to 24 h', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 1439 }),
      fc.integer({ min: 2, max: 1440 }),
      fc.nat(),
      (startMin, durationMin, elapsedMin) => {
        const startedAt = Date.parse('2027-07-28T00:00') + startMin * MINUTE_MS;
        const times = { startedAt, onsetAt: null, endedAt: startedAt + durationMin * MINUTE_MS };
        const expected = startedAt + (1 + (elapsedMin % (durationMin - 1))) * MINUTE_MS;
        const { onsetAt } = setTimeOfDay(times, 'onsetAt', getTimeOfDay(expected), 'device');
        expect(onsetAt).toBe(expected);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

test('setStartDate moves every time and keeps it across a daylight saving change', () => {
  const times = parseTimes('2027-03-30T23:00', '2027-03-31T07:00', '2027-03-30T23:20');
  expect(setStartDate(times, '2027-03-27', 'device')).toEqual(
    parseTimes('2027-03-27T23:00+01:00', '2027-03-28T07:00+02:00', '2027-03-27T23:20+01:00'),
  );
});

test('setEndDate moves only the end', () => {
  expect(setEndDate(night, '2027-07-28', 'device')).toEqual({
    ...night,
    endedAt: night.endedAt - DAY_MS,
  });
});

test.each([
  ['nap', '2027-07-29T14:13:20', '2027-07-29T13:40', '2027-07-29T14:10'],
  ['night', '2027-07-29T07:00', '2027-07-28T23:00', '2027-07-29T07:00'],
  ['night', '2027-07-29T06:59', '2027-07-27T23:00', '2027-07-28T07:00'],
])('the suggested %s at %s is from %s to %s', (type, now, start, end) => {
  expect(suggestSessionTimes(type, Date.parse(now))).toEqual(parseTimes(start, end));
});
