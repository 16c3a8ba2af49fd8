import type { ReactElement, ReactNode } from 'react';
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

interface ScreenProps {
  children: ReactNode;
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  /** Pass false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The frame of every screen: safe area, margins, scrolling and keyboard avoidance. */
export function Screen({
  children,
  header,
  footer,
  hasTabBar = false,
  isScrollable = true,
  contentStyle,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeArea = { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, safeArea]}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={[styles.content, styles.scrollContent, contentStyle]}
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm, gap: spacing.md },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: spacing.md },
  scrollContent: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    gap: spacing.sm,
  },
});
