import notifee, { EventType } from 'react-native-notify-kit';

import { registerAndroidNotificationHandler } from './notification-events.android';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

describe.each(['onForegroundEvent', 'onBackgroundEvent'])('%s', (methodName) => {
  function emitEvent(handleEvent, type, actionId) {
    registerAndroidNotificationHandler(handleEvent);
    const [observer] = notifee[methodName].mock.lastCall;
    return observer({ type, detail: { pressAction: actionId && { id: actionId } } });
  }

  test.each([
    ['delivered', EventType.DELIVERED, undefined],
    ['dismissed', EventType.DISMISSED, undefined],
    ['opened', EventType.PRESS, 'default'],
    ['stopPressed', EventType.ACTION_PRESS, 'stopPressed'],
    ['snoozePressed', EventType.ACTION_PRESS, 'snoozePressed'],
  ])('reports %s', async (expectedEvent, type, actionId) => {
    const handleEvent = jest.fn();

    await emitEvent(handleEvent, type, actionId);

    expect(handleEvent.mock.calls).toEqual([[expectedEvent]]);
  });

  test('ignores the creation of a trigger', async () => {
    const handleEvent = jest.fn();

    await emitEvent(handleEvent, EventType.TRIGGER_NOTIFICATION_CREATED);

    expect(handleEvent).not.toHaveBeenCalled();
  });

  test('settles with the promise of the handler', async () => {
    const handleEvent = jest.fn().mockRejectedValue(new Error('Handler failed'));

    await expect(emitEvent(handleEvent, EventType.DELIVERED)).rejects.toThrow('Handler failed');
  });
});
