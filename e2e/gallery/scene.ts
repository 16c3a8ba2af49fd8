import type { Locator } from 'playwright-core';

import type { AppDriver, LaunchOptions } from '../support/app-driver';

interface CaptureOptions {
  /** Scrolls an element into view, or every scroll view to its end, on each device. */
  scrollTo?: Locator | 'end';
}

/** Saves the current screen, on each selected device, as `<area>-<scene>[-<label>].png`. */
export type Capture = (label?: string, options?: CaptureOptions) => Promise<void>;

/** A newly installed app that is driven into one or more states. */
export interface Scene extends LaunchOptions {
  name: string;
  /** Without it, the screen is captured once after launch. */
  run?(app: AppDriver, capture: Capture): Promise<void>;
}
