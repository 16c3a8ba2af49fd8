import { createAlarmDraft, EVERY_DAY } from '../../../test/fixtures/alarms';
import { createNapSetup, createNightSetup } from '../../../test/fixtures/session-setups';
import { launchApp } from '../../../test/launch-app';
import { parseInstant } from '../../../test/parse-instant';

/** Lets `callCount` calls of `schedule` through. Later calls never return, as in a suspended app. */
function stallScheduling({ scheduler }, callCount) {
  const { schedule } = scheduler;
  let remainingCount = callCount;
  scheduler.schedule = (notification) =>
    remainingCount-- > 0 ? schedule(notification) : new Promise(() => {});
}

/** Makes each call of `schedule` take 100 ms. */
function delayScheduling({ clock, scheduler }) {
  const { schedule } = scheduler;
  scheduler.schedule = async (notification) => {
    await new Promise((resolve) => clock.setTimer(resolve, 100));
    await schedule(notification);
  };
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  /** Returns at 13:01, when the first of ten daily alarms begins to ring. */
  async function ringFirstAlarm() {
    const app = await launchApp({ platform });
    for (let hour = 13; hour < 23; hour += 1)
      await app.services.alarms.save(createAlarmDraft({ hour, minute: 1, repeatDays: EVERY_DAY }));
    await app.phone.advanceMinutes(1);
    return app;
  }

  test('Stop in a new process ends the sound before the other triggers are re-created', async () => {
    const { phone } = await ringFirstAlarm();
    stallScheduling(phone, 1);
    void phone.startProcess().handleNotificationEvent('stopPressed');
    await phone.advanceMinutes(15);
    expect(await phone.scheduler.listDisplayedIds()).toEqual([]);
    expect(phone.scheduler.listDelivered()).toHaveLength(1);
  });

  test('Stop does not wait for the re-creation that opening the app began', async () => {
    const { phone } = await ringFirstAlarm();
    delayScheduling(phone);
    const services = await phone.launch();
    void services.ringing.stop();
    await phone.advance(300);
    expect(await phone.scheduler.listDisplayedIds()).toEqual([]);
  });

  test('Snooze leaves the ring sounding until the next one is scheduled', async () => {
    const { phone, services } = await launchApp({ platform });
    await services.session.start(createNightSetup({ wakeTargetAt: parseInstant('13:05') }));
    await phone.advanceMinutes(5);
    stallScheduling(phone, 0);
    void services.ringing.snooze();
    await phone.settle();
    expect(await phone.scheduler.listDisplayedIds()).toHaveLength(1);
  });

  test('a nap that becomes due at the instant of an alarm joins its notification', async () => {
    const { phone, services } = await launchApp({ platform });
    await services.alarms.save(createAlarmDraft({ hour: 13, minute: 5 }));
    await services.session.start(createNapSetup({ plannedSleepMin: 5 }));
    await phone.advanceMinutes(5);
    expect(phone.scheduler.listDelivered().at(-1).title).toBe('Nap · Alarm');
  });

  test('a failure to list the displayed notifications does not prevent scheduling', async () => {
    const { phone, services } = await launchApp({ platform });
    jest.spyOn(phone.scheduler, 'listDisplayedIds').mockRejectedValue(new Error('Native failure'));
    await services.alarms.save(createAlarmDraft());
    expect(phone.scheduler.listPending()[1].tone).toBe('full');
  });
});

test('on Android, a ring that is posted late still ends 15 min after it was due', async () => {
  const { phone, services } = await launchApp({ platform: 'android' });
  await services.alarms.save(createAlarmDraft({ hour: 14 }));
  phone.kill();
  await phone.advanceMinutes(74);
  for (const id of await phone.scheduler.listDisplayedIds()) await phone.scheduler.dismiss(id);
  await phone.startProcess().runBackgroundTask();
  phone.kill();
  await phone.advanceMinutes(1);
  expect(await phone.scheduler.listDisplayedIds()).toEqual([]);
});

test('on Android, moving 30 alarms to another zone stays below the limit of 500 triggers', async () => {
  const { phone, services } = await launchApp({ platform: 'android' });
  await services.settings.update({ isQuietWakeEnabled: true });
  for (let minute = 0; minute < 30; minute += 1)
    await services.alarms.save(createAlarmDraft({ minute, repeatDays: [0, 1, 2, 3, 4, 5] }));
  setTimeZone('Europe/London');
  await phone.launch();
  expect(phone.scheduler.peakPendingCount).toBeLessThan(500);
});
