import { act } from '@testing-library/react-native';

import { MOVING, STILL } from '../../../dev/fakes/motion-sources';
import { renderApp, type TestApp } from '../../../test/render-app';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import { FADE_DELAY_MS } from './fade-delay';

const SAMPLE_INTERVAL_MS = 100;
const mockCommitCounts = { app: 0, indicator: 0 };

function mockProfileComponent(Component, id: keyof typeof mockCommitCounts) {
  const { memo, Profiler } = jest.requireActual('react');
  // Without `memo`, each render of the parent would count as a commit of `Component`.
  return memo(function ProfiledComponent(props) {
    return (
      <Profiler id={id} onRender={() => (mockCommitCounts[id] += 1)}>
        <Component {...props} />
      </Profiler>
    );
  });
}

jest.mock('../../hooks/services-provider', () => {
  const { ServicesProvider } = jest.requireActual('../../hooks/services-provider');
  return { ServicesProvider: mockProfileComponent(ServicesProvider, 'app') };
});
jest.mock('./movement-indicator', () => {
  const { MovementIndicator } = jest.requireActual('./movement-indicator');
  return { MovementIndicator: mockProfileComponent(MovementIndicator, 'indicator') };
});

/** Each step has its own `act`, so that React cannot batch the updates of different steps. */
async function countCommits(app: TestApp, durationMs: number, stepMs: number) {
  Object.assign(mockCommitCounts, { app: 0, indicator: 0 });
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(async () => {
      jest.advanceTimersByTime(stepMs);
      await app.phone.advance(stepMs);
    });
  }
  return { ...mockCommitCounts };
}

/** Fades the screen, then counts per minute: 6 min of movement, then 6 min that include onset. */
async function countFadedCommitsPerMinute(app: TestApp) {
  app.phone.motionSensor.source = MOVING;
  await app.advance(FADE_DELAY_MS);
  const commitCounts = [];
  for (let minute = 0; minute < 12; minute += 1) {
    if (minute === 6) app.phone.motionSensor.source = STILL;
    commitCounts.push((await countCommits(app, MINUTE_MS, SECOND_MS)).app);
  }
  return commitCounts;
}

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

test.each([
  { type: 'nap', tab: 'Nap', startLabel: 'Start' },
  { type: 'night', tab: 'Night', startLabel: 'Start night' },
])('a faded $type commits once a minute, and once more at onset', async ({ tab, startLabel }) => {
  const app = await renderApp({ seed: { alarms: [{ hour: 6, minute: 0 }] } });
  for (const name of ['Alarms', 'Insights', 'Night', tab]) await app.press(name, 'tab');
  await app.press(startLabel);
  expect(await countFadedCommitsPerMinute(app)).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 2]);
});
