import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { Text } from '../../../components/text';
import type { ImpactMetric, TagEffect, TagImpact } from '../../../domain/insights/tag-impact';
import type { SessionType } from '../../../domain/sessions/session';
import { formatCount } from '../../../domain/time/format-duration';
import { colors, spacing } from '../../../theme';
import { Bar } from '../charts/bar';
import { BarRow } from '../charts/bar-row';
import { describeTagEffect } from '../findings';
import { formatDifference, roundMetric } from '../format-metric';
import { InsightCard } from './insight-card';
import { PendingCard } from './pending-card';

const COLLAPSED_TAG_COUNT = 5;
const COLUMN_WIDTHS = { label: 100, value: 44 };
/** The smallest difference that fills half the chart, so that a slight one looks slight. */
const MIN_FULL_SCALE: Record<ImpactMetric, number> = { mood: 1, efficiency: 0.1 };

interface TagImpactCardProps {
  impact: TagImpact;
  type: SessionType;
  tagNamesById: Record<string, string>;
}

export function TagImpactCard({ impact, type, tagNamesById }: TagImpactCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { effects, rankingMetric: metric } = impact;
  const title = `How tags go with your ${type}s`;
  const [strongestEffect] = effects;

  if (!strongestEffect) {
    return (
      <PendingCard
        icon="tag"
        title={title}
        sessionCount={impact.comparableSessionCount}
        requirement={`Log 3 ${type}s with the same tag, and 3 without.`}
        accent={type}
      />
    );
  }

  const getDifference = ({ differences }: TagEffect): number => differences[metric] ?? 0;
  const fullScale = Math.max(MIN_FULL_SCALE[metric], Math.abs(getDifference(strongestEffect)));
  const shownEffects = effects
    .slice(0, isExpanded ? effects.length : COLLAPSED_TAG_COUNT)
    .sort((first, second) => getDifference(second) - getDifference(first));
  const legend = metric === 'mood' ? 'Mood and efficiency' : 'Efficiency';

  return (
    <InsightCard
      title={title}
      finding={
        <>
          <View accessible style={styles.finding}>
            <Text variant="heading" color={type} numberOfLines={1} style={styles.findingText}>
              {tagNamesById[strongestEffect.tagId]}
            </Text>
            <Text variant="heading" style={styles.findingText}>
              {describeTagEffect(metric, getDifference(strongestEffect))}
            </Text>
          </View>
          <Text variant="caption" color="secondary">
            {legend}, against {type}s without the tag
          </Text>
        </>
      }
      footnote={`From ${formatCount(impact.sessionCount, type)}.`}
    >
      {shownEffects.map((effect) => (
        <EffectRow
          key={effect.tagId}
          name={tagNamesById[effect.tagId] ?? ''}
          effect={effect}
          metric={metric}
          fullScale={fullScale}
          type={type}
        />
      ))}
      {effects.length > COLLAPSED_TAG_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer tags' : `Show all ${effects.length} tags`}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </InsightCard>
  );
}

interface EffectRowProps {
  name: string;
  effect: TagEffect;
  /** The metric that the bar shows. */
  metric: ImpactMetric;
  fullScale: number;
  type: SessionType;
}

function EffectRow({ name, effect, metric, fullScale, type }: EffectRowProps): ReactElement {
  const { mood, efficiency } = effect.differences;
  const moodText = mood === null ? null : formatDifference('mood', mood);
  const efficiencyText = efficiency === null ? null : formatDifference('efficiency', efficiency);
  const countText = formatCount(effect.sessionCount, type);
  const difference = roundMetric(metric, effect.differences[metric] ?? 0);
  const color = difference > 0 ? 'positive' : 'negative';
  const tip = 0.5 + (0.5 * difference) / roundMetric(metric, fullScale);
  const segment = { start: Math.min(0.5, tip), end: Math.max(0.5, tip), color: colors[color] };
  const summaryParts = [
    name,
    moodText && `mood ${moodText}`,
    efficiencyText && `efficiency ${efficiencyText}`,
    countText,
  ];
  return (
    <BarRow
      label={name}
      labelCaption={countText}
      value={(metric === 'mood' ? moodText : efficiencyText) ?? '–'}
      valueCaption={metric === 'mood' ? (efficiencyText ?? '–') : undefined}
      valueColor={difference === 0 ? 'secondary' : color}
      columnWidths={COLUMN_WIDTHS}
      summary={summaryParts.filter(Boolean).join(', ')}
    >
      <Bar segments={difference === 0 ? [] : [segment]} thickness={14} hasCenterAxis />
    </BarRow>
  );
}

const styles = StyleSheet.create({
  finding: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  findingText: { maxWidth: '100%' },
});
