import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { ProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import type { PlacementActivity } from '../../domain/placement/evaluate-placement';
import { spacing } from '../../theme';

/** The least activity that fills a bar, so that sensor noise alone never does. */
const MIN_FULL_SCALE_G = 0.02;

export function ActivityCard({ still, turn }: PlacementActivity): ReactElement {
  const fullScale = Math.max(still, turn, MIN_FULL_SCALE_G);
  const bars = [
    { label: 'Lying still', activity: still, color: 'tertiary' },
    { label: 'Turning over', activity: turn, color: 'nap' },
  ] as const;
  return (
    <Card>
      <Text role="heading" variant="heading">
        What your phone felt
      </Text>
      {bars.map(({ label, activity, color }) => (
        <View key={label} style={styles.bar}>
          <Text variant="secondary" color="secondary" aria-hidden>
            {label}
          </Text>
          <ProgressBar label={label} progress={activity / fullScale} color={color} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingBottom: spacing.xs },
});
