import Toast from 'react-native-toast-message';

import { type Instant, MINUTE_MS } from '../../src/domain/time/units';
import type { Services } from '../../src/services/create-services';
import { createStorage } from '../../src/services/storage';
import type { DevOptions } from '../dev-options';
import type { DevPhone, DevPhoneDefaults } from '../dev-phone';
import { insertSeed, type Seed } from '../insert-seed';
import { installFontScale } from './font-scale';
import { installTimeoutHold, waitForQuietFrames } from './page-timing';

/** The database and the screen catch up after each step of `advance`. */
const ADVANCE_STEP_MS = 2 * MINUTE_MS;

/** What a Playwright script can do to the dev entry. Arguments and results are JSON values. */
export interface DevControls {
  /** Call it before `mountApp`. */
  insertSeed(seed: Seed): Promise<void>;
  mountApp(): void;
  setOptions(changes: Partial<DevOptions>): void;
  getNow(): Instant;
  advance(durationMs: number): Promise<void>;
  /** Resolves when the database is idle and the screen has stopped changing. */
  waitUntilSettled(): Promise<void>;
  setFontScale(fontScale: number): void;
  holdTimeouts(isHeld: boolean): void;
  hideToast(): void;
}

declare global {
  interface Window {
    /** Set by an automation script before the page loads; it then mounts the app itself. */
    automationDefaults?: DevPhoneDefaults;
    devControls: DevControls;
    devServices: Services;
  }
}

export function installDevControls(phone: DevPhone, mountApp: () => void): void {
  const { adapters, clock } = phone;

  async function advance(durationMs: number): Promise<void> {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= ADVANCE_STEP_MS) {
      clock.advance(Math.min(remainingMs, ADVANCE_STEP_MS));
      do await new Promise((resolve) => setTimeout(resolve));
      while (phone.isDatabaseBusy());
    }
  }

  window.devServices = phone.services;
  window.devControls = {
    // A storage of its own leaves the services as they are before a first launch.
    insertSeed: (seed) =>
      createStorage(adapters).write((transaction) => insertSeed(transaction, seed, clock.getNow())),
    mountApp,
    setOptions: phone.setOptions,
    getNow: clock.getNow,
    advance,
    waitUntilSettled: () => waitForQuietFrames(phone.isDatabaseBusy),
    setFontScale: installFontScale(),
    holdTimeouts: installTimeoutHold(),
    hideToast: () => Toast.hide(),
  };
}
