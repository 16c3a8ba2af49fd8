import type { Display, DisplayMode } from '../ports/display';

/** Not 0, which turns the backlight off on some Android phones. */
export const DIMMED_BRIGHTNESS = 0.01;
export const KEEP_AWAKE_TAG = 'session';

/** Runs one `applyMode` at a time, so that the native calls of two modes never interleave. */
export function createSerialDisplay(applyMode: (mode: DisplayMode) => Promise<void>): Display {
  let previousChange: Promise<unknown> = Promise.resolve();
  return {
    setMode(mode) {
      const change = previousChange.then(() => applyMode(mode));
      previousChange = Promise.allSettled([change]);
      return change;
    },
  };
}
