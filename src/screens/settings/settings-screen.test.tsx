import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { VERSION_1_BACKUP } from '../../../test/fixtures/backups';
import { renderApp } from '../../../test/render-app';
import { readAllRows } from '../../../test/stored-rows';
import { importText } from '../../../test/transfer-data';

let app;

beforeEach(async () => {
  app = await renderApp({ path: '/settings' });
});

function getSettings() {
  return app.services.runtime.getState().settings;
}

describe('preferences', () => {
  test('a chosen sensitivity is explained', async () => {
    await app.press('Low', 'radio');
    expect(screen.getByText(/Ignores small movements/)).toBeOnTheScreen();
  });

  test('a chosen sensitivity survives a restart', async () => {
    await app.press('High', 'radio');
    await app.relaunch('/settings');
    expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
  });

  test('a chosen default cutoff appears on its row', async () => {
    await app.press('Default cutoff, Off');
    await app.press('45 min', 'radio');
    expect(screen.getByRole('button', { name: 'Default cutoff, 45 min' })).toBeOnTheScreen();
  });

  test.each([
    ['Volume ramp', { rampSec: 0 }],
    ['Quiet wake', { isQuietWakeEnabled: true }],
  ])('the switch "%s" saves its setting', async (name, expectedSettings) => {
    await app.press(name, 'switch');
    expect(getSettings()).toMatchObject(expectedSettings);
  });

  test('only an iPhone is told that a closed app rings with sound at once', () => {
    expect(screen.queryByText(/rings with sound at once/) !== null).toBe(Platform.OS === 'ios');
  });

  test('a failed save is reported and keeps the previous choice', async () => {
    app.phone.sqlite.failingWriteCount = Infinity;
    await app.press('High', 'radio');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Normal' })).toBeChecked();
  });
});

describe('alarm sound', () => {
  beforeEach(async () => {
    await app.press('Alarm sound, Sunrise');
    await app.press(/^Marimba/, 'radio');
  });

  test('choosing a sound saves it', () => {
    expect(getSettings().soundId).toBe('marimba');
  });

  test('choosing a sound plays it', () => {
    expect(app.phone.player.sound).toEqual({ soundId: 'marimba', volume: 1 });
  });

  test('choosing it again stops the preview', async () => {
    await app.press(/^Marimba/, 'radio');
    expect(app.phone.player.sound).toBeNull();
  });

  test('choosing it after the preview has ended plays it again', async () => {
    await app.advance(6000);
    await app.press(/^Marimba/, 'radio');
    expect(app.phone.player.sound).toMatchObject({ soundId: 'marimba' });
  });

  test('closing the sheet stops the preview', async () => {
    await app.press('Done');
    expect(app.phone.player.sound).toBeNull();
  });
});

describe('test alarm', () => {
  test('it counts down from 10 s', async () => {
    await app.press(/^Test alarm/);
    await app.advance(3000);
    expect(screen.getByRole('timer')).toHaveTextContent('7 seconds until it rings');
  });

  test('it rings after 10 s', async () => {
    await app.press(/^Test alarm/);
    await app.advance(10_000);
    expect(app.getPathname()).toBe('/ringing');
  });

  test('cancelling leaves no notification scheduled', async () => {
    await app.press(/^Test alarm/);
    await app.press('Cancel test');
    expect(app.phone.scheduler.listPending()).toEqual([]);
  });

  test('without the permission, the notice offers "Open settings"', async () => {
    app.phone.scheduler.permission = 'denied';
    await app.press(/^Test alarm/);
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('without the permission, it can ring with the app open', async () => {
    app.phone.scheduler.permission = 'denied';
    await app.press(/^Test alarm/);
    await app.press('Continue with the app open');
    await app.advance(10_000);
    expect(app.getPathname()).toBe('/ringing');
  });
});

describe('export', () => {
  test.each([
    [/^Export backup/, 'nap-timer-backup-2027-01-12.json'],
    [/^Export CSV/, 'nap-timer-sessions-2027-01-12.csv'],
  ])('%s shares %s', async (name, fileName) => {
    await app.press(name);
    expect(app.phone.files.sharedNames).toEqual([fileName]);
  });

  test('progress is shown until the file is ready', async () => {
    app.phone.sqlite.gate = new Promise(() => {});
    await app.press(/^Export backup/);
    expect(screen.getByRole('progressbar', { name: 'Preparing your backup' })).toBeOnTheScreen();
  });

  test('a failed export can be tried again', async () => {
    jest.spyOn(app.phone.files, 'createExport').mockRejectedValueOnce(new Error('ENOSPC'));
    await app.press(/^Export backup/);
    await app.press('Try again');
    expect(app.phone.files.sharedNames).toHaveLength(1);
  });
});

describe('delete all data', () => {
  beforeEach(async () => {
    await app.perform(() => importText(app.services, VERSION_1_BACKUP));
    await app.press('Delete all data');
  });

  test('cancelling keeps the data', async () => {
    await app.press('Cancel');
    expect(readAllRows(app.phone).session).toHaveLength(2);
  });

  test('confirming removes every row', async () => {
    await app.press('Delete all');
    expect(Object.values(readAllRows(app.phone)).flat()).toEqual([]);
  });

  test('confirming returns the screen to the default settings', async () => {
    await app.press('Delete all');
    expect(screen.getByRole('button', { name: 'Alarm sound, Sunrise' })).toBeOnTheScreen();
  });

  test('a failure is reported and keeps the data', async () => {
    app.phone.sqlite.failingWriteCount = Infinity;
    await app.press('Delete all');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(readAllRows(app.phone).session).toHaveLength(2);
  });
});

describe('navigation', () => {
  test.each([
    ['Tags', '/settings/tags'],
    [/^Test placement/, '/settings/placement'],
    [/^Import/, '/settings/import'],
    [/^Privacy and detection/, '/settings/about'],
  ])('%s opens %s', async (name, pathname) => {
    await app.press(name);
    expect(app.getPathname()).toBe(pathname);
  });

  test("the privacy page says whether the phone's own backup includes the data", async () => {
    await app.press(/^Privacy and detection/);
    const expectedText = Platform.OS === 'ios' ? /includes this app's data/ : /leaves this app out/;
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
