import type { Alarm } from '../../domain/alarms/alarm';
import type { RunningSession } from '../../domain/sessions/running-session';
import type { Session } from '../../domain/sessions/session';
import { type Instant, MINUTE_MS } from '../../domain/time/units';
import type { Adapters } from '../../ports/adapters';
import { createEmitter } from '../emitter';
import type { RecordOptions, Storage } from '../storage';
import { cacheSuccess, createTaskQueue, type Enqueue } from '../task-queue';
import type { UnsavedChanges } from '../unsaved-changes';
import { advanceState, getNextTransitionAt } from './advance-state';
import { type AlarmReconciler, createAlarmReconciler } from './alarm-reconciler';
import {
  collectChanges,
  getDeviceState,
  haveAlarmSourcesChanged,
  type RuntimeSnapshot,
} from './collect-changes';
import { loadStoredState } from './load-stored-state';
import { createMovementMeter, type MovementMeter } from './movement-meter';
import {
  INITIAL_RUNTIME_STATE,
  type RuntimeState,
  startStateActor,
  type StateActor,
} from './runtime-state';
import type { SessionEvent } from './session-machine';
import { type SessionRunner, startSessionRunner } from './session-runner';

/** Timers ignore changes of the system clock, so the time is checked at least this often. */
const MAX_TIMER_DELAY_MS = MINUTE_MS;

interface Change {
  state?: Partial<Pick<RuntimeState, 'alarms' | 'settings' | 'testAlarmAt' | 'unratedSessionId'>>;
  sessionEvent?: SessionEvent;
  startedSession?: Session;
}

/** A session or alarm that is about to be stored. */
interface Proposal {
  session?: Session;
  alarm?: Alarm;
}

/** Holds the state in memory, and carries each change to the database and to the OS. */
export interface Runtime extends Omit<AlarmReconciler, 'reconcileAlarms'> {
  getState(): RuntimeState;
  /** Publishes the state to screens and to the services that follow it. */
  stateActor: StateActor;
  /** Calls `listener` at the first of consecutive failures to store a change. */
  subscribeToSaveFailures(listener: () => void): () => void;
  subscribeToMovement: MovementMeter['subscribe'];
  /** Reads the stored state once. Every method below requires it. */
  load(): Promise<void>;
  /** Whether `load` found the running session in the database. */
  isSessionRecovered(): boolean;
  /** Serializes commands that check the state, wait, and then change it. It loads first. */
  enqueueCommand: Enqueue;
  /**
   * Brings the state up to the current time and applies a change at once. Resolves when the
   * database and the OS have answered; a failure of either never undoes the change.
   */
  update(getChange?: (state: RuntimeState, now: Instant) => Change): Promise<void>;
  /** Like `update`, and also stores the heartbeat, retries failed writes and reconciles. */
  refresh(): Promise<void>;
  /**
   * Schedules `proposal` beside the current alarms, or withdraws it when null. Doing so before the
   * write means that a stored alarm is scheduled wherever the process is killed.
   */
  propose(proposal: Proposal | null): Promise<boolean>;
}

