import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, spacing } from '../theme';

const HEIGHT = spacing.md;

/** Extends past `edge` of a pinned bar, and softens the line at which content scrolls behind it. */
export function EdgeFade({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View aria-hidden style={[styles.fade, { [edge]: -HEIGHT }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={isTop ? 0 : 1} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={isTop ? 1 : 0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, height: HEIGHT, pointerEvents: 'none' },
});
