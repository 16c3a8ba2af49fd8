import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderApp, type TestApp } from '../../../test/render-app';

const BEDTIME = { path: '/night', now: '2027-01-12T23:00' };

async function pickWakeTime(app: TestApp, time: string) {
  await app.press(/change time/);
  await app.pickTime(time);
}

test('shows the day and the time left until the wake time', async () => {
  await renderApp(BEDTIME);
  expect(screen.getByRole('button', { name: /Tomorrow at 07:00, in 8 h,/ })).toBeOnTheScreen();
});

test('counts the real time left across the start of daylight saving', async () => {
  await pickWakeTime(await renderApp({ ...BEDTIME, now: '2027-03-27T23:00' }), '08:30');
  expect(screen.getByText('in 8 h 30 min')).toBeOnTheScreen();
});

test('starts a night that shows the picked wake time in place of a countdown', async () => {
  const app = await renderApp(BEDTIME);
  await pickWakeTime(app, '06:15');
  await app.press('Start night');
  expect(screen.getByRole('timer', { name: '06:15 alarm in 7 h 15 min' })).toBeOnTheScreen();
});

test('sets the wake time by dragging the handle', async () => {
  const app = await renderApp(BEDTIME);
  // Far below the dial, the pointer's direction from the center is that of 12:00.
  await app.perform(() =>
    fireGestureHandler(getByGestureTestId('wake-handle'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX: 0, translationY: 100_000 },
      { state: State.END },
    ]),
  );
  expect(screen.getByText('Rings by 12:00 at the latest')).toBeOnTheScreen();
});

test('disables Start for a wake time under 5 min away', async () => {
  await pickWakeTime(await renderApp(BEDTIME), '23:04');
  expect(screen.getByText('Pick a time at least 5 minutes from now.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start night' })).toBeDisabled();
});

test('questions a wake time over 14 h away', async () => {
  await pickWakeTime(await renderApp(BEDTIME), '13:01');
  expect(screen.getByText(/over 14 hours away/)).toBeOnTheScreen();
});

test('does not question a wake time exactly 14 h away', async () => {
  await pickWakeTime(await renderApp(BEDTIME), '13:00');
  expect(screen.queryByText(/over 14 hours away/)).toBeNull();
});

test('schedules nothing for a night without an alarm', async () => {
  const app = await renderApp(BEDTIME);
  await app.press('No alarm', 'radio');
  await app.press('Start night');
  expect(app.getPathname()).toBe('/session');
  expect(app.phone.scheduler.listPending()).toEqual([]);
});

test('shows the hours and minutes in bed during a night without an alarm', async () => {
  const app = await renderApp(BEDTIME);
  await app.press('No alarm', 'radio');
  await app.press('Start night');
  await app.advanceMinutes(61);
  await app.press(/Show controls/);
  expect(screen.getByRole('timer', { name: '1 h 01 min since you lay down' })).toBeOnTheScreen();
});

test('leaves Gentle wake off by default', async () => {
  await renderApp(BEDTIME);
  expect(screen.getByRole('switch', { name: 'Gentle wake' })).not.toBeChecked();
});

test('starts a night with Gentle wake', async () => {
  const app = await renderApp(BEDTIME);
  await app.press('Gentle wake', 'switch');
  await app.press('Start night');
  expect(app.services.runtime.getState().session?.isGentleWakeEnabled).toBe(true);
});

test('offers no Gentle wake without a motion sensor', async () => {
  await renderApp({ ...BEDTIME, configure: (phone) => (phone.motionSensor.isPresent = false) });
  expect(screen.queryByRole('switch', { name: 'Gentle wake' })).toBeNull();
});
