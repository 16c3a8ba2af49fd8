import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, MOTION_MS, PINNED_FONT_SCALE, radii, spacing } from '../theme';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

type ToastCardProps = ToastConfigParams<{ onUndo?: () => void }>;

function ToastCard({ type, text1, props: { onUndo }, hide }: ToastCardProps): ReactElement {
  useAnnouncement(text1);
  const insets = useSafeAreaInsets();
  const isError = type === 'error';
  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_MS)}
      style={[styles.card, { marginTop: insets.top }]}
    >
      <Icon
        name={isError ? 'circle-alert' : 'check'}
        size={20}
        color={isError ? 'negative' : 'nap'}
      />
      <Text
        role="alert"
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        onPress={() => hide()}
        style={styles.message}
      >
        {text1}
      </Text>
      {onUndo && (
        <Button
          label="Undo"
          variant="text"
          color="nap"
          onPress={() => {
            hide();
            onUndo();
          }}
        />
      )}
    </Animated.View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still reach it.
function renderToast(params: ToastCardProps): ReactElement | null {
  return params.isVisible ? <ToastCard {...params} /> : null;
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={spacing.xs}
      // The library's own animation ignores Reduce Motion, so the card animates itself.
      animationConfig={{ type: 'timing', duration: 0 }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.raised,
  },
  message: { flex: 1, paddingVertical: 14 },
});
