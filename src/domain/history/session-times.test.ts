import { buildCompletedSession, buildEpochs } from '../../../test/fixtures/sessions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import { correctSession, createManualSession, getSessionTimesError } from './session-times';

const startedAt = Date.parse('2027-07-28T22:30+02:00');
const endedAt = Date.parse('2027-07-29T07:30+02:00');
const times = { startedAt, onsetAt: null, endedAt };

describe('getSessionTimesError', () => {
  test.each([
    ['an end at the current time', {}, null],
    ['an end after the current time', { endedAt: endedAt + 1 }, 'endInFuture'],
    ['an end equal to the start', { endedAt: startedAt }, 'endNotAfterStart'],
    ['exactly 24 h', { startedAt: endedAt - DAY_MS }, null],
    ['over 24 h', { startedAt: endedAt - DAY_MS - 1 }, 'tooLong'],
    ['an onset equal to the start', { onsetAt: startedAt }, null],
    ['an onset before the start', { onsetAt: startedAt - 1 }, 'onsetBeforeStart'],
    ['an onset equal to the end', { onsetAt: endedAt }, 'onsetNotBeforeEnd'],
  ])('for %s', (_description, changes, expected) => {
    expect(getSessionTimesError({ ...times, ...changes }, endedAt)).toBe(expected);
  });
});

test('a manual session stores the UTC offset at its end', () => {
  const session = createManualSession('id', 'night', {
    startedAt: Date.parse('2027-03-27T23:00+01:00'),
    onsetAt: null,
    endedAt: Date.parse('2027-03-28T07:00+02:00'),
  });
  expect(session.utcOffsetMin).toBe(120);
});

describe('correctSession', () => {
  test('recomputes the metrics from the epochs', () => {
    const epochs = buildEpochs(startedAt, [['still', 540]]);
    const session = buildCompletedSession({ ...times, onsetAt: startedAt }, epochs);
    const onsetAt = startedAt + 54 * MINUTE_MS;
    expect(correctSession(session, { ...times, onsetAt }, epochs)).toMatchObject({
      latencyMin: 54,
      asleepMin: 486,
      efficiency: 0.9,
    });
  });

  test('keeps the UTC offset of a session from another zone', () => {
    const session = buildCompletedSession({ ...times, utcOffsetMin: -240 });
    const corrected = correctSession(session, { ...times, endedAt: endedAt - HOUR_MS }, []);
    expect(corrected.utcOffsetMin).toBe(-240);
  });

  test('updates the UTC offset when the end moves across a daylight saving change', () => {
    const night = {
      startedAt: Date.parse('2027-03-27T21:00+01:00'),
      onsetAt: null,
      endedAt: Date.parse('2027-03-28T01:00+01:00'),
    };
    const corrected = correctSession(
      buildCompletedSession(night),
      { ...night, endedAt: Date.parse('2027-03-28T07:00+02:00') },
      [],
    );
    expect(corrected.utcOffsetMin).toBe(120);
  });

  test.each([
    ['endedAt', false],
    ['startedAt', true],
  ])('after a change of %s, isEndUnconfirmed is %p', (field, expected) => {
    const session = buildCompletedSession({ ...times, isEndUnconfirmed: true });
    const corrected = correctSession(session, { ...times, [field]: times[field] - HOUR_MS }, []);
    expect(corrected.isEndUnconfirmed).toBe(expected);
  });
});
