import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../components/text';
import { type ColorName, spacing } from '../../../theme';
import { useHasLargeText } from './use-has-large-text';

/** At a font scale of 1. */
export interface ColumnWidths {
  label: number;
  value: number;
}

interface BarRowProps {
  label: string;
  labelCaption?: string;
  value: string;
  valueCaption?: string;
  valueColor?: ColorName;
  columnWidths: ColumnWidths;
  /** Makes the row one accessible element. Omit it inside a chart that has its own summary. */
  summary?: string;
  /** The bar. */
  children: ReactNode;
}

/** A label, a bar and a value on one line. With large text, the bar moves below the other two. */
export function BarRow({
  label,
  labelCaption,
  value,
  valueCaption,
  valueColor = 'primary',
  columnWidths,
  summary,
  children,
}: BarRowProps): ReactElement {
  const isStacked = useHasLargeText();
  const { fontScale } = useWindowDimensions();
  const accessibilityProps =
    summary && ({ accessible: true, role: 'img', 'aria-label': summary } as const);
  return (
    <View {...accessibilityProps} style={styles.container}>
      <View style={styles.row}>
        <View style={isStacked ? styles.fill : { width: columnWidths.label * fontScale }}>
          <Text variant="secondary" numberOfLines={1}>
            {label}
          </Text>
          {labelCaption && (
            <Text variant="caption" color="tertiary" isTabular>
              {labelCaption}
            </Text>
          )}
        </View>
        {!isStacked && <View style={styles.fill}>{children}</View>}
        <View style={!isStacked && { width: columnWidths.value * fontScale }}>
          <Text variant="secondary" color={valueColor} align="right" isTabular>
            {value}
          </Text>
          {valueCaption && (
            <Text variant="caption" color="tertiary" align="right" isTabular>
              {valueCaption}
            </Text>
          )}
        </View>
      </View>
      {isStacked && children}
    </View>
  );
}

/** Insets `children` to the width of the bars in rows with the same `columnWidths`. */
export function BarAxis({
  columnWidths,
  children,
}: Pick<BarRowProps, 'columnWidths' | 'children'>): ReactElement {
  const isStacked = useHasLargeText();
  const { fontScale } = useWindowDimensions();
  const margins = {
    marginLeft: columnWidths.label * fontScale + spacing.sm,
    marginRight: columnWidths.value * fontScale + spacing.sm,
  };
  return <View style={!isStacked && margins}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
