import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { createTimeZone } from './time-zone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]));

test.each([
  ['Europe/Berlin', false],
  ['Europe/London', true],
])('after a start in Europe/Berlin, isStale in %s is %s', (zoneId, expectedResult) => {
  const timeZone = createTimeZone();

  getCalendars.mockReturnValue([{ timeZone: zoneId }]);

  expect(timeZone.isStale()).toBe(expectedResult);
});

test('reloadApp reloads the JavaScript runtime', async () => {
  await createTimeZone().reloadApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
