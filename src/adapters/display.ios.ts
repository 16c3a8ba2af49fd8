import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Display } from '../ports/display';
import type { TextStore } from '../ports/text-store';
import { createSerialDisplay, DIMMED_BRIGHTNESS, KEEP_AWAKE_TAG } from './serial-display';

/**
 * iOS applies the brightness to the whole screen and does not restore it when the app ends.
 * `brightnessStore` holds the user's value for as long as the screen is dimmed.
 */
export function createIosDisplay(brightnessStore: TextStore): Display {
  async function dimScreen(): Promise<void> {
    if (brightnessStore.read() === null) brightnessStore.write(String(await getBrightnessAsync()));
    await setBrightnessAsync(DIMMED_BRIGHTNESS);
  }

  async function restoreBrightness(): Promise<void> {
    const storedBrightness = brightnessStore.read();
    if (storedBrightness === null) return;
    await setBrightnessAsync(Number(storedBrightness));
    brightnessStore.clear();
  }

  return createSerialDisplay(async (mode) => {
    if (mode === 'normal') await deactivateKeepAwake(KEEP_AWAKE_TAG);
    else await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    if (mode === 'dimmed') await dimScreen();
    else await restoreBrightness();
  });
}
