import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import type { Display, DisplayMode } from '../ports/display';
import type { TextStore } from '../ports/text-store';
import { createSerialDisplay, DIMMED_BRIGHTNESS, KEEP_AWAKE_TAG } from './serial-display';

/**
 * iOS applies the brightness to the whole screen and does not restore it when the app ends.
 * `brightnessStore` holds the user's value for as long as the screen is dimmed.
 *
 * iOS ignores a change from the background, so the screen is dimmed only while the app is `active`.
 * It is `inactive` for a moment before it enters the background.
 */
export function createIosDisplay(brightnessStore: TextStore): Display {
  let requestedMode: DisplayMode = 'normal';

  async function dimScreen(): Promise<void> {
    if (brightnessStore.read() === null) brightnessStore.write(String(await getBrightnessAsync()));
    await setBrightnessAsync(DIMMED_BRIGHTNESS);
  }

  async function restoreBrightness(): Promise<void> {
    const storedBrightness = brightnessStore.read();
    if (storedBrightness === null) return;
    await setBrightnessAsync(Number(storedBrightness));
    if (AppState.currentState !== 'background') brightnessStore.clear();
  }

  const display = createSerialDisplay(async (mode) => {
    if (mode === 'normal') await deactivateKeepAwake(KEEP_AWAKE_TAG);
    else await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    if (mode === 'dimmed' && AppState.currentState === 'active') await dimScreen();
    else await restoreBrightness();
  });
  // After a failure the stored brightness remains, and the next change tries again.
  AppState.addEventListener('change', () => display.setMode(requestedMode).catch(() => {}));

  return {
    setMode(mode) {
      requestedMode = mode;
      return display.setMode(mode);
    },
  };
}
