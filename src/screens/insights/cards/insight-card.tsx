import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '../../../components/card';
import { Text } from '../../../components/text';

interface InsightCardProps {
  title: string;
  /** Makes `title` a small label, for a finding that is a large figure. */
  hasFigure?: boolean;
  finding: ReactNode;
  /** The evidence. */
  children: ReactNode;
  /** States the session count. */
  footnote: string;
  style?: StyleProp<ViewStyle>;
}

/** The finding, then the evidence, then the session count. */
export function InsightCard({
  title,
  hasFigure = false,
  finding,
  children,
  footnote,
  style,
}: InsightCardProps): ReactElement {
  return (
    <Card style={style}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant={hasFigure ? 'secondary' : 'heading'}
          color={hasFigure ? 'secondary' : 'primary'}
        >
          {title}
        </Text>
        {finding}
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
});
