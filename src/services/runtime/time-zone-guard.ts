import { SECOND_MS } from '../../domain/time/units';
import type { Adapters } from '../../ports/adapters';

const RELOAD_TIMEOUT_MS = 5 * SECOND_MS;

/** Keeps alarms from being advanced in a zone that the phone has left. */
export interface TimeZoneGuard {
  /** Resolves a stale zone by a reload where that is possible. Returns whether updates may run. */
  checkTimeZone(): boolean;
}

/** `onReloadTimeout` is called if the app outlives its reload. It then runs in the stale zone. */
export function createTimeZoneGuard(
  { clock, foregroundService, lifecycle, scheduler, timeZone }: Adapters,
  onReloadTimeout: () => void,
): TimeZoneGuard {
  let reloadStatus: 'unrequested' | 'pending' | 'timedOut' = 'unrequested';

  function startReload(): void {
    reloadStatus = 'pending';
    clock.setTimer(() => {
      reloadStatus = 'timedOut';
      onReloadTimeout();
    }, RELOAD_TIMEOUT_MS);
    // The next JavaScript runtime could not stop this one's service. The timeout covers a failure.
    foregroundService
      .stop()
      .then(timeZone.reloadApp)
      .catch(() => {});
  }

  return {
    checkTimeZone() {
      if (reloadStatus === 'timedOut' || !timeZone.isStale()) return true;
      if (reloadStatus === 'unrequested' && lifecycle.isInForeground()) startReload();
      // Android's triggers stay in the stale zone too, so until the reload the two agree.
      return reloadStatus === 'unrequested' && scheduler.platform === 'android';
    },
  };
}
