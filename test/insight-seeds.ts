import type { Seed } from '../dev/insert-seed';
import type { Session } from '../src/domain/sessions/session';
import { MINUTE_MS } from '../src/domain/time/units';
import { buildCompletedSession } from './session-fixtures';

type SeedSession = NonNullable<Seed['sessions']>[number];
type SeedFields = Partial<Session> & { tagNames?: string[] };

/** A nap at 13:00 on `day` of January 2027 that ran its planned time after a 10 min latency. */
export function buildSeedNap(day: number, fields: SeedFields = {}): SeedSession {
  const plannedSleepMin = fields.plannedSleepMin ?? 20;
  const startedAt = new Date(2027, 0, day, 13).getTime();
  const onsetAt = startedAt + 10 * MINUTE_MS;
  const endedAt = onsetAt + plannedSleepMin * MINUTE_MS;
  return buildCompletedSession({ onsetAt, ...fields, plannedSleepMin, startedAt, endedAt });
}

/** A night added by hand. `startTime` is a local ISO date and time. */
export function buildSeedNight(startTime: string, inBedMin = 480, latencyMin = 12): SeedSession {
  const startedAt = Date.parse(startTime);
  return buildCompletedSession({
    type: 'night',
    startedAt,
    onsetAt: startedAt + latencyMin * MINUTE_MS,
    endedAt: startedAt + inBedMin * MINUTE_MS,
  });
}
