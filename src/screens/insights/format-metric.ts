import type { Metric } from '../../domain/insights/insight-session';
import type { Comparison } from '../../domain/insights/statistics';
import { formatCount, formatDuration } from '../../domain/time/format-duration';

interface MetricFormat {
  label: string;
  /** The smallest difference that the screen shows. */
  resolution: number;
  format(value: number): string;
}

const METRIC_FORMATS: Record<Metric, MetricFormat> = {
  latencyMin: { label: 'Time to fall asleep', resolution: 1, format: formatDuration },
  asleepMin: { label: 'Time asleep', resolution: 1, format: formatDuration },
  efficiency: {
    label: 'Efficiency',
    resolution: 0.01,
    format: (efficiency) => `${Math.round(efficiency * 100)}%`,
  },
  mood: { label: 'Mood', resolution: 0.1, format: (mood) => mood.toFixed(1) },
};

export function getMetricLabel(metric: Metric): string {
  return METRIC_FORMATS[metric].label;
}

/** Rounds half away from zero to the resolution shown, so that equal figures compare equal. */
export function roundMetric(metric: Metric, value: number): number {
  const { resolution } = METRIC_FORMATS[metric];
  // toFixed removes the division's rounding error: 4.35 ÷ 0.1 is 43.499….
  const stepCount = Math.round(Number((Math.abs(value) / resolution).toFixed(6)));
  return stepCount === 0 ? 0 : Math.sign(value) * stepCount * resolution;
}

/** "11 min", "66%" or "4.5". */
export function formatMetric(metric: Metric, value: number): string {
  return METRIC_FORMATS[metric].format(roundMetric(metric, value));
}

/** The unsigned size of `difference`. For efficiency it is in percentage points: "13 pts". */
export function formatMagnitude(metric: Metric, difference: number): string {
  const magnitude = roundMetric(metric, Math.abs(difference));
  if (metric === 'efficiency') return formatCount(Math.round(magnitude * 100), 'pt');
  return formatMetric(metric, magnitude);
}

/** "+0.9" or "−13 pts"; no sign if `difference` rounds to zero. */
export function formatDifference(metric: Metric, difference: number): string {
  const magnitude = formatMagnitude(metric, difference);
  if (roundMetric(metric, difference) === 0) return magnitude;
  return `${difference > 0 ? '+' : '−'}${magnitude}`;
}

/** The difference between the two means as they are shown, or null unless both exist. */
export function getDisplayedDifference(
  metric: Metric,
  { subject, baseline }: Comparison,
): number | null {
  if (subject.mean === null || baseline.mean === null) return null;
  return roundMetric(metric, subject.mean) - roundMetric(metric, baseline.mean);
}
