import { canSnooze } from '../sessions/session-alarm';
import type { AlarmNotification } from './alarm-notification';
import { createSeriesId } from './notification-id';
import { listRingNames, MAX_RING_MS, type Ring } from './ring';
import { getRingSoundId, type SoundSettings } from './ring-sound';

/** Notification `index` of the series of `ring`, at full volume, `offsetMs` after it is due. */
export function createNotification(
  ring: Ring,
  index: number,
  offsetMs: number,
  settings: SoundSettings,
): AlarmNotification {
  return {
    id: createSeriesId(ring.dueAt, index),
    fireAt: ring.dueAt + offsetMs,
    trigger: 'instant',
    title: listRingNames(ring).join(' · '),
    body: 'Time to get up.',
    soundId: getRingSoundId(ring, settings),
    tone: 'full',
    timeoutMs: MAX_RING_MS - offsetMs,
    isSnoozeOffered: ring.session !== null && canSnooze(ring.session),
    isMutedInForeground: false,
  };
}
