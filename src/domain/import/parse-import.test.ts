import { VERSION_1_BACKUP } from '../../../test/fixtures/backups';
import { completeTask } from '../incremental-task';
import { parseImport } from './parse-import';

const SLEEP_CYCLE_HEADER = 'Start;End;Time asleep (seconds);Time before sleep (seconds);Notes';
const NIGHT = '2026-03-04 23:00:00;2026-03-05 07:00:00';

function parseLines(...lines) {
  return completeTask(parseImport(lines.join('\n'), Date.parse('2027-01-10T12:00:00Z')));
}

test('a file that starts with a brace is read as a backup', () => {
  expect(parseLines('\uFEFF', VERSION_1_BACKUP).kind).toBe('backup');
});

test('a blank file is refused as empty', () => {
  expect(() => parseLines(' ', '')).toThrow(/file is empty/);
});

test("a row's figures give the session's metrics", () => {
  expect(parseLines(SLEEP_CYCLE_HEADER, `${NIGHT};25200;600`).sessions[0]).toMatchObject({
    state: 'completed',
    source: 'import',
    latencyMin: 10,
    asleepMin: 420,
    efficiency: 0.875,
  });
});

test('a row without figures has null metrics, not zero', () => {
  expect(parseLines(SLEEP_CYCLE_HEADER, NIGHT).sessions[0]).toMatchObject({
    latencyMin: null,
    asleepMin: null,
    efficiency: null,
  });
});

test('rows that name a tag in different cases share one tag', () => {
  const { tags, sessions } = parseLines(SLEEP_CYCLE_HEADER, `${NIGHT};;;Tea`, `${NIGHT};;;TEA`);
  expect(sessions.map(({ tagIds }) => tagIds)).toEqual([[tags[0].id], [tags[0].id]]);
});

test('a note over 280 characters is shortened and counted', () => {
  const rows = [280, 281].map((length) => `1772661600000,1772690400000,${'💤'.repeat(length)}`);
  expect(parseLines('start,stop,comment', ...rows)).toMatchObject({
    sessions: [{ note: '💤'.repeat(280) }, { note: `${'💤'.repeat(279)}…` }],
    shortenedNoteCount: 1,
  });
});
