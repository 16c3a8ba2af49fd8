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

/** Android throws at an app's 500th pending alarm. The margin is for those of libraries. */
const MAX_ANDROID_PENDING_COUNT = 490;

const PLATFORMS = {
  android: {
    planNotifications: planAndroidNotifications,
    maxPendingCount: MAX_ANDROID_PENDING_COUNT,
  },
  ios: { planNotifications: planIosNotifications, maxPendingCount: MAX_IOS_PENDING_COUNT },
};

export interface AlarmReconciler {
  /**
   * Makes the OS's notifications match the current sources. It is idempotent, and a call during a
   * run restarts that run. Resolves to false if the OS refused a call.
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
  /** The serialized notification that this process last scheduled under each id. */
  const requestsById = new Map<string, string>();
  let pendingIds = new Set<string>();
  let plannedIds = new Set<string>();
  let isPlanOutdated = false;
  let activeRun: Promise<boolean> | null = null;

  async function applyLatestPlan(): Promise<boolean> {
    let isApplied;
    do {
      isPlanOutdated = false;
      isApplied = await applyPlan().catch(() => false);
    } while (isPlanOutdated);
    activeRun = null;
    return isApplied;
  }

  /**
   * The process can be killed after any call, so a ring is scheduled before the one that it
   * replaces is ended. The remaining calls can take seconds, which a Stop must not wait for.
   */
  async function applyPlan(): Promise<boolean> {
    pendingIds = new Set(await scheduler.listPendingIds());
    const sources = getSources();
    const now = clock.getNow();
    const plan = planNotifications(sources, sources.settings).sort((first, second) =>
      first.id < second.id ? -1 : 1,
    );
    plannedIds = new Set(plan.map(({ id }) => id));
    const upcoming = plan.filter(({ fireAt }) => fireAt > now);
    const newRings = upcoming.filter(({ id }) => isFirstOfSeries(id) && !pendingIds.has(id));

    await scheduleChanged(newRings);
    const isDisplayed = await updateDisplayed(findLatestDue(plan, now)).catch(() => false);
    const isScheduled = await scheduleChanged(upcoming);
    if (isPlanOutdated) return false;
    for (const id of listStaleIds()) {
      // A ring at the previous time is better than none when its replacement was refused.
      if (isScheduled || !isFirstOfSeries(id)) await cancelNotification(id);
    }
    return isDisplayed && isScheduled;
  }

  /** Resolves to false if the OS refused one of `notifications`. */
  async function scheduleChanged(notifications: AlarmNotification[]): Promise<boolean> {
    let isScheduled = true;
    for (const notification of notifications) {
      if (isPlanOutdated) return false;
      const { id } = notification;
      if (pendingIds.has(id) && requestsById.get(id) === serializeRequest(notification)) continue;
      if (!(await scheduleNotification(notification))) isScheduled = false;
    }
    return isScheduled;
  }

  /**
   * Ends the rings that are over, or posts `latestDue` if the OS lacks it or has an older version.
   * Resolves to false if the OS refused it.
   */
  async function updateDisplayed(latestDue: AlarmNotification | undefined): Promise<boolean> {
    const displayedIds = await scheduler.listDisplayedIds();
    if (isPlanOutdated) return false;
    // The time is read after the list, so that an alarm delivered meanwhile is not dismissed.
    const now = clock.getNow();
    if (!getCurrentRing(getSources(), now)) {
      await endRings(displayedIds, now);
      return true;
    }
    if (!latestDue) return true;
    const request = requestsById.get(latestDue.id);
    const isPosted = request ? request === serializeRequest(latestDue) : displayedIds.length > 0;
    return isPosted || scheduleNotification(latestDue);
  }

  /** Dismisses `displayedIds`, and cancels the follow-ups of every ring that was due by `now`. */
  async function endRings(displayedIds: string[], now: Instant): Promise<void> {
    for (const id of displayedIds) await scheduler.dismiss(id);
    for (const id of pendingIds) {
      if ((parseSeriesId(id)?.dueAt ?? Infinity) <= now) await cancelNotification(id);
    }
  }

  /** At the OS's limit, the least important stale notification is cancelled first. */
  async function scheduleNotification(notification: AlarmNotification): Promise<boolean> {
    requestsById.delete(notification.id);
    pendingIds.add(notification.id);
    const evictedId = pendingIds.size > maxPendingCount ? listStaleIds().at(-1) : undefined;
    if (evictedId !== undefined) await cancelNotification(evictedId);
    const overdueMs = Math.max(0, clock.getNow() - notification.fireAt);
    try {
      await scheduler.schedule({ ...notification, timeoutMs: notification.timeoutMs - overdueMs });
    } catch {
      return false;
    }
    requestsById.set(notification.id, serializeRequest(notification));
    return true;
  }

  async function cancelNotification(id: string): Promise<void> {
    await scheduler.cancel(id);
    pendingIds.delete(id);
    requestsById.delete(id);
  }

  /** The most important first. */
  function listStaleIds(): string[] {
    return [...pendingIds].filter((id) => !plannedIds.has(id)).sort();
  }

  return {
    reconcileAlarms() {
      isPlanOutdated = true;
      return (activeRun ??= applyLatestPlan());
    },
    invalidateTriggers: () => requestsById.clear(),
    async silenceAlarms() {
      pendingIds = new Set(await scheduler.listPendingIds());
      await endRings(await scheduler.listDisplayedIds(), clock.getNow());
    },
  };
}

function isFirstOfSeries(id: string): boolean {
  return parseSeriesId(id)?.index === 0;
}

function findLatestDue(plan: AlarmNotification[], now: Instant): AlarmNotification | undefined {
  return plan
    .filter(({ fireAt }) => fireAt <= now)
    .sort((first, second) => second.fireAt - first.fireAt)[0];
}

/** Includes the UTC offset, because the OS derives local-time and repeating triggers from the zone. */
function serializeRequest(notification: AlarmNotification): string {
  return JSON.stringify([notification, getUtcOffsetMin(notification.fireAt)]);
}
