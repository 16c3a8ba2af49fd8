import type { Adapters } from '../ports/adapters';
import type { SchedulerRestriction } from '../ports/alarm-scheduler';
import type { BatteryStatus } from '../ports/battery';
import type { SessionType } from '../domain/sessions/session';

/** A night keeps the screen and the sensor on for many more hours than a nap. */
const LOW_BATTERY_LEVELS: Record<SessionType, number> = { nap: 0.2, night: 0.5 };

export type AlarmRisk = SchedulerRestriction | 'lowBattery';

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

export function createReadinessService({
  battery,
  motionSensor,
  scheduler,
}: Pick<Adapters, 'battery' | 'motionSensor' | 'scheduler'>): ReadinessService {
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
      return (
        (permission === 'undetermined' ? await scheduler.requestPermission() : permission) ===
        'granted'
      );
    },
    openSettings: (restriction) => scheduler.openSettings(restriction),
  };
}

function isBatteryLow({ level, isCharging }: BatteryStatus, sessionType: SessionType): boolean {
  return !isCharging && level !== null && level < LOW_BATTERY_LEVELS[sessionType];
}
