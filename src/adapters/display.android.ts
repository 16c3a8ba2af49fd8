import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Display, DisplayMode } from '../ports/display';
import { createSerialDisplay, DIMMED_BRIGHTNESS, KEEP_AWAKE_TAG } from './serial-display';

/** Both settings belong to the activity's window, so they end with it, also after a crash. */
export function createAndroidDisplay(): Display {
  return createSerialDisplay(async (mode) => {
    try {
      await applyToWindow(mode);
    } catch (error) {
      // A headless task has no window to change.
      if ((error as { code?: string }).code !== 'ERR_MISSING_ACTIVITY') throw error;
    }
  });
}

async function applyToWindow(mode: DisplayMode): Promise<void> {
  // expo-keep-awake flags the window only for a first tag, and a re-created activity has a new one.
  await deactivateKeepAwake(KEEP_AWAKE_TAG);
  if (mode !== 'normal') await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  if (mode === 'dimmed') await setBrightnessAsync(DIMMED_BRIGHTNESS);
  else await restoreSystemBrightnessAsync();
}
