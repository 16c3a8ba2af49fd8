import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '../../../components/card';
import { Icon, type IconName } from '../../../components/icon';
import { ProgressBar } from '../../../components/progress-bar';
import { Text } from '../../../components/text';
import { MIN_SESSION_COUNT } from '../../../domain/insights/statistics';
import { type Accent, spacing } from '../../../theme';

interface PendingCardProps {
  title: string;
  /** Omit it for a card of half the width, whose title is then smaller. */
  icon?: IconName;
  /** How many of the 3 required sessions exist. */
  sessionCount: number;
  /** What the user does to fill the card. */
  requirement: string;
  accent: Accent;
  style?: StyleProp<ViewStyle>;
}

/** Replaces an `InsightCard` that has too few sessions. */
export function PendingCard({
  title,
  icon,
  sessionCount,
  requirement,
  accent,
  style,
}: PendingCardProps): ReactElement {
  return (
    <Card style={style}>
      <View style={styles.header}>
        <Text role="heading" variant={icon ? 'heading' : 'label'} style={styles.title}>
          {title}
        </Text>
        {icon && <Icon name={icon} size={20} color={accent} />}
      </View>
      <ProgressBar
        label={`${title}: ${sessionCount} of ${MIN_SESSION_COUNT} sessions`}
        progress={sessionCount / MIN_SESSION_COUNT}
        segmentCount={MIN_SESSION_COUNT}
        color={accent}
      />
      <View style={styles.status}>
        <Text>Need more data</Text>
        <Text variant="secondary" color="secondary">
          {requirement}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Growing keeps the progress bars of adjacent cards level when one title wraps.
  header: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  status: { gap: 2 },
});
