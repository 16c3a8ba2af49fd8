import assert from 'node:assert';

import type { AlarmNotification } from '../../src/domain/alarms/alarm-notification';
import { type Instant, MINUTE_MS } from '../../src/domain/time/units';
import { isRinging, isRingRequired, listExpectedOccurrences, RING_MS } from './expected-alarms';
import type { Expectations, Simulation } from './simulation';

const SESSION_NAMES = ['Nap', 'Wake time'];
/** The 64 notifications always hold the first notification of at least this many rings. */
const MIN_IOS_RING_COUNT = 31;

function listNames(notification: AlarmNotification): string[] {
  return notification.title.split(' · ');
}

function isForSession(notification: AlarmNotification): boolean {
  return listNames(notification).some((name) => SESSION_NAMES.includes(name));
}

function formatInstant(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** Checks everything that has happened since the previous call. */
export function checkInvariants(simulation: Simulation): void {
  const { scheduler, clock } = simulation.phone;
  const deliveries = scheduler.listDelivered().slice(simulation.checkedDeliveryCount);
  deliveries.forEach((delivery) => checkDeliveryIsAllowed(simulation, delivery));
  checkAlarmsRang(simulation, deliveries);
  checkSessionRang(simulation, deliveries);
  assert(
    scheduler.platform !== 'ios' || scheduler.peakPendingCount <= 64,
    'Over 64 notifications were pending.',
  );

  simulation.ringCountSinceRefill += deliveries.filter(({ id }) => id.startsWith('00-')).length;
  simulation.checkedDeliveryCount += deliveries.length;
  simulation.checkedAt = clock.getNow();
}

function checkDeliveryIsAllowed(simulation: Simulation, delivery: AlarmNotification): void {
  const { fireAt } = delivery;
  function isAllowed({ alarms, session }: Expectations, name: string): boolean {
    if (SESSION_NAMES.includes(name)) {
      return (
        session !== null &&
        session.hasAlarm &&
        fireAt >= session.earliestAt &&
        fireAt < session.latestAt + RING_MS
      );
    }
    const alarm = alarms.find(({ draft }) => draft.label === name);
    return (
      alarm !== undefined &&
      (simulation.isZoneUndetected ? alarm.isEnabled : isRinging(alarm, fireAt))
    );
  }
  for (const name of listNames(delivery)) {
    assert(
      [simulation.expected, ...simulation.interrupted].some((expectations) =>
        isAllowed(expectations, name),
      ),
      `"${name}" rang at ${formatInstant(fireAt)}, when it was stopped, removed or not due.`,
    );
  }
}

function checkAlarmsRang(simulation: Simulation, deliveries: AlarmNotification[]): void {
  const { scheduler, clock } = simulation.phone;
  for (const alarm of simulation.expected.alarms) {
    const { label } = alarm.draft;
    const fromAt = Math.max(simulation.checkedAt, alarm.requiredAfter);
    for (const dueAt of listExpectedOccurrences(alarm, fromAt, clock.getNow())) {
      const earlierRings = deliveries.filter(
        ({ id, fireAt }) => id.startsWith('00-') && fireAt < dueAt,
      );
      if (
        scheduler.platform === 'ios' &&
        simulation.ringCountSinceRefill + earlierRings.length >= MIN_IOS_RING_COUNT
      )
        break;

      const notifications = [...deliveries, ...scheduler.listPending()].filter(
        (notification) => notification.fireAt >= dueAt && listNames(notification).includes(label),
      );
      assert(
        notifications[0]?.fireAt === dueAt,
        `"${label}" did not ring at ${formatInstant(dueAt)}.`,
      );
      checkSoundFollows(notifications, dueAt);
    }
  }
}

/** Quiet wake may delay the sound by a minute. */
function checkSoundFollows(notifications: AlarmNotification[], dueAt: Instant): void {
  assert(
    notifications.some(({ tone, fireAt }) => tone !== 'vibration' && fireAt <= dueAt + MINUTE_MS),
    `"${notifications[0]?.title}" makes no sound within a minute of ${formatInstant(dueAt)}.`,
  );
}

function checkSessionRang(
  { expected, phone, process }: Simulation,
  deliveries: AlarmNotification[],
): void {
  const { session } = expected;
  if (!session?.hasAlarm || session.hasRung) return;
  const requiredAt = session.displayedAlarmAt ?? session.latestAt;
  session.hasRung = deliveries.some(
    (delivery) => isForSession(delivery) && delivery.fireAt <= requiredAt,
  );
  const notifications = [...deliveries, ...phone.scheduler.listPending()].filter(isForSession);
  if (session.hasRung) return checkSoundFollows(notifications, requiredAt);

  const scheduledAt = phone.scheduler.listPending().find(isForSession)?.fireAt ?? Infinity;
  assert(
    scheduledAt <= requiredAt,
    `The session is not scheduled to ring by ${formatInstant(requiredAt)}.`,
  );
  const displayedSession = process.isAlive ? process.services.runtime.getState().session : null;
  if (!displayedSession) return;
  assert(
    scheduledAt === displayedSession.alarmAt,
    `The OS does not hold alarmAt ${formatInstant(displayedSession.alarmAt)}.`,
  );
  if (displayedSession.state === 'asleep') session.displayedAlarmAt = displayedSession.alarmAt;
}

/** Call it after the app has run to completion: it must neither cut a ring short nor leave one on. */
export function checkDisplayed({ expected: { alarms, session }, phone }: Simulation): void {
  const now = phone.clock.getNow();
  const isDisplayed = phone.scheduler.listDisplayed().length > 0;
  if (session?.hasRung || alarms.some((alarm) => isRingRequired(alarm, now)))
    assert(isDisplayed, 'An alarm that nobody stopped has no notification.');
  else if (!alarms.some((alarm) => isRinging(alarm, now)))
    assert(!isDisplayed, 'A notification remains after its alarm has ended.');
}

/** Call it when no session runs and the database accepts writes. */
export function checkSavedSessions({ expected, phone }: Simulation): void {
  const storedIds = phone.database
    .prepare(`select id from session where state = 'completed'`)
    .pluck()
    .all();
  assert.deepStrictEqual(
    new Set(storedIds),
    new Set(expected.savedSessionIds),
    'History differs from the saved sessions.',
  );
}
