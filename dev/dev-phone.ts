import { Platform } from 'react-native';

import { createAlarmPlayer } from '../src/adapters/alarm-player';
import { appLifecycle } from '../src/adapters/app-lifecycle';
import { files } from '../src/adapters/files';
import { haptics } from '../src/adapters/haptics';
import { locale } from '../src/adapters/locale';
import { sqlite } from '../src/adapters/sqlite';
import { systemClock } from '../src/adapters/system-clock';
import type { Instant } from '../src/domain/time/units';
import type { Adapters } from '../src/ports/adapters';
import { FADE_DELAY_MS } from '../src/screens/session/fade-delay';
import { createServices, type Services } from '../src/services/create-services';
import { INITIAL_RUNTIME_STATE } from '../src/services/runtime/runtime-state';
import { getClockSpeed } from './clock-speed';
import { DEFAULT_DEV_OPTIONS, type DevOptions } from './dev-options';
import { createFakeDevice } from './fakes/fake-device';
import { createFakeScheduler } from './fakes/fake-scheduler';
import { createFaultySqlite } from './fakes/faulty-sqlite';
import { wheelPicker } from './picker/wheel-picker';
import { type AcceleratedClock, createAcceleratedClock } from './stand-ins/accelerated-clock';
import { createBrowserFiles } from './stand-ins/browser-files';
import { createLocalTextStore } from './stand-ins/local-store';
import { observeSqlite } from './stand-ins/observed-sqlite';
import { createSwitchableSensor } from './stand-ins/switchable-sensor';

/** On a phone these change outside the app, which reads them on its return to the foreground. */
const SYSTEM_OPTION_NAMES: (keyof DevOptions)[] = [
  'battery',
  'isSensorPresent',
  'locale',
  'permission',
  'restrictions',
];

export interface DevPhoneDefaults {
  now?: Instant;
  options?: Partial<DevOptions>;
}

/** The real database, player and haptics, with adjustable stand-ins for the rest of a phone. */
export interface DevPhone {
  adapters: Adapters;
  clock: AcceleratedClock;
  services: Services;
  getOptions(): DevOptions;
  setOptions(changes: Partial<DevOptions>): void;
  isDatabaseBusy(): boolean;
}

/** The options and the time that an earlier launch has stored override `defaults`. */
export function createDevPhone(defaults: DevPhoneDefaults = {}): DevPhone {
  const optionStore = createLocalTextStore('options');
  const storedOptions: Partial<DevOptions> = JSON.parse(optionStore.read() ?? '{}');
  let options = { ...DEFAULT_DEV_OPTIONS, ...defaults.options, ...storedOptions };
  let runtimeState = INITIAL_RUNTIME_STATE;
  let resumeDatabase = (): void => {};

  const getSpeed = (): number => getClockSpeed(options, runtimeState);
  const clock = createAcceleratedClock({
    realClock: systemClock,
    store: createLocalTextStore('clock'),
    initialNow: defaults.now ?? systemClock.getNow(),
    getSpeed,
  });
  const device = createFakeDevice();
  const scheduler = createFakeScheduler(clock, options.platform);
  const observedSqlite = observeSqlite(sqlite);
  const faultySqlite = createFaultySqlite(observedSqlite);

  function applyOptions(): void {
    const { databaseFault, permission } = options;
    scheduler.promptAnswer = permission === 'denied' ? 'denied' : 'granted';
    scheduler.restrictions = options.restrictions;
    scheduler.isFailing = options.isSchedulingFailing;
    device.battery.status = options.battery;
    device.locale.preferences = options.locale ?? locale.getPreferences();
    faultySqlite.failingWriteCount = databaseFault === 'failingWrites' ? Infinity : 0;
    faultySqlite.isUnavailable = databaseFault === 'unavailable';
    resumeDatabase();
    faultySqlite.gate =
      databaseFault === 'stalled' ? new Promise((resolve) => (resumeDatabase = resolve)) : null;
  }
  scheduler.permission = options.permission;
  applyOptions();
  appLifecycle.subscribe(device.lifecycle.setInForeground);

  const adapters: Adapters = {
    ...device,
    clock,
    dateTimePicker: wheelPicker,
    files: Platform.OS === 'web' ? createBrowserFiles() : files,
    haptics,
    journal: createLocalTextStore('journal'),
    motionSensor: createSwitchableSensor({
      clock,
      getOptions: () => options,
      getDetectionStartedAt: () => runtimeState.session?.detectionStartedAt ?? null,
    }),
    player: createAlarmPlayer(),
    scheduler,
    sqlite: faultySqlite,
  };
  const services = createServices(adapters);
  services.runtime.stateActor.subscribe(({ context }) => (runtimeState = context));

  /** The fade waits for the person who is watching, so acceleration does not shorten it. */
  function setScreenTimer(callback: () => void, delayMs: number): () => void {
    const isRealTime = delayMs === FADE_DELAY_MS && getSpeed() > 0;
    return (isRealTime ? systemClock : clock).setTimer(callback, delayMs);
  }

  return {
    adapters,
    clock,
    services: { ...services, clock: { getNow: clock.getNow, setTimer: setScreenTimer } },
    getOptions: () => options,
    setOptions(changes) {
      options = { ...options, ...changes };
      optionStore.write(JSON.stringify(options));
      // Changing another option keeps the answer given to the permission prompt.
      scheduler.permission = changes.permission ?? scheduler.permission;
      applyOptions();
      if (SYSTEM_OPTION_NAMES.some((name) => name in changes)) {
        device.lifecycle.setInForeground(false);
        device.lifecycle.setInForeground(true);
      }
    },
    isDatabaseBusy: observedSqlite.isBusy,
  };
}
