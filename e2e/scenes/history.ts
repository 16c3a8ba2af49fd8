import { LONG_TAG_NAME } from '../../dev/sample-data/sample-tags';
import { buildTrackedNap, buildTrackedNight } from '../../test/fixtures/seed-sessions';
import type { Scene } from '../gallery/scene';

export const scenes: Scene[] = [
  {
    name: 'empty',
    path: '/insights',
    async run(app, capture) {
      await app.press('History', 'radio');
      await capture();
    },
  },
  {
    name: 'five-years',
    path: '/insights',
    now: '2027-01-12T18:00',
    seed: { sampleData: { dayCount: 1825, epochDayCount: 0 } },
    async run(app, capture) {
      await app.press('History', 'radio');
      await capture();
      await capture('scrolled', { scrollTo: 'end' });
      await app.press(/^Filter by tag/);
      await capture('tag-sheet');
      await app.press(LONG_TAG_NAME, 'radio');
      await capture('filtered');
    },
  },
  {
    name: 'thin',
    path: '/insights',
    options: { locale: { uses24HourClock: false, firstWeekday: 0 } },
    seed: { sampleData: { dayCount: 1 } },
    async run(app, capture) {
      await app.press('History', 'radio');
      await capture();
    },
  },
  {
    name: 'right-to-left',
    path: '/insights',
    seed: {
      sessions: [
        buildTrackedNight(
          [
            ['moving', 20],
            ['still', 430],
          ],
          { tagNames: ['قهوة بعد الظهر'] },
        ),
      ],
    },
    async run(app, capture) {
      await app.press('History', 'radio');
      await capture();
    },
  },
  {
    name: 'no-match',
    path: '/insights',
    seed: { sessions: [buildTrackedNap()] },
    async run(app, capture) {
      await app.press('History', 'radio');
      await capture('unrated');
      await app.press('Nights', 'radio');
      await capture();
      await app.setOptions({ databaseFault: 'unavailable' });
      await app.press('Naps', 'radio');
      await capture('error');
      await app.setOptions({ databaseFault: 'stalled' });
      await app.press('All', 'radio');
      await capture('loading');
    },
  },
];
