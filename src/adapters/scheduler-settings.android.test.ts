import { AndroidImportance, getNotificationChannelsAsync } from 'expo-notifications';
import notifee, { AndroidNotificationSetting, AuthorizationStatus } from 'react-native-notify-kit';

import { createAndroidScheduler } from './scheduler.android';
import { systemClock } from './system-clock';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getNotificationChannelsAsync: jest.fn(),
}));
jest.spyOn(notifee, 'getNotificationSettings');
jest.spyOn(notifee, 'requestPermission');
jest.spyOn(notifee, 'openNotificationSettings').mockResolvedValue();
jest.spyOn(notifee, 'openAlarmPermissionSettings').mockResolvedValue();

const CHANNEL_ID = 'alarm.v1.chimes.full';
const scheduler = createAndroidScheduler(systemClock);

function setChannel(id, importance) {
  getNotificationChannelsAsync.mockResolvedValue([{ id, importance }]);
}

function setExactAlarmAccess(alarm) {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });
}

beforeEach(() => {
  jest.clearAllMocks();
  setChannel(CHANNEL_ID, AndroidImportance.HIGH);
  setExactAlarmAccess(AndroidNotificationSetting.ENABLED);
});

test.each([
  ['granted', AuthorizationStatus.AUTHORIZED],
  ['denied', AuthorizationStatus.DENIED],
  ['undetermined', AuthorizationStatus.NOT_DETERMINED],
])('getPermission reports %s', async (expectedPermission, authorizationStatus) => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await scheduler.getPermission()).toBe(expectedPermission);
});

test('requestPermission reports the result of the system prompt', async () => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await scheduler.requestPermission()).toBe('denied');
});

test('the default settings have no restrictions', async () => {
  expect(await scheduler.getRestrictions()).toEqual([]);
});

test.each(['NONE', 'LOW'])('an alarm channel with importance %s is blocked', async (importance) => {
  setChannel(CHANNEL_ID, AndroidImportance[importance]);

  expect(await scheduler.getRestrictions()).toEqual(['channelBlocked']);
});

test('the silent channel of the foreground service is not a restriction', async () => {
  setChannel('RN_BACKGROUND_ACTIONS_CHANNEL', AndroidImportance.LOW);

  expect(await scheduler.getRestrictions()).toEqual([]);
});

test('missing exact-alarm access is a restriction', async () => {
  setExactAlarmAccess(AndroidNotificationSetting.DISABLED);

  expect(await scheduler.getRestrictions()).toEqual(['inexactAlarms']);
});

test("openSettings opens the app's notification settings by default", async () => {
  await scheduler.openSettings();

  expect(notifee.openNotificationSettings).toHaveBeenCalledWith(undefined);
});

test('openSettings opens the page of the blocked channel', async () => {
  setChannel(CHANNEL_ID, AndroidImportance.NONE);

  await scheduler.openSettings('channelBlocked');

  expect(notifee.openNotificationSettings).toHaveBeenCalledWith(CHANNEL_ID);
});

test('openSettings opens the exact-alarm page', async () => {
  await scheduler.openSettings('inexactAlarms');

  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
});
