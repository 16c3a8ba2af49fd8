import type { Session } from '../../domain/sessions/session';
import { SNOOZE_MS } from '../../domain/sessions/session-alarm';
import {
  getCountdownEndAt,
  getSessionPhase,
  type SessionPhase,
} from '../../domain/sessions/session-phase';
import {
  formatDuration,
  formatStopwatch,
  formatTimeUntil,
} from '../../domain/time/format-duration';
import { preventLineBreaks } from '../../domain/time/prevent-line-breaks';
import { type Instant, MINUTE_MS } from '../../domain/time/units';

type FormatTime = (instant: Instant) => string;

export const PHASE_LABELS: Record<SessionPhase, string> = {
  settling: 'Settling',
  asleep: 'Asleep',
  snoozed: 'Snoozed',
  timer: 'Plain timer',
  untracked: 'Good night',
};

/** The line under the phase's label. */
export function describePhase(session: Session, now: Instant, formatTime: FormatTime): string {
  const { startedAt, onsetAt, plannedSleepMin } = session;
  const phase = getSessionPhase(session);
  const elapsedTime = formatElapsedTime(startedAt, now);
  if (phase === 'snoozed') return 'A few more minutes';
  if (phase === 'timer') return `Since ${formatTime(startedAt)} · ${elapsedTime} so far`;
  if (phase === 'settling' && plannedSleepMin !== null) {
    return `Your ${plannedSleepMin} minutes start when you fall asleep`;
  }
  if (phase === 'settling') return `Waiting for sleep · ${elapsedTime} in bed`;
  return `Since ${formatTime(onsetAt ?? startedAt)} · ${elapsedTime} in bed`;
}

/** The dominant value, and its caption. */
export function describeReadout(
  session: Session,
  now: Instant,
  formatTime: FormatTime,
): { value: string; caption: string; isTicking: boolean } {
  const { type, startedAt, wakeTargetAt } = session;
  const countdownEndAt = getCountdownEndAt(session);
  if (countdownEndAt !== null) {
    const caption = `left · alarm at ${preventLineBreaks(formatTime(countdownEndAt))}`;
    return { value: formatStopwatch(countdownEndAt - now), caption, isTicking: true };
  }
  if (wakeTargetAt !== null) {
    const caption = `alarm in ${formatTimeUntil(wakeTargetAt, now)}`;
    return { value: formatTime(wakeTargetAt), caption, isTicking: false };
  }
  // Hours on a stopwatch, such as "3:30:00", would read as the time of day.
  const isTicking = type === 'nap';
  return {
    value: isTicking ? formatStopwatch(now - startedAt) : formatElapsedTime(startedAt, now),
    caption: 'since you lay down',
    isTicking,
  };
}

/** The fraction of the countdown, or of the night, that remains. It is 1 without an alarm. */
export function getRemainingFraction(session: Session, now: Instant): number {
  const { state, startedAt, onsetAt, alarmAt } = session;
  if (alarmAt === null) return 1;
  const totalMs = state === 'snoozed' ? SNOOZE_MS : alarmAt - (onsetAt ?? startedAt);
  return Math.min(1, Math.max(0, (alarmAt - now) / totalMs));
}

export function formatElapsedTime(fromAt: Instant, now: Instant): string {
  return formatDuration(Math.max(0, Math.floor((now - fromAt) / MINUTE_MS)));
}
