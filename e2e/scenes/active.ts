import { SECOND_MS } from '../../src/domain/time/units';
import type { Scene } from '../gallery/scene';
import type { AppDriver } from '../support/app-driver';

const TWELVE_HOUR_LOCALE = { uses24HourClock: false, firstWeekday: 0 };

/** Advances the clock, restores the faded controls, and fills the indicator. */
async function showControlsAfter(app: AppDriver, minutes: number): Promise<void> {
  await app.advanceMinutes(minutes);
  await app.press(/Show controls/);
  await app.advance(12 * SECOND_MS);
}

export const scenes: Scene[] = [
  {
    name: 'nap',
    seed: { settings: { defaultDeadlineMin: 48 } },
    options: { motionSource: 'moving' },
    async run(app, capture) {
      await app.press('Start');
      await app.advanceMinutes(4);
      await app.setOptions({ motionSource: 'still' });
      await showControlsAfter(app, 2);
      await app.setOptions({ motionSource: 'moving' });
      await app.advance(2 * SECOND_MS);
      await capture('settling');
      await app.press('Cancel');
      await capture('cancel');
      await app.press('Keep sleeping');
      await app.setOptions({ motionSource: 'still' });
      await showControlsAfter(app, 6);
      await capture('asleep');
      await app.press('End nap');
      await capture('end');
      await app.press('Keep sleeping');
      await app.reload();
      await capture('resumed');
      await app.callControl('hideToast');
      await app.advanceMinutes(1);
      await capture('faded');
    },
  },
  {
    name: 'night',
    path: '/night',
    now: '2027-01-12T23:00:00',
    seed: { settings: { nightWakeTime: { hour: 0, minute: 30 } } },
    options: { motionSource: 'still', locale: TWELVE_HOUR_LOCALE },
    async run(app, capture) {
      await app.press('Start night');
      await capture('settling');
      await showControlsAfter(app, 40);
      await capture('asleep');
      await app.press("I'm awake");
      await capture('awake');
      await app.press('Keep my sleep');
      await app.advanceMinutes(1);
      await capture('faded');
      await app.advanceMinutes(49);
      await app.press('Snooze 5 min');
      await capture('snoozed');
    },
  },
  {
    name: 'no-alarm',
    path: '/night',
    options: { isSensorPresent: false },
    async run(app, capture) {
      await app.press('No alarm', 'radio');
      await app.press('Start night');
      await showControlsAfter(app, 75);
      await capture();
    },
  },
  {
    name: 'timer',
    options: { isSensorPresent: false, permission: 'denied' },
    async run(app, capture) {
      await app.press('Start');
      await app.press('Continue with the app open');
      await app.advance(10 * SECOND_MS);
      await capture();
    },
  },
];
