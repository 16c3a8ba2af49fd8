import { getCalendars, Weekday } from 'expo-localization';

import type { Locale } from '../ports/locale';

export const locale: Locale = {
  getPreferences() {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      uses24HourClock: uses24hourClock ?? true,
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },
};
