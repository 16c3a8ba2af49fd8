import { fireEvent, screen } from '@testing-library/react-native';

import { buildCompletedSession } from '../../../test/fixtures/sessions';
import { parseInstant } from '../../../test/parse-instant';
import { renderApp, type TestApp } from '../../../test/render-app';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units';

async function pickDeadline(app: TestApp, time: string) {
  await app.press('Wake me by', 'switch');
  await app.press(/change time/);
  await app.pickTime(time);
}

async function enterCustomDuration(app: TestApp, text: string) {
  await app.press('Custom', 'radio');
  await app.fill('Minutes of sleep', text);
  await app.press('Set duration');
}

const getStartButton = () => screen.getByRole('button', { name: 'Start' });
const getSession = (app: TestApp) => app.services.runtime.getState().session;

describe('duration', () => {
  test('starts a nap of the selected preset', async () => {
    const app = await renderApp();
    await app.press('40 minutes', 'radio');
    await app.press('Start');
    expect(screen.getByText('Your 40 minutes start when you fall asleep')).toBeOnTheScreen();
  });

  test('preselects the duration of the previous nap', async () => {
    const app = await renderApp();
    await app.press('25 minutes', 'radio');
    await app.press('Start');
    await app.perform(app.services.session.cancel);
    await app.relaunch();
    expect(screen.getByRole('radio', { name: '25 minutes' })).toBeChecked();
  });

  test.each(['5', '240'])('accepts a custom duration of %s min', async (text) => {
    await enterCustomDuration(await renderApp(), text);
    expect(screen.getByRole('radio', { name: `Custom, ${text} minutes` })).toBeChecked();
  });

  test.each(['4', '241', '12.5', ''])('refuses a custom duration of "%s"', async (text) => {
    await enterCustomDuration(await renderApp(), text);
    expect(screen.getByText('Enter a whole number from 5 to 240.')).toBeOnTheScreen();
  });

  test('marks the best-rated duration', async () => {
    const sessions = [9, 10, 11].map((day) => {
      const startedAt = new Date(2027, 0, day, 13).getTime();
      const times = { startedAt, onsetAt: startedAt, endedAt: startedAt + 30 * MINUTE_MS };
      return buildCompletedSession({ ...times, plannedSleepMin: 30, mood: 5 });
    });
    await renderApp({ seed: { sessions } });
    expect(screen.getByRole('radio', { name: '30 minutes, your best nap' })).toBeOnTheScreen();
  });
});

describe('deadline', () => {
  test('acceptance check 3: a deadline 3 min away shows an error and disables Start', async () => {
    await pickDeadline(await renderApp(), '13:03');
    expect(screen.getByText('Pick a time at least 5 minutes from now.')).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  test('accepts a deadline exactly 5 min away', async () => {
    const app = await renderApp();
    await pickDeadline(app, '13:05');
    await app.press('Start');
    expect(getSession(app)?.deadlineAt).toBe(parseInstant('13:05'));
  });

  test('validates the deadline again on Start', async () => {
    const app = await renderApp();
    await pickDeadline(app, '13:05');
    await app.advance(10 * SECOND_MS);
    await app.press('Start');
    expect(screen.getByText('Pick a time at least 5 minutes from now.')).toBeOnTheScreen();
  });

  test('refuses a time that has just passed', async () => {
    await pickDeadline(await renderApp(), '12:50');
    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
  });

  test('shows the day and the time left of a deadline past midnight', async () => {
    await pickDeadline(await renderApp({ now: '2027-01-12T23:50' }), '00:20');
    expect(screen.getByText('Tomorrow 00:20, in 30 min')).toBeOnTheScreen();
  });

  test('follows the 12-hour system setting', async () => {
    const app = await renderApp({
      now: '2027-01-18T23:50',
      configure: (phone) => (phone.locale.preferences.uses24HourClock = false),
    });
    await pickDeadline(app, '00:30');
    expect(screen.getByText('Tomorrow 12:30 AM, in 40 min')).toBeOnTheScreen();
  });

  test('says how much sleep a close deadline leaves', async () => {
    await pickDeadline(await renderApp({ seed: { settings: { napDurationMin: 40 } } }), '13:35');
    expect(screen.getByText(/At most 35 min of sleep/)).toBeOnTheScreen();
  });

  test('keeps the deadline when the picker is dismissed', async () => {
    const app = await renderApp();
    await pickDeadline(app, '14:00');
    await app.press(/change time/);
    await app.perform(() => app.picker.close(null));
    expect(screen.getByText('Rings by 14:00 at the latest')).toBeOnTheScreen();
  });

  test('shows the safety cap without a deadline', async () => {
    await renderApp();
    expect(screen.getByText('Rings by 14:50 at the latest')).toBeOnTheScreen();
  });

  test('counts the default cutoff from Start', async () => {
    const app = await renderApp({ seed: { settings: { defaultDeadlineMin: 45 } } });
    await app.advanceMinutes(10);
    await app.press('Start');
    expect(getSession(app)?.deadlineAt).toBe(parseInstant('13:55'));
  });

  test('lets the user switch the default cutoff off', async () => {
    const app = await renderApp({ seed: { settings: { defaultDeadlineMin: 45 } } });
    await app.press('Wake me by', 'switch');
    await app.press('Start');
    expect(getSession(app)?.deadlineAt).toBeNull();
  });
});

describe('start', () => {
  test('runs a plain timer from Start', async () => {
    const app = await renderApp();
    await app.press('Plain timer', 'checkbox');
    await app.press('Start');
    expect(screen.getByRole('timer', { name: '20:00 left · alarm at 13:20' })).toBeOnTheScreen();
  });

  test('preselects the setup tags in Rate Session', async () => {
    const app = await renderApp({ seed: { tagNames: ['coffee'] } });
    await app.press('coffee', 'checkbox');
    await app.press('Start');
    await app.perform(app.services.session.end);
    expect(screen.getByRole('checkbox', { name: 'coffee' })).toBeChecked();
  });

  test('starts one session on a double tap', async () => {
    const app = await renderApp();
    const start = jest.spyOn(app.services.session, 'start');
    const button = getStartButton();
    await app.perform(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(start).toHaveBeenCalledTimes(1);
  });

  test('refuses a nap that cannot be saved', async () => {
    const app = await renderApp();
    app.phone.sqlite.failingWriteCount = Infinity;
    await app.press('Start');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });

  test('plays a haptic', async () => {
    const app = await renderApp();
    await app.press('Start');
    expect(app.phone.haptics.feedbacks).toEqual(['impact']);
  });
});
