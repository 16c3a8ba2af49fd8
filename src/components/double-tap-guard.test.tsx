import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { DoubleTapGuard } from './double-tap-guard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getHeightAfter(durationMs: number) {
  render(<DoubleTapGuard />);
  act(() => jest.advanceTimersByTime(durationMs));
  return getAnimatedStyle(screen.root).height;
}

test('the guard covers its parent for the length of a double tap', () => {
  expect(getHeightAfter(300)).toBe('100%');
});

test('the guard then lets touches through', () => {
  expect(getHeightAfter(400)).toBe(0);
});
