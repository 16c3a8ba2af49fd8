import type { SessionType } from '../src/domain/sessions/session';
import type { RuntimeState } from '../src/services/runtime/runtime-state';
import type { DevOptions } from './dev-options';

/** A 20 min nap takes about 36 s, and an 8 h night about a minute. */
const AUTO_SPEEDS: Record<SessionType, number> = { nap: 40, night: 480 };

export function getClockSpeed(
  { clockSpeed, motionSource }: DevOptions,
  { ring, session }: Pick<RuntimeState, 'ring' | 'session'>,
): number {
  // An alarm stops by itself after 15 min, which would pass unseen.
  if (ring && clockSpeed !== 0) return 1;
  if (clockSpeed !== 'auto') return clockSpeed;
  // The phone's own sensor delivers too few samples for an accelerated epoch.
  if (!session || motionSource === 'sensor') return 1;
  return AUTO_SPEEDS[session.state === 'snoozed' ? 'nap' : session.type];
}
