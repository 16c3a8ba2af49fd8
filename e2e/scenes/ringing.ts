import type { Scene } from '../gallery/scene';

const LONG_LABEL = 'Take the children to the swimming lesson';

export const scenes: Scene[] = [
  {
    name: 'nap',
    options: { motionSource: 'still' },
    async run(app, capture) {
      await app.press('Start');
      await app.advanceMinutes(20);
      await capture();
    },
  },
  {
    name: 'night-with-alarms',
    path: '/night',
    now: '2027-01-13T00:20:00',
    seed: {
      settings: { nightWakeTime: { hour: 0, minute: 30 } },
      alarms: [
        { hour: 0, minute: 30, label: LONG_LABEL },
        { hour: 0, minute: 30, label: 'Gym' },
      ],
    },
    options: { motionSource: 'still', locale: { uses24HourClock: false, firstWeekday: 0 } },
    async run(app, capture) {
      await app.press('Start night');
      await app.advanceMinutes(10);
      await capture();
    },
  },
  {
    name: 'alarm',
    seed: { alarms: [{ hour: 13, minute: 45, label: 'Lecture' }] },
    async run(app, capture) {
      await app.advanceMinutes(3);
      await capture();
    },
  },
  {
    name: 'during-nap',
    seed: { alarms: [{ hour: 13, minute: 45, label: 'Lecture' }] },
    options: { motionSource: 'noSamples' },
    async run(app, capture) {
      await app.press('Start');
      await app.advanceMinutes(3);
      await capture();
      await app.press('Stop');
      await app.advanceMinutes(32);
      await capture('backup');
    },
  },
  {
    name: 'test-alarm',
    async run(app, capture) {
      await app.callServices((services) => services.ringing.startTestAlarm());
      await app.advanceMinutes(1);
      await capture();
    },
  },
];
