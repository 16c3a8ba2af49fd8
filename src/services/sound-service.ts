import type { Ring } from '../domain/alarms/ring';
import {
  getRingSoundId,
  getRingVolume,
  getSoundDelayMs,
  SECOND_SOUND_DELAY_MS,
} from '../domain/alarms/ring-sound';
import type { SoundId } from '../domain/alarms/sounds';
import { type Instant, SECOND_MS } from '../domain/time/units';
import type { Adapters } from '../ports/adapters';
import type { Runtime } from './runtime/runtime';

const VOLUME_UPDATE_INTERVAL_MS = 500;
export const PREVIEW_MS = 6 * SECOND_MS;

/** Owns the in-app player: it sounds the current ring, and previews while nothing rings. */
export interface SoundService {
  startPreview(soundId: SoundId): void;
  stopPreview(): void;
}

interface Dependencies extends Pick<
  Adapters,
  'clock' | 'foregroundService' | 'lifecycle' | 'player' | 'scheduler'
> {
  runtime: Runtime;
}

export function createSoundService({
  clock,
  foregroundService,
  lifecycle,
  player,
  scheduler,
  runtime,
}: Dependencies): SoundService {
  let isRinging = false;
  /** When the ringing screen appeared, or null while the app is in the background. */
  let ringVisibleAt: Instant | null = null;
  let isNotificationBlocked = false;
  let cancelTimer: (() => void) | null = null;

  function playSound(soundId: SoundId, volume: number): void {
    // The next volume update tries again, and the notifications ring regardless.
    player.playSound(soundId, volume).catch(() => {});
  }

  function stopPlayer(): void {
    cancelTimer?.();
    player.stopSound();
    player.stopVibration();
  }

  /** On Android the notification is the alarm, and the player only backs it up. */
  function shouldPlay(now: Instant): boolean {
    const { hasSchedulingFailed, settings } = runtime.getState();
    const isOnlySound = isNotificationBlocked || hasSchedulingFailed;
    // Without the service, timers pause in the background, and nothing would end the sound.
    if (ringVisibleAt === null) return isOnlySound && foregroundService.isRunning;
    return (
      isOnlySound ||
      scheduler.platform === 'ios' ||
      now - ringVisibleAt >= getSoundDelayMs(settings) + SECOND_SOUND_DELAY_MS
    );
  }

  function soundRing(ring: Ring): void {
    const now = clock.getNow();
    const { settings } = runtime.getState();
    ringVisibleAt = lifecycle.isInForeground() ? (ringVisibleAt ?? now) : null;
    if (shouldPlay(now)) {
      cancelTimer?.();
      const volume = getRingVolume(now - ring.dueAt, settings);
      if (volume > 0) playSound(getRingSoundId(ring, settings), volume);
      player.startVibration();
    } else {
      stopPlayer();
    }
    cancelTimer = clock.setTimer(() => soundRing(ring), VOLUME_UPDATE_INTERVAL_MS);
  }

  async function checkNotificationBlock(): Promise<boolean> {
    const [permission, restrictions] = await Promise.all([
      scheduler.getPermission(),
      scheduler.getRestrictions(),
    ]);
    return permission !== 'granted' || restrictions.length > 0;
  }

  runtime.stateActor.subscribe(({ context: { ring } }) => {
    if (isRinging !== (ring !== null)) {
      isRinging = ring !== null;
      ringVisibleAt = null;
      isNotificationBlocked = false;
      stopPlayer();
      if (isRinging) {
        void checkNotificationBlock()
          .catch(() => true)
          .then((isBlocked) => (isNotificationBlocked = isBlocked));
      }
    }
    if (ring) soundRing(ring);
  });

  function stopPreview(): void {
    if (!isRinging) stopPlayer();
  }

  return {
    startPreview(soundId) {
      if (isRinging) return;
      stopPlayer();
      playSound(soundId, 1);
      cancelTimer = clock.setTimer(stopPreview, PREVIEW_MS);
    },
    stopPreview,
  };
}
