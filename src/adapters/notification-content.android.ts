import { AndroidCategory, AndroidVisibility, type Notification } from 'react-native-notify-kit';

import type { AlarmNotification } from '../domain/alarms/alarm-notification';
import { listActions } from './notification-actions';
import { NOTIFICATION_ICON } from './notification-icon.android';

/** notify-kit parses titles and bodies as HTML, and they can contain the user's label. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export function buildNotificationContent(
  { id, title, body, tone, timeoutMs, isSnoozeOffered }: AlarmNotification,
  channelId: string,
): Notification {
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId,
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: NOTIFICATION_ICON.name,
      color: NOTIFICATION_ICON.color,
      // The flag also repeats the vibration of the channel that has no sound.
      loopSound: tone !== 'fadeIn',
      lightUpScreen: true,
      ongoing: true,
      autoCancel: false,
      timeoutAfter: timeoutMs,
      pressAction: { id: 'default', launchActivity: 'default' },
      // Without `launchActivity` an action runs a headless task, so the phone can stay locked.
      actions: listActions(isSnoozeOffered).map((action) => ({
        title: action.title,
        pressAction: { id: action.id },
      })),
    },
  };
}
