/** Alternating pause and vibration durations. */
export const VIBRATION_PATTERN_MS = [0, 700, 500, 700, 1100];
