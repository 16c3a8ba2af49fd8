import { editBackup, VERSION_1_BACKUP } from '../../../test/fixtures/backups';
import { completeTask } from '../incremental-task';
import { parseBackup } from './parse-backup';

function parseText(text) {
  return completeTask(parseBackup(text));
}

test('a version 1 backup opens whole', () => {
  const { format, version, ...records } = JSON.parse(VERSION_1_BACKUP);
  expect(parseText(VERSION_1_BACKUP)).toEqual(records);
});

test("a backup in the app's layout is parsed a line at a time", () => {
  const parseJson = jest.spyOn(JSON, 'parse');
  parseText(VERSION_1_BACKUP);
  const parsedTexts = parseJson.mock.calls.map(([text]) => text);
  parseJson.mockRestore();
  expect(parsedTexts.map((text) => text.includes('\n'))).toEqual([false, false, false]);
});

test.each([
  ['indented', JSON.stringify(JSON.parse(VERSION_1_BACKUP), null, 2)],
  ['minified', JSON.stringify(JSON.parse(VERSION_1_BACKUP))],
  ['saved with a byte order mark and CRLF', `\uFEFF${VERSION_1_BACKUP.replaceAll('\n', '\r\n')}`],
  ['rewrapped inside a session', VERSION_1_BACKUP.replace('1]},{', '1]},\n{')],
  ['given an unknown field', editBackup((backup) => (backup.sessions[0].score = 9))],
])('a backup that was %s has the same content', (_, text) => {
  expect(parseText(text)).toEqual(parseText(VERSION_1_BACKUP));
});

test('a backup cut off at any length is refused as cut off', () => {
  const { length } = VERSION_1_BACKUP.trimEnd();
  for (let cutLength = 40; cutLength < length; cutLength += 1) {
    expect(() => parseText(VERSION_1_BACKUP.slice(0, cutLength))).toThrow(/cut off or damaged/);
  }
});

test.each(['{"version":1,"sessions":[]}', '{ not JSON'])('%s is refused as foreign', (text) => {
  expect(() => parseText(text)).toThrow(/isn't a Nap Timer Alarm backup/);
});

test('a newer version is refused before its records are validated', () => {
  const text = '{"format":"nap-timer-alarm-backup","version":2,"nights":[]}';
  expect(() => parseText(text)).toThrow(/newer version.*Update the app/);
});

test.each([
  ['version', (backup) => delete backup.version],
  ['sessions', (backup) => delete backup.sessions],
  ['settings.soundId', (backup) => (backup.settings.soundId = 'siren')],
  ['tags[0].name', (backup) => (backup.tags[0].name = ' ')],
  ['alarms[0].hour', (backup) => (backup.alarms[0].hour = 24)],
  ['alarms[1].id', (backup) => (backup.alarms[1].id = backup.alarms[0].id)],
  ['sessions[1]', (backup) => (backup.sessions[1] = null)],
  ['sessions[1].id', (backup) => (backup.sessions[1].id = backup.sessions[0].id)],
  ['sessions[1].state', (backup) => (backup.sessions[1].state = 'asleep')],
  ['sessions[1].endedAt', (backup) => (backup.sessions[1].endedAt = null)],
  ['sessions[0].endedAt', (backup) => (backup.sessions[0].endedAt = 1)],
  ['sessions[1].mood', (backup) => (backup.sessions[1].mood = '4')],
  ['sessions[1].note', (backup) => (backup.sessions[1].note = 'z'.repeat(281))],
  ['sessions[1].tagIds', (backup) => (backup.sessions[1].tagIds = ['unknown'])],
  ['sessions[1].epochRuns', (backup) => backup.sessions[1].epochRuns[0].isStill.pop()],
])('an invalid %s is refused by its path', (path, edit) => {
  expect(() => parseText(editBackup(edit))).toThrow(`"${path}" is missing or invalid`);
});
