import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../components/text';
import { type ColorName, COMPACT_FONT_SCALE, spacing } from '../../../theme';
import { useIsNarrowerThan } from './use-is-narrower-than';

const MIN_INLINE_WINDOW_WIDTH = 300;
/** Half a label's width, which centers the outer labels on the ends of the bars. */
const AXIS_LABEL_OVERHANG = 16;

/** At a font scale of 1. */
interface ColumnWidths {
  label: number;
  value: number;
}

interface BarRowProps {
  label: string;
  labelCaption?: string;
  value: string;
  valueCaption?: string;
  valueColor?: ColorName;
  valueCaptionColor?: ColorName;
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
  valueCaptionColor = 'tertiary',
  columnWidths,
  summary,
  children,
}: BarRowProps): ReactElement {
  const isStacked = useIsNarrowerThan(MIN_INLINE_WINDOW_WIDTH);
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
            <Text variant="caption" color={valueCaptionColor} align="right" isTabular>
              {valueCaption}
            </Text>
          )}
        </View>
      </View>
      {isStacked && children}
    </View>
  );
}

interface BarAxisProps {
  columnWidths: ColumnWidths;
  /** From the start of the bars to their end, at equal intervals. */
  labels: readonly string[];
}

/** The axis below rows that have the same `columnWidths`. */
export function BarAxis({ columnWidths, labels }: BarAxisProps): ReactElement {
  const isStacked = useIsNarrowerThan(MIN_INLINE_WINDOW_WIDTH);
  const { fontScale } = useWindowDimensions();
  const margins = {
    marginLeft: (columnWidths.label - AXIS_LABEL_OVERHANG) * fontScale + spacing.sm,
    marginRight: (columnWidths.value - AXIS_LABEL_OVERHANG) * fontScale + spacing.sm,
  };
  return (
    <View style={[styles.axis, !isStacked && margins]}>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="caption"
          color="tertiary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          isTabular
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  fill: { flex: 1 },
});
