import assert from 'node:assert/strict';

import type { Flow } from './flow';

export const alarmFlows: Flow[] = [
  {
    name: 'a labelled alarm for tomorrow rings once and turns off',
    path: '/alarms',
    now: '2027-01-12T23:00',
    async run(app) {
      await app.press('Add alarm');
      await app.fill('Hour', '07');
      await app.fill('Minute', '00');
      await app.press(/^More/);
      await app.fill('Label', 'Gym');
      await app.press(/^Date/);
      await app.pickDate('2027-01-13');
      await app.press('Save');
      await app.find('button', '07:00, Gym, Tomorrow').waitFor();

      await app.advanceMinutes(8 * 60);
      await app.find('heading', 'Gym').waitFor();
      await app.press('Stop');

      assert.equal(await app.find('switch', '07:00, Gym').isChecked(), false);
    },
  },
];
