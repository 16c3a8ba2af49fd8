import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../../theme';

const PITCH = 7;

interface HatchProps {
  x: number;
  y: number;
  width: number;
  height: number;
}

/**
 * Fills a rectangle of an `Svg` with diagonal lines. It is a path, because react-native-svg ignores
 * `patternTransform` on iOS, where a rotated pattern would draw vertical bars.
 */
export function Hatch({ x, y, width, height }: HatchProps): ReactElement {
  let path = '';
  for (let offset = PITCH / 2; offset < width + height; offset += PITCH) {
    const left = Math.max(0, offset - height);
    const right = Math.min(width, offset);
    path += `M${x + left} ${y + offset - left}L${x + right} ${y + offset - right}`;
  }
  return <Path d={path} stroke={colors.tertiary} strokeOpacity={0.5} />;
}
