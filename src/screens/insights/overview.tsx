import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { EmptyState } from '../../components/empty-state';
import { ErrorState } from '../../components/error-state';
import { LoadingState } from '../../components/loading-state';
import { Text } from '../../components/text';
import type { InsightReport } from '../../domain/insights/insights';
import { formatCount } from '../../domain/time/format-duration';
import { useInsights } from '../../hooks/use-insights';
import { spacing } from '../../theme';
import { CircadianHintCard } from '../shared/circadian-hint-card';
import { BestNapCard } from './cards/best-nap-card';
import { NapsAfterShortNightCard, NightsAfterNapCard } from './cards/night-nap-cards';
import { ScheduleCard } from './cards/schedule-card';
import { TagPairsCard } from './cards/tag-pairs-card';
import type { SectionScrollProps } from './section-scroll';
import { TypeInsights } from './type-insights';

export function Overview({ scrollProps }: { scrollProps: SectionScrollProps }): ReactElement {
  return (
    <Animated.ScrollView {...scrollProps}>
      <OverviewContent />
    </Animated.ScrollView>
  );
}

function OverviewContent(): ReactElement {
  const { data: report, isError, refetch } = useInsights();
  if (isError) return <ErrorState title="Couldn't load your insights" onRetry={refetch} />;
  if (!report) return <LoadingState />;
  return (
    <View style={styles.cards}>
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
    </View>
  );
}

function Totals({ report }: { report: InsightReport }): ReactElement {
  const naps = formatCount(report.nap.sessionCount, 'nap');
  const nights = formatCount(report.night.sessionCount, 'night');
  return (
    <View style={styles.totals}>
      <Text variant="secondary" color="secondary" align="center">
        Based on {naps} and {nights}
      </Text>
      <Text variant="caption" color="tertiary" align="center">
        Sleep figures are estimates. Efficiency is the share of your time in bed spent asleep, and
        changes in it are in percentage points (pts). A tag can go with a result without causing it.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  totals: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
