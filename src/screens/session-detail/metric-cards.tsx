import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/card';
import { Numeral } from '../../components/numeral';
import { Text } from '../../components/text';
import { compareLatency } from '../../domain/history/describe-session';
import type { CompletedSession } from '../../domain/sessions/session';
import { formatDuration } from '../../domain/time/format-duration';
import { type ColorName, spacing } from '../../theme';
import { formatMetric, getMetricLabel } from '../insights/format-metric';

const MIN_CARD_WIDTH = 130;
/** Below this, the longest title fits on one line only in the smaller size. */
const MIN_WIDE_WINDOW_WIDTH = 350;
const NO_VALUE = '–';

interface Metric {
  title: string;
  value: string;
  caption: string;
  captionColor?: ColorName;
}

interface MetricCardsProps {
  session: CompletedSession;
  usualLatencyMin: number | null;
}

export function MetricCards({ session, usualLatencyMin }: MetricCardsProps): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  if (session.latencyMin === null && session.efficiency === null) return null;
  const metrics = [getLatencyMetric(session, usualLatencyMin), getEfficiencyMetric(session)];
  return (
    <View style={styles.grid}>
      {metrics.map(({ title, value, caption, captionColor = 'tertiary' }) => (
        <Card
          key={title}
          accessible
          aria-label={[title, value, caption].filter((text) => text !== NO_VALUE).join(', ')}
          style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
        >
          <Text variant={width < MIN_WIDE_WINDOW_WIDTH ? 'caption' : 'secondary'} color="secondary">
            {title}
          </Text>
          <Numeral text={value} size={38} />
          <Text variant="caption" color={captionColor}>
            {caption}
          </Text>
        </Card>
      ))}
    </View>
  );
}

function getLatencyMetric(
  { latencyMin, onsetAt, source }: CompletedSession,
  usualLatencyMin: number | null,
): Metric {
  const title = getMetricLabel('latencyMin');
  if (latencyMin === null) {
    const isUndetected = source === 'sensor' && onsetAt === null;
    return { title, value: NO_VALUE, caption: isUndetected ? 'not detected' : 'not known' };
  }
  const value = formatDuration(latencyMin);
  if (usualLatencyMin === null) return { title, value, caption: 'after you lay down' };
  const { text, isFaster } = compareLatency(latencyMin, usualLatencyMin);
  return { title, value, caption: text, captionColor: isFaster ? 'positive' : 'tertiary' };
}

function getEfficiencyMetric({ efficiency }: CompletedSession): Metric {
  const title = getMetricLabel('efficiency');
  if (efficiency === null) return { title, value: NO_VALUE, caption: 'not known' };
  return { title, value: formatMetric('efficiency', efficiency), caption: 'of your time in bed' };
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
