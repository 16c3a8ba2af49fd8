import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
  setNotificationHandler,
} from 'expo-notifications';

import { getPressEvent, type NotificationEventHandler } from './notification-actions';

export function registerIosNotificationHandler(handleEvent: NotificationEventHandler): void {
  let previousResponseKey: string | null = null;

  function forwardResponse({ actionIdentifier, notification }: NotificationResponse): void {
    // The response that launched the app can be both the last response and a listener event.
    const responseKey = [
      notification.request.identifier,
      notification.date,
      actionIdentifier,
    ].join();
    if (responseKey === previousResponseKey) return;
    previousResponseKey = responseKey;
    clearLastNotificationResponse();
    void handleEvent(getPressEvent(actionIdentifier));
  }

  setNotificationHandler({
    handleNotification: async ({ request }) => ({
      // A banner would cover the ringing screen.
      shouldShowBanner: false,
      // Only a notification in the list can be dismissed, which is what ends its sound.
      shouldShowList: true,
      shouldPlaySound: !request.content.data?.isMutedInForeground,
      shouldSetBadge: false,
    }),
  });
  addNotificationReceivedListener(() => void handleEvent('delivered'));
  addNotificationResponseReceivedListener(forwardResponse);

  const launchResponse = getLastNotificationResponse();
  if (launchResponse) forwardResponse(launchResponse);
}
