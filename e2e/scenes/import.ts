import { VERSION_1_BACKUP } from '../../test/fixtures/backups';
import type { Scene } from '../gallery/scene';

const path = '/settings/import';
const BACKUP_FILE = { name: 'backup.json', text: VERSION_1_BACKUP };

const NIGHT_ROWS = Array.from(
  { length: 18 },
  (_, index) => `2026-12-${index + 10} 23:10:00;2026-12-${index + 11} 07:05:00;Good;Tea:Late meal`,
);
const UNTIDY_CSV = [
  'Start;End;Mood;Notes',
  ...NIGHT_ROWS,
  '2026-12-12 03:00:00;2026-12-12 08:00:00',
  '2026-12-30 14:00:00;2026-12-30 14:25:00;Sleepy',
  '2026-12-31 14:00:00;2026-12-31 14:00:00',
  '2027-01-02 22:00:00;2027-01-04 07:00:00',
  ...Array<string>(5).fill('#VALUE!;#VALUE!'),
].join('\n');

export const scenes: Scene[] = [
  { name: 'sources', path },
  {
    name: 'backup',
    path,
    options: { permission: 'denied' },
    async run(app, capture) {
      await app.pickFile('Choose file', BACKUP_FILE);
      await capture('preview');
      await app.setOptions({ databaseFault: 'failingWrites' });
      await app.press('Import');
      await capture('failed-save');
      await app.setOptions({ databaseFault: 'none' });
      await app.press('Import');
      await capture('permission');
      await app.press('Close');
      await capture('done');
      await app.pickFile('Choose another file', BACKUP_FILE);
      await capture('nothing-new');
    },
  },
  {
    name: 'csv',
    path,
    async run(app, capture) {
      await app.pickFile('Choose file', { name: 'sleepdata.csv', text: UNTIDY_CSV });
      await capture('preview');
      await capture('skipped', { scrollTo: 'end' });
      await app.callServices(({ imports }) => {
        // Holds the import partway.
        imports.applyImport = (_, onProgress) => new Promise(() => onProgress?.(0.62));
      });
      await app.press('Import');
      await capture('progress');
    },
  },
  {
    name: 'refused',
    path,
    async run(app, capture) {
      await app.pickFile('Choose file', { ...BACKUP_FILE, text: VERSION_1_BACKUP.slice(0, 900) });
      await capture('truncated');
      const text = 'Start;End\n03/04/2026 01:00;03/04/2026 07:00';
      await app.pickFile('Choose another file', { name: 'sleepdata.csv', text });
      await capture('ambiguous');
    },
  },
];
