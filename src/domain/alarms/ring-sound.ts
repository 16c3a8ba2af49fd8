import type { Settings } from '../settings/settings';
import { MINUTE_MS, SECOND_MS } from '../time/units';
import type { Ring } from './ring';
import type { SoundId } from './sounds';

const QUIET_WAKE_MS = MINUTE_MS;
const INITIAL_VOLUME = 0.05;

/** A platform's second sound starts after its first has gone unanswered for this long. */
export const SECOND_SOUND_DELAY_MS = MINUTE_MS;

export type SoundSettings = Pick<Settings, 'soundId' | 'rampSec' | 'isQuietWakeEnabled'>;

export function getRingSoundId(ring: Ring, settings: SoundSettings): SoundId {
  return ring.alarms.find((alarm) => alarm.soundId)?.soundId ?? settings.soundId;
}

/** How long a ring only vibrates. */
export function getSoundDelayMs(settings: SoundSettings): number {
  return settings.isQuietWakeEnabled ? QUIET_WAKE_MS : 0;
}

/** The in-app volume, from 0 to 1, `elapsedMs` after the ring began. */
export function getRingVolume(elapsedMs: number, settings: SoundSettings): number {
  const soundElapsedMs = elapsedMs - getSoundDelayMs(settings);
  const rampMs = settings.rampSec * SECOND_MS;
  if (soundElapsedMs < 0) return 0;
  if (soundElapsedMs >= rampMs) return 1;
  // An exponential curve rises by the same number of decibels each second.
  return INITIAL_VOLUME ** (1 - soundElapsedMs / rampMs);
}
