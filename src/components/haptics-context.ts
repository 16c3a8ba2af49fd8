import { createContext } from 'react';

export type HapticFeedback = 'selection' | 'impact';

/** Plays haptic feedback. The root layout provides it; outside that layout it does nothing. */
export const HapticsContext = createContext<(feedback: HapticFeedback) => void>(() => {});
