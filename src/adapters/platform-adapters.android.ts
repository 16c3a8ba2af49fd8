import type { Clock } from '../ports/clock';
import { androidDateTimePicker } from './date-time-picker.android';
import { createAndroidDisplay } from './display.android';
import { createAndroidForegroundService } from './foreground-service.android';
import type { PlatformAdapters } from './platform-adapters';
import { createAndroidScheduler } from './scheduler.android';

export { registerAndroidNotificationHandler as registerNotificationHandler } from './notification-events.android';

export function createPlatformAdapters(clock: Clock): PlatformAdapters {
  return {
    dateTimePicker: androidDateTimePicker,
    display: createAndroidDisplay(),
    foregroundService: createAndroidForegroundService(),
    scheduler: createAndroidScheduler(clock),
  };
}
