import { createAlarm, EVERY_DAY } from '../../../test/fixtures/alarms';
import { parseInstant } from '../../../test/parse-instant';
import {
  advanceAlarm,
  listOccurrences,
  skipNextOccurrence,
  stopOccurrence,
} from './alarm-schedule';

const CREATED_AT = parseInstant('2027-06-07T12:00+02:00');
const createOneOff = () => createAlarm(CREATED_AT);
const createDaily = () => createAlarm(CREATED_AT, { repeatDays: EVERY_DAY });

function expectNext(alarm, text) {
  expect(alarm).toMatchObject({ isEnabled: true, nextOccurrenceAt: parseInstant(text) });
}

test('an alarm that is up to date keeps its identity', () => {
  const alarm = createDaily();
  expect(advanceAlarm(alarm, parseInstant('2027-06-08T06:00'))).toBe(alarm);
});

test('an occurrence under 15 min overdue stays pending', () => {
  expectNext(advanceAlarm(createOneOff(), parseInstant('2027-06-08T07:14:59')), '2027-06-08T07:00');
});

test('a one-off alarm that is 15 min overdue turns off', () => {
  expect(advanceAlarm(createOneOff(), parseInstant('2027-06-08T07:15')).isEnabled).toBe(false);
});

test('after days without a launch, the occurrence that is ringing is pending', () => {
  expectNext(advanceAlarm(createDaily(), parseInstant('2027-06-20T07:03')), '2027-06-20T07:00');
});

test('stopping a repeating alarm moves it to its next occurrence', () => {
  expectNext(stopOccurrence(createDaily(), parseInstant('2027-06-08T07:00')), '2027-06-09T07:00');
});

test('stopping leaves an alarm that is not due unchanged', () => {
  const alarm = createOneOff();
  expect(stopOccurrence(alarm, parseInstant('2027-06-08T06:59'))).toBe(alarm);
});

test('a skipped occurrence stays skipped as time passes', () => {
  const alarm = skipNextOccurrence(createDaily());
  expectNext(advanceAlarm(alarm, parseInstant('2027-06-08T06:59')), '2027-06-09T07:00');
});

test('the skip ends with the skipped occurrence', () => {
  const alarm = skipNextOccurrence(createDaily());
  expect(advanceAlarm(alarm, parseInstant('2027-06-08T07:00')).skippedDate).toBeNull();
});

test('a skip survives a change of zone', () => {
  const alarm = skipNextOccurrence(createDaily());
  setTimeZone('America/New_York');
  expectNext(advanceAlarm(alarm, parseInstant('2027-06-07T20:00')), '2027-06-09T07:00');
});

test('a skipped date stays unscheduled when travel puts another occurrence before it', () => {
  const alarm = skipNextOccurrence(createDaily());
  setTimeZone('America/New_York');
  expect(listOccurrences(advanceAlarm(alarm, parseInstant('2027-06-07T06:30')), 2)).toEqual([
    parseInstant('2027-06-07T07:00'),
    parseInstant('2027-06-09T07:00'),
  ]);
});

test('after travel to the west, a one-off alarm waits for its local time although its instant has passed', () => {
  const alarm = createOneOff();
  setTimeZone('America/New_York');
  expectNext(advanceAlarm(alarm, parseInstant('2027-06-08T02:00')), '2027-06-08T07:00');
});

test('after travel to the east, an alarm moves earlier', () => {
  const alarm = createDaily();
  setTimeZone('Asia/Tokyo');
  expectNext(advanceAlarm(alarm, parseInstant('2027-06-08T01:00')), '2027-06-08T07:00');
});

test('after travel to the east, an occurrence that is ringing at its previous instant stays pending', () => {
  const alarm = createOneOff();
  setTimeZone('Asia/Tokyo');
  expectNext(advanceAlarm(alarm, parseInstant('2027-06-08T14:01')), '2027-06-08T14:00');
});

test('after the clock is set back by days, the nearest occurrence is pending', () => {
  expectNext(advanceAlarm(createDaily(), parseInstant('2027-06-01T12:00')), '2027-06-02T07:00');
});
