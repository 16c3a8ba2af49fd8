import type { TimeOfDay } from '../../domain/time/local-time';

const MINUTES_PER_TURN = 24 * 60;
const STEP_MIN = 5;

export const DIAL_SIZE = 308;
export const TRACK_WIDTH = 36;
export const TRACK = { center: DIAL_SIZE / 2, radius: (DIAL_SIZE - TRACK_WIDTH) / 2 };

/** The position of `time` on the 24-hour dial, which has midnight at the top. */
export function getDialTurns({ hour, minute }: TimeOfDay): number {
  return (hour * 60 + minute) / MINUTES_PER_TURN;
}

/** The time at `turns`, to the nearest 5 min. */
export function getDialTime(turns: number): TimeOfDay {
  const stepCount = Math.round((turns * MINUTES_PER_TURN) / STEP_MIN);
  const minuteOfDay = (stepCount * STEP_MIN) % MINUTES_PER_TURN;
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}