export function createRuntime(adapters: Adapters, storage: Storage): Runtime {
  const { clock } = adapters;
  const stateActor = startStateActor();
  const saveFailures = createEmitter();
  const movementMeter = createMovementMeter();
  const enqueue = createTaskQueue();
  let state = INITIAL_RUNTIME_STATE;
  let runner: SessionRunner | null = null;
  let proposal: Proposal | null = null;
  let recoveredSessionId: string | null = null;
  let lastRingingAt = -Infinity;
  let hasSaveFailed = false;
  let cancelTimer: (() => void) | null = null;

  const reconciler = createAlarmReconciler(adapters, () => ({
    ...state,
    session: state.session ?? proposal?.session ?? null,
    alarms: proposal?.alarm
      ? [...state.alarms, { ...proposal.alarm, id: 'proposal' }]
      : state.alarms,
  }));

  const load = cacheSuccess(async () => {
    const { settings, alarms, deviceState, running } = await loadStoredState(storage);
    const { unratedSessionId, testAlarmAt } = deviceState;
    state = {
      ...state,
      settings,
      alarms,
      unratedSessionId,
      testAlarmAt,
      session: running?.session ?? null,
    };
    recoveredSessionId = running?.session.id ?? null;
    if (running) openSession(running);
  });

  function openSession(input: Pick<RunningSession, 'session' | 'epochs'>): void {
    runner = startSessionRunner(adapters, input, {
      onSample: movementMeter.addSample,
      onEpochClosed: () => void update(),
    });
  }

  function getSnapshot(): RuntimeSnapshot {
    return { state, running: runner?.getRunningSession() ?? null };
  }

  function advanceTo(now: Instant): void {
    // The phone's own sound and vibration would read as movement.
    if (state.ring) lastRingingAt = now;
    runner?.advanceTo(now, lastRingingAt);
    state = advanceState(state, runner?.getRunningSession() ?? null, now);
  }

  function applyChange(change: Change, now: Instant): void {
    state = { ...state, ...change.state };
    if (change.startedSession) openSession({ session: change.startedSession, epochs: [] });
    if (change.sessionEvent) runner?.send(change.sessionEvent, now);
    advanceTo(now);
  }

  async function update(getChange?: (state: RuntimeState, now: Instant) => Change): Promise<void> {
    const now = clock.getNow();
    const previous = getSnapshot();
    advanceTo(now);
    if (getChange) applyChange(getChange(state, now), now);
    const changes = collectChanges(previous, getSnapshot(), now);
    if (!state.session) runner = null;

    const isCommand = getChange !== undefined;
    const isReconcileDue =
      isCommand || state.hasSchedulingFailed || haveAlarmSourcesChanged(previous.state, state);
    const reconciled = isReconcileDue ? reconcileAlarms() : undefined;
    // A command such as Stop must survive a kill, even behind a long transaction. An alarm that
    // moves by itself reaches the OS first: stored but never scheduled, it would count as missed.
    const recordOptions = isCommand ? { shouldJournalFirst: true } : { after: reconciled };
    const recorded = changes && recordChanges(changes, recordOptions);
    restartTimer(now);
    stateActor.send({ type: 'state.published', state });
    await Promise.all([recorded, reconciled]);
  }

  function restartTimer(now: Instant): void {
    cancelTimer?.();
    const transitionAt = getNextTransitionAt(state, now);
    cancelTimer =
      transitionAt === null
        ? null
        : clock.setTimer(() => void update(), Math.min(transitionAt - now, MAX_TIMER_DELAY_MS));
  }

  async function recordChanges(changes: UnsavedChanges, options?: RecordOptions): Promise<void> {
    const isSaved = await storage.record(changes, options);
    if (!isSaved && !hasSaveFailed) saveFailures.emit();
    hasSaveFailed = !isSaved;
  }

  async function reconcileAlarms(): Promise<boolean> {
    const isScheduled = await reconciler.reconcileAlarms();
    if (state.hasSchedulingFailed === isScheduled) {
      state = { ...state, hasSchedulingFailed: !isScheduled };
      stateActor.send({ type: 'state.published', state });
    }
    return isScheduled;
  }

  async function refresh(): Promise<void> {
    const updated = update();
    const hasChangesToStore = state.session !== null || storage.getUnsavedChanges() !== null;
    const stored =
      hasChangesToStore && recordChanges({ deviceState: getDeviceState(state, clock.getNow()) });
    await Promise.all([updated, stored, reconcileAlarms()]);
  }

  return {
    getState: () => state,
    stateActor,
    subscribeToSaveFailures: saveFailures.subscribe,
    subscribeToMovement: movementMeter.subscribe,
    load,
    isSessionRecovered: () => state.session?.id === recoveredSessionId,
    enqueueCommand: (command) => enqueue(() => load().then(command)),
    update,
    refresh,
    propose(nextProposal) {
      proposal = nextProposal;
      return reconcileAlarms();
    },
    invalidateTriggers: reconciler.invalidateTriggers,
    silenceAlarms: reconciler.silenceAlarms,
  };
}
