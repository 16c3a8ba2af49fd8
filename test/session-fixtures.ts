import { type Epoch, EPOCH_MS } from '../src/domain/detection/epoch';
import { completeSession } from '../src/domain/sessions/complete-session';
import { type CompletedSession, createSession, type Session } from '../src/domain/sessions/session';
import { getUtcOffsetMin } from '../src/domain/time/local-time';
import { type Instant, MINUTE_MS } from '../src/domain/time/units';

type MotionSegment = [kind: 'still' | 'moving' | 'unknown', durationMin: number];

const ACTIVITY_BY_KIND = { still: 0.002, moving: 0.08 };

/** The epochs of consecutive segments, the first of which starts at `startedAt`. */
export function buildEpochs(startedAt: Instant, segments: MotionSegment[]): Epoch[] {
  const kinds = segments.flatMap(([kind, durationMin]) =>
    Array<MotionSegment[0]>((durationMin * MINUTE_MS) / EPOCH_MS).fill(kind),
  );
  return kinds.flatMap((kind, index) =>
    kind === 'unknown'
      ? []
      : {
          startedAt: startedAt + index * EPOCH_MS,
          activity: ACTIVITY_BY_KIND[kind],
          twitchCount: 0,
          isStill: kind === 'still',
        },
  );
}

/** A completed nap with derived metrics. Its source is `sensor` if `epochs` are given. */
export function buildCompletedSession(
  fields: Partial<Session> & { startedAt: Instant; endedAt: Instant },
  epochs?: Epoch[],
): CompletedSession {
  const session = createSession({
    id: `session-${fields.startedAt}`,
    type: 'nap',
    source: epochs ? 'sensor' : 'manual',
    utcOffsetMin: getUtcOffsetMin(fields.endedAt),
    ...fields,
  });
  return completeSession(session, fields.endedAt, epochs ?? []);
}
