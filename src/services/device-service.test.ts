import { createNapSetup } from '../../test/fixtures/session-setups';
import { launchApp } from '../../test/launch-app';

async function startNap(setup) {
  const app = await launchApp({ platform: 'android' });
  await app.services.session.start(createNapSetup(setup));
  await app.phone.settle();
  return app;
}

test('a session dims the display', async () => {
  expect((await startNap()).phone.display.mode).toBe('dimmed');
});

test('a ring restores the brightness and keeps the display on', async () => {
  const { phone } = await startNap();
  await phone.advanceMinutes(20);
  expect(phone.display.mode).toBe('awake');
});

test('leaving the app restores the brightness', async () => {
  const { phone } = await startNap();
  phone.lifecycle.setInForeground(false);
  await phone.settle();
  expect(phone.display.mode).toBe('normal');
});

test('a launch restores the brightness that a crashed session left', async () => {
  const { phone } = await startNap();
  phone.kill();
  await phone.advanceMinutes(120);
  await phone.launch();
  expect(phone.display.mode).toBe('normal');
});

test('the foreground service and the sensor end with the session', async () => {
  const { phone, services } = await startNap();
  expect([phone.foregroundService.isRunning, phone.motionSensor.getSubscriberCount()]).toEqual([
    true,
    1,
  ]);
  await services.session.end();
  await phone.settle();
  expect([phone.foregroundService.isRunning, phone.motionSensor.getSubscriberCount()]).toEqual([
    false,
    0,
  ]);
});

test('a plain timer needs no foreground service', async () => {
  expect((await startNap({ isPlainTimer: true })).phone.foregroundService.isRunning).toBe(false);
});

test('a background launch does not start the foreground service', async () => {
  const { phone } = await startNap();
  phone.lifecycle.setInForeground(false);
  await phone.startProcess().runBackgroundTask();
  expect(phone.foregroundService.isRunning).toBe(false);
});
