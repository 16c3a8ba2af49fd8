import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { type ReactElement, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Text } from '../../../components/text';
import type { DailyMean } from '../../../domain/insights/trends';
import { type Accent, colors, COMPACT_FONT_SCALE, spacing } from '../../../theme';

const HEIGHT = 52;
const DOT_RADIUS = 4;
/** Leaves part of the fill visible below the lowest point. */
const BOTTOM_INSET = 14;

interface TrendLineProps {
  dailyMeans: readonly DailyMean[];
  dayCount: number;
  accent: Accent;
  summary: string;
}

export function TrendLine({ dailyMeans, dayCount, accent, summary }: TrendLineProps): ReactElement {
  const [width, setWidth] = useState(0);
  const gradientId = useId();
  const color = colors[accent];
  const means = dailyMeans.map(({ mean }) => mean);
  const scaleX = scaleLinear([0, dayCount - 1], [DOT_RADIUS, width - DOT_RADIUS]);
  const scaleY = scaleLinear(
    [Math.min(...means), Math.max(...means)],
    [HEIGHT - BOTTOM_INSET, DOT_RADIUS],
  );
  const points = dailyMeans.map<[number, number]>(({ dayIndex, mean }) => [
    scaleX(dayIndex),
    scaleY(mean),
  ]);
  const latestPoint = points.at(-1);

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && latestPoint && (
          <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={color} stopOpacity={0.26} />
                <Stop offset={1} stopColor={color} stopOpacity={0.02} />
              </LinearGradient>
            </Defs>
            <Path
              d={area().curve(curveMonotoneX).y0(HEIGHT)(points) ?? ''}
              fill={`url(#${gradientId})`}
            />
            <Path
              d={line().curve(curveMonotoneX)(points) ?? ''}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
            />
            <Circle cx={latestPoint[0]} cy={latestPoint[1]} r={DOT_RADIUS} fill={color} />
          </Svg>
        )}
      </View>
      <View style={styles.labels}>
        {[`${dayCount - 1} days ago`, 'Today'].map((label) => (
          <Text
            key={label}
            variant="caption"
            color="tertiary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs, marginTop: 'auto' },
  plot: { height: HEIGHT, borderBottomWidth: 1, borderColor: colors.raised },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
