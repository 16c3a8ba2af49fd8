import { parseSleepExport } from './parse-sleep-export';

const SLEEP_CYCLE_HEADER = 'Start;End;Sleep quality;Time in bed;Wake up;Sleep Notes';
const LONG_SLEEP_CYCLE_HEADER =
  'Start;End;Mood;Time asleep (seconds);Time before sleep (seconds);Notes';
const NIGHT = '2026-03-04 23:00:00;2026-03-05 07:00:00';
const SLEEP_AS_ANDROID_HEADER = 'Id,Tz,From,To,Sched,Hours,Rating,Comment';

function parseLines(...lines) {
  return parseSleepExport(lines.join('\n'));
}

function parseSleepAsAndroid({
  zone = 'Asia/Tokyo',
  from = '22. 06. 2026 23:30',
  to = '23. 06. 2026 8:01',
  rating = '0.0',
  comment = '',
}) {
  const cells = ['1782138600000', zone, from, to, to, '8.5', rating, comment];
  return parseLines(SLEEP_AS_ANDROID_HEADER, cells.map((cell) => `"${cell}"`).join(','));
}

describe('Sleep Cycle', () => {
  test('a row becomes a session whose missing values are null', () => {
    expect(parseLines(SLEEP_CYCLE_HEADER, `${NIGHT};79%;8:00;;`)).toEqual({
      appName: 'Sleep Cycle',
      skippedRows: [],
      unreadableValues: [],
      sessions: [
        {
          type: 'night',
          startedAt: '2026-03-04T22:00:00.000Z',
          endedAt: '2026-03-05T06:00:00.000Z',
          utcOffsetMin: 60,
          plannedSleepMin: null,
          latencyMin: null,
          asleepMin: null,
          mood: null,
          note: null,
          tagNames: [],
        },
      ],
    });
  });

  test('times follow the local zone', () => {
    setTimeZone('America/New_York');
    const { sessions } = parseLines(SLEEP_CYCLE_HEADER, NIGHT);
    expect(sessions[0]).toMatchObject({
      startedAt: '2026-03-05T04:00:00.000Z',
      utcOffsetMin: -300,
    });
  });

  test.each([
    [':(', 2],
    [':|', 3],
    [':)', 4],
    ['Bad', 2],
    ['OK', 3],
    ['good', 4],
    ['Not set', null],
  ])('the mood "%s" is %s', (text, mood) => {
    expect(parseLines(LONG_SLEEP_CYCLE_HEADER, `${NIGHT};${text}`).sessions[0].mood).toBe(mood);
  });

  test('time asleep and time before sleep are converted to minutes', () => {
    const { sessions } = parseLines(LONG_SLEEP_CYCLE_HEADER, `${NIGHT};;25230.0;570.0`);
    expect(sessions[0]).toMatchObject({ asleepMin: 420.5, latencyMin: 9.5 });
  });

  test('a time asleep of zero means not measured', () => {
    const { sessions } = parseLines(LONG_SLEEP_CYCLE_HEADER, `${NIGHT};;0;0`);
    expect(sessions[0]).toMatchObject({ asleepMin: null, latencyMin: null });
  });

  test('a latency as long as the session is dropped', () => {
    const { sessions } = parseLines(LONG_SLEEP_CYCLE_HEADER, `${NIGHT};;600;28800`);
    expect(sessions[0].latencyMin).toBeNull();
  });

  test('notes become tag names, each once', () => {
    const { sessions } = parseLines(SLEEP_CYCLE_HEADER, `${NIGHT};;;;Café:Worked out:CAFÉ:`);
    expect(sessions[0].tagNames).toEqual(['Café', 'Worked out']);
  });

  test('a tag name is shortened to 60 characters', () => {
    const { sessions } = parseLines(SLEEP_CYCLE_HEADER, `${NIGHT};;;;${'a'.repeat(61)}`);
    expect(sessions[0].tagNames).toEqual([`${'a'.repeat(59)}…`]);
  });

  test('the newest layout has its own names for the start, the end and the latency', () => {
    const { sessions } = parseLines('Went to bed;Woke up;Asleep after (seconds)', `${NIGHT};600`);
    expect(sessions).toMatchObject([{ latencyMin: 10 }]);
  });
});

