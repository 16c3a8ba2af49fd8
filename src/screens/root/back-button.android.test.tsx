import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { renderApp, type TestApp } from '../../../test/render-app';

const pressBack = (app: TestApp) => app.perform(() => DeviceEventEmitter.emit('hardwareBackPress'));

afterEach(() => jest.restoreAllMocks());

test('Back closes an open sheet', async () => {
  const app = await renderApp();
  await app.press('Custom', 'radio');
  await pressBack(app);
  expect(screen.queryByRole('heading', { name: 'Custom duration' })).toBeNull();
});

test('Back does not exit the app during a session', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const app = await renderApp();
  await app.press('Start');
  await pressBack(app);
  expect(exitApp).not.toHaveBeenCalled();
});

test('Back leaves an alarm ringing', async () => {
  const app = await renderApp({ seed: { alarms: [{ hour: 13, minute: 1 }] } });
  await app.advanceMinutes(1);
  await pressBack(app);
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});
