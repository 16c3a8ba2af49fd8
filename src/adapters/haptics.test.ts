import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('selection plays the selection feedback', () => {
  haptics.play('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('impact plays a light impact', () => {
  haptics.play('impact');

  expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
});
