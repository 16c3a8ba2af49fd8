import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../theme';

const HORIZON = 'M14 122C44 108 74 116 104 121S172 110 226 117';
const STARS = [
  { cx: 8, cy: 56, r: 1, opacity: 0.35 },
  { cx: 36, cy: 20, r: 1.1, opacity: 0.4 },
  { cx: 62, cy: 48, r: 0.8, opacity: 0.5 },
  { cx: 102, cy: 22, r: 0.9, opacity: 0.7 },
  { cx: 134, cy: 34, r: 0.8, opacity: 0.5 },
  { cx: 164, cy: 14, r: 1, opacity: 0.35 },
  { cx: 186, cy: 44, r: 1.2, opacity: 0.7 },
  { cx: 230, cy: 58, r: 1.2, opacity: 0.6 },
];

export function SunriseIllustration(): ReactElement {
  const glowId = useId();
  return (
    <Svg width={240} height={136} viewBox="0 0 240 136" aria-hidden>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.3} stopColor={colors.nap} stopOpacity={0.32} />
          <Stop offset={1} stopColor={colors.nap} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={120} cy={106} r={90} fill={`url(#${glowId})`} />
      {STARS.map((star) => (
        <Circle key={star.cx} {...star} fill={colors.primary} />
      ))}
      <Circle cx={120} cy={106} r={34} fill={colors.nap} />
      <Path d={`${HORIZON}V136H14Z`} fill={colors.background} />
      <Path
        d={HORIZON}
        fill="none"
        stroke={colors.nap}
        strokeOpacity={0.4}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
