import { getUtcOffsetMin } from './local-time';
import { DAY_MS, type Instant, MINUTE_MS } from './units';

/** The device's zone, a fixed UTC offset in minutes, or a function that returns the offset. */
export type SessionZone = 'device' | number | ((instant: Instant) => number);

/** A clock reading, in milliseconds since that clock showed 1970-01-01 00:00. */
export type WallClockMs = number;

/**
 * The zone in which a session's times are shown and edited. A session stores only the offset at
 * its end. While the device's zone agrees with that offset, the zone's rules also give the offset
 * before a daylight saving change within the session. After travel, the stored offset applies.
 */
export function getSessionZone(session: { endedAt: Instant; utcOffsetMin: number }): SessionZone {
  const isDeviceZone = getUtcOffsetMin(session.endedAt) === session.utcOffsetMin;
  return isDeviceZone ? 'device' : session.utcOffsetMin;
}

export function getZoneOffsetMin(instant: Instant, zone: SessionZone): number {
  if (typeof zone === 'function') return zone(instant);
  return zone === 'device' ? getUtcOffsetMin(instant) : zone;
}

export function convertToWallClock(instant: Instant, zone: SessionZone): WallClockMs {
  return instant + getZoneOffsetMin(instant, zone) * MINUTE_MS;
}

/** Calendar days from 1970-01-01 to `instant` in `zone`. */
export function getDayNumber(instant: Instant, zone: SessionZone): number {
  return Math.floor(convertToWallClock(instant, zone) / DAY_MS);
}

/** A repeated time resolves to the occurrence nearest `referenceAt`; a skipped time moves forward. */
export function convertToInstant(
  wallClockMs: WallClockMs,
  zone: SessionZone,
  referenceAt: Instant,
): Instant {
  const withEarlierOffset = wallClockMs - getZoneOffsetMin(wallClockMs - DAY_MS, zone) * MINUTE_MS;
  const withLaterOffset = wallClockMs - getZoneOffsetMin(wallClockMs + DAY_MS, zone) * MINUTE_MS;
  const [nearestAt] = [withEarlierOffset, withLaterOffset]
    .filter((instant) => convertToWallClock(instant, zone) === wallClockMs)
    .sort((first, second) => Math.abs(first - referenceAt) - Math.abs(second - referenceAt));
  return nearestAt ?? withEarlierOffset;
}

/** The instant at which the device's clock reads what `zone`'s clock reads at `instant`. */
export function shiftToDeviceZone(instant: Instant, zone: SessionZone): Instant {
  return convertToInstant(convertToWallClock(instant, zone), 'device', instant);
}
