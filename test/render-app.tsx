import { act, fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'date-fns/parse';
import { renderRouter } from 'expo-router/testing-library';
import { Platform, type Role } from 'react-native';

import { insertSeed, type Seed } from '../dev/insert-seed';
import { MINUTE_MS } from '../src/domain/time/units';
import { ServicesProvider } from '../src/hooks/services-provider';
import type { Services } from '../src/services/create-services';
import { createStorage } from '../src/services/storage';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './test-phone';
import { createTestPicker, type TestPicker } from './test-picker';

/** An effect starts a query, whose result mounts the next effect; no screen chains more. */
const SETTLE_ROUND_COUNT = 6;
/** React renders after each step, so that it sees the states in between. */
const ADVANCE_STEP_MS = MINUTE_MS;

interface RenderOptions extends Pick<TestPhoneOptions, 'now'> {
  path?: string;
  seed?: Seed;
  /** Adjusts the fakes after seeding and before launch. */
  configure?(phone: TestPhone): void;
}

/** Every action resolves when the app has settled, so `screen.getBy…` can follow it directly. */
export interface TestApp {
  phone: TestPhone;
  picker: TestPicker;
  /** Those of the current process. */
  services: Services;
  getPathname(): string;
  /** Presses the control, or flips the switch, with this role and accessible name. */
  press(name: string | RegExp, role?: Role): Promise<void>;
  fill(label: string | RegExp, text: string): Promise<void>;
  /** Confirms `HH:mm` (24 h) in the open picker. */
  pickTime(time: string): Promise<void>;
  /** Confirms `yyyy-MM-dd` in the open picker. */
  pickDate(date: string): Promise<void>;
  /** Runs any other action that changes the screen, such as a service call or `fireEvent`. */
  perform(action: () => unknown): Promise<void>;
  advance(durationMs: number): Promise<void>;
  advanceMinutes(minutes: number): Promise<void>;
  setInForeground(isInForeground: boolean): Promise<void>;
  /** Force-quits the app. The phone, its database and its notifications remain. */
  kill(): void;
  /** Force-quits the app if it is running, and launches it. */
  relaunch(path?: string): Promise<void>;
}

/** Renders the real routes over the real services and SQLite, on the Jest preset's platform. */
export async function renderApp(options: RenderOptions = {}): Promise<TestApp> {
  const { path = '/', now, seed = {}, configure } = options;
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const picker = createTestPicker(platform);
  const phone = createTestPhone({ platform, now, dateTimePicker: picker.port });
  await createStorage(phone).write((database) => insertSeed(database, seed, phone.clock.getNow()));
  configure?.(phone);
  let view: ReturnType<typeof renderRouter> | null = null;

  async function settle(): Promise<void> {
    for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
      await act(async () => {
        await phone.advance(0);
        // The query cache notifies its observers from a zero timeout.
        jest.advanceTimersByTime(1);
      });
    }
  }

  async function perform(action: () => unknown): Promise<void> {
    await act(async () => void (await action()));
    await settle();
  }

  async function pickValue(text: string, pattern: string): Promise<void> {
    const { value } = picker.getOptions();
    const pickedValue = parse(text, pattern, value);
    if (pattern === 'yyyy-MM-dd') pickedValue.setHours(value.getHours(), value.getMinutes());
    picker.close(pickedValue);
    await settle();
  }

  const app = {
    phone,
    picker,
    getPathname: () => view!.getPathname(),
    async press(name, role = 'button') {
      const control = screen.getByRole(role, { name });
      if (role === 'switch')
        fireEvent(control, 'valueChange', !control.props.accessibilityState.checked);
      else fireEvent.press(control);
      await settle();
    },
    async fill(label, text) {
      fireEvent.changeText(screen.getByLabelText(label), text);
      await settle();
    },
    pickTime: (time) => pickValue(time, 'HH:mm'),
    pickDate: (date) => pickValue(date, 'yyyy-MM-dd'),
    perform,
    async advance(durationMs) {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= ADVANCE_STEP_MS) {
        const stepMs = Math.min(remainingMs, ADVANCE_STEP_MS);
        await act(async () => {
          // First, so that a toast shown during the step is still visible after it.
          jest.advanceTimersByTime(stepMs);
          await phone.advance(stepMs);
        });
      }
      await settle();
    },
    advanceMinutes: (minutes) => app.advance(minutes * MINUTE_MS),
    setInForeground: (isInForeground) =>
      perform(() => phone.lifecycle.setInForeground(isInForeground)),
    kill() {
      phone.kill();
      view?.unmount();
      view = null;
    },
    async relaunch(initialUrl = '/') {
      app.kill();
      phone.lifecycle.setInForeground(true);
      const services = phone.startProcess();
      app.services = services;
      view = renderRouter('./src/app', {
        initialUrl,
        wrapper: ({ children }) => (
          <ServicesProvider services={services}>{children}</ServicesProvider>
        ),
      });
      await settle();
    },
  } as TestApp;

  await app.relaunch(path);
  return app;
}
