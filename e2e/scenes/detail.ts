import { LONG_TAG_NAME } from '../../dev/sample-data/sample-tags';
import {
  buildTrackedNap,
  buildTrackedNight,
  type SeedSessionFields,
} from '../../test/fixtures/seed-sessions';
import { buildEpochs } from '../../test/fixtures/sessions';
import type { Scene } from '../gallery/scene';

const NAP = buildTrackedNap();

function createNapScene(name: string, fields: Partial<SeedSessionFields>): Scene {
  return { name, path: '/sessions/nap', seed: { sessions: [buildTrackedNap(fields)] } };
}

export const scenes: Scene[] = [
  {
    name: 'sample',
    path: '/insights',
    now: '2027-01-12T18:00',
    seed: { sampleData: { dayCount: 8 } },
    async run(app, capture) {
      await app.press('History', 'radio');
      await app.press(/^Nap, Today/);
      await capture('nap');
      await app.press('Delete session');
      await capture('delete');
      await app.press('Cancel');
      await app.press('Back');
      await app.press(/^Night, Today/);
      await capture('night');
      await capture('night-end', { scrollTo: 'end' });
    },
  },
  {
    name: 'unknown-time',
    path: '/sessions/night',
    options: { locale: { uses24HourClock: false, firstWeekday: 0 } },
    seed: {
      sessions: [
        buildTrackedNight(
          [
            ['moving', 20],
            ['still', 100],
            ['unknown', 120],
            ['still', 90],
            ['moving', 4],
            ['still', 146],
          ],
          {
            mood: 2,
            utcOffsetMin: 120,
            tagNames: ['coffee', LONG_TAG_NAME],
            note: 'The phone restarted in the middle of the night. Bin lorry at five.',
          },
        ),
      ],
    },
    async run(app, capture) {
      await capture();
      await capture('end', { scrollTo: 'end' });
    },
  },
  {
    name: 'unconfirmed-end',
    path: '/sessions/night',
    now: '2027-01-12T18:00',
    seed: {
      sessions: [
        buildTrackedNight(
          [
            ['moving', 15],
            ['still', 450],
            ['moving', 10],
            ['still', 485],
          ],
          { isEndUnconfirmed: true },
        ),
      ],
    },
  },
  createNapScene('no-sleep', {
    onsetAt: null,
    epochs: buildEpochs(NAP.startedAt, [
      ['moving', 9],
      ['still', 3],
      ['moving', 17],
    ]),
    alarmReason: 'deadline',
    alarmFiredAt: NAP.endedAt,
  }),
  createNapScene('not-measured', {
    onsetAt: null,
    epochs: buildEpochs(NAP.startedAt, [['moving', 4]]),
    alarmReason: 'sensorTimeout',
    alarmFiredAt: NAP.endedAt,
  }),
  createNapScene('timer', { source: 'timer', onsetAt: null, epochs: undefined, mood: 5 }),
  createNapScene('manual', { epochs: undefined, mood: 3 }),
  createNapScene('imported', {
    source: 'import',
    onsetAt: null,
    importedAsleepMin: 24,
    epochs: undefined,
  }),
  { name: 'not-found', path: '/sessions/missing' },
  {
    name: 'unavailable',
    path: '/insights',
    seed: { sessions: [NAP] },
    async run(app, capture) {
      await app.press('History', 'radio');
      await app.setOptions({ databaseFault: 'unavailable' });
      await app.press(/^Nap, Today/);
      await capture('error');
      await app.press('Back');
      await app.setOptions({ databaseFault: 'stalled' });
      await app.press(/^Nap, Today/);
      await capture('loading');
    },
  },
];
