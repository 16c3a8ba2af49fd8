import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '../../../components/card';
import { Text } from '../../../components/text';
import { colors, radii, spacing } from '../../../theme';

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
