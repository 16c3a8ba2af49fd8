import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../theme';

interface CardProps extends ViewProps {
  /** For a card of `ListRow`s, which bring their own vertical padding. */
  isList?: boolean;
}

export function Card({ isList = false, style, ...viewProps }: CardProps): ReactElement {
  return <View style={[styles.card, isList && styles.list, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  list: { paddingVertical: 2, gap: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
});
