import { type Instant, MINUTE_MS } from '../time/units';
import type { Session } from './session';

/** "I'm awake" asks for confirmation once it would discard this much of a night's sleep. */
const LONG_SLEEP_MS = 30 * MINUTE_MS;

/** What Active Session shows. `timer` and `untracked` are a nap and a night without detection. */
export type SessionPhase = 'settling' | 'asleep' | 'snoozed' | 'timer' | 'untracked';

export function getSessionPhase({ type, state, source, onsetAt }: Session): SessionPhase {
  if (state === 'snoozed') return 'snoozed';
  if (source === 'timer') return type === 'nap' ? 'timer' : 'untracked';
  return onsetAt === null ? 'settling' : 'asleep';
}

/** When the countdown ends, or null while there is none: before onset, and during a night. */
export function getCountdownEndAt(session: Session): Instant | null {
  const phase = getSessionPhase(session);
  const hasCountdown = phase === 'snoozed' || (session.type === 'nap' && phase !== 'settling');
  return hasCountdown ? session.alarmAt : null;
}

/** Whether restarting detection at `now` would discard a long stretch of a night's sleep. */
export function hasLongSleep({ type, onsetAt }: Session, now: Instant): boolean {
  return type === 'night' && onsetAt !== null && now - onsetAt >= LONG_SLEEP_MS;
}
