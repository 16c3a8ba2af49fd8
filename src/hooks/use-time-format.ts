import { useEffect, useMemo, useState } from 'react';

import { formatTime, formatTimeOfDay } from '../domain/time/format-time';
import type { TimeOfDay } from '../domain/time/local-time';
import type { Instant } from '../domain/time/units';
import type { LocalePreferences } from '../ports/locale';
import { useServices } from './use-services';

export interface TimeFormat extends LocalePreferences {
  formatTime: (instant: Instant, utcOffsetMin?: number) => string;
  formatTimeOfDay: (time: TimeOfDay) => string;
}

/** The system's clock and week preferences, read again on each return to the foreground. */
export function useTimeFormat(): TimeFormat {
  const { lifecycle, locale } = useServices();
  const [{ uses24HourClock, firstWeekday }, setPreferences] = useState(() =>
    locale.getPreferences(),
  );
  useEffect(
    () => lifecycle.subscribe(() => setPreferences(locale.getPreferences())),
    [lifecycle, locale],
  );

  return useMemo(
    () => ({
      uses24HourClock,
      firstWeekday,
      formatTime: (instant, utcOffsetMin) => formatTime(instant, uses24HourClock, utcOffsetMin),
      formatTimeOfDay: (time) => formatTimeOfDay(time, uses24HourClock),
    }),
    [firstWeekday, uses24HourClock],
  );
}
