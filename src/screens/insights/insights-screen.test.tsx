import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildSeedNap } from '../../../test/fixtures/seed-sessions';
import { renderApp } from '../../../test/render-app';
import { deleteSession, saveSession } from '../../database/session-repository';

const path = '/insights';
const RATED_NAPS = [9, 10, 11].map((day) => buildSeedNap(day, { mood: 4 }));

test('acceptance check 7: tags that share 4 of 6 sessions appear under "Often together"', async () => {
  const sessions = [1, 2, 3, 4, 5, 6].map((day) =>
    buildSeedNap(day, { tagNames: day <= 4 ? ['noisy', 'coffee'] : [] }),
  );
  const app = await renderApp({ seed: { sessions } });

  await app.press('Insights', 'tab');

  expect(screen.getByRole('heading', { name: 'Often together' })).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      'Often together: noisy and coffee, 4 sessions, 1.5 times as often as by chance',
    ),
  ).toBeOnTheScreen();
});

test('acceptance check 8: with 2 sessions, all cards need more data and the hint is visible', async () => {
  const app = await renderApp({ seed: { sessions: RATED_NAPS.slice(1) } });

  await app.press('Insights', 'tab');

  expect(screen.getAllByText('Need more data')).toHaveLength(9);
  expect(screen.getByText('A good time to nap')).toBeOnTheScreen();
});

test('an empty app offers to start a nap', async () => {
  const app = await renderApp({ path });

  await app.press('Start a nap');

  expect(app.getPathname()).toBe('/');
});

test('the switch replaces the overview with the history', async () => {
  const app = await renderApp({ path });

  await app.press('History', 'radio');

  expect(screen.getByText('No sessions yet — start your first nap.')).toBeOnTheScreen();
  expect(screen.queryByText('Your best nap')).toBeNull();
});

test('a delete updates the visible overview at once', async () => {
  const app = await renderApp({ path, seed: { sessions: RATED_NAPS } });
  expect(screen.getByText('Based on 3 naps and 0 nights')).toBeOnTheScreen();

  await app.perform(() =>
    app.services.storage.write((transaction) => deleteSession(transaction, RATED_NAPS[0].id)),
  );

  expect(screen.getByText('Based on 2 naps and 0 nights')).toBeOnTheScreen();
});

test('an edit made on another screen shows on return', async () => {
  const app = await renderApp({ path, seed: { sessions: RATED_NAPS } });
  await app.press('Settings');

  await app.perform(() =>
    app.services.storage.write((transaction) =>
      saveSession(transaction, { ...RATED_NAPS[0], mood: 1 }),
    ),
  );
  await app.perform(() => router.back());

  expect(screen.getByRole('img', { name: /20 min: 3.0 from 3 naps/ })).toBeOnTheScreen();
});

test('a write does not recompute the insights while another tab is visible', async () => {
  const app = await renderApp({ path });
  const getInsights = jest.spyOn(app.services.insights, 'getInsights');
  await app.press('Nap', 'tab');

  await app.perform(() => app.services.tags.createTag('coffee'));
  expect(getInsights).not.toHaveBeenCalled();

  await app.press('Insights', 'tab');
  expect(getInsights).toHaveBeenCalledTimes(1);
});

test('the 7 day period moves at midnight', async () => {
  const sessions = [6, 10, 11].map((day) => buildSeedNap(day));
  const app = await renderApp({ path, now: '2027-01-12T23:59', seed: { sessions } });
  expect(screen.queryByRole('progressbar', { name: /^Efficiency/ })).toBeNull();

  await app.advanceMinutes(1);

  expect(
    screen.getByRole('progressbar', { name: 'Efficiency: 2 of 3 sessions' }),
  ).toBeOnTheScreen();
});

test('a slow database shows the loading state', async () => {
  const app = await renderApp();
  app.phone.sqlite.gate = new Promise(() => {});

  await app.press('Insights', 'tab');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('"Try again" loads the insights after a failed read', async () => {
  const app = await renderApp();
  app.phone.sqlite.isUnavailable = true;
  await app.press('Insights', 'tab');
  expect(screen.getByText("Couldn't load your insights")).toBeOnTheScreen();

  app.phone.sqlite.isUnavailable = false;
  await app.press('Try again');

  expect(screen.getByText('Your best nap')).toBeOnTheScreen();
});
