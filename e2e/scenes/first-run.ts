import type { Scene } from '../gallery/scene';

const seed = { settings: { hasSeenGuide: false } };

export const scenes: Scene[] = [
  {
    name: 'nap',
    seed,
    options: { permission: 'undetermined' },
    async run(app, capture) {
      await app.press('Start');
      await capture();
      await capture('end', { scrollTo: 'end' });
    },
  },
  {
    name: 'night',
    path: '/night',
    now: '2027-01-12T23:00',
    seed,
    async run(app, capture) {
      await app.press('Start night');
      await capture();
    },
  },
];
