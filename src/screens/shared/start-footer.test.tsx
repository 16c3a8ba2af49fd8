import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../../test/render-app';
import { SECOND_MS } from '../../domain/time/units';

const NOTICE_TITLE = "Alarms can't ring while the app is closed";

async function startWithPermissionDenied() {
  const app = await renderApp({ configure: (phone) => (phone.scheduler.permission = 'denied') });
  await app.press('Start');
  return app;
}

describe('permission notice', () => {
  test('acceptance check 12: a denied permission blocks Start and offers "Open settings"', async () => {
    const app = await startWithPermissionDenied();
    expect(screen.getByRole('heading', { name: NOTICE_TITLE })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(app.services.runtime.getState().session).toBeNull();
  });

  test('opens the system settings', async () => {
    const app = await startWithPermissionDenied();
    await app.press('Open settings');
    expect(app.phone.scheduler.openSettingsCount).toBe(1);
  });

  test('starts the nap on return with the permission granted', async () => {
    const app = await startWithPermissionDenied();
    await app.setInForeground(false);
    app.phone.scheduler.permission = 'granted';
    await app.setInForeground(true);
    expect(app.getPathname()).toBe('/session');
  });

  test('stays open on return with the permission still denied', async () => {
    const app = await startWithPermissionDenied();
    await app.setInForeground(false);
    await app.setInForeground(true);
    expect(screen.getByRole('heading', { name: NOTICE_TITLE })).toBeOnTheScreen();
  });

  test('continues to a session that says to keep the app open', async () => {
    const app = await startWithPermissionDenied();
    await app.press('Continue with the app open');
    expect(screen.getByText(/Keep the app open/)).toBeOnTheScreen();
  });

  test('also appears when scheduling fails', async () => {
    const app = await renderApp({ configure: (phone) => (phone.scheduler.isFailing = true) });
    await app.press('Start');
    expect(screen.getByRole('heading', { name: NOTICE_TITLE })).toBeOnTheScreen();
  });
});

describe('alarm risk', () => {
  const LOW_BATTERY = { level: 0.1, isCharging: false };

  test('warns of a low battery', async () => {
    await renderApp({ configure: (phone) => (phone.battery.status = LOW_BATTERY) });
    expect(screen.getByText(/Battery is low/)).toBeOnTheScreen();
  });

  test('removes the battery warning once the phone charges', async () => {
    const app = await renderApp({ configure: (phone) => (phone.battery.status = LOW_BATTERY) });
    app.phone.battery.status = { ...LOW_BATTERY, isCharging: true };
    await app.advance(10 * SECOND_MS);
    expect(screen.queryByText(/Battery is low/)).toBeNull();
  });

  test('opens the system page that lifts a restriction', async () => {
    const app = await renderApp({
      configure: (phone) => (phone.scheduler.restrictions = ['inexactAlarms']),
    });
    const openSettings = jest.spyOn(app.phone.scheduler, 'openSettings');
    await app.press(/Allow exact alarms/);
    expect(openSettings).toHaveBeenCalledWith('inexactAlarms');
  });

  test('reminds only iPhone users of the volume and of silent mode', async () => {
    await renderApp();
    const reminders = screen.queryAllByText(/Turn the volume up. To ring on silent/);
    expect(reminders).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });
});

describe('alarm summary', () => {
  test('names a regular alarm that is due before the latest alarm time', async () => {
    await renderApp({ seed: { alarms: [{ hour: 14, minute: 49 }] } });
    expect(screen.getByText('Your 14:49 alarm will still ring')).toBeOnTheScreen();
  });

  test('leaves out a regular alarm that is due at the latest alarm time', async () => {
    await renderApp({ seed: { alarms: [{ hour: 14, minute: 50 }] } });
    expect(screen.queryByText(/will still ring/)).toBeNull();
  });

  test('names a regular alarm that is due during a night without an alarm', async () => {
    const seed = { alarms: [{ hour: 5, minute: 45 }] };
    const app = await renderApp({ path: '/night', now: '2027-01-12T23:00', seed });
    await app.press('No alarm', 'radio');
    expect(screen.getByText('Your 05:45 alarm will still ring')).toBeOnTheScreen();
  });

  test('says that Quiet wake is on', async () => {
    await renderApp({ seed: { settings: { isQuietWakeEnabled: true } } });
    expect(screen.getByText('Rings by 14:50 at the latest · Quiet wake')).toBeOnTheScreen();
  });
});

test('a plain timer starts without the first-run guide', async () => {
  const app = await renderApp({ seed: { settings: { hasSeenGuide: false } } });
  await app.press('Plain timer', 'checkbox');
  await app.press('Start');
  expect(app.getPathname()).toBe('/session');
});
