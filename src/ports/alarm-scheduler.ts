import type { AlarmNotification, AlarmPlatform } from '../domain/alarms/alarm-notification';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** OS settings, other than the notification permission, that can mute or delay an alarm. */
export type SchedulerRestriction = 'channelBlocked' | 'inexactAlarms';

/**
 * What the OS reports about an alarm notification. `opened` is a tap on its body. `dismissed`
 * (Android only) is a swipe or its timeout.
 */
export type NotificationEvent =
  'delivered' | 'dismissed' | 'opened' | 'stopPressed' | 'snoozePressed';

/** The OS's store of alarm notifications, which outlives the app's process. */
export interface AlarmScheduler {
  platform: AlarmPlatform;

  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getRestrictions(): Promise<SchedulerRestriction[]>;
  /** Opens the system page that lifts `restriction`, or the app's notification settings. */
  openSettings(restriction?: SchedulerRestriction): Promise<void>;

  listPendingIds(): Promise<string[]>;
  /**
   * Replaces any pending notification with the same id. A one-off notification whose `fireAt` is
   * not in the future is delivered at once.
   */
  schedule(notification: AlarmNotification): Promise<void>;
  /** Removes a pending notification, and leaves a displayed one with the same id ringing. */
  cancel(id: string): Promise<void>;

  /** Alarm notifications only: excludes the notification of the foreground service. */
  listDisplayedIds(): Promise<string[]>;
  /** Removes a displayed notification, and leaves a pending one with the same id scheduled. */
  dismiss(id: string): Promise<void>;
}
