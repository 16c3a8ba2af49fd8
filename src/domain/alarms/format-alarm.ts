import { parseISO } from 'date-fns/parseISO';

import { formatDay, formatWeekday, WEEKDAY_NAMES } from '../time/format-time';
import type { LocalDate } from '../time/local-time';
import type { Instant } from '../time/units';
import type { Alarm } from './alarm';

/** Keyed by the repeat days in ascending order. */
const REPEAT_DAY_SET_NAMES: Record<string, string> = {
  '0123456': 'Every day',
  '12345': 'Weekdays',
  '06': 'Weekends',
};

/** The seven weekdays, starting at `firstWeekday`. 0 is Sunday. */
export function listWeekdays(firstWeekday: number): number[] {
  return WEEKDAY_NAMES.map((_name, offset) => (firstWeekday + offset) % 7);
}

/** "Every day", "Weekdays", "Weekends", "Thursdays" or "Mon, Tue, Fri". */
export function formatRepeatDays(repeatDays: readonly number[], firstWeekday: number): string {
  const setName = REPEAT_DAY_SET_NAMES[[...repeatDays].sort().join('')];
  if (setName) return setName;
  const weekdays = listWeekdays(firstWeekday).filter((weekday) => repeatDays.includes(weekday));
  return weekdays
    .map((weekday) => (weekdays.length > 1 ? formatWeekday(weekday) : `${WEEKDAY_NAMES[weekday]}s`))
    .join(', ');
}

/** The result of `formatDay` for a date with no zone. */
export function formatLocalDate(date: LocalDate, now: Instant): string {
  return formatDay(parseISO(date).getTime(), now);
}

/** The alarm's repeat days or its single day. An alarm that is off and has neither rings "Once". */
export function formatAlarmDays(alarm: Alarm, now: Instant, firstWeekday: number): string {
  if (alarm.repeatDays.length > 0) return formatRepeatDays(alarm.repeatDays, firstWeekday);
  if (alarm.date !== null) return formatLocalDate(alarm.date, now);
  return alarm.nextOccurrenceAt === null ? 'Once' : formatDay(alarm.nextOccurrenceAt, now);
}
