import { LONG_TAG_NAME } from '../../dev/sample-data/sample-tags';
import type { Scene } from '../gallery/scene';

export const scenes: Scene[] = [
  {
    name: 'empty',
    path: '/settings/tags',
    async run(app, capture) {
      await capture();
      await app.press('Create a tag');
      await app.fill('Tag name', `${LONG_TAG_NAME}!`);
      await capture('too-long');
      await app.press('Close');
      await capture('discard');
    },
  },
  {
    name: 'unavailable',
    path: '/settings/about',
    async run(app, capture) {
      await app.setOptions({ databaseFault: 'unavailable' });
      await app.press('Back');
      await app.press('Settings');
      await app.press('Tags');
      await capture('error');
      await app.setOptions({ databaseFault: 'stalled' });
      await app.press('Try again');
      await capture('loading');
    },
  },
  {
    name: 'month',
    path: '/settings/tags',
    seed: { sampleData: { dayCount: 30, epochDayCount: 0 } },
    async run(app, capture) {
      await capture();
      await app.press(new RegExp(`^${LONG_TAG_NAME}`));
      await capture('edit');
      await app.press('Delete tag');
      await capture('delete');
      await app.press('Cancel');
      await app.fill('Tag name', 'COFFEE');
      await app.press('Save');
      await capture('merge');
      await app.setOptions({ databaseFault: 'failingWrites' });
      await app.press('Merge');
      await capture('failed-save');
    },
  },
];
