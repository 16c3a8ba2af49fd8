import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import {
  clamp,
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
} from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../../theme';

/** The height of the title row and the gap below it, which scroll away with a section. */
export const COLLAPSE_DISTANCE = MIN_TOUCH_SIZE + spacing.md;

/** For the Reanimated scroll view or list of a section. */
export interface SectionScrollProps {
  onScroll: ScrollHandlerProcessed;
  style: StyleProp<ViewStyle>;
  contentContainerStyle: StyleProp<ViewStyle>;
  scrollIndicatorInsets: { top: number };
  indicatorStyle: 'white';
}

/** Sets `headerOffset` to the section's scroll offset, up to `COLLAPSE_DISTANCE`. */
export function useSectionScroll(headerOffset: SharedValue<number>): SectionScrollProps {
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    headerOffset.set(clamp(contentOffset.y, 0, COLLAPSE_DISTANCE));
  });
  return {
    onScroll,
    style: styles.viewport,
    contentContainerStyle: styles.content,
    scrollIndicatorInsets: { top: COLLAPSE_DISTANCE },
    indicatorStyle: 'white',
  };
}

const styles = StyleSheet.create({
  // The viewport extends behind the header, so that collapsing it needs no layout.
  viewport: { marginTop: -COLLAPSE_DISTANCE },
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: COLLAPSE_DISTANCE + spacing.md,
    paddingBottom: spacing.xl,
  },
});
