import { padTwoDigits } from './format-time';
import { type Instant, MINUTE_MS, SECOND_MS } from './units';

const MINUTES_PER_DAY = 24 * 60;

/** "20 min", "8 h" or "8 h 03 min", rounded to the nearest minute. */
export function formatDuration(durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  const hours = Math.floor(roundedMin / 60);
  const minutes = roundedMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${padTwoDigits(minutes)} min`;
}

/** The time from `now` to `instant`, rounded up: "30 min", "7 h 20 min" or "2 days 3 h". */
export function formatTimeUntil(instant: Instant, now: Instant): string {
  const durationMin = Math.max(0, Math.ceil((instant - now) / MINUTE_MS));
  if (durationMin <= MINUTES_PER_DAY) return formatDuration(durationMin);
  const days = formatCount(Math.floor(durationMin / MINUTES_PER_DAY), 'day');
  const hours = Math.floor((durationMin % MINUTES_PER_DAY) / 60);
  return hours === 0 ? days : `${days} ${hours} h`;
}

/** "6:12", or "1:06:12" from one hour on. A negative `durationMs` gives "0:00". */
export function formatStopwatch(durationMs: number): string {
  const totalSec = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padTwoDigits(totalSec % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padTwoDigits(minutes)}:${seconds}`;
}

/** "1 nap" or "3 naps", for a `noun` whose plural ends in "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
