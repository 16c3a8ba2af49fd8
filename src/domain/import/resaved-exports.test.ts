import { parseSleepExport } from './parse-sleep-export';

const ORIGINAL = [
  'Start;End;Mood;Time asleep (seconds);Notes',
  '2026-03-04 22:15:00;2026-03-05 07:30:00;Good;25230.5;Tea',
  '2026-03-14 00:50:00;2026-03-14 12:05:00;Bad;30000.0;',
  '',
].join('\n');

function respellDates(spellDate) {
  return ORIGINAL.replace(/(\d{4})-(\d\d)-(\d\d)/g, (_, year, month, day) =>
    spellDate({ year, month, day }),
  );
}

function parsePleesStart(start) {
  return parseSleepExport(`sid;start;stop\n1;${start};1772690400000`).sessions[0].startedAt;
}

test.each([
  ['CRLF line ends', ORIGINAL.replaceAll('\n', '\r\n')],
  ['CR line ends', ORIGINAL.replaceAll('\n', '\r')],
  ['mixed line ends', ORIGINAL.replace('\n', '\r\n')],
  ['commas', ORIGINAL.replaceAll(';', ',')],
  ['tabs', ORIGINAL.replaceAll(';', '\t')],
  ['spaces after separators', ORIGINAL.replaceAll(';', '; ')],
  ['quoted cells', ORIGINAL.replace(/[^;\n]+/g, '"$&"')],
  ['an upper-case header', ORIGINAL.replace(/.*/, (header) => header.toUpperCase())],
  ['a byte order mark', `\uFEFF${ORIGINAL}`],
  ['blank rows', ORIGINAL.replaceAll('\n', '\n\n;;;;\n  \n')],
  ['a title row', `My sleep, March, 2026\n\n${ORIGINAL}`],
  ['reversed columns', ORIGINAL.replace(/.+/g, (line) => line.split(';').reverse().join(';'))],
  ['decimal commas', ORIGINAL.replaceAll('.', ',')],
  ['thousands commas', ORIGINAL.replace('25230.5', '25,230.5')],
  ['thousands points', ORIGINAL.replace('25230.5', '25.230,5')],
  ['thousands spaces', ORIGINAL.replace('25230.5', '25\u00A0230,5')],
  ['a T before each time', ORIGINAL.replace(/ (?=\d\d:)/g, 'T')],
  ['no seconds', ORIGINAL.replaceAll(':00;', ';')],
  ['day-first dates', respellDates(({ year, month, day }) => `${day}/${month}/${year}`)],
  ['month-first dates', respellDates(({ month, day }) => `${Number(month)}/${Number(day)}/26`)],
  ['dotted dates', respellDates(({ year, month, day }) => `${day}.${month}.${year}`)],
  ['year-first slashes', respellDates(({ year, month, day }) => `${year}/${month}/${day}`)],
  ['month names after the day', respellDates(({ day }) => `${day}-Mar-26`)],
  ['month names before the day', respellDates(({ year, day }) => `March ${day}, ${year}`)],
  [
    '12-hour times',
    ORIGINAL.replace('22:15:00', '10:15 PM')
      .replace('00:50:00', '12:50:00 AM')
      .replace('12:05:00', '12:05\u202Fp.m.'),
  ],
  ['serial dates', ORIGINAL.replace('2026-03-04 22:15:00', '46085,9270833333')],
])('a file saved with %s gives the same result', (_, text) => {
  expect(parseSleepExport(text)).toEqual(parseSleepExport(ORIGINAL));
});

test('dates that read both ways are refused with the line, the value and the cause', () => {
  expect(() => parseSleepExport('Start;End\n03/04/2026 01:00;03/04/2026 07:00')).toThrow(
    '"03/04/2026 01:00" on line 2 is ambiguous: either the day or the month could come first',
  );
});

test('a date whose day equals its month is not ambiguous', () => {
  expect(parseSleepExport('Start;End\n4/4/2026 1:00;4/4/2026 7:00').sessions).toHaveLength(1);
});

test('dates in both orders are refused', () => {
  const text = 'Start;End\n13/04/2026 01:00;13/04/2026 07:00\n04/14/2026 01:00;04/14/2026 07:00';
  expect(() => parseSleepExport(text)).toThrow(/line 2 has the day first.*line 3 has the month/);
});

test('a number whose mark reads both ways is refused', () => {
  expect(() => parseSleepExport(ORIGINAL.replace('25230.5', '25,230'))).toThrow(
    '"25,230" on line 2 is ambiguous',
  );
});

test.each(['1.772.661.600.250', '1,772,661,600,250', '1772661600250.0', '1.77266160025E+12'])(
  'the timestamp %s keeps its value',
  (start) => {
    expect(parsePleesStart(start)).toBe('2026-03-04T22:00:00.250Z');
  },
);

test('a timestamp that a spreadsheet has rounded is refused', () => {
  expect(() => parsePleesStart('1.77266E+12')).toThrow('"1.77266E+12" on line 2 was rounded');
});
