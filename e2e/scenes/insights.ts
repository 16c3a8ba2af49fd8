import { LONG_TAG_NAME } from '../../dev/sample-data/sample-tags';
import { PRESET_DURATIONS_MIN } from '../../src/domain/sessions/session-setup';
import { buildSeedNap, buildSeedNight } from '../../test/fixtures/seed-sessions';
import type { Capture, Scene } from '../gallery/scene';
import type { AppDriver } from '../support/app-driver';

const path = '/insights';
const TWELVE_HOUR_OPTIONS = { locale: { uses24HourClock: false, firstWeekday: 0 } };
const SECOND_LONG_TAG_NAME = 'Schlafwagenabteilfensterverdunkelungsvorhangbefestigungsösen';

/** One capture per card, which covers the whole scroll length on the smallest screen. */
const CARD_TITLES = {
  '1-trends': 'Efficiency',
  '2-tags': /^How tags go with/,
  '3-nights': /^Your last \d nights/,
  '4-after-nap': 'Nights after a nap',
  '5-short-night': 'Naps after a short night',
  '6-pairs': 'Often together',
};

/** From a card's title, the nearest ancestor that also holds its chart, its progress or a pair. */
const CARD_SELECTOR = 'xpath=ancestor::*[.//*[@aria-label]][1]';

type CardLabel = keyof typeof CARD_TITLES;

async function captureCards(app: AppDriver, capture: Capture, labels: CardLabel[]): Promise<void> {
  for (const label of labels) {
    const card = app.find('heading', CARD_TITLES[label]).locator(CARD_SELECTOR);
    await capture(label, { scrollTo: card });
  }
}

async function captureOverview(app: AppDriver, capture: Capture): Promise<void> {
  await capture('0-top');
  await captureCards(app, capture, Object.keys(CARD_TITLES) as CardLabel[]);
  await capture('7-end', { scrollTo: 'end' });
}

export const scenes: Scene[] = [
  {
    name: 'empty',
    path,
    async run(app, capture) {
      await capture('0-top');
      await captureCards(app, capture, ['1-trends', '3-nights']);
      await capture('7-end', { scrollTo: 'end' });
    },
  },
  {
    name: 'thin',
    path,
    seed: { sampleData: { dayCount: 2 } },
    async run(app, capture) {
      await capture('0-top');
      await captureCards(app, capture, ['2-tags']);
      await capture('7-end', { scrollTo: 'end' });
    },
  },
  { name: 'month', path, seed: { sampleData: { dayCount: 30 } }, run: captureOverview },
  {
    name: 'five-years',
    path,
    seed: { sampleData: { dayCount: 1825 } },
    async run(app, capture) {
      await capture('0-top');
      await app.press('Nights', 'radio');
      await app.press('30 days', 'radio');
      await captureCards(app, capture, ['1-trends', '2-tags', '4-after-nap', '6-pairs']);
      await app.press(/^Show all \d+ tags/);
      await capture('8-all-tags');
    },
  },
  {
    name: 'long-names',
    path,
    seed: {
      sessions: [
        ...[1, 2, 3].map((day) =>
          buildSeedNap(day, { mood: 2, tagNames: [LONG_TAG_NAME, SECOND_LONG_TAG_NAME] }),
        ),
        ...[4, 5, 6, 7].map((day) =>
          buildSeedNap(day, { mood: 4, tagNames: day > 4 ? ['tea'] : [] }),
        ),
        buildSeedNap(8, { mood: 3, plannedSleepMin: 90 }),
      ],
    },
    async run(app, capture) {
      await capture('0-top');
      await captureCards(app, capture, ['2-tags', '6-pairs']);
    },
  },
  {
    name: 'many-durations',
    path,
    seed: {
      sessions: [...PRESET_DURATIONS_MIN, 240].flatMap((plannedSleepMin, index) =>
        ([3, 4, plannedSleepMin === 25 ? 5 : 2] as const).map((mood, napIndex) =>
          buildSeedNap(11 - 3 * index - napIndex, { plannedSleepMin, mood }),
        ),
      ),
    },
  },
  {
    name: 'day-sleeper-12-hour',
    path,
    options: TWELVE_HOUR_OPTIONS,
    now: '2027-01-12T17:10',
    seed: { sampleData: { dayCount: 4, isDaySleeper: true } },
    async run(app, capture) {
      await capture('0-top');
      await captureCards(app, capture, ['3-nights']);
    },
  },
  {
    name: 'rotating-shifts',
    path,
    seed: {
      sessions: [
        buildSeedNight('2027-01-05T21:30', 420),
        buildSeedNight('2027-01-06T21:50', 400),
        buildSeedNight('2027-01-08T00:40', 510),
        buildSeedNight('2027-01-09T01:10', 480, 45),
        buildSeedNight('2027-01-10T07:30', 360),
        buildSeedNight('2027-01-11T08:00', 390),
        buildSeedNight('2027-01-11T22:40', 645),
      ],
    },
    async run(app, capture) {
      await capture('0-top');
      await captureCards(app, capture, ['3-nights']);
    },
  },
  {
    name: 'loading',
    async run(app, capture) {
      await app.setOptions({ databaseFault: 'stalled' });
      await app.press('Insights', 'tab');
      await capture();
    },
  },
  {
    name: 'error',
    async run(app, capture) {
      await app.setOptions({ databaseFault: 'unavailable' });
      await app.press('Insights', 'tab');
      await capture();
    },
  },
];
