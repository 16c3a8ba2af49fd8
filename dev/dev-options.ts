import type { AlarmPlatform } from '../src/domain/alarms/alarm-notification';
import type { NotificationPermission, SchedulerRestriction } from '../src/ports/alarm-scheduler';
import type { BatteryStatus } from '../src/ports/battery';
import type { LocalePreferences } from '../src/ports/locale';
import type { MotionScenarioId } from './stand-ins/motion-scenarios';

/** The state of the simulated phone, set by the developer menu and by browser automation. */
export interface DevOptions {
  motionSource: MotionScenarioId | 'sensor';
  /** App time per real time; 0 freezes the clock. `auto` is fast only while a session runs. */
  clockSpeed: number | 'auto';
  permission: NotificationPermission;
  isSensorPresent: boolean;
  /** `unavailable` fails opening and every statement; `stalled` never answers. */
  databaseFault: 'none' | 'failingWrites' | 'unavailable' | 'stalled';
  isSchedulingFailing: boolean;
  restrictions: SchedulerRestriction[];
  battery: BatteryStatus;
  /** Null follows the system. */
  locale: LocalePreferences | null;
  /** Takes effect at the next launch. */
  platform: AlarmPlatform;
}

export const DEFAULT_DEV_OPTIONS: DevOptions = {
  motionSource: 'fallsAsleep',
  clockSpeed: 'auto',
  permission: 'granted',
  isSensorPresent: true,
  databaseFault: 'none',
  isSchedulingFailing: false,
  restrictions: [],
  battery: { level: 0.9, isCharging: false },
  locale: null,
  // On iOS the app itself plays the alarm sound, so it can be heard without real notifications.
  platform: 'ios',
};
