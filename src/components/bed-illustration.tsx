import { type ReactElement, useId } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { type Accent, colors } from '../theme';
import { getArcPath } from './circle-geometry';

const WIDTH = 320;
const HEIGHT = 176;
const PHONE = { x: 234, y: 62 };
const RIPPLE_RADII = [38, 48, 58];

const BLANKET_EDGE = 'M25 122C52 122 62 86 112 84C160 82 170 122 214 126C244 129 270 124 295 122';
const BLANKET_FOLD = 'M25 138C56 138 66 103 112 101C156 99 168 138 212 142C244 145 270 140 295 138';
const FACE = 'M99 57q4.5 4.5 9 0M117 57q4.5 4.5 9 0M109 69q3.5 2.5 7 0';

interface BedIllustrationProps {
  height: number;
  accent?: Accent;
}

/** A bed from above: the phone lies uncovered beside the sleeper, and senses the mattress. */
export function BedIllustration({ height, accent = 'nap' }: BedIllustrationProps): ReactElement {
  const glowId = useId();
  const fadeId = useId();
  const color = colors[accent];
  return (
    <Svg width="100%" height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} aria-hidden>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.2} stopColor={color} stopOpacity={0.28} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
          <Stop offset={0.48} stopColor={colors.background} />
        </LinearGradient>
      </Defs>

      <Rect
        x={24}
        y={2}
        width={272}
        height={220}
        rx={26}
        fill={colors.surface}
        stroke={colors.outline}
        strokeWidth={1.5}
      />
      <Rect x={56} y={20} width={112} height={58} rx={20} fill={colors.raised} />
      <G strokeWidth={2} strokeLinecap="round">
        <Circle cx={112} cy={59} r={26} fill={colors.surface} stroke={colors.secondary} />
        <Path d={FACE} fill="none" stroke={colors.secondary} />
        <Path d={`${BLANKET_EDGE}V${HEIGHT}H25Z`} fill={colors.divider} />
        <Path d={BLANKET_EDGE} fill="none" stroke={colors.tertiary} />
        <Path d={BLANKET_FOLD} fill="none" stroke={colors.outline} />
      </G>
      {/* It extends past the view box, so that no edge of the mattress shows below it. */}
      <Rect y={126} width={WIDTH} height={100} fill={`url(#${fadeId})`} />

      <G
        transform={`translate(${PHONE.x} ${PHONE.y})`}
        fill="none"
        stroke={color}
        strokeLinecap="round"
      >
        <Circle r={58} fill={`url(#${glowId})`} stroke="none" />
        {RIPPLE_RADII.map((radius, index) => (
          <Path
            key={radius}
            d={getArcPath({ center: 0, radius }, 0.64, 0.14)}
            strokeWidth={2}
            strokeOpacity={0.7 - 0.25 * index}
          />
        ))}
        <G transform="rotate(10)">
          <Rect
            x={-18}
            y={-34}
            width={36}
            height={68}
            rx={9}
            fill={colors.background}
            strokeWidth={2}
          />
          <Path d="M-4 -28h8" strokeWidth={2} />
          <Circle r={10} strokeWidth={2} strokeOpacity={0.25} />
          <Path d={getArcPath({ center: 0, radius: 10 }, 0, 0.68)} strokeWidth={2} />
        </G>
      </G>
    </Svg>
  );
}
