// Import this module before render-app, so that its mocks wrap the app in React profilers.
import { act } from '@testing-library/react-native';

import { MOVING, STILL } from '../dev/fakes/motion-sources';
import { MINUTE_MS, SECOND_MS } from '../src/domain/time/units';
import { FADE_DELAY_MS } from '../src/screens/session/fade-delay';
import { renderApp, type TestApp } from './render-app';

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

jest.mock('../src/hooks/services-provider', () => {
  const { ServicesProvider } = jest.requireActual('../src/hooks/services-provider');
  return { ServicesProvider: mockProfileComponent(ServicesProvider, 'app') };
});
jest.mock('../src/screens/session/movement-indicator', () => {
  const { MovementIndicator } = jest.requireActual('../src/screens/session/movement-indicator');
  return { MovementIndicator: mockProfileComponent(MovementIndicator, 'indicator') };
});

/** Each step has its own `act`, so that React cannot batch the updates of different steps. */
export async function countCommits(app: TestApp, durationMs: number, stepMs: number) {
  Object.assign(mockCommitCounts, { app: 0, indicator: 0 });
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(async () => {
      jest.advanceTimersByTime(stepMs);
      await app.phone.advance(stepMs);
    });
  }
  return { ...mockCommitCounts };
}

/**
 * Visits every tab, starts a session from `tab` and lets it fade. Counts per minute: 6 min of
 * movement, then 6 min that include onset.
 */
export async function countFadedCommitsPerMinute(tab: 'Nap' | 'Night') {
  const app = await renderApp({ seed: { alarms: [{ hour: 6, minute: 0 }] } });
  for (const name of ['Alarms', 'Insights', 'Night', tab]) await app.press(name, 'tab');
  await app.press(tab === 'Nap' ? 'Start' : 'Start night');
  app.phone.motionSensor.source = MOVING;
  await app.advance(FADE_DELAY_MS);
  const commitCounts = [];
  for (let minute = 0; minute < 12; minute += 1) {
    if (minute === 6) app.phone.motionSensor.source = STILL;
    commitCounts.push((await countCommits(app, MINUTE_MS, SECOND_MS)).app);
  }
  return commitCounts;
}
