import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii } from '../theme';

const HEIGHT = 6;

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  segmentCount?: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  progress,
  segmentCount = 1,
  color = 'nap',
}: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.bar}
    >
      {Array.from({ length: segmentCount }, (_, index) => {
        const fraction = Math.min(1, Math.max(0, progress * segmentCount - index));
        return (
          <View key={index} style={styles.track}>
            <View
              style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: HEIGHT },
  track: { flex: 1, borderRadius: radii.full, backgroundColor: colors.raised },
  fill: { height: HEIGHT, borderRadius: radii.full },
});
