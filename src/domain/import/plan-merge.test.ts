import { editBackup, VERSION_1_BACKUP } from '../../../test/fixtures/backups';
import { completeTask } from '../incremental-task';
import { parseImport } from './parse-import';
import { planMerge } from './plan-merge';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const NO_DATA = { sessionIntervals: [], tags: [], alarmIds: [], settings: {} };

function planFile(text, stored = {}) {
  return planMerge(completeTask(parseImport(text, NOW)), { ...NO_DATA, ...stored }, NOW);
}

/** Each span is a start and an end time on 5 January 2027, then optional tag names. */
function createCsv(...spans) {
  const rows = spans.map(
    ([start, end, tags = '']) => `2027-01-05 ${start};2027-01-05 ${end};${tags}`,
  );
  return ['Start;End;Notes', ...rows].join('\n');
}

function createInterval(start, end) {
  const [startedAt, endedAt] = [start, end].map((time) => Date.parse(`2027-01-05T${time}`));
  return { id: `stored-${start}`, startedAt, endedAt };
}

/** The number of sessions in each class that has any. */
function countSessions({ sessions }) {
  const counts = Object.entries(sessions).map(([name, { length }]) => [name, length]);
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

describe('sessions', () => {
  test.each([
    ['13:00:00', '14:00:00', 'present'],
    ['13:00:59', '14:00:59', 'present'],
    ['13:01:00', '14:00:00', 'overlapping'],
    ['12:00:00', '13:00:01', 'overlapping'],
    ['12:00:00', '15:00:00', 'overlapping'],
    ['12:00:00', '13:00:00', 'added'],
    ['14:00:00', '15:00:00', 'added'],
  ])('beside a stored 13:00 to 14:00, a row from %s to %s is %s', (start, end, expectedClass) => {
    const sessionIntervals = [
      createInterval('18:00', '19:00'),
      createInterval('13:00', '14:00'),
      createInterval('08:00', '09:00'),
    ];
    const plan = planFile(createCsv([start, end]), { sessionIntervals });
    expect(countSessions(plan)).toEqual({ [expectedClass]: 1 });
  });

  test('a row that overlaps an earlier row is left out', () => {
    const plan = planFile(createCsv(['13:30', '15:00'], ['13:00', '14:00']));
    expect(countSessions(plan)).toEqual({ added: 1, overlapping: 1 });
  });

  test('a row that ends after the running session started is left out', () => {
    const sessionIntervals = [{ ...createInterval('13:30', '13:30'), endedAt: Infinity }];
    const plan = planFile(createCsv(['13:00', '14:00']), { sessionIntervals });
    expect(countSessions(plan)).toEqual({ overlapping: 1 });
  });

  test('a row that ends in the future is left out', () => {
    const plan = planFile('Start;End\n2027-01-10 12:00;2027-01-10 13:01');
    expect(countSessions(plan)).toEqual({ future: 1 });
  });

  test('a backup session with a stored id is present, even after its times were corrected', () => {
    const sessionIntervals = [{ ...createInterval('13:00', '14:00'), id: 'session-nap' }];
    const plan = planFile(VERSION_1_BACKUP, { sessionIntervals });
    expect(countSessions(plan)).toEqual({ added: 1, present: 1 });
  });

  test("a backup's sessions are kept when they overlap each other", () => {
    const text = editBackup(({ sessions }) => (sessions[0].endedAt = sessions[1].endedAt));
    expect(countSessions(planFile(text))).toEqual({ added: 2 });
  });
});

describe('tags', () => {
  test('a tag with a stored name is merged into the stored tag', () => {
    const plan = planFile(VERSION_1_BACKUP, { tags: [{ id: 'stored', name: 'CAFÉ' }] });
    expect(plan).toMatchObject({
      addedTags: [{ id: 'tag-unused' }],
      sessions: { added: [{ tagIds: [] }, { tagIds: ['stored'] }] },
    });
  });

  test('a tag that was renamed after the export keeps its new name', () => {
    const plan = planFile(VERSION_1_BACKUP, { tags: [{ id: 'tag-cafe', name: 'Espresso' }] });
    expect(plan).toMatchObject({
      addedTags: [{ id: 'tag-unused' }],
      sessions: { added: [{ tagIds: [] }, { tagIds: ['tag-cafe'] }] },
    });
  });

  test('the tags of a row that is left out are not added', () => {
    const plan = planFile(createCsv(['13:00', '14:00', 'Tea'], ['13:30', '15:00', 'Noise']));
    expect(plan.addedTags.map(({ name }) => name)).toEqual(['Tea']);
  });
});

describe('alarms', () => {
  function planDailyAlarm(fields) {
    const text = editBackup((backup) => (backup.alarms = [{ ...backup.alarms[0], ...fields }]));
    return planFile(text).addedAlarms[0];
  }

  test('an enabled alarm is set for its next occurrence', () => {
    expect(planDailyAlarm({}).nextOccurrenceAt).toBe(Date.parse('2027-01-11T05:30:00Z'));
  });

  test('a disabled alarm stays off', () => {
    expect(planDailyAlarm({ isEnabled: false })).toMatchObject({
      isEnabled: false,
      nextOccurrenceAt: null,
    });
  });

  test('an alarm whose date has passed is switched off', () => {
    expect(planDailyAlarm({ date: '2027-01-09', repeatDays: [] }).isEnabled).toBe(false);
  });

  test('a skipped occurrence stays skipped', () => {
    expect(planDailyAlarm({ skippedDate: '2027-01-11' })).toMatchObject({
      skippedDate: '2027-01-11',
      nextOccurrenceAt: Date.parse('2027-01-12T05:30:00Z'),
    });
  });

  test('an alarm with a stored id is present', () => {
    expect(planFile(VERSION_1_BACKUP, { alarmIds: ['alarm-daily'] })).toMatchObject({
      addedAlarms: [{ id: 'alarm-off' }],
      presentAlarmCount: 1,
    });
  });

  test('with room for one more alarm, the enabled one is added', () => {
    const alarmIds = Array.from({ length: 29 }, (_, index) => `stored-${index}`);
    const text = editBackup(({ alarms }) => alarms.reverse());
    expect(planFile(text, { alarmIds })).toMatchObject({
      addedAlarms: [{ id: 'alarm-daily' }],
      excessAlarmCount: 1,
    });
  });
});

test('a backup supplies only the settings that have not been saved here', () => {
  const { soundId, ...otherSettings } = JSON.parse(VERSION_1_BACKUP).settings;
  const plan = planFile(VERSION_1_BACKUP, { settings: { soundId: 'chimes' } });
  expect(plan.addedSettings).toEqual(otherSettings);
});
