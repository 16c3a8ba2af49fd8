import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import type { AlarmNotification, AlarmPlatform } from '../../src/domain/alarms/alarm-notification';
import type { Instant } from '../../src/domain/time/units';
import type {
  AlarmScheduler,
  NotificationPermission,
  SchedulerRestriction,
} from '../../src/ports/alarm-scheduler';
import type { Clock } from '../../src/ports/clock';

const REPEAT_DAY_COUNTS = { daily: 1, weekly: 7 };

/** A model of the OS's notification store. It delivers what is due whenever it is called. */
export interface FakeScheduler extends AlarmScheduler {
  permission: NotificationPermission;
  /** The user's answer to the system's prompt. */
  promptAnswer: NotificationPermission;
  restrictions: SchedulerRestriction[];
  isFailing: boolean;
  openSettingsCount: number;
  /** The largest number of notifications that were pending at once. */
  peakPendingCount: number;
  /** Soonest first. */
  listPending(): AlarmNotification[];
  /** The ids that `listDisplayedIds` resolves to. */
  listDisplayed(): string[];
  /** Every delivery so far, oldest first, with `fireAt` as the time of delivery. */
  listDelivered(): AlarmNotification[];
  /** Applies `changeZone`. As on iOS, `localTime` triggers keep their local time. */
  followZoneChange(changeZone: () => void): void;
}

export function createFakeScheduler(clock: Clock, platform: AlarmPlatform): FakeScheduler {
  const pending = new Map<string, AlarmNotification>();
  const expiryById = new Map<string, Instant>();
  const delivered: AlarmNotification[] = [];

  function sortPending(): AlarmNotification[] {
    return [...pending.values()].sort((first, second) => first.fireAt - second.fireAt);
  }

  function deliverNotification(notification: AlarmNotification): void {
    const { id, fireAt, trigger, timeoutMs } = notification;
    pending.delete(id);
    if (trigger === 'daily' || trigger === 'weekly') {
      pending.set(id, {
        ...notification,
        fireAt: addDays(fireAt, REPEAT_DAY_COUNTS[trigger]).getTime(),
      });
    }
    if (scheduler.permission !== 'granted') return;
    delivered.push(notification);
    expiryById.set(id, scheduler.platform === 'android' ? fireAt + timeoutMs : Infinity);
  }

  function deliverDue(): void {
    const now = clock.getNow();
    for (;;) {
      let earliest: AlarmNotification | undefined;
      for (const notification of pending.values()) {
        if (notification.fireAt <= now && notification.fireAt < (earliest?.fireAt ?? Infinity))
          earliest = notification;
      }
      if (!earliest) return;
      deliverNotification(earliest);
    }
  }

  const scheduler: FakeScheduler = {
    platform,
    permission: 'granted',
    promptAnswer: 'granted',
    restrictions: [],
    isFailing: false,
    openSettingsCount: 0,
    peakPendingCount: 0,

    getPermission: async () => scheduler.permission,
    requestPermission: async () => (scheduler.permission = scheduler.promptAnswer),
    getRestrictions: async () => scheduler.restrictions,
    openSettings: async () => void (scheduler.openSettingsCount += 1),

    listPendingIds: async () => scheduler.listPending().map(({ id }) => id),
    async schedule(notification) {
      if (scheduler.isFailing) throw new Error(`Scheduling failed for id ${notification.id}.`);
      deliverDue();
      pending.set(notification.id, {
        ...notification,
        fireAt: Math.max(notification.fireAt, clock.getNow()),
      });
      scheduler.peakPendingCount = Math.max(scheduler.peakPendingCount, pending.size);
    },
    async cancel(id) {
      deliverDue();
      pending.delete(id);
    },
    listDisplayedIds: async () => scheduler.listDisplayed(),
    async dismiss(id) {
      deliverDue();
      expiryById.delete(id);
    },

    listPending() {
      deliverDue();
      return sortPending();
    },
    listDisplayed() {
      deliverDue();
      return [...expiryById]
        .filter(([, expiresAt]) => expiresAt > clock.getNow())
        .map(([id]) => id);
    },
    listDelivered() {
      deliverDue();
      return delivered;
    },
    followZoneChange(changeZone) {
      const localTimes = scheduler
        .listPending()
        .filter(({ trigger }) => trigger === 'localTime')
        .map((notification) => ({ notification, localTime: formatLocalTime(notification.fireAt) }));
      changeZone();
      for (const { notification, localTime } of localTimes) {
        const fireAt = new Date(localTime).getTime();
        if (fireAt > clock.getNow()) pending.set(notification.id, { ...notification, fireAt });
        else pending.delete(notification.id);
      }
    },
  };
  return scheduler;
}

function formatLocalTime(instant: Instant): string {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm:ss");
}
