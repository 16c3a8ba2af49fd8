import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '../../../components/card';
import { ProgressBar } from '../../../components/progress-bar';
import { Text } from '../../../components/text';
import { MIN_SESSION_COUNT } from '../../../domain/insights/statistics';
import { type Accent, colors, radii, spacing } from '../../../theme';

interface InsightCardProps {
  title: string;
  /** A string is set as the card's headline. */
  finding?: ReactNode;
  badge?: string;
  /** The evidence. */
  children: ReactNode;
  /** States the session count. */
  footnote: string;
  style?: StyleProp<ViewStyle>;
}

/** The finding, then the evidence, then the session count. */
export function InsightCard({
  title,
  finding,
  badge,
  children,
  footnote,
  style,
}: InsightCardProps): ReactElement {
  return (
    <Card style={style}>
      <View style={styles.header}>
        <View style={styles.line}>
          <Text role="heading" variant="secondary" color="secondary" style={styles.shrink}>
            {title}
          </Text>
          {badge && (
            <View style={styles.badge}>
              <Text variant="caption">{badge}</Text>
            </View>
          )}
        </View>
        {typeof finding === 'string' ? <Text variant="heading">{finding}</Text> : finding}
      </View>
      {children}
      <Text variant="caption" color="tertiary">
        {footnote}
      </Text>
    </Card>
  );
}

interface PendingCardProps {
  title: string;
  /** How many of the 3 required sessions exist. */
  sessionCount: number;
  /** What the user does to fill the card. */
  requirement: string;
  accent: Accent;
  style?: StyleProp<ViewStyle>;
}

/** Takes the place of an `InsightCard` that has too few sessions. */
export function PendingCard({
  title,
  sessionCount,
  requirement,
  accent,
  style,
}: PendingCardProps): ReactElement {
  const progressText = `${sessionCount} of ${MIN_SESSION_COUNT}`;
  return (
    <InsightCard
      title={title}
      finding="Need more data"
      footnote={`${progressText} · ${requirement}`}
      style={style}
    >
      <ProgressBar
        label={`${title}: ${progressText} sessions`}
        progress={sessionCount / MIN_SESSION_COUNT}
        segmentCount={MIN_SESSION_COUNT}
        color={accent}
      />
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrink: { flexShrink: 1 },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
});
