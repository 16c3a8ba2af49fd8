import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/empty-state';
import { ErrorState } from '../../components/error-state';
import { LoadingState } from '../../components/loading-state';
import { Text } from '../../components/text';
import type { InsightReport } from '../../domain/insights/insights';
import { formatCount } from '../../domain/time/format-duration';
import { useInsights } from '../../hooks/use-insights';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { CircadianHintCard } from '../shared/circadian-hint-card';
import { BestNapCard } from './cards/best-nap-card';
import { NapsAfterShortNightCard, NightsAfterNapCard } from './cards/night-nap-cards';
import { ScheduleCard } from './cards/schedule-card';
import { TagPairsCard } from './cards/tag-pairs-card';
import { TypeInsights } from './type-insights';

export function Overview(): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} indicatorStyle="white">
      <OverviewContent />
    </ScrollView>
  );
}

function OverviewContent(): ReactElement {
  const { data: report, isError, refetch } = useInsights();
  if (isError) return <ErrorState title="Couldn't load your insights" onRetry={refetch} />;
  if (!report) return <LoadingState />;
  return (
    <>
      <CircadianHintCard />
      {report.sessionCount === 0 && (
        <EmptyState
          title="Learn how you sleep best"
          message="The cards below fill in as you track and rate naps and nights."
          action={{ label: 'Start a nap', onPress: () => router.navigate('/') }}
        />
      )}
      <BestNapCard durations={report.napDurations} />
      <TypeInsights report={report} />
      <ScheduleCard schedule={report.sleepSchedule} nightCount={report.night.sessionCount} />
      <NightsAfterNapCard {...report.nightsAfterNap} />
      <NapsAfterShortNightCard {...report.napsAfterShortNight} />
      <TagPairsCard
        pairs={report.tagPairs}
        sessionCount={report.sessionCount}
        tagNamesById={report.tagNamesById}
      />
      {report.sessionCount > 0 && <Totals report={report} />}
    </>
  );
}

function Totals({ report }: { report: InsightReport }): ReactElement {
  const naps = formatCount(report.nap.sessionCount, 'nap');
  const nights = formatCount(report.night.sessionCount, 'night');
  return (
    <>
      <Text variant="secondary" color="secondary" align="center" style={styles.totals}>
        Based on {naps} and {nights}
      </Text>
      <Text variant="caption" color="tertiary" align="center" style={styles.disclaimer}>
        Sleep figures are estimates. Efficiency is the share of your time in bed spent asleep. A tag
        can go with a result without causing it.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  totals: { marginTop: spacing.sm, marginBottom: -spacing.sm },
  disclaimer: { paddingHorizontal: spacing.lg },
});
