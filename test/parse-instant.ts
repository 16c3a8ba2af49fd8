import type { Instant } from '../src/domain/time/units';

/** `text` is an ISO date and time, or a time on the test phone's default day. Local without an offset. */
export function parseInstant(text: string): Instant {
  return new Date(text.includes('T') ? text : `2027-01-12T${text}`).getTime();
}
