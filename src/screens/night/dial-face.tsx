import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { getArcPath, getPointAt } from '../../components/circle-geometry';
import { colors, illustrationColors } from '../../theme';
import { DIAL_SIZE, TRACK, TRACK_WIDTH } from './dial-geometry';

const TICK_RADIUS = 111;
const STARS = [
  { cx: 82, cy: 96, r: 1, opacity: 0.6 },
  { cx: 108, cy: 82, r: 0.8, opacity: 0.4 },
  { cx: 124, cy: 66, r: 1, opacity: 0.5 },
  { cx: 148, cy: 78, r: 0.7, opacity: 0.35 },
  { cx: 166, cy: 62, r: 1.1, opacity: 0.7 },
  { cx: 192, cy: 84, r: 0.8, opacity: 0.4 },
  { cx: 212, cy: 76, r: 1, opacity: 0.55 },
];

function getTicksPath(tickCount: number, length: number): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const outer = getPointAt({ ...TRACK, radius: TICK_RADIUS }, index / tickCount);
    const inner = getPointAt({ ...TRACK, radius: TICK_RADIUS - length }, index / tickCount);
    return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
  }).join('');
}

const MINOR_TICKS_PATH = getTicksPath(48, 4);
const MAJOR_TICKS_PATH = getTicksPath(4, 9);

interface DialFaceProps {
  size: number;
  startTurns: number;
  /** Null without an alarm: the arc then fades out. */
  endTurns: number | null;
}

/** The 24-hour track, with an arc from now to the wake time. */
export function DialFace({ size, startTurns, endTurns }: DialFaceProps): ReactElement {
  const sweepTurns = endTurns === null ? 1 / 3 : (endTurns - startTurns + 1) % 1;
  // The ends of an arc over half a turn approach each other, which would compress the gradient.
  const overhangTurns = Math.max(0, sweepTurns - 0.5) / 2;
  const start = getPointAt(TRACK, startTurns + overhangTurns);
  const end = getPointAt(TRACK, startTurns + sweepTurns - overhangTurns);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${DIAL_SIZE} ${DIAL_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient
          id="nightArc"
          gradientUnits="userSpaceOnUse"
          x1={start.x}
          y1={start.y}
          x2={end.x}
          y2={end.y}
        >
          <Stop offset={0} stopColor={illustrationColors.dusk} />
          <Stop
            offset={1}
            stopColor={endTurns === null ? colors.surface : illustrationColors.dawn}
          />
        </LinearGradient>
      </Defs>
      <Path
        d={getArcPath(TRACK, 0, 1)}
        fill="none"
        stroke={colors.surface}
        strokeWidth={TRACK_WIDTH}
        strokeLinecap="round"
      />
      <Path
        d={getArcPath(TRACK, startTurns, sweepTurns)}
        fill="none"
        stroke="url(#nightArc)"
        strokeWidth={TRACK_WIDTH}
        strokeLinecap="round"
      />
      <Path d={MINOR_TICKS_PATH} stroke={colors.outline} />
      <Path d={MAJOR_TICKS_PATH} stroke={colors.tertiary} />
      {STARS.map((star) => (
        <Circle key={star.cx} {...star} fill={colors.primary} />
      ))}
    </Svg>
  );
}
