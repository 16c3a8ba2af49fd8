import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { Text } from '../../components/text';
import { colors, COMPACT_FONT_SCALE } from '../../theme';

const WIDTH = 350;
const HEIGHT = 58;
const FLOOR_Y = 47;
const ONSET_X = 112;
const ALARM_X = 262;
const DEADLINE_X = 332;
const DRIFT_PATH = 'M4 13C14 0 18 8 24 16S38 12 46 10S54 30 64 24S78 20 84 34S100 47 108 47';

interface NapTimelineProps {
  isPlainTimer: boolean;
  /** The formatted deadline, if there is one. */
  deadline: string | null;
}

/** A diagram of how the nap runs: drifting off, then the countdown. It is not to scale. */
export function NapTimeline({ isPlainTimer, deadline }: NapTimelineProps): ReactElement {
  const startX = isPlainTimer ? 6 : ONSET_X;
  const endX = deadline ? ALARM_X : DEADLINE_X + 8;
  const sleepPath = `M${startX} ${FLOOR_Y}Q${(startX + endX) / 2} ${FLOOR_Y + 12} ${endX} ${FLOOR_Y}`;
  const labelProps = { variant: 'caption', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;
  const summary = isPlainTimer
    ? 'The countdown starts when you press Start'
    : 'The countdown starts when you fall asleep';

  return (
    <View accessible role="img" aria-label={summary}>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Defs>
            <LinearGradient id="napFill" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.nap} stopOpacity={0} />
              <Stop offset={1} stopColor={colors.nap} stopOpacity={0.28} />
            </LinearGradient>
          </Defs>
          <G fill="none" stroke={colors.tertiary} strokeLinecap="round" strokeDasharray="2 5">
            {!isPlainTimer && <Path d={DRIFT_PATH} strokeWidth={1.75} />}
            {deadline && <Path d={`M${DEADLINE_X} 3V${HEIGHT - 2}`} strokeWidth={1.25} />}
          </G>
          <Path d={`${sleepPath}V4H${startX}Z`} fill="url(#napFill)" />
          <Path d={sleepPath} fill="none" stroke={colors.nap} strokeWidth={3} />
          <Circle cx={startX} cy={FLOOR_Y} r={4} fill={colors.nap} />
          <Circle
            cx={endX}
            cy={FLOOR_Y}
            r={7}
            fill={colors.background}
            stroke={colors.nap}
            strokeWidth={3}
          />
        </Svg>
      </View>
      <View style={styles.labels}>
        <Text {...labelProps} color="tertiary" style={{ flex: startX }} numberOfLines={1}>
          {isPlainTimer ? '' : 'Drift off'}
        </Text>
        <Text {...labelProps} color="nap" align="center" style={{ flex: endX - startX }}>
          {isPlainTimer ? 'Counts from Start, for a chair or a plane' : 'Sleep, then alarm'}
        </Text>
        <Text {...labelProps} color="tertiary" align="right" style={{ flex: WIDTH - endX }}>
          {deadline && `By ${deadline}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: WIDTH / HEIGHT },
  labels: { flexDirection: 'row', marginTop: 2 },
});
