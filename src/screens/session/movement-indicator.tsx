import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../components/text';
import { useServices } from '../../hooks/use-services';
import { colors, COMPACT_FONT_SCALE } from '../../theme';

const BAR_COUNT = 34;
const BAR_SPACING = 7;
const HEIGHT = 36;
const STROKE_WIDTH = 3;

/** Movement, in g, that draws a dot and a full bar. The scale between them is logarithmic. */
const MIN_MOVEMENT_G = 0.02;
const MAX_MOVEMENT_G = 0.5;
/** Movement within this many of the newest bars reads as "Moving". */
const RECENT_BAR_COUNT = 6;

/** The last seconds of movement. It is the only component that renders as samples arrive. */
export const MovementIndicator = memo(function MovementIndicator(): ReactElement {
  const { session } = useServices();
  const [levels, setLevels] = useState<number[]>(() => Array(BAR_COUNT).fill(0));
  useEffect(
    () =>
      session.subscribeToMovement((movementG) =>
        setLevels((previousLevels) => [...previousLevels.slice(1), getLevel(movementG)]),
      ),
    [session],
  );

  const label = describeMovement(levels);
  return (
    <View accessible role="img" aria-label={`Movement: ${label}`} style={styles.indicator}>
      <Svg width={BAR_COUNT * BAR_SPACING} height={HEIGHT}>
        <Path
          d={levels.map(getBarPath).join('')}
          stroke={colors.sessionPrimary}
          strokeOpacity={0.5}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="secondary" color="sessionSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
});

/** From 0 to 1. */
function getLevel(movementG: number): number {
  const level = Math.log(movementG / MIN_MOVEMENT_G) / Math.log(MAX_MOVEMENT_G / MIN_MOVEMENT_G);
  return Math.min(1, Math.max(0, level));
}

function getBarPath(level: number, index: number): string {
  // A segment of zero length has no caps on some renderers.
  const length = Math.max(0.1, level * (HEIGHT - STROKE_WIDTH));
  return `M${(index + 0.5) * BAR_SPACING} ${(HEIGHT - length) / 2}v${length}`;
}

function describeMovement(levels: number[]): string {
  if (levels.slice(-RECENT_BAR_COUNT).some((level) => level > 0)) return 'Moving';
  return levels.some((level) => level > 0) ? 'Getting still' : 'Still';
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'center' },
});
