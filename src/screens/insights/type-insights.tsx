import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../components/chip';
import { SegmentedControl } from '../../components/segmented-control';
import type { InsightReport } from '../../domain/insights/insights';
import { MIN_SESSION_COUNT } from '../../domain/insights/statistics';
import { PERIOD_DAY_COUNTS, type PeriodDayCount } from '../../domain/insights/trends';
import { SESSION_TYPES, type SessionType } from '../../domain/sessions/session';
import { spacing } from '../../theme';
import { TagImpactCard } from './cards/tag-impact-card';
import { TrendCard } from './cards/trend-card';

const TYPE_LABELS: Record<SessionType, string> = { nap: 'Naps', night: 'Nights' };
const PERIOD_OPTIONS = PERIOD_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));
const TREND_METRICS = ['latencyMin', 'efficiency', 'asleepMin'] as const;

/** The cards that show either naps or nights, under the controls that choose which. */
export function TypeInsights({ report }: { report: InsightReport }): ReactElement {
  const [selectedType, setSelectedType] = useState<SessionType | null>(null);
  const [dayCount, setDayCount] = useState<PeriodDayCount>(7);
  const type = selectedType ?? getDefaultType(report);
  const { trends, tagImpact } = report[type];

  return (
    <>
      <View style={styles.controls}>
        <ChipGroup role="radiogroup" aria-label="Session type">
          {SESSION_TYPES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={TYPE_LABELS[option]}
              accent={option}
              isSelected={option === type}
              onPress={() => setSelectedType(option)}
            />
          ))}
        </ChipGroup>
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
          style={styles.period}
        />
      </View>
      <View style={styles.trends}>
        {TREND_METRICS.map((metric) => (
          <TrendCard
            key={metric}
            metric={metric}
            trend={trends[dayCount][metric]}
            type={type}
            dayCount={dayCount}
          />
        ))}
      </View>
      <TagImpactCard impact={tagImpact} type={type} tagNamesById={report.tagNamesById} />
    </>
  );
}

/** Naps, unless only the nights have enough sessions to show anything. */
function getDefaultType({ nap, night }: InsightReport): SessionType {
  const hasOnlyNights =
    nap.sessionCount < MIN_SESSION_COUNT && night.sessionCount >= MIN_SESSION_COUNT;
  return hasOnlyNights ? 'night' : 'nap';
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  period: { flexBasis: 150, flexGrow: 1 },
  trends: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
