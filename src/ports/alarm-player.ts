import type { SoundId } from '../domain/alarms/sounds';

/** In-app sound and vibration. Every method is idempotent. */
export interface AlarmPlayer {
  /**
   * Loops `soundId` at `volume` (0 to 1, relative to the system volume, which it never changes).
   * A repeated call sets the volume and resumes playback after an interruption.
   */
  playSound(soundId: SoundId, volume: number): Promise<void>;
  stopSound(): void;
  startVibration(): void;
  stopVibration(): void;
}
