import { setImmediate } from 'node:timers/promises';

import { createFakeDevice, type FakeDevice } from '../dev/fakes/fake-device';
import { createFakeFiles, type FakeFiles } from '../dev/fakes/fake-files';
import { createFakeMotionSensor, type FakeMotionSensor } from '../dev/fakes/fake-motion-sensor';
import { createFakeScheduler, type FakeScheduler } from '../dev/fakes/fake-scheduler';
import { createFaultySqlite, type FaultySqlite } from '../dev/fakes/faulty-sqlite';
import { createManualClock, type ManualClock } from '../dev/fakes/manual-clock';
import type { AlarmPlatform } from '../src/domain/alarms/alarm-notification';
import { type Instant, MINUTE_MS } from '../src/domain/time/units';
import type { Adapters } from '../src/ports/adapters';
import type { DateTimePicker } from '../src/ports/date-time-picker';
import { createServices, type Services } from '../src/services/create-services';
import { createNodeSqlite, type NodeSqlite } from './node-sqlite';

export interface TestPhoneOptions {
  platform?: AlarmPlatform;
  /** An instant, or a date string; one without an offset is local. */
  now?: Instant | string;
  dateTimePicker?: DateTimePicker;
  databasePath?: string;
}

/** Real SQLite and a fake for every other port. All of it outlives the app's process. */
export interface TestPhone extends FakeDevice {
  clock: ManualClock;
  database: NodeSqlite['database'];
  dateTimePicker: DateTimePicker;
  files: FakeFiles;
  motionSensor: FakeMotionSensor;
  scheduler: FakeScheduler;
  sqlite: FaultySqlite;

  /** Kills the running process, if any, and starts one without opening the app. */
  startProcess(decorate?: (adapters: Adapters) => Adapters): Services;
  /** Starts a process in the foreground and opens the app. */
  launch(): Promise<Services>;
  kill(): void;
  /** Runs the timers of the next `durationMs`, letting promises settle after each. */
  advance(durationMs: number): Promise<void>;
  advanceMinutes(minutes: number): Promise<void>;
  /** Lets pending promises settle. */
  settle(): Promise<void>;
}

export function createTestPhone({
  platform = 'ios',
  now = '2027-01-12T13:00:00',
  dateTimePicker = { presentation: 'dialog', open: async () => null },
  databasePath,
}: TestPhoneOptions = {}): TestPhone {
  const clock = createManualClock(new Date(now).getTime());
  const nodeSqlite = createNodeSqlite(databasePath);

  const phone: TestPhone = {
    ...createFakeDevice(),
    clock,
    database: nodeSqlite.database,
    dateTimePicker,
    files: createFakeFiles(),
    motionSensor: createFakeMotionSensor(clock),
    scheduler: createFakeScheduler(clock, platform),
    sqlite: createFaultySqlite(nodeSqlite),

    startProcess(decorate = (adapters) => adapters) {
      phone.kill();
      return createServices(decorate(phone));
    },
    async launch() {
      const services = phone.startProcess();
      phone.lifecycle.setInForeground(true);
      await services.open();
      await phone.settle();
      return services;
    },
    kill() {
      clock.clearTimers();
      phone.motionSensor.interrupt();
      phone.lifecycle.clearListeners();
      phone.player.stopSound();
      phone.player.stopVibration();
      phone.foregroundService.isRunning = false;
    },
    async advance(durationMs) {
      const limitAt = clock.getNow() + durationMs;
      do await phone.settle();
      while (clock.runNextTimer(limitAt));
    },
    advanceMinutes: (minutes) => phone.advance(minutes * MINUTE_MS),
    // The promise-based timer stays real under Jest's fake timers.
    settle: () => setImmediate(),
  };
  return phone;
}
