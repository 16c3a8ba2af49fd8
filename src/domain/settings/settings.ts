import { RAMP_SEC, type SoundId } from '../alarms/sounds';
import type { Sensitivity } from '../detection/epoch';
import type { TimeOfDay } from '../time/local-time';

export interface Settings {
  sensitivity: Sensitivity;
  /** "Default cutoff": minutes after Start. A value switches "Wake me by" on. */
  defaultDeadlineMin: number | null;
  soundId: SoundId;
  rampSec: 0 | typeof RAMP_SEC;
  isQuietWakeEnabled: boolean;
  hasSeenGuide: boolean;

  // The setup screens open with the choices of the previous session.
  napDurationMin: number;
  nightWakeTime: TimeOfDay;
  isGentleWakeEnabled: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  sensitivity: 'normal',
  defaultDeadlineMin: null,
  soundId: 'sunrise',
  rampSec: RAMP_SEC,
  isQuietWakeEnabled: false,
  hasSeenGuide: false,
  napDurationMin: 20,
  nightWakeTime: { hour: 7, minute: 0 },
  isGentleWakeEnabled: false,
};
