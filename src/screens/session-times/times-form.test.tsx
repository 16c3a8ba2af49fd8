import { screen } from '@testing-library/react-native';

import { buildSeedSession, buildTrackedNap } from '../../../test/fixtures/seed-sessions';
import { renderApp } from '../../../test/render-app';

async function setTime(app, name, time) {
  await app.press(new RegExp(`^${name}, `));
  await app.pickTime(time);
}

async function openCorrection(start, end, fields = {}) {
  const session = buildSeedSession({
    id: 'night',
    type: 'night',
    startedAt: Date.parse(start),
    endedAt: Date.parse(end),
    ...fields,
  });
  const app = await renderApp({
    path: '/sessions/night',
    now: '2027-08-01T12:00',
    seed: { sessions: [session] },
  });
  await app.press('Edit times');
  return app;
}

describe('correcting a session', () => {
  test('moves a start across midnight', async () => {
    const app = await openCorrection('2027-07-28T22:30', '2027-07-29T07:30');
    await setTime(app, 'Start time', '02:30');
    expect(screen.getByRole('button', { name: 'Start date, Thu 29 Jul' })).toBeOnTheScreen();
    await app.press('Save');
    expect(screen.getByLabelText('5 h in bed')).toBeOnTheScreen();
  });

  test('counts elapsed time in a night during which daylight saving starts', async () => {
    const app = await openCorrection('2027-03-27T23:00', '2027-03-28T07:00');
    await setTime(app, 'Start time', '22:00');
    await app.press('Save');
    expect(screen.getByLabelText('Started, 22:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('8 h in bed')).toBeOnTheScreen();
  });

  test('asks before Back discards a changed time', async () => {
    const app = await openCorrection('2027-07-28T22:30', '2027-07-29T07:30');
    await setTime(app, 'Start time', '23:00');
    await app.press('Back');
    expect(screen.getByRole('heading', { name: 'Discard these times?' })).toBeOnTheScreen();
  });

  test('closes on Back when nothing changed', async () => {
    const app = await openCorrection('2027-07-28T22:30', '2027-07-29T07:30');
    await app.press('Back');
    expect(app.getPathname()).toBe('/sessions/night');
  });

  describe('from another zone', () => {
    const openNewYorkNight = () =>
      openCorrection('2027-07-28T22:30-04:00', '2027-07-29T07:30-04:00', { utcOffsetMin: -240 });

    test("opens the picker at the session's own clock time", async () => {
      const app = await openNewYorkNight();
      await app.press(/^Start time/);
      expect(app.picker.getOptions().value).toEqual(new Date('2027-07-28T22:30'));
    });

    test("reads a picked time in the session's own zone", async () => {
      const app = await openNewYorkNight();
      await setTime(app, 'Start time', '23:30');
      await app.press('Save');
      const { session } = await app.services.history.getDetail('night');
      expect(session.startedAt).toBe(Date.parse('2027-07-28T23:30-04:00'));
    });
  });
});

describe('adding a session', () => {
  test('leads to its detail, with metrics from the entered times', async () => {
    const app = await renderApp({ path: '/sessions/new' });
    await app.press('Night', 'radio');
    await app.press('Fell asleep', 'switch');
    await setTime(app, 'Fell asleep at', '23:48');
    await app.press('Save');
    expect(screen.getByLabelText('7 h 12 min asleep, estimated')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Efficiency, 90%/)).toBeOnTheScreen();
  });

  test('moves the whole session with its start date', async () => {
    const app = await renderApp({ path: '/sessions/new' });
    await app.press(/^Start date/);
    await app.pickDate('2027-01-05');
    await app.press('Save');
    expect(screen.getByRole('heading', { name: 'Nap · Tue 5 Jan' })).toBeOnTheScreen();
  });

  test('keeps picked times when the type changes', async () => {
    const app = await renderApp({ path: '/sessions/new' });
    await setTime(app, 'Start time', '06:00');
    await app.press('Night', 'radio');
    expect(screen.getByRole('button', { name: 'Start time, 06:00' })).toBeOnTheScreen();
  });

  test.each([
    ['13:30', "The end can't be in the future."],
    ['12:00', 'The end must be after the start.'],
  ])('with an end at %s shows %p and disables Save', async (time, expected) => {
    const app = await renderApp({ path: '/sessions/new' });
    await setTime(app, 'End time', time);
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  describe('over another session', () => {
    let app;

    beforeEach(async () => {
      app = await renderApp({ path: '/sessions/new', seed: { sessions: [buildTrackedNap()] } });
      await setTime(app, 'Start time', '10:15');
      await app.press('Save');
    });

    test('names that session', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(
        'Overlaps your nap of Tue 12 Jan, 10:00–10:29.',
      );
    });

    test('clears the error when a time changes', async () => {
      await setTime(app, 'Start time', '10:30');
      expect(screen.queryByRole('alert')).toBeNull();
    });
  });
});
