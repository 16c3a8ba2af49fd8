import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  type ColorName,
  colors,
  MIN_TOUCH_SIZE,
  PINNED_FONT_SCALE,
  radii,
  spacing,
  type TextVariant,
} from '../theme';
import type { HapticFeedback } from './haptics-context';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export type ButtonVariant = 'primary' | 'night' | 'secondary' | 'destructive' | 'session' | 'text';
type ButtonSize = 'small' | 'regular' | 'large';

const VARIANTS: Record<ButtonVariant, { color: ColorName; text: TextVariant; box: ViewStyle }> = {
  primary: { color: 'onAccent', text: 'button', box: { backgroundColor: colors.nap } },
  night: { color: 'onAccent', text: 'button', box: { backgroundColor: colors.night } },
  destructive: { color: 'onAccent', text: 'button', box: { backgroundColor: colors.negative } },
  secondary: { color: 'primary', text: 'heading', box: { backgroundColor: colors.divider } },
  session: {
    color: 'sessionPrimary',
    text: 'heading',
    box: { borderWidth: 1, borderColor: colors.sessionOutline },
  },
  text: {
    color: 'secondary',
    text: 'body',
    box: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  },
};

const MIN_HEIGHTS: Record<ButtonSize, number> = { small: MIN_TOUCH_SIZE, regular: 56, large: 76 };

interface ButtonProps {
  label: string;
  /** If it returns a promise, further presses are ignored until the promise settles. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  size?: ButtonSize;
  /** Overrides the variant's label color. */
  color?: ColorName;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  haptic?: HapticFeedback;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  color = VARIANTS[variant].color,
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
  haptic,
  style,
}: ButtonProps): ReactElement {
  const { text, box } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      haptic={haptic}
      onPress={onPress}
      style={[styles.button, { minHeight: MIN_HEIGHTS[size] }, box, style]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={size === 'small' && variant !== 'text' ? 'label' : text}
        color={color}
        align="center"
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        style={[styles.label, size === 'large' && styles.largeLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 22, lineHeight: 28 },
});
