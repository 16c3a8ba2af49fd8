import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../../components/card';
import { Chip } from '../../../components/chip';
import { Text } from '../../../components/text';
import type { TopTagPairs } from '../../../domain/insights/insights';
import { MIN_SESSION_COUNT } from '../../../domain/insights/statistics';
import type { TagPair } from '../../../domain/insights/tag-pairs';
import { formatCount } from '../../../domain/time/format-duration';
import { colors, radii, spacing } from '../../../theme';
import { useIsNarrowerThan } from '../charts/use-is-narrower-than';
import { PendingCard } from './pending-card';

/** Below this, a pair's figures move under its chips, which would otherwise cut ordinary names. */
const MIN_INLINE_WINDOW_WIDTH = 350;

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
        icon="tag"
        title="Tag pairs"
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
    <Card>
      <PairList
        title="Often together"
        badge={hasPairs && isEarlyPattern ? 'Early pattern' : undefined}
        pairs={frequentPairs}
        tagNamesById={tagNamesById}
      />
      <Divider />
      <PairList title="Rarely together" pairs={infrequentPairs} tagNamesById={tagNamesById} />
      <Text variant="caption" color="tertiary">
        From {formatCount(sessionCount, 'session')}. {explanation}
      </Text>
    </Card>
  );
}

interface PairListProps {
  title: string;
  badge?: string;
  pairs: readonly TagPair[];
  tagNamesById: Record<string, string>;
}

function PairList({ title, badge, pairs, tagNamesById }: PairListProps): ReactElement {
  return (
    <View style={styles.list}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {badge && (
          <View style={styles.badge}>
            <Text variant="caption">{badge}</Text>
          </View>
        )}
      </View>
      {pairs.length === 0 && (
        <Text variant="secondary" color="secondary">
          No pair stands out yet.
        </Text>
      )}
      {pairs.map((pair) => (
        <PairRow
          key={pair.tagIds.join()}
          listTitle={title}
          pair={pair}
          tagNamesById={tagNamesById}
        />
      ))}
    </View>
  );
}

interface PairRowProps {
  listTitle: string;
  pair: TagPair;
  tagNamesById: Record<string, string>;
}

function PairRow({ listTitle, pair, tagNamesById }: PairRowProps): ReactElement {
  const isStacked = useIsNarrowerThan(MIN_INLINE_WINDOW_WIDTH);
  const [shorterName = '', longerName = ''] = pair.tagIds
    .map((tagId) => tagNamesById[tagId] ?? '')
    .sort((first, second) => first.length - second.length);
  const occurrences = formatCount(pair.cooccurrenceCount, 'session');
  const lift = pair.lift.toFixed(1);
  return (
    <View
      accessible
      aria-label={`${listTitle}: ${shorterName} and ${longerName}, ${occurrences}, ${lift} times as often as by chance`}
      style={isStacked ? styles.stackedRow : styles.row}
    >
      <View style={[styles.chips, isStacked ? styles.wrap : styles.fill]}>
        <View style={isStacked ? styles.stackedChip : styles.shorterChip}>
          <Chip label={shorterName} maxWidth="100%" />
        </View>
        <Text variant="secondary" color="tertiary">
          +
        </Text>
        <Chip label={longerName} maxWidth="100%" />
      </View>
      <View style={isStacked && styles.row}>
        <Text variant="secondary" align="right" isTabular>
          {pair.cooccurrenceCount === 0 ? 'Never' : `${lift}×`}
        </Text>
        {pair.cooccurrenceCount > 0 && (
          <Text variant="caption" color="tertiary" align="right" isTabular>
            {occurrences}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  chips: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  // Only the longer name shrinks, unless both are long.
  shorterChip: { maxWidth: '46%' },
  stackedChip: { maxWidth: '88%' },
  stackedRow: { paddingBottom: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
