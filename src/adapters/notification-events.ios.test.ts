import * as Notifications from 'expo-notifications';

import { registerIosNotificationHandler } from './notification-events.ios';

jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const handleEvent = jest.fn();

function buildResponse(actionIdentifier, date = 1) {
  return { actionIdentifier, notification: { date, request: { identifier: 'alarm-1' } } };
}

function launchApp(launchResponse = null) {
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  registerIosNotificationHandler(handleEvent);
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['stopPressed', 'stopPressed'],
  ['snoozePressed', 'snoozePressed'],
  ['expo.modules.notifications.actions.DEFAULT', 'opened'],
])('the action %s is reported as %s', (actionIdentifier, expectedEvent) => {
  launchApp();

  emitResponse(buildResponse(actionIdentifier));

  expect(handleEvent.mock.calls).toEqual([[expectedEvent]]);
});

test('a delivery in the foreground is reported', () => {
  launchApp();

  Notifications.addNotificationReceivedListener.mock.lastCall[0]();

  expect(handleEvent.mock.calls).toEqual([['delivered']]);
});

test('the response that launched the app is reported', () => {
  launchApp(buildResponse('stopPressed'));

  expect(handleEvent.mock.calls).toEqual([['stopPressed']]);
});

test('a launch response that also reaches the listener is reported once', () => {
  launchApp(buildResponse('snoozePressed'));

  emitResponse(buildResponse('snoozePressed'));

  expect(handleEvent).toHaveBeenCalledTimes(1);
});

test('a reported response is cleared, so that a reload does not repeat it', () => {
  launchApp(buildResponse('stopPressed'));

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a response to a later delivery with the same id is reported', () => {
  launchApp(buildResponse('stopPressed', 1));

  emitResponse(buildResponse('stopPressed', 2));

  expect(handleEvent).toHaveBeenCalledTimes(2);
});

test.each([
  [true, false],
  [false, true],
])(
  'isMutedInForeground %s shows no banner, with shouldPlaySound %s',
  async (isMutedInForeground, shouldPlaySound) => {
    launchApp();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    const behavior = await handleNotification({
      request: { content: { data: { isMutedInForeground } } },
    });

    expect(behavior).toEqual({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound,
      shouldSetBadge: false,
    });
  },
);
