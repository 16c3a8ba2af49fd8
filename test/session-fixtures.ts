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

interface SeedExtras {
  tagNames?: string[];
  epochs?: Epoch[];
}

export type SeedSessionFields = Parameters<typeof buildCompletedSession>[0] & SeedExtras;

/** A completed session for the `sessions` of a seed. */
export function buildSeedSession({
  tagNames,
  epochs,
  ...fields
}: SeedSessionFields): CompletedSession & SeedExtras {
  return { ...buildCompletedSession(fields, epochs), tagNames, epochs };
}

/** A nap from 10:00 to 10:29 on 12 January 2027, with onset at 10:09. Its id is `nap`. */
export function buildTrackedNap(
  fields: Partial<SeedSessionFields> = {},
): CompletedSession & SeedExtras {
  const startedAt = Date.parse('2027-01-12T10:00');
  return buildSeedSession({
    id: 'nap',
    startedAt,
    onsetAt: startedAt + 9 * MINUTE_MS,
    endedAt: startedAt + 29 * MINUTE_MS,
    epochs: buildEpochs(startedAt, [
      ['moving', 9],
      ['still', 20],
    ]),
    ...fields,
  });
}

/** A night from 23:00 on 11 January 2027, with onset after the first segment. Its id is `night`. */
export function buildTrackedNight(
  segments: [MotionSegment, ...MotionSegment[]],
  fields: Partial<SeedSessionFields> = {},
): CompletedSession & SeedExtras {
  const startedAt = Date.parse('2027-01-11T23:00');
  const durationMin = segments.reduce((sum, [, segmentMin]) => sum + segmentMin, 0);
  return buildSeedSession({
    id: 'night',
    type: 'night',
    startedAt,
    onsetAt: startedAt + segments[0][1] * MINUTE_MS,
    endedAt: startedAt + durationMin * MINUTE_MS,
    epochs: buildEpochs(startedAt, segments),
    ...fields,
  });
}
