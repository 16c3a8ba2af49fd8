import { deactivateKeepAwake } from 'expo-keep-awake';

import { createAndroidDisplay } from './display.android';

const mockCalls = [];
function mockRecorder(name) {
  return jest.fn(async (...args) => mockCalls.push([name, ...args]));
}
jest.mock('expo-brightness', () => ({
  setBrightnessAsync: mockRecorder('setBrightness'),
  restoreSystemBrightnessAsync: mockRecorder('restoreBrightness'),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: mockRecorder('activate'),
  deactivateKeepAwake: mockRecorder('deactivate'),
}));

const EXPECTED_CALLS = {
  normal: [['deactivate', 'session'], ['restoreBrightness']],
  awake: [['deactivate', 'session'], ['activate', 'session'], ['restoreBrightness']],
  dimmed: [
    ['deactivate', 'session'],
    ['activate', 'session'],
    ['setBrightness', 0.01],
  ],
};

beforeEach(() => {
  mockCalls.length = 0;
});

test.each(['normal', 'awake', 'dimmed'])('the %s mode is applied to the window', async (mode) => {
  await createAndroidDisplay().setMode(mode);

  expect(mockCalls).toEqual(EXPECTED_CALLS[mode]);
});

test('concurrent calls are applied in order', async () => {
  const display = createAndroidDisplay();

  await Promise.all([display.setMode('dimmed'), display.setMode('normal')]);

  expect(mockCalls).toEqual([...EXPECTED_CALLS.dimmed, ...EXPECTED_CALLS.normal]);
});

test('setMode does nothing without an activity', async () => {
  deactivateKeepAwake.mockRejectedValueOnce({ code: 'ERR_MISSING_ACTIVITY' });

  await createAndroidDisplay().setMode('dimmed');

  expect(mockCalls).toEqual([]);
});

test('a failed call does not block the next one', async () => {
  const display = createAndroidDisplay();
  deactivateKeepAwake.mockRejectedValueOnce(new Error('Native failure'));
  await expect(display.setMode('dimmed')).rejects.toThrow('Native failure');

  await display.setMode('normal');

  expect(mockCalls).toEqual(EXPECTED_CALLS.normal);
});
