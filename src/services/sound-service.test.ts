import { createAlarmDraft } from '../../test/fixtures/alarms';
import { createNapSetup } from '../../test/fixtures/session-setups';
import { launchApp } from '../../test/launch-app';

/** Returns at the instant at which an alarm begins to ring. */
async function ringAlarm(platform, prepare = async (_app) => {}) {
  const app = await launchApp({ platform });
  await prepare(app);
  await app.services.alarms.save(createAlarmDraft({ hour: 13, minute: 1 }));
  await app.phone.advanceMinutes(1);
  return app;
}

async function denyNotifications({ phone }) {
  phone.scheduler.permission = 'denied';
}

test('on iOS the volume rises to full over the ramp', async () => {
  const { phone } = await ringAlarm('ios');
  expect(phone.player.sound.volume).toBeLessThan(0.1);
  await phone.advance(30_000);
  expect(phone.player.sound.volume).toBe(1);
});

test('an alarm reaches full volume after an earlier ramp was interrupted', async () => {
  const { phone, services } = await ringAlarm('ios');
  await phone.advance(5000);
  await services.ringing.stop();
  await services.alarms.save(createAlarmDraft({ hour: 13, minute: 11 }));
  await phone.advanceMinutes(10.5);
  expect(phone.player.sound.volume).toBe(1);
});

test('Quiet wake only vibrates for the first minute', async () => {
  const { phone } = await ringAlarm('ios', ({ services }) =>
    services.settings.update({ isQuietWakeEnabled: true }),
  );
  await phone.advance(59_000);
  expect(phone.player).toMatchObject({ sound: null, isVibrating: true });
  await phone.advance(1000);
  expect(phone.player.sound).not.toBeNull();
});

test('Stop ends sound and vibration', async () => {
  const { phone, services } = await ringAlarm('ios');
  await services.ringing.stop();
  await phone.advance(1000);
  expect(phone.player).toMatchObject({ sound: null, isVibrating: false });
});

test('the sound ends after 15 min', async () => {
  const { phone } = await ringAlarm('ios');
  await phone.advanceMinutes(15);
  expect(phone.player.sound).toBeNull();
});

test('on Android the player joins the notification after 60 s', async () => {
  const { phone } = await ringAlarm('android');
  await phone.advance(59_000);
  expect(phone.player.sound).toBeNull();
  await phone.advance(1000);
  expect(phone.player.sound).toEqual({ soundId: 'sunrise', volume: 1 });
});

test('on Android the player rings at once when notifications are denied', async () => {
  const { phone } = await ringAlarm('android', denyNotifications);
  await phone.advance(500);
  expect(phone.player.sound).not.toBeNull();
});

test('the player stops in the background, where no timer would end it', async () => {
  const { phone } = await ringAlarm('android', denyNotifications);
  await phone.advance(500);
  phone.lifecycle.setInForeground(false);
  expect(phone.player).toMatchObject({ sound: null, isVibrating: false });
});

test('the player rings in the background while the foreground service runs', async () => {
  const { phone } = await ringAlarm('android', async (app) => {
    await app.services.session.start(createNapSetup());
    await denyNotifications(app);
    app.phone.lifecycle.setInForeground(false);
  });
  await phone.advance(500);
  expect(phone.player.sound).not.toBeNull();
});

test('a preview stops by itself', async () => {
  const { phone, services } = await launchApp();
  services.sound.startPreview('chimes');
  expect(phone.player.sound.soundId).toBe('chimes');
  await phone.advance(6000);
  expect(phone.player.sound).toBeNull();
});

test('stopping a preview does not silence an alarm', async () => {
  const { phone, services } = await ringAlarm('ios');
  services.sound.stopPreview();
  expect(phone.player.sound).not.toBeNull();
});

test('a test alarm rings through the OS after 10 s, with the app killed', async () => {
  const { phone, services } = await launchApp();
  await services.ringing.startTestAlarm();
  phone.kill();
  await phone.advance(10_000);
  expect(phone.scheduler.listDelivered()).toMatchObject([{ title: 'Test alarm' }]);
});
