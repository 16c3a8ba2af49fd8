import Papa from 'papaparse';

import { buildCompletedSession } from '../../../test/fixtures/sessions';
import { parseSleepExport } from './parse-sleep-export';
import { formatSessionCsvRow, SESSIONS_CSV_HEADER } from './sessions-csv';

const NAP = buildCompletedSession({
  startedAt: Date.parse('2027-01-12T13:42:00-03:30'),
  onsetAt: Date.parse('2027-01-12T13:51:30-03:30'),
  endedAt: Date.parse('2027-01-12T14:12:00-03:30'),
  utcOffsetMin: -210,
  plannedSleepMin: 20,
  mood: 4,
});

function formatCsv(fields, tagNames = []) {
  return SESSIONS_CSV_HEADER + formatSessionCsvRow({ ...NAP, ...fields }, tagNames);
}

function readCells(csv) {
  return Papa.parse(csv, { header: true }).data[0];
}

test("a row has the session's local times and its metrics", () => {
  expect(readCells(formatCsv({ note: 'Sofa' }, ['coffee', 'noisy']))).toEqual({
    Type: 'nap',
    Start: '2027-01-12 13:42:00',
    'Fell asleep': '2027-01-12 13:51:30',
    Woke: '2027-01-12 14:12:00',
    End: '2027-01-12 14:12:00',
    'UTC offset': 'UTC-03:30',
    'Planned sleep (min)': '20',
    'Time to fall asleep (min)': '9.5',
    'Asleep (min)': '20.5',
    'Efficiency (%)': '68',
    'Mood (1-5)': '4',
    Tags: 'coffee, noisy',
    Note: 'Sofa',
    Source: 'manual',
  });
});

test('a null value is an empty cell', () => {
  expect(readCells(formatCsv({ mood: null, efficiency: null }))).toMatchObject({
    'Mood (1-5)': '',
    'Efficiency (%)': '',
  });
});

test.each(['=1+1', '+1 cup', '-5 °C', '@home'])('a tag or note "%s" stays text', (text) => {
  const cells = readCells(formatCsv({ note: text }, [text]));
  expect(cells).toMatchObject({ Tags: `'${text}`, Note: `'${text}` });
});

test('a formula at the start of a multi-line note stays text', () => {
  expect(readCells(formatCsv({ note: '=1+1\nmore' })).Note).toBe("'=1+1\nmore");
});

test('the export imports again with its times, values and text', () => {
  const note = '=Said "hush",\nthen 💤';
  const tagNames = ['@home', 'tea, green', '昼寝'];
  expect(parseSleepExport(formatCsv({ type: 'night', note }, tagNames))).toEqual({
    appName: 'Nap Timer Alarm',
    skippedRows: [],
    unreadableValues: [],
    sessions: [
      {
        type: 'night',
        startedAt: '2027-01-12T17:12:00.000Z',
        endedAt: '2027-01-12T17:42:00.000Z',
        utcOffsetMin: -210,
        plannedSleepMin: 20,
        latencyMin: 9.5,
        asleepMin: 20.5,
        mood: 4,
        note,
        tagNames,
      },
    ],
  });
});
