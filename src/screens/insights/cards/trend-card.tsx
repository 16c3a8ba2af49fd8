import type { ReactElement } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';

import { Numeral } from '../../../components/numeral';
import { Text } from '../../../components/text';
import type { PeriodDayCount, Trend, TrendMetric } from '../../../domain/insights/trends';
import type { SessionType } from '../../../domain/sessions/session';
import { formatCount } from '../../../domain/time/format-duration';
import { preventLineBreaks } from '../../../domain/time/prevent-line-breaks';
import { TrendLine } from '../charts/trend-line';
import { describeChange, describeTrendLine } from '../findings';
import { formatMetric, getMetricLabel } from '../format-metric';
import { InsightCard } from './insight-card';
import { PendingCard } from './pending-card';

/** At a font scale of 1. Two cards share a row where both fit. */
const MIN_WIDTH = 154;

interface TrendCardProps {
  metric: TrendMetric;
  trend: Trend;
  type: SessionType;
  dayCount: PeriodDayCount;
}

export function TrendCard({ metric, trend, type, dayCount }: TrendCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const style: ViewStyle = { flexBasis: MIN_WIDTH * fontScale, flexGrow: 1, flexShrink: 1 };
  const title = getMetricLabel(metric);
  const { mean, sessionCount } = trend.subject;

  if (mean === null) {
    return (
      <PendingCard
        title={title}
        sessionCount={sessionCount}
        requirement={`Track 3 ${type}s within ${preventLineBreaks(`${dayCount} days`)}.`}
        accent={type}
        style={style}
      />
    );
  }

  const change = describeChange(metric, trend, dayCount);
  return (
    <InsightCard
      title={title}
      hasFigure
      finding={
        <>
          <Numeral text={formatMetric(metric, mean)} size={38} />
          {change && (
            <Text variant="caption" color={change.isImprovement ? 'positive' : 'secondary'}>
              {change.text}
            </Text>
          )}
        </>
      }
      footnote={`Average of ${formatCount(sessionCount, type)}`}
      style={style}
    >
      <TrendLine
        dailyMeans={trend.dailyMeans}
        dayCount={dayCount}
        accent={type}
        summary={`${title}. ${describeTrendLine(metric, trend, dayCount)}`}
      />
    </InsightCard>
  );
}
