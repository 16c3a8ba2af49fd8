import type { ReactElement } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';

import { colors } from '../../../theme';

const RADIUS = 5;
const AXIS_OVERHANG = 10;
/** Keeps a segment whose length is near zero visible. */
const MIN_LENGTH = 0.02;

interface BarSegment {
  /** Fractions of the available width. */
  start: number;
  end: number;
  color: string;
}

interface BarProps {
  /** Later segments cover earlier ones. */
  segments: readonly BarSegment[];
  thickness?: number;
  /** Draws the zero line of a diverging chart. */
  hasCenterAxis?: boolean;
}

/** One horizontal bar that fills its parent's width. */
export function Bar({ segments, thickness = 12, hasCenterAxis = false }: BarProps): ReactElement {
  const top = hasCenterAxis ? AXIS_OVERHANG : 0;
  const height = thickness + 2 * top;
  return (
    <Svg width="100%" height={height} aria-hidden>
      {hasCenterAxis && <Line x1="50%" x2="50%" y1={0} y2={height} stroke={colors.outline} />}
      {segments.map(({ start, end, color }, index) => (
        <Rect
          key={index}
          x={`${start * 100}%`}
          y={top}
          width={`${Math.max(MIN_LENGTH, end - start) * 100}%`}
          height={thickness}
          rx={RADIUS}
          fill={color}
        />
      ))}
    </Svg>
  );
}
