import type { SessionZone } from '../time/session-zone';
import { DAY_MS, type Instant, MINUTE_MS } from '../time/units';
import { parseWallClock } from './date-spelling';

const FIXED_OFFSET_NAME = /^(?:UTC|GMT)(?:([+-])(0\d|1[0-4]):([0-5]\d))?$/i;

/** `name` is an IANA name, an offset such as `UTC+01:00`, or empty for the device's zone. */
export type ZoneFinder = (name: string) => SessionZone | null;

/** The finder caches each zone: creating an `Intl.DateTimeFormat` costs far more than using one. */
export function createZoneFinder(): ZoneFinder {
  return memoize(parseZoneName);
}

function parseZoneName(name: string): SessionZone | null {
  if (name === '') return 'device';
  const fixedOffset = FIXED_OFFSET_NAME.exec(name);
  if (!fixedOffset) return createNamedZone(name);
  const [, sign, hours = '0', minutes = '0'] = fixedOffset;
  const magnitudeMin = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - magnitudeMin : magnitudeMin;
}

function createNamedZone(timeZone: string): SessionZone | null {
  let formatter: Intl.DateTimeFormat;
  try {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }
  const getDayStartOffsetMin = memoize((dayNumber: number) =>
    readOffsetMin(formatter, dayNumber * DAY_MS),
  );
  return (instant) => {
    // Formatting is slow, and only a day with a transition has more than one offset.
    const dayNumber = Math.floor(instant / DAY_MS);
    const offsetMin = getDayStartOffsetMin(dayNumber);
    const hasTransition = offsetMin !== getDayStartOffsetMin(dayNumber + 1);
    return hasTransition ? readOffsetMin(formatter, instant) : offsetMin;
  };
}

/**
 * Derives the offset from a formatted date and time. Asking for the offset itself is not portable:
 * Hermes implements `timeZoneName` and `formatToParts` differently on each platform.
 */
function readOffsetMin(formatter: Intl.DateTimeFormat, instant: Instant): number {
  const text = formatter.format(instant);
  const wallClockMs = parseWallClock(text, 'monthFirst');
  if (wallClockMs === null) throw new Error(`Unparseable date "${text}" for instant ${instant}.`);
  return wallClockMs / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}

function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key) as Value;
  };
}
