import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Mood, Session, SessionType } from '../../src/domain/sessions/session';
import { HOUR_MS, type Instant, MINUTE_MS } from '../../src/domain/time/units';
import type { SampleRandom } from './sample-random';
import { drawTags, type SampleTag } from './sample-tags';

/** A session's times and ratings, before its epochs and metrics exist. */
export interface SessionPlan {
  fields: Pick<Session, 'type' | 'startedAt' | 'onsetAt' | 'alarmFiredAt'> & Partial<Session>;
  endedAt: Instant;
  tags: SampleTag[];
  /** Scales the frequency of movement after onset; 1 is typical. */
  restlessness: number;
}

export interface ScheduleOptions {
  endAt: Instant;
  dayCount: number;
  isDaySleeper: boolean;
}

const DAY_SLEEPER_SHIFT_MS = 9 * HOUR_MS;
const SHORT_NIGHT_MS = 7.5 * HOUR_MS;
const NAP_DEADLINE_MARGIN_MIN = 25;

/** Repeated entries are drawn more often. */
const NAP_DURATIONS_MIN = [10, 15, 15, 20, 20, 20, 20, 30, 30, 40, 90];
const BASE_MOOD_BY_DURATION_MIN: Record<number, number> = {
  10: 3.1,
  15: 3.5,
  20: 4.4,
  30: 2.7,
  40: 2.3,
  90: 3.5,
};

const NOTES = [
  'Woke up just before the alarm.',
  'Neighbors were drilling again.',
  'Vivid dream about missing a train.',
  'Too warm. Leave the window open next time.',
  "Kept thinking about tomorrow's presentation, then dropped off without noticing.",
];

/** The last `dayCount` nights and `dayCount` naps that ended by `endAt`, oldest first. */
export function planSessions(
  random: SampleRandom,
  tags: readonly SampleTag[],
  { endAt, dayCount, isDaySleeper }: ScheduleOptions,
): SessionPlan[] {
  const plans: SessionPlan[] = [];
  // Two extra days replace the sessions that would end after `endAt`.
  for (let dayOffset = -dayCount - 1; dayOffset <= 0; dayOffset++) {
    const midnightAt = addDays(startOfDay(endAt), dayOffset).getTime();
    const dayStartAt = midnightAt + (isDaySleeper ? DAY_SLEEPER_SHIFT_MS : 0);
    const night = planNight(random, drawTags(random, tags, 'night'), dayStartAt, plans.at(-1));
    plans.push(night, planNap(random, drawTags(random, tags, 'nap'), dayStartAt, night));
  }
  return plans.filter(({ endedAt }) => endedAt <= endAt).slice(-2 * dayCount);
}

function planNight(
  random: SampleRandom,
  tags: SampleTag[],
  dayStartAt: Instant,
  previousNap: SessionPlan | undefined,
): SessionPlan {
  const moodEffect = sumMoodEffects(tags);
  const startedAt = addMinutes(dayStartAt, random.drawNormal(-40, 40));
  const wakeTargetAt = addMinutes(dayStartAt, 15 * Math.round(random.drawNormal(28, 2)));
  const isAfterNap = previousNap !== undefined && startedAt - previousNap.endedAt < 12 * HOUR_MS;
  const latencyMin = random.drawNormal(isAfterNap ? 19 : 13, 3) - 3 * moodEffect;
  const isShort = wakeTargetAt - startedAt < SHORT_NIGHT_MS;
  return {
    fields: {
      type: 'night',
      startedAt,
      onsetAt: addMinutes(startedAt, Math.max(2, latencyMin)),
      wakeTargetAt,
      alarmFiredAt: wakeTargetAt,
      alarmReason: 'wakeTarget',
      ...drawRating(random, (isShort ? 3.1 : 3.8) + moodEffect),
    },
    endedAt: addMinutes(wakeTargetAt, 1),
    tags,
    restlessness: getRestlessness('night', moodEffect),
  };
}

function planNap(
  random: SampleRandom,
  tags: SampleTag[],
  dayStartAt: Instant,
  previousNight: SessionPlan,
): SessionPlan {
  const moodEffect = sumMoodEffects(tags);
  const plannedSleepMin = random.drawItem(NAP_DURATIONS_MIN);
  // A morning nap leaves more than 12 h before the next night.
  const startedAt = addMinutes(
    dayStartAt,
    random.drawBoolean(0.25) ? random.drawNormal(570, 15) : random.drawNormal(830, 45),
  );
  const isAfterShortNight = previousNight.endedAt - previousNight.fields.startedAt < SHORT_NIGHT_MS;
  const latencyMin = random.drawNormal(isAfterShortNight ? 8 : 13, 2.5) - 2 * moodEffect;
  const hasSlept = random.drawBoolean(0.94);
  const onsetAt = hasSlept ? addMinutes(startedAt, Math.max(1, latencyMin)) : null;
  const deadlineAt = addMinutes(startedAt, plannedSleepMin + NAP_DEADLINE_MARGIN_MIN);
  const alarmFiredAt = onsetAt === null ? deadlineAt : addMinutes(onsetAt, plannedSleepMin);
  const baseMood = hasSlept ? BASE_MOOD_BY_DURATION_MIN[plannedSleepMin]! : 2;
  return {
    fields: {
      type: 'nap',
      startedAt,
      onsetAt,
      plannedSleepMin,
      deadlineAt,
      alarmFiredAt,
      alarmReason: hasSlept ? 'duration' : 'deadline',
      ...drawRating(random, baseMood + moodEffect),
    },
    endedAt: addMinutes(alarmFiredAt, 1),
    tags,
    restlessness: getRestlessness('nap', moodEffect),
  };
}

function drawRating(random: SampleRandom, expectedMood: number): Pick<Session, 'mood' | 'note'> {
  if (random.drawBoolean(0.08)) return { mood: null, note: null };
  const mood = Math.max(1, Math.min(5, Math.round(random.drawNormal(expectedMood, 0.5)))) as Mood;
  return { mood, note: random.drawBoolean(0.15) ? random.drawItem(NOTES) : null };
}

function sumMoodEffects(tags: readonly SampleTag[]): number {
  return tags.reduce((sum, tag) => sum + tag.moodEffect, 0);
}

function getRestlessness(type: SessionType, moodEffect: number): number {
  return Math.exp(-0.5 * moodEffect) * (type === 'nap' ? 0.7 : 1);
}

/** Rounds to half a minute, the epoch grid. */
function addMinutes(instant: Instant, minutes: number): Instant {
  return instant + (Math.round(minutes * 2) / 2) * MINUTE_MS;
}
