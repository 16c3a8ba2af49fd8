import { AppState } from 'react-native';

import { appLifecycle } from './app-lifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
])('in the %s state isInForeground is %s', (state, expectedResult) => {
  AppState.currentState = state;

  expect(appLifecycle.isInForeground()).toBe(expectedResult);
});

test('the listener is called only when isInForeground changes', () => {
  const listener = jest.fn();
  AppState.currentState = 'active';
  appLifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) emitState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
