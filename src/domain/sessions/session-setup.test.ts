import { createNapSetup, createNightSetup } from '../../../test/fixtures/session-setups';
import { parseInstant } from '../../../test/parse-instant';
import { getDeadlineError, plannedSleepSchema } from './session-setup';

const NOW = parseInstant('08:00');

test.each([
  ['08:04:59', 'tooSoon'],
  ['08:05:00', null],
  ['20:00:00', null],
  ['20:00:01', 'tooLate'],
])('at 08:00, a nap deadline of %s gives %s', (time, expectedError) => {
  expect(getDeadlineError(createNapSetup({ deadlineAt: parseInstant(time) }), NOW)).toBe(
    expectedError,
  );
});

test.each([
  ['08:04', 'tooSoon'],
  ['22:00', null],
])('at 08:00, a wake time of %s gives %s', (time, expectedError) => {
  expect(getDeadlineError(createNightSetup({ wakeTargetAt: parseInstant(time) }), NOW)).toBe(
    expectedError,
  );
});

test.each([
  ['4', false],
  ['5', true],
  ['240', true],
  ['241', false],
  ['7.5', false],
  ['', false],
])('the validity of the duration "%s" is %s', (text, isValid) => {
  expect(plannedSleepSchema.isValidSync(text)).toBe(isValid);
});
