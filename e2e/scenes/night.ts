import type { Scene } from '../gallery/scene';

const BEDTIME = { path: '/night', now: '2027-01-12T23:00:00' };

export const scenes: Scene[] = [
  {
    ...BEDTIME,
    name: 'setup',
    seed: { tagNames: ['workout', 'late meal', 'noisy'], settings: { isGentleWakeEnabled: true } },
    async run(app, capture) {
      await app.press('workout', 'checkbox');
      await capture();
      await capture('end', { scrollTo: 'end' });
      await app.press(/change time/);
      await capture('picker');
      await app.pickTime('23:03');
      await capture('too-soon');
      await app.press('No alarm', 'radio');
      await capture('no-alarm');
    },
  },
  {
    name: 'day-sleeper',
    path: '/night',
    now: '2027-01-12T08:10:00',
    seed: { settings: { nightWakeTime: { hour: 12, minute: 30 } } },
    options: {
      platform: 'android',
      locale: { uses24HourClock: false, firstWeekday: 0 },
      battery: { level: 0.3, isCharging: false },
    },
  },
  {
    ...BEDTIME,
    name: 'dragged',
    async run(app, capture) {
      // Unlike the raw mouse, this waits until the screen accepts touches.
      await app.find('button', /change time/).hover();
      // From the handle at 07:00, along the track to about 09:00.
      await app.page.mouse.move(327, 299);
      await app.page.mouse.down();
      await app.page.mouse.move(291, 360, { steps: 8 });
      await app.page.mouse.up();
      await capture();
    },
  },
  { ...BEDTIME, name: 'distant', seed: { settings: { nightWakeTime: { hour: 15, minute: 30 } } } },
  { ...BEDTIME, name: 'no-sensor', options: { isSensorPresent: false } },
];
