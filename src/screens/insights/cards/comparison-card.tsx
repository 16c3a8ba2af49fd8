import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/text';
import { getDifference, getSmallerSessionCount } from '../../../domain/insights/statistics';
import { MOODS, type SessionType } from '../../../domain/sessions/session';
import { formatCount } from '../../../domain/time/format-duration';
import { colors, spacing } from '../../../theme';
import { Bar } from '../charts/bar';
import { BarRow } from '../charts/bar-row';
import { describeComparisons, type MetricComparison } from '../findings';
import { formatMetric, getMetricLabel } from '../format-metric';
import { InsightCard } from './insight-card';
import { PendingCard } from './pending-card';

const COLUMN_WIDTHS = { label: 84, value: 52 };
/** A bar's full length. Latency has no upper bound, so its longer bar is full. */
const MAX_VALUES = { latencyMin: 1, efficiency: 1, mood: MOODS.length };

type Side = 'subject' | 'baseline';

interface ComparisonCardProps {
  title: string;
  /** The type of the sessions that are compared. */
  type: SessionType;
  comparisons: readonly MetricComparison[];
  /** Completes the finding: "on these nights". */
  condition: string;
  sideLabels: Record<Side, string>;
  /** Says how sessions are assigned to the two sides. */
  definition: string;
  requirement: string;
}

export function ComparisonCard({
  title,
  type,
  comparisons,
  condition,
  sideLabels,
  definition,
  requirement,
}: ComparisonCardProps): ReactElement {
  const available = comparisons.filter(({ comparison }) => getDifference(comparison) !== null);
  if (available.length === 0) {
    const counts = comparisons.map(({ comparison }) => getSmallerSessionCount(comparison));
    return (
      <PendingCard
        icon={type === 'nap' ? 'sun' : 'moon'}
        title={title}
        sessionCount={Math.max(...counts)}
        requirement={requirement}
        accent={type}
      />
    );
  }

  const { subject, difference } = describeComparisons(available);
  const sessionCount = Math.max(
    ...available.map(
      ({ comparison }) => comparison.subject.sessionCount + comparison.baseline.sessionCount,
    ),
  );
  return (
    <InsightCard
      title={title}
      finding={
        <Text color="secondary">
          {subject} <Text color={type}>{difference}</Text> {condition}.
        </Text>
      }
      footnote={`From ${formatCount(sessionCount, type)}. ${definition}`}
    >
      {available.map((entry) => (
        <ComparisonChart key={entry.metric} {...entry} type={type} sideLabels={sideLabels} />
      ))}
    </InsightCard>
  );
}

function ComparisonChart({
  metric,
  comparison,
  type,
  sideLabels,
}: MetricComparison & Pick<ComparisonCardProps, 'type' | 'sideLabels'>): ReactElement {
  const rows = (['subject', 'baseline'] as const).map((side) => ({
    label: sideLabels[side],
    mean: comparison[side].mean ?? 0,
    countText: formatCount(comparison[side].sessionCount, type),
    color: side === 'subject' ? colors[type] : colors.outline,
  }));
  const maxValue = Math.max(MAX_VALUES[metric], ...rows.map(({ mean }) => mean));
  const rowSummaries = rows.map(
    ({ label, mean, countText }) => `${label}: ${formatMetric(metric, mean)}, from ${countText}.`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${getMetricLabel(metric)}. ${rowSummaries.join(' ')}`}
      style={styles.chart}
    >
      <Text variant="caption" color="secondary">
        {getMetricLabel(metric)}
      </Text>
      {rows.map(({ label, mean, color }) => (
        <BarRow
          key={label}
          label={label}
          value={formatMetric(metric, mean)}
          columnWidths={COLUMN_WIDTHS}
        >
          <Bar segments={[{ start: 0, end: mean / maxValue, color }]} />
        </BarRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
});
