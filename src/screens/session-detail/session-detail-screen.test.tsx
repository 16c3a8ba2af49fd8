import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildSeedSession,
  buildTrackedNap,
  buildTrackedNight,
} from '../../../test/fixtures/seed-sessions';
import { buildEpochs } from '../../../test/fixtures/sessions';
import { parseInstant } from '../../../test/parse-instant';
import { renderApp } from '../../../test/render-app';
import { DAY_MS, MINUTE_MS } from '../../domain/time/units';

const { startedAt, endedAt } = buildTrackedNap();

function openDetail(session, otherSessions = []) {
  const seed = { sessions: [session, ...otherSessions] };
  return renderApp({ path: `/sessions/${session.id}`, now: '2027-01-12T18:00', seed });
}

test('a nap shows its sleep, efficiency and times', async () => {
  await openDetail(buildTrackedNap());
  expect(screen.getByLabelText('20 min asleep, estimated')).toBeOnTheScreen();
  expect(screen.getByLabelText('Efficiency, 69%, of your time in bed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Asleep, 10:09')).toBeOnTheScreen();
});

test('latency is compared with the preceding naps', async () => {
  const precedingNaps = [1, 2, 3].map((dayCount) =>
    buildSeedSession({
      startedAt: startedAt - dayCount * DAY_MS,
      onsetAt: startedAt - dayCount * DAY_MS + 12 * MINUTE_MS,
      endedAt: endedAt - dayCount * DAY_MS,
    }),
  );
  await openDetail(buildTrackedNap(), precedingNaps);
  expect(screen.getByText('3 min faster than usual')).toBeOnTheScreen();
});

describe('a night with unknown time', () => {
  const night = buildTrackedNight([
    ['moving', 20],
    ['still', 100],
    ['unknown', 120],
    ['still', 90],
    ['moving', 4],
    ['still', 146],
  ]);

  test('leaves that time out of efficiency', async () => {
    await openDetail(night);
    expect(screen.getByLabelText(/^Efficiency, 93%/)).toBeOnTheScreen();
  });

  test('counts its awakenings', async () => {
    await openDetail(night);
    expect(screen.getByText('1 awakening, 4 min in all')).toBeOnTheScreen();
  });

  test('states its time in bed', async () => {
    await openDetail(night);
    expect(screen.getByRole('heading', { name: '8 h in bed' })).toBeOnTheScreen();
  });

  test('has a spoken summary of its chart', async () => {
    await openDetail(night);
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Movement from 23:00 to 07:00. Fell asleep at 23:20. Moving for 24 min in all. 1 awakening. No data for 2 h.',
    );
  });
});

test('a night without awakenings says so', async () => {
  await openDetail(
    buildTrackedNight([
      ['moving', 20],
      ['still', 420],
    ]),
  );
  expect(screen.getByText('No awakenings of 3 min or more')).toBeOnTheScreen();
});

test.each([
  [-20, '10:00 · Moving'],
  [5000, '10:28 · Still'],
])('dragging past the edge of the chart to x = %d reads %p', async (x, expected) => {
  await openDetail(buildTrackedNap());
  // `fireGestureHandler` would also end the drag, which clears the readout.
  act(() => getByGestureTestId('movement-chart').handlers.onUpdate({ x }));
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['No sleep detected', { epochs: buildEpochs(startedAt, [['moving', 29]]) }],
  ['Not measured', { epochs: buildEpochs(startedAt, [['moving', 5]]) }],
  ['No movement data', { epochs: [] }],
  ['Plain timer', { source: 'timer', epochs: undefined }],
  ['Added by hand', { source: 'manual', epochs: undefined }],
  ['Imported', { source: 'import', epochs: undefined }],
])('a session without onset can show %p', async (expected, fields) => {
  await openDetail(buildTrackedNap({ onsetAt: null, ...fields }));
  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

test('an alarm other than the countdown is explained', async () => {
  await openDetail(buildTrackedNap({ alarmReason: 'deadline', alarmFiredAt: endedAt }));
  expect(screen.getByText('The alarm rang at your "Wake me by" time.')).toBeOnTheScreen();
});

test('a session from another zone shows its own local times', async () => {
  await openDetail(buildTrackedNap({ utcOffsetMin: -300 }));
  expect(screen.getByLabelText('Started, 04:00')).toBeOnTheScreen();
});

test('a 60-character tag has no line limit', async () => {
  await openDetail(buildTrackedNap({ tagNames: ['w'.repeat(60)] }));
  expect(screen.getByText('w'.repeat(60))).not.toHaveProp('numberOfLines');
});

test('correcting the end of a night that ended by itself confirms it', async () => {
  const app = await openDetail(
    buildTrackedNight(
      [
        ['moving', 10],
        ['still', 950],
      ],
      { isEndUnconfirmed: true },
    ),
  );
  await app.press('Set the end time');
  await app.press(/^End time/);
  await app.pickTime('07:00');
  await app.press('Save');
  expect((await app.services.history.getDetail('night')).session).toMatchObject({
    endedAt: parseInstant('07:00'),
    isEndUnconfirmed: false,
  });
});

test('an unknown id shows the not-found state', async () => {
  await renderApp({ path: '/sessions/missing' });
  expect(screen.getByRole('heading', { name: 'Session not found' })).toBeOnTheScreen();
});

test('"Try again" loads the session after a failed read', async () => {
  const app = await renderApp({ seed: { sessions: [buildTrackedNap()] } });
  app.phone.sqlite.isUnavailable = true;
  await app.perform(() => router.navigate('/sessions/nap'));
  app.phone.sqlite.isUnavailable = false;
  await app.press('Try again');
  expect(screen.getByRole('heading', { name: 'Nap · Tue 12 Jan' })).toBeOnTheScreen();
});

test('cancelling the delete confirmation keeps the session', async () => {
  const app = await openDetail(buildTrackedNap());
  await app.press('Delete session');
  await app.press('Cancel');
  expect(await app.services.history.getDetail('nap')).not.toBeNull();
});

test('a failed delete shows a toast and stays on the session', async () => {
  const app = await openDetail(buildTrackedNap());
  await app.press('Delete session');
  app.phone.sqlite.failingWriteCount = Infinity;
  await app.press('Delete');
  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/sessions/nap');
});