describe('Sleep as Android', () => {
  test("times are in the row's zone", () => {
    expect(parseSleepAsAndroid({}).sessions[0]).toMatchObject({
      startedAt: '2026-06-22T14:30:00.000Z',
      endedAt: '2026-06-22T23:01:00.000Z',
      utcOffsetMin: 540,
    });
  });

  test('a night across a daylight saving change has its true length', () => {
    const night = { zone: 'America/New_York', from: '07. 03. 2026 23:00', to: '08. 03. 2026 7:00' };
    expect(parseSleepAsAndroid(night).sessions[0]).toMatchObject({
      startedAt: '2026-03-08T04:00:00.000Z',
      endedAt: '2026-03-08T11:00:00.000Z',
      utcOffsetMin: -240,
    });
  });

  test.each([
    ['skipped', '08. 03. 2026', '2:30', '2026-03-08T07:30:00.000Z'],
    ['repeated', '01. 11. 2026', '1:30', '2026-11-01T05:30:00.000Z'],
    ['midnight', '01. 07. 2026', '0:05', '2026-07-01T04:05:00.000Z'],
  ])('a start in the %s hour resolves to one instant', (_, date, time, startedAt) => {
    const night = { zone: 'America/New_York', from: `${date} ${time}`, to: `${date} 9:00` };
    expect(parseSleepAsAndroid(night).sessions[0].startedAt).toBe(startedAt);
  });

  test('a zone can be a fixed offset', () => {
    expect(parseSleepAsAndroid({ zone: 'GMT-03:30' }).sessions[0].utcOffsetMin).toBe(-210);
  });

  test('a row in an unknown zone is skipped', () => {
    expect(parseSleepAsAndroid({ zone: 'Mars/Olympus' }).skippedRows).toEqual([
      { lineNumber: 2, reason: 'unknownTimeZone', value: 'Mars/Olympus' },
    ]);
  });

  test.each([
    ['0.0', null],
    ['0.25', 1],
    ['3.5', 4],
    ['2,25', 2],
    ['5.0', 5],
    ['9', null],
  ])('the rating %s is mood %s', (rating, mood) => {
    expect(parseSleepAsAndroid({ rating }).sessions[0].mood).toBe(mood);
  });

  test('a comment is split into a note and tags', () => {
    const { sessions } = parseSleepAsAndroid({ comment: '#home Cold, again \\n Room#2 #καφές' });
    expect(sessions[0]).toMatchObject({ note: 'Cold, again\nRoom#2', tagNames: ['home', 'καφές'] });
  });

  test('repeated headers and auxiliary rows are neither sessions nor skipped rows', () => {
    const result = parseLines(
      `${SLEEP_AS_ANDROID_HEADER},"23:40"`,
      '1.78214E+12,UTC,22. 06. 2026 23:30,23. 06. 2026 8:00,,,0,,1.5',
      ',,,,,,,,412.7',
      `${SLEEP_AS_ANDROID_HEADER},"14:10","14:20",Event`,
      '1.78214E+12,UTC,23. 06. 2026 14:00,23. 06. 2026 14:30,,,0,,1.5,2.5,LUX-1-2.0',
    );
    expect(result).toMatchObject({
      sessions: [{ type: 'night' }, { type: 'nap' }],
      skippedRows: [],
    });
  });

  test('a row with an Id and no times is skipped, not taken for auxiliary data', () => {
    expect(parseSleepAsAndroid({ from: '', to: '' }).skippedRows).toMatchObject([
      { reason: 'missingTime' },
    ]);
  });
});

describe('Plees Tracker', () => {
  test('times are epoch milliseconds', () => {
    expect(parseLines('sid,start,stop,rating', '1,1772661600250,1772690400000,4')).toMatchObject({
      appName: 'Plees Tracker',
      sessions: [
        { startedAt: '2026-03-04T22:00:00.250Z', endedAt: '2026-03-05T06:00:00.000Z', mood: 4 },
      ],
    });
  });

  test('the comment of a newer version is the note', () => {
    const { sessions } = parseLines(
      'sid,start,stop,rating,comment,wakes',
      '1,1772661600000,1772690400000,0,"Said ""hush"",\ntwice",2',
    );
    expect(sessions[0].note).toBe('Said "hush",\ntwice');
  });
});
