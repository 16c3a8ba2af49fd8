import type { SessionType } from '../domain/sessions/session';
import type { Adapters } from '../ports/adapters';
import type { SchedulerRestriction } from '../ports/alarm-scheduler';
import type { BatteryStatus } from '../ports/battery';
import type { Runtime } from './runtime/runtime';

/** A night keeps the screen and the sensor on for many more hours than a nap. */
const LOW_BATTERY_LEVELS: Record<SessionType, number> = { nap: 0.2, night: 0.5 };

export type AlarmRisk = SchedulerRestriction | 'lowBattery';

export interface BlockOptions {
  /** "Continue with the app open": proceeds although the OS will not ring. */
  shouldIgnoreBlock?: boolean;
}

export interface Readiness {
  isPermissionGranted: boolean;
  isPermissionDenied: boolean;
  isSensorAvailable: boolean;
  /** The most serious first. */
  risks: AlarmRisk[];
}

/** Reports what could keep an alarm from ringing. */
export interface ReadinessService {
  /** Without `sessionType`, for a regular alarm, the battery is not considered. */
  getReadiness(sessionType?: SessionType): Promise<Readiness>;
  /** Shows the system's prompt if it has not been answered. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  openSettings(restriction?: SchedulerRestriction): Promise<void>;
}

interface Dependencies extends Pick<Adapters, 'battery' | 'motionSensor' | 'scheduler'> {
  runtime: Runtime;
}

export function createReadinessService({
  battery,
  motionSensor,
  runtime,
  scheduler,
}: Dependencies): ReadinessService {
  return {
    async getReadiness(sessionType) {
      const [permission, isSensorAvailable, restrictions, batteryStatus] = await Promise.all([
        scheduler.getPermission(),
        motionSensor.isAvailable(),
        scheduler.getRestrictions(),
        battery.getStatus(),
      ]);
      return {
        isPermissionGranted: permission === 'granted',
        isPermissionDenied: permission === 'denied',
        isSensorAvailable,
        risks:
          sessionType && isBatteryLow(batteryStatus, sessionType)
            ? [...restrictions, 'lowBattery']
            : restrictions,
      };
    },
    async requestPermission() {
      const permission = await scheduler.getPermission();
      if (permission !== 'undetermined') return permission === 'granted';
      if ((await scheduler.requestPermission()) !== 'granted') return false;
      // iOS drops the requests that were made before the permission was granted.
      await runtime.load();
      runtime.invalidateTriggers();
      await runtime.refresh();
      return true;
    },
    openSettings: (restriction) => scheduler.openSettings(restriction),
  };
}

function isBatteryLow({ level, isCharging }: BatteryStatus, sessionType: SessionType): boolean {
  return !isCharging && level !== null && level < LOW_BATTERY_LEVELS[sessionType];
}
