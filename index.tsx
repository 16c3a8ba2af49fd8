import { registerRootComponent } from 'expo';

import { createAccelerometer } from './src/adapters/accelerometer';
import { createAlarmPlayer } from './src/adapters/alarm-player';
import { appLifecycle } from './src/adapters/app-lifecycle';
import { registerBackgroundTask } from './src/adapters/background-task';
import { battery } from './src/adapters/battery';
import { createFileTextStore } from './src/adapters/file-text-store';
import { files } from './src/adapters/files';
import { haptics } from './src/adapters/haptics';
import { locale } from './src/adapters/locale';
import {
  createPlatformAdapters,
  registerNotificationHandler,
} from './src/adapters/platform-adapters';
import { sqlite } from './src/adapters/sqlite';
import { systemClock } from './src/adapters/system-clock';
import { createTimeZone } from './src/adapters/time-zone';
import { App } from './src/app';
import { createServices } from './src/services/create-services';

const services = createServices({
  ...createPlatformAdapters(systemClock),
  battery,
  clock: systemClock,
  files,
  haptics,
  journal: createFileTextStore('journal'),
  lifecycle: appLifecycle,
  locale,
  motionSensor: createAccelerometer(systemClock),
  player: createAlarmPlayer(),
  sqlite,
  timeZone: createTimeZone(),
});

// At module scope, because the OS runs both without mounting a view.
registerNotificationHandler((event) => services.handleNotificationEvent(event));
void registerBackgroundTask(() => services.runBackgroundTask());

registerRootComponent(() => <App services={services} />);
