import { createActor } from 'xstate';

import type { MotionSample } from '../../domain/detection/epoch';
import {
  getObservedUntil,
  isMonitoring,
  type RunningSession,
} from '../../domain/sessions/running-session';
import type { Instant } from '../../domain/time/units';
import type { Adapters } from '../../ports/adapters';
import { type MotionMonitor, startMotionMonitor } from './motion-monitor';
import { type SessionEvent, sessionMachine } from './session-machine';

/** The session's actor, and the sensor subscription that lives as long as it is monitoring. */
export interface SessionRunner {
  getRunningSession(): RunningSession;
  send(event: SessionEvent, now: Instant): void;
  /** Applies the epochs that have ended, then the time. `isRinging` covers the time since the last call. */
  advanceTo(now: Instant, isRinging: boolean): void;
}

export interface RunnerCallbacks {
  onSample(sample: MotionSample): void;
  onEpochClosed(): void;
}

export function startSessionRunner(
  adapters: Pick<Adapters, 'clock' | 'lifecycle' | 'motionSensor'>,
  input: Pick<RunningSession, 'session' | 'epochs'>,
  callbacks: RunnerCallbacks,
): SessionRunner {
  const actor = createActor(sessionMachine, { input }).start();
  const getRunningSession = (): RunningSession => actor.getSnapshot().context;
  let monitor: MotionMonitor | null = isMonitoring(input.session)
    ? startMotionMonitor(adapters, {
        ...callbacks,
        firstEpochStartedAt: getObservedUntil(getRunningSession()),
      })
    : null;
  let lastRingingAt = -Infinity;

  function send(event: SessionEvent, now: Instant): void {
    if (actor.getSnapshot().status === 'active') actor.send({ ...event, now });
    if (!monitor || isMonitoring(getRunningSession().session)) return;
    monitor.stop();
    monitor = null;
  }

  function advanceTo(now: Instant, isRinging: boolean): void {
    if (isRinging) lastRingingAt = now;
    for (const epoch of monitor?.takeClosedEpochs(now) ?? []) {
      // The phone's own sound and vibration would read as movement.
      if (epoch.startedAt >= lastRingingAt) send({ type: 'epoch.closed', epoch }, now);
    }
    send({ type: 'clock.advanced' }, now);
  }

  return { getRunningSession, send, advanceTo };
}
