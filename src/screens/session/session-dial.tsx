import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { getArcPath, getPointAt, getSegmentPath } from '../../components/circle-geometry';
import { Numeral } from '../../components/numeral';
import { Text } from '../../components/text';
import { ONSET_STILL_EPOCH_COUNT } from '../../domain/detection/detect-onset';
import type { Session } from '../../domain/sessions/session';
import { getSessionPhase } from '../../domain/sessions/session-phase';
import type { Instant } from '../../domain/time/units';
import { useRuntimeState } from '../../hooks/use-runtime-state';
import { useTimeFormat } from '../../hooks/use-time-format';
import { colors, COMPACT_FONT_SCALE } from '../../theme';
import { describeReadout, getRemainingFraction } from './describe-session';

const VIEW_BOX_SIZE = 290;
const CIRCLE = { center: VIEW_BOX_SIZE / 2, radius: 138 };
const ONSET_CIRCLE = { ...CIRCLE, segmentCount: ONSET_STILL_EPOCH_COUNT, gapTurns: 0.016 };
const COMPACT_SIZE = 240;
/** The most characters that fit inside the ring at the full numeral size. */
const SHORT_VALUE_LENGTH = 5;

interface SessionDialProps {
  session: Session;
  now: Instant;
  size: number;
}

/** The dominant value, inside a ring that shows progress toward onset and then the time left. */
export function SessionDial({ session, now, size }: SessionDialProps): ReactElement {
  const { formatTime } = useTimeFormat();
  const { value, caption, isTicking } = describeReadout(session, now, formatTime);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${value} ${caption}`}
      style={[styles.dial, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" strokeWidth={4} strokeLinecap="round">
          {getSessionPhase(session) === 'settling' ? (
            <OnsetSegments />
          ) : (
            <RemainingArc fraction={getRemainingFraction(session, now)} />
          )}
        </G>
      </Svg>
      <Numeral
        isTabular={isTicking}
        text={value}
        size={Math.round(size * (value.length > SHORT_VALUE_LENGTH ? 0.21 : 0.26))}
        color="sessionPrimary"
        unitColor="sessionSecondary"
        maxFontSizeMultiplier={1}
        numberOfLines={1}
      />
      <Text
        variant={size < COMPACT_SIZE ? 'secondary' : 'body'}
        color="sessionSecondary"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ maxWidth: size * 0.8 }}
      >
        {caption}
      </Text>
    </View>
  );
}

/** One segment for each still epoch that onset requires. */
function OnsetSegments(): ReactElement[] {
  const stillEpochCount = useRuntimeState((state) => state.stillEpochCount);
  return Array.from({ length: ONSET_STILL_EPOCH_COUNT }, (_, index) => (
    <Path
      key={index}
      d={getSegmentPath(ONSET_CIRCLE, index)}
      stroke={index < stillEpochCount ? colors.sessionPrimary : colors.sessionTrack}
    />
  ));
}

function RemainingArc({ fraction }: { fraction: number }): ReactElement {
  const end = getPointAt(CIRCLE, fraction);
  return (
    <>
      <Path d={getArcPath(CIRCLE, 0, 1)} stroke={colors.sessionTrack} />
      <Path d={getArcPath(CIRCLE, 0, fraction)} stroke={colors.sessionPrimary} />
      <Circle cx={end.x} cy={end.y} r={6} fill={colors.sessionPrimary} />
    </>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
});
