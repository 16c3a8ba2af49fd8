import { convertToInstant, convertToWallClock, getSessionZone } from './session-zone';

const parseWallClock = (text) => Date.parse(`${text}Z`);

describe('a night in Berlin during which daylight saving starts', () => {
  const night = { endedAt: Date.parse('2027-03-28T07:00+02:00'), utcOffsetMin: 120 };

  test('shows its start as the clock read before the change', () => {
    const startedAt = Date.parse('2027-03-27T23:00+01:00');
    expect(convertToWallClock(startedAt, getSessionZone(night))).toBe(
      parseWallClock('2027-03-27T23:00'),
    );
  });

  test('shows the same end after travel', () => {
    setTimeZone('America/New_York');
    expect(convertToWallClock(night.endedAt, getSessionZone(night))).toBe(
      parseWallClock('2027-03-28T07:00'),
    );
  });
});

describe('convertToInstant', () => {
  test('ignores the device zone at a fixed offset', () => {
    expect(convertToInstant(parseWallClock('2027-07-29T07:30'), 345, 0)).toBe(
      Date.parse('2027-07-29T07:30+05:45'),
    );
  });

  test('moves a skipped time forward by the gap', () => {
    expect(convertToInstant(parseWallClock('2027-03-28T02:30'), 'device', 0)).toBe(
      Date.parse('2027-03-28T03:30+02:00'),
    );
  });

  test.each([
    ['2027-10-31T00:10Z', '2027-10-31T00:30Z'],
    ['2027-10-31T01:10Z', '2027-10-31T01:30Z'],
  ])('resolves a repeated time near %s to %s', (reference, expected) => {
    const wallClockMs = parseWallClock('2027-10-31T02:30');
    expect(convertToInstant(wallClockMs, 'device', Date.parse(reference))).toBe(
      Date.parse(expected),
    );
  });
});
