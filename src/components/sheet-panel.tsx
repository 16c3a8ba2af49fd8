import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MOTION_MS, PINNED_FONT_SCALE, radii, SCREEN_MARGIN, spacing } from '../theme';
import { DoubleTapGuard } from './double-tap-guard';
import { EdgeFade } from './edge-fade';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface SheetPanelProps {
  title: string;
  /** Called by the close button, the scrim, Android's Back and VoiceOver's escape gesture. */
  onClose: () => void;
  children?: ReactNode;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  hasCloseButton?: boolean;
  /** Uses the colors of Active Session. */
  isDim?: boolean;
}

/** The appearance of a `Sheet`. */
export function SheetPanel({
  title,
  onClose,
  children,
  footer,
  hasCloseButton = true,
  isDim = false,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise be a gap below the footer.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
    >
      <Animated.View entering={FadeIn.duration(MOTION_MS)} style={styles.scrim}>
        <Pressable aria-hidden accessible={false} onPress={onClose} style={styles.scrimTarget} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={FadeInDown.duration(MOTION_MS)}
        style={[
          styles.panel,
          isDim && styles.dimPanel,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.header}>
          <Text
            role="heading"
            variant="subtitle"
            color={isDim ? 'sessionPrimary' : 'primary'}
            maxFontSizeMultiplier={PINNED_FONT_SCALE}
            numberOfLines={4}
            style={styles.title}
          >
            {title}
          </Text>
          {hasCloseButton && <IconButton icon="x" label="Close" onPress={onClose} />}
          <EdgeFade edge="bottom" />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={styles.footer}>
            <EdgeFade edge="top" />
            {footer}
          </View>
        ) : null}
      </Animated.View>
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  scrimTarget: { flex: 1 },
  panel: {
    flexShrink: 1,
    // Moves the side borders off screen, which leaves the outline of the top edge.
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  dimPanel: { borderColor: colors.sessionOutline },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xl,
  },
  title: { flex: 1, paddingTop: spacing.xs },
  scrollView: { flexGrow: 0 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md, gap: spacing.md },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, gap: spacing.sm },
});
