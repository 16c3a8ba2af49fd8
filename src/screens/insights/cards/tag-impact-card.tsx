import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import type { ImpactMetric, TagEffect, TagImpact } from '../../../domain/insights/tag-impact';
import type { SessionType } from '../../../domain/sessions/session';
import { formatCount } from '../../../domain/time/format-duration';
import { spacing } from '../../../theme';
import { TagEffectRow } from '../charts/tag-effect-row';
import { describeTagEffect } from '../findings';
import { InsightCard } from './insight-card';
import { PendingCard } from './pending-card';

const TOP_TAG_COUNT = 5;
/** Up to this count, the hidden rows would take little more room than the button. */
const MAX_UNTRUNCATED_TAG_COUNT = 7;
/** The smallest difference that fills half the chart, so that a slight one looks slight. */
const MIN_FULL_SCALE: Record<ImpactMetric, number> = { mood: 1, efficiency: 0.1 };

interface TagImpactCardProps {
  impact: TagImpact;
  type: SessionType;
  tagNamesById: Record<string, string>;
}

export function TagImpactCard({ impact, type, tagNamesById }: TagImpactCardProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { effects, rankingMetric: metric } = impact;
  const title = `How tags go with your ${type}s`;
  const [strongestEffect] = effects;

  if (!strongestEffect) {
    return (
      <PendingCard
        icon="tag"
        title={title}
        sessionCount={impact.comparableSessionCount}
        requirement={`Track 3 ${type}s with the same tag, and 3 without.`}
        accent={type}
      />
    );
  }

  const getDifference = ({ differences }: TagEffect): number => differences[metric] ?? 0;
  const fullScale = Math.max(MIN_FULL_SCALE[metric], Math.abs(getDifference(strongestEffect)));
  const isTruncated = effects.length > MAX_UNTRUNCATED_TAG_COUNT;
  const legend = metric === 'mood' ? 'Mood (bar) and efficiency' : 'Efficiency';

  function renderChart(tagCount: number): ReactElement {
    const visibleEffects = effects
      .slice(0, tagCount)
      .sort((first, second) => getDifference(second) - getDifference(first));
    return (
      <>
        <Text variant="caption" color="secondary">
          {legend}, against {type}s without the tag
        </Text>
        {visibleEffects.map((effect) => (
          <TagEffectRow
            key={effect.tagId}
            name={tagNamesById[effect.tagId] ?? ''}
            effect={effect}
            metric={metric}
            fullScale={fullScale}
            type={type}
          />
        ))}
      </>
    );
  }

  return (
    <InsightCard
      title={title}
      finding={
        <View accessible style={styles.finding}>
          <Text color={type} numberOfLines={1} style={styles.findingText}>
            {tagNamesById[strongestEffect.tagId]}
          </Text>
          <Text color="secondary" style={styles.findingText}>
            {describeTagEffect(metric, getDifference(strongestEffect))}.
          </Text>
        </View>
      }
      footnote={`From ${formatCount(impact.sessionCount, type)}.`}
    >
      {renderChart(isTruncated ? TOP_TAG_COUNT : effects.length)}
      {isTruncated && (
        <Button
          label={`Show all ${effects.length} tags`}
          variant="secondary"
          size="small"
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        {renderChart(effects.length)}
      </Sheet>
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  finding: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  findingText: { maxWidth: '100%' },
});
