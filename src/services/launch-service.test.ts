import { MOVING, STILL } from '../../dev/fakes/motion-sources';
import { createAlarmDraft, EVERY_DAY } from '../../test/fixtures/alarms';
import { createNapSetup, createNightSetup } from '../../test/fixtures/session-setups';
import { launchApp } from '../../test/launch-app';
import { parseInstant } from '../../test/parse-instant';
import { readLatestSession } from '../../test/stored-rows';

describe.each(['ios', 'android'])('on %s', (platform) => {
  /** A 20 min nap that started at 13:00 with onset at once, killed at `killedAfterMin`. */
  async function killNap(killedAfterMin) {
    const { phone, services } = await launchApp({ platform });
    await services.session.start(createNapSetup());
    await phone.advanceMinutes(killedAfterMin);
    phone.kill();
    return phone;
  }

  test('a session is reported as resumed once', async () => {
    const services = (await killNap(8)).startProcess();
    expect(await services.open()).toEqual({ isSessionResumed: true });
    expect(await services.open()).toEqual({ isSessionResumed: false });
  });

  test('the run of still epochs continues across a quick restart', async () => {
    const phone = await killNap(3.1);
    const services = await phone.launch();
    await phone.advanceMinutes(2);
    expect(services.runtime.getState().session.onsetAt).toBe(parseInstant('13:00'));
  });

  test('"I’m awake" still excludes earlier epochs after a restart', async () => {
    const phone = await killNap(4);
    await (await phone.launch()).session.restartDetection();
    const services = await phone.launch();
    await phone.advanceMinutes(3);
    expect(services.runtime.getState().session.onsetAt).toBeNull();
  });

  test('the time while the app was dead is unknown, not sleep', async () => {
    const phone = await killNap(8.1);
    await phone.advanceMinutes(3.9);
    const services = await phone.launch();
    await phone.advanceMinutes(8);
    await services.ringing.stop();
    expect(await readLatestSession(services)).toMatchObject({ asleepMin: 16, efficiency: 1 });
  });

  test('an alarm under 15 min overdue rings', async () => {
    const phone = await killNap(8);
    await phone.advanceMinutes(26.9);
    expect((await phone.launch()).runtime.getState().ring.dueAt).toBe(parseInstant('13:20'));
  });

  test('a session that is 15 min overdue completes at its alarm time', async () => {
    const phone = await killNap(8);
    await phone.advanceMinutes(27);
    const session = await readLatestSession(await phone.launch());
    expect(session).toMatchObject({ state: 'completed', endedAt: parseInstant('13:20') });
  });

  test('an alarm stopped from its notification does not ring at the next launch', async () => {
    const phone = await killNap(8);
    await phone.advanceMinutes(12.1);
    await phone.startProcess().handleNotificationEvent('stopPressed');
    const services = await phone.launch();
    await phone.advanceMinutes(15);
    expect(services.runtime.getState().ring).toBeNull();
    expect(phone.scheduler.listDelivered()).toHaveLength(1);
  });

  test('a session stopped from its notification is offered for rating at the next launch', async () => {
    const phone = await killNap(21);
    await phone.startProcess().handleNotificationEvent('stopPressed');
    const services = await phone.launch();
    expect(services.runtime.getState().unratedSessionId).toBe(
      (await readLatestSession(services)).id,
    );
  });

  test('Snooze works from the notification of a killed app', async () => {
    const { phone, services } = await launchApp({ platform });
    await services.session.start(createNightSetup({ wakeTargetAt: parseInstant('14:00') }));
    phone.kill();
    await phone.advanceMinutes(60);
    await phone.startProcess().handleNotificationEvent('snoozePressed');
    expect(phone.scheduler.listPending()[0].fireAt).toBe(parseInstant('14:05'));
  });

  test('a delivery event leaves the notification ringing', async () => {
    const phone = await killNap(8);
    await phone.advanceMinutes(12);
    await phone.startProcess().handleNotificationEvent('delivered');
    expect(await phone.scheduler.listDisplayedIds()).toHaveLength(1);
  });

  test('a ring that a reboot removed is posted again at launch', async () => {
    const phone = await killNap(31);
    for (const id of await phone.scheduler.listDisplayedIds()) await phone.scheduler.dismiss(id);
    await phone.launch();
    expect(await phone.scheduler.listDisplayedIds()).toHaveLength(1);
  });

  test('a return to the foreground re-creates triggers that the OS still lists', async () => {
    const { phone, services } = await launchApp({ platform });
    await services.alarms.save(createAlarmDraft());
    const schedule = jest.spyOn(phone.scheduler, 'schedule');
    phone.lifecycle.setInForeground(false);
    phone.lifecycle.setInForeground(true);
    await phone.settle();
    expect(schedule).toHaveBeenCalledTimes(phone.scheduler.listPending().length);
  });

  test('the background task picks up a change of zone', async () => {
    const { phone, services } = await launchApp({ platform, now: '2027-06-07T20:00' });
    await services.alarms.save(createAlarmDraft({ repeatDays: EVERY_DAY }));
    setTimeZone('Europe/London');
    await phone.startProcess().runBackgroundTask();
    expect(phone.scheduler.listPending()[0].fireAt).toBe(parseInstant('2027-06-08T06:00Z'));
  });

  test('a database that fails to open cancels no alarm', async () => {
    const phone = await killNap(8);
    const pendingNotifications = phone.scheduler.listPending();
    phone.sqlite.isUnavailable = true;
    await expect(phone.launch()).rejects.toThrow('SQLITE_CANTOPEN');
    expect(phone.scheduler.listPending()).toEqual(pendingNotifications);
  });

  test('opening can be tried again after a failure', async () => {
    const phone = await killNap(8);
    phone.sqlite.isUnavailable = true;
    const services = phone.startProcess();
    await expect(services.open()).rejects.toThrow();
    phone.sqlite.isUnavailable = false;
    expect(await services.open()).toEqual({ isSessionResumed: true });
  });

  test('Stop silences a ring when the database fails to open', async () => {
    const phone = await killNap(20);
    phone.sqlite.isUnavailable = true;
    await phone.startProcess().handleNotificationEvent('stopPressed');
    expect([
      ...(await phone.scheduler.listDisplayedIds()),
      ...phone.scheduler.listPending(),
    ]).toEqual([]);
  });

  test('Snooze leaves the alarm ringing when the database fails to open', async () => {
    const { phone, services } = await launchApp({ platform });
    await services.session.start(createNightSetup({ wakeTargetAt: parseInstant('13:05') }));
    await phone.advanceMinutes(5);
    phone.sqlite.isUnavailable = true;
    await phone.startProcess().handleNotificationEvent('snoozePressed');
    expect(await phone.scheduler.listDisplayedIds()).toHaveLength(1);
  });

  test('a delivery event leaves the alarm ringing when the database fails to open', async () => {
    const phone = await killNap(20);
    phone.sqlite.isUnavailable = true;
    await phone.startProcess().handleNotificationEvent('delivered');
    expect(await phone.scheduler.listDisplayedIds()).toHaveLength(1);
  });
});

