import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Numeral } from '../../../components/numeral';
import { Text } from '../../../components/text';
import { hasEnoughNaps, type NapDurations } from '../../../domain/insights/nap-durations';
import { computeSum } from '../../../domain/insights/statistics';
import { formatCount } from '../../../domain/time/format-duration';
import { spacing } from '../../../theme';
import { DurationChart } from '../charts/duration-chart';
import { InsightCard } from './insight-card';
import { PendingCard } from './pending-card';

const TITLE = 'Your best nap';
/** Above this count, the durations with too few naps are left off the chart. */
const MAX_BUCKET_COUNT = 6;

export function BestNapCard({ durations }: { durations: NapDurations }): ReactElement {
  const { buckets, bestBucket, excludedNapCount } = durations;
  const exclusionNote =
    excludedNapCount > 0
      ? ` ${formatCount(excludedNapCount, 'nap')} left out: cut short or no sleep.`
      : '';

  if (!bestBucket) {
    return (
      <PendingCard
        icon="star"
        title={TITLE}
        sessionCount={Math.max(0, ...buckets.map((bucket) => bucket.napCount))}
        requirement={`Rate 3 naps of the same length.${exclusionNote}`}
        accent="nap"
      />
    );
  }

  const eligibleBuckets = buckets.filter(hasEnoughNaps);
  const visibleBuckets = buckets.length > MAX_BUCKET_COUNT ? eligibleBuckets : buckets;
  const napCount = computeSum(visibleBuckets.map((bucket) => bucket.napCount));
  const thresholdNote = visibleBuckets.every(hasEnoughNaps)
    ? ''
    : ' Faint bars need 3 naps to count.';
  const duration = `${bestBucket.plannedSleepMin} min`;
  const verdict = eligibleBuckets.length > 1 ? 'you rate it highest' : 'so far';
  return (
    <InsightCard
      title={TITLE}
      hasFigure
      finding={
        <View accessible aria-label={`${duration}, ${verdict}`} style={styles.finding}>
          <Numeral text={duration} size={42} color="nap" unitColor="nap" />
          <Text color="secondary">{verdict}</Text>
        </View>
      }
      footnote={`Mood out of 5, from ${formatCount(napCount, 'rated nap')}.${thresholdNote}${exclusionNote}`}
    >
      <DurationChart buckets={visibleBuckets} bestBucket={bestBucket} />
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  finding: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
