import type { NotificationTone } from '../domain/alarms/alarm-notification';
import type { SoundId } from '../domain/alarms/sounds';

/** The name of a file in assets/sounds, which the native build copies into the app. */
export function getSoundFileName(
  soundId: SoundId,
  tone: Exclude<NotificationTone, 'vibration'>,
): string {
  return tone === 'fadeIn' ? `${soundId}_fade_in.wav` : `${soundId}.wav`;
}
