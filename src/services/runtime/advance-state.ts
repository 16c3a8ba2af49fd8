import { advanceAlarm } from '../../domain/alarms/alarm-schedule';
import { getCurrentRing, hasRingExpired, listRings, MAX_RING_MS } from '../../domain/alarms/ring';
import type { RunningSession } from '../../domain/sessions/running-session';
import { getNightLimitAt } from '../../domain/sessions/session-alarm';
import type { Instant } from '../../domain/time/units';
import type { RuntimeState } from './runtime-state';

/** Returns `state` as of `now`, given the session actor's context. Unchanged fields keep their identity. */
export function advanceState(
  state: RuntimeState,
  running: RunningSession | null,
  now: Instant,
): RuntimeState {
  const alarms = state.alarms.map((alarm) => advanceAlarm(alarm, now));
  const next: RuntimeState = {
    ...state,
    session: running?.session.endedAt === null ? running.session : null,
    stillEpochCount: running?.stillEpochCount ?? 0,
    alarms: alarms.every((alarm, index) => alarm === state.alarms[index]) ? state.alarms : alarms,
    testAlarmAt:
      state.testAlarmAt !== null && hasRingExpired(state.testAlarmAt, now)
        ? null
        : state.testAlarmAt,
    unratedSessionId:
      running?.session.state === 'completed' ? running.session.id : state.unratedSessionId,
  };
  const ring = getCurrentRing(next, now);
  return JSON.stringify(ring) === JSON.stringify(state.ring) ? next : { ...next, ring };
}

/** The next instant at which `state` changes without any input, or null. */
export function getNextTransitionAt(state: RuntimeState, now: Instant): Instant | null {
  const instants = listRings(state).map(({ dueAt }) => (dueAt > now ? dueAt : dueAt + MAX_RING_MS));
  const nightLimitAt = state.session && getNightLimitAt(state.session);
  if (nightLimitAt !== null) instants.push(nightLimitAt);
  return instants.length > 0 ? Math.min(...instants) : null;
}
