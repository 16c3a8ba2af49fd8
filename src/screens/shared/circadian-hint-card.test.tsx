import { screen } from '@testing-library/react-native';

import { buildSeedNap, buildSeedNight } from '../../../test/fixtures/seed-sessions';
import { renderApp } from '../../../test/render-app';

test('the Nap tab suggests the early afternoon without any nights', async () => {
  await renderApp({ now: '2027-01-12T09:00' });

  expect(screen.getByText('Try 13:00–15:00, when energy often dips.')).toBeOnTheScreen();
});

test('wake times around midnight give a window of 06:05–08:05', async () => {
  const sessions = ['04T15:20', '05T15:50', '06T16:20', '07T16:50'].map((time) =>
    buildSeedNight(`2027-01-${time}`),
  );

  await renderApp({ now: '2027-01-12T02:00', seed: { sessions } });

  expect(screen.getByText('Try 06:05–08:05, 6–8 h after you wake.')).toBeOnTheScreen();
});

test('the hint moves to tomorrow when the window ends', async () => {
  const app = await renderApp({ now: '2027-01-12T14:59' });
  expect(screen.getByText(/^Now: 13:00–15:00/)).toBeOnTheScreen();

  await app.advanceMinutes(1);

  expect(screen.getByText(/^Tomorrow: 13:00–15:00/)).toBeOnTheScreen();
});

test('the hint is gone after 5 rated naps', async () => {
  await renderApp({
    seed: { sessions: [1, 2, 3, 4, 5].map((day) => buildSeedNap(day, { mood: 3 })) },
  });

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(screen.queryByText('A good time to nap')).toBeNull();
});
