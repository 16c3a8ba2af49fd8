import type { SessionZone } from '../time/session-zone';
import { MINUTE_MS } from '../time/units';
import { parseWallClock } from './date-spelling';

const FIXED_OFFSET_NAME = /^(?:UTC|GMT)(?:([+-])(0\d|1[0-4]):([0-5]\d))?$/i;

/** Creating an `Intl.DateTimeFormat` costs far more than using one. */
const namedZoneCache = new Map<string, SessionZone | null>();

/** `name` is an IANA name, an offset such as `UTC+01:00`, or empty for the device's zone. */
export function findTimeZone(name: string): SessionZone | null {
  if (name === '') return 'device';

  const fixedOffset = FIXED_OFFSET_NAME.exec(name);
  if (fixedOffset) {
    const [, sign, hours = '0', minutes = '0'] = fixedOffset;
    const magnitudeMin = Number(hours) * 60 + Number(minutes);
    return sign === '-' ? 0 - magnitudeMin : magnitudeMin;
  }

  if (!namedZoneCache.has(name)) namedZoneCache.set(name, createNamedZone(name));
  return namedZoneCache.get(name) ?? null;
}

/**
 * Derives the offset from a formatted date and time. Asking for the offset itself is not portable:
 * Hermes implements `timeZoneName` and `formatToParts` differently on each platform.
 */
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
  return (instant) => {
    const text = formatter.format(instant);
    const wallClockMs = parseWallClock(text, 'monthFirst');
    if (wallClockMs === null) throw new Error(`Unparseable date "${text}" for zone ${timeZone}.`);
    return wallClockMs / MINUTE_MS - Math.floor(instant / MINUTE_MS);
  };
}
