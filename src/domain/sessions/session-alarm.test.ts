import { createNapSetup, createNightSetup } from '../../../test/fixtures/session-setups';
import { parseInstant } from '../../../test/parse-instant';
import { formatTime } from '../time/format-time';
import { startSession } from './running-session';
import { getLatestAlarmAt, updateSessionAlarm } from './session-alarm';

function startSensorSession(setup, now = parseInstant('13:02')) {
  return startSession(setup, { now, sensitivity: 'normal', isSensorAvailable: true });
}

function updateAt(session, time) {
  return updateSessionAlarm(session, parseInstant(time), parseInstant(time));
}

function expectAlarm(session, time, alarmReason) {
  expect(session).toMatchObject({ alarmAt: parseInstant(time), alarmReason });
}

test('a new nap falls back to 15 min plus the planned sleep', () => {
  expectAlarm(startSensorSession(createNapSetup()), '13:37', 'sensorTimeout');
});

test.each([
  ['13:06:30', '13:37'],
  ['13:07:00', '13:42'],
])('with samples until %s, the fallback is at %s', (observedUntil, expectedTime) => {
  expectAlarm(
    updateAt(startSensorSession(createNapSetup()), observedUntil),
    expectedTime,
    'sensorTimeout',
  );
});

test('the fallback stops at the safety cap', () => {
  const session = { ...startSensorSession(createNapSetup()), alarmAt: parseInstant('14:47') };
  expectAlarm(updateAt(session, '14:30'), '14:52', 'safetyCap');
});

test('onset starts the countdown', () => {
  const session = { ...startSensorSession(createNapSetup()), onsetAt: parseInstant('13:06') };
  expectAlarm(updateAt(session, '13:11'), '13:26', 'duration');
});

test('the deadline wins a tie with the countdown', () => {
  const session = startSensorSession(createNapSetup({ deadlineAt: parseInstant('13:26') }));
  expectAlarm(
    updateAt({ ...session, onsetAt: parseInstant('13:06') }, '13:11'),
    '13:26',
    'deadline',
  );
});

test('a countdown that ended before onset was confirmed rings at once', () => {
  const session = {
    ...startSensorSession(createNapSetup({ plannedSleepMin: 5 })),
    onsetAt: parseInstant('13:02'),
  };
  expectAlarm(updateAt(session, '13:07:30'), '13:07:30', 'duration');
});

test('an alarm time that has passed never moves', () => {
  expectAlarm(updateAt(startSensorSession(createNapSetup()), '13:37'), '13:37', 'sensorTimeout');
});

test('a plain timer counts from the start', () => {
  expectAlarm(startSensorSession(createNapSetup({ isPlainTimer: true })), '13:22', 'duration');
});

test('a deadline replaces the safety cap, even when it is later', () => {
  const deadlineAt = parseInstant('18:00');
  expect(getLatestAlarmAt(startSensorSession(createNapSetup({ deadlineAt })))).toBe(deadlineAt);
});

test('a night rings at its wake time', () => {
  expectAlarm(
    startSensorSession(createNightSetup({ wakeTargetAt: parseInstant('21:00') })),
    '21:00',
    'wakeTarget',
  );
});

test('a night without a wake time has no alarm', () => {
  expect(startSensorSession(createNightSetup()).alarmAt).toBeNull();
});

test('a nap across the start of daylight saving lasts its planned time', () => {
  setTimeZone('America/New_York');
  const onsetAt = parseInstant('2027-03-14T01:50');
  const session = updateSessionAlarm(
    { ...startSensorSession(createNapSetup(), onsetAt), onsetAt },
    onsetAt,
    onsetAt,
  );
  expect(session.alarmAt).toBe(parseInstant('2027-03-14T07:10Z'));
  expect(formatTime(session.alarmAt, true)).toBe('03:10');
});
