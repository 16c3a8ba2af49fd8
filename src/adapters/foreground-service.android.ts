import BackgroundService from 'react-native-background-actions';

import type { ForegroundService } from '../ports/foreground-service';
import { NOTIFICATION_ICON } from './notification-icon.android';

/** The service holds a wake lock and keeps timers running for as long as its task is pending. */
function waitUntilStopped(): Promise<void> {
  return new Promise(() => {});
}

export function createAndroidForegroundService(): ForegroundService {
  // `BackgroundService.isRunning` is false until `start` resolves, which would allow two starts.
  let isStarted = false;

  return {
    get isRunning() {
      return isStarted;
    },
    async start() {
      if (isStarted) return;
      isStarted = true;
      try {
        await BackgroundService.start(waitUntilStopped, {
          taskName: 'sleepSession',
          taskTitle: 'Session in progress',
          taskDesc: 'Leave your phone on the mattress beside you.',
          taskIcon: { name: NOTIFICATION_ICON.name, type: 'drawable' },
          color: NOTIFICATION_ICON.color,
          foregroundServiceType: ['health'],
        });
      } catch (error) {
        isStarted = false;
        throw error;
      }
    },
    async stop() {
      isStarted = false;
      await BackgroundService.stop();
    },
  };
}