test('detection continues after Android unregisters the sensor in the background', async () => {
  const { phone, services } = await launchApp({ platform: 'android' });
  phone.motionSensor.source = MOVING;
  await services.session.start(createNapSetup());
  await phone.advanceMinutes(2);
  phone.lifecycle.setInForeground(false);
  phone.motionSensor.interrupt();
  phone.motionSensor.source = STILL;
  await phone.advanceMinutes(6);
  expect(services.runtime.getState().session.onsetAt).toBe(parseInstant('13:02'));
});

test('the watchdog restarts a sensor that stopped without notice', async () => {
  const { phone, services } = await launchApp();
  await services.session.start(createNapSetup());
  phone.motionSensor.interrupt();
  await phone.advance(10_000);
  expect(phone.motionSensor.getSubscriberCount()).toBe(1);
});

test('a kill before Gentle wake is scheduled leaves the alarm at the wake time', async () => {
  const { phone, services } = await launchApp();
  const wakeTargetAt = parseInstant('13:40');
  await services.session.start(createNightSetup({ wakeTargetAt, isGentleWakeEnabled: true }));
  await phone.advanceMinutes(11);
  jest.spyOn(phone.scheduler, 'listPendingIds').mockReturnValueOnce(new Promise(() => {}));
  phone.motionSensor.source = MOVING;
  await phone.advanceMinutes(0.6);
  phone.kill();
  await phone.advanceMinutes(20);
  await phone.startProcess().runBackgroundTask();
  expect(phone.scheduler.listPending()[0]?.fireAt).toBe(wakeTargetAt);
});

test('on iOS, alarms an hour apart both keep their local times after a change of zone', async () => {
  const { phone, services } = await launchApp({ platform: 'ios' });
  for (const hour of [6, 7]) await services.alarms.save(createAlarmDraft({ hour }));
  phone.scheduler.followZoneChange(() => setTimeZone('Europe/London'));
  await services.runBackgroundTask();
  expect(phone.scheduler.listPending()[0].fireAt).toBe(parseInstant('2027-01-13T06:00Z'));
});

test('on Android, the timeout of an unanswered ring prepares the ramp of the next', async () => {
  const { phone, services } = await launchApp({ platform: 'android' });
  await services.alarms.save(createAlarmDraft({ hour: 14, repeatDays: EVERY_DAY }));
  phone.kill();
  await phone.advanceMinutes(75);
  await phone.startProcess().handleNotificationEvent('dismissed');
  expect(phone.scheduler.listPending()[0].tone).toBe('fadeIn');
});
