import { getCircadianHint, getNextNapWindow } from './circadian-hint';

/** Newest first. */
function buildNights(...wakeTimes) {
  return wakeTimes.map((time) => ({ wokeAt: Date.parse(`2027-01-20T${time}Z`), utcOffsetMin: 0 }));
}

describe('getCircadianHint', () => {
  test('without nights, the window starts at 13:00', () => {
    expect(getCircadianHint(0, [])).toEqual({ basis: 'default', startMinuteOfDay: 13 * 60 });
  });

  test('the hint is due with 4 rated naps', () => {
    expect(getCircadianHint(4, [])).not.toBeNull();
  });

  test('the hint is not due with 5 rated naps', () => {
    expect(getCircadianHint(5, [])).toBeNull();
  });

  test('wake times around midnight average to 00:05, so the window starts at 06:05', () => {
    expect(getCircadianHint(0, buildNights('23:20', '23:50', '00:20', '00:50'))).toEqual({
      basis: 'typicalWakeTime',
      startMinuteOfDay: 6 * 60 + 5,
    });
  });

  test("a day sleeper's window can start after midnight", () => {
    expect(getCircadianHint(0, buildNights('18:30', '19:30')).startMinuteOfDay).toBe(60);
  });

  test('the window starts on a multiple of 5 min', () => {
    expect(getCircadianHint(0, buildNights('06:53')).startMinuteOfDay).toBe(12 * 60 + 55);
  });

  test('sleeping in at the weekend does not count as scattered', () => {
    const nights = buildNights('10:00', '10:00', '06:30', '06:30', '06:30', '06:30', '06:30');

    expect(getCircadianHint(0, nights).basis).toBe('typicalWakeTime');
  });

  test('on rotating shifts, the latest wake time applies', () => {
    const nights = buildNights('15:00', '15:30', '05:00', '05:00', '05:00', '10:00', '10:00');

    expect(getCircadianHint(0, nights)).toEqual({
      basis: 'latestWakeTime',
      startMinuteOfDay: 21 * 60,
    });
  });

  test('a wake time is read in the zone of its night', () => {
    const night = { wokeAt: Date.parse('2027-01-20T07:00-05:00'), utcOffsetMin: -300 };

    expect(getCircadianHint(0, [night]).startMinuteOfDay).toBe(13 * 60);
  });
});

describe('getNextNapWindow', () => {
  test.each([
    [13, '2027-01-20T12:59', 'today', '2027-01-20T13:00', '2027-01-20T15:00'],
    [13, '2027-01-20T13:00', 'now', '2027-01-20T13:00', '2027-01-20T15:00'],
    [13, '2027-01-20T14:59', 'now', '2027-01-20T13:00', '2027-01-20T15:00'],
    [13, '2027-01-20T15:00', 'tomorrow', '2027-01-21T13:00', '2027-01-21T15:00'],
    [23, '2027-01-20T00:30', 'now', '2027-01-19T23:00', '2027-01-20T01:00'],
    [23, '2027-01-20T01:00', 'today', '2027-01-20T23:00', '2027-01-21T01:00'],
    [13, '2027-03-27T18:00', 'tomorrow', '2027-03-28T13:00', '2027-03-28T15:00'],
  ])('a window from %i:00, seen at %s, is %s', (startHour, nowTime, timing, startTime, endTime) => {
    const hint = { basis: 'typicalWakeTime', startMinuteOfDay: startHour * 60 };

    expect(getNextNapWindow(hint, Date.parse(nowTime))).toEqual({
      timing,
      startAt: Date.parse(startTime),
      endAt: Date.parse(endTime),
    });
  });

  test('the window keeps its time on a day whose midnight daylight saving skips', () => {
    setTimeZone('America/Santiago');
    const hint = { basis: 'default', startMinuteOfDay: 13 * 60 };

    const { startAt } = getNextNapWindow(hint, Date.parse('2027-09-05T10:00'));

    expect(startAt).toBe(Date.parse('2027-09-05T13:00'));
  });
});
