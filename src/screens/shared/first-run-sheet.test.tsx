import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';

const TITLE = 'Before you lie down';

function renderNewInstall({ path = '/', promptAnswer = 'granted' } = {}) {
  return renderApp({
    path,
    seed: { settings: { hasSeenGuide: false } },
    configure: ({ scheduler }) =>
      Object.assign(scheduler, { permission: 'undetermined', promptAnswer }),
  });
}

test.each([
  ['/', 'Start'],
  ['/night', 'Start night'],
])('the first start on %s shows the guide and starts nothing', async (path, buttonName) => {
  const app = await renderNewInstall({ path });

  await app.press(buttonName);

  expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
  expect(app.services.runtime.getState().session).toBeNull();
});

test('the guide explains notifications before the system asks', async () => {
  const app = await renderNewInstall();

  await app.press('Start');
  expect(screen.getByText('Next, allow notifications')).toBeOnTheScreen();
  expect(app.phone.scheduler.permission).toBe('undetermined');

  await app.press('Continue');
  expect(app.phone.scheduler.permission).toBe('granted');
});

test('continuing starts the session', async () => {
  const app = await renderNewInstall();
  await app.press('Start');

  await app.press('Continue');

  expect(app.getPathname()).toBe('/session');
});

test('the guide does not return after a relaunch', async () => {
  const app = await renderNewInstall();
  await app.press('Start');
  await app.press('Continue');
  await app.perform(() => app.services.session.cancel());
  await app.relaunch();

  await app.press('Start');

  expect(app.getPathname()).toBe('/session');
});

test('a guide that was closed returns at the next start', async () => {
  const app = await renderNewInstall();
  await app.press('Start');
  await app.press('Close');

  await app.press('Start');

  expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
});

test('refusing the permission leads to the notice', async () => {
  const app = await renderNewInstall({ promptAnswer: 'denied' });
  await app.press('Start');

  await app.press('Continue');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('the placement test opens from the guide and returns to it', async () => {
  const app = await renderNewInstall();
  await app.press('Start');

  await app.press('Test placement first');
  expect(app.getPathname()).toBe('/settings/placement');

  await app.press('Back');
  expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
});

test('a failed save is reported, and the guide stays open', async () => {
  const app = await renderNewInstall();
  await app.press('Start');
  app.phone.sqlite.failingWriteCount = Infinity;

  await app.press('Continue');

  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
});
