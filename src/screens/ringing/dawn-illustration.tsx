import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors, illustrationColors } from '../../theme';

const WIDTH = 390;
const HEIGHT = 540;
const SUN = { cx: WIDTH / 2, cy: 470 };
const HALOS = [
  { r: 112, strokeOpacity: 0.3 },
  { r: 150, strokeOpacity: 0.2 },
  { r: 196, strokeOpacity: 0.12 },
];

/** A rising sun. It stands on its parent's bottom edge, and its glow extends above the parent. */
export function DawnIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <RadialGradient id="dawnGlow">
            <Stop offset={0} stopColor={illustrationColors.glowCenter} />
            <Stop offset={0.42} stopColor={illustrationColors.glowMiddle} stopOpacity={0.9} />
            <Stop offset={1} stopColor={illustrationColors.glowMiddle} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id="dawnSun" x1={0} y1={0} x2={0} y2={0.6}>
            <Stop offset={0} stopColor={illustrationColors.sunTop} />
            <Stop offset={1} stopColor={illustrationColors.sunBottom} />
          </LinearGradient>
        </Defs>
        <Circle cx={SUN.cx} cy={410} r={400} fill="url(#dawnGlow)" />
        {HALOS.map((halo) => (
          <Circle key={halo.r} {...SUN} {...halo} fill="none" stroke={colors.nap} />
        ))}
        <Circle {...SUN} r={78} fill="url(#dawnSun)" />
        <Path
          d="M0 474C70 450 130 482 200 486S310 456 390 470V540H0Z"
          fill={illustrationColors.hill}
        />
        <Path d="M0 517C80 524 150 500 240 504S350 514 390 522V541H0Z" fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: WIDTH / HEIGHT },
});
