import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, PINNED_FONT_SCALE, radii, spacing } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const TONES = {
  info: { icon: 'info', color: 'secondary', textColor: 'secondary' },
  success: { icon: 'check', color: 'positive', textColor: 'primary' },
  warning: { icon: 'triangle-alert', color: 'nap', textColor: 'primary' },
  error: { icon: 'circle-alert', color: 'negative', textColor: 'primary' },
  session: { icon: 'info', color: 'sessionPrimary', textColor: 'sessionPrimary' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

export function Banner({ message, tone = 'info', icon }: BannerProps): ReactElement {
  const { color, textColor, icon: toneIcon } = TONES[tone];
  return (
    <View accessible role="alert" style={[styles.banner, { backgroundColor: getTint(color, 0.1) }]}>
      <Icon name={icon ?? toneIcon} size={18} color={color} />
      <Text
        variant="secondary"
        color={textColor}
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.chip,
  },
  message: { flex: 1 },
});
