import { listRingNames, type Ring } from '../../domain/alarms/ring';
import type { Session, SessionType } from '../../domain/sessions/session';
import { formatCount, formatDuration } from '../../domain/time/format-duration';
import { MINUTE_MS } from '../../domain/time/units';

interface RingDescription {
  title: string;
  message: string | null;
}

/** The ringing screen's text. With several sources, the title names each. */
export function describeRing(
  ring: Ring,
  runningSessionType: SessionType | undefined,
): RingDescription {
  const names = listRingNames(ring);
  const title = names.join(' · ');
  if (ring.session) {
    return {
      title: names.length === 1 ? 'Time to get up' : title,
      message: describeSession(ring.session),
    };
  }
  if (runningSessionType) return { title, message: `Your ${runningSessionType} is still running` };
  return { title, message: ring.isTest ? 'This is how it will wake you' : null };
}

function describeSession(session: Session): string {
  const { startedAt, onsetAt, alarmFiredAt, alarmReason } = session;
  const wokeAt = alarmFiredAt ?? startedAt;
  if (session.hasSnoozed) return 'Your snooze is over';
  // The time since onset would count a night's awakenings as sleep.
  if (session.type === 'night')
    return `You were in bed for ${describeDuration(wokeAt - startedAt)}`;
  if (onsetAt !== null) return `You slept about ${describeDuration(wokeAt - onsetAt)}`;
  if (alarmReason === 'sensorTimeout') return 'Tracking stopped, so this is your backup alarm';
  if (alarmReason === 'deadline') return 'This is the time you asked to be up by';
  if (alarmReason === 'safetyCap') return 'No sleep detected, so this is your backup alarm';
  return `You rested for ${describeDuration(wokeAt - startedAt)}`;
}

function describeDuration(durationMs: number): string {
  const durationMin = Math.round(durationMs / MINUTE_MS);
  return durationMin < 60 ? formatCount(durationMin, 'minute') : formatDuration(durationMin);
}
