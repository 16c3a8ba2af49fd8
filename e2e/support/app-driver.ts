import type { Locator, Page } from 'playwright-core';

import type { DevControls } from '../../dev/automation/dev-controls';
import type { DevOptions } from '../../dev/dev-options';
import type { DevPhoneDefaults } from '../../dev/dev-phone';
import type { Seed } from '../../dev/insert-seed';
import { MINUTE_MS } from '../../src/domain/time/units';
import type { Services } from '../../src/services/create-services';
import { collectProblems } from './collect-problems';
import { DEFAULT_DEVICE, type Device } from './devices';
import { BUNDLE_TIMEOUT_MS, type Preview } from './preview';
import { pickDate, pickTime } from './wheel-picker';

// Dates that a script builds in Node then mean the same as in the browser.
const TIME_ZONE = 'Europe/Berlin';
process.env.TZ = TIME_ZONE;

const DEFAULT_NOW = '2027-01-12T13:42:00';
const ACTION_TIMEOUT_MS = 60_000;

type Role = Parameters<Page['getByRole']>[0];

export interface LaunchOptions {
  path?: string;
  /** A local date and time. The clock is frozen, and moves only by `advance`. */
  now?: string;
  seed?: Seed;
  options?: Partial<DevOptions>;
}

/** Every action waits until the app has settled. */
export interface AppDriver {
  page: Page;
  /** The page errors, console errors and external requests so far. */
  problems: string[];
  /** A visible control. A string matches its whole accessible name. */
  find(role: Role, name: string | RegExp): Locator;
  findText(text: string | RegExp): Locator;
  press(name: string | RegExp, role?: Role): Promise<void>;
  fill(name: string | RegExp, text: string): Promise<void>;
  /** Sets the open picker to `HH:mm` (24 h) and presses "Done". */
  pickTime(time: string): Promise<void>;
  /** Sets the open picker to `yyyy-MM-dd` and presses "Done". */
  pickDate(date: string): Promise<void>;
  /** Presses the button `name`, and answers the file dialog that it opens. */
  pickFile(name: string | RegExp, file: { name: string; text: string }): Promise<void>;
  advance(durationMs: number): Promise<void>;
  advanceMinutes(minutes: number): Promise<void>;
  setOptions(changes: Partial<DevOptions>): Promise<void>;
  /** Runs `callback` in the page, so it can use only its two arguments. */
  callServices<Result, Argument = undefined>(
    callback: (services: Services, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>>;
  callControl<Name extends keyof DevControls>(
    name: Name,
    ...parameters: Parameters<DevControls[Name]>
  ): Promise<Awaited<ReturnType<DevControls[Name]>>>;
  /** Kills the app and launches it again, with its data, time and options. */
  reload(): Promise<void>;
  emulateDevice(device: Device): Promise<void>;
  waitUntilSettled(): Promise<void>;
  close(): Promise<void>;
}

/** Launches a newly installed app in a browser context of its own. */
export async function launchApp(preview: Preview, launch: LaunchOptions = {}): Promise<AppDriver> {
  const { path = '/', now = DEFAULT_NOW, seed = {}, options = {} } = launch;
  const context = await preview.browser.newContext({
    viewport: DEFAULT_DEVICE,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const defaults: DevPhoneDefaults = {
    now: Date.parse(now),
    options: { clockSpeed: 0, platform: options.platform ?? 'ios' },
  };
  await context.addInitScript(`window.automationDefaults = ${JSON.stringify(defaults)}`);
  await preview.pinBundles(context);
  const page = await context.newPage();
  const problems = await collectProblems(context, page, preview.url);
  const devTools = await context.newCDPSession(page);

  const callControl: AppDriver['callControl'] = (name, ...parameters) =>
    page.evaluate(`window.devControls.${name}(...${JSON.stringify(parameters)})`);

  async function settleAfter<Result>(action: Promise<Result>): Promise<Result> {
    const result = await action;
    await app.waitUntilSettled();
    return result;
  }

  async function loadPage(pagePath: string): Promise<void> {
    await page.goto(preview.url + pagePath, { timeout: BUNDLE_TIMEOUT_MS });
    if (!(await page.evaluate(() => 'devControls' in window))) {
      throw new Error(`The dev entry did not start.\n${problems.join('\n')}`);
    }
  }

  async function mountApp(): Promise<void> {
    await callControl('mountApp');
    // The app renders no text until the fonts have loaded and the database has answered.
    if (options.databaseFault !== 'stalled') await app.findText(/\S/).first().waitFor();
    await app.waitUntilSettled();
  }

  const app: AppDriver = {
    page,
    problems,
    find: (role, name) => page.getByRole(role, { name, exact: true }),
    findText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    press: (name, role = 'button') => settleAfter(app.find(role, name).click()),
    fill: (name, text) => settleAfter(app.find('textbox', name).fill(text)),
    pickTime: (time) => pickTime(app, time),
    pickDate: (date) => pickDate(app, date),
    async pickFile(name, file) {
      const [dialog] = await Promise.all([page.waitForEvent('filechooser'), app.press(name)]);
      const buffer = Buffer.from(file.text);
      await settleAfter(dialog.setFiles({ name: file.name, mimeType: 'text/plain', buffer }));
    },
    advance: (durationMs) => settleAfter(callControl('advance', durationMs)),
    advanceMinutes: (minutes) => app.advance(minutes * MINUTE_MS),
    setOptions: (changes) => settleAfter(callControl('setOptions', changes)),
    callServices: (callback, argument) =>
      settleAfter(page.evaluate(`(${callback})(window.devServices, ${JSON.stringify(argument)})`)),
    callControl,
    async reload() {
      await app.waitUntilSettled();
      await loadPage('/');
      await mountApp();
    },
    async emulateDevice({ width, height, insets, fontScale }) {
      await page.setViewportSize({ width, height });
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await callControl('setFontScale', fontScale);
    },
    waitUntilSettled: () => callControl('waitUntilSettled'),
    close: () => context.close(),
  };

  await loadPage(path);
  await app.emulateDevice(DEFAULT_DEVICE);
  await callControl('insertSeed', seed);
  await callControl('setOptions', options);
  await mountApp();
  return app;
}
