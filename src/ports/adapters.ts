import type { AlarmPlayer } from './alarm-player';
import type { AlarmScheduler } from './alarm-scheduler';
import type { AppLifecycle } from './app-lifecycle';
import type { Battery } from './battery';
import type { Clock } from './clock';
import type { DateTimePicker } from './date-time-picker';
import type { Display } from './display';
import type { Files } from './files';
import type { ForegroundService } from './foreground-service';
import type { Haptics } from './haptics';
import type { Locale } from './locale';
import type { MotionSensor } from './motion-sensor';
import type { Sqlite } from './sqlite';
import type { TextStore } from './text-store';
import type { TimeZone } from './time-zone';

/** One implementation of each port. An entry point passes it to `createServices`. */
export interface Adapters {
  battery: Battery;
  clock: Clock;
  dateTimePicker: DateTimePicker;
  display: Display;
  files: Files;
  foregroundService: ForegroundService;
  haptics: Haptics;
  /** Holds changes to the running state until the database has them. */
  journal: TextStore;
  lifecycle: AppLifecycle;
  locale: Locale;
  motionSensor: MotionSensor;
  player: AlarmPlayer;
  scheduler: AlarmScheduler;
  sqlite: Sqlite;
  timeZone: TimeZone;
}
