import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  setNotificationChannelAsync,
} from 'expo-notifications';
import notifee, {
  AlarmType,
  AndroidVisibility,
  RepeatFrequency,
  TriggerType,
} from 'react-native-notify-kit';

import { buildAlarmNotification } from '../../test/fixtures/alarms';
import { DAY_MS, HOUR_MS } from '../domain/time/units';
import { createAndroidScheduler } from './scheduler.android';
import { systemClock } from './system-clock';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationChannelAsync: jest.fn(),
}));

// Only the native module is replaced, so that notify-kit's own validation runs.
const nativeModule = {
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  getTriggerNotificationIds: jest.fn(),
  getDisplayedNotifications: jest.fn(),
};
jest.spyOn(notifee, 'native', 'get').mockReturnValue(nativeModule);

const NATIVE_TYPE_DISPLAYED = 1;
const NATIVE_TYPE_TRIGGER = 2;
const { fireAt: FIRE_AT } = buildAlarmNotification();
const scheduler = createAndroidScheduler(systemClock);

async function scheduleAndGetNativeCall(overrides) {
  await scheduler.schedule(buildAlarmNotification(overrides));
  const [content, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { content, trigger };
}

beforeEach(() => {
  jest.useFakeTimers({ now: FIRE_AT - HOUR_MS });
  for (const method of Object.values(nativeModule)) method.mockReset().mockResolvedValue();
});

describe('channels', () => {
  test('a channel has high importance and plays on the alarm stream', async () => {
    await scheduler.schedule(buildAlarmNotification());

    expect(setNotificationChannelAsync).toHaveBeenLastCalledWith('alarm.v1.chimes.full', {
      name: 'Alarm: Chimes',
      sound: 'chimes.wav',
      importance: AndroidImportance.HIGH,
      audioAttributes: {
        usage: AndroidAudioUsage.ALARM,
        contentType: AndroidAudioContentType.SONIFICATION,
      },
      enableVibrate: true,
      vibrationPattern: [0, 700, 500, 700, 1100],
      lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
      showBadge: false,
    });
  });

  test.each([
    ['fadeIn', 'alarm.v1.chimes.fadeIn', 'chimes_fade_in.wav'],
    ['vibration', 'alarm.v1.vibration', null],
  ])('the %s tone has the channel %s with the sound %s', async (tone, channelId, sound) => {
    await scheduler.schedule(buildAlarmNotification({ tone }));

    expect(setNotificationChannelAsync).toHaveBeenLastCalledWith(
      channelId,
      expect.objectContaining({ sound }),
    );
  });
});

describe('content', () => {
  test('a notification is an ongoing alarm that can be stopped from the lock screen', async () => {
    const createTrigger = jest.spyOn(notifee, 'createTriggerNotification');

    await scheduler.schedule(buildAlarmNotification());

    expect(createTrigger.mock.lastCall[0]).toEqual({
      id: 'alarm-1',
      title: 'Gym',
      body: 'Time to get up',
      android: {
        channelId: 'alarm.v1.chimes.full',
        category: 'alarm',
        visibility: AndroidVisibility.PUBLIC,
        smallIcon: 'notification_icon',
        color: '#FFB86B',
        loopSound: true,
        lightUpScreen: true,
        ongoing: true,
        autoCancel: false,
        timeoutAfter: 900_000,
        pressAction: { id: 'default', launchActivity: 'default' },
        actions: [{ title: 'Stop', pressAction: { id: 'stopPressed' } }],
      },
    });
  });

  test.each([
    ['fadeIn', false],
    ['vibration', true],
  ])('the %s tone sets loopSound to %s', async (tone, loopSound) => {
    const { content } = await scheduleAndGetNativeCall({ tone });

    expect(content.android.loopSound).toBe(loopSound);
  });

  test('isSnoozeOffered adds a Snooze action that launches no activity', async () => {
    const { content } = await scheduleAndGetNativeCall({ isSnoozeOffered: true });

    expect(content.android.actions[1]).toEqual({
      title: 'Snooze 5 min',
      pressAction: { id: 'snoozePressed' },
    });
  });

  test('markup in a label stays text', async () => {
    const { content } = await scheduleAndGetNativeCall({ title: '<b>R&D' });

    expect(content.title).toBe('&lt;b>R&amp;D');
  });
});

describe('triggers', () => {
  test.each([
    ['instant', RepeatFrequency.NONE],
    ['daily', RepeatFrequency.DAILY],
    ['weekly', RepeatFrequency.WEEKLY],
  ])('the %s trigger is an alarm clock', async (triggerKind, repeatFrequency) => {
    const { trigger } = await scheduleAndGetNativeCall({ trigger: triggerKind });

    expect(trigger).toMatchObject({
      type: TriggerType.TIMESTAMP,
      timestamp: FIRE_AT,
      repeatFrequency,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  });

  test('a notification 1 ms in the future is not displayed early', async () => {
    jest.setSystemTime(FIRE_AT - 1);

    await scheduler.schedule(buildAlarmNotification());

    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });

  test('a due notification is displayed at once', async () => {
    jest.setSystemTime(FIRE_AT);

    await scheduler.schedule(buildAlarmNotification());

    expect(nativeModule.displayNotification.mock.calls).toMatchObject([[{ id: 'alarm-1' }]]);
  });

  test('a due notification replaces the pending trigger with its id', async () => {
    jest.setSystemTime(FIRE_AT);

    await scheduler.schedule(buildAlarmNotification());

    expect(nativeModule.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [['alarm-1'], NATIVE_TYPE_TRIGGER, null],
    ]);
  });

  test('a notification that becomes due during the native call is displayed', async () => {
    nativeModule.createTriggerNotification.mockImplementation(async () =>
      jest.setSystemTime(FIRE_AT + 1),
    );

    await scheduler.schedule(buildAlarmNotification({ trigger: 'daily' }));

    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('a due weekly notification repeats from the next week', async () => {
    jest.setSystemTime(FIRE_AT);

    const { trigger } = await scheduleAndGetNativeCall({ trigger: 'weekly' });

    expect(trigger.timestamp).toBe(FIRE_AT + 7 * DAY_MS);
  });

  test('a native failure rejects', async () => {
    nativeModule.createTriggerNotification.mockRejectedValue(new Error('Maximum limit reached'));

    await expect(scheduler.schedule(buildAlarmNotification())).rejects.toThrow('Maximum limit');
  });
});

describe('listing and removal', () => {
  test.each([
    ['cancel', NATIVE_TYPE_TRIGGER],
    ['dismiss', NATIVE_TYPE_DISPLAYED],
  ])('%s removes only native notification type %i', async (methodName, nativeType) => {
    await scheduler[methodName]('alarm-1');

    expect(nativeModule.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [['alarm-1'], nativeType, null],
    ]);
  });

  test('listPendingIds returns the trigger ids', async () => {
    nativeModule.getTriggerNotificationIds.mockResolvedValue(['alarm-1']);

    expect(await scheduler.listPendingIds()).toEqual(['alarm-1']);
  });

  test('listDisplayedIds excludes the notification of the foreground service', async () => {
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { id: '92901', notification: { android: { channelId: 'RN_BACKGROUND_ACTIONS_CHANNEL' } } },
      { id: 'alarm-1', notification: { android: { channelId: 'alarm.v1.chimes.full' } } },
    ]);

    expect(await scheduler.listDisplayedIds()).toEqual(['alarm-1']);
  });
});
