import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { MOVING, NO_SAMPLES } from '../../../dev/fakes/motion-sources';
import { renderApp } from '../../../test/render-app';
import { SECOND_MS } from '../../domain/time/units';

const LECTURE = { hour: 13, minute: 10, label: 'Lecture' };

async function ringNight() {
  const settings = { nightWakeTime: { hour: 13, minute: 10 } };
  const app = await renderApp({ path: '/night', seed: { settings } });
  await app.press('Start night');
  await app.advanceMinutes(10);
  return app;
}

async function ringNapWithAlarm() {
  const app = await renderApp({
    seed: { alarms: [LECTURE], settings: { defaultDeadlineMin: 10 } },
  });
  app.phone.motionSensor.source = MOVING;
  await app.press('Start');
  await app.advanceMinutes(10);
  return app;
}

const querySnoozeButton = () => screen.queryByRole('button', { name: 'Snooze 5 min' });

test('a nap offers no snooze', async () => {
  const app = await ringNapWithAlarm();
  expect(app.getPathname()).toBe('/ringing');
  expect(querySnoozeButton()).toBeNull();
});

test('a nap whose samples stopped explains its fallback alarm', async () => {
  const app = await renderApp();
  app.phone.motionSensor.source = NO_SAMPLES;
  await app.press('Start');
  await app.advanceMinutes(35);
  expect(screen.getByText('Tracking stopped, so this is your backup alarm')).toBeOnTheScreen();
});

test('a snoozed night counts down 5 min', async () => {
  const app = await ringNight();
  await app.press('Snooze 5 min');
  expect(screen.getByRole('timer', { name: '5:00 left · alarm at 13:15' })).toBeOnTheScreen();
});

test('a night reports the time in bed, which includes its awakenings', async () => {
  await ringNight();
  expect(screen.getByText('You were in bed for 10 minutes')).toBeOnTheScreen();
});

test('a snoozed night cannot be cancelled', async () => {
  const app = await ringNight();
  await app.press('Snooze 5 min');
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('a night offers no second snooze', async () => {
  const app = await ringNight();
  await app.press('Snooze 5 min');
  await app.advanceMinutes(5);
  expect(screen.getByText('Your snooze is over')).toBeOnTheScreen();
  expect(querySnoozeButton()).toBeNull();
});

test('a regular alarm shows its label', async () => {
  const app = await renderApp({ seed: { alarms: [LECTURE] } });
  await app.advanceMinutes(10);
  expect(screen.getByRole('heading', { name: 'Lecture' })).toBeOnTheScreen();
});

test('alarms due in the same minute are each named', async () => {
  await ringNapWithAlarm();
  expect(screen.getByRole('heading', { name: 'Nap · Lecture' })).toBeOnTheScreen();
});

test('one Stop ends alarms due in the same minute and opens Rate Session', async () => {
  const app = await ringNapWithAlarm();
  await app.press('Stop');
  expect(screen.getByRole('heading', { name: 'How do you feel?' })).toBeOnTheScreen();
});

test('a regular alarm says that the session is still running', async () => {
  const app = await renderApp({ seed: { alarms: [LECTURE] } });
  await app.press('Start');
  await app.advanceMinutes(10);
  expect(screen.getByText('Your nap is still running')).toBeOnTheScreen();
});

test('a ringing alarm dismisses the keyboard', async () => {
  const app = await renderApp({ seed: { alarms: [LECTURE] } });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await app.advanceMinutes(10);
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('stopping a regular alarm returns to the running session, still faded', async () => {
  const app = await renderApp({ seed: { alarms: [LECTURE] } });
  await app.press('Start');
  await app.advanceMinutes(10);
  await app.press('Stop');
  expect(screen.getByRole('button', { name: /^Asleep.*Show controls/ })).toBeOnTheScreen();
});

test('the test alarm is named as such', async () => {
  const app = await renderApp();
  await app.perform(app.services.ringing.startTestAlarm);
  await app.advance(10 * SECOND_MS);
  expect(screen.getByRole('heading', { name: 'Test alarm' })).toBeOnTheScreen();
});
