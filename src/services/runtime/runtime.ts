import type { Alarm } from '../../domain/alarms/alarm';
import type { Session } from '../../domain/sessions/session';
import { type Instant, MINUTE_MS } from '../../domain/time/units';
import type { Adapters } from '../../ports/adapters';
import { createEmitter } from '../emitter';
import type { RecordOptions, Storage } from '../storage';
import { cacheSuccess, createTaskQueue, type Enqueue } from '../task-queue';
import type { UnsavedChanges } from '../unsaved-changes';
import { getNextTransitionAt } from './advance-state';
import { type AlarmReconciler, createAlarmReconciler } from './alarm-reconciler';
import { getDeviceState, haveAlarmSourcesChanged } from './collect-changes';
import { loadStoredState } from './load-stored-state';
import { createMovementMeter, type MovementMeter } from './movement-meter';
import { type RuntimeState, startStateActor, type StateActor } from './runtime-state';
import { createStateHolder, type GetChange } from './state-holder';
import { createTimeZoneGuard } from './time-zone-guard';

/** Timers ignore changes of the system clock, so the time is checked at least this often. */
const MAX_TIMER_DELAY_MS = MINUTE_MS;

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
  update(getChange?: GetChange): Promise<void>;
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
  const { getState, ...stateHolder } = createStateHolder(adapters, {
    onSample: movementMeter.addSample,
    onEpochClosed: () => void update(),
  });
  const reconciler = createAlarmReconciler(adapters, () => addProposal(getState(), proposal));
  const { checkTimeZone } = createTimeZoneGuard(adapters, () => void refresh());
  let proposal: Proposal | null = null;
  let recoveredSessionId: string | null = null;
  let hasSaveFailed = false;
  let cancelTimer: (() => void) | null = null;

  const load = cacheSuccess(async () => {
    const storedState = await loadStoredState(storage);
    stateHolder.restore(storedState);
    recoveredSessionId = storedState.running?.session.id ?? null;
  });

  async function update(getChange?: GetChange): Promise<void> {
    if (!checkTimeZone()) return;
    const now = clock.getNow();
    const previousState = getState();
    const changes = stateHolder.advance(now, getChange);
    const propagated = getChange
      ? propagateCommand(changes)
      : propagateAdvance(changes, previousState);
    restartTimer(now);
    publishState();
    await propagated;
  }

  /** A command such as Stop is journaled at once, to survive a kill behind a long transaction. */
  async function propagateCommand(changes: UnsavedChanges | null): Promise<void> {
    await Promise.all([recordChanges(changes, { shouldJournalFirst: true }), reconcileAlarms()]);
  }

  /** An alarm that moves by itself reaches the OS first: stored but not scheduled, it is missed. */
  async function propagateAdvance(
    changes: UnsavedChanges | null,
    previousState: RuntimeState,
  ): Promise<void> {
    const state = getState();
    const isReconciliationDue =
      state.hasSchedulingFailed || haveAlarmSourcesChanged(previousState, state);
    const reconciled = isReconciliationDue ? reconcileAlarms() : undefined;
    await Promise.all([reconciled, recordChanges(changes, { after: reconciled })]);
  }

  async function refresh(): Promise<void> {
    if (!checkTimeZone()) return;
    const updated = update();
    const isWriteDue = getState().session !== null || storage.getUnsavedChanges() !== null;
    const heartbeat = isWriteDue
      ? { deviceState: getDeviceState(getState(), clock.getNow()) }
      : null;
    await Promise.all([updated, recordChanges(heartbeat), reconcileAlarms()]);
  }

  async function recordChanges(
    changes: UnsavedChanges | null,
    options?: RecordOptions,
  ): Promise<void> {
    if (!changes) return;
    const isSaved = await storage.record(changes, options);
    if (!isSaved && !hasSaveFailed) saveFailures.emit();
    hasSaveFailed = !isSaved;
  }

  async function reconcileAlarms(): Promise<boolean> {
    const hasFailed = !(await reconciler.reconcileAlarms());
    if (hasFailed !== getState().hasSchedulingFailed) {
      stateHolder.setSchedulingFailed(hasFailed);
      publishState();
    }
    return !hasFailed;
  }

  function restartTimer(now: Instant): void {
    cancelTimer?.();
    const transitionAt = getNextTransitionAt(getState(), now);
    cancelTimer =
      transitionAt === null
        ? null
        : clock.setTimer(() => void update(), Math.min(transitionAt - now, MAX_TIMER_DELAY_MS));
  }

  function publishState(): void {
    stateActor.send({ type: 'state.published', state: getState() });
  }

  return {
    getState,
    stateActor,
    subscribeToSaveFailures: saveFailures.subscribe,
    subscribeToMovement: movementMeter.subscribe,
    load,
    isSessionRecovered: () => getState().session?.id === recoveredSessionId,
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

/** A proposed alarm gets its own id, so that the version that it replaces stays scheduled. */
function addProposal(state: RuntimeState, proposal: Proposal | null): RuntimeState {
  return {
    ...state,
    session: state.session ?? proposal?.session ?? null,
    alarms: proposal?.alarm
      ? [...state.alarms, { ...proposal.alarm, id: 'proposal' }]
      : state.alarms,
  };
}
