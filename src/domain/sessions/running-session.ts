import { createId } from '../create-id';
import { addEpoch } from '../detection/detect-onset';
import { type Epoch, EPOCH_MS, type Sensitivity } from '../detection/epoch';
import type { SampledEpoch } from '../detection/epoch-accumulator';
import { getUtcOffsetMin } from '../time/local-time';
import type { Instant } from '../time/units';
import { completeSession } from './complete-session';
import { createSession, type Session } from './session';
import {
  getNightLimitAt,
  isInGentleWakeWindow,
  SNOOZE_MS,
  updateSessionAlarm,
} from './session-alarm';
import type { SessionSetup } from './session-setup';

export interface RunningSession {
  session: Session;
  /** Kept in memory so that ending a session needs no database read. */
  epochs: readonly Epoch[];
  /** Progress toward onset. */
  stillEpochCount: number;
}

interface StartConditions {
  now: Instant;
  sensitivity: Sensitivity;
  isSensorAvailable: boolean;
}

export function startSession(
  setup: SessionSetup,
  { now, sensitivity, isSensorAvailable }: StartConditions,
): Session {
  const usesSensor = isSensorAvailable && !(setup.type === 'nap' && setup.isPlainTimer);
  const plan =
    setup.type === 'nap'
      ? { plannedSleepMin: setup.plannedSleepMin, deadlineAt: setup.deadlineAt }
      : {
          wakeTargetAt: setup.wakeTargetAt,
          isGentleWakeEnabled: usesSensor && setup.isGentleWakeEnabled,
        };
  const session = createSession({
    ...plan,
    id: createId(),
    type: setup.type,
    source: usesSensor ? 'sensor' : 'timer',
    sensitivity,
    startedAt: now,
    utcOffsetMin: getUtcOffsetMin(now),
  });
  return updateSessionAlarm(session, now, now);
}

/** Whether `session` needs motion samples. */
export function isMonitoring({ source, state }: Session): boolean {
  return source === 'sensor' && (state === 'settling' || state === 'asleep');
}

/** The end of the last known epoch, or the start. */
export function getObservedUntil({ session, epochs }: RunningSession): Instant {
  const lastEpoch = epochs.at(-1);
  return lastEpoch ? lastEpoch.startedAt + EPOCH_MS : session.startedAt;
}

export function applyEpoch(
  running: RunningSession,
  sampledEpoch: SampledEpoch,
  now: Instant,
): RunningSession {
  const { session } = running;
  const previous = { ...running, onsetAt: session.onsetAt };
  const detection = addEpoch(previous, sampledEpoch, session);
  if (detection === previous) return running;

  const { epochs, onsetAt, stillEpochCount } = detection;
  if (session.onsetAt !== null) {
    const isStirring =
      !epochs.at(-1)?.isStill && isInGentleWakeWindow(session, sampledEpoch.startedAt);
    return { epochs, stillEpochCount, session: isStirring ? wakeGently(session, now) : session };
  }
  const detectedSession: Session =
    onsetAt === null ? session : { ...session, state: 'asleep', onsetAt };
  return {
    epochs,
    stillEpochCount,
    session: updateSessionAlarm(detectedSession, sampledEpoch.startedAt + EPOCH_MS, now),
  };
}

/** "I'm awake": clears onset and starts detection again. */
export function restartDetection(running: RunningSession, now: Instant): RunningSession {
  const session: Session = {
    ...running.session,
    state: 'settling',
    onsetAt: null,
    detectionStartedAt: now,
  };
  return {
    ...running,
    stillEpochCount: 0,
    session: updateSessionAlarm(session, getObservedUntil(running), now),
  };
}

export function ringSession(session: Session): Session {
  return { ...session, state: 'ringing', alarmFiredAt: session.alarmFiredAt ?? session.alarmAt };
}

export function snoozeSession(session: Session, now: Instant): Session {
  return { ...session, state: 'snoozed', hasSnoozed: true, alarmAt: now + SNOOZE_MS };
}

export function cancelSession(session: Session, now: Instant): Session {
  return { ...session, state: 'cancelled', endedAt: now };
}

export function endSession({ session, epochs }: RunningSession, now: Instant): Session {
  // The system clock may have been set back to before the session's own times.
  const endedAt = Math.max(now, (session.onsetAt ?? session.startedAt) + 1);
  const alarmReason = session.alarmFiredAt === null ? null : session.alarmReason;
  return completeSession(
    { ...session, alarmReason, utcOffsetMin: getUtcOffsetMin(endedAt) },
    endedAt,
    epochs,
  );
}

/** Ends a session that nobody ended: at its alarm time or, without an alarm, at the night limit. */
export function endUnattendedSession(running: RunningSession): Session {
  const { session } = running;
  const limitAt = getNightLimitAt(session);
  const endedSession = endSession(running, session.alarmAt ?? limitAt ?? session.startedAt);
  return { ...endedSession, isEndUnconfirmed: limitAt !== null };
}

function wakeGently(session: Session, now: Instant): Session {
  const hasAlarmPassed = session.alarmAt !== null && session.alarmAt <= now;
  return hasAlarmPassed ? session : { ...session, alarmAt: now, alarmReason: 'gentleWake' };
}
