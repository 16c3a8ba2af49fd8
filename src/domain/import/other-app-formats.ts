import type { Mood } from '../sessions/session';
import type { Cell, ExportFormat } from './export-format';
import { parseAmount, parseRating } from './number-spelling';

const SLEEP_CYCLE_MOODS = new Map<string, Mood>([
  [':(', 2],
  ['bad', 2],
  [':|', 3],
  ['ok', 3],
  [':)', 4],
  ['good', 4],
]);

const HASHTAG = /(?:^|\s)#([^\s#.,;:!?]+)/g;

export const SLEEP_CYCLE_FORMAT: ExportFormat = {
  appName: 'Sleep Cycle',
  headerNames: {
    start: ['Start', 'Went to bed'],
    end: ['End', 'Woke up'],
    latency: ['Time before sleep (seconds)', 'Asleep after (seconds)'],
    asleep: ['Time asleep (seconds)'],
    mood: ['Mood', 'Wake up'],
    tags: ['Notes', 'Sleep Notes'],
  },
  requiredColumns: ['start', 'end'],
  timeEncoding: 'wallClock',
  readDetails: ({ latency, asleep, mood, tags }) => ({
    latencyMin: parseSecondsAsMin(latency),
    asleepMin: parseSecondsAsMin(asleep),
    mood: SLEEP_CYCLE_MOODS.get(mood.text.toLowerCase()) ?? null,
    tagNames: tags.text.split(/[:,]/),
  }),
};

export const SLEEP_AS_ANDROID_FORMAT: ExportFormat = {
  appName: 'Sleep as Android',
  headerNames: {
    id: ['Id'],
    start: ['From'],
    end: ['To'],
    timeZone: ['Tz'],
    mood: ['Rating'],
    note: ['Comment'],
  },
  requiredColumns: ['start', 'end'],
  timeEncoding: 'wallClock',
  isAuxiliary: ({ id, start, end }) => !id.text && !start.text && !end.text,
  readDetails: ({ mood, note }) => ({
    mood: parseRating(mood),
    // A line break is exported as a backslash and an n, between spaces.
    note: note.text.replace(HASHTAG, '').replaceAll(' \\n ', '\n'),
    tagNames: Array.from(note.text.matchAll(HASHTAG), ([, name = '']) => name),
  }),
};

export const PLEES_TRACKER_FORMAT: ExportFormat = {
  appName: 'Plees Tracker',
  headerNames: { start: ['start'], end: ['stop'], mood: ['rating'], note: ['comment'] },
  requiredColumns: ['start', 'end'],
  timeEncoding: 'epochMs',
  readDetails: ({ mood, note }) => ({ mood: parseRating(mood), note: note.text }),
};

function parseSecondsAsMin(cell: Cell): number | null {
  const seconds = parseAmount(cell);
  return seconds === null ? null : seconds / 60;
}
