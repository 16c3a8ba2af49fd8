import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../../components/card';
import { Chip } from '../../../components/chip';
import { Text } from '../../../components/text';
import type { TopTagPairs } from '../../../domain/insights/insights';
import { MIN_SESSION_COUNT } from '../../../domain/insights/statistics';
import type { TagPair } from '../../../domain/insights/tag-pairs';
import { formatCount } from '../../../domain/time/format-duration';
import { spacing } from '../../../theme';
import { useHasLargeText } from '../charts/use-has-large-text';
import { describeOccurrences } from '../findings';
import { InsightCard, PendingCard } from './insight-card';

const TITLE = 'Tag pairs';

interface TagPairsCardProps {
  pairs: TopTagPairs;
  sessionCount: number;
  tagNamesById: Record<string, string>;
}

export function TagPairsCard({
  pairs,
  sessionCount,
  tagNamesById,
}: TagPairsCardProps): ReactElement {
  if (sessionCount < MIN_SESSION_COUNT) {
    return (
      <PendingCard
        title={TITLE}
        sessionCount={sessionCount}
        requirement="Tag your sessions to see what goes together."
        accent="nap"
      />
    );
  }

  const { frequentPairs, infrequentPairs, isEarlyPattern } = pairs;
  const hasPairs = frequentPairs.length + infrequentPairs.length > 0;
  const explanation = hasPairs
    ? '2× is twice as often as by chance.'
    : 'Add two or more tags to a session to find pairs.';
  return (
    <InsightCard
      title={TITLE}
      badge={hasPairs && isEarlyPattern ? 'Early pattern' : undefined}
      finding={
        <PairList title="Often together" pairs={frequentPairs} tagNamesById={tagNamesById} />
      }
      footnote={`From ${formatCount(sessionCount, 'session')}. ${explanation}`}
    >
      <Divider />
      <PairList title="Rarely together" pairs={infrequentPairs} tagNamesById={tagNamesById} />
    </InsightCard>
  );
}

interface PairListProps {
  title: string;
  pairs: readonly TagPair[];
  tagNamesById: Record<string, string>;
}

function PairList({ title, pairs, tagNamesById }: PairListProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.list}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {pairs.length === 0 && (
        <Text variant="secondary" color="secondary">
          No pair stands out yet.
        </Text>
      )}
      {pairs.map(({ tagIds, lift, cooccurrenceCount }) => {
        const [firstName = '', secondName = ''] = tagIds.map((tagId) => tagNamesById[tagId]);
        const occurrences = describeOccurrences(cooccurrenceCount);
        const liftText = lift.toFixed(1);
        return (
          <View
            key={tagIds.join()}
            accessible
            aria-label={`${title}: ${firstName} and ${secondName}, ${occurrences}, ${liftText} times as often as by chance`}
            style={!hasLargeText && styles.row}
          >
            <View style={[styles.chips, hasLargeText ? styles.wrap : styles.fill]}>
              <Chip label={firstName} maxWidth="100%" />
              <Text variant="secondary" color="tertiary">
                +
              </Text>
              <Chip label={secondName} maxWidth="100%" />
            </View>
            <View style={hasLargeText && styles.row}>
              <Text variant="secondary" align="right" isTabular>
                {liftText}×
              </Text>
              <Text variant="caption" color="tertiary" align="right" isTabular>
                {occurrences}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  chips: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
