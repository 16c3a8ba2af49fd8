import { SECOND_MS } from '../../src/domain/time/units';
import type { Scene } from '../gallery/scene';

const path = '/settings';

export const scenes: Scene[] = [
  {
    name: 'iphone',
    path,
    seed: { tagNames: ['coffee', 'sofa'], settings: { defaultDeadlineMin: 90 } },
    async run(app, capture) {
      await capture();
      await capture('detection', { scrollTo: app.find('radio', 'Normal') });
      await capture('end', { scrollTo: 'end' });
    },
  },
  {
    name: 'options',
    path,
    options: { platform: 'android' },
    async run(app, capture) {
      await app.press(/^Alarm sound/);
      await app.press(/^Marimba/, 'radio');
      await capture('sound');
      await app.press('Done');
      await app.press(/^Default cutoff/);
      await capture('cutoff');
      await app.press('Close');
      await app.setOptions({ databaseFault: 'failingWrites' });
      await app.press('High', 'radio');
      await capture('failed-save');
    },
  },
  {
    name: 'test-alarm',
    path,
    async run(app, capture) {
      await app.press(/^Test alarm/);
      await app.advance(2 * SECOND_MS);
      await capture();
      await app.press('Cancel test');
      await app.setOptions({ permission: 'denied' });
      await app.press(/^Test alarm/);
      await capture('permission');
      await app.press('Continue with the app open');
      await capture('app-open');
    },
  },
  {
    name: 'export',
    path,
    async run(app, capture) {
      await app.setOptions({ databaseFault: 'unavailable' });
      await app.press(/^Export backup/);
      await capture('failed');
      await app.callServices(({ exports }) => {
        // Holds the export partway.
        exports.exportBackup = (onProgress) => new Promise(() => onProgress?.(0.62));
      });
      await app.press('Try again');
      await capture('progress');
    },
  },
  {
    name: 'delete-all',
    path,
    async run(app, capture) {
      await app.press('Delete all data');
      await capture();
      await app.press('Delete all');
      await capture('done');
    },
  },
  {
    name: 'about',
    path: '/settings/about',
    async run(_, capture) {
      await capture();
      await capture('end', { scrollTo: 'end' });
    },
  },
];
