import type { Scene } from '../gallery/scene';

const LONG_TAG_NAME = 'after a double shift at the hospital with no break for lunch';
const TWELVE_HOUR_LOCALE = { uses24HourClock: false, firstWeekday: 0 };

export const scenes: Scene[] = [
  { name: 'empty', options: { platform: 'android' } },
  {
    name: 'deadline',
    seed: { tagNames: ['coffee', 'sofa', LONG_TAG_NAME] },
    async run(app, capture) {
      await app.press('coffee', 'checkbox');
      await app.press('Wake me by', 'switch');
      await capture();
      await capture('end', { scrollTo: 'end' });
      await app.press(/change time/);
      await capture('picker');
      await app.pickTime('13:45');
      await capture('too-soon', { scrollTo: app.findText(/at least 5 minutes/) });
    },
  },
  {
    name: 'midnight',
    now: '2027-01-12T23:55:00',
    seed: { settings: { napDurationMin: 40, defaultDeadlineMin: 35 } },
    options: { locale: TWELVE_HOUR_LOCALE, battery: { level: 0.1, isCharging: false } },
    run: (app, capture) => capture('', { scrollTo: app.findText(/^Tomorrow 12:30/) }),
  },
  {
    name: 'month',
    seed: { sampleData: { dayCount: 30 } },
    options: { platform: 'android', restrictions: ['inexactAlarms'] },
  },
  {
    name: 'custom',
    async run(app, capture) {
      await app.press('Custom', 'radio');
      await app.fill('Minutes of sleep', '300');
      await app.press('Set duration');
      await capture('error');
      await app.fill('Minutes of sleep', '120');
      await app.press('Set duration');
      await app.press('Plain timer', 'checkbox');
      await capture('plain-timer');
    },
  },
  {
    name: 'other-alarm',
    seed: { alarms: [{ hour: 14, minute: 15 }], settings: { isQuietWakeEnabled: true } },
    options: { locale: TWELVE_HOUR_LOCALE },
  },
  { name: 'no-sensor', options: { isSensorPresent: false } },
  {
    name: 'refused',
    options: { permission: 'denied' },
    async run(app, capture) {
      await app.press('Start');
      await capture('permission');
      await app.setOptions({ databaseFault: 'failingWrites' });
      await app.press('Continue with the app open');
      await capture('failed-save');
    },
  },
];
