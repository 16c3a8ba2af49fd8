import { setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { createIosDisplay } from './display.ios';
import { createFileTextStore } from './file-text-store';

let mockBrightness;
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockBrightness,
  setBrightnessAsync: jest.fn(async (brightness) => {
    mockBrightness = brightness;
  }),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const brightnessStore = createFileTextStore('brightness');
const display = createIosDisplay(brightnessStore);
const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

function changeAppState(state) {
  AppState.currentState = state;
  return handleAppStateChange(state);
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.clearAllMocks();
  brightnessStore.clear();
  mockBrightness = 0.6;
});

test.each(['awake', 'dimmed'])('the %s mode prevents automatic locking', async (mode) => {
  await display.setMode(mode);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('session');
});

test('the normal mode allows automatic locking', async () => {
  await display.setMode('normal');

  expect(deactivateKeepAwake).toHaveBeenCalledWith('session');
});

test('the dimmed mode lowers the brightness', async () => {
  await display.setMode('dimmed');

  expect(mockBrightness).toBe(0.01);
});

test('the brightness is restored after dimming twice', async () => {
  await display.setMode('dimmed');
  await display.setMode('dimmed');

  await display.setMode('awake');

  expect(mockBrightness).toBe(0.6);
});

test('a new process restores the brightness after a crash', async () => {
  await display.setMode('dimmed');

  await createIosDisplay(createFileTextStore('brightness')).setMode('normal');

  expect(mockBrightness).toBe(0.6);
});

test('the brightness is restored only once', async () => {
  await display.setMode('dimmed');
  await display.setMode('awake');
  setBrightnessAsync.mockClear();

  await display.setMode('normal');

  expect(setBrightnessAsync).not.toHaveBeenCalled();
});

test('the brightness is restored when the app becomes inactive', async () => {
  await display.setMode('dimmed');

  await changeAppState('inactive');

  expect(mockBrightness).toBe(0.6);
});

test('the screen is dimmed again when the app becomes active', async () => {
  await display.setMode('dimmed');
  await changeAppState('inactive');

  await changeAppState('active');

  expect(mockBrightness).toBe(0.01);
});

test('a restore that iOS ignored in the background is repeated in the foreground', async () => {
  await display.setMode('dimmed');
  AppState.currentState = 'background';
  setBrightnessAsync.mockResolvedValueOnce();
  await display.setMode('normal');

  await changeAppState('active');

  expect(mockBrightness).toBe(0.6);
});
