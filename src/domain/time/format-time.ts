import type { TimeOfDay } from './local-time';
import { convertToWallClock, getDayNumber } from './session-zone';
import type { Instant } from './units';

/** Index 0 is Sunday. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "07:05", or "7:05 AM". */
export function formatTimeOfDay({ hour, minute }: TimeOfDay, uses24HourClock: boolean): string {
  if (uses24HourClock) return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
  return `${hour % 12 || 12}:${padTwoDigits(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** The time of `instant` at `utcOffsetMin`, which defaults to the local zone's. */
export function formatTime(
  instant: Instant,
  uses24HourClock: boolean,
  utcOffsetMin?: number,
): string {
  const wallClock = getWallClock(instant, utcOffsetMin);
  const time = { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
  return formatTimeOfDay(time, uses24HourClock);
}

/** "Mon" for `weekday` 1. */
export function formatWeekday(weekday: number): string {
  return WEEKDAY_NAMES[weekday]?.slice(0, 3) ?? '';
}

/** "Tue 12 Jan", with the year when it is not the year of `now`. */
export function formatDate(instant: Instant, now: Instant, utcOffsetMin?: number): string {
  const wallClock = getWallClock(instant, utcOffsetMin);
  const weekday = formatWeekday(wallClock.getUTCDay());
  const date = `${weekday} ${wallClock.getUTCDate()} ${MONTH_NAMES[wallClock.getUTCMonth()]}`;
  const year = wallClock.getUTCFullYear();
  return year === new Date(now).getFullYear() ? date : `${date} ${year}`;
}

/** "Yesterday", "Today" or "Tomorrow", and otherwise the result of `formatDate`. */
export function formatDay(instant: Instant, now: Instant, utcOffsetMin?: number): string {
  const dayOffset = getDayNumber(instant, utcOffsetMin ?? 'device') - getDayNumber(now, 'device');
  return RELATIVE_DAY_NAMES[dayOffset] ?? formatDate(instant, now, utcOffsetMin);
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** A `Date` whose UTC fields are the wall-clock fields of `instant` at `utcOffsetMin`. */
function getWallClock(instant: Instant, utcOffsetMin?: number): Date {
  return new Date(convertToWallClock(instant, utcOffsetMin ?? 'device'));
}
