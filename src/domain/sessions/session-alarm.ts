import { HOUR_MS, type Instant, MINUTE_MS } from '../time/units';
import type { AlarmReason, Session } from './session';

const SAFETY_CAP_MARGIN_MS = 90 * MINUTE_MS;
const FALLBACK_STEP_MS = 5 * MINUTE_MS;
const FALLBACK_MARGIN_MS = 15 * MINUTE_MS;
export const GENTLE_WAKE_WINDOW_MS = 30 * MINUTE_MS;
export const SNOOZE_MS = 5 * MINUTE_MS;
export const MAX_NIGHT_MS = 16 * HOUR_MS;

interface SessionAlarm {
  alarmAt: Instant;
  alarmReason: AlarmReason;
}

type SessionPlan = Pick<
  Session,
  'source' | 'startedAt' | 'plannedSleepMin' | 'deadlineAt' | 'wakeTargetAt'
>;

/** The latest time at which the alarm can first ring, or null for a night without an alarm. */
export function getLatestAlarmAt(plan: SessionPlan): Instant | null {
  return getLatestAlarm(plan)?.alarmAt ?? null;
}

/**
 * Returns `session` with the alarm that its onset implies, or the same object if that is unchanged.
 * `observedUntil` is the end of the last known epoch, or the start. An alarm time that has passed
 * never moves.
 */
export function updateSessionAlarm(
  session: Session,
  observedUntil: Instant,
  now: Instant,
): Session {
  if (session.alarmAt !== null && session.alarmAt <= now) return session;
  const latestAlarm = getLatestAlarm(session);
  if (!latestAlarm) return session;
  const { alarmAt, alarmReason } = selectEarlier(
    latestAlarm,
    getDetectionAlarm(session, observedUntil),
  );
  if (alarmAt === session.alarmAt && alarmReason === session.alarmReason) return session;
  // A countdown that ended before onset was confirmed rings at once.
  return { ...session, alarmAt: Math.max(alarmAt, now), alarmReason };
}

/** Whether movement in the epoch that starts at `epochStartedAt` rings a sleeping night early. */
export function isInGentleWakeWindow(session: Session, epochStartedAt: Instant): boolean {
  const { isGentleWakeEnabled, wakeTargetAt } = session;
  return (
    isGentleWakeEnabled &&
    wakeTargetAt !== null &&
    epochStartedAt >= wakeTargetAt - GENTLE_WAKE_WINDOW_MS
  );
}

/** When a night without an alarm ends by itself; null for a session with an alarm. */
export function getNightLimitAt(session: Session): Instant | null {
  return session.alarmAt === null ? session.startedAt + MAX_NIGHT_MS : null;
}

export function canSnooze(session: Session): boolean {
  return session.type === 'night' && !session.hasSnoozed;
}

function getLatestAlarm(plan: SessionPlan): SessionAlarm | null {
  const { source, startedAt, plannedSleepMin, deadlineAt, wakeTargetAt } = plan;
  if (plannedSleepMin === null) {
    return wakeTargetAt === null ? null : { alarmAt: wakeTargetAt, alarmReason: 'wakeTarget' };
  }
  const timerEndsAt = startedAt + plannedSleepMin * MINUTE_MS;
  const limit: SessionAlarm =
    deadlineAt === null
      ? { alarmAt: timerEndsAt + SAFETY_CAP_MARGIN_MS, alarmReason: 'safetyCap' }
      : { alarmAt: deadlineAt, alarmReason: 'deadline' };
  return source === 'timer'
    ? selectEarlier(limit, { alarmAt: timerEndsAt, alarmReason: 'duration' })
    : limit;
}

/**
 * A nap's countdown or, before onset, its fallback. Samples can stop without notice, so the
 * fallback stays ahead of the last known epoch and rings only when they do.
 */
function getDetectionAlarm(session: Session, observedUntil: Instant): SessionAlarm | null {
  const { startedAt, onsetAt, plannedSleepMin } = session;
  if (plannedSleepMin === null) return null;
  const plannedSleepMs = plannedSleepMin * MINUTE_MS;
  if (onsetAt !== null) return { alarmAt: onsetAt + plannedSleepMs, alarmReason: 'duration' };
  const stepStartedAt = observedUntil - ((observedUntil - startedAt) % FALLBACK_STEP_MS);
  return {
    alarmAt: stepStartedAt + FALLBACK_MARGIN_MS + plannedSleepMs,
    alarmReason: 'sensorTimeout',
  };
}

/** `preferred` wins a tie. */
function selectEarlier(preferred: SessionAlarm, other: SessionAlarm | null): SessionAlarm {
  return other && other.alarmAt < preferred.alarmAt ? other : preferred;
}
