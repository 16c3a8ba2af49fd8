import { createAlarm, EVERY_DAY } from '../../../test/fixtures/alarms';
import { createNapSetup, createNightSetup } from '../../../test/fixtures/session-setups';
import { parseInstant } from '../../../test/parse-instant';
import { startSession } from '../sessions/running-session';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import { planAndroidNotifications } from './plan-android-notifications';
import { planIosNotifications } from './plan-ios-notifications';

const NOW = parseInstant('06:00');
const SETTINGS = { soundId: 'sunrise', rampSec: 30, isQuietWakeEnabled: false };
const NO_SOURCES = { session: null, alarms: [], testAlarmAt: null };

const start = (setup) =>
  startSession(setup, { now: NOW, sensitivity: 'normal', isSensorAvailable: true });
const createDaily = () => createAlarm(NOW, { repeatDays: EVERY_DAY });
const createThirtyAlarms = () =>
  Array.from({ length: 30 }, (_, minute) =>
    createAlarm(NOW, { id: `alarm${minute}`, minute, repeatDays: [0, 1, 2, 3, 4, 5] }),
  );

describe('Android', () => {
  const plan = (sources, settings) =>
    planAndroidNotifications({ ...NO_SOURCES, ...sources }, { ...SETTINGS, ...settings });
  const describeSeries = (settings) =>
    plan({ alarms: [createAlarm(NOW)] }, settings).map(
      ({ fireAt, tone }) => `${(fireAt - parseInstant('07:00')) / SECOND_MS} ${tone}`,
    );

  test('a ring fades in, loops, and follows up for 10 min', () => {
    expect(describeSeries()).toEqual([
      '0 fadeIn',
      '30 full',
      '90 full',
      '150 full',
      '210 full',
      '390 full',
      '630 full',
    ]);
  });

  test('without a ramp, a ring starts at full volume', () => {
    expect(describeSeries({ rampSec: 0 })[0]).toBe('0 full');
  });

  test('Quiet wake vibrates for the first minute', () => {
    expect(describeSeries({ isQuietWakeEnabled: true }).slice(0, 3)).toEqual([
      '0 vibration',
      '60 fadeIn',
      '90 full',
    ]);
  });

  test('every notification of a ring times out 15 min after the ring began', () => {
    const timeoutInstants = plan({ alarms: [createAlarm(NOW)] }).map(
      ({ fireAt, timeoutMs }) => fireAt + timeoutMs,
    );
    expect(new Set(timeoutInstants)).toEqual(new Set([parseInstant('07:15')]));
  });

  test('weekly triggers take over after the next occurrence', () => {
    const repeats = plan({ alarms: [createAlarm(NOW, { repeatDays: [2, 5] })] }).filter(
      ({ trigger }) => trigger === 'weekly',
    );
    expect(repeats.map(({ fireAt }) => fireAt)).toEqual([
      parseInstant('2027-01-15T07:00'),
      parseInstant('2027-01-19T07:00'),
    ]);
  });

  test('30 alarms stay below the limit of 500 triggers', () => {
    expect(plan({ alarms: createThirtyAlarms() }, { isQuietWakeEnabled: true })).toHaveLength(420);
  });

  test('only a night offers Snooze', () => {
    expect(plan({ session: start(createNapSetup()) })[0].isSnoozeOffered).toBe(false);
    expect(
      plan({ session: start(createNightSetup({ wakeTargetAt: parseInstant('14:00') })) })[0]
        .isSnoozeOffered,
    ).toBe(true);
  });

  test('an alarm’s own sound overrides the default', () => {
    expect(plan({ alarms: [createAlarm(NOW, { soundId: 'beacon' })] })[0].soundId).toBe('beacon');
  });
});

describe('iOS', () => {
  const plan = (sources, settings) =>
    planIosNotifications({ ...NO_SOURCES, ...sources }, { ...SETTINGS, ...settings });

  test('a session rings every 30 s for 10 min', () => {
    const session = start(createNapSetup());
    const offsets = plan({ session }).map(({ fireAt }) => (fireAt - session.alarmAt) / SECOND_MS);
    expect(offsets).toEqual(Array.from({ length: 20 }, (_, index) => index * 30));
  });

  test('30 alarms and a session fill exactly the 64 notifications', () => {
    expect(plan({ alarms: createThirtyAlarms(), session: start(createNapSetup()) })).toHaveLength(
      64,
    );
  });

  test('a session keeps its series behind any number of earlier alarms', () => {
    const session = start(createNightSetup({ wakeTargetAt: NOW + 3 * DAY_MS }));
    expect(
      plan({ alarms: createThirtyAlarms(), session }).filter(({ title }) => title === 'Wake time'),
    ).toHaveLength(20);
  });

  test('one daily alarm is covered for 30 days, even beside a session and a test', () => {
    const notifications = plan({
      alarms: [createDaily()],
      session: start(createNapSetup()),
      testAlarmAt: NOW + MINUTE_MS,
    });
    expect(notifications.at(-1).fireAt).toBeGreaterThanOrEqual(NOW + 30 * DAY_MS);
  });

  test('only the last notification asks the user to open the app', () => {
    const notifications = plan({ alarms: [createDaily()] });
    expect(notifications.filter(({ body }) => body.includes('Open the app'))).toEqual([
      notifications.at(-1),
    ]);
  });

  test('a regular alarm follows local time, and a session keeps its instant', () => {
    expect(plan({ alarms: [createAlarm(NOW)] })[0].trigger).toBe('localTime');
    expect(plan({ session: start(createNapSetup()) })[0].trigger).toBe('instant');
  });

  test('a follow-up in the second pass of a repeated hour keeps its instant', () => {
    const alarm = createAlarm(NOW, { hour: 2, minute: 59, date: '2027-10-31' });
    const triggers = plan({ alarms: [alarm] }).map(({ trigger }) => trigger);
    expect(triggers.slice(0, 3)).toEqual(['localTime', 'localTime', 'instant']);
  });

  test('in the foreground, notifications sound from the second minute', () => {
    const mutedFlags = plan({ alarms: [createAlarm(NOW)] }).map(
      ({ isMutedInForeground }) => isMutedInForeground,
    );
    expect(mutedFlags.slice(0, 3)).toEqual([true, true, false]);
  });

  test('Quiet wake sounds at once, because an iOS notification cannot only vibrate', () => {
    expect(plan({ alarms: [createAlarm(NOW)] }, { isQuietWakeEnabled: true })[0].tone).toBe(
      'fadeIn',
    );
  });
});
