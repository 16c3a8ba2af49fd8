import { createAlarmDraft } from './alarm-draft';
import { armAlarm, disarmAlarm } from './alarm-schedule';
import { formatAlarmDays, formatRepeatDays, listWeekdays } from './format-alarm';

const SUNDAY = 0;
const MONDAY = 1;
const NOW = new Date('2027-01-12T13:00').getTime();

function buildAlarm(overrides) {
  return armAlarm({ ...createAlarmDraft({ hour: 7, minute: 0 }), id: 'a', ...overrides }, NOW);
}

test('listWeekdays starts at firstWeekday', () => {
  expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[6, 0], 'Weekends'],
  [[4], 'Thursdays'],
  [[1, 2, 5], 'Mon, Tue, Fri'],
])('the repeat days %j are "%s"', (repeatDays, expectedText) => {
  expect(formatRepeatDays(repeatDays, MONDAY)).toBe(expectedText);
});

test.each([
  [SUNDAY, 'Sun, Wed'],
  [MONDAY, 'Wed, Sun'],
])('with firstWeekday %i the repeat days are ordered "%s"', (firstWeekday, expectedText) => {
  expect(formatRepeatDays([0, 3], firstWeekday)).toBe(expectedText);
});

test('an alarm with a date shows that date in a zone west of UTC', () => {
  setTimeZone('America/Los_Angeles');

  expect(formatAlarmDays(buildAlarm({ date: '2027-01-20' }), NOW, MONDAY)).toBe('Wed 20 Jan');
});

test('an alarm with no date shows the day of its next occurrence', () => {
  expect(formatAlarmDays(buildAlarm(), NOW, MONDAY)).toBe('Tomorrow');
});

test('an alarm with no date that is off shows "Once"', () => {
  expect(formatAlarmDays(disarmAlarm(buildAlarm()), NOW, MONDAY)).toBe('Once');
});
