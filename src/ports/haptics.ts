export type HapticFeedback = 'selection' | 'impact';

export interface Haptics {
  play(feedback: HapticFeedback): void;
}
