import { PLACEMENT_TEST_MS } from '../../src/domain/placement/placement-schedule';
import { SECOND_MS } from '../../src/domain/time/units';
import type { Scene } from '../gallery/scene';

const path = '/settings/placement';

export const scenes: Scene[] = [
  {
    name: 'test',
    path,
    seed: { settings: { sensitivity: 'low' } },
    async run(app, capture) {
      await capture('intro');
      await app.press('Start test');
      await app.advance(2 * SECOND_MS);
      await capture('preparing');
      await app.advance(12 * SECOND_MS);
      await capture('still');
      await app.advance(17 * SECOND_MS);
      await capture('turning');
      await app.advance(14 * SECOND_MS);
      await capture('felt');
      await app.press('Use Normal');
      await capture('applied', { scrollTo: 'end' });
    },
  },
  {
    name: 'failure',
    path,
    async run(app, capture) {
      const labelsBySource = [
        ['still', 'not-felt'],
        ['moving', 'unsteady'],
        ['noSamples', 'no-samples'],
      ] as const;
      for (const [motionSource, label] of labelsBySource) {
        await app.setOptions({ motionSource });
        await app.press(/^(Start test|Test again)$/);
        await app.advance(PLACEMENT_TEST_MS);
        await capture(label);
      }
      await app.press('Test again');
      // Changing a system setting passes through the background.
      await app.setOptions({ permission: 'granted' });
      await capture('interrupted');
      await app.setOptions({ isSensorPresent: false });
      await capture('no-sensor');
    },
  },
];
