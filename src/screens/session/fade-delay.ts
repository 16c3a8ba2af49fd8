import { SECOND_MS } from '../../domain/time/units';

/** Active Session fades this long after the last touch. */
export const FADE_DELAY_MS = 15 * SECOND_MS;
