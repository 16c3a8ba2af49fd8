import { buildTrackedNap, buildTrackedNight } from '../../test/fixtures/seed-sessions';
import type { Scene } from '../gallery/scene';

const night = buildTrackedNight(
  [
    ['moving', 20],
    ['still', 465],
  ],
  { alarmFiredAt: Date.parse('2027-01-12T07:00') },
);

export const scenes: Scene[] = [
  {
    name: 'add',
    path: '/sessions/new',
    seed: { sessions: [night] },
    async run(app, capture) {
      await capture();
      await app.press(/^Start date/);
      await capture('date-picker');
      await app.press('Close');
      await app.press('Night', 'radio');
      await app.press('Save');
      await capture('overlap');
      await app.press('Nap', 'radio');
      await app.setOptions({ databaseFault: 'failingWrites' });
      await app.press('Save');
      await capture('failed-save');
    },
  },
  {
    name: 'correct',
    path: '/sessions/night/edit',
    options: { locale: { uses24HourClock: false, firstWeekday: 0 } },
    seed: { sessions: [night, buildTrackedNap()] },
    async run(app, capture) {
      await capture();
      await app.press(/^Start time/);
      await app.pickTime('02:30');
      await capture('error', { scrollTo: 'end' });
      await app.press('Back');
      await capture('discard');
    },
  },
];
