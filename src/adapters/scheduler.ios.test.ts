import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { buildAlarmNotification } from '../../test/fixtures/alarms';
import { HOUR_MS } from '../domain/time/units';
import { createIosScheduler } from './scheduler.ios';
import { systemClock } from './system-clock';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
}));

const { fireAt: FIRE_AT } = buildAlarmNotification();
const scheduler = createIosScheduler(systemClock);

async function scheduleAndGetRequest(overrides) {
  await scheduler.schedule(buildAlarmNotification(overrides));
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: FIRE_AT - HOUR_MS });
});

describe('schedule', () => {
  test('an instant trigger is a time-sensitive request with an interval', async () => {
    expect(await scheduleAndGetRequest({ isMutedInForeground: true })).toEqual({
      identifier: 'alarm-1',
      content: {
        title: 'Gym',
        body: 'Time to get up',
        sound: 'chimes.wav',
        interruptionLevel: 'timeSensitive',
        categoryIdentifier: 'alarm',
        data: { isMutedInForeground: true },
      },
      trigger: { type: 'timeInterval', seconds: 3600 },
    });
  });

  test('the fadeIn tone plays the fade-in file', async () => {
    const { content } = await scheduleAndGetRequest({ tone: 'fadeIn' });

    expect(content.sound).toBe('chimes_fade_in.wav');
  });

  test('isSnoozeOffered selects a category whose Stop and Snooze open the app', async () => {
    const { content } = await scheduleAndGetRequest({ isSnoozeOffered: true });

    const options = { opensAppToForeground: true };
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      content.categoryIdentifier,
      [
        { identifier: 'stopPressed', buttonTitle: 'Stop', options },
        { identifier: 'snoozePressed', buttonTitle: 'Snooze 5 min', options },
      ],
    );
  });

  test('a localTime trigger has a full local date and no time zone', async () => {
    const { trigger } = await scheduleAndGetRequest({
      trigger: 'localTime',
      fireAt: FIRE_AT + 30_000,
    });

    expect(trigger).toEqual({
      type: 'calendar',
      year: 2027,
      month: 1,
      day: 18,
      hour: 7,
      minute: 0,
      second: 30,
    });
  });

  test.each(['instant', 'localTime'])('a due %s trigger is delivered at once', async (kind) => {
    jest.setSystemTime(FIRE_AT);

    const { trigger } = await scheduleAndGetRequest({ trigger: kind });

    expect(trigger).toBeNull();
  });

  test('a localTime trigger that becomes due during the native call is delivered at once', async () => {
    Notifications.scheduleNotificationAsync.mockImplementationOnce(async () =>
      jest.setSystemTime(FIRE_AT + 1),
    );

    const { trigger } = await scheduleAndGetRequest({ trigger: 'localTime' });

    expect(trigger).toBeNull();
  });
});

describe('listing and removal', () => {
  test('cancel removes only the pending request', async () => {
    await scheduler.cancel('alarm-1');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alarm-1');
    expect(Notifications.dismissNotificationAsync).not.toHaveBeenCalled();
  });

  test('dismiss removes only the delivered notification', async () => {
    await scheduler.dismiss('alarm-1');

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('alarm-1');
    expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  });

  test('listPendingIds returns the identifiers of the pending requests', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'alarm-1' }]);

    expect(await scheduler.listPendingIds()).toEqual(['alarm-1']);
  });

  test('listDisplayedIds returns the identifiers of the delivered notifications', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: { identifier: 'alarm-1' } },
    ]);

    expect(await scheduler.listDisplayedIds()).toEqual(['alarm-1']);
  });
});

describe('settings', () => {
  test('getPermission reports the authorization status', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    expect(await scheduler.getPermission()).toBe('undetermined');
  });

  test('requestPermission asks for alerts and sound', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

    expect(await scheduler.requestPermission()).toBe('granted');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  test.each([
    [true, []],
    [false, ['channelBlocked']],
  ])('allowsSound %s gives the restrictions %j', async (allowsSound, expectedRestrictions) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, ios: { allowsSound } });

    expect(await scheduler.getRestrictions()).toEqual(expectedRestrictions);
  });

  test("openSettings opens the app's page in Settings", async () => {
    await scheduler.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
