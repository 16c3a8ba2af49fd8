import { parseSleepExport } from './parse-sleep-export';

const NIGHT = '2026-03-04 23:00:00;2026-03-05 07:00:00';

function parseLines(...lines) {
  return parseSleepExport(lines.join('\n'));
}

test.each([
  ['15:59:59', 'nap'],
  ['16:00:00', 'night'],
])('a session from 13:00 to %s is a %s', (endTime, type) => {
  const { sessions } = parseLines('Start;End', `2026-03-04 13:00:00;2026-03-04 ${endTime}`);
  expect(sessions[0].type).toBe(type);
});

test('a session of exactly 24 h is kept', () => {
  expect(parseLines('Start;End', '2026-03-04 13:00;2026-03-05 13:00').sessions).toHaveLength(1);
});

test.each([
  ['2026-03-05 13:00:01', 'tooLong'],
  ['2026-03-04 13:00:00', 'endNotAfterStart'],
  ['2026-03-04 12:00:00', 'endNotAfterStart'],
  ['2026-02-30 14:00:00', 'unreadableTime'],
  ['2026-03-04 13:75:00', 'unreadableTime'],
  ['2026-03-05', 'unreadableTime'],
  ['1970-01-01 00:00:00', 'unreadableTime'],
  ['#VALUE!', 'unreadableTime'],
  ['', 'missingTime'],
])('a row that ends at "%s" is skipped as %s', (value, reason) => {
  expect(parseLines('Start;End', `2026-03-04 13:00:00;${value}`)).toMatchObject({
    sessions: [],
    skippedRows: [{ lineNumber: 2, reason, value }],
  });
});

test('a line number counts blank lines and line breaks inside cells', () => {
  const { skippedRows } = parseLines('', 'Start;End;Notes', `${NIGHT};"a\nb"`, '', 'x;y');
  expect(skippedRows[0].lineNumber).toBe(6);
});

test('each row of a long file is accounted for', () => {
  const rows = Array.from({ length: 1001 }, (_, index) => (index % 7 === 0 ? 'x;y' : NIGHT));
  const { sessions, skippedRows } = parseLines('Start;End', ...rows);
  expect([sessions.length, skippedRows.length, skippedRows.at(-1).lineNumber]).toEqual([
    858, 143, 996,
  ]);
});

test('a file with no known header is refused', () => {
  expect(() => parseLines('Name,Amount', 'Rent,900')).toThrow(/no columns for start and end/);
});

test('a file that ends inside a quoted cell is refused', () => {
  expect(() => parseLines('Start;End;Notes', NIGHT, `${NIGHT};"Drank`)).toThrow(
    /quotation mark on line 3/,
  );
});

test('a file of over 50,000 rows is refused', () => {
  expect(() => parseSleepExport(`Start;End\n${'x\n'.repeat(50_001)}`)).toThrow(/50,000 rows/);
});

test('cells with line breaks stay whole throughout a long file', () => {
  const rows = Array(5000).fill(`${NIGHT};"Tea\n:\nSofa"`);
  const { sessions, skippedRows } = parseLines('Start;End;Notes', ...rows, 'x;y');
  expect(sessions.map(({ tagNames }) => tagNames)).toEqual(Array(5000).fill(['Tea', 'Sofa']));
  expect(skippedRows).toMatchObject([{ lineNumber: 15_002 }]);
});

test('an optional value that cannot be read is null and is reported with its line', () => {
  expect(parseLines('Start;End;Time asleep (seconds);Mood', `${NIGHT};7:10:00;Gut`)).toMatchObject({
    sessions: [{ asleepMin: null, mood: null }],
    unreadableValues: [
      { lineNumber: 2, value: '7:10:00' },
      { lineNumber: 2, value: 'Gut' },
    ],
  });
});

test.each(['', '0', '0.0', '—', 'Not set'])('"%s" is no value, not an unreadable one', (text) => {
  expect(parseLines('Start;End;Mood', `${NIGHT};${text}`).unreadableValues).toEqual([]);
});
