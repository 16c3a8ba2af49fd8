import { number } from 'yup';

import { HOUR_MS, type Instant, MINUTE_MS } from '../time/units';

export const PRESET_DURATIONS_MIN = [10, 15, 20, 25, 30, 40, 60, 90] as const;

const DURATION_MESSAGE = 'Enter a whole number from 5 to 240.';
export const plannedSleepSchema = number()
  .typeError(DURATION_MESSAGE)
  .required(DURATION_MESSAGE)
  .integer(DURATION_MESSAGE)
  .min(5, DURATION_MESSAGE)
  .max(240, DURATION_MESSAGE);

const MIN_DEADLINE_LEAD_MS = 5 * MINUTE_MS;
const MAX_NAP_DEADLINE_LEAD_MS = 12 * HOUR_MS;

export interface NapSetup {
  type: 'nap';
  plannedSleepMin: number;
  deadlineAt: Instant | null;
  isPlainTimer: boolean;
  tagIds: string[];
}

export interface NightSetup {
  type: 'night';
  wakeTargetAt: Instant | null;
  isGentleWakeEnabled: boolean;
  tagIds: string[];
}

export type SessionSetup = NapSetup | NightSetup;

export type DeadlineError = 'tooSoon' | 'tooLate';

/** Validates a nap's deadline or a night's wake time for a start at `now`. */
export function getDeadlineError(setup: SessionSetup, now: Instant): DeadlineError | null {
  const deadlineAt = setup.type === 'nap' ? setup.deadlineAt : setup.wakeTargetAt;
  if (deadlineAt === null) return null;
  if (deadlineAt - now < MIN_DEADLINE_LEAD_MS) return 'tooSoon';
  if (setup.type === 'nap' && deadlineAt - now > MAX_NAP_DEADLINE_LEAD_MS) return 'tooLate';
  return null;
}
