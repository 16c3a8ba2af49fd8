import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';

const SEED = { alarms: [{ hour: 13, minute: 1, label: 'Lecture' }] };

describe('when the database cannot be opened', () => {
  async function relaunchWithoutDatabase() {
    const app = await renderApp({ seed: SEED });
    app.phone.sqlite.isUnavailable = true;
    await app.relaunch();
    return app;
  }

  test('the recovery screen names the cause', async () => {
    await relaunchWithoutDatabase();
    expect(screen.getByRole('heading', { name: "Couldn't open your data" })).toBeOnTheScreen();
  });

  test('a scheduled alarm still rings', async () => {
    const app = await relaunchWithoutDatabase();
    await app.advanceMinutes(1);
    expect(await app.phone.scheduler.listDisplayedIds()).toHaveLength(1);
  });

  test('a ringing alarm can be stopped', async () => {
    const app = await relaunchWithoutDatabase();
    await app.advanceMinutes(1);
    await app.press('Stop a ringing alarm');
    await app.advanceMinutes(2);
    expect(await app.phone.scheduler.listDisplayedIds()).toEqual([]);
  });

  test('"Try again" opens the app with its data', async () => {
    const app = await relaunchWithoutDatabase();
    app.phone.sqlite.isUnavailable = false;
    await app.press('Try again');
    await app.press('Alarms', 'tab');
    expect(screen.getByText('Lecture')).toBeOnTheScreen();
  });
});

describe('after a render error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  async function failRendering() {
    const app = await renderApp({ seed: SEED });
    const getPreferences = jest.spyOn(app.phone.locale, 'getPreferences');
    getPreferences.mockImplementation(() => {
      throw new Error('Injected render error.');
    });
    await app.press('Night', 'tab');
    getPreferences.mockRestore();
    return app;
  }

  test('"Try again" restores the app', async () => {
    const app = await failRendering();
    await app.press('Try again');
    expect(screen.getByRole('tab', { name: 'Nap' })).toBeOnTheScreen();
  });

  test('an alarm still rings and can be stopped', async () => {
    const app = await failRendering();
    await app.advanceMinutes(1);
    await app.press('Stop a ringing alarm');
    expect(app.services.runtime.getState().ring).toBeNull();
  });
});
