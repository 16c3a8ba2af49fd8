import type { Session } from '../../domain/sessions/session';
import type { Instant } from '../../domain/time/units';
import type { Adapters } from '../../ports/adapters';
import type { UnsavedChanges } from '../unsaved-changes';
import { advanceState } from './advance-state';
import { collectChanges, type RuntimeSnapshot } from './collect-changes';
import type { StoredState } from './load-stored-state';
import { INITIAL_RUNTIME_STATE, type RuntimeState } from './runtime-state';
import type { SessionEvent } from './session-machine';
import { type RunnerCallbacks, type SessionRunner, startSessionRunner } from './session-runner';

interface Change {
  state?: Partial<Pick<RuntimeState, 'alarms' | 'settings' | 'testAlarmAt' | 'unratedSessionId'>>;
  sessionEvent?: SessionEvent;
  startedSession?: Session;
}

/** Returns a command's change to `state`, which is already as of `now`. */
export type GetChange = (state: RuntimeState, now: Instant) => Change;

/** The synchronous part of the runtime. It calls neither the database nor the scheduler. */
export interface StateHolder {
  getState(): RuntimeState;
  restore(storedState: StoredState): void;
  /** Brings the state up to `now`, then applies a command. Returns what must be stored, if anything. */
  advance(now: Instant, getChange?: GetChange): UnsavedChanges | null;
  setSchedulingFailed(hasSchedulingFailed: boolean): void;
}

export function createStateHolder(
  adapters: Pick<Adapters, 'clock' | 'lifecycle' | 'motionSensor'>,
  callbacks: RunnerCallbacks,
): StateHolder {
  let state = INITIAL_RUNTIME_STATE;
  let runner: SessionRunner | null = null;

  function getSnapshot(): RuntimeSnapshot {
    return { state, running: runner?.getRunningSession() ?? null };
  }

  function advanceTo(now: Instant): void {
    runner?.advanceTo(now, state.ring !== null);
    state = advanceState(state, runner?.getRunningSession() ?? null, now);
  }

  function applyChange(change: Change, now: Instant): void {
    state = { ...state, ...change.state };
    if (change.startedSession)
      runner = startSessionRunner(
        adapters,
        { session: change.startedSession, epochs: [] },
        callbacks,
      );
    if (change.sessionEvent) runner?.send(change.sessionEvent, now);
    advanceTo(now);
  }

  return {
    getState: () => state,
    restore({ settings, alarms, deviceState: { unratedSessionId, testAlarmAt }, running }) {
      const session = running?.session ?? null;
      state = { ...state, settings, alarms, unratedSessionId, testAlarmAt, session };
      runner = running && startSessionRunner(adapters, running, callbacks);
    },
    advance(now, getChange) {
      const previous = getSnapshot();
      advanceTo(now);
      if (getChange) applyChange(getChange(state, now), now);
      const changes = collectChanges(previous, getSnapshot(), now);
      if (!state.session) runner = null;
      return changes;
    },
    setSchedulingFailed(hasSchedulingFailed) {
      state = { ...state, hasSchedulingFailed };
    },
  };
}
