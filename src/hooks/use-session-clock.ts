import { formatDate } from '../domain/time/format-time';
import { getZoneOffsetMin, type SessionZone } from '../domain/time/session-zone';
import type { Instant } from '../domain/time/units';
import { useNow } from './use-now';
import { useTimeFormat } from './use-time-format';

export interface SessionClock {
  formatTime: (instant: Instant) => string;
  formatDate: (instant: Instant) => string;
}

/** Formats instants as the clock read in a session's `zone`. */
export function useSessionClock(zone: SessionZone): SessionClock {
  const now = useNow();
  const { formatTime } = useTimeFormat();
  return {
    formatTime: (instant) => formatTime(instant, getZoneOffsetMin(instant, zone)),
    formatDate: (instant) => formatDate(instant, now, getZoneOffsetMin(instant, zone)),
  };
}
