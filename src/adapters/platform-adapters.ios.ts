import type { Clock } from '../ports/clock';
import { iosDateTimePicker } from './date-time-picker.ios';
import { createIosDisplay } from './display.ios';
import { createFileTextStore } from './file-text-store';
import type { PlatformAdapters } from './platform-adapters';
import { createIosScheduler } from './scheduler.ios';

export { registerIosNotificationHandler as registerNotificationHandler } from './notification-events.ios';

export function createPlatformAdapters(clock: Clock): PlatformAdapters {
  return {
    dateTimePicker: iosDateTimePicker,
    display: createIosDisplay(createFileTextStore('brightness')),
    // iOS has no equivalent: it suspends the app when the phone is locked.
    foregroundService: { isRunning: false, start: async () => {}, stop: async () => {} },
    scheduler: createIosScheduler(clock),
  };
}
