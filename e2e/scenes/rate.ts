import { LONG_TAG_NAME } from '../../dev/sample-data/sample-tags';
import { buildTrackedNap, buildTrackedNight } from '../../test/fixtures/seed-sessions';
import type { Scene } from '../gallery/scene';

export const scenes: Scene[] = [
  {
    name: 'nap',
    path: '/sessions/nap',
    now: '2027-01-12T10:30',
    seed: {
      tagNames: ['sofa', 'eye mask', 'workout', LONG_TAG_NAME],
      sessions: [buildTrackedNap({ tagNames: ['coffee', 'noisy'] })],
    },
    async run(app, capture) {
      await app.press('Rate this session');
      await app.press('Good', 'radio');
      await capture();
      await app.fill('Note', 'Dreamt of the exam again. '.repeat(11));
      await capture('long-note', { scrollTo: 'end' });
      await app.press('Skip');
      await capture('discard');
      await app.press('Keep editing');
      await app.fill('Note', 'Dreamt of the exam again.');
      await app.setOptions({ databaseFault: 'failingWrites' });
      await app.press('Save');
      await capture('failed-save');
    },
  },
  {
    name: 'night',
    path: '/rate/night',
    now: '2027-01-12T06:35',
    seed: {
      sessions: [
        buildTrackedNight([
          ['moving', 20],
          ['still', 432],
        ]),
      ],
    },
    async run(app, capture) {
      await capture();
      await app.press('New tag');
      await capture('new-tag');
    },
  },
  {
    name: 'many-tags',
    path: '/rate/session00000',
    seed: { sampleData: { dayCount: 1825, epochDayCount: 0 } },
    async run(app, capture) {
      await capture();
      await app.press(/more tags$/);
      await capture('sheet');
    },
  },
];
