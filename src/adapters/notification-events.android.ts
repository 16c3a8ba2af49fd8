import notifee, { type Event, EventType } from 'react-native-notify-kit';

import { getPressEvent, type NotificationEventHandler } from './notification-actions';

export function registerAndroidNotificationHandler(handleEvent: NotificationEventHandler): void {
  async function forwardEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.DELIVERED) {
      await handleEvent('delivered');
    } else if (type === EventType.DISMISSED) {
      await handleEvent('dismissed');
    } else if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await handleEvent(getPressEvent(detail.pressAction?.id));
    }
  }

  // notify-kit sends each event to only one of the two. The headless task of a background event
  // keeps the process running until the returned promise settles.
  notifee.onForegroundEvent(forwardEvent);
  notifee.onBackgroundEvent(forwardEvent);
}
