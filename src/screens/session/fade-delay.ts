import { SECOND_MS } from '../../domain/time/units';

/** Active Session fades this long after the last touch. */
export const FADE_DELAY_MS = 15 * SECOND_MS;

/** Moving a screen reader's focus is no touch, so its user gets longer to reach a control. */
export const SCREEN_READER_FADE_DELAY_MS = 120 * SECOND_MS;
