import type { Session } from '../sessions/session';
import { type Instant, MINUTE_MS } from '../time/units';
import type { Alarm } from './alarm';

/** An alarm that nobody stops rings for this long. A later launch treats it as missed. */
export const MAX_RING_MS = 15 * MINUTE_MS;

/** Everything that can ring. */
export interface AlarmSources {
  session: Session | null;
  alarms: readonly Alarm[];
  testAlarmAt: Instant | null;
}

/** The sources that are due at one instant. They share one sound and one screen. */
export interface Ring {
  dueAt: Instant;
  session: Session | null;
  alarms: Alarm[];
  isTest: boolean;
}

export function hasRingExpired(dueAt: Instant, now: Instant): boolean {
  return now >= dueAt + MAX_RING_MS;
}

/** Soonest first. `listOccurrences` selects the occurrences of each alarm; by default, its next. */
export function listRings(
  { session, alarms, testAlarmAt }: AlarmSources,
  listOccurrences = (alarm: Alarm): Instant[] =>
    alarm.nextOccurrenceAt === null ? [] : [alarm.nextOccurrenceAt],
): Ring[] {
  const ringsByDueAt = new Map<Instant, Ring>();
  function getRing(dueAt: Instant): Ring {
    const ring = ringsByDueAt.get(dueAt) ?? { dueAt, session: null, alarms: [], isTest: false };
    ringsByDueAt.set(dueAt, ring);
    return ring;
  }

  if (session && session.alarmAt !== null) getRing(session.alarmAt).session = session;
  if (testAlarmAt !== null) getRing(testAlarmAt).isTest = true;
  for (const alarm of alarms) {
    for (const dueAt of listOccurrences(alarm)) getRing(dueAt).alarms.push(alarm);
  }
  return [...ringsByDueAt.values()].sort((first, second) => first.dueAt - second.dueAt);
}

/** Everything that is ringing at `now`, as one ring with the earliest `dueAt`, or null. */
export function getCurrentRing(sources: AlarmSources, now: Instant): Ring | null {
  const rings = listRings(sources).filter(
    ({ dueAt }) => dueAt <= now && !hasRingExpired(dueAt, now),
  );
  if (!rings[0]) return null;
  return {
    dueAt: rings[0].dueAt,
    session: rings.find((ring) => ring.session)?.session ?? null,
    alarms: rings.flatMap((ring) => ring.alarms),
    isTest: rings.some((ring) => ring.isTest),
  };
}

/** The user-facing name of each source of `ring`, without repeats. */
export function listRingNames({ session, alarms, isTest }: Ring): string[] {
  const names = new Set<string>();
  if (session) names.add(session.type === 'nap' ? 'Nap' : 'Wake time');
  for (const alarm of alarms) names.add(alarm.label ?? 'Alarm');
  if (isTest) names.add('Test alarm');
  return [...names];
}
