import { screen } from '@testing-library/react-native';

import { LONG_TAG_NAME } from '../../../dev/sample-data/sample-tags';
import { buildSeedNap, buildSeedNight } from '../../../test/fixtures/seed-sessions';
import { renderApp } from '../../../test/render-app';

const NIGHTS = [9, 10, 11].map((day) =>
  buildSeedNight(`2027-01-${String(day).padStart(2, '0')}T23:00`),
);

function renderOverview(sessions, options = {}) {
  return renderApp({ path: '/insights', seed: { sessions }, ...options });
}

function buildTaggedNaps(tagNames) {
  return [
    ...[1, 2, 3].map((day) => buildSeedNap(day, { mood: 5, tagNames })),
    ...[4, 5, 6].map((day) => buildSeedNap(day, { mood: 3 })),
  ];
}

test('a card that needs more data shows its progress toward 3', async () => {
  await renderOverview([buildSeedNap(10, { mood: 4 }), buildSeedNap(11, { mood: 4 })]);

  expect(
    screen.getByRole('progressbar', { name: 'Your best nap: 2 of 3 sessions' }),
  ).toBeOnTheScreen();
});

test('the best nap card names the duration with the highest mood', async () => {
  await renderOverview([
    ...[1, 2, 3].map((day) => buildSeedNap(day, { mood: 3 })),
    ...[4, 5, 6].map((day) => buildSeedNap(day, { mood: 5, plannedSleepMin: 40 })),
  ]);

  expect(screen.getByLabelText('40 min, you rate it highest')).toBeOnTheScreen();
});

test('the best nap card says how many naps were left out', async () => {
  const naps = [1, 2, 3].map((day) => buildSeedNap(day, { mood: 3 }));

  await renderOverview([...naps, buildSeedNap(4, { mood: 1, onsetAt: null })]);

  expect(screen.getByText(/from 3 rated naps\. 1 nap left out/)).toBeOnTheScreen();
});

test('"Nights" replaces the nap averages with the night averages', async () => {
  const app = await renderOverview([...[9, 10, 11].map((day) => buildSeedNap(day)), ...NIGHTS]);
  expect(screen.getByText('67%')).toBeOnTheScreen();

  await app.press('Nights', 'radio');

  expect(screen.getByText('7 h 48 min')).toBeOnTheScreen();
  expect(screen.queryByText('67%')).toBeNull();
});

test('a user with only nights starts on "Nights"', async () => {
  await renderOverview(NIGHTS);

  expect(screen.getByRole('radio', { name: 'Nights' })).toBeChecked();
});

test('"30 days" includes sessions older than a week', async () => {
  const app = await renderOverview([1, 2, 3].map((day) => buildSeedNap(day)));

  await app.press('30 days', 'radio');

  const summary =
    'Time to fall asleep. Daily average over 30 days: lowest 10 min, highest 10 min, latest 10 min.';
  expect(screen.getByRole('img', { name: summary })).toBeOnTheScreen();
});

test('the nights chart is summarized in the system clock format', async () => {
  await renderOverview(NIGHTS, {
    configure: (phone) => (phone.locale.preferences = { uses24HourClock: false, firstWeekday: 0 }),
  });

  expect(screen.getByRole('img', { name: /Tue 12 Jan: 11:00 PM to 7:00 AM/ })).toBeOnTheScreen();
});

test('nights after a nap lead with the difference in latency', async () => {
  const naps = [1, 2, 3].map((day) => buildSeedNap(day));
  const nights = [1, 2, 3, 4, 5, 6].map((day) =>
    buildSeedNight(`2027-01-0${day}T23:00`, 480, day <= 3 ? 21 : 15),
  );

  await renderOverview([...naps, ...nights]);

  expect(screen.getByText('You fall asleep 6 min later on these nights.')).toBeOnTheScreen();
});

test('naps after a short night lead with the difference in mood when latency is equal', async () => {
  const days = [1, 2, 3, 4, 5, 6];
  const naps = days.map((day) => buildSeedNap(day, { mood: day <= 3 ? 5 : 3 }));
  const nights = days.map((day) => buildSeedNight(`2027-01-0${day}T00:00`, day <= 3 ? 300 : 480));

  await renderOverview([...naps, ...nights]);

  expect(screen.getByText('Your mood is 2.0 higher for these naps.')).toBeOnTheScreen();
});

test("a tag's row speaks its differences and its session count", async () => {
  await renderOverview(buildTaggedNaps(['eye mask']));

  expect(
    screen.getByRole('img', { name: 'eye mask, mood +2.0, efficiency 0 pts, 3 naps' }),
  ).toBeOnTheScreen();
});

test('"Show all" opens a sheet that adds the tags after the first 5', async () => {
  const app = await renderOverview(buildTaggedNaps([...'abcdefgh']));
  expect(screen.getAllByRole('img', { name: /, mood / })).toHaveLength(5);

  await app.press('Show all 8 tags');

  expect(screen.getAllByRole('img', { name: /, mood / })).toHaveLength(8);
});

test('7 tags are all shown, with no "Show all"', async () => {
  await renderOverview(buildTaggedNaps([...'abcdefg']));

  expect(screen.getAllByRole('img', { name: /, mood / })).toHaveLength(7);
  expect(screen.queryByRole('button', { name: /^Show all/ })).toBeNull();
});

test('a 60-character tag is limited to one line in the finding, the chart and the chip', async () => {
  await renderOverview(
    buildTaggedNaps([LONG_TAG_NAME, 'tea']).map((nap, index) =>
      index === 5 ? { ...nap, tagNames: ['tea'] } : nap,
    ),
  );

  const lineLimits = screen.getAllByText(LONG_TAG_NAME).map((text) => text.props.numberOfLines);

  expect(lineLimits).toEqual([1, 1, 1]);
});

test('pairs from fewer than 20 sessions are marked as an early pattern', async () => {
  await renderOverview(buildTaggedNaps(['sofa', 'tea']));

  expect(screen.getByText('Early pattern')).toBeOnTheScreen();
});
