import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Mood } from '../domain/sessions/session';
import { type ColorName, colors } from '../theme';

const VIEW_BOX_SIZE = 48;
const EYES = 'M17.5 17v3.5M30.5 17v3.5';

const FEATURES: Record<Mood, string> = {
  1: `${EYES}M16 34q8 -10 16 0`,
  2: 'M15 20h5M28 20h5M16.5 32.5q7.5 -4.5 15 0',
  3: `${EYES}M16.5 31h15`,
  4: `${EYES}M16 29.5q8 7 16 0`,
  5: 'M14.5 20q3 -5 6 0M27.5 20q3 -5 6 0M15 28c3 10 15 10 18 0',
};

interface MoodFaceProps {
  mood: Mood;
  size: number;
  color: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control or the text beside it names the mood. */
export function MoodFace({ mood, size, color, isFilled = false }: MoodFaceProps): ReactElement {
  // Small faces keep the 1.75 pt stroke of the icons.
  const strokeWidth = (1.75 * VIEW_BOX_SIZE) / size;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} aria-hidden>
      <Circle
        cx={VIEW_BOX_SIZE / 2}
        cy={VIEW_BOX_SIZE / 2}
        r={(VIEW_BOX_SIZE - strokeWidth) / 2}
        fill={isFilled ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={strokeWidth}
      />
      <Path
        d={FEATURES[mood]}
        fill="none"
        stroke={isFilled ? colors.onAccent : colors[color]}
        strokeWidth={Math.max(strokeWidth, 2.4)}
        strokeLinecap="round"
      />
    </Svg>
  );
}
