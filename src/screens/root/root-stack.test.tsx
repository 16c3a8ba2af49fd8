import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../../test/render-app';

const ALARM_IN_ONE_MINUTE = { seed: { alarms: [{ hour: 13, minute: 1 }] } };

async function startNap() {
  const app = await renderApp();
  await app.press('Start');
  return app;
}

async function ringOverOpenSheet() {
  const app = await renderApp(ALARM_IN_ONE_MINUTE);
  await app.press('Custom', 'radio');
  await app.fill('Minutes of sleep', '47');
  await app.advanceMinutes(1);
  return app;
}

test('the tab bar switches screens', async () => {
  const app = await renderApp();
  await app.press('Night', 'tab');
  expect(screen.getByRole('heading', { name: 'Night' })).toBeOnTheScreen();
});

test('a running session has no screen to go back to', async () => {
  await startNap();
  expect(router.canGoBack()).toBe(false);
});

test('a link cannot leave a running session', async () => {
  const app = await startNap();
  await app.perform(() => router.navigate('/settings'));
  expect(app.getPathname()).toBe('/session');
});

test('a launch at another path opens the running session', async () => {
  const app = await startNap();
  await app.relaunch('/settings');
  expect(app.getPathname()).toBe('/session');
});

test.each(['/session', '/ringing'])('a stale link to %s opens the Nap tab', async (path) => {
  const app = await renderApp({ path });
  expect(app.getPathname()).toBe('/');
});

test('an unknown link opens the Nap tab', async () => {
  const app = await renderApp({ path: '/unknown' });
  expect(app.getPathname()).toBe('/');
});

test('going back cannot leave a ringing alarm', async () => {
  const app = await renderApp(ALARM_IN_ONE_MINUTE);
  await app.advanceMinutes(1);
  await app.perform(router.back);
  expect(app.getPathname()).toBe('/ringing');
});

test('an open sheet does not cover a ringing alarm', async () => {
  await ringOverOpenSheet();
  expect(screen.getByRole('button')).toHaveAccessibleName('Stop');
});

test('a sheet returns with its typed text after the alarm is stopped', async () => {
  const app = await ringOverOpenSheet();
  await app.press('Stop');
  expect(screen.getByLabelText('Minutes of sleep')).toHaveDisplayValue('47');
});

test('a launch during the ring opens the ringing screen', async () => {
  const app = await startNap();
  app.kill();
  await app.advanceMinutes(40);
  await app.relaunch();
  expect(app.getPathname()).toBe('/ringing');
});

test('a launch long after the ring offers Rate Session', async () => {
  const app = await startNap();
  app.kill();
  await app.advanceMinutes(60);
  await app.relaunch();
  expect(screen.getByRole('heading', { name: 'How do you feel?' })).toBeOnTheScreen();
});

test('Rate Session is offered only once', async () => {
  const app = await startNap();
  await app.perform(app.services.session.end);
  await app.relaunch();
  expect(app.getPathname()).toBe('/');
});

test('skipping the rating leads to the tabs', async () => {
  const app = await startNap();
  await app.perform(app.services.session.end);
  await app.press('Skip');
  expect(screen.getByRole('tab', { name: 'Nap' })).toBeSelected();
});
