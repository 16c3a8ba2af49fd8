import type { Adapters } from '../ports/adapters';
import type { NotificationEvent } from '../ports/alarm-scheduler';
import type { RingingService } from './ringing-service';
import type { Runtime } from './runtime/runtime';

/** The three ways in which the OS runs the app's code. */
export interface LaunchService {
  /**
   * The UI's launch: recovers the stored state and reconciles alarms. Rejects, with no effect on
   * data or alarms, when the database cannot be opened; calling it again retries.
   */
  open(): Promise<{ isSessionResumed: boolean }>;
  /** Never rejects, because Android finishes a headless task only when its promise resolves. */
  handleNotificationEvent(event: NotificationEvent): Promise<void>;
  runBackgroundTask(): Promise<void>;
}

interface Dependencies extends Pick<Adapters, 'lifecycle'> {
  ringing: RingingService;
  runtime: Runtime;
}

export function createLaunchService({ lifecycle, ringing, runtime }: Dependencies): LaunchService {
  let hasOpened = false;

  function recreateTriggers(): Promise<void> {
    runtime.invalidateTriggers();
    return runtime.refresh();
  }

  lifecycle.subscribe((isInForeground) => {
    if (hasOpened) void (isInForeground ? recreateTriggers() : runtime.update());
  });

  async function refresh(): Promise<void> {
    await runtime.load();
    await runtime.refresh();
  }

  function dispatchEvent(event: NotificationEvent): Promise<void> {
    if (event === 'stopPressed') return ringing.stop();
    if (event === 'snoozePressed') return ringing.snooze();
    return refresh();
  }

  return {
    async open() {
      await runtime.load();
      // The state is current as soon as this returns; the first screen does not wait for the OS.
      void recreateTriggers();
      const isSessionResumed =
        !hasOpened && runtime.isSessionRecovered() && !runtime.getState().ring;
      hasOpened = true;
      return { isSessionResumed };
    },
    // After a failure the OS keeps ringing, and the next launch shows the recovery screen.
    handleNotificationEvent: (event) => dispatchEvent(event).catch(() => {}),
    runBackgroundTask: refresh,
  };
}
