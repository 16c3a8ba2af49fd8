import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  buildSeedSession,
  buildTrackedNap,
  buildTrackedNight,
} from '../../../test/fixtures/seed-sessions';
import { renderApp } from '../../../test/render-app';
import { HOUR_MS } from '../../domain/time/units';

const SESSIONS = [
  buildTrackedNap({ mood: 4, tagNames: ['coffee'] }),
  buildTrackedNight([
    ['moving', 20],
    ['still', 432],
  ]),
  buildSeedSession({
    startedAt: Date.parse('2027-01-11T15:00'),
    endedAt: Date.parse('2027-01-11T15:30'),
    mood: 2,
  }),
];

const TODAY_NAP = 'Nap, Today, 10:00, 20 min, coffee, Felt good';
const NIGHT = 'Night, Today, 23:00 – 06:32, 7 h 12 min';
const YESTERDAY_NAP = 'Nap, Yesterday, 15:00, 30 min in bed, Felt groggy';

async function openHistory(seed = { sessions: SESSIONS }) {
  const app = await renderApp({ path: '/insights', seed });
  await app.press('History', 'radio');
  return app;
}

function listRowNames() {
  const rows = screen.queryAllByRole('button', { name: /^(Nap|Night), / });
  return rows.map((row) => row.props.accessibilityLabel);
}

test('sessions are listed newest first', async () => {
  await openHistory();
  expect(listRowNames()).toEqual([TODAY_NAP, NIGHT, YESTERDAY_NAP]);
});

test('each day has one heading', async () => {
  await openHistory();
  const headings = screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ });
  expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Yesterday']);
});

test('a session from another zone keeps its local day and time', async () => {
  const { startedAt } = buildTrackedNap();
  await openHistory({
    sessions: [buildSeedSession({ startedAt, endedAt: startedAt + HOUR_MS, utcOffsetMin: -660 })],
  });
  expect(listRowNames()).toEqual(['Nap, Yesterday, 22:00, 1 h in bed']);
});

test('the type filter lists only that type', async () => {
  const app = await openHistory();
  await app.press('Nights', 'radio');
  expect(listRowNames()).toEqual([NIGHT]);
});

describe('the tag filter', () => {
  let app;

  beforeEach(async () => {
    app = await openHistory();
    await app.press('Filter by tag, Any tag');
    await app.press('coffee', 'radio');
  });

  test('lists only sessions with that tag', () => {
    expect(listRowNames()).toEqual([TODAY_NAP]);
  });

  test('is dropped when the tag is deleted', async () => {
    await app.perform(() => app.services.tags.deleteTag('tag-coffee'));
    expect(listRowNames()).toHaveLength(3);
  });

  test('offers to show all sessions when nothing matches', async () => {
    await app.press('Nights', 'radio');
    await app.press('Show all sessions');
    expect(listRowNames()).toHaveLength(3);
  });
});

test('"Rate" opens Rate Session for an unrated session', async () => {
  const app = await openHistory();
  await app.press(/^Rate the /);
  expect(app.getPathname()).toBe('/rate/night');
});

test('reaching the end of the list loads the next page', async () => {
  const app = await openHistory({ sampleData: { dayCount: 40, epochDayCount: 0 } });
  await app.perform(() => fireEvent(screen.getByLabelText('Sessions'), 'endReached'));
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(60);
});

test('a failed next page can be loaded again', async () => {
  const app = await openHistory({ sampleData: { dayCount: 40, epochDayCount: 0 } });
  app.phone.sqlite.isUnavailable = true;
  await app.perform(() => fireEvent(screen.getByLabelText('Sessions'), 'endReached'));
  app.phone.sqlite.isUnavailable = false;
  await app.press("Couldn't load more. Try again");
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(60);
});

test('"Try again" loads the sessions after a failed read', async () => {
  const app = await renderApp({ path: '/insights', seed: { sessions: SESSIONS } });
  app.phone.sqlite.isUnavailable = true;
  await app.press('History', 'radio');
  app.phone.sqlite.isUnavailable = false;
  await app.press('Try again');
  expect(listRowNames()).toHaveLength(3);
});

test('"+" opens the form that adds a session', async () => {
  const app = await openHistory();
  await app.press('Add a session');
  expect(app.getPathname()).toBe('/sessions/new');
});

test('the empty state leads to the Nap tab', async () => {
  const app = await openHistory({});
  expect(screen.getByText('No sessions yet — start your first nap.')).toBeOnTheScreen();
  await app.press('Start a nap');
  expect(app.getPathname()).toBe('/');
});

test('a session added by hand is listed on return', async () => {
  const app = await openHistory({});
  await app.press('Add a past session');
  await app.press('Save');
  await app.press('Back');
  expect(listRowNames()).toEqual(['Nap, Today, 12:30, 30 min in bed']);
});

test('acceptance check 10: a deleted session leaves History and the Insights totals', async () => {
  const app = await renderApp({ path: '/insights', seed: { sessions: SESSIONS } });
  expect(screen.getByText('Based on 2 naps and 1 night')).toBeOnTheScreen();
  await app.press('History', 'radio');
  await app.press(TODAY_NAP);
  await app.press('Delete session');
  await app.press('Delete');

  expect(listRowNames()).toEqual([NIGHT, YESTERDAY_NAP]);
  await app.press('Overview', 'radio');
  expect(screen.getByText('Based on 1 nap and 1 night')).toBeOnTheScreen();
});
