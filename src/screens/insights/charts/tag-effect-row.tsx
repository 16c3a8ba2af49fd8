import type { ReactElement } from 'react';

import type { ImpactMetric, TagEffect } from '../../../domain/insights/tag-impact';
import type { SessionType } from '../../../domain/sessions/session';
import { formatCount } from '../../../domain/time/format-duration';
import { type ColorName, colors } from '../../../theme';
import { formatDifference, roundMetric } from '../format-metric';
import { Bar } from './bar';
import { BarRow } from './bar-row';

const COLUMN_WIDTHS = { label: 100, value: 52 };

interface TagEffectRowProps {
  name: string;
  effect: TagEffect;
  /** The metric that the bar shows. For mood, the efficiency difference is a second value. */
  metric: ImpactMetric;
  /** The difference at which the bar reaches the edge. */
  fullScale: number;
  type: SessionType;
}

export function TagEffectRow({
  name,
  effect,
  metric,
  fullScale,
  type,
}: TagEffectRowProps): ReactElement {
  const mood = describeDifference('mood', effect);
  const efficiency = describeDifference('efficiency', effect);
  const { text, color } = metric === 'mood' ? mood : efficiency;
  const difference = roundMetric(metric, effect.differences[metric] ?? 0);
  const tip = 0.5 + (0.5 * difference) / roundMetric(metric, fullScale);
  const segment = { start: Math.min(0.5, tip), end: Math.max(0.5, tip), color: colors[color] };
  const countText = formatCount(effect.sessionCount, type);
  const summaryParts = [
    name,
    mood.text && `mood ${mood.text}`,
    efficiency.text && `efficiency ${efficiency.text}`,
    countText,
  ];
  return (
    <BarRow
      label={name}
      labelCaption={countText}
      value={text ?? '–'}
      valueColor={color}
      valueCaption={metric === 'mood' ? (efficiency.text ?? '–') : undefined}
      valueCaptionColor={efficiency.color}
      columnWidths={COLUMN_WIDTHS}
      summary={summaryParts.filter(Boolean).join(', ')}
    >
      <Bar segments={difference === 0 ? [] : [segment]} thickness={14} hasCenterAxis />
    </BarRow>
  );
}

/** The text is null where too few sessions have `metric`. */
function describeDifference(
  metric: ImpactMetric,
  { differences }: TagEffect,
): { text: string | null; color: ColorName } {
  const difference = differences[metric];
  if (difference === null) return { text: null, color: 'secondary' };
  const text = formatDifference(metric, difference);
  if (roundMetric(metric, difference) === 0) return { text, color: 'secondary' };
  return { text, color: difference > 0 ? 'positive' : 'negative' };
}
