import { getCalendars } from 'expo-localization';

import { locale } from './locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

test.each([
  [
    'en-US',
    { uses24hourClock: false, firstWeekday: 1 },
    { uses24HourClock: false, firstWeekday: 0 },
  ],
  ['en-GB', { uses24hourClock: true, firstWeekday: 2 }, { uses24HourClock: true, firstWeekday: 1 }],
])('the calendar of %s is converted to 0 for Sunday', (_locale, calendar, expectedPreferences) => {
  getCalendars.mockReturnValue([calendar]);

  expect(locale.getPreferences()).toEqual(expectedPreferences);
});
