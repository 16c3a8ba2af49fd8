import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { getSegmentPath } from '../../components/circle-geometry';
import { Numeral } from '../../components/numeral';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import {
  PLACEMENT_PHASE_NAMES,
  type PlacementPhase,
  type PlacementPhaseName,
} from '../../domain/placement/placement-schedule';
import { SECOND_MS } from '../../domain/time/units';
import { useNow } from '../../hooks/use-now';
import { colors, spacing } from '../../theme';

const VIEW_BOX_SIZE = 260;
const CIRCLE = {
  center: VIEW_BOX_SIZE / 2,
  radius: 126,
  segmentCount: PLACEMENT_PHASE_NAMES.length,
  gapTurns: 0.02,
};
const RING_HEIGHT_RATIO = 0.32;

const PHASE_TEXTS: Record<PlacementPhaseName, { title: string; instruction: string }> = {
  preparing: { title: 'Get comfortable', instruction: 'Put the phone down, then lie still' },
  still: { title: 'Lie still', instruction: 'Wait for the buzz' },
  turning: { title: 'Turn over', instruction: 'Then turn back, and wait for the second buzz' },
};

/** The current instruction, above a ring with one segment for each phase. */
export function PlacementCountdown({ phase }: { phase: PlacementPhase }): ReactElement {
  const { name, startedAt, endedAt } = phase;
  const { title, instruction } = PHASE_TEXTS[name];
  const now = Math.max(startedAt, useNow(SECOND_MS, startedAt));
  const size = useWindowDimensions().height * RING_HEIGHT_RATIO;
  useAnnouncement(`${title}. ${instruction}`);

  const remainingSec = Math.ceil((endedAt - now) / SECOND_MS);
  const phaseProgress = (now - startedAt) / (endedAt - startedAt);
  const completedPhaseCount = PLACEMENT_PHASE_NAMES.indexOf(name) + phaseProgress;

  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <Text role="heading" variant="title" color="nap" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {instruction}
        </Text>
      </View>
      <View
        accessible
        role="timer"
        aria-label={`${remainingSec} seconds left`}
        style={[styles.ring, { width: size, height: size }]}
      >
        <Svg
          width={size}
          height={size}
          viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
          style={StyleSheet.absoluteFill}
        >
          {PLACEMENT_PHASE_NAMES.map((phaseName, index) => (
            <Segment key={phaseName} index={index} progress={completedPhaseCount - index} />
          ))}
        </Svg>
        <Numeral
          isTabular
          text={`${remainingSec} s`}
          size={size * 0.32}
          maxFontSizeMultiplier={1}
        />
      </View>
    </View>
  );
}

/** Empty at a `progress` of 0 or less, and full at 1 or more. */
function Segment({ index, progress }: { index: number; progress: number }): ReactElement {
  return (
    <G fill="none" strokeWidth={4} strokeLinecap="round">
      <Path d={getSegmentPath(CIRCLE, index)} stroke={colors.divider} />
      {progress > 0 && (
        <Path d={getSegmentPath(CIRCLE, index, Math.min(1, progress))} stroke={colors.nap} />
      )}
    </G>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
  texts: { gap: spacing.xs },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
