import { MINUTE_MS } from '../time/units';
import { createSession } from './session';
import { hasLongSleep } from './session-phase';

test.each([
  { type: 'night', asleepMin: 29, expected: false },
  { type: 'night', asleepMin: 30, expected: true },
  { type: 'nap', asleepMin: 60, expected: false },
] as const)('hasLongSleep is $expected for a $type $asleepMin min after onset', (row) => {
  const fields = { id: 'session', source: 'sensor', startedAt: 0, utcOffsetMin: 0 } as const;
  const session = createSession({ ...fields, type: row.type, onsetAt: 0 });
  expect(hasLongSleep(session, row.asleepMin * MINUTE_MS)).toBe(row.expected);
});
