import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, SCREEN_MARGIN, spacing } from '../theme';
import { EdgeFade } from './edge-fade';

interface ScreenProps {
  children: ReactNode;
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollView>;
}

/** The frame of a screen: safe area, margins, scrolling and keyboard avoidance. */
export function Screen({
  children,
  header,
  footer,
  hasTabBar = false,
  contentStyle,
  scrollViewRef,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const bottomPadding = { paddingBottom: bottomInset + spacing.lg };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise be a gap below the footer.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header ? (
        <View style={styles.header}>
          {header}
          <EdgeFade edge="bottom" />
        </View>
      ) : null}
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.content, !footer && bottomPadding, contentStyle]}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, bottomPadding]}>
          <EdgeFade edge="top" />
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { zIndex: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, gap: spacing.md },
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
    gap: spacing.md,
  },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, gap: spacing.sm },
});
