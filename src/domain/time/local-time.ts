import { lightFormat } from 'date-fns/lightFormat';

import type { Instant } from './units';

/** A calendar date as `yyyy-MM-dd`, with no zone. */
export type LocalDate = string;

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export function getLocalDate(instant: Instant): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function getTimeOfDay(instant: Instant): TimeOfDay {
  const date = new Date(instant);
  return { hour: date.getHours(), minute: date.getMinutes() };
}

/** Minutes by which the local zone is ahead of UTC at `instant`. */
export function getUtcOffsetMin(instant: Instant): number {
  // Subtracting from 0 avoids -0 in UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}
