import { createAlarmDraft } from '../../test/fixtures/alarms';
import { launchApp } from '../../test/launch-app';

test.each([
  ['nap', 0.19, false, ['lowBattery']],
  ['nap', 0.2, false, []],
  ['night', 0.49, false, ['lowBattery']],
  ['night', 0.05, true, []],
  ['night', null, false, []],
])(
  'a %s at battery level %s, charging %s, has the risks %j',
  async (sessionType, level, isCharging, expectedRisks) => {
    const { phone, services } = await launchApp();
    phone.battery.status = { level, isCharging };
    expect((await services.readiness.getReadiness(sessionType)).risks).toEqual(expectedRisks);
  },
);

test('an OS restriction is listed before a low battery', async () => {
  const { phone, services } = await launchApp();
  phone.battery.status = { level: 0.1, isCharging: false };
  phone.scheduler.restrictions = ['channelBlocked'];
  expect((await services.readiness.getReadiness('nap')).risks).toEqual([
    'channelBlocked',
    'lowBattery',
  ]);
});

test('the system’s prompt decides an undetermined permission', async () => {
  const { phone, services } = await launchApp();
  Object.assign(phone.scheduler, { permission: 'undetermined', promptAnswer: 'granted' });
  expect(await services.readiness.requestPermission()).toBe(true);
});

test('granting the permission schedules the alarms that the OS refused before', async () => {
  const { phone, services } = await launchApp();
  Object.assign(phone.scheduler, { permission: 'undetermined', isFailing: true });
  await services.alarms.save(createAlarmDraft());
  phone.scheduler.isFailing = false;
  await services.readiness.requestPermission();
  expect(phone.scheduler.listPending()).not.toEqual([]);
});
