import type { Instant } from '../time/units';
import type { SoundId } from './sounds';

export type AlarmPlatform = 'android' | 'ios';

/**
 * `vibration` has no sound and exists on Android only. `fadeIn` plays the sound's fade-in file
 * once. `full` plays the full-volume file: looped on Android, once on iOS.
 */
export type NotificationTone = 'vibration' | 'fadeIn' | 'full';

/**
 * `instant` fires once at `fireAt`. `localTime` (iOS only) fires once at the local date and time
 * of `fireAt`, in whichever zone the phone is by then. `daily` and `weekly` (Android only) fire at
 * `fireAt` and then repeat.
 */
export type NotificationTrigger = 'instant' | 'localTime' | 'daily' | 'weekly';

/** One request to the OS. */
export interface AlarmNotification {
  id: string;
  fireAt: Instant;
  trigger: NotificationTrigger;
  title: string;
  body: string;
  soundId: SoundId;
  tone: NotificationTone;
  /** Android removes the notification, which ends its sound, this long after it appears. */
  timeoutMs: number;
  isSnoozeOffered: boolean;
  /** True on iOS while the in-app player alone should be heard. */
  isMutedInForeground: boolean;
}
