import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../components/text';
import { type Interval, sumDurationMin } from '../../domain/history/movement';
import { formatCount, formatDuration } from '../../domain/time/format-duration';
import { preventLineBreaks } from '../../domain/time/prevent-line-breaks';
import { colors, spacing } from '../../theme';
import type { Movement } from './describe-movement';
import { Hatch } from './hatch';

const MARK_SIZE = 14;

/** Explains and counts the marks that the chart does not label. */
export function MovementLegend({ awakenings, unknownIntervals }: Movement): ReactElement | null {
  if (!awakenings && unknownIntervals.length === 0) return null;
  return (
    <View style={styles.legend}>
      {awakenings && (
        <LegendEntry text={describeAwakenings(awakenings)}>
          <Circle cx="50%" cy="50%" r={3} fill={colors.primary} />
        </LegendEntry>
      )}
      {unknownIntervals.length > 0 && (
        <LegendEntry text={`No data for ${formatDuration(sumDurationMin(unknownIntervals))}`}>
          <Hatch x={0} y={0} width={MARK_SIZE} height={MARK_SIZE} />
        </LegendEntry>
      )}
    </View>
  );
}

function LegendEntry({ text, children }: { text: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.entry}>
      <Svg width={MARK_SIZE} height={MARK_SIZE} aria-hidden>
        {children}
      </Svg>
      <Text variant="secondary" color="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function describeAwakenings(awakenings: Interval[]): string {
  if (awakenings.length === 0) return 'No awakenings of 3 min or more';
  const total = preventLineBreaks(`${formatDuration(sumDurationMin(awakenings))} in all`);
  return `${formatCount(awakenings.length, 'awakening')}, ${total}`;
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
