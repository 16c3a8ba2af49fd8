import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '../../../components/text';
import { type DurationBucket, hasEnoughNaps } from '../../../domain/insights/nap-durations';
import { MOODS } from '../../../domain/sessions/session';
import { formatCount } from '../../../domain/time/format-duration';
import { colors, getTint, SCREEN_MARGIN, spacing } from '../../../theme';
import { formatMetric } from '../format-metric';
import { Bar } from './bar';
import { BarRow } from './bar-row';

const MAX_COLUMN_HEIGHT = 100;
const MIN_COLUMN_WIDTH = 38;
const HORIZONTAL_INSETS = 2 * (SCREEN_MARGIN + spacing.lg);
const ROW_COLUMN_WIDTHS = { label: 64, value: 28 };

interface DurationChartProps {
  buckets: readonly DurationBucket[];
  bestBucket: DurationBucket;
}

interface BucketProps {
  bucket: DurationBucket;
  isBest: boolean;
}

/** Mean mood by nap duration: columns where they fit, and otherwise rows. */
export function DurationChart({ buckets, bestBucket }: DurationChartProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasColumns =
    buckets.length * (MIN_COLUMN_WIDTH * fontScale + spacing.xs) <= width - HORIZONTAL_INSETS;
  const Bucket = hasColumns ? BucketColumn : BucketRow;
  return (
    <View
      accessible
      role="img"
      aria-label={`Average mood out of 5, by nap length. ${buckets.map(describeBucket).join(' ')}`}
      style={hasColumns ? styles.columns : styles.rows}
    >
      {buckets.map((bucket) => (
        <Bucket
          key={bucket.plannedSleepMin}
          bucket={bucket}
          isBest={bucket.plannedSleepMin === bestBucket.plannedSleepMin}
        />
      ))}
    </View>
  );
}

function BucketColumn({ bucket, isBest }: BucketProps): ReactElement {
  const height = (MAX_COLUMN_HEIGHT * bucket.meanMood) / MOODS.length;
  return (
    <View style={styles.column}>
      <Text variant="secondary" color={isBest ? 'nap' : 'secondary'} isTabular>
        {formatMetric('mood', bucket.meanMood)}
      </Text>
      <Svg width="88%" height={height} style={styles.columnBar}>
        <Rect width="100%" height={height} rx={10} fill={getFill({ bucket, isBest })} />
      </Svg>
      <Text variant="caption" numberOfLines={1} isTabular>
        {bucket.plannedSleepMin} min
      </Text>
      <Text variant="caption" color="tertiary" align="center" isTabular>
        {formatCount(bucket.napCount, 'nap')}
      </Text>
    </View>
  );
}

function BucketRow({ bucket, isBest }: BucketProps): ReactElement {
  const end = bucket.meanMood / MOODS.length;
  return (
    <BarRow
      label={`${bucket.plannedSleepMin} min`}
      labelCaption={formatCount(bucket.napCount, 'nap')}
      value={formatMetric('mood', bucket.meanMood)}
      valueColor={isBest ? 'nap' : 'secondary'}
      columnWidths={ROW_COLUMN_WIDTHS}
    >
      <Bar segments={[{ start: 0, end, color: getFill({ bucket, isBest }) }]} thickness={16} />
    </BarRow>
  );
}

function getFill({ bucket, isBest }: BucketProps): string {
  if (isBest) return colors.nap;
  return hasEnoughNaps(bucket) ? colors.outline : getTint('outline', 0.35);
}

function describeBucket({ plannedSleepMin, meanMood, napCount }: DurationBucket): string {
  return `${plannedSleepMin} min: ${formatMetric('mood', meanMood)} from ${formatCount(napCount, 'nap')}.`;
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  rows: { gap: spacing.sm },
  column: { flex: 1, maxWidth: 72, alignItems: 'center' },
  columnBar: { marginTop: 2, marginBottom: 6 },
});
