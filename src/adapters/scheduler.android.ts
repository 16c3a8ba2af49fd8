import { addDays } from 'date-fns/addDays';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from 'react-native-notify-kit';

import type { AlarmNotification, NotificationTrigger } from '../domain/alarms/alarm-notification';
import type { Instant } from '../domain/time/units';
import type {
  AlarmScheduler,
  NotificationPermission,
  SchedulerRestriction,
} from '../ports/alarm-scheduler';
import type { Clock } from '../ports/clock';
import { createAlarmChannel, findMutedChannelId, isAlarmChannel } from './channels.android';
import { buildNotificationContent } from './notification-content.android';

interface Repetition {
  frequency: RepeatFrequency;
  periodDays: number;
}

const REPETITIONS: Partial<Record<NotificationTrigger, Repetition>> = {
  daily: { frequency: RepeatFrequency.DAILY, periodDays: 1 },
  weekly: { frequency: RepeatFrequency.WEEKLY, periodDays: 7 },
};

export function createAndroidScheduler(clock: Clock): AlarmScheduler {
  async function schedule(notification: AlarmNotification): Promise<void> {
    const { id, fireAt, trigger, soundId, tone } = notification;
    const content = buildNotificationContent(notification, await createAlarmChannel(soundId, tone));
    const repetition = REPETITIONS[trigger];
    const isDue = (): boolean => fireAt <= clock.getNow();

    // notify-kit throws for a timestamp that has passed, and skips the first occurrence of a
    // repeating trigger that passes during the native call. `isDue` is checked last to cover both.
    try {
      await createTrigger(content, fireAt, repetition);
    } catch (error) {
      if (!isDue()) throw error;
    }
    if (!isDue()) return;

    if (repetition) {
      await createTrigger(content, addDays(fireAt, repetition.periodDays).getTime(), repetition);
    } else {
      await notifee.cancelTriggerNotification(id);
    }
    await notifee.displayNotification(content);
  }

  return {
    platform: 'android',
    getPermission: async () => convertToPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => convertToPermission(await notifee.requestPermission()),
    getRestrictions,
    openSettings,
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    schedule,
    cancel: (id) => notifee.cancelTriggerNotification(id),
    listDisplayedIds,
    dismiss: (id) => notifee.cancelDisplayedNotification(id),
  };
}

async function createTrigger(
  content: Notification,
  timestamp: Instant,
  repetition: Repetition | undefined,
): Promise<void> {
  await notifee.createTriggerNotification(content, {
    type: TriggerType.TIMESTAMP,
    timestamp,
    repeatFrequency: repetition?.frequency ?? RepeatFrequency.NONE,
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  });
}

function convertToPermission({
  authorizationStatus,
}: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

async function getRestrictions(): Promise<SchedulerRestriction[]> {
  const restrictions: SchedulerRestriction[] = [];
  if (await findMutedChannelId()) restrictions.push('channelBlocked');
  const { android } = await notifee.getNotificationSettings();
  if (android.alarm === AndroidNotificationSetting.DISABLED) restrictions.push('inexactAlarms');
  return restrictions;
}

async function openSettings(restriction?: SchedulerRestriction): Promise<void> {
  if (restriction === 'inexactAlarms') return notifee.openAlarmPermissionSettings();
  const channelId = restriction === 'channelBlocked' ? await findMutedChannelId() : undefined;
  return notifee.openNotificationSettings(channelId);
}

async function listDisplayedIds(): Promise<string[]> {
  const displayedNotifications = await notifee.getDisplayedNotifications();
  return displayedNotifications.flatMap(({ id, notification }) =>
    id && isAlarmChannel(notification.android?.channelId) ? [id] : [],
  );
}
