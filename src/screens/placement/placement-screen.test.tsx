import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createOscillation, MOVING, STILL } from '../../../dev/fakes/motion-sources';
import { renderApp } from '../../../test/render-app';
import { getPlacementSchedule, PLACEMENT_TEST_MS } from '../../domain/placement/placement-schedule';

const path = '/settings/placement';
const TURN_CUE_MS = getPlacementSchedule(0).turning.startedAt;
const FAINT_TURN = createOscillation(0.004);

async function runTest(app, { stillSource = STILL, turnSource }) {
  app.phone.motionSensor.source = stillSource;
  await app.press('Start test');
  await app.advance(TURN_CUE_MS);
  app.phone.motionSensor.source = turnSource;
  await app.advance(PLACEMENT_TEST_MS - TURN_CUE_MS);
}

test('each phase shows its instruction and the seconds left', async () => {
  const app = await renderApp({ path });
  await app.press('Start test');

  await app.advance(10_000);
  expect(screen.getByRole('heading', { name: 'Lie still' })).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: '16 seconds left' })).toBeOnTheScreen();

  await app.advance(16_000);
  expect(screen.getByRole('heading', { name: 'Turn over' })).toBeOnTheScreen();
});

test('a clear turn confirms the current sensitivity', async () => {
  const app = await renderApp({ path });

  await runTest(app, { turnSource: MOVING });

  expect(screen.getByRole('heading', { name: 'Your phone felt that' })).toBeOnTheScreen();
  expect(screen.getByText("That's your setting")).toBeOnTheScreen();
});

test('one tap applies the suggested sensitivity', async () => {
  const app = await renderApp({ path });
  await runTest(app, { turnSource: FAINT_TURN });

  await app.press('Use High');

  await app.relaunch('/settings');
  expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
});

test('a suggestion that cannot be saved stays on offer', async () => {
  const app = await renderApp({ path });
  await runTest(app, { turnSource: FAINT_TURN });
  app.phone.sqlite.failingWriteCount = Infinity;

  await app.press('Use High');

  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use High' })).toBeOnTheScreen();
});

test('a turn that is not felt suggests the plain timer', async () => {
  const app = await renderApp({ path });

  await runTest(app, { turnSource: STILL });

  expect(screen.getByRole('heading', { name: "Your phone didn't feel that" })).toBeOnTheScreen();
  expect(screen.getByText(/Plain timer/)).toBeOnTheScreen();
});

test('movement in the still phase gives no suggestion', async () => {
  const app = await renderApp({ path });

  await runTest(app, { stillSource: MOVING, turnSource: MOVING });

  expect(screen.getByRole('heading', { name: 'Too much movement to tell' })).toBeOnTheScreen();
  expect(screen.queryByText(/Suggested sensitivity/)).not.toBeOnTheScreen();
});

test('an interrupted test can be started again', async () => {
  const app = await renderApp({ path });
  await app.press('Start test');
  await app.setInForeground(false);
  await app.setInForeground(true);

  await app.press('Test again');

  expect(screen.getByRole('heading', { name: 'Get comfortable' })).toBeOnTheScreen();
});

test('Back during the test returns to the instructions', async () => {
  const app = await renderApp({ path });
  await app.press('Start test');

  await app.press('Back');
  await app.advance(PLACEMENT_TEST_MS);

  expect(screen.getByRole('button', { name: 'Start test' })).toBeOnTheScreen();
});

test('leaving the screen midway releases the sensor and the display', async () => {
  const app = await renderApp({ path: '/settings' });
  await app.press(/^Test placement/);
  await app.press('Start test');

  await app.perform(() => router.back());

  expect(app.phone.motionSensor.getSubscriberCount()).toBe(0);
  expect(app.phone.display.mode).toBe('normal');
});

test('a phone without a sensor is told so, and offered no test', async () => {
  await renderApp({ path, configure: (phone) => (phone.motionSensor.isPresent = false) });

  expect(screen.getByRole('heading', { name: 'No motion sensor' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start test' })).not.toBeOnTheScreen();
});
