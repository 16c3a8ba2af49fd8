import { stopOccurrence } from '../domain/alarms/alarm-schedule';
import { SECOND_MS } from '../domain/time/units';
import type { BlockOptions, ReadinessService } from './readiness-service';
import type { Runtime } from './runtime/runtime';
import type { SessionEvent } from './runtime/session-machine';

const TEST_ALARM_DELAY_MS = 10 * SECOND_MS;

export interface RingingService {
  /** Stops everything that is ringing, even when the database cannot be opened. */
  stop(): Promise<void>;
  /**
   * Snoozes a ringing night, and stops whatever rings with it. Rejects, and leaves it ringing, when
   * the database cannot be opened.
   */
  snooze(): Promise<void>;
  /** Rings through the OS after `TEST_ALARM_DELAY_MS`. */
  startTestAlarm(options?: BlockOptions): Promise<'scheduled' | 'blocked'>;
  cancelTestAlarm(): Promise<void>;
}

interface Dependencies {
  readiness: ReadinessService;
  runtime: Runtime;
}

export function createRingingService({ readiness, runtime }: Dependencies): RingingService {
  async function endRing(sessionEvent: SessionEvent): Promise<void> {
    await runtime.load();
    await runtime.update(({ alarms, testAlarmAt, ring }, now) => ({
      sessionEvent,
      state: {
        alarms: alarms.map((alarm) => stopOccurrence(alarm, now)),
        testAlarmAt: ring?.isTest ? null : testAlarmAt,
      },
    }));
  }

  function cancelTestAlarm(): Promise<void> {
    return runtime.update(() => ({ state: { testAlarmAt: null } }));
  }

  return {
    stop: () => endRing({ type: 'alarm.stopped' }).catch(runtime.silenceAlarms),
    snooze: () => endRing({ type: 'alarm.snoozed' }),
    async startTestAlarm({ shouldIgnoreBlock = false } = {}) {
      if (!shouldIgnoreBlock && !(await readiness.requestPermission())) return 'blocked';
      await runtime.update((_, now) => ({ state: { testAlarmAt: now + TEST_ALARM_DELAY_MS } }));
      if (shouldIgnoreBlock || !runtime.getState().hasSchedulingFailed) return 'scheduled';
      await cancelTestAlarm();
      return 'blocked';
    },
    cancelTestAlarm,
  };
}
