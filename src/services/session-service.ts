import { saveProperties } from '../database/property-repository';
import { saveSession } from '../database/session-repository';
import { replaceSessionTags } from '../database/session-tag-repository';
import { startSession } from '../domain/sessions/running-session';
import type { Session } from '../domain/sessions/session';
import {
  type DeadlineError,
  getDeadlineError,
  plannedSleepSchema,
  type SessionSetup,
} from '../domain/sessions/session-setup';
import type { Settings } from '../domain/settings/settings';
import { getTimeOfDay } from '../domain/time/local-time';
import type { Adapters } from '../ports/adapters';
import type { BlockOptions, ReadinessService } from './readiness-service';
import type { Runtime } from './runtime/runtime';
import type { SessionEvent } from './runtime/session-machine';
import type { Storage } from './storage';

/** `blocked`: the notification permission is missing, or the OS refused to schedule the alarm. */
type StartResult = 'started' | 'alreadyRunning' | 'blocked' | DeadlineError;

export interface SessionService {
  /** Rejects, and starts nothing, when the session cannot be saved. */
  start(setup: SessionSetup, options?: BlockOptions): Promise<StartResult>;
  /** "I'm awake". */
  restartDetection(): Promise<void>;
  end(): Promise<void>;
  cancel(): Promise<void>;
  /** Records that Rate Session has been offered for `unratedSessionId`. */
  acknowledgeRatingOffer(): Promise<void>;
  subscribeToMovement: Runtime['subscribeToMovement'];
}

interface Dependencies extends Pick<Adapters, 'clock' | 'motionSensor'> {
  readiness: ReadinessService;
  runtime: Runtime;
  storage: Storage;
}

export function createSessionService({
  clock,
  motionSensor,
  readiness,
  runtime,
  storage,
}: Dependencies): SessionService {
  async function start(
    setup: SessionSetup,
    { shouldIgnoreBlock = false }: BlockOptions = {},
  ): Promise<StartResult> {
    if (runtime.getState().session) return 'alreadyRunning';
    if (setup.type === 'nap') plannedSleepSchema.validateSync(setup.plannedSleepMin);
    const setupError = getDeadlineError(setup, clock.getNow());
    if (setupError) return setupError;

    const needsNotifications =
      !shouldIgnoreBlock && (setup.type === 'nap' || setup.wakeTargetAt !== null);
    if (needsNotifications && !(await readiness.requestPermission())) return 'blocked';
    const isSensorAvailable = await motionSensor.isAvailable();
    const { sensitivity } = runtime.getState().settings;
    const session = startSession(setup, { now: clock.getNow(), sensitivity, isSensorAvailable });
    try {
      const isScheduled = await runtime.propose({ session });
      if (needsNotifications && !isScheduled) return 'blocked';
      await commitStart(session, setup);
      return 'started';
    } finally {
      await runtime.propose(null);
    }
  }

  async function commitStart(session: Session, setup: SessionSetup): Promise<void> {
    const choices = getRememberedChoices(setup);
    await storage.write(async (transaction) => {
      await saveSession(transaction, session);
      await replaceSessionTags(transaction, session.id, setup.tagIds);
      await saveProperties(transaction, 'setting', choices);
      await saveProperties(transaction, 'deviceState', {
        activeSessionId: session.id,
        lastHeartbeatAt: session.startedAt,
      });
    });
    await runtime.update(({ settings }) => ({
      startedSession: session,
      state: { settings: { ...settings, ...choices }, unratedSessionId: null },
    }));
  }

  function sendEvent(sessionEvent: SessionEvent): Promise<void> {
    return runtime.update(() => ({ sessionEvent }));
  }

  return {
    start: (setup, options) => runtime.enqueueCommand(() => start(setup, options)),
    restartDetection: () => sendEvent({ type: 'detection.restarted' }),
    end: () => sendEvent({ type: 'session.ended' }),
    cancel: () => sendEvent({ type: 'session.cancelled' }),
    acknowledgeRatingOffer: () => runtime.update(() => ({ state: { unratedSessionId: null } })),
    subscribeToMovement: runtime.subscribeToMovement,
  };
}

function getRememberedChoices(setup: SessionSetup): Partial<Settings> {
  if (setup.type === 'nap') return { napDurationMin: setup.plannedSleepMin };
  if (setup.wakeTargetAt === null) return {};
  return {
    nightWakeTime: getTimeOfDay(setup.wakeTargetAt),
    isGentleWakeEnabled: setup.isGentleWakeEnabled,
  };
}
