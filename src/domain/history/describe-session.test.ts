import { buildCompletedSession, buildEpochs } from '../../../test/fixtures/sessions';
import { MINUTE_MS } from '../time/units';
import { compareLatency, explainAlarm, explainZone, summarizeSession } from './describe-session';

const times = { startedAt: 0, endedAt: 29 * MINUTE_MS };

test.each([
  [
    '20 min nap · asleep in 9 min',
    { onsetAt: 9 * MINUTE_MS },
    [
      ['moving', 9],
      ['still', 20],
    ],
  ],
  ['29 min nap · asleep right away', { onsetAt: 0 }, [['still', 29]]],
  [
    '20 min nap',
    { onsetAt: 9 * MINUTE_MS },
    [
      ['unknown', 9],
      ['still', 20],
    ],
  ],
  ['Slept 29 min · asleep right away', { type: 'night', onsetAt: 0 }, [['still', 29]]],
  ['Nap · No sleep detected', {}, [['moving', 29]]],
  ['Nap · Not measured', {}, [['moving', 5]]],
  ['Nap · 29 min in bed', { source: 'timer' }, []],
])('summarizeSession returns %p', (expected, fields, segments) => {
  const session = buildCompletedSession({ ...times, ...fields }, buildEpochs(0, segments));
  expect(summarizeSession(session)).toBe(expected);
});

describe('explainAlarm', () => {
  const alarmFiredAt = 28 * MINUTE_MS;

  test('names the deadline', () => {
    const session = buildCompletedSession({ ...times, alarmReason: 'deadline', alarmFiredAt });
    expect(explainAlarm(session)).toContain('Wake me by');
  });

  test('is null for the countdown', () => {
    const session = buildCompletedSession({ ...times, alarmReason: 'duration', alarmFiredAt });
    expect(explainAlarm(session)).toBeNull();
  });

  test('is null for an alarm that never rang', () => {
    expect(explainAlarm(buildCompletedSession({ ...times, alarmReason: 'deadline' }))).toBeNull();
  });
});

test.each([
  [9, 12.2, '3 min faster than usual'],
  [15, 12, '3 min slower than usual'],
  [12, 12.4, 'About as usual'],
])('a latency of %d min against a usual %d min is %p', (latencyMin, usualLatencyMin, expected) => {
  expect(compareLatency(latencyMin, usualLatencyMin).text).toBe(expected);
});

test('explainZone names the offset of a session from another zone', () => {
  expect(explainZone(buildCompletedSession({ ...times, utcOffsetMin: -210 }))).toContain(
    'UTC−3:30',
  );
});
