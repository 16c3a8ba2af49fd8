import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Covers its parent just after mounting, so that the second tap of a double tap cannot press a
 * control that has appeared under the finger.
 */
export function DoubleTapGuard(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DOUBLE_TAP_TIMEOUT_MS, reduceMotion: ReduceMotion.Never }),
    );
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({ height: progress.get() < 1 ? '100%' : 0 }));

  return <Animated.View aria-hidden collapsable={false} style={[styles.guard, animatedStyle]} />;
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', top: 0, left: 0, right: 0 },
});
