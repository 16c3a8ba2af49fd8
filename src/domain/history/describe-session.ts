import {
  type AlarmReason,
  type CompletedSession,
  getInBedMin,
  type Mood,
  type SessionType,
} from '../sessions/session';
import { formatDuration } from '../time/format-duration';
import { getSessionZone } from '../time/session-zone';
import { getSleepOutcome } from './history';

export const SESSION_TYPE_NAMES: Record<SessionType, string> = { nap: 'Nap', night: 'Night' };

export const MOOD_NAMES: Record<Mood, string> = {
  1: 'Awful',
  2: 'Groggy',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

/** The countdown and a night's wake time need no explanation. */
const ALARM_EXPLANATIONS: Record<AlarmReason, string | null> = {
  duration: null,
  wakeTarget: null,
  deadline: 'The alarm rang at your "Wake me by" time.',
  safetyCap: 'The alarm rang at the safety limit, 90 min on top of your planned nap.',
  sensorTimeout: 'The phone stopped sensing movement, so the backup alarm rang.',
  gentleWake: 'Gentle wake rang early, when you stirred.',
};

export function describeMood(mood: Mood): string {
  return `Felt ${MOOD_NAMES[mood].toLowerCase()}`;
}

/** "7 h 12 min", "No sleep detected", "Not measured" or "30 min in bed". */
export function describeSleep(session: CompletedSession): string {
  switch (getSleepOutcome(session)) {
    case 'slept':
      return formatDuration(session.asleepMin ?? 0);
    case 'noSleepDetected':
      return 'No sleep detected';
    case 'notMeasured':
      return 'Not measured';
    case 'untracked':
      return `${formatDuration(getInBedMin(session))} in bed`;
  }
}

/** "20 min nap · asleep in 9 min", "Slept 7 h" or "Nap · No sleep detected". */
export function summarizeSession(session: CompletedSession): string {
  const { type, latencyMin } = session;
  if (getSleepOutcome(session) !== 'slept') {
    return `${SESSION_TYPE_NAMES[type]} · ${describeSleep(session)}`;
  }
  const sleep =
    type === 'nap' ? `${describeSleep(session)} nap` : `Slept ${describeSleep(session)}`;
  if (latencyMin === null) return sleep;
  const latency = latencyMin < 1 ? 'right away' : `in ${formatDuration(latencyMin)}`;
  return `${sleep} · asleep ${latency}`;
}

/** Null when the alarm did not end the session, or rang as planned. */
export function explainAlarm({
  alarmReason,
  alarmFiredAt,
  wokeAt,
}: CompletedSession): string | null {
  return alarmReason !== null && alarmFiredAt === wokeAt ? ALARM_EXPLANATIONS[alarmReason] : null;
}

/** "3 min faster than usual", "3 min slower than usual" or "About as usual". */
export function compareLatency(
  latencyMin: number,
  usualLatencyMin: number,
): { text: string; isFaster: boolean } {
  const differenceMin = Math.round(latencyMin) - Math.round(usualLatencyMin);
  const isFaster = differenceMin < 0;
  if (differenceMin === 0) return { text: 'About as usual', isFaster };
  const difference = formatDuration(Math.abs(differenceMin));
  return { text: `${difference} ${isFaster ? 'faster' : 'slower'} than usual`, isFaster };
}

/** Null when the session's times are those of the device's zone. */
export function explainZone(session: CompletedSession): string | null {
  if (getSessionZone(session) === 'device') return null;
  return `Times are local to where you slept (${formatUtcOffset(session.utcOffsetMin)}).`;
}

/** "UTC+2" or "UTC−3:30". */
function formatUtcOffset(offsetMin: number): string {
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.abs(offsetMin) % 60;
  return `UTC${offsetMin < 0 ? '−' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** Skips the sentences that do not apply. */
export function joinSentences(sentences: (string | null | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}
