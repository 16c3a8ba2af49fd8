import type { AlarmNotification } from '../../domain/alarms/alarm-notification';
import { parseSeriesId } from '../../domain/alarms/notification-id';
import { planAndroidNotifications } from '../../domain/alarms/plan-android-notifications';
import {
  MAX_IOS_PENDING_COUNT,
  planIosNotifications,
} from '../../domain/alarms/plan-ios-notifications';
import { type AlarmSources, getCurrentRing } from '../../domain/alarms/ring';
import type { SoundSettings } from '../../domain/alarms/ring-sound';
import { getUtcOffsetMin } from '../../domain/time/local-time';
import type { Instant } from '../../domain/time/units';
import type { Adapters } from '../../ports/adapters';
import { createTaskQueue } from '../task-queue';

const PLATFORMS = {
  android: { planNotifications: planAndroidNotifications, maxPendingCount: Infinity },
  ios: { planNotifications: planIosNotifications, maxPendingCount: MAX_IOS_PENDING_COUNT },
};

export interface AlarmReconciler {
  /**
   * Makes the OS's notifications match the current sources. It is idempotent and never runs twice
   * at once. Resolves to false if the OS refused a call.
   */
  reconcileAlarms(): Promise<boolean>;
  /** Makes the next run re-create every trigger: after a force stop, Android lists dead ones. */
  invalidateTriggers(): void;
  /** Ends every ring that has begun. For use when the sources cannot be loaded. */
  silenceAlarms(): Promise<void>;
}

export function createAlarmReconciler(
  { clock, scheduler }: Pick<Adapters, 'clock' | 'scheduler'>,
  getSources: () => AlarmSources & { settings: SoundSettings },
): AlarmReconciler {
  const { planNotifications, maxPendingCount } = PLATFORMS[scheduler.platform];
  const enqueue = createTaskQueue();
  /** The serialized notification that this process last scheduled under each id. */
  const requestsById = new Map<string, string>();

  async function schedule(notification: AlarmNotification): Promise<void> {
    await scheduler.schedule(notification);
    requestsById.set(notification.id, serializeRequest(notification));
  }

  async function cancel(id: string): Promise<void> {
    await scheduler.cancel(id);
    requestsById.delete(id);
  }

  /**
   * The process can be killed after any call, so a replacement is scheduled before its predecessor
   * is cancelled. At the iOS limit, the least important stale notification makes room.
   */
  async function updatePending(
    plan: AlarmNotification[],
    pendingIds: Set<string>,
    now: Instant,
  ): Promise<boolean> {
    const plannedIds = new Set(plan.map(({ id }) => id));
    const staleIds = [...pendingIds].filter((id) => !plannedIds.has(id)).sort();
    let hasFailed = false;
    for (const notification of plan) {
      const { id, fireAt } = notification;
      if (
        fireAt <= now ||
        (pendingIds.has(id) && requestsById.get(id) === serializeRequest(notification))
      )
        continue;
      pendingIds.add(id);
      const evictedId = pendingIds.size > maxPendingCount ? staleIds.pop() : undefined;
      if (evictedId !== undefined) {
        await cancel(evictedId);
        pendingIds.delete(evictedId);
      }
      await schedule(notification).catch(() => (hasFailed = true));
    }
    for (const id of staleIds) {
      // A ring at the previous time is better than none when its replacement was refused.
      if (!hasFailed || parseSeriesId(id)?.index !== 0) await cancel(id);
    }
    return !hasFailed;
  }

  /** Posts a ring that the OS never had a trigger for, and removes those that have ended. */
  async function updateDisplayed(plan: AlarmNotification[], plannedAt: Instant): Promise<void> {
    const displayedIds = await scheduler.listDisplayedIds();
    // The time is read after the list, so that an alarm delivered meanwhile is not dismissed.
    if (!getCurrentRing(getSources(), clock.getNow())) {
      for (const id of displayedIds) await scheduler.dismiss(id);
      return;
    }
    const [current] = plan
      .filter(({ fireAt }) => fireAt <= plannedAt)
      .sort((first, second) => second.fireAt - first.fireAt);
    if (current && displayedIds.length === 0 && !requestsById.has(current.id))
      await schedule(current);
  }

  async function applyPlan(): Promise<boolean> {
    const pendingIds = new Set(await scheduler.listPendingIds());
    const sources = getSources();
    const now = clock.getNow();
    const plan = planNotifications(sources, sources.settings).sort((first, second) =>
      first.id < second.id ? -1 : 1,
    );
    const isScheduled = await updatePending(plan, pendingIds, now);
    await updateDisplayed(plan, now);
    return isScheduled;
  }

  async function silenceAlarms(): Promise<void> {
    for (const id of await scheduler.listDisplayedIds()) await scheduler.dismiss(id);
    for (const id of await scheduler.listPendingIds()) {
      if ((parseSeriesId(id)?.dueAt ?? Infinity) <= clock.getNow()) await cancel(id);
    }
  }

  return {
    reconcileAlarms: () => enqueue(applyPlan).catch(() => false),
    invalidateTriggers: () => requestsById.clear(),
    silenceAlarms: () => enqueue(silenceAlarms),
  };
}

/** Includes the UTC offset, because the OS derives local-time and repeating triggers from the zone. */
function serializeRequest(notification: AlarmNotification): string {
  return JSON.stringify([notification, getUtcOffsetMin(notification.fireAt)]);
}
