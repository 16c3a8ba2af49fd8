import { createAlarmDraft, EVERY_DAY } from '../../../test/fixtures/alarms';
import { createNapSetup } from '../../../test/fixtures/session-setups';
import { launchApp } from '../../../test/launch-app';
import { parseInstant } from '../../../test/parse-instant';

describe('after the system clock is set back', () => {
  /** Returns at 13:20, when a nap rings. */
  async function ringNap() {
    const app = await launchApp();
    await app.services.session.start(createNapSetup());
    await app.phone.advanceMinutes(20);
    return app;
  }

  test('a nap that starts before the previous ring detects onset', async () => {
    const { phone, services } = await ringNap();
    await services.ringing.stop();
    phone.clock.setNow(parseInstant('12:00'));
    await services.session.start(createNapSetup());
    await phone.advanceMinutes(6);
    expect(services.runtime.getState().session.onsetAt).toBe(parseInstant('12:00'));
  });

  test('a session that had begun to ring can be ended', async () => {
    const { phone, services } = await ringNap();
    phone.clock.setNow(parseInstant('13:10'));
    await services.session.end();
    expect(services.runtime.getState().session).toBeNull();
  });
});

test('on Android, an alarm that rings at the previous zone’s time keeps ringing', async () => {
  const { phone, services } = await launchApp({ platform: 'android' });
  await services.alarms.save(createAlarmDraft({ hour: 14, repeatDays: EVERY_DAY }));
  phone.kill();
  setTimeZone('Europe/Helsinki');
  await phone.advanceMinutes(60);
  await phone.startProcess().handleNotificationEvent('delivered');
  expect(await phone.scheduler.listDisplayedIds()).toHaveLength(1);
});

describe('while `Date` still uses the previous zone', () => {
  /** An alarm for 14:00 in Berlin, and the app suspended until 14:20 there, 13:20 in London. */
  async function travelWest(platform) {
    const { phone, services } = await launchApp({ platform });
    await services.alarms.save(createAlarmDraft({ hour: 14 }));
    phone.lifecycle.setInForeground(false);
    await phone.settle();
    phone.timeZone.hasChanged = true;
    phone.clock.setNow(parseInstant('14:20'));
    return { phone, services };
  }

  test.each(['ios', 'android'])('on %s, opening the app reloads it once', async (platform) => {
    const { phone } = await travelWest(platform);
    phone.lifecycle.setInForeground(true);
    await phone.advance(1000);
    expect(phone.timeZone.reloadCount).toBe(1);
  });

  test('an alarm that is overdue only in the previous zone survives the reload', async () => {
    const { phone } = await travelWest('ios');
    phone.lifecycle.setInForeground(true);
    await phone.advance(1000);
    setTimeZone('Europe/London');
    phone.timeZone.hasChanged = false;
    await phone.launch();
    expect(phone.scheduler.listPending()[0].fireAt).toBe(parseInstant('14:00'));
  });

  test('on iOS, the background task leaves the notifications alone', async () => {
    const { phone, services } = await travelWest('ios');
    const listPendingIds = jest.spyOn(phone.scheduler, 'listPendingIds');
    await services.runBackgroundTask();
    expect(listPendingIds).not.toHaveBeenCalled();
  });

  test('on Android, Stop works from the lock screen', async () => {
    const { phone, services } = await travelWest('android');
    phone.clock.setNow(parseInstant('14:01'));
    await services.handleNotificationEvent('stopPressed');
    expect(await phone.scheduler.listDisplayedIds()).toEqual([]);
  });

  test('the foreground service stops before the reload, which would orphan it', async () => {
    const { phone, services } = await launchApp({ platform: 'android' });
    await services.session.start(createNapSetup());
    phone.timeZone.hasChanged = true;
    await phone.advance(33_000);
    expect(phone.foregroundService.isRunning).toBe(false);
  });

  test('a nap still rings when the reload has no effect', async () => {
    const { phone, services } = await launchApp();
    await services.session.start(createNapSetup({ isPlainTimer: true }));
    phone.timeZone.hasChanged = true;
    await phone.advanceMinutes(20);
    expect(phone.player.sound).not.toBeNull();
  });
});
