import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../ports/haptics';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
};

export const haptics: Haptics = {
  play: (feedback) => void FEEDBACK_PLAYERS[feedback](),
};
