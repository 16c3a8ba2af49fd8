import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import type { AppDriver } from '../support/app-driver';
import { expectText, type Flow, openHistory } from './flow';

const SLEEP_CYCLE_CSV = [
  'Start;End;Sleep quality;Time in bed;Wake up;Sleep Notes;Heart rate;Activity (steps)',
  '2027-01-05 23:10:00;2027-01-06 07:05:00;81%;7:55;:);Tea;;0',
  '2027-01-06 22:45:00;2027-01-07 06:30:00;74%;7:45;:|;;;0',
  '2027-01-07 23:30:00;2027-01-08 07:00:00;90%;7:30;:);Tea;;0',
].join('\n');

/** Exports a backup from Settings, and returns the downloaded file. */
async function downloadBackup(app: AppDriver): Promise<{ name: string; text: string }> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.press(/^Export backup/),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

export const dataFlows: Flow[] = [
  {
    name: 'deleting a session removes it from History and from the Insights totals',
    path: '/insights',
    seed: { sampleData: { dayCount: 7 } },
    async run(app) {
      await expectText(app, 'Based on 7 naps and 7 nights');

      await app.press('History', 'radio');
      await app.press(/^Night, Today/);
      await app.press('Delete session');
      await app.press('Delete');
      await app.find('button', /^Night, Yesterday/).waitFor();
      assert.equal(await app.find('button', /^Night, Today/).count(), 0);

      await app.press('Overview', 'radio');
      await expectText(app, 'Based on 7 naps and 6 nights');
    },
  },
  {
    name: 'a backup restores everything after "Delete all data"',
    path: '/settings',
    seed: {
      sampleData: { dayCount: 3 },
      alarms: [{ hour: 6, minute: 30, label: 'Early shift', repeatDays: [1, 2, 3] }],
    },
    async run(app) {
      const backup = await downloadBackup(app);
      await app.press('Delete all data');
      await app.press('Delete all');

      await app.press(/^Import/);
      await app.pickFile('Choose file', backup);
      await app.press('Import');
      await expectText(app, '6 sessions added');
      await app.press('Done');

      // The clock is frozen, so equal data gives an equal file.
      assert.deepEqual(await downloadBackup(app), backup);
    },
  },
  {
    name: 'nights imported from a CSV file appear in History',
    async run(app) {
      await app.press('Settings');
      await app.press(/^Import/);
      await app.pickFile('Choose file', { name: 'sleepdata.csv', text: SLEEP_CYCLE_CSV });
      await app.press('Import');
      await expectText(app, '3 sessions added');

      await app.press('Done');
      await app.press('Back');
      await openHistory(app);
      await app
        .find('button', /^Night, /)
        .nth(2)
        .waitFor();
    },
  },
];
