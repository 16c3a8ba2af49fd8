import { MOVING } from '../../../dev/fakes/motion-sources';
import { countCommits, countFadedCommitsPerMinute } from '../../../test/count-commits';
import { renderApp } from '../../../test/render-app';
import { SECOND_MS } from '../../domain/time/units';

const SAMPLE_INTERVAL_MS = 100;

/** The counts over 10 s of samples at 10 Hz, delivered one by one. */
async function countCommitsWhileMoving() {
  const app = await renderApp();
  app.phone.motionSensor.source = MOVING;
  app.phone.motionSensor.batchIntervalMs = SAMPLE_INTERVAL_MS;
  await app.press('Start');
  return countCommits(app, 10 * SECOND_MS, SAMPLE_INTERVAL_MS);
}

test('the movement indicator renders at most twice a second', async () => {
  const { indicator } = await countCommitsWhileMoving();
  expect(indicator).toBeGreaterThan(0);
  expect(indicator).toBeLessThanOrEqual(20);
});

test('the rest of the app renders only for the seconds of the timer', async () => {
  const { app, indicator } = await countCommitsWhileMoving();
  expect(app - indicator).toBeLessThanOrEqual(10);
});

test.each(['Nap', 'Night'])(
  'a faded %s commits once a minute, and once more at onset',
  async (tab) => {
    expect(await countFadedCommitsPerMinute(tab)).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 2]);
  },
);
