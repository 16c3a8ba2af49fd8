import assert from 'node:assert/strict';

import { expectText, type Flow } from './flow';

// The clock starts at 13:42, and the default motion is that of falling asleep after 4 min.
export const sessionFlows: Flow[] = [
  {
    name: 'a first nap counts from onset, rings, is rated and shows its detail',
    seed: { settings: { hasSeenGuide: false } },
    options: { permission: 'undetermined' },
    async run(app) {
      await app.press('Start');
      await app.press('Continue');
      await expectText(app, 'Settling');

      await app.advanceMinutes(10);
      await app.press(/Show controls$/);
      await app.find('timer', '14:00 left · alarm at 14:06').waitFor();

      await app.advanceMinutes(14);
      await expectText(app, 'You slept about 20 minutes');
      await app.press('Stop');

      await app.press('Good', 'radio');
      await app.press('New tag');
      await app.fill('Tag name', 'coffee');
      await app.press('Add tag');
      await app.press('Save');
      await expectText(app, 'Felt good');
      await expectText(app, 'coffee');
      await expectText(app, '13:46');
    },
  },
  {
    name: 'a deadline rings although the user never falls asleep',
    options: { motionSource: 'moving' },
    async run(app) {
      await app.press('Wake me by', 'switch');
      await app.press(/change time/);
      await app.pickTime('13:57');
      await app.press('Start');

      await app.advanceMinutes(14);
      await expectText(app, 'Settling');
      await app.advanceMinutes(1);
      await expectText(app, 'This is the time you asked to be up by');

      await app.press('Stop');
      await app.press('Okay', 'radio');
      await app.press('Save');
      await expectText(app, /No sleep detected/);
    },
  },
  {
    name: 'a deadline 3 minutes away is refused',
    async run(app) {
      await app.press('Wake me by', 'switch');
      await app.press(/change time/);
      await app.pickTime('13:45');

      await expectText(app, /at least 5 minutes/);
      assert.equal(await app.find('button', 'Start').isDisabled(), true);
    },
  },
  {
    name: 'a nap resumes its countdown after a reload',
    async run(app) {
      await app.press('Start');
      await app.advanceMinutes(12);

      // The toast can expire before the reload has settled.
      await Promise.all([expectText(app, 'Session resumed'), app.reload()]);
      await app.find('timer', '12:00 left · alarm at 14:06').waitFor();

      await app.advanceMinutes(12);
      await expectText(app, 'Time to get up');
    },
  },
  {
    name: 'a night rings at its wake time and can be snoozed once',
    path: '/night',
    now: '2027-01-13T02:00',
    async run(app) {
      await app.press(/change time$/);
      await app.pickTime('04:00');
      await app.press('Start night');

      await app.advanceMinutes(120);
      await app.press('Snooze 5 min');
      await expectText(app, 'Snoozed');

      await app.advanceMinutes(5);
      await expectText(app, 'Your snooze is over');
      assert.equal(await app.find('button', 'Snooze 5 min').count(), 0);

      await app.press('Stop');
      await expectText(app, 'How do you feel?');
    },
  },
  {
    name: 'a denied permission shows the notice before a nap starts',
    options: { permission: 'denied' },
    async run(app) {
      await app.press('Start');
      await app.find('button', 'Open settings').waitFor();

      await app.press('Continue with the app open');
      await expectText(app, 'Settling');
    },
  },
  {
    name: 'the placement test feels a turn',
    path: '/settings',
    async run(app) {
      await app.press(/^Test placement/);
      await app.press('Start test');

      await app.advanceMinutes(1);
      await expectText(app, 'Your phone felt that');
    },
  },
];
