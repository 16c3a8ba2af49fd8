import {
  type CalendarTriggerInput,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
} from 'expo-notifications';
import { Linking } from 'react-native';

import type { AlarmNotification } from '../domain/alarms/alarm-notification';
import { type Instant, SECOND_MS } from '../domain/time/units';
import type { AlarmScheduler } from '../ports/alarm-scheduler';
import type { Clock } from '../ports/clock';
import { listActions } from './notification-actions';
import { getSoundFileName } from './sound-files';

export function createIosScheduler(clock: Clock): AlarmScheduler {
  async function schedule(notification: AlarmNotification): Promise<void> {
    const { fireAt, trigger, isSnoozeOffered } = notification;
    const categoryId = await createCategory(isSnoozeOffered);

    if (trigger === 'localTime' && fireAt > clock.getNow()) {
      await addRequest(notification, categoryId, buildCalendarTrigger(fireAt));
      // A calendar trigger whose date passed during the call never fires, so it is replaced.
      if (fireAt > clock.getNow()) return;
    }
    await addRequest(notification, categoryId, buildDelayTrigger(fireAt - clock.getNow()));
  }

  return {
    platform: 'ios',
    getPermission: async () => (await getPermissionsAsync()).status,
    requestPermission: async () =>
      (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status,
    async getRestrictions() {
      const { granted, ios } = await getPermissionsAsync();
      // The Sounds switch in the app's notification settings mutes it like a blocked channel.
      return granted && ios?.allowsSound === false ? ['channelBlocked'] : [];
    },
    openSettings: () => Linking.openSettings(),
    listPendingIds: async () =>
      (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    schedule,
    cancel: (id) => cancelScheduledNotificationAsync(id),
    listDisplayedIds: async () =>
      (await getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
    dismiss: (id) => dismissNotificationAsync(id),
  };
}

/** Registers the category that holds the notification's actions, and resolves to its id. */
async function createCategory(isSnoozeOffered: boolean): Promise<string> {
  const categoryId = isSnoozeOffered ? 'alarmWithSnooze' : 'alarm';
  const actions = listActions(isSnoozeOffered).map(({ id, title }) => ({
    identifier: id,
    buttonTitle: title,
    // Otherwise the listener of an app that is not running is never called.
    options: { opensAppToForeground: true },
  }));
  await setNotificationCategoryAsync(categoryId, actions);
  return categoryId;
}

async function addRequest(
  { id, title, body, soundId, tone, isMutedInForeground }: AlarmNotification,
  categoryId: string,
  trigger: NotificationTriggerInput,
): Promise<void> {
  await scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      // iOS cannot vibrate for a notification that has no sound.
      sound: getSoundFileName(soundId, tone === 'vibration' ? 'fadeIn' : tone),
      interruptionLevel: 'timeSensitive',
      categoryIdentifier: categoryId,
      data: { isMutedInForeground },
    },
    trigger,
  });
}

/**
 * A null trigger delivers at once. A date trigger is avoided because expo-notifications truncates
 * it to whole seconds, so that it fires early, and rejects it once that second has passed.
 */
function buildDelayTrigger(delayMs: number): NotificationTriggerInput {
  if (delayMs <= 0) return null;
  return { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: delayMs / SECOND_MS };
}

/** It has no `timezone`, so iOS evaluates it in the phone's current zone. */
function buildCalendarTrigger(fireAt: Instant): CalendarTriggerInput {
  const date = new Date(fireAt);
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    second: date.getSeconds(),
  };
}
