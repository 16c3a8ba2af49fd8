import { type ReactElement, type ReactNode, useId } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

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
        {footer ? (
          <View>
            <ContentFade />
            <View style={styles.footer}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Softens the edge at which content scrolls behind the footer. */
function ContentFade(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm, gap: spacing.md },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: spacing.md },
  scrollContent: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    width: '100%',
    height: spacing.lg,
    pointerEvents: 'none',
  },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    gap: spacing.sm,
  },
});
