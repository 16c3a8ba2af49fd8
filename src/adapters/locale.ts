import { getCalendars } from 'expo-localization';

import type { Locale } from '../ports/locale';

export const locale: Locale = {
  getPreferences() {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      uses24HourClock: uses24hourClock ?? true,
      // expo-localization numbers the weekdays from 1 for Sunday.
      firstWeekday: (firstWeekday ?? 1) - 1,
    };
  },
};
