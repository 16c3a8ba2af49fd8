import { completeSession } from '../sessions/complete-session';
import type { Epoch } from '../detection/epoch';
import {
  type CompletedSession,
  createSession,
  MAX_SESSION_MS,
  type Session,
  type SessionType,
} from '../sessions/session';
import { getUtcOffsetMin } from '../time/local-time';
import { getSessionZone, getZoneOffsetMin } from '../time/session-zone';
import type { Instant } from '../time/units';

/** The times that the user can enter or correct. */
export interface SessionTimes {
  startedAt: Instant;
  onsetAt: Instant | null;
  endedAt: Instant;
}

export type SessionTimesError =
  'endNotAfterStart' | 'tooLong' | 'endInFuture' | 'onsetBeforeStart' | 'onsetNotBeforeEnd';

export type SaveTimesResult =
  | { status: 'saved'; sessionId: string }
  | { status: 'invalid'; error: SessionTimesError }
  | { status: 'overlapping'; otherSession: Session };

export function getSessionTimesError(
  { startedAt, onsetAt, endedAt }: SessionTimes,
  now: Instant,
): SessionTimesError | null {
  if (endedAt <= startedAt) return 'endNotAfterStart';
  if (endedAt - startedAt > MAX_SESSION_MS) return 'tooLong';
  if (endedAt > now) return 'endInFuture';
  if (onsetAt !== null && onsetAt < startedAt) return 'onsetBeforeStart';
  if (onsetAt !== null && onsetAt >= endedAt) return 'onsetNotBeforeEnd';
  return null;
}

export function createManualSession(
  id: string,
  type: SessionType,
  { startedAt, onsetAt, endedAt }: SessionTimes,
): CompletedSession {
  const utcOffsetMin = getUtcOffsetMin(endedAt);
  const session = createSession({ id, type, source: 'manual', startedAt, onsetAt, utcOffsetMin });
  return completeSession(session, endedAt, []);
}

/** Returns `session` with the given times and recomputed metrics. It stays in its own zone. */
export function correctSession(
  session: CompletedSession,
  { startedAt, onsetAt, endedAt }: SessionTimes,
  epochs: readonly Epoch[],
): CompletedSession {
  const utcOffsetMin = getZoneOffsetMin(endedAt, getSessionZone(session));
  const isEndUnconfirmed = session.isEndUnconfirmed && endedAt === session.endedAt;
  const corrected = { ...session, startedAt, onsetAt, utcOffsetMin, isEndUnconfirmed };
  return completeSession(corrected, endedAt, epochs);
}
