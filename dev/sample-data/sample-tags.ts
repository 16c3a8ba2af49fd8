import type { SessionType } from '../../src/domain/sessions/session';
import type { SampleRandom } from './sample-random';

export interface SampleTag {
  name: string;
  /** The probability that a session of each type has the tag. */
  probabilities: Record<SessionType, number>;
  /** Added to the session's mood. Latency and restlessness change in the opposite direction. */
  moodEffect: number;
  /** Replaces the probability for a session that already has the named tag. */
  conditional?: { tagName: string; probability: number };
}

/** 60 characters, the longest valid name. */
export const LONG_TAG_NAME = 'after a double shift on the emergency ward with no breakfast';

const FREQUENT_TAGS: SampleTag[] = [
  { name: 'coffee', probabilities: { nap: 0.4, night: 0 }, moodEffect: 0.5 },
  {
    name: 'noisy',
    probabilities: { nap: 0.08, night: 0.1 },
    moodEffect: -0.9,
    conditional: { tagName: 'coffee', probability: 0.5 },
  },
  { name: 'eye mask', probabilities: { nap: 0.35, night: 0.3 }, moodEffect: 0.9 },
  {
    name: 'sofa',
    probabilities: { nap: 0.4, night: 0 },
    moodEffect: 0,
    conditional: { tagName: 'eye mask', probability: 0.05 },
  },
  {
    name: 'workout',
    probabilities: { nap: 0.05, night: 0.3 },
    moodEffect: 0.5,
    conditional: { tagName: 'sofa', probability: 0.5 },
  },
  { name: 'late meal', probabilities: { nap: 0, night: 0.25 }, moodEffect: -0.7 },
  { name: LONG_TAG_NAME, probabilities: { nap: 0.2, night: 0.15 }, moodEffect: -0.5 },
];

const OCCASIONAL_TAGS: SampleTag[] = `
  earplugs, white noise, open window, hot room, cold room, reading, screen time, tea, wine, stress,
  exam week, deadline, travel, jet lag, hotel, library, office, car, train, hammock,
  baby awake, cat on the bed, rain, thunderstorm, headache, sore throat, hay fever, long run, swim,
  yoga, meditation, podcast, warm bath, big lunch, early start, late shift, weekend, holiday,
  new pillow, weighted blanket, blackout curtains, café visit, race day`
  .split(',')
  .map((name) => ({
    name: name.trim(),
    probabilities: { nap: 0.015, night: 0.015 },
    moodEffect: 0,
  }));

const DAYS_PER_OCCASIONAL_TAG = 30;

/** The vocabulary grows with the history: 8 tags after a month, all 50 after four years. */
export function listSampleTags(dayCount: number): SampleTag[] {
  const occasionalTagCount = Math.floor(dayCount / DAYS_PER_OCCASIONAL_TAG);
  return [...FREQUENT_TAGS, ...OCCASIONAL_TAGS.slice(0, occasionalTagCount)];
}

export function drawTags(
  random: SampleRandom,
  tags: readonly SampleTag[],
  type: SessionType,
): SampleTag[] {
  const drawnTags: SampleTag[] = [];
  for (const tag of tags) {
    const { conditional, probabilities } = tag;
    const isConditionMet =
      conditional && drawnTags.some(({ name }) => name === conditional.tagName);
    if (random.drawBoolean(isConditionMet ? conditional.probability : probabilities[type])) {
      drawnTags.push(tag);
    }
  }
  return drawnTags;
}
