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
const MIN_COLUMN_COUNT = 4;
/** The mean width of a caption's character, at a font scale of 1. */
const CHARACTER_WIDTH = 6.4;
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

/** Mean mood by nap duration: columns where they fill the width and fit, and otherwise rows. */
export function DurationChart({ buckets, bestBucket }: DurationChartProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const captionLength = Math.max(...buckets.flatMap(listCaptions).map(({ length }) => length));
  const columnWidth = captionLength * CHARACTER_WIDTH * fontScale + spacing.xs;
  const hasColumns =
    buckets.length >= MIN_COLUMN_COUNT && buckets.length * columnWidth <= width - HORIZONTAL_INSETS;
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
  const [duration, count] = listCaptions(bucket);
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
        {duration}
      </Text>
      <Text variant="caption" color="tertiary" align="center" isTabular>
        {count}
      </Text>
    </View>
  );
}

function BucketRow({ bucket, isBest }: BucketProps): ReactElement {
  const [duration, count] = listCaptions(bucket);
  const end = bucket.meanMood / MOODS.length;
  return (
    <BarRow
      label={duration}
      labelCaption={count}
      value={formatMetric('mood', bucket.meanMood)}
      valueColor={isBest ? 'nap' : 'secondary'}
      columnWidths={ROW_COLUMN_WIDTHS}
    >
      <Bar segments={[{ start: 0, end, color: getFill({ bucket, isBest }) }]} thickness={16} />
    </BarRow>
  );
}

function listCaptions({ plannedSleepMin, napCount }: DurationBucket): [string, string] {
  return [`${plannedSleepMin} min`, formatCount(napCount, 'nap')];
}

function getFill({ bucket, isBest }: BucketProps): string {
  if (isBest) return colors.nap;
  return hasEnoughNaps(bucket) ? colors.outline : getTint('outline', 0.45);
}

function describeBucket(bucket: DurationBucket): string {
  const [duration, count] = listCaptions(bucket);
  return `${duration}: ${formatMetric('mood', bucket.meanMood)} from ${count}.`;
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
  },
  rows: { gap: spacing.sm },
  column: { flex: 1, alignItems: 'center' },
  columnBar: { marginTop: 2, marginBottom: 6 },
});
